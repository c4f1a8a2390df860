"""Delivery attempts. All of their state is in the database, and no lock is held during SMTP."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

from flask import current_app
from sqlalchemy import select

from cardlark.database import db
from cardlark.mail import MailError, send_mail
from cardlark.reports.models import ReportDelivery
from cardlark.reports.queueing import list_unreached_recipients, update_recipient_counts
from cardlark.reports.rendering import render_report
from cardlark.sync.models import Child, ReportSend
from cardlark.sync.revisions import LockedAccount, lock_account
from cardlark.sync.server_records import commit_server_record

ReportKey = tuple[UUID, UUID]  # (account_id, id)


@dataclass(frozen=True)
class LockedReport:
    account: LockedAccount
    child: Child
    report: ReportSend
    delivery: ReportDelivery

    def commit(self) -> None:
        update_recipient_counts(self.report, self.delivery, self.child)
        commit_server_record(self.account, self.report)


def claim_due_report() -> ReportKey | None:
    """Lease the report that has been due longest. It is due again if the lease runs out."""
    delivery = db.session.scalar(
        select(ReportDelivery)
        .where(ReportDelivery.next_attempt_at <= datetime.now(UTC))
        .order_by(ReportDelivery.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if delivery is None:
        return None
    key = (delivery.account_id, delivery.id)
    _renew_lease(delivery)
    db.session.commit()
    return key


def attempt_delivery(key: ReportKey) -> None:
    """Send a claimed report to each recipient not yet reached, then finish or reschedule it."""
    locked = _lock_pending_report(key)
    if locked is None:
        return
    if locked.report.attempts > len(_get_retry_delays()):
        # The last attempt never finished. A report that crashes the worker must not loop.
        _finish_attempt(locked, [MailError("mail_unavailable", is_permanent=False)])
        return
    locked.report.attempts += 1
    recipients = list_unreached_recipients(locked.delivery, locked.child)
    content = (locked.child.first_name, locked.report.date, locked.delivery.events)
    locked.commit()

    email = render_report(*content)
    errors = []
    for recipient in recipients:
        try:
            send_mail(recipient, email.subject, email.text, email.html)
        except MailError as error:
            errors.append(error)
            reached_recipients = []
        else:
            reached_recipients = [recipient]
        if not _record_progress(key, reached_recipients):
            return

    if locked := _lock_pending_report(key):
        _finish_attempt(locked, errors)


def _get_retry_delays() -> list[timedelta]:
    return list(current_app.config["REPORT_RETRY_DELAYS"])


def _renew_lease(delivery: ReportDelivery) -> None:
    delivery.next_attempt_at = datetime.now(UTC) + current_app.config["REPORT_LEASE_DURATION"]


def _lock_pending_report(key: ReportKey) -> LockedReport | None:
    """Return None if the report is finished, or was erased with its child or account."""
    account = lock_account(key[0])
    report = db.session.get(ReportSend, key, populate_existing=True)
    if account is None or report is None or report.status != "pending":
        db.session.rollback()
        return None
    child = db.session.get_one(Child, (account.id, report.child_id), populate_existing=True)
    delivery = db.session.get_one(ReportDelivery, key, populate_existing=True)
    return LockedReport(account, child, report, delivery)


def _record_progress(key: ReportKey, reached_recipients: list[str]) -> bool:
    """Store `reached_recipients` and renew the lease. Return whether the report is pending."""
    locked = _lock_pending_report(key)
    if locked is None:
        return False
    locked.delivery.reached_recipients = [*locked.delivery.reached_recipients, *reached_recipients]
    _renew_lease(locked.delivery)
    db.session.commit()
    return True


def _finish_attempt(locked: LockedReport, errors: list[MailError]) -> None:
    report, delivery = locked.report, locked.delivery
    retry_delays = _get_retry_delays()
    is_retriable = any(not error.is_permanent for error in errors)

    if delivery.reached_recipients and not list_unreached_recipients(delivery, locked.child):
        report.status = "sent"
        report.last_error = None
        db.session.delete(delivery)
    elif not locked.child.report_recipients:
        _mark_failed(locked, "no_recipients")
    elif not errors:
        # A recipient was added during this attempt.
        report.attempts -= 1
        delivery.next_attempt_at = datetime.now(UTC)
    elif is_retriable and report.attempts <= len(retry_delays):
        report.last_error = errors[0].code
        delivery.next_attempt_at = datetime.now(UTC) + retry_delays[report.attempts - 1]
    else:
        _mark_failed(locked, errors[0].code)
    locked.commit()


def _mark_failed(locked: LockedReport, error_code: str) -> None:
    locked.report.status = "failed"
    locked.report.last_error = error_code
    locked.delivery.next_attempt_at = None
    locked.delivery.events = []  # Retry sends them again.
