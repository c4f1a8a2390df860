"""Image files, at MEDIA_DIRECTORY/<account id>/<storage key>.jpg."""

import os
import shutil
from contextlib import suppress
from pathlib import Path
from uuid import UUID, uuid4

from flask import current_app

from cardlark.signals import account_deleted, images_deleted


def get_media_directory() -> Path:
    directory: Path = current_app.config["MEDIA_DIRECTORY"]
    return directory.absolute()


def get_account_directory(account_id: UUID) -> Path:
    return get_media_directory() / str(account_id)


def get_image_path(account_id: UUID, storage_key: UUID) -> Path:
    return get_account_directory(account_id) / f"{storage_key}.jpg"


def store_image(account_id: UUID, content: bytes) -> UUID:
    """Write `content` to disk under a new storage key, and return the key."""
    storage_key = uuid4()
    path = get_image_path(account_id, storage_key)
    path.parent.mkdir(parents=True, exist_ok=True)
    with path.open("xb") as file:
        file.write(content)
        file.flush()
        os.fsync(file.fileno())
    return storage_key


# The receivers run after their commit, so they must not fail the request. The periodic task
# removes any file that they leave.


@images_deleted.connect
def delete_images(account_id: UUID, storage_keys: set[str]) -> None:
    for storage_key in storage_keys:
        # A key that is not a UUID names no file.
        with suppress(ValueError, OSError):
            get_image_path(account_id, UUID(storage_key)).unlink()


@account_deleted.connect
def delete_account_images(account_id: UUID) -> None:
    shutil.rmtree(get_account_directory(account_id), ignore_errors=True)
