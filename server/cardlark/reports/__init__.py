"""The daily report email."""
