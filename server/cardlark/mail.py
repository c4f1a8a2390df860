"""Outgoing email, one recipient per message so that every refusal is reported."""

import smtplib
import ssl
from contextlib import ExitStack, suppress
from email import charset

from flask import current_app
from flask_mail import Connection, Message

# Flask-Mail registers UTF-8 without a body encoding, and SMTP servers refuse lines over 998 bytes.
charset.add_charset("utf-8", charset.SHORTEST, charset.QP, "utf-8")


class MailError(Exception):
    """A failed delivery. `code` is recipient_refused or mail_unavailable.

    It omits the SMTP server's reply, which can quote the recipient's address.
    """

    def __init__(self, code: str, *, is_permanent: bool) -> None:
        super().__init__(code)
        self.code = code
        self.is_permanent = is_permanent


class VerifiedConnection(Connection):
    """Adds the socket timeout and the certificate verification that Flask-Mail omits."""

    def configure_host(self) -> smtplib.SMTP:
        timeout = current_app.config["MAIL_TIMEOUT_SEC"]
        server, port = self.mail.server, self.mail.port
        host = (
            smtplib.SMTP_SSL(server, port, timeout=timeout, context=ssl.create_default_context())
            if self.mail.use_ssl
            else smtplib.SMTP(server, port, timeout=timeout)
        )
        with ExitStack() as on_failure:
            on_failure.callback(host.close)
            if self.mail.use_tls:
                host.starttls(context=ssl.create_default_context())
            if self.mail.username:
                host.login(self.mail.username, self.mail.password)
            on_failure.pop_all()
        return host

    def __exit__(self, *_exception_info: object) -> None:
        # A failed QUIT must not turn an accepted message into a retry.
        if self.host is not None:
            with suppress(OSError):
                self.host.quit()
            self.host.close()


def send_mail(recipient: str, subject: str, text: str, html: str) -> None:
    """Hand one message to the SMTP server, or raise MailError."""
    # The email package would decode "=?...?=" as an RFC 2047 word, which can hold a line break.
    single_line_subject = " ".join(subject.split()).replace("=?", "= ?")
    message = Message(single_line_subject, recipients=[recipient], body=text, html=html)
    try:
        with VerifiedConnection(current_app.extensions["mail"]) as connection:
            connection.send(message)
    except smtplib.SMTPRecipientsRefused as error:
        if all(status >= 500 for status, _reply in error.recipients.values()):
            raise MailError("recipient_refused", is_permanent=True) from None
        raise MailError("mail_unavailable", is_permanent=False) from None
    except OSError as error:  # Includes every smtplib and ssl error.
        current_app.logger.warning("SMTP delivery failed: %s", type(error).__name__)
        raise MailError("mail_unavailable", is_permanent=False) from None
