import pytest
from sqlalchemy import func, select

from cardlark.database import db
from cardlark.signals import images_deleted
from cardlark.sync.models import Trial
from dev.factories import DEFAULT_PAYLOADS, build_deletion, build_upsert
from tests.helpers import get_statuses, pull, pull_entity, push

SIBLING_ID = "77777777-7777-4777-8777-777777777777"
DELETABLE_ENTITIES = [
    "image",
    "graphConfig",
    "graphAnnotation",
    "session",
    "trial",
    "reinforcementEvent",
    "abcEvent",
    "statusChange",
]


@pytest.fixture
def deleted_storage_keys():
    received = set()
    with images_deleted.connected_to(lambda _sender, storage_keys: received.update(storage_keys)):
        yield received


@pytest.mark.parametrize("entity", DELETABLE_ENTITIES)
def test_deleted_record_is_pulled_as_a_tombstone(client, child, entity):
    record = build_upsert(entity)
    push(client, record)

    push(client, build_deletion(record))

    assert pull_entity(client, entity) == [build_deletion(record)]


@pytest.mark.parametrize(
    "batches",
    [[["delete"], ["upsert"]], [["upsert", "delete"]], [["delete", "upsert"]], [["delete"] * 2]],
    ids=str,
)
def test_delete_wins_in_any_arrival_order(client, child, batches):
    trial = build_upsert("trial", updated_at="2025-04-01T00:00:00.000Z")
    deletion = {**build_deletion(trial), "updatedAt": "2025-03-01T00:00:00.000Z"}
    changes = {"upsert": trial, "delete": deletion}

    results = [item for batch in batches for item in push(client, *map(changes.get, batch))]

    assert get_statuses(results) == [200, 200]
    assert pull_entity(client, "trial") == [deletion]


def test_delete_may_arrive_before_its_child(client):
    trial = build_upsert("trial")
    push(client, build_deletion(trial))

    push(client, build_upsert("child"), trial)

    assert pull_entity(client, "trial") == [build_deletion(trial)]


def test_device_that_edits_a_deleted_record_pulls_the_tombstone_again(client, child):
    push(client, build_deletion(child))
    cursor = pull(client)["cursor"]

    push(client, build_upsert("child", updated_at="2025-04-01T00:00:00.000Z"))

    assert pull(client, cursor)["changes"] == [build_deletion(child)]


def test_deleting_a_child_leaves_its_tombstone_and_the_other_records(client, child):
    sibling = build_upsert("child", SIBLING_ID)
    sibling_trial = build_upsert("trial", childId=SIBLING_ID)
    push(client, *map(build_upsert, DEFAULT_PAYLOADS), build_deletion(build_upsert("trial")))
    push(client, sibling, sibling_trial)
    [quick_fill_item] = pull_entity(client, "quickFillItem")

    push(client, build_deletion(child))

    assert pull(client)["changes"] == [
        sibling,
        quick_fill_item,
        sibling_trial,
        build_deletion(child),
    ]


def test_late_changes_of_a_deleted_child_are_acknowledged_and_dropped(client, child):
    push(client, build_deletion(child))
    page = pull(client)

    results = push(client, build_upsert("trial"), build_deletion(build_upsert("trial")))

    assert get_statuses(results) == [200, 200]
    assert pull(client) == page


def test_child_created_and_deleted_in_one_batch_stores_no_records(app, client):
    child = build_upsert("child")

    results = push(client, child, build_upsert("trial"), build_deletion(child))

    assert get_statuses(results) == [200, 200, 200]
    with app.app_context():
        assert db.session.scalar(select(func.count()).select_from(Trial)) == 0


def test_id_of_a_record_erased_with_its_child_is_free_in_the_same_batch(client, child):
    trial = build_upsert("trial")
    sibling_trial = build_upsert("trial", trial["id"], childId=SIBLING_ID)
    push(client, trial, build_upsert("child", SIBLING_ID))

    push(client, build_deletion(child), sibling_trial)

    assert pull_entity(client, "trial") == [sibling_trial]


def test_tombstone_does_not_block_another_entity_with_the_same_id(client, child):
    event = build_upsert("abcEvent")
    push(client, build_deletion(build_upsert("trial", event["id"])))

    push(client, event)

    assert pull_entity(client, "abcEvent") == [event]


def test_deleting_an_image_signals_its_storage_key(client, child, deleted_storage_keys):
    image = build_upsert("image", storageKey="deleted")
    push(client, image, build_upsert("image", storageKey="kept"))

    push(client, build_deletion(image))

    assert deleted_storage_keys == {"deleted"}


def test_deleting_a_child_signals_the_keys_of_its_images(client, child, deleted_storage_keys):
    push(client, build_upsert("image", storageKey="uploaded"), build_upsert("image"))

    push(client, build_deletion(child))

    assert deleted_storage_keys == {"uploaded"}


def test_late_image_of_a_deleted_child_signals_its_key(client, child, deleted_storage_keys):
    push(client, build_deletion(child))

    push(client, build_upsert("image", storageKey="late"))

    assert deleted_storage_keys == {"late"}
