import os
import time
from datetime import timedelta

import pytest

from cardlark.media.tasks import delete_unreferenced_images
from dev.factories import build_deletion, build_upsert
from tests.helpers import get_statuses, push
from tests.media.helpers import RED_JPEG, list_stored_keys, upload_image

CHILD = build_upsert("child")


def upload_key(client):
    return upload_image(client).json["storageKey"]


def push_image(client, storage_key):
    image = build_upsert("image", storageKey=storage_key)
    push(client, CHILD, image)
    return image


def run_cleanup(app, file_age):
    modified_time = time.time() - file_age.total_seconds()
    for path in app.config["MEDIA_DIRECTORY"].rglob("*.jpg"):
        os.utime(path, (modified_time, modified_time))
    with app.app_context():
        delete_unreferenced_images.run()


def write_file(app, directory_name):
    directory = app.config["MEDIA_DIRECTORY"] / directory_name
    directory.mkdir()
    (directory / "file.jpg").write_bytes(RED_JPEG)


def test_deleting_an_image_erases_only_its_file(app, client):
    remaining_key = upload_key(client)
    image = push_image(client, upload_key(client))

    push(client, build_deletion(image))

    assert list_stored_keys(app) == {remaining_key}


def test_deleting_a_child_erases_their_files(app, client):
    push_image(client, upload_key(client))

    push(client, build_deletion(CHILD))

    assert list_stored_keys(app) == set()


def test_a_record_that_arrives_after_its_childs_deletion_erases_its_file(app, client):
    push(client, CHILD, build_deletion(CHILD))

    push_image(client, upload_key(client))

    assert list_stored_keys(app) == set()


def test_deleting_an_account_erases_only_its_files(app, client, other_client):
    upload_key(client)
    other_key = upload_key(other_client)

    client.delete("/account")

    assert list_stored_keys(app) == {other_key}


@pytest.mark.parametrize("key_template", ["{key}", "../{account_id}/{key}"])
def test_a_record_cannot_erase_another_accounts_file(app, client, other_client, key_template):
    other_key = upload_key(other_client)
    storage_key = key_template.format(key=other_key, account_id=other_client.account_id)

    results = push(client, build_deletion(push_image(client, storage_key)))

    assert (get_statuses(results), list_stored_keys(app)) == ([200], {other_key})


def test_cleanup_deletes_only_the_old_file_that_has_no_record(app, client):
    referenced_key = upload_key(client)
    push_image(client, referenced_key)
    upload_key(client)

    run_cleanup(app, file_age=timedelta(hours=25))

    assert list_stored_keys(app) == {referenced_key}


def test_cleanup_keeps_a_recent_file_that_has_no_record(app, client):
    storage_key = upload_key(client)

    run_cleanup(app, file_age=timedelta(hours=23))

    assert list_stored_keys(app) == {storage_key}


def test_cleanup_deletes_a_file_written_after_its_accounts_deletion(app, client):
    client.delete("/account")
    write_file(app, str(client.account_id))

    run_cleanup(app, file_age=timedelta(0))

    assert list_stored_keys(app) == set()


@pytest.mark.parametrize("directory_name", ["00000000-0000-4000-8000-000000000000", "lost+found"])
def test_cleanup_keeps_a_directory_that_names_no_known_account(app, directory_name):
    write_file(app, directory_name)

    run_cleanup(app, file_age=timedelta(days=30))

    assert list_stored_keys(app) == {"file"}
