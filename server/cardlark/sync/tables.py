"""Bulk reads and writes of changes. PostgreSQL converts between JSON values and typed columns."""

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
    Date,
    DateTime,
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

from cardlark.auth.models import Account
from cardlark.database import db
from cardlark.sync.changes import Change
from cardlark.sync.entities import ENTITIES
from cardlark.sync.models import Record, Tombstone
from cardlark.sync.payloads import DatedDeletionPayload
from cardlark.sync.revisions import allocate_revisions


class ChangeTable:
    """The table of one entity's records, or with `entity_name=None` the table of tombstones."""

    def __init__(self, model: type[Record], payload_type: type, entity_name: str | None) -> None:
        self.model = model
        self._entity_name = entity_name
        self._payload_fields = list(payload_type.__annotations__)
        self._columns = inspect(model).columns
        self.is_in_account = model.account_id == bindparam("owner_id", type_=Uuid)
        self._has_id = model.id == any_(bindparam("ids", type_=ARRAY(Uuid(as_uuid=False))))

    def read_by_ids(self, account_id: UUID, ids: Collection[str]) -> list[Change]:
        return self._read(self._select_by_ids, owner_id=account_id, ids=list(ids))

    def read_by_revision(self, account_id: UUID, since: int, until: int) -> list[Change]:
        return self._read(self._select_by_revision, owner_id=account_id, since=since, until=until)

    def write(self, locked_account: Account, changes: Sequence[Change]) -> None:
        """Insert or replace records, each under a new revision. No record may appear twice."""
        if not changes:
            return
        revisions = allocate_revisions(locked_account, len(changes))
        rows = [
            {
                **change["payload"],
                "entity": change["entity"],
                "id": change["id"],
                "updatedAt": change["updatedAt"],
                "revision": revision,
            }
            for change, revision in zip(changes, revisions, strict=True)
        ]
        parameters = {"owner_id": locked_account.id, "rows": to_json(rows).decode()}
        db.session.connection().execute(self._upsert, parameters)

    def delete_by_ids(self, account_id: UUID, ids: Collection[str]) -> None:
        statement = delete(self.model).where(self.is_in_account, self._has_id)
        parameters = {"owner_id": account_id, "ids": list(ids)}
        db.session.connection().execute(statement, parameters)

    def _read(self, statement: Select[*tuple[Any, ...]], **parameters: object) -> list[Change]:
        op = "upsert" if self._entity_name else "delete"
        rows = db.session.connection().execute(statement, parameters).all()
        return [
            {
                "entity": self._entity_name or row[-3],
                "op": op,
                "id": row[-2],
                "updatedAt": row[-1],
                "payload": dict(zip(self._payload_fields, row, strict=False)),
            }
            for row in rows
        ]

    @cached_property
    def _fields(self) -> list[str]:
        entity_fields = [] if self._entity_name else ["entity"]
        return [*self._payload_fields, *entity_fields, "id", "updatedAt"]

    @cached_property
    def _select(self) -> Select[*tuple[Any, ...]]:
        columns = [_format_for_json(self._columns[to_snake(field)]) for field in self._fields]
        return select(*columns).where(self.is_in_account)

    @cached_property
    def _select_by_ids(self) -> Select[*tuple[Any, ...]]:
        return self._select.where(self._has_id)

    @cached_property
    def _select_by_revision(self) -> Select[*tuple[Any, ...]]:
        revision = self.model.revision
        is_in_range = (revision > bindparam("since"), revision <= bindparam("until"))
        return self._select.where(*is_in_range).order_by(revision)

    @cached_property
    def _upsert(self) -> Insert:
        """INSERT ... SELECT FROM json_to_recordset(:rows): one statement for the whole batch."""
        columns = {field: self._columns[to_snake(field)] for field in [*self._fields, "revision"]}
        rows = (
            func.json_to_recordset(cast(bindparam("rows", type_=Text), JSON))
            .table_valued(*(column(field, target.type) for field, target in columns.items()))
            .render_derived(with_types=True)
        )
        statement = insert(self.model).from_select(
            [self._columns.account_id, *columns.values()],
            select(bindparam("owner_id", type_=Uuid), rows),
        )
        return statement.on_conflict_do_update(
            index_elements=inspect(self.model).primary_key,
            set_={
                target.name: statement.excluded[target.name]
                for target in columns.values()
                if not target.primary_key
            },
        )


def _format_for_json(source: ColumnElement[Any]) -> ColumnElement[Any]:
    """Select a column in its wire form, which avoids building UUID and datetime objects."""
    match source.type:
        case DateTime():
            return func.to_char(func.timezone("UTC", source), 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
        case Date():
            return func.to_char(cast(source, DateTime), "YYYY-MM-DD")
        case Uuid():
            return cast(source, Text)
        case ARRAY():
            return cast(source, ARRAY(Text))
        case _:
            return source


RECORD_TABLES = {
    name: ChangeTable(entity.model, entity.payload_type, name) for name, entity in ENTITIES.items()
}
TOMBSTONE_TABLE = ChangeTable(Tombstone, DatedDeletionPayload, entity_name=None)
