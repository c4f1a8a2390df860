"""Acceptance of a report. Once committed, it is delivered even if the broker loses its task."""

from datetime import UTC, date, datetime
from uuid import UUID, uuid4

from cardlark.database import db
from cardlark.errors import ApiError, UnauthorizedError
from cardlark.reports.models import ReportDelivery
from cardlark.reports.payloads import ReportRequest
from cardlark.sync.models import Child, ReportSend
from cardlark.sync.revisions import lock_account
from cardlark.sync.server_records import commit_server_record


def queue_report(account_id: UUID, report_request: ReportRequest) -> str:
    """Store a new report or restart a failed one, and return its status.

    The id of a pending or sent report changes nothing.
    """
    report_id = UUID(report_request["id"]) if "id" in report_request else uuid4()
    child_id = UUID(report_request["childId"])
    report_date = date.fromisoformat(report_request["date"])
    now = datetime.now(UTC)

    account = lock_account(account_id)
    if account is None:
        raise UnauthorizedError(is_account_deleted=True)
    report = db.session.get(ReportSend, (account_id, report_id))
    if report and (report.child_id, report.date) != (child_id, report_date):
        raise ApiError(409, "report_id_conflict", "id belongs to another childId or date.")
    if report and report.status != "failed":
        status = report.status
        db.session.rollback()
        return status

    child = db.session.get(Child, (account_id, child_id))
    if child is None:
        raise ApiError(404, "child_not_found", "childId names no synced child of this account.")
    if not child.report_recipients:
        raise ApiError(422, "no_recipients", "The child's reportRecipients is empty.")

    delivery = db.session.get(ReportDelivery, (account_id, report_id)) or ReportDelivery(
        account_id=account_id, id=report_id, reached_recipients=[]
    )
    report = report or ReportSend(
        account_id=account_id,
        id=report_id,
        child_id=child_id,
        date=report_date,
        revision=0,
        updated_at=now,
        created_at=now,
    )
    report.status = "pending"
    report.attempts = 0
    report.last_error = None
    update_recipient_counts(report, delivery, child)
    db.session.add(report)
    db.session.flush()  # The delivery's foreign key needs the report's row.

    delivery.events = [dict(event) for event in report_request["events"]]
    delivery.next_attempt_at = now
    db.session.add(delivery)
    commit_server_record(account, report)
    return "pending"


def list_unreached_recipients(delivery: ReportDelivery, child: Child) -> list[str]:
    """Return the child's current recipients who have not received this report, each once."""
    recipients = dict.fromkeys(child.report_recipients)
    return [address for address in recipients if address not in delivery.reached_recipients]


def update_recipient_counts(report: ReportSend, delivery: ReportDelivery, child: Child) -> None:
    report.sent_count = len(delivery.reached_recipients)
    report.recipient_count = report.sent_count + len(list_unreached_recipients(delivery, child))
