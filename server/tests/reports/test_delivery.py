import logging
from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import select

from cardlark.database import db
from cardlark.mail import send_mail
from cardlark.reports.models import ReportDelivery
from dev.factories import build_deletion, build_upsert
from tests.helpers import pull_entity, push
from tests.reports.helpers import GRANDMA, SUPERVISOR, list_recipients, post_report, pull_report

TEMPORARY_REFUSAL = "451 Try again later"
PERMANENT_REFUSAL = "550 No such user"
RETRY_DELAYS_SEC = [15, 60, 300]
LEASE_SEC = 180

pytestmark = pytest.mark.usefixtures("child")


class WorkerKilledError(Exception):
    pass


def get_progress(client):
    report = pull_report(client)
    return report["status"], report["attempts"], report["sentCount"], report["lastError"]


def list_stored_events(app):
    with app.app_context():
        return db.session.scalars(select(ReportDelivery.events)).all()


def call_before_sending(monkeypatch, recipient, callback):
    """Run `callback` in another thread, as a concurrent request would, before each message."""

    def send_after_callback(address, *content):
        if address == recipient:
            with ThreadPoolExecutor() as executor:
                executor.submit(callback).result()
        send_mail(address, *content)

    monkeypatch.setattr("cardlark.reports.delivery.send_mail", send_after_callback)


def kill_worker():
    raise WorkerKilledError


def test_report_reaches_each_recipient(client, mailbox, run_worker):
    post_report(client)
    run_worker()

    assert list_recipients(mailbox) == [SUPERVISOR, GRANDMA]
    assert get_progress(client) == ("sent", 1, 2, None)


def test_events_are_erased_once_sent(app, client, run_worker):
    post_report(client)
    run_worker()

    assert list_stored_events(app) == []


def test_events_are_erased_once_failed(app, client, mailbox, run_worker):
    mailbox.refusals[GRANDMA] = PERMANENT_REFUSAL
    post_report(client)
    run_worker()

    assert list_stored_events(app) == [[]]


def test_each_retry_waits_for_its_delay(client, mailbox, run_worker):
    mailbox.refusals[GRANDMA] = TEMPORARY_REFUSAL
    post_report(client)
    run_worker()

    attempt_counts = []
    for delay_sec in RETRY_DELAYS_SEC:
        for after_sec in (delay_sec - 1, 1):
            run_worker(after_sec)
            attempt_counts.append(pull_report(client)["attempts"])

    assert attempt_counts == [1, 2, 2, 3, 3, 4]


def test_report_fails_after_three_retries(client, mailbox, run_worker):
    mailbox.refusals[GRANDMA] = TEMPORARY_REFUSAL
    post_report(client)

    for after_sec in [0, *RETRY_DELAYS_SEC, 3600]:
        run_worker(after_sec)

    assert get_progress(client) == ("failed", 4, 1, "mail_unavailable")
    assert list_recipients(mailbox) == [SUPERVISOR]


def test_permanent_refusal_fails_without_retries(client, mailbox, run_worker):
    mailbox.refusals[SUPERVISOR] = PERMANENT_REFUSAL
    post_report(client)
    run_worker()

    assert get_progress(client) == ("failed", 1, 1, "recipient_refused")


def test_manual_retry_reaches_only_the_corrected_recipient(client, mailbox, run_worker):
    mailbox.refusals[GRANDMA] = PERMANENT_REFUSAL
    post_report(client)
    run_worker()
    push(client, build_upsert("child", reportRecipients=[SUPERVISOR, "nana@example.com"]))

    post_report(client)
    run_worker()

    assert list_recipients(mailbox) == [SUPERVISOR, "nana@example.com"]
    assert get_progress(client) == ("sent", 1, 2, None)


def test_removed_recipients_receive_nothing(client, mailbox, run_worker):
    post_report(client)
    push(client, build_upsert("child", reportRecipients=[]))
    run_worker()

    assert list_recipients(mailbox) == []
    assert get_progress(client) == ("failed", 1, 0, "no_recipients")


def test_recipient_added_during_an_attempt_is_reached(client, mailbox, run_worker, monkeypatch):
    edit = build_upsert("child", reportRecipients=[SUPERVISOR, GRANDMA, "dad@example.com"])
    call_before_sending(monkeypatch, GRANDMA, lambda: push(client, edit))
    post_report(client)
    run_worker()

    assert list_recipients(mailbox) == [SUPERVISOR, GRANDMA, "dad@example.com"]


def test_child_deletion_stops_an_attempt(client, child, mailbox, run_worker, monkeypatch):
    call_before_sending(monkeypatch, SUPERVISOR, lambda: push(client, build_deletion(child)))
    post_report(client)
    run_worker()

    assert list_recipients(mailbox) == [SUPERVISOR]
    assert pull_entity(client, "reportSend") == []


def test_second_worker_skips_a_leased_report(client, mailbox, run_worker, monkeypatch):
    call_before_sending(monkeypatch, GRANDMA, run_worker)
    post_report(client)
    run_worker()

    assert list_recipients(mailbox) == [SUPERVISOR, GRANDMA]


def test_killed_attempt_resumes_after_its_lease(client, mailbox, run_worker, monkeypatch):
    post_report(client)
    with monkeypatch.context() as patch:
        call_before_sending(patch, GRANDMA, kill_worker)
        with pytest.raises(WorkerKilledError):
            run_worker()

    run_worker(LEASE_SEC)

    assert list_recipients(mailbox) == [SUPERVISOR, GRANDMA]
    assert get_progress(client) == ("sent", 2, 2, None)


def test_report_that_always_kills_the_worker_fails(client, run_worker, monkeypatch):
    call_before_sending(monkeypatch, SUPERVISOR, kill_worker)
    post_report(client)
    for _attempt in range(4):
        with pytest.raises(WorkerKilledError):
            run_worker(LEASE_SEC)

    run_worker(LEASE_SEC)

    assert get_progress(client) == ("failed", 4, 0, "mail_unavailable")


def test_logs_hold_no_personal_data(client, mailbox, run_worker, caplog):
    caplog.set_level(logging.DEBUG, logger="cardlark")
    mailbox.refusals[GRANDMA] = PERMANENT_REFUSAL
    post_report(client)
    run_worker()

    assert [text for text in ("Zoë", "Cow", GRANDMA, SUPERVISOR) if text in caplog.text] == []
