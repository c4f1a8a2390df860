"""Writes of server-owned records, which devices pull like any other."""

from datetime import UTC, datetime

from cardlark.database import db
from cardlark.sync.models import Record
from cardlark.sync.notifications import notify_devices
from cardlark.sync.revisions import LockedAccount, allocate_revision


def commit_server_record(locked_account: LockedAccount, record: Record) -> None:
    """Give a new or modified record the next revision, commit, and notify the account's devices.

    Call `lock_account` before reading or modifying the record. Its child cannot then be deleted,
    nor the record be written by anyone else, until this commit.
    """
    record.account_id = locked_account.id
    record.revision = allocate_revision(locked_account)
    record.updated_at = datetime.now(UTC)
    db.session.add(record)
    with notify_devices(locked_account.id):
        db.session.commit()
