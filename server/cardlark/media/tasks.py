import time
from contextlib import suppress
from datetime import timedelta
from uuid import UUID

from celery import shared_task
from sqlalchemy import select

from cardlark.auth.models import DeletedAccount
from cardlark.database import db
from cardlark.media.storage import (
    delete_account_images,
    get_account_directory,
    get_media_directory,
)
from cardlark.sync.models import Image
from cardlark.sync.revisions import lock_account

# A device that pushes its record later than this finds the file missing, and uploads it again.
UNREFERENCED_FILE_RETENTION = timedelta(days=1)

ACCOUNT_DIRECTORY_PATTERN = "-".join("[0-9a-f]" * length for length in (8, 4, 4, 4, 12))


@shared_task
def delete_unreferenced_images() -> None:
    """Delete old files that no image record references, and the files of deleted accounts.

    The files of an unknown account stay, so that a wrong DATABASE_URL erases nothing.
    """
    for directory in get_media_directory().glob(ACCOUNT_DIRECTORY_PATTERN):
        account_id = UUID(directory.name)
        # The lock keeps a push from referencing a file between the query and the deletion.
        if lock_account(account_id):
            _delete_unreferenced_files(account_id)
        elif db.session.get(DeletedAccount, account_id):
            delete_account_images(account_id)
        db.session.commit()


def _delete_unreferenced_files(account_id: UUID) -> None:
    storage_keys = set(
        db.session.scalars(select(Image.storage_key).filter_by(account_id=account_id))
    )
    cutoff_time = time.time() - UNREFERENCED_FILE_RETENTION.total_seconds()
    for path in get_account_directory(account_id).glob("*.jpg"):
        # A request can delete the same file at any moment.
        with suppress(FileNotFoundError):
            if path.stem not in storage_keys and path.stat().st_mtime < cutoff_time:
                path.unlink()
