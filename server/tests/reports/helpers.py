from dev.factories import build_report_request
from tests.helpers import pull_entity

SUPERVISOR = "supervisor@example.com"
GRANDMA = "grandma@example.com"


def post_report(client, **fields):
    return client.post("/reports/send", json=build_report_request(**fields))


def pull_report(client):
    (change,) = pull_entity(client, "reportSend")
    return change["payload"]


def list_recipients(mailbox):
    return [message.to for message in mailbox.messages]
