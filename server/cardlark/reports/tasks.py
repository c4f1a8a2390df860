from celery import shared_task
from flask import current_app
from kombu.exceptions import OperationalError

from cardlark.reports.delivery import attempt_delivery, claim_due_report


@shared_task
def send_due_reports() -> None:
    """Runs after each request and on a schedule, which covers retries and lost tasks."""
    while key := claim_due_report():
        attempt_delivery(key)


def notify_worker() -> None:
    try:
        send_due_reports.delay()
    except OperationalError:
        current_app.logger.warning("The broker is unavailable. The report waits for the schedule.")
