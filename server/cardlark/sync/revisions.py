"""The per-account revision counter, which is the pull cursor.

Revisions are assigned under the account's row lock and become visible in order, so a reader never
skips one. A sequence or a timestamp would let a later number commit first.
"""

from typing import NamedTuple
from uuid import UUID

from sqlalchemy import BigInteger, bindparam, select, update

from cardlark.auth.models import Account
from cardlark.database import db

_REVISION_COUNT = bindparam("revision_count", type_=BigInteger)

# Reserves `revision_count` consecutive revisions of the locked account `owner_id`.
ALLOCATE_REVISIONS = (
    update(Account)
    .filter_by(id=bindparam("owner_id"))
    .values(revision=Account.revision + _REVISION_COUNT)
    .returning((Account.revision - _REVISION_COUNT + 1).label("first_revision"))
)

# FOR NO KEY UPDATE, which does not block inserts that merely reference the account.
_LOCK_ACCOUNT = (
    select(Account.epoch).filter_by(id=bindparam("account_id")).with_for_update(key_share=True)
)


class LockedAccount(NamedTuple):
    id: UUID
    epoch: UUID


def lock_account(account_id: UUID) -> LockedAccount | None:
    """Lock the account until the transaction ends. Return None if it has been deleted.

    Take this lock before any lock on the account's records, and hold it for no network call.
    """
    epoch = db.session.connection().scalar(_LOCK_ACCOUNT, {"account_id": account_id})
    return None if epoch is None else LockedAccount(account_id, epoch)


def allocate_revision(account: LockedAccount) -> int:
    parameters = {"owner_id": account.id, "revision_count": 1}
    return db.session.connection().execute(ALLOCATE_REVISIONS, parameters).scalar_one()
