from uuid import uuid4

import pytest
from kombu.exceptions import OperationalError

from cardlark.reports.tasks import send_due_reports
from dev.factories import build_report_event, build_report_request, build_upsert
from tests.helpers import get_error_code, pull_entity, push
from tests.reports.helpers import GRANDMA, SUPERVISOR, list_recipients, post_report, pull_report

pytestmark = pytest.mark.usefixtures("child")


def test_accepted_report_is_pulled_as_pending(client):
    response = post_report(client)

    assert (response.status_code, response.json) == (200, {"status": "pending"})
    report = pull_report(client)
    assert (report["status"], report["recipientCount"], report["sentCount"]) == ("pending", 2, 0)


def test_request_without_id_is_sent(client, mailbox, run_worker):
    body = build_report_request()
    del body["id"]

    client.post("/reports/send", json=body)
    run_worker()

    assert list_recipients(mailbox) == [SUPERVISOR, GRANDMA]


def test_repeated_request_sends_nothing_twice(client, mailbox, run_worker):
    post_report(client)
    post_report(client)
    run_worker()

    response = post_report(client)
    run_worker()

    assert response.json == {"status": "sent"}
    assert list_recipients(mailbox) == [SUPERVISOR, GRANDMA]


def test_id_of_another_date_is_refused(client):
    post_report(client)

    assert get_error_code(post_report(client, date="2025-03-11")) == (409, "report_id_conflict")


def test_child_of_another_account_is_not_found(other_client):
    assert get_error_code(post_report(other_client)) == (404, "child_not_found")


def test_request_needs_a_token(anonymous_client):
    assert get_error_code(post_report(anonymous_client)) == (401, "unauthorized")


def test_child_without_recipients_is_refused(client):
    push(client, build_upsert("child", reportRecipients=[]))

    assert get_error_code(post_report(client)) == (422, "no_recipients")
    assert pull_entity(client, "reportSend") == []


@pytest.mark.parametrize(
    ("fields", "expected_path"),
    [
        ({"recipients": ["stranger@example.com"]}, "recipients"),
        ({"date": "2025-02-30"}, "date"),
        ({"events": [{"entity": "invoice"}]}, "events.0"),
        ({"events": [build_report_event("trial", result="maybe")]}, "events.0.trial.result"),
        ({"events": [build_report_event("trial", cardLabel="a\0")]}, "events.0.trial.cardLabel"),
        ({"events": [build_report_event("trial", cardLabel="\ud83d")]}, "events.0.trial.cardLabel"),
        ({"events": [build_report_event("trial")] * 10_001}, "events"),
    ],
    ids=["recipients", "date", "entity", "result", "nul", "surrogate", "event count"],
)
def test_invalid_request_names_the_field(client, fields, expected_path):
    response = post_report(client, **fields)

    assert get_error_code(response) == (422, "validation_failed")
    assert list(response.json["error"]["fields"]) == [expected_path]


def test_report_at_the_event_limit_is_accepted(client):
    response = post_report(client, events=[build_report_event("trial")] * 10_000)

    assert response.json == {"status": "pending"}


def test_rate_limit_applies_to_each_account(app, client, other_client, monkeypatch):
    monkeypatch.setitem(app.config, "REPORT_RATE_LIMIT_PER_ACCOUNT", "1 per hour")
    push(other_client, build_upsert("child"))
    post_report(client)

    assert get_error_code(post_report(client, id=str(uuid4()))) == (429, "rate_limited")
    assert post_report(other_client).status_code == 200


def test_report_survives_a_broker_outage(client, mailbox, run_worker, monkeypatch):
    def raise_broker_error():
        raise OperationalError

    monkeypatch.setattr(send_due_reports, "delay", raise_broker_error)

    response = post_report(client)
    run_worker()

    assert response.json == {"status": "pending"}
    assert list_recipients(mailbox) == [SUPERVISOR, GRANDMA]
