import re
from datetime import timedelta
from uuid import uuid4

import jwt
import pytest
from sqlalchemy import func, select

from cardlark.auth.models import AccessToken, SignInCode
from cardlark.auth.tasks import delete_expired_credentials
from cardlark.database import db
from tests.helpers import create_signed_in_client, get_error_code

PUBLIC_ROUTES = {"GET /health", "POST /auth/code", "POST /auth/verify"}


def test_every_route_requires_a_token_unless_declared_public(app, anonymous_client):
    open_routes = set()
    for rule in app.url_map.iter_rules():
        path = re.sub("<[^>]+>", str(uuid4()), rule.rule)
        for method in rule.methods - {"HEAD", "OPTIONS"}:
            if anonymous_client.open(path, method=method).status_code != 401:
                open_routes.add(f"{method} {rule.rule}")

    assert open_routes == PUBLIC_ROUTES


@pytest.mark.parametrize(
    "header", ["", "Bearer", "Bearer a.b.c", "Bearer é", "Basic abc", "Bearer a b"]
)
def test_malformed_token_is_unauthorized(anonymous_client, header):
    response = anonymous_client.get("/sync", headers={"Authorization": header})

    assert get_error_code(response) == (401, "unauthorized")


@pytest.mark.parametrize(("key", "algorithm"), [("k" * 32, "HS256"), (None, "none")])
def test_token_without_the_servers_signature_is_unauthorized(client, key, algorithm):
    claims = jwt.decode(client.token, options={"verify_signature": False})
    header = f"Bearer {jwt.encode(claims, key, algorithm)}"

    response = client.get("/sync", headers={"Authorization": header})

    assert get_error_code(response) == (401, "unauthorized")


@pytest.mark.parametrize(("day_count", "expected_status"), [(89, 200), (91, 401)])
def test_token_lasts_ninety_days(clock, client, day_count, expected_status):
    clock.shift(timedelta(days=day_count))

    assert client.get("/sync").status_code == expected_status


def test_logout_revokes_only_its_own_token(app, mailbox, client):
    second_device = create_signed_in_client(app, mailbox, "parent@example.com")

    assert client.post("/auth/logout").status_code == 204

    assert get_error_code(client.get("/sync")) == (401, "unauthorized")
    assert second_device.get("/sync").status_code == 200


def test_periodic_task_deletes_only_expired_credentials(clock, app, mailbox, client):
    client.post("/auth/code", json={"email": "unfinished@example.com"})
    clock.shift(timedelta(days=91))
    recent_client = create_signed_in_client(app, mailbox, "parent@example.com")

    delete_expired_credentials()

    with app.app_context():
        assert db.session.scalar(select(func.count()).select_from(AccessToken)) == 1
        assert db.session.scalar(select(func.count()).select_from(SignInCode)) == 0
    assert recent_client.get("/sync").status_code == 200
