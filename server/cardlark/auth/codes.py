"""Single-use sign-in codes and the lockout after wrong attempts."""

import hmac
import secrets
from datetime import UTC, datetime, timedelta

from flask import render_template
from sqlalchemy.dialects.postgresql import insert

from cardlark.auth.hashing import compute_hmac
from cardlark.auth.models import SignInCode
from cardlark.database import db
from cardlark.errors import ApiError, ValidationFailedError
from cardlark.mail import MailError, send_mail

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
MAX_FAILED_ATTEMPTS = 5
LOCK_DURATION = timedelta(minutes=15)


def send_code(email: str) -> None:
    """Email a new code. It replaces the previous one only if the SMTP server accepts it."""
    _raise_if_locked(db.session.get(SignInCode, email))
    db.session.rollback()  # Returns the connection to the pool for the duration of the SMTP call.

    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}d}"
    _send_code_email(email, code)

    values = {
        "code_hash": compute_hmac("code", email, code),
        "expires_at": datetime.now(UTC) + CODE_LIFETIME,
    }
    db.session.execute(
        insert(SignInCode)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=[SignInCode.email], set_=values)
    )
    db.session.commit()


def consume_code(email: str, code: str) -> None:
    """Delete a matching code in the caller's transaction, or raise ApiError."""
    now = datetime.now(UTC)
    stored = db.session.get(SignInCode, email, with_for_update=True)
    _raise_if_locked(stored)
    if stored is None or stored.expires_at <= now:
        raise ApiError(400, "code_expired", "No unexpired code exists for this email.")
    if hmac.compare_digest(stored.code_hash, compute_hmac("code", email, code)):
        db.session.delete(stored)
        return

    stored.failed_attempt_count += 1
    remaining_attempts = MAX_FAILED_ATTEMPTS - stored.failed_attempt_count
    if remaining_attempts == 0:
        stored.failed_attempt_count = 0
        stored.locked_until = now + LOCK_DURATION
        db.session.commit()
        raise _build_locked_error(LOCK_DURATION)
    db.session.commit()
    message = "The code does not match."
    raise ApiError(400, "wrong_code", message, remaining_attempts=remaining_attempts)


def _raise_if_locked(stored: SignInCode | None) -> None:
    now = datetime.now(UTC)
    if stored and stored.locked_until and stored.locked_until > now:
        raise _build_locked_error(stored.locked_until - now)


def _build_locked_error(remaining: timedelta) -> ApiError:
    message = f"Sign-in for this email is locked after {MAX_FAILED_ATTEMPTS} wrong codes."
    return ApiError(429, "locked", message, retry_after_sec=remaining.total_seconds())


def _send_code_email(email: str, code: str) -> None:
    context = {"code": code, "lifetime_min": CODE_LIFETIME // timedelta(minutes=1)}
    try:
        send_mail(
            email,
            subject=f"{code} is your Cardlark sign-in code",
            text=render_template("auth/code.txt", **context),
            html=render_template("auth/code.html", **context),
        )
    except MailError as error:
        if error.is_permanent:
            raise ValidationFailedError(
                {"email": ["The SMTP server refused this recipient."]}
            ) from error
        raise ApiError(503, "mail_unavailable", "The SMTP server is unavailable.") from error
