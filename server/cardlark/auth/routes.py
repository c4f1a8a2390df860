from typing import Any

from flask import current_app

from cardlark.api import Blueprint
from cardlark.auth.accounts import delete_account, get_or_create_account
from cardlark.auth.codes import consume_code, send_code
from cardlark.auth.hashing import compute_hmac
from cardlark.auth.rate_limits import limit_per_client_address
from cardlark.auth.schemas import CodeRequestSchema, VerifyRequestSchema, VerifyResponseSchema
from cardlark.auth.tokens import (
    get_account_id,
    get_token_id,
    issue_token,
    require_account,
    revoke_current_token,
)
from cardlark.database import db
from cardlark.extensions import limiter
from cardlark.sync.notifications import notify_devices

blueprint = Blueprint("auth", __name__)


@blueprint.post("/auth/code")
@limit_per_client_address("CODE_RATE_LIMIT_PER_ADDRESS")
@blueprint.arguments(CodeRequestSchema, as_kwargs=True)
@blueprint.response(204)
def request_code(email: str) -> None:
    """Email a sign-in code."""
    # The key is hashed because the limiter logs it.
    email_key = compute_hmac("rate-limit", email).hex()
    with limiter.limit(current_app.config["CODE_RATE_LIMIT_PER_EMAIL"], key_func=lambda: email_key):
        send_code(email)


@blueprint.post("/auth/verify")
@limit_per_client_address("VERIFY_RATE_LIMIT_PER_ADDRESS")
@blueprint.arguments(VerifyRequestSchema, as_kwargs=True)
@blueprint.response(200, VerifyResponseSchema)
def verify_code(email: str, code: str) -> dict[str, Any]:
    """Exchange a sign-in code for a token. The first sign-in creates the account."""
    consume_code(email, code)
    account = get_or_create_account(email)
    token = issue_token(account.id)
    db.session.commit()
    return {"token": token, "account": account}


@blueprint.post("/auth/logout")
@require_account
@blueprint.response(204)
def log_out() -> None:
    """Revoke the request's token."""
    revoke_current_token()


@blueprint.delete("/account")
@require_account
@blueprint.response(204)
def delete_current_account() -> None:
    """Erase the account with all of its records, images and tokens."""
    account_id = get_account_id()
    with notify_devices(account_id, get_token_id()):
        delete_account(account_id)
