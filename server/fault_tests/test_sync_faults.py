"""After each fault, every trial that a device recorded is on the server exactly once."""

import signal
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from threading import Event

import psycopg
import pytest
import requests

from dev.api_client import ApiClient
from dev.deployment import kill_process_tree
from dev.factories import build_deletion, build_upsert
from dev.processes import wait_until
from fault_tests.helpers import build_trials, catch_error_response

OTHER_CONNECTIONS = (
    "pg_stat_activity WHERE datname = current_database() AND pid <> pg_backend_pid()"
)
BLOCKED_CONNECTIONS = f"{OTHER_CONNECTIONS} AND wait_event_type = 'Lock'"


@pytest.fixture
def second_device(deployment, device):
    """Another device of the account of `device`, on another API process."""
    client = ApiClient(deployment.start_api()[0])
    client.sign_in(deployment.mailbox, "parent@example.com")
    return client


@contextmanager
def push_until_blocked(deployment, device, trials):
    """Yield the future of a push that has inserted its trials and cannot commit yet."""
    with ThreadPoolExecutor(1) as pool, psycopg.connect(deployment.database_url) as blocker:
        blocker.execute("LOCK TABLE abc_event IN EXCLUSIVE MODE")
        push = pool.submit(device.push, [*trials, build_upsert("abcEvent")])
        wait_until(lambda: deployment.execute_sql(f"SELECT pid FROM {BLOCKED_CONNECTIONS}"))
        yield push


@contextmanager
def listen_for_change(client):
    changed = Event()
    socket = client.connect_socket(changed.set)
    try:
        yield changed
    finally:
        socket.disconnect()


def test_notification_crosses_between_two_api_processes(deployment, device, second_device):
    trials = build_trials(1)

    with listen_for_change(second_device) as changed:
        wait_until(deployment.count_socket_subscribers)
        device.push(trials)

        assert changed.wait(30)
    assert second_device.pull_records("trial") == trials


def test_api_killed_mid_push(deployment, api, device):
    acknowledged_trials, interrupted_trials = build_trials(50), build_trials(500)
    device.push(acknowledged_trials)

    with push_until_blocked(deployment, device, interrupted_trials) as push:
        kill_process_tree(api[1])
        with pytest.raises(requests.ConnectionError):
            push.result()
    device.api_url = deployment.start_api()[0]

    assert device.pull_records("trial") == acknowledged_trials
    device.push(interrupted_trials)
    assert device.pull_records("trial") == acknowledged_trials + interrupted_trials


def test_database_connection_dropped_mid_push(deployment, device):
    trials = build_trials(500)

    with push_until_blocked(deployment, device, trials) as push:
        deployment.execute_sql(f"SELECT pg_terminate_backend(pid) FROM {BLOCKED_CONNECTIONS}")
        assert catch_error_response(push.result) == (503, "database_unavailable")
    device.push(trials)

    assert device.pull_records("trial") == trials


def test_idle_database_connections_dropped(deployment, device):
    trials = build_trials(50)
    deployment.execute_sql(f"SELECT pg_terminate_backend(pid, 10000) FROM {OTHER_CONNECTIONS}")

    device.push(trials)

    assert device.pull_records("trial") == trials


def test_redis_down(deployment, device):
    trials = build_trials(50)
    kill_process_tree(deployment.redis_process)

    device.sign_in(deployment.mailbox, "parent@example.com")
    device.push(trials)

    assert device.pull_records("trial") == trials


def test_redis_unresponsive(deployment, device):
    trials = build_trials(50)
    deployment.redis_process.send_signal(signal.SIGSTOP)

    try:
        device.sign_in(deployment.mailbox, "parent@example.com")
        device.push(trials)
    finally:
        deployment.redis_process.send_signal(signal.SIGCONT)

    assert device.pull_records("trial") == trials


def test_notifications_resume_when_redis_returns(deployment, device, second_device):
    with listen_for_change(second_device) as changed:
        kill_process_tree(deployment.redis_process)
        device.push(build_trials(1))
        deployment.start_redis()
        wait_until(deployment.count_socket_subscribers)
        device.push(build_trials(1))

        assert changed.wait(30)


def test_older_backup_restored(deployment, api, device):
    backup_path = str(deployment.directory / "backup.dump")
    undone_trial, *older_trials = build_trials(51)
    newer_trials = build_trials(50)
    device.push([undone_trial, *older_trials])
    deployment.run_command(
        ["pg_dump", "--format=custom", "--file", backup_path, deployment.database_url]
    )
    previous_epoch = device.push([*newer_trials, build_deletion(undone_trial)])

    kill_process_tree(api[1])
    deployment.execute_sql("DROP SCHEMA public CASCADE; CREATE SCHEMA public")
    deployment.run_command(
        ["pg_restore", "--no-owner", "--dbname", deployment.database_url, backup_path]
    )
    deployment.run_flask("rotate-epoch")
    device.api_url = deployment.start_api()[0]

    assert device.pull_records("trial") == [undone_trial, *older_trials]
    assert device.push([]) != previous_epoch
    device.push([build_upsert("child"), *older_trials, *newer_trials, build_deletion(undone_trial)])
    assert device.pull_records("trial") == older_trials + newer_trials
