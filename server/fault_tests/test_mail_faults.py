"""A report that the API accepted is delivered after the fault, and sync is not affected."""

from threading import Event

import pytest

from dev.deployment import kill_process_tree
from dev.factories import build_report_request
from fault_tests.helpers import build_trials, catch_error_response, wait_for_report_field

RECIPIENT = "supervisor@example.com"


@pytest.fixture
def trials(device):
    changes = build_trials(50)
    device.push(changes)
    return changes


def request_report(device):
    return device.request("POST", "/reports/send", json=build_report_request()).json()["status"]


def pull_report(device):
    [report] = device.pull_records("reportSend")
    return report["payload"]


def run_scheduled_delivery(deployment, device):
    """Skip the backoff or the lease, and wait until the scheduler has had the report sent."""
    deployment.execute_sql("UPDATE report_delivery SET next_attempt_at = now()")
    deployment.start_scheduler()
    wait_for_report_field(device, "status", "sent")


def test_worker_killed_mid_send(deployment, device, trials):
    is_sending, is_killed = Event(), Event()

    def interrupt_first_message(message):
        if not is_sending.is_set():
            is_sending.set()
            is_killed.wait(60)
            deployment.mailbox.messages.remove(message)

    deployment.mailbox.on_message = interrupt_first_message
    worker = deployment.start_worker()
    request_report(device)
    assert is_sending.wait(60)

    kill_process_tree(worker)
    is_killed.set()
    deployment.start_worker()
    run_scheduled_delivery(deployment, device)

    assert pull_report(device)["attempts"] == 2
    assert len(deployment.mailbox.find_messages(RECIPIENT)) == 1
    assert device.pull_records("trial") == trials


def test_smtp_down(deployment, device, trials):
    deployment.stop_smtp()
    deployment.start_worker()

    sign_in_error = catch_error_response(
        lambda: device.sign_in(deployment.mailbox, "a@example.com")
    )
    request_report(device)
    wait_for_report_field(device, "lastError", "mail_unavailable")
    deployment.start_smtp()
    run_scheduled_delivery(deployment, device)

    assert sign_in_error == (503, "mail_unavailable")
    assert len(deployment.mailbox.find_messages(RECIPIENT)) == 1
    assert device.pull_records("trial") == trials


def test_report_requested_while_redis_is_down(deployment, device):
    deployment.start_worker()
    kill_process_tree(deployment.redis_process)

    status = request_report(device)
    deployment.start_redis()
    run_scheduled_delivery(deployment, device)

    assert status == "pending"
    assert len(deployment.mailbox.find_messages(RECIPIENT)) == 1
