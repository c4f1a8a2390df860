import hmac

from flask import current_app


def compute_hmac(*parts: str) -> bytes:
    """Return the HMAC-SHA256 of `parts` under SECRET_KEY. The first part names the purpose."""
    return hmac.digest(
        current_app.config["SECRET_KEY"].encode(), "\0".join(parts).encode(), "sha256"
    )
