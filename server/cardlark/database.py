"""The SQLAlchemy extension and the base class of every model."""

from datetime import datetime
from typing import Any, ClassVar

from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import (
    ColumnElement,
    DateTime,
    Engine,
    MetaData,
    Text,
    event,
    literal,
    literal_column,
    make_url,
)
from sqlalchemy.engine import ExceptionContext
from sqlalchemy.orm import DeclarativeBase


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(referred_table_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {datetime: DateTime(timezone=True), str: Text}


db = SQLAlchemy(metadata=Base.metadata)

# Execution options for reads, which save the BEGIN and ROLLBACK round trips.
AUTOCOMMIT: dict[str, Any] = {"isolation_level": "AUTOCOMMIT"}


@event.listens_for(Engine, "handle_error")
def _remove_row_data(context: ExceptionContext) -> None:
    """Keep PostgreSQL's DETAIL and CONTEXT lines, which quote rows, out of logged tracebacks."""
    for error in (context.original_exception, context.sqlalchemy_exception):
        if error is not None and error.args:
            error.args = (str(error.args[0]).partition("\n")[0],)


def inline_constant(value: int | str) -> ColumnElement[Any]:
    """Write a constant into a statement's text, so that no execution sends it as a parameter."""
    constant = literal(value)
    return literal_column(
        str(constant.compile(compile_kwargs={"literal_binds": True})), constant.type
    )


def build_sqlalchemy_url(database_url: str) -> str:
    """Select the psycopg 3 driver for a postgres:// or postgresql:// URL."""
    url = make_url(database_url).set(drivername="postgresql+psycopg")
    return url.render_as_string(hide_password=False)
