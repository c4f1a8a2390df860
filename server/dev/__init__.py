"""Development tooling. Nothing in the cardlark package imports it."""
