from typing import Any
from uuid import UUID

from flask import Response, request, send_file
from gevent.threadpool import ThreadPoolExecutor
from gevent.util import wrap_errors
from werkzeug.datastructures import FileStorage

from cardlark.api import Blueprint
from cardlark.auth.rate_limits import limit_per_account
from cardlark.auth.tokens import get_account_id, require_account
from cardlark.errors import ApiError
from cardlark.media.fetching import fetch_image
from cardlark.media.images import MAX_FILE_BYTES, convert_to_jpeg
from cardlark.media.schemas import ImageUploadSchema, ImageUrlSchema, StoredImageSchema
from cardlark.media.storage import get_image_path, store_image

MULTIPART_OVERHEAD_BYTES = 16 * 1024

blueprint = Blueprint("media", __name__)

# A native thread, so that a conversion does not stall the process's other requests. There is only
# one because a conversion can take hundreds of megabytes.
_conversion_pool = ThreadPoolExecutor(max_workers=1)


def _convert_and_store(content: bytes) -> dict[str, Any]:
    # The pool would log a raised ApiError as a crash, so it is returned instead.
    jpeg = _conversion_pool.submit(wrap_errors(ApiError, convert_to_jpeg), content).result()
    if isinstance(jpeg, ApiError):
        raise jpeg
    storage_key = store_image(get_account_id(), jpeg.content)
    return {"storage_key": storage_key, "width": jpeg.width, "height": jpeg.height}


@blueprint.before_request
def raise_upload_body_limit() -> None:
    if request.endpoint == "media.upload_image":
        request.max_content_length = MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES


@blueprint.post("/media")
@require_account
@limit_per_account("UPLOAD_RATE_LIMIT_PER_ACCOUNT")
@blueprint.arguments(ImageUploadSchema, location="files", as_kwargs=True)
@blueprint.response(200, StoredImageSchema)
def upload_image(file: FileStorage) -> dict[str, Any]:
    """Store an uploaded image as a JPEG of at most 1600 px, without its metadata."""
    return _convert_and_store(file.read())


@blueprint.post("/media/from-url")
@require_account
@limit_per_account("URL_FETCH_RATE_LIMIT_PER_ACCOUNT")
@blueprint.arguments(ImageUrlSchema, as_kwargs=True)
@blueprint.response(200, StoredImageSchema)
def import_image(url: str) -> dict[str, Any]:
    """Fetch the image at a public URL, and store it like an upload."""
    return _convert_and_store(fetch_image(url.strip()))


@blueprint.get("/media/<uuid:storage_key>")
@require_account
@blueprint.response(200, {"type": "string", "format": "binary"}, content_type="image/jpeg")
def get_image(storage_key: UUID) -> Response:
    """Return one of the account's images. HEAD tells whether it exists."""
    try:
        response = send_file(get_image_path(get_account_id(), storage_key), conditional=False)
    except FileNotFoundError:
        raise ApiError(404, "not_found", f"No image has the key {storage_key}.") from None
    response.headers["Cache-Control"] = "no-store"
    return response
