"""Download of an image from a URL that a user supplied."""

import time
from collections.abc import Iterator
from contextlib import closing, contextmanager
from urllib.parse import urljoin, urlsplit

import requests
from flask import current_app
from requests_hardened.ip_filter import InvalidIPAddress

from cardlark.errors import ApiError
from cardlark.media.deadline import DeadlineAdapter
from cardlark.media.images import check_file_size

MAX_REDIRECT_COUNT = 5
CHUNK_BYTES = 64 * 1024
REQUEST_HEADERS = {
    "Accept": "image/jpeg,image/png,image/webp,image/gif,*/*;q=0.5",
    "User-Agent": "Cardlark/1.0 (picture import)",
}


def fetch_image(url: str) -> bytes:
    """Return the body at `url`, or raise a 422 ApiError whose code names the cause."""
    deadline = time.monotonic() + current_app.config["MEDIA_FETCH_TIMEOUT_SEC"]
    try:
        return _follow_redirects(url, deadline)
    except InvalidIPAddress:
        raise ApiError(422, "url_not_public", "The host's address is not public.") from None
    except ValueError:
        raise ApiError(422, "invalid_url", "url is not a valid HTTP or HTTPS URL.") from None
    except requests.RequestException:
        raise ApiError(422, "url_unreachable", "The request to the host failed.") from None
    finally:
        # The deadline's socket shutdown surfaces as any of these errors, or as a short body.
        _get_remaining_sec(deadline)


def _get_remaining_sec(deadline: float) -> float:
    remaining_sec = deadline - time.monotonic()
    if remaining_sec <= 0:
        raise ApiError(422, "url_timeout", "The host did not send the image in time.")
    return remaining_sec


def _follow_redirects(url: str, deadline: float) -> bytes:
    for _ in range(MAX_REDIRECT_COUNT + 1):
        with _open_response(url, deadline) as response:
            if not response.is_redirect:
                return _read_image(response)
            # http.client decodes headers as Latin-1, and hosts send UTF-8 paths.
            url = urljoin(url, response.headers["Location"].encode("latin-1").decode())
    raise ApiError(422, "url_unreachable", f"url redirects more than {MAX_REDIRECT_COUNT} times.")


@contextmanager
def _open_response(url: str, deadline: float) -> Iterator[requests.Response]:
    """Send one GET without a Session, which would read a redirect's body without limit."""
    parts = urlsplit(url)
    if parts.scheme not in ("http", "https"):
        raise ValueError(f"The scheme {parts.scheme!r} is not supported.")
    adapter = DeadlineAdapter(
        deadline,
        is_https=parts.scheme == "https",
        allow_loopback=parts.netloc == current_app.config["MEDIA_ALLOWED_LOOPBACK_HOST"],
    )
    request = requests.Request("GET", url, headers=REQUEST_HEADERS).prepare()
    timeout_sec = _get_remaining_sec(deadline)
    with closing(adapter), adapter.send(request, stream=True, timeout=timeout_sec) as response:
        yield response


def _read_image(response: requests.Response) -> bytes:
    if not response.ok:
        raise ApiError(422, "url_unreachable", f"The host returned status {response.status_code}.")
    if not response.headers.get("Content-Type", "").lower().startswith("image/"):
        raise ApiError(422, "not_image", "The response's Content-Type is not an image type.")
    declared_size = response.headers.get("Content-Length", "")
    if declared_size.isdecimal():
        check_file_size(int(declared_size))
    content = bytearray()
    # The chunks are decompressed, so the limit also holds for a gzip body.
    for chunk in response.iter_content(CHUNK_BYTES):
        content += chunk
        check_file_size(len(content))
    return bytes(content)
