"""Sign-in by emailed code, tokens and accounts."""
