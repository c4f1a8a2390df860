"""Fixtures: the real application on a temporary migrated database, with a loopback SMTP server."""

import flask_migrate
import pytest

from cardlark.app import create_app
from cardlark.database import Base, db
from cardlark.extensions import limiter
from dev.app import DATABASE_URL, build_local_config
from dev.database import create_temporary_database
from dev.mailbox import Mailbox, serve_smtp
from dev.processes import find_free_port
from tests.helpers import create_signed_in_client


@pytest.fixture(scope="session")
def smtp_port():
    return find_free_port()


@pytest.fixture(scope="session")
def session_mailbox(smtp_port):
    mailbox = Mailbox()
    with serve_smtp(mailbox, smtp_port):
        yield mailbox


@pytest.fixture(scope="session")
def session_app(smtp_port, tmp_path_factory):
    with create_temporary_database(DATABASE_URL) as database_url:
        config = build_local_config(database_url, tmp_path_factory.mktemp("data"), smtp_port)
        app = create_app({**config, "CELERY": {"broker_url": "memory://"}})
        with app.app_context():
            flask_migrate.upgrade()
        yield app


@pytest.fixture
def mailbox(session_mailbox):
    session_mailbox.messages.clear()
    session_mailbox.refusals.clear()
    return session_mailbox


@pytest.fixture
def app(session_app, mailbox, tmp_path, monkeypatch):
    """The application with empty tables, an empty media directory and fresh rate limits."""
    media_directory = tmp_path / "media"
    media_directory.mkdir()
    monkeypatch.setitem(session_app.config, "MEDIA_DIRECTORY", media_directory)
    with session_app.app_context():
        for table in reversed(Base.metadata.sorted_tables):
            db.session.execute(table.delete())
        db.session.commit()
    limiter.reset()
    return session_app


@pytest.fixture
def clock(time_machine):
    """A stopped clock. Request it before `client`, whose token depends on the time."""
    time_machine.move_to("2027-01-10T09:30:00Z", tick=False)
    return time_machine


@pytest.fixture
def anonymous_client(app):
    return app.test_client()


@pytest.fixture
def client(app, mailbox):
    """A signed-in test client, with `account_id` (a UUID) and `token` attributes."""
    return create_signed_in_client(app, mailbox, "parent@example.com")


@pytest.fixture
def other_client(app, mailbox):
    return create_signed_in_client(app, mailbox, "stranger@example.com")
