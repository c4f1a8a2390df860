from uuid import UUID

from dev.mailbox import read_sign_in_code


def request_code(client, mailbox, email):
    client.post("/auth/code", json={"email": email})
    return read_sign_in_code(mailbox, email)


def verify_code(client, email, code):
    return client.post("/auth/verify", json={"email": email, "code": code})


def create_signed_in_client(app, mailbox, email):
    """Sign in through the real routes, and remove the code's email from the mailbox."""
    client = app.test_client()
    body = verify_code(client, email, request_code(client, mailbox, email)).json
    mailbox.messages.pop()
    client.token = body["token"]
    client.account_id = UUID(body["account"]["id"])
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {client.token}"
    return client


def get_error_code(response):
    return response.status_code, response.json["error"]["code"]


def push(client, *changes):
    """Push one batch, and return its results."""
    response = client.post("/sync", json={"changes": changes})
    assert response.status_code == 200, response.json
    return response.json["results"]


def pull(client, since=0):
    response = client.get("/sync", query_string={"since": since})
    assert response.status_code == 200, response.json
    return response.json


def pull_entity(client, entity, since=0):
    return [change for change in pull(client, since)["changes"] if change["entity"] == entity]


def get_statuses(results):
    return [result["status"] for result in results]
