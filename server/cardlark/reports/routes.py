from flask import request

from cardlark.api import Blueprint, read_json_body
from cardlark.auth.rate_limits import limit_per_account
from cardlark.auth.tokens import get_account_id, require_account
from cardlark.reports.queueing import queue_report
from cardlark.reports.schemas import ReportResponseSchema, parse_report_request
from cardlark.reports.tasks import notify_worker

MAX_BODY_BYTES = 8 * 1024 * 1024

blueprint = Blueprint("reports", __name__)


@blueprint.post("/reports/send")
@require_account
@limit_per_account("REPORT_RATE_LIMIT_PER_ACCOUNT")
@blueprint.doc(
    requestBody={"required": True, "content": {"application/json": {"schema": "ReportRequest"}}}
)
@blueprint.response(200, ReportResponseSchema)
def send_report() -> dict[str, str]:
    """Queue a day's report for the child's recipients. `id` is the idempotency key."""
    request.max_content_length = MAX_BODY_BYTES
    status = queue_report(get_account_id(), parse_report_request(read_json_body(request)))
    if status == "pending":
        notify_worker()
    return {"status": status}
