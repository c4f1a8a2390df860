from flask import Response, jsonify, request

from cardlark.api import Blueprint, read_json_body
from cardlark.auth.tokens import get_account, get_account_id, get_token_id, require_account
from cardlark.errors import ApiError
from cardlark.sync.changes import parse_batch
from cardlark.sync.pull import pull_changes
from cardlark.sync.push import push_changes
from cardlark.sync.schemas import (
    MAX_BATCH_SIZE,
    PullQuerySchema,
    PullResponseSchema,
    PushRequestSchema,
    PushResponseSchema,
)

MAX_BODY_BYTES = 8 * 1024 * 1024

blueprint = Blueprint("sync", __name__)


@blueprint.post("/sync")
@require_account
@blueprint.doc(
    requestBody={"required": True, "content": {"application/json": {"schema": PushRequestSchema}}}
)
@blueprint.response(200, PushResponseSchema)
def push_batch() -> Response:
    """Apply a batch of changes. An invalid change is refused in its result, and the rest apply."""
    request.max_content_length = MAX_BODY_BYTES
    items = parse_batch(read_json_body(request))
    if len(items) > MAX_BATCH_SIZE:
        raise ApiError(413, "payload_too_large", f"changes has more than {MAX_BATCH_SIZE} items.")
    return jsonify(push_changes(get_account_id(), get_token_id(), items))


@blueprint.get("/sync")
@require_account
@blueprint.arguments(PullQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, PullResponseSchema)
def pull_page(since: int) -> Response:
    """Return a page of the changes after the cursor `since`."""
    body = pull_changes(get_account(), since)
    return Response(body, mimetype="application/json", headers={"Cache-Control": "no-store"})
