"""One account never reads, overwrites or deletes the records of another, even with their ids."""

import pytest

from dev.factories import DEFAULT_PAYLOADS, build_deletion, build_upsert
from tests.helpers import get_statuses, pull, push


@pytest.fixture
def records(client):
    changes = [build_upsert(entity) for entity in DEFAULT_PAYLOADS]
    push(client, *changes)
    return changes


def test_other_account_pulls_nothing(other_client, records):
    own_record = build_upsert("quickFillItem")
    push(other_client, own_record)

    assert pull(other_client)["changes"] == [own_record]


def test_other_account_cannot_overwrite(client, other_client, records):
    edits = [{**record, "updatedAt": "2025-04-01T00:00:00.000Z"} for record in records]

    push(other_client, *edits)

    assert pull(client)["changes"] == records
    assert pull(other_client)["changes"] == edits


def test_other_account_cannot_delete(client, other_client, records):
    child, *other_records = records

    push(other_client, *map(build_deletion, other_records))
    push(other_client, build_deletion(child))

    assert pull(client)["changes"] == records


def test_tombstone_of_another_account_blocks_nothing(client, other_client):
    child = build_upsert("child")
    push(other_client, build_deletion(child))

    push(client, child)

    assert pull(client)["changes"] == [child]


def test_other_account_cannot_attach_records_to_a_child(other_client, records):
    assert get_statuses(push(other_client, build_upsert("trial"))) == [409]
