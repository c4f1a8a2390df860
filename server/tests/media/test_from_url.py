import gzip
import socket

import pytest
from PIL import Image

from tests.helpers import get_error_code
from tests.media.helpers import RED_JPEG, download_image, encode_image, get_color_name

TEN_MEGABYTES = 10 * 1024 * 1024
IMAGE_HEAD = b"HTTP/1.0 200 OK\r\nContent-Type: image/jpeg\r\n\r\n"


def import_url(client, url):
    return client.post("/media/from-url", json={"url": url})


def test_an_image_is_fetched_downscaled_and_stored(client, website):
    content = encode_image(Image.new("RGB", (3200, 1600), "blue"), "PNG")
    url = website.add_response("/cow.png", content, headers=["Content-Type: Image/PNG; q=1"])

    response = import_url(client, url)

    assert (response.json["width"], response.json["height"]) == (1600, 800)
    assert get_color_name(download_image(client, response), (0, 0)) == "blue"


def test_spaces_accents_and_an_uppercase_scheme_are_accepted(client, website):
    website.add_response("/caf%C3%A9%20cup.jpg", RED_JPEG)

    assert import_url(client, f" HTTP://{website.host}/café cup.jpg\n").status_code == 200


def test_the_host_receives_no_token(client, website):
    import_url(client, website.add_response("/cow.jpg", RED_JPEG))

    assert "Authorization" not in website.requests[0].headers


def test_a_relative_redirect_is_followed(client, website):
    website.add_response("/caf%C3%A9.jpg", RED_JPEG)

    assert import_url(client, website.add_redirect("/old", "café.jpg")).status_code == 200


def test_the_body_of_a_redirect_is_not_read(client, website):
    website.add_response("/cow.jpg", RED_JPEG)
    head = b"HTTP/1.0 302 Found\r\nLocation: /cow.jpg\r\n\r\n"

    response = import_url(client, website.add_raw_response("/old", website.drip_after(head)))

    assert response.status_code == 200


def test_a_redirect_loop_ends_after_five_redirects(client, website):
    response = import_url(client, website.add_redirect("/loop", "/loop"))

    assert (get_error_code(response), len(website.requests)) == ((422, "url_unreachable"), 6)


@pytest.mark.parametrize(
    ("response_fields", "expected_code"),
    [
        pytest.param({"body": b"<p>", "headers": ["Content-Type: text/html"]}, "not_image"),
        pytest.param({"body": RED_JPEG, "headers": []}, "not_image"),
        pytest.param({"status": 404, "headers": ["Content-Type: text/html"]}, "url_unreachable"),
        pytest.param({"status": 500}, "url_unreachable"),
        pytest.param({"body": RED_JPEG[:-40]}, "corrupt_image"),
        pytest.param({"body": b"<svg></svg>"}, "unsupported_format"),
        pytest.param({"body": bytes(TEN_MEGABYTES + 1)}, "image_too_large"),
    ],
)
def test_an_unusable_response_is_refused_with_its_cause(
    client, website, response_fields, expected_code
):
    response = import_url(client, website.add_response("/file", **response_fields))

    assert get_error_code(response) == (422, expected_code)


def test_a_declared_size_over_the_limit_is_refused_without_the_body(client, website):
    headers = ["Content-Type: image/jpeg", f"Content-Length: {TEN_MEGABYTES + 1}"]

    response = import_url(client, website.add_response("/large.jpg", headers=headers))

    assert get_error_code(response) == (422, "image_too_large")


def test_the_size_limit_applies_to_decompressed_bytes(client, website):
    headers = ["Content-Type: image/jpeg", "Content-Encoding: gzip"]
    body = gzip.compress(bytes(2 * TEN_MEGABYTES))

    response = import_url(client, website.add_response("/large.jpg", body, headers=headers))

    assert get_error_code(response) == (422, "image_too_large")


@pytest.mark.parametrize(
    "prefix",
    [
        pytest.param(b"HTTP/1.0 200 OK\r\nX-Slow: ", id="headers"),
        pytest.param(IMAGE_HEAD, id="body"),
    ],
)
def test_a_host_that_keeps_sending_slowly_times_out(app, client, website, monkeypatch, prefix):
    monkeypatch.setitem(app.config, "MEDIA_FETCH_TIMEOUT_SEC", 0.3)

    response = import_url(client, website.add_raw_response("/slow", website.drip_after(prefix)))

    assert get_error_code(response) == (422, "url_timeout")


@pytest.mark.parametrize("scheme", ["http", "https"])
def test_a_host_that_never_answers_times_out(app, client, monkeypatch, scheme):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        host = f"127.0.0.1:{listener.getsockname()[1]}"
        monkeypatch.setitem(app.config, "MEDIA_ALLOWED_LOOPBACK_HOST", host)
        monkeypatch.setitem(app.config, "MEDIA_FETCH_TIMEOUT_SEC", 0.3)

        response = import_url(client, f"{scheme}://{host}/cow.jpg")

    assert get_error_code(response) == (422, "url_timeout")


def test_a_host_that_disconnects_is_unreachable(client, website):
    response = import_url(client, website.add_raw_response("/cow.jpg", []))

    assert get_error_code(response) == (422, "url_unreachable")


@pytest.mark.parametrize("scheme", ["http", "https"])
def test_a_loopback_address_is_refused_without_a_request(client, private_server, scheme):
    response = import_url(client, f"{scheme}://{private_server.host}/cow.jpg")

    assert (get_error_code(response), private_server.requests) == ((422, "url_not_public"), [])


def test_a_redirect_to_a_loopback_address_is_refused(client, website, private_server):
    private_url = private_server.add_response("/cow.jpg", RED_JPEG)

    response = import_url(client, website.add_redirect("/old", private_url))

    assert (get_error_code(response), private_server.requests) == ((422, "url_not_public"), [])


@pytest.mark.parametrize("template", ["ftp://{host}/cow.jpg", "{host}/cow.jpg", "http://{host}x/"])
def test_a_malformed_url_is_refused(client, website, template):
    response = import_url(client, template.format(host=website.host))

    assert (get_error_code(response), website.requests) == ((422, "invalid_url"), [])


def test_fetches_are_rate_limited_per_account(app, client, other_client, website, monkeypatch):
    monkeypatch.setitem(app.config, "URL_FETCH_RATE_LIMIT_PER_ACCOUNT", "1 per hour")
    url = website.add_response("/cow.jpg", RED_JPEG)

    responses = [import_url(importer, url) for importer in (client, client, other_client)]

    assert [response.status_code for response in responses] == [200, 429, 200]
