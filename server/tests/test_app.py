from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from cardlark.database import Base, db
from dev.write_openapi import OPENAPI_PATH, render_openapi
from tests.helpers import get_error_code


def test_health_is_ok(anonymous_client):
    assert anonymous_client.get("/health").json == {"status": "ok"}


def test_unknown_route_uses_the_error_format(anonymous_client):
    assert get_error_code(anonymous_client.get("/missing")) == (404, "not_found")


def test_wrong_method_lists_the_allowed_ones(anonymous_client):
    response = anonymous_client.get("/auth/code")

    assert get_error_code(response) == (405, "method_not_allowed")
    assert set(response.allow) == {"OPTIONS", "POST"}


def test_oversized_body_is_refused(anonymous_client):
    response = anonymous_client.post("/auth/code", json={"email": "x" * 70_000})

    assert get_error_code(response) == (413, "payload_too_large")


def test_responses_allow_no_other_origin(anonymous_client):
    response = anonymous_client.get("/health", headers={"Origin": "http://localhost:8080"})

    assert "Access-Control-Allow-Origin" not in response.headers


def test_migrations_match_the_models(app):
    with app.app_context():
        context = MigrationContext.configure(db.session.connection())

        assert compare_metadata(context, Base.metadata) == []


def test_openapi_file_is_current(app):
    assert OPENAPI_PATH.read_text() == render_openapi(app), "Run: python -m dev.write_openapi"
