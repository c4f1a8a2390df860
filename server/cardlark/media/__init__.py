"""Uploaded and fetched pictures, stored as JPEG files."""
