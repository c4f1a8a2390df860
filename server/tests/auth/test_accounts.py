from datetime import timedelta

from sqlalchemy import delete, select

from cardlark.auth.models import Account
from cardlark.database import Base, db
from cardlark.signals import account_deleted
from dev.factories import DEFAULT_PAYLOADS, build_deletion, build_upsert
from tests.helpers import create_signed_in_client, pull, push


def test_deletion_leaves_only_the_account_id(app, client):
    push(client, *map(build_upsert, DEFAULT_PAYLOADS), build_deletion(build_upsert("trial")))
    client.post("/auth/code", json={"email": "parent@example.com"})

    assert client.delete("/account").status_code == 204

    with app.app_context():
        tables = Base.metadata.sorted_tables
        used_tables = [table.name for table in tables if db.session.execute(select(table)).first()]
    assert used_tables == ["deleted_account"]


def test_deletion_keeps_other_accounts(client, other_client):
    child = build_upsert("child")
    push(client, child)
    push(other_client, child)

    client.delete("/account")

    assert pull(other_client)["changes"] == [child]


def test_deletion_is_signalled(client):
    senders = []

    with account_deleted.connected_to(lambda account_id: senders.append(account_id)):
        client.delete("/account")

    assert senders == [client.account_id]


def test_other_devices_learn_of_the_deletion(app, mailbox, client):
    second_device = create_signed_in_client(app, mailbox, "parent@example.com")

    client.delete("/account")

    response = second_device.get("/sync")
    assert (response.status_code, response.json["error"]["isAccountDeleted"]) == (401, True)


def test_device_with_an_expired_token_learns_of_the_deletion(clock, client):
    client.delete("/account")
    clock.shift(timedelta(days=91))

    assert client.get("/sync").json["error"].get("isAccountDeleted") is True


def test_old_device_cannot_push_into_a_recreated_account(app, mailbox, client):
    old_device = create_signed_in_client(app, mailbox, "parent@example.com")
    client.delete("/account")
    new_client = create_signed_in_client(app, mailbox, "parent@example.com")

    response = old_device.post("/sync", json={"changes": [build_upsert("child")]})

    assert (response.status_code, response.json["error"]["isAccountDeleted"]) == (401, True)
    assert pull(new_client)["changes"] == []


def test_signing_in_after_deletion_creates_another_account(app, mailbox, client):
    client.delete("/account")

    new_client = create_signed_in_client(app, mailbox, "parent@example.com")

    assert new_client.account_id != client.account_id


def test_account_missing_from_a_backup_returns_with_its_id_and_a_new_epoch(app, mailbox, client):
    previous_epoch = pull(client)["epoch"]
    with app.app_context():
        db.session.execute(delete(Account))
        db.session.commit()
    assert "isAccountDeleted" not in client.get("/sync").json["error"]

    new_client = create_signed_in_client(app, mailbox, "parent@example.com")

    assert new_client.account_id == client.account_id
    assert pull(new_client)["epoch"] != previous_epoch
