"""The stored records and tombstones of a batch's keys, read in one query."""

from collections.abc import Collection
from functools import lru_cache
from uuid import UUID

from pydantic_core import from_json
from sqlalchemy import (
    ARRAY,
    CTE,
    CompoundSelect,
    Select,
    Text,
    Uuid,
    bindparam,
    cast,
    func,
    inspect,
    select,
    tuple_,
    union_all,
)

from cardlark.database import db, inline_constant
from cardlark.sync.changes import Change
from cardlark.sync.tables import RECORD_TABLES, TOMBSTONE_TABLE, ChangeTable

RecordKey = tuple[str, str]  # (entity, id)


def read_stored_changes(account_id: UUID, keys: Collection[RecordKey]) -> list[Change]:
    """Return the upsert or the deletion that the account holds for each of `keys`, if any."""
    entity_names = [entity_name for entity_name, _ in keys]
    parameters = {
        "owner_id": account_id,
        # psycopg takes far longer to dump a list than PostgreSQL takes to split a string.
        "entities": " ".join(entity_names),
        "ids": " ".join(record_id for _, record_id in keys),
    }
    query = _build_lookup_query(frozenset(entity_names))
    return [from_json(text) for text in db.session.connection().scalars(query, parameters)]


@lru_cache
def _build_lookup_query(entity_names: frozenset[str]) -> CompoundSelect[str]:
    tables = [TOMBSTONE_TABLE, *(RECORD_TABLES[name] for name in entity_names)]
    keys = _select_keys()
    return union_all(*(_select_by_primary_key(table, keys) for table in tables))


def _select_keys() -> CTE:
    entities, ids = (
        func.string_to_array(bindparam(name, type_=Text), inline_constant(" "))
        for name in ("entities", "ids")
    )
    return select(
        bindparam("owner_id", type_=Uuid).label("account_id"),
        func.unnest(entities).label("entity"),
        func.unnest(cast(ids, ARRAY(Uuid))).label("id"),
    ).cte("record_key")


def _select_by_primary_key(table: ChangeTable, keys: CTE) -> Select[str]:
    """Seek the first row at or after each key, and keep it if it has that key.

    Only the primary key's index can serve this seek. With missing or stale statistics, PostgreSQL
    plans `id = ...` and `id = ANY(...)` as a scan of the account through the revision index.
    """
    primary_key = inspect(table.model).primary_key
    key = tuple_(*(keys.c[part.name] for part in primary_key))
    row = (
        select(table.model.__table__)
        .where(tuple_(*primary_key) >= key)
        .order_by(*primary_key)
        .limit(inline_constant(1))
        .correlate(keys)
        .lateral()
    )
    has_key = tuple_(*(row.c[part.name] for part in primary_key)) == key
    query = select(table.format_change(row)).join_from(keys, row, has_key)
    if table.entity_name:
        return query.where(keys.c.entity == inline_constant(table.entity_name))
    return query
