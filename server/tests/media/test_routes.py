import gevent
import pytest

from tests.helpers import get_error_code
from tests.media.helpers import RED_JPEG, upload_image

TEN_MEGABYTES = 10 * 1024 * 1024
UNKNOWN_KEY = "00000000-0000-4000-8000-000000000000"


def get_image_url(upload_response):
    return f"/media/{upload_response.json['storageKey']}"


def test_the_owner_gets_an_uncached_jpeg(client):
    response = client.get(get_image_url(upload_image(client)))

    assert (response.status_code, response.content_type) == (200, "image/jpeg")
    assert response.headers["Cache-Control"] == "no-store"


def test_another_account_cannot_get_the_image(client, other_client):
    response = other_client.get(get_image_url(upload_image(client)))

    assert get_error_code(response) == (404, "not_found")


def test_conversion_does_not_block_other_greenlets(client):
    greenlet = gevent.spawn(lambda: "finished")

    upload_image(client)

    assert greenlet.value == "finished"


def test_refused_upload_logs_no_traceback(client, capfd):
    upload_image(client, b"not an image")

    assert capfd.readouterr().err == ""


def test_head_tells_whether_an_image_exists(client):
    urls = [get_image_url(upload_image(client)), f"/media/{UNKNOWN_KEY}"]

    assert [client.head(url).status_code for url in urls] == [200, 404]


@pytest.mark.parametrize(
    ("method", "url"),
    [("POST", "/media"), ("POST", "/media/from-url"), ("GET", f"/media/{UNKNOWN_KEY}")],
)
def test_each_route_requires_a_token(anonymous_client, method, url):
    assert get_error_code(anonymous_client.open(url, method=method)) == (401, "unauthorized")


def test_an_upload_without_a_file_is_refused(client):
    assert get_error_code(client.post("/media")) == (422, "validation_failed")


@pytest.mark.parametrize(
    ("byte_count", "expected_status"),
    [(TEN_MEGABYTES, 200), (TEN_MEGABYTES + 1, 422), (2 * TEN_MEGABYTES, 413)],
)
def test_an_upload_is_limited_to_10_megabytes(client, byte_count, expected_status):
    assert upload_image(client, RED_JPEG.ljust(byte_count, b"\0")).status_code == expected_status


def test_uploads_are_rate_limited_per_account(app, client, other_client, monkeypatch):
    monkeypatch.setitem(app.config, "UPLOAD_RATE_LIMIT_PER_ACCOUNT", "1 per hour")

    responses = [upload_image(uploader) for uploader in (client, client, other_client)]

    assert [response.status_code for response in responses] == [200, 429, 200]
