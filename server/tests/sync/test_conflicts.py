"""Last write wins for edited records, and the first write for events."""

import pytest

from dev.factories import build_upsert
from tests.helpers import get_statuses, pull, pull_entity, push

pytestmark = pytest.mark.usefixtures("clock", "child")

EARLIER = "2025-03-10T10:00:00.000Z"
LATER = "2025-03-10T10:00:00.001Z"
FUTURE = "2999-01-01T00:00:00.000Z"


def build_card(updated_at, **fields):
    return build_upsert("card", updated_at=updated_at, **fields)


def pull_card(client):
    [card] = pull_entity(client, "card")
    return card["payload"]


@pytest.fixture(params=["separate batches", "one batch"])
def push_in_order(request, client):
    def push_changes(*changes):
        batches = [changes] if request.param == "one batch" else [[change] for change in changes]
        results = [result for batch in batches for result in push(client, *batch)]
        assert get_statuses(results) == [200] * len(changes)

    return push_changes


def test_later_edit_replaces_an_earlier_one(client, push_in_order):
    push_in_order(build_card(EARLIER, sdText="Old"), build_card(LATER, sdText="New"))

    assert pull_card(client)["sdText"] == "New"


def test_earlier_edit_that_arrives_last_loses(client, push_in_order):
    push_in_order(build_card(LATER, sdText="New"), build_card(EARLIER, sdText="Old"))

    assert pull_card(client)["sdText"] == "New"


def test_automatic_status_change_wins_a_tie(client, push_in_order):
    push_in_order(build_card(EARLIER), build_card(EARLIER, status="acquired"))

    assert pull_card(client)["status"] == "acquired"


def test_automatic_status_change_loses_to_a_manual_override(client, push_in_order):
    override = build_card(LATER, status="mastered", statusSetBy="manual")

    push_in_order(build_card(EARLIER), override, build_card(EARLIER, status="acquired"))

    assert pull_entity(client, "card") == [override]


def test_losing_device_pulls_the_winner_again(client):
    winner = build_card(LATER, sdText="New")
    push(client, winner)
    cursor = pull(client)["cursor"]

    push(client, build_card(EARLIER, sdText="Old"))

    assert pull(client, cursor)["changes"] == [winner]


def test_later_edit_does_not_clear_archived_at(client, push_in_order):
    push_in_order(build_card(EARLIER, archivedAt=EARLIER), build_card(LATER, sdText="New"))

    assert (pull_card(client)["sdText"], pull_card(client)["archivedAt"]) == ("New", EARLIER)


def test_losing_write_still_archives(client, push_in_order):
    push_in_order(build_card(LATER, sdText="New"), build_card(EARLIER, archivedAt=EARLIER))

    assert (pull_card(client)["sdText"], pull_card(client)["archivedAt"]) == ("New", EARLIER)


def test_device_that_missed_an_archival_pulls_it_again(client):
    archived = build_card(EARLIER, archivedAt=EARLIER)
    push(client, archived)
    cursor = pull(client)["cursor"]

    push(client, build_card(EARLIER))

    assert pull(client, cursor)["changes"] == [archived]


def test_future_time_is_clamped_to_the_server_clock(client):
    push(client, build_card(FUTURE))

    assert pull_entity(client, "card")[0]["updatedAt"] == "2027-01-10T09:30:00.000Z"


def test_edit_from_a_fast_clock_does_not_block_later_edits(clock, client):
    push(client, build_card(FUTURE, sdText="Fast clock"))
    clock.shift(60)

    push(client, build_card("2027-01-10T09:30:30.000Z", sdText="Right clock"))

    assert pull_card(client)["sdText"] == "Right clock"


@pytest.mark.parametrize("entity", ["card", "trial"])
def test_replay_of_a_clamped_write_changes_nothing(clock, client, entity):
    change = build_upsert(entity, updated_at=FUTURE)
    push(client, change)
    page = pull(client)
    clock.shift(60)

    push(client, change)

    assert pull(client) == page


def test_event_is_never_overwritten(client, push_in_order):
    first = build_upsert("statusChange", updated_at=EARLIER)
    second = build_upsert("statusChange", first["id"], updated_at=LATER, fromStatus="acquired")

    push_in_order(first, second)

    assert pull_entity(client, "statusChange") == [first]


def test_second_device_pulls_the_first_version_of_a_derived_event(client):
    first = build_upsert("statusChange")
    push(client, first)
    cursor = pull(client)["cursor"]

    push(client, build_upsert("statusChange", first["id"], utcOffsetMin=60))

    assert pull(client, cursor)["changes"] == [first]
