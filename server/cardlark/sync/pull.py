"""Pages of changes after a cursor."""

from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, Select, Uuid, bindparam, func, literal, select, union_all

from cardlark.auth.models import Account
from cardlark.database import db
from cardlark.errors import UnauthorizedError
from cardlark.sync.changes import Change
from cardlark.sync.entities import ENTITIES
from cardlark.sync.tables import RECORD_TABLES, TOMBSTONE_TABLE

PAGE_SIZE = 2000

_TABLES = [*RECORD_TABLES.values(), TOMBSTONE_TABLE]
_PAGE_WEIGHTS = [*(entity.page_weight for entity in ENTITIES.values()), 1]


def pull_changes(account_id: UUID, since: int) -> dict[str, Any]:
    """Return the response body for the page after revision `since`.

    The account's revision is read first and bounds the page. Every row up to it is committed, and a
    row that is rewritten meanwhile moves above it, into a later pull.
    """
    account = db.session.get(Account, account_id)
    if account is None:
        raise UnauthorizedError(is_account_deleted=True)

    changes: list[Change] = []
    cursor = account.revision
    if since < account.revision:
        parameters = {"account_id": account_id, "since": since, "until": account.revision}
        page_bounds = db.session.connection().execute(_PAGE_BOUNDS, parameters).all()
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
    branches = [
        select(
            literal(index).label("table_index"),
            literal(weight).label("weight"),
            table.model.revision,
        )
        .where(
            table.model.account_id == bindparam("account_id", type_=Uuid),
            table.model.revision > bindparam("since", type_=BigInteger),
            table.model.revision <= bindparam("until", type_=BigInteger),
        )
        .order_by(table.model.revision)
        .limit(PAGE_SIZE)
        for index, (table, weight) in enumerate(zip(_TABLES, _PAGE_WEIGHTS, strict=True))
    ]
    rows = union_all(*branches).order_by("revision").limit(PAGE_SIZE).subquery()
    total_weight = func.sum(rows.c.weight).over(order_by=rows.c.revision).label("total_weight")
    page = select(rows, total_weight).subquery()
    return (
        select(page.c.table_index, func.max(page.c.revision))
        .where(page.c.total_weight <= PAGE_SIZE)
        .group_by(page.c.table_index)
        .order_by(page.c.table_index)
    )


_PAGE_BOUNDS = _build_page_bounds_query()
