"""Socket.IO change notifications. They carry no data, and sync works without them.

Each socket joins the room of its token. A notification goes to the rooms of the account's valid
tokens, so a socket gets none once its token is revoked or expired.
"""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from flask_socketio import ConnectionRefusedError, join_room

from cardlark.auth.tokens import list_token_ids, verify_token
from cardlark.extensions import socketio


@socketio.on("connect")
def join_token_room(auth: object = None) -> None:
    token_id = verify_token(auth.get("token") if isinstance(auth, dict) else None)
    if token_id is None:
        raise ConnectionRefusedError("unauthorized")
    join_room(str(token_id))


@contextmanager
def notify_devices(account_id: UUID, sender_token_id: UUID | None = None) -> Iterator[None]:
    """Tell the account's devices to pull once the block, which must commit, has succeeded.

    The device of `sender_token_id` is left out: it pulls after its own request anyway.
    """
    token_ids = list_token_ids(account_id)
    yield
    # Without any room, emit() would broadcast to every socket.
    if rooms := [str(token_id) for token_id in token_ids if token_id != sender_token_id]:
        socketio.emit("changed", to=rooms)
