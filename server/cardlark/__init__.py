"""The Cardlark API."""
