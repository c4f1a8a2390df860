"""Creation of local databases on the PostgreSQL server that a URL names."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import flask_migrate
import psycopg
from psycopg import sql
from sqlalchemy import make_url

from cardlark.app import create_app
from cardlark.database import db
from dev.app import DATA_DIRECTORY, SMTP_PORT, build_local_config

EMPTY_TEMPLATE_NAME = "template0"


def connect_to_server(database_url: str) -> psycopg.Connection:
    """Connect to the maintenance database, since the one in `database_url` may not exist."""
    return psycopg.connect(database_url, dbname="postgres", autocommit=True, connect_timeout=5)


def create_database_if_missing(database_url: str, template_name: str = EMPTY_TEMPLATE_NAME) -> None:
    name = str(make_url(database_url).database)
    with connect_to_server(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE {}")
            connection.execute(
                statement.format(sql.Identifier(name), sql.Identifier(template_name))
            )


def migrate_database(database_url: str) -> None:
    with create_app(build_local_config(database_url, DATA_DIRECTORY, SMTP_PORT)).app_context():
        flask_migrate.upgrade()
        db.engine.dispose()


@contextmanager
def create_temporary_database(
    database_url: str, template_name: str = EMPTY_TEMPLATE_NAME
) -> Iterator[str]:
    """Yield the URL of a copy of `template_name` on the same server, and drop it afterwards."""
    name = f"cardlark_temporary_{uuid4().hex}"
    temporary_url = make_url(database_url).set(database=name).render_as_string(hide_password=False)
    create_database_if_missing(temporary_url, template_name)
    try:
        yield temporary_url
    finally:
        with connect_to_server(database_url) as connection:
            connection.execute(
                sql.SQL("DROP DATABASE {} WITH (FORCE)").format(sql.Identifier(name))
            )
