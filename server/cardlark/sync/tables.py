"""Bulk reads and writes of changes. PostgreSQL converts between JSON and typed columns."""

from collections.abc import Collection, Sequence
from functools import cached_property
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_snake
from pydantic_core import to_json
from sqlalchemy import (
    ARRAY,
    JSON,
    ColumnElement,
    DateTime,
    FromClause,
    Integer,
    Select,
    Text,
    Uuid,
    any_,
    bindparam,
    cast,
    column,
    delete,
    func,
    inspect,
    select,
)
from sqlalchemy.dialects.postgresql import Insert, insert

from cardlark.database import db, inline_constant
from cardlark.sync.changes import Change
from cardlark.sync.entities import ENTITIES
from cardlark.sync.models import Record, Tombstone
from cardlark.sync.payloads import DatedDeletionPayload
from cardlark.sync.revisions import ALLOCATE_REVISIONS, LockedAccount


class ChangeTable:
    """The table of one entity's records, or with `entity_name=None` the table of tombstones."""

    def __init__(self, model: type[Record], payload_type: type, entity_name: str | None) -> None:
        self.model = model
        self.entity_name = entity_name
        self._payload_fields = list(payload_type.__annotations__)
        self.is_in_account = model.account_id == bindparam("owner_id", type_=Uuid)

    def read_json_by_revision(self, account_id: UUID, since: int, until: int) -> str | None:
        """Return the changes after revision `since` up to `until`, as comma-separated JSON."""
        parameters = {"owner_id": account_id, "since": since, "until": until}
        return db.session.connection().scalar(self._select_by_revision, parameters)

    def write(self, account: LockedAccount, changes: Sequence[Change]) -> None:
        """Insert or replace records, each under a new revision. No record may appear twice."""
        rows = [
            {
                **change["payload"],
                "entity": change["entity"],
                "id": change["id"],
                "updatedAt": change["updatedAt"],
                "revisionOffset": index,
            }
            for index, change in enumerate(changes)
        ]
        parameters = {
            "owner_id": account.id,
            "revision_count": len(rows),
            "rows": to_json(rows).decode(),
        }
        db.session.connection().execute(self._upsert, parameters)

    def delete_by_ids(self, account_id: UUID, ids: Collection[str]) -> None:
        has_id = self.model.id == any_(bindparam("ids", type_=ARRAY(Uuid(as_uuid=False))))
        statement = delete(self.model).where(self.is_in_account, has_id)
        db.session.connection().execute(statement, {"owner_id": account_id, "ids": list(ids)})

    def format_change(self, row: FromClause) -> ColumnElement[str]:
        """Return the JSON text of the change in `row`, which has this table's columns."""

        def format_field(field: str) -> ColumnElement[Any]:
            return _format_for_json(row.c[to_snake(field)]).label(field)

        entity = inline_constant(self.entity_name) if self.entity_name else row.c.entity
        payload = select(*map(format_field, self._payload_fields)).correlate(row).subquery()
        change = select(
            entity.label("entity"),
            inline_constant("upsert" if self.entity_name else "delete").label("op"),
            format_field("id"),
            format_field("updatedAt"),
            payload.table_valued().label("payload"),
        )
        json = func.row_to_json(change.correlate(row).subquery().table_valued())
        return select(cast(json, Text)).scalar_subquery()

    @cached_property
    def _select_by_revision(self) -> Select[str]:
        revision = self.model.revision
        change = self.format_change(self.model.__table__)
        return select(
            func.string_agg(change, inline_constant(",")).aggregate_order_by(revision)
        ).where(self.is_in_account, revision > bindparam("since"), revision <= bindparam("until"))

    @cached_property
    def _upsert(self) -> Insert:
        """One statement that allocates the revisions and writes the whole batch."""
        table = inspect(self.model)
        entity_fields = [] if self.entity_name else ["entity"]
        fields = [*self._payload_fields, *entity_fields, "id", "updatedAt"]
        targets = {field: table.columns[to_snake(field)] for field in fields}
        rows = (
            func.json_to_recordset(cast(bindparam("rows", type_=Text), JSON))
            .table_valued(
                column("revisionOffset", Integer),
                *(column(field, target.type) for field, target in targets.items()),
            )
            .render_derived(with_types=True)
        )
        allocation = ALLOCATE_REVISIONS.cte()
        first_revision = select(allocation.c.first_revision).scalar_subquery()
        values = {
            "account_id": bindparam("owner_id", type_=Uuid),
            "revision": first_revision + rows.c.revisionOffset,
            **{target.name: rows.c[field] for field, target in targets.items()},
        }
        statement = insert(self.model).from_select(list(values), select(*values.values()))
        return statement.add_cte(allocation).on_conflict_do_update(
            index_elements=table.primary_key,
            set_={
                name: statement.excluded[name]
                for name in values
                if not table.columns[name].primary_key
            },
        )


def _format_for_json(source: ColumnElement[Any]) -> ColumnElement[Any]:
    """Give times their wire form. row_to_json already writes every other type in it."""
    if isinstance(source.type, DateTime):
        utc_time = func.timezone(inline_constant("UTC"), source)
        return func.to_char(utc_time, inline_constant('YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'))
    return source


RECORD_TABLES = {
    name: ChangeTable(entity.model, entity.payload_type, name) for name, entity in ENTITIES.items()
}
TOMBSTONE_TABLE = ChangeTable(Tombstone, DatedDeletionPayload, entity_name=None)
