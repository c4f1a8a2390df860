import re
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from sqlalchemy import select

from cardlark.auth.models import SignInCode
from cardlark.database import db
from dev.processes import find_free_port
from tests.helpers import get_error_code, request_code, verify_code

EMAIL = "parent@example.com"


@pytest.fixture
def code(anonymous_client, mailbox, clock):
    return request_code(anonymous_client, mailbox, EMAIL)


def submit_wrong_codes(client, code, count):
    wrong_code = "000000" if code != "000000" else "111111"
    return [verify_code(client, EMAIL, wrong_code) for _ in range(count)]


def test_emailed_code_returns_a_token_and_the_account(anonymous_client, code):
    body = verify_code(anonymous_client, EMAIL, code).json

    assert sorted(body) == ["account", "token"]
    assert body["account"]["email"] == "parent@example.com"
    assert re.fullmatch(r"\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z", body["account"]["createdAt"])


def test_email_holds_the_six_digit_code(mailbox, code):
    assert re.findall(r"\d{6}", mailbox.messages[0].text) == [code]


def test_database_holds_only_a_hash_of_the_code(app, code):
    with app.app_context():
        code_hash = db.session.scalar(select(SignInCode.code_hash))

    assert len(code_hash) == 32
    assert code.encode() not in code_hash


def test_email_is_trimmed_and_case_insensitive(anonymous_client, mailbox, client):
    code = request_code(anonymous_client, mailbox, "  Parent@Example.COM ")

    response = verify_code(anonymous_client, "PARENT@example.com", code)

    assert response.json["account"]["id"] == str(client.account_id)


def test_whitespace_in_a_pasted_code_is_ignored(anonymous_client, code):
    assert verify_code(anonymous_client, EMAIL, f" {code[:3]} {code[3:]}\n").status_code == 200


@pytest.mark.parametrize(
    "email",
    ["", "parent", "a@example.com\nBcc: b@example.com", "a\0@example.com", "\ud800@a.com", 5],
)
def test_invalid_email_is_refused_by_field(anonymous_client, email):
    response = anonymous_client.post("/auth/code", json={"email": email})

    assert get_error_code(response) == (422, "validation_failed")
    assert list(response.json["error"]["fields"]) == ["email"]


def test_code_works_once(anonymous_client, code):
    verify_code(anonymous_client, EMAIL, code)

    assert get_error_code(verify_code(anonymous_client, EMAIL, code)) == (400, "code_expired")


def test_code_expires_after_ten_minutes(anonymous_client, code, clock):
    clock.shift(timedelta(minutes=10))

    assert get_error_code(verify_code(anonymous_client, EMAIL, code)) == (400, "code_expired")


def test_wrong_codes_count_down_the_remaining_attempts(anonymous_client, code):
    responses = submit_wrong_codes(anonymous_client, code, 4)

    assert {get_error_code(response) for response in responses} == {(400, "wrong_code")}
    assert [response.json["error"]["remainingAttempts"] for response in responses] == [4, 3, 2, 1]


def test_fifth_wrong_code_locks_the_email_for_fifteen_minutes(anonymous_client, code):
    response = submit_wrong_codes(anonymous_client, code, 5)[-1]

    assert get_error_code(response) == (429, "locked")
    assert response.headers["Retry-After"] == "900"


def test_locked_email_refuses_the_right_code_and_new_codes(anonymous_client, code):
    submit_wrong_codes(anonymous_client, code, 5)

    code_response = anonymous_client.post("/auth/code", json={"email": EMAIL})

    assert get_error_code(code_response) == (429, "locked")
    assert get_error_code(verify_code(anonymous_client, EMAIL, code)) == (429, "locked")


def test_sign_in_works_after_the_lock_ends(anonymous_client, mailbox, code, clock):
    submit_wrong_codes(anonymous_client, code, 5)
    clock.shift(timedelta(minutes=15))

    new_code = request_code(anonymous_client, mailbox, EMAIL)

    assert verify_code(anonymous_client, EMAIL, new_code).status_code == 200


def test_new_code_keeps_the_count_of_wrong_attempts(anonymous_client, mailbox, code):
    submit_wrong_codes(anonymous_client, code, 4)
    new_code = request_code(anonymous_client, mailbox, EMAIL)

    assert get_error_code(submit_wrong_codes(anonymous_client, new_code, 1)[0]) == (429, "locked")


def test_concurrent_wrong_codes_get_no_extra_attempts(app, code):
    with ThreadPoolExecutor(10) as pool:
        responses = pool.map(lambda _: submit_wrong_codes(app.test_client(), code, 1)[0], range(10))

    assert sorted(response.status_code for response in responses) == [400] * 4 + [429] * 6


def test_codes_are_rate_limited_per_email(anonymous_client, clock):
    responses = [
        anonymous_client.post(
            "/auth/code", json={"email": EMAIL}, environ_base={"REMOTE_ADDR": f"192.0.2.{index}"}
        )
        for index in range(11)
    ]

    assert [response.status_code for response in responses[:10]] == [204] * 10
    assert get_error_code(responses[10]) == (429, "rate_limited")
    assert 3599 <= int(responses[10].headers["Retry-After"]) <= 3601


def test_codes_are_rate_limited_per_client_address_despite_forged_headers(
    app, anonymous_client, monkeypatch
):
    monkeypatch.setitem(app.config, "CODE_RATE_LIMIT_PER_ADDRESS", "2 per hour")

    responses = [
        anonymous_client.post(
            "/auth/code",
            json={"email": f"parent{index}@example.com"},
            headers={"X-Forwarded-For": f"192.0.2.{index}"},
        )
        for index in range(3)
    ]

    assert [response.status_code for response in responses] == [204, 204, 429]


@pytest.mark.parametrize(
    ("addresses", "expected_statuses"),
    [
        (["2001:db8::1", "2001:db8::2"], [204, 429]),
        (["2001:db8::1", "2001:db8:0:1::1"], [204, 204]),
        (["::ffff:192.0.2.1", "::ffff:192.0.2.2"], [204, 204]),
    ],
    ids=["same IPv6 network", "two IPv6 networks", "two IPv4-mapped addresses"],
)
def test_ipv6_clients_are_rate_limited_per_network(
    app, anonymous_client, monkeypatch, addresses, expected_statuses
):
    monkeypatch.setitem(app.config, "CODE_RATE_LIMIT_PER_ADDRESS", "1 per hour")

    responses = [
        anonymous_client.post(
            "/auth/code", json={"email": EMAIL}, environ_base={"REMOTE_ADDR": address}
        )
        for address in addresses
    ]

    assert [response.status_code for response in responses] == expected_statuses


def test_smtp_outage_is_reported_and_keeps_the_previous_code(
    app, anonymous_client, code, monkeypatch
):
    monkeypatch.setattr(app.extensions["mail"], "port", find_free_port())

    response = anonymous_client.post("/auth/code", json={"email": EMAIL})

    assert get_error_code(response) == (503, "mail_unavailable")
    assert verify_code(anonymous_client, EMAIL, code).status_code == 200


def test_refused_recipient_is_reported_on_the_email_field(anonymous_client, mailbox):
    mailbox.refusals[EMAIL] = "550 No such user"

    response = anonymous_client.post("/auth/code", json={"email": EMAIL})

    assert response.json["error"]["fields"] == {
        "email": ["The SMTP server refused this recipient."]
    }
