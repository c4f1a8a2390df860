import pytest

from cardlark.extensions import socketio
from dev.factories import build_upsert
from tests.helpers import push


def connect_socket(app, token):
    return socketio.test_client(app, auth={"token": token})


def get_events(socket):
    return [(event["name"], event["args"]) for event in socket.get_received()]


def test_push_notifies_every_device_of_the_account_without_data(app, client):
    sockets = [connect_socket(app, client.token) for _ in range(2)]

    push(client, build_upsert("child"))

    assert [get_events(socket) for socket in sockets] == [[("changed", [])], [("changed", [])]]


def test_push_does_not_notify_another_account(app, client, other_client):
    socket = connect_socket(app, other_client.token)

    push(client, build_upsert("child"))

    assert get_events(socket) == []


def test_replay_sends_no_notification(app, client, child):
    socket = connect_socket(app, client.token)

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
