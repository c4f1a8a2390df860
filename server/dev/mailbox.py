"""A local SMTP server that keeps what it receives in memory, and a web page that shows it."""

import email.policy
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from email.message import EmailMessage
from threading import Thread

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session
from flask import Flask, render_template, request
from werkzeug.serving import make_server

from dev.app import HOST


@dataclass(frozen=True)
class ReceivedMessage:
    id: int
    to: str
    subject: str
    text: str
    html: str


class Mailbox:
    """An aiosmtpd handler. `refusals` maps a recipient to the SMTP reply that refuses it."""

    def __init__(self, on_message: Callable[[ReceivedMessage], None] | None = None) -> None:
        self.messages: list[ReceivedMessage] = []
        self.refusals: dict[str, str] = {}
        self.on_message = on_message

    def find_messages(self, recipient: str | None = None) -> list[ReceivedMessage]:
        """Return the messages to `recipient`, or all of them, newest first."""
        return [
            message
            for message in reversed(self.messages)
            if recipient is None or message.to.lower() == recipient.strip().lower()
        ]

    async def handle_RCPT(  # noqa: N802
        self, _server: SMTP, _session: Session, envelope: Envelope, address: str, _options: object
    ) -> str:
        if address in self.refusals:
            return self.refusals[address]
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        parsed = email.message_from_bytes(
            envelope.original_content or b"", policy=email.policy.default
        )
        for recipient in envelope.rcpt_tos:
            message = ReceivedMessage(
                id=len(self.messages) + 1,
                to=recipient,
                subject=str(parsed["Subject"]),
                text=_get_body(parsed, "plain"),
                html=_get_body(parsed, "html"),
            )
            self.messages.append(message)
            if self.on_message:
                self.on_message(message)
        return "250 OK"


def read_sign_in_code(mailbox: Mailbox, recipient: str) -> str:
    """Return the code that opens the subject of the latest message to `recipient`."""
    return mailbox.find_messages(recipient)[0].subject.split()[0]


@contextmanager
def serve_smtp(mailbox: Mailbox, port: int) -> Iterator[None]:
    controller = Controller(mailbox, hostname=HOST, port=port, ready_timeout=30)
    controller.start()
    try:
        yield
    finally:
        controller.stop()


@contextmanager
def serve_mailbox_page(mailbox: Mailbox, port: int) -> Iterator[None]:
    app = Flask(__name__)

    @app.get("/")
    def show_messages() -> str:
        return render_template("mailbox.html", messages=mailbox.find_messages())

    @app.get("/messages")
    def list_messages() -> list[ReceivedMessage]:
        return mailbox.find_messages(request.args.get("to"))

    server = make_server(HOST, port, app, threaded=True)
    Thread(target=server.serve_forever, daemon=True).start()
    try:
        yield
    finally:
        server.shutdown()


def _get_body(message: EmailMessage, subtype: str) -> str:
    part = message.get_body((subtype,))
    return str(part.get_content()).replace("\r\n", "\n") if part else ""
