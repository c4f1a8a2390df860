"""Canonical forms of values that several packages accept or return."""

from datetime import UTC, datetime

from email_validator import validate_email

MAX_EMAIL_LENGTH = 254


def normalize_email(value: str) -> str:
    """Return the trimmed, lowercase ASCII form of an address. Raise ValueError if it is invalid."""
    address = value.strip()
    if len(address) > MAX_EMAIL_LENGTH:
        raise ValueError(f"The email address is longer than {MAX_EMAIL_LENGTH} characters.")
    validated = validate_email(address, check_deliverability=False, allow_smtputf8=False)
    return f"{validated.ascii_local_part}@{validated.ascii_domain}".lower()


def format_timestamp(value: datetime) -> str:
    """Format an aware datetime as 2027-01-10T09:30:00.000Z."""
    return value.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")
