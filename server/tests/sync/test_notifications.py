from datetime import timedelta

import pytest

from cardlark.extensions import socketio
from dev.factories import build_report_request, build_upsert
from tests.helpers import create_signed_in_client, push


def connect_socket(app, token):
    return socketio.test_client(app, auth={"token": token})


def get_events(socket):
    return [(event["name"], event["args"]) for event in socket.get_received()]


@pytest.fixture
def second_client(app, mailbox, client):
    """Another device of the account of `client`."""
    return create_signed_in_client(app, mailbox, "parent@example.com")


def test_push_notifies_another_device_of_the_account_without_data(app, client, second_client):
    socket = connect_socket(app, second_client.token)

    push(client, build_upsert("child"))

    assert get_events(socket) == [("changed", [])]


def test_push_does_not_notify_its_own_device(app, client):
    socket = connect_socket(app, client.token)

    push(client, build_upsert("child"))

    assert get_events(socket) == []


def test_queued_report_notifies_its_own_device(app, client, child):
    socket = connect_socket(app, client.token)

    client.post("/reports/send", json=build_report_request())

    assert get_events(socket) == [("changed", [])]


def test_open_socket_is_not_notified_after_logout(app, client, second_client):
    socket = connect_socket(app, second_client.token)
    second_client.post("/auth/logout")

    push(client, build_upsert("child"))

    assert get_events(socket) == []


def test_open_socket_is_not_notified_after_its_token_expires(clock, app, mailbox, client):
    socket = connect_socket(app, client.token)
    clock.shift(timedelta(days=91))

    push(create_signed_in_client(app, mailbox, "parent@example.com"), build_upsert("child"))

    assert get_events(socket) == []


def test_account_deletion_notifies_another_device(app, client, second_client):
    socket = connect_socket(app, second_client.token)

    client.delete("/account")

    assert get_events(socket) == [("changed", [])]


def test_push_does_not_notify_another_account(app, client, other_client):
    socket = connect_socket(app, other_client.token)

    push(client, build_upsert("child"))

    assert get_events(socket) == []


def test_replay_sends_no_notification(app, client, second_client, child):
    socket = connect_socket(app, second_client.token)

    push(client, child)

    assert get_events(socket) == []


@pytest.mark.parametrize(
    "auth", [None, {"token": 5}, {"token": "a.b.c"}, {"token": "\ud83d"}], ids=ascii
)
def test_socket_without_a_valid_token_is_refused(app, auth):
    assert not socketio.test_client(app, auth=auth).is_connected()


def test_socket_with_a_revoked_token_is_refused(app, client):
    client.post("/auth/logout")

    assert not connect_socket(app, client.token).is_connected()
