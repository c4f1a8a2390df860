"""What a device pushes is what every device pulls."""

from datetime import UTC, date, datetime
from uuid import UUID

import pytest

from cardlark.sync.models import ReportSend
from cardlark.sync.revisions import lock_account
from cardlark.sync.server_records import commit_server_record
from dev.factories import CHILD_ID, CRITERIA, DEFAULT_PAYLOADS, build_deletion, build_upsert
from tests.helpers import get_statuses, pull, pull_entity, push

REPORT_ID = "99999999-9999-4999-8999-999999999999"


def test_fresh_account_has_no_records(client):
    page = pull(client)

    assert (page["changes"], page["cursor"], page["hasMore"]) == ([], 0, False)


@pytest.mark.parametrize("entity", DEFAULT_PAYLOADS)
def test_record_is_pulled_as_it_was_pushed(client, child, entity):
    change = build_upsert(entity)

    assert push(client, change) == [{"entity": entity, "id": change["id"], "status": 200}]
    assert pull_entity(client, entity) == [change]


def test_criteria_override_is_pulled_as_it_was_pushed(client, child):
    push(client, build_upsert("skill", criteriaOverride=CRITERIA))

    assert pull_entity(client, "skill")[0]["payload"]["criteriaOverride"] == CRITERIA


@pytest.mark.parametrize("text", ["'); DROP TABLE card; --", 'a"\\{,}\n<b>%s', "null", "🐄" * 100])
def test_text_is_stored_verbatim(client, child, text):
    card = build_upsert("card", displayText=text, extraImageKeys=[f"library:{text}"])

    push(client, card)

    assert pull_entity(client, "card") == [card]


@pytest.mark.parametrize(
    "pushed_time",
    ["2025-03-10T04:30:00-05:00", "2025-03-10T09:30:00.000999Z", "2025-03-10T09:30:00Z"],
)
def test_times_are_pulled_in_utc_with_milliseconds(client, child, pushed_time):
    push(client, build_upsert("trial", at=pushed_time))

    assert pull_entity(client, "trial")[0]["payload"]["at"] == "2025-03-10T09:30:00.000Z"


@pytest.mark.parametrize(("local_date", "offset"), [("2025-03-11", 840), ("2025-03-09", -660)])
def test_event_keeps_its_local_day(client, child, local_date, offset):
    trial = build_upsert(
        "trial", at="2025-03-10T10:30:00.000Z", localDate=local_date, utcOffsetMin=offset
    )

    push(client, trial)

    assert pull_entity(client, "trial") == [trial]


def test_report_recipients_are_normalized(client):
    push(client, build_upsert("child", reportRecipients=[" Sam@Example.com "]))

    assert pull_entity(client, "child")[0]["payload"]["reportRecipients"] == ["sam@example.com"]


def test_replayed_batch_changes_nothing(client):
    trial = build_upsert("trial")
    edit = build_upsert("card", updated_at="2025-03-11T00:00:00.000Z", sdText="Edited")
    batch = [*map(build_upsert, DEFAULT_PAYLOADS), edit, trial, build_deletion(trial)]
    push(client, *batch)
    page = pull(client)

    results = push(client, *batch)

    assert set(get_statuses(results)) == {200}
    assert pull(client) == page


def test_trial_is_accepted_without_its_card_and_session(client, child):
    assert get_statuses(push(client, build_upsert("trial"))) == [200]


def test_record_of_an_unknown_child_is_refused(client):
    [result] = push(client, build_upsert("trial"))

    assert (result["status"], result["error"]["code"]) == (409, "unknown_child")
    assert pull(client)["changes"] == []


def test_record_may_precede_its_child_in_a_batch(client):
    assert get_statuses(push(client, build_upsert("trial"), build_upsert("child"))) == [200, 200]


def test_records_of_a_refused_child_are_refused(client):
    results = push(client, build_upsert("child", firstName=""), build_upsert("trial"))

    assert get_statuses(results) == [422, 409]


def test_server_owned_record_is_pulled(app, client, child):
    report = ReportSend(
        id=UUID(REPORT_ID),
        child_id=UUID(CHILD_ID),
        date=date(2025, 3, 10),
        status="pending",
        attempts=0,
        recipient_count=2,
        sent_count=0,
        created_at=datetime(2025, 3, 10, 18, 0, tzinfo=UTC),
    )

    with app.app_context():
        commit_server_record(lock_account(client.account_id), report)

    [change] = pull(client, since=1)["changes"]
    assert (change["entity"], change["id"], change["op"]) == ("reportSend", REPORT_ID, "upsert")
    assert change["payload"] == {
        "childId": CHILD_ID,
        "date": "2025-03-10",
        "status": "pending",
        "attempts": 0,
        "lastError": None,
        "recipientCount": 2,
        "sentCount": 0,
        "createdAt": "2025-03-10T18:00:00.000Z",
    }
