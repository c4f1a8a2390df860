"""Pages of changes after a cursor."""

from collections.abc import Sequence
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import Row, Select, bindparam, func, select, union_all

from cardlark.auth.tokens import AccountSnapshot
from cardlark.database import AUTOCOMMIT, db, inline_constant
from cardlark.sync.entities import ENTITIES
from cardlark.sync.tables import RECORD_TABLES, TOMBSTONE_TABLE

PAGE_SIZE = 2000

_TABLES = [*RECORD_TABLES.values(), TOMBSTONE_TABLE]
_PAGE_WEIGHTS = [*(entity.page_weight for entity in ENTITIES.values()), 1]


def pull_changes(account: AccountSnapshot, since: int) -> str:
    """Return the JSON response body for the page after revision `since`.

    `account.revision` was read first and bounds the page. Every row up to it is committed, and a
    row that is rewritten meanwhile moves above it, into a later pull.
    """
    change_texts: list[str] = []
    cursor = account.revision
    if since < account.revision:
        db.session.connection(execution_options=AUTOCOMMIT)
        page_bounds = read_page_bounds(account.id, since, account.revision)
        for table_index, until in page_bounds:
            if text := _TABLES[table_index].read_json_by_revision(account.id, since, until):
                change_texts.append(text)
        cursor = max((until for _, until in page_bounds), default=cursor)

    # The changes are already JSON, so they are spliced into the only array of the body.
    empty_page = {
        "epoch": account.epoch,
        "changes": [],
        "cursor": cursor,
        "hasMore": cursor < account.revision,
        "remainingCount": account.revision - cursor,
    }
    return to_json(empty_page).decode().replace("[]", f"[{','.join(change_texts)}]")


def read_page_bounds(account_id: UUID, since: int, until: int) -> Sequence[Row[int, int]]:
    """Return (index in _TABLES, last revision) for each table that has rows in the next page."""
    parameters = {"owner_id": account_id, "since": since, "until": until}
    return db.session.connection().execute(_PAGE_BOUNDS, parameters).all()


def _build_page_bounds_query() -> Select[int, int]:
    # Each branch must stop after a page. The planner cannot evaluate a subquery as a limit, so it
    # picks the ordered index scan. With a constant and no statistics, it sorts the whole history.
    branch_limit = select(inline_constant(PAGE_SIZE)).scalar_subquery()
    branches = [
        select(
            inline_constant(index).label("table_index"),
            inline_constant(weight).label("weight"),
            table.model.revision,
        )
        .where(table.is_in_account, table.model.revision > bindparam("since"))
        .order_by("revision")
        .limit(branch_limit)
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


_PAGE_BOUNDS = _build_page_bounds_query()
