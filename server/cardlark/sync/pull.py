"""Pages of changes after a cursor."""

from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Integer,
    Select,
    bindparam,
    func,
    literal_column,
    select,
    union_all,
)

from cardlark.auth.models import Account
from cardlark.database import AUTOCOMMIT, db
from cardlark.errors import UnauthorizedError
from cardlark.sync.changes import Change
from cardlark.sync.entities import ENTITIES
from cardlark.sync.tables import RECORD_TABLES, TOMBSTONE_TABLE

PAGE_SIZE = 2000

_TABLES = [*RECORD_TABLES.values(), TOMBSTONE_TABLE]
_PAGE_WEIGHTS = [*(entity.page_weight for entity in ENTITIES.values()), 1]
_SELECT_ACCOUNT = select(Account.epoch, Account.revision).filter_by(id=bindparam("account_id"))


def pull_changes(account_id: UUID, since: int) -> dict[str, Any]:
    """Return the response body for the page after revision `since`.

    The account's revision is read first and bounds the page. Every row up to it is committed, and a
    row that is rewritten meanwhile moves above it, into a later pull.
    """
    connection = db.session.connection(execution_options=AUTOCOMMIT)
    account = connection.execute(_SELECT_ACCOUNT, {"account_id": account_id}).first()
    if account is None:
        raise UnauthorizedError(is_account_deleted=True)

    changes: list[Change] = []
    cursor = account.revision
    if since < account.revision:
        parameters = {"owner_id": account_id, "since": since, "until": account.revision}
        page_bounds = connection.execute(_PAGE_BOUNDS, parameters).all()
        for table_index, last_revision in page_bounds:
            changes += _TABLES[table_index].read_by_revision(account_id, since, last_revision)
        cursor = max((last_revision for _, last_revision in page_bounds), default=cursor)

    return {
        "epoch": account.epoch,
        "changes": changes,
        "cursor": cursor,
        "hasMore": cursor < account.revision,
        "remainingCount": account.revision - cursor,
    }


def _build_page_bounds_query() -> Select[int, int]:
    """Select (index in _TABLES, last revision) for each table that has rows in the next page."""
    # Without its own limit, a branch can be planned as a scan of the whole remaining history.
    branches = [
        select(
            _inline(index).label("table_index"),
            _inline(weight).label("weight"),
            table.model.revision,
        )
        .where(table.is_in_account, table.model.revision > bindparam("since"))
        .order_by("revision")
        .limit(_inline(PAGE_SIZE))
        for index, (table, weight) in enumerate(zip(_TABLES, _PAGE_WEIGHTS, strict=True))
    ]
    rows = union_all(*branches).order_by("revision").limit(PAGE_SIZE).subquery()
    total_weight = func.sum(rows.c.weight).over(order_by=rows.c.revision).label("total_weight")
    page = select(rows, total_weight).subquery()
    return (
        select(page.c.table_index, func.max(page.c.revision))
        .where(page.c.total_weight <= PAGE_SIZE, page.c.revision <= bindparam("until"))
        .group_by(page.c.table_index)
        .order_by(page.c.table_index)
    )


def _inline(value: int) -> ColumnElement[int]:
    return literal_column(str(value), Integer)


_PAGE_BOUNDS = _build_page_bounds_query()
