"""The per-account revision counter, which is the pull cursor.

Revisions are assigned under the account's row lock and become visible in order, so a reader never
skips one. A sequence or a timestamp would let a later number commit first.
"""

from uuid import UUID

from sqlalchemy import bindparam, select

from cardlark.auth.models import Account
from cardlark.database import db

# FOR NO KEY UPDATE, which does not block inserts that merely reference the account.
_LOCK_ACCOUNT = (
    select(Account)
    .filter_by(id=bindparam("account_id"))
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)


def lock_account(account_id: UUID) -> Account | None:
    """Lock the account until the transaction ends. Return None if it has been deleted.

    Take this lock before any lock on the account's records, and hold it for no network call.
    """
    return db.session.scalar(_LOCK_ACCOUNT, {"account_id": account_id})


def allocate_revisions(locked_account: Account, count: int) -> range:
    first_revision = locked_account.revision + 1
    locked_account.revision += count
    return range(first_revision, first_revision + count)
