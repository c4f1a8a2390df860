import socket
import ssl

import pytest
import trustme
from aiosmtpd.controller import Controller

from cardlark.mail import MailError, send_mail
from dev.mailbox import Mailbox
from dev.processes import find_free_port

RECIPIENT = "supervisor@example.com"


@pytest.fixture
def mail_settings(app):
    with app.app_context():
        yield app.extensions["mail"]


@pytest.fixture(params=["use_tls", "use_ssl"])
def tls_server(request, mail_settings, monkeypatch):
    """A STARTTLS or implicit-TLS server whose certificate comes from a private authority."""
    authority, mailbox, port = trustme.CA(), Mailbox(), find_free_port()
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert("127.0.0.1").configure_cert(context)
    context_argument = "tls_context" if request.param == "use_tls" else "ssl_context"
    controller = Controller(mailbox, "127.0.0.1", port, **{context_argument: context})
    monkeypatch.setattr(mail_settings, "port", port)
    monkeypatch.setattr(mail_settings, request.param, True)
    controller.start()
    yield authority, mailbox
    controller.stop()


def send_greeting():
    send_mail(RECIPIENT, "Hello", "Hello", "<p>Hello</p>")


@pytest.mark.usefixtures("mail_settings")
def test_long_lines_and_accents_arrive_intact(mailbox):
    subject = "Zoë's daily report for Sunday, January 10, with a subject that needs folding ✓"

    send_mail(RECIPIENT, subject, "é" * 5000, f"<p>{'x' * 5000}</p>")

    [message] = mailbox.messages
    assert (message.subject, message.text) == (subject, "é" * 5000)
    assert message.html == f"<p>{'x' * 5000}</p>"


@pytest.mark.usefixtures("mail_settings")
def test_line_break_in_a_subject_adds_no_header(mailbox):
    send_mail(RECIPIENT, "Report\r\nBcc: other@example.com", "Hello", "<p>Hello</p>")

    assert [(message.to, message.subject) for message in mailbox.messages] == [
        (RECIPIENT, "Report Bcc: other@example.com")
    ]


@pytest.mark.usefixtures("mail_settings")
def test_encoded_line_break_in_a_subject_stays_text(mailbox):
    suffix = "and enough further words to make the subject fold onto a second line"

    send_mail(RECIPIENT, f"=?utf-8?q?a=0D=0ABcc:b?= {suffix}", "Hello", "<p>Hello</p>")

    assert mailbox.messages[0].subject == f"= ?utf-8?q?a=0D=0ABcc:b?= {suffix}"


@pytest.mark.usefixtures("mail_settings")
@pytest.mark.parametrize(
    ("reply", "expected"),
    [("550 No such user", ("recipient_refused", True)), ("451 Later", ("mail_unavailable", False))],
)
def test_refused_recipient_raises(mailbox, reply, expected):
    mailbox.refusals[RECIPIENT] = reply

    with pytest.raises(MailError) as raised:
        send_greeting()

    assert (raised.value.code, raised.value.is_permanent) == expected


def test_silent_server_times_out(app, mail_settings, monkeypatch):
    with socket.create_server(("127.0.0.1", 0)) as silent_server:
        monkeypatch.setattr(mail_settings, "port", silent_server.getsockname()[1])
        monkeypatch.setitem(app.config, "MAIL_TIMEOUT_SEC", 0.1)

        with pytest.raises(MailError, match="mail_unavailable"):
            send_greeting()


def test_untrusted_certificate_is_refused(tls_server):
    with pytest.raises(MailError, match="mail_unavailable"):
        send_greeting()


def test_trusted_certificate_is_accepted(tls_server, monkeypatch):
    authority, mailbox = tls_server

    with authority.cert_pem.tempfile() as authority_path:
        monkeypatch.setenv("SSL_CERT_FILE", authority_path)
        send_greeting()

    assert len(mailbox.messages) == 1
