"""Bearer tokens: issuing, verifying and revoking."""

from collections.abc import Callable, Sequence
from datetime import UTC, datetime
from typing import Any, NamedTuple
from uuid import UUID, uuid4

from flask import Response, current_app
from flask_jwt_extended import (
    create_access_token,
    decode_token,
    get_current_user,
    get_jwt,
    jwt_required,
)
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from sqlalchemy import bindparam, delete, select
from sqlalchemy.exc import DBAPIError

from cardlark.api import Blueprint
from cardlark.auth.models import AccessToken, Account, DeletedAccount
from cardlark.database import AUTOCOMMIT, db
from cardlark.errors import UnauthorizedError
from cardlark.extensions import jwt

_SELECT_TOKEN_ACCOUNT = (
    select(Account.id, Account.epoch, Account.revision)
    .join(AccessToken)
    .where(AccessToken.id == bindparam("token_id"))
)
_SELECT_ACCOUNT_TOKENS = select(AccessToken.id).where(
    AccessToken.account_id == bindparam("account_id"), AccessToken.expires_at > bindparam("now")
)


class AccountSnapshot(NamedTuple):
    """An account as it was when the request's token was verified."""

    id: UUID
    epoch: UUID
    revision: int


def require_account(view: Callable[..., Any]) -> Any:
    """Answer 401 unless the request has a valid token. Apply it directly below the route."""
    document = Blueprint.doc(security=[{"bearerToken": []}], responses={401: "UNAUTHORIZED"})
    return document(jwt_required()(view))


def get_account() -> AccountSnapshot:
    """Return the account of the current request, inside a view that has `require_account`."""
    account: AccountSnapshot = get_current_user()
    return account


def get_account_id() -> UUID:
    return get_account().id


def get_token_id() -> UUID:
    """Return the token of the current request, which identifies the device."""
    return UUID(get_jwt()["jti"])


def list_token_ids(account_id: UUID) -> Sequence[UUID]:
    """Return the account's tokens that are neither revoked nor expired."""
    parameters = {"account_id": account_id, "now": datetime.now(UTC)}
    return db.session.connection().scalars(_SELECT_ACCOUNT_TOKENS, parameters).all()


def issue_token(account_id: UUID) -> str:
    token_id = uuid4()
    expires_at = datetime.now(UTC) + current_app.config["JWT_ACCESS_TOKEN_EXPIRES"]
    db.session.add(AccessToken(id=token_id, account_id=account_id, expires_at=expires_at))
    token: str = create_access_token(str(account_id), additional_claims={"jti": str(token_id)})
    return token


def revoke_current_token() -> None:
    db.session.execute(delete(AccessToken).filter_by(id=get_token_id()))
    db.session.commit()


def verify_token(token: object) -> UUID | None:
    """Return the id of a valid token that arrived outside an HTTP header, else None."""
    if not isinstance(token, str) or not token.isascii():
        return None
    try:
        claims = decode_token(token)
    except (JWTExtendedException, PyJWTError):
        return None
    return UUID(claims["jti"]) if _load_account({}, claims) else None


@jwt.user_lookup_loader
def _load_account(_header: dict[str, Any], claims: dict[str, Any]) -> AccountSnapshot | None:
    """Return None if the token is revoked."""
    token_id = UUID(claims["jti"])
    try:
        return _read_token_account(token_id)
    except DBAPIError as error:
        # As a request's first query, this one finds a dropped connection, and SQLAlchemy then
        # replaces the whole pool. pool_pre_ping would add a round trip to every checkout instead.
        if not error.connection_invalidated:
            raise
        return _read_token_account(token_id)


def _read_token_account(token_id: UUID) -> AccountSnapshot | None:
    # A short-lived connection: db.session would hold one while a slow client sends its body.
    with db.engine.connect().execution_options(**AUTOCOMMIT) as connection:
        row = connection.execute(_SELECT_TOKEN_ACCOUNT, {"token_id": token_id}).first()
    return AccountSnapshot(*row) if row else None


@jwt.expired_token_loader
@jwt.user_lookup_error_loader
def _reject_signed_token(_header: dict[str, Any], claims: dict[str, Any]) -> Response:
    if db.session.get(DeletedAccount, UUID(claims["sub"])):
        return UnauthorizedError(is_account_deleted=True).to_response()
    return UnauthorizedError().to_response()


@jwt.invalid_token_loader
@jwt.unauthorized_loader
def _reject_malformed_token(_reason: str) -> Response:
    return UnauthorizedError().to_response()
