"""Socket.IO change notifications. They carry no data, and sync works without them."""

from uuid import UUID

from flask_socketio import ConnectionRefusedError, join_room

from cardlark.auth.tokens import verify_token
from cardlark.extensions import socketio


@socketio.on("connect")
def join_account_room(auth: object = None) -> None:
    account_id = verify_token(auth.get("token") if isinstance(auth, dict) else None)
    if account_id is None:
        raise ConnectionRefusedError("unauthorized")
    join_room(str(account_id))


def notify_account(account_id: UUID) -> None:
    """Tell the account's connected devices to pull. Call it after the commit."""
    socketio.emit("changed", to=str(account_id))
