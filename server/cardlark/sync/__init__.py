"""The sync protocol of docs/api.md: push, pull and change notifications."""
