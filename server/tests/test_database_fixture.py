"""Databases in released formats must migrate, and then serve the same page.

fixtures/database_<migration>.sql is a dump, and the .json beside it is what GET /sync returned.
"""

import json
from pathlib import Path

import flask_migrate
import psycopg
import pytest

from tests.helpers import create_signed_in_client, pull

DUMP_PATHS = sorted((Path(__file__).parent / "fixtures").glob("database_*.sql"))


@pytest.mark.parametrize("dump_path", DUMP_PATHS, ids=lambda path: path.stem)
def test_released_database_migrates_without_loss(app, mailbox, dump_path):
    with psycopg.connect(app.config["DATABASE_URL"]) as connection:
        connection.execute("DROP SCHEMA public CASCADE; CREATE SCHEMA public")
        connection.execute(dump_path.read_text(encoding="utf-8"))

    with app.app_context():
        flask_migrate.upgrade()

    client = create_signed_in_client(app, mailbox, "parent@example.com")
    assert pull(client) == json.loads(dump_path.with_suffix(".json").read_bytes())
