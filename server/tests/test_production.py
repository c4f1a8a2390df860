import pytest
from sqlalchemy import text

from cardlark.database import db
from cardlark.production import Settings, load_config
from dev.factories import build_upsert
from tests.helpers import get_error_code


@pytest.fixture
def empty_environment(monkeypatch):
    for name in Settings.model_fields:
        monkeypatch.delenv(name.upper(), raising=False)


@pytest.fixture
def minimal_environment(empty_environment, monkeypatch, tmp_path):
    monkeypatch.setenv("DATABASE_URL", "postgres://cardlark@localhost/cardlark")
    monkeypatch.setenv("REDIS_URL", "redis://localhost")
    monkeypatch.setenv("SECRET_KEY", "k" * 32)
    monkeypatch.setenv("MEDIA_DIRECTORY", str(tmp_path))
    monkeypatch.setenv("MAIL_SENDER", "no-reply@example.com")
    monkeypatch.setenv("SMTP_HOST", "localhost")


@pytest.fixture
def failing_child_table(app):
    def alter_table(action):
        with app.app_context():
            db.session.execute(text(f"ALTER TABLE child {action}"))
            db.session.commit()

    alter_table("ADD CONSTRAINT always_fails CHECK (false)")
    yield
    alter_table("DROP CONSTRAINT always_fails")


def test_start_is_refused_without_settings(empty_environment):
    with pytest.raises(SystemExit) as raised:
        load_config()

    assert str(raised.value).splitlines()[1:] == [
        "DATABASE_URL: Field required",
        "REDIS_URL: Field required",
        "SECRET_KEY: Field required",
        "MEDIA_DIRECTORY: Field required",
        "MAIL_SENDER: Field required",
        "SMTP_HOST: Field required",
    ]


def test_short_secret_is_refused_without_printing_it(minimal_environment, monkeypatch):
    monkeypatch.setenv("SECRET_KEY", "hunter2")

    with pytest.raises(SystemExit) as raised:
        load_config()

    assert str(raised.value).splitlines()[1:] == [
        "SECRET_KEY: String should have at least 32 characters"
    ]


def test_defaults_encrypt_mail_and_trust_no_proxy(minimal_environment):
    config = load_config()

    assert (config["MAIL_USE_TLS"], config["TRUSTED_PROXY_COUNT"]) == (True, 0)


def test_database_error_is_logged_without_the_row(client, failing_child_table, caplog):
    response = client.post("/sync", json={"changes": [build_upsert("child", firstName="Maya")]})

    assert get_error_code(response) == (500, "internal_server_error")
    assert "always_fails" in caplog.text
    assert "Maya" not in caplog.text
