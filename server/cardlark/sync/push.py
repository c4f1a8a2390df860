"""Application of a batch of changes in one transaction."""

from collections import defaultdict
from collections.abc import Iterable
from datetime import UTC, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import delete, or_, select

from cardlark.database import db
from cardlark.errors import ApiError, UnauthorizedError
from cardlark.formats import format_timestamp
from cardlark.signals import images_deleted
from cardlark.sync.changes import Change, get_child_id, parse_change
from cardlark.sync.entities import ENTITIES
from cardlark.sync.lookup import RecordKey, read_stored_changes
from cardlark.sync.merge import resolve_upserts
from cardlark.sync.models import Image, Tombstone
from cardlark.sync.notifications import notify_devices
from cardlark.sync.revisions import LockedAccount, lock_account
from cardlark.sync.tables import RECORD_TABLES, TOMBSTONE_TABLE, ChangeTable


def push_changes(account_id: UUID, token_id: UUID, items: list[Any]) -> dict[str, Any]:
    """Apply the valid items, and return the response body with one result per item.

    `token_id` is the pushing device's token.
    """
    parsed_items = [parse_change(item) for item in items]
    account = lock_account(account_id)
    if account is None:
        raise UnauthorizedError(is_account_deleted=True)

    batch = _Batch(account, [item for item in parsed_items if not isinstance(item, ApiError)])
    batch.apply()
    if batch.has_written:
        with notify_devices(account_id, token_id):
            db.session.commit()
    else:
        db.session.commit()

    if batch.deleted_storage_keys:
        images_deleted.send(account_id, storage_keys=batch.deleted_storage_keys)
    errors = [
        item if isinstance(item, ApiError) else batch.get_error(item) for item in parsed_items
    ]
    return {"epoch": account.epoch, "results": list(map(_build_result, items, errors))}


class _Batch:
    """A delete wins in any order, so all deletions are applied before any upsert."""

    def __init__(self, account: LockedAccount, changes: list[Change]) -> None:
        self.deleted_storage_keys: set[str] = set()
        self.has_written = False
        self._account = account
        self._now = format_timestamp(datetime.now(UTC))
        self._deletions = [change for change in changes if change["op"] == "delete"]
        self._upserts = [change for change in changes if change["op"] == "upsert"]

        child_ids = {child_id for change in changes if (child_id := get_child_id(change))}
        keys = {*map(_get_key, changes), *(("child", child_id) for child_id in child_ids)}
        stored = read_stored_changes(account.id, keys)
        self._stored_tombstones = {
            _get_key(item): item for item in stored if item["op"] == "delete"
        }
        self._deleted_keys = {*self._stored_tombstones, *map(_get_key, self._deletions)}
        # Excludes the records that this batch's deletions will erase.
        self._stored_records = {
            _get_key(item): item for item in stored if not self._is_deleted(item)
        }
        self._unknown_child_ids = child_ids - _get_ids(changes + stored, "child")

    def apply(self) -> None:
        self._apply_deletions()
        self._apply_upserts()

    def get_error(self, change: Change) -> ApiError | None:
        child_id = get_child_id(change)
        if (
            child_id in self._unknown_child_ids
            and change["op"] == "upsert"
            and not self._is_deleted(change)
        ):
            return ApiError(409, "unknown_child", f"No child has the id {child_id}.")
        return None

    def _is_deleted(self, change: Change) -> bool:
        return _get_key(change) in self._deleted_keys or self._has_deleted_child(change)

    def _has_deleted_child(self, change: Change) -> bool:
        return change["entity"] != "child" and ("child", get_child_id(change)) in self._deleted_keys

    def _apply_deletions(self) -> None:
        new_tombstones: dict[RecordKey, Change] = {}
        for change in self._deletions:
            if not (_get_key(change) in self._stored_tombstones or self._has_deleted_child(change)):
                updated_at = min(change["updatedAt"], self._now)
                new_tombstones.setdefault(_get_key(change), {**change, "updatedAt": updated_at})
        tombstones = list(new_tombstones.values())
        self._erase_records(tombstones)

        # An upsert that loses to an earlier deletion makes its device pull the tombstone again.
        losing_keys = set(map(_get_key, self._upserts)) - set(map(_get_key, self._deletions))
        winners = [change for key, change in self._stored_tombstones.items() if key in losing_keys]
        tombstones += [change for change in winners if not self._has_deleted_child(change)]
        self._write(TOMBSTONE_TABLE, tombstones)

    def _erase_records(self, tombstones: list[Change]) -> None:
        account_id = self._account.id
        child_ids = list(map(UUID, _get_ids(tombstones, "child")))
        image_ids = list(map(UUID, _get_ids(tombstones, "image")))
        if child_ids or image_ids:
            storage_keys = db.session.scalars(
                select(Image.storage_key)
                .filter_by(account_id=account_id)
                .where(or_(Image.id.in_(image_ids), Image.child_id.in_(child_ids)))
            )
            self.deleted_storage_keys.update(filter(None, storage_keys))
        if child_ids:
            db.session.execute(
                delete(Tombstone)
                .filter_by(account_id=account_id)
                .where(Tombstone.child_id.in_(child_ids))
            )
        for entity_name in {tombstone["entity"] for tombstone in tombstones}:
            RECORD_TABLES[entity_name].delete_by_ids(account_id, _get_ids(tombstones, entity_name))

    def _apply_upserts(self) -> None:
        upserts_by_entity: dict[str, dict[str, list[Change]]] = {
            name: defaultdict(list) for name in ENTITIES
        }
        for change in self._upserts:
            if self._is_deleted(change):
                if storage_key := change["payload"].get("storageKey"):
                    self.deleted_storage_keys.add(storage_key)
            elif get_child_id(change) not in self._unknown_child_ids:
                upserts_by_entity[change["entity"]][change["id"]].append(change)

        for entity_name, upserts_by_id in upserts_by_entity.items():
            self._write_upserts(entity_name, upserts_by_id)

    def _write_upserts(self, entity_name: str, upserts_by_id: dict[str, list[Change]]) -> None:
        is_append_only = ENTITIES[entity_name].is_append_only
        resolved = (
            resolve_upserts(
                self._stored_records.get((entity_name, record_id)),
                upserts,
                is_append_only=is_append_only,
                now=self._now,
            )
            for record_id, upserts in upserts_by_id.items()
        )
        self._write(RECORD_TABLES[entity_name], [change for change in resolved if change])

    def _write(self, table: ChangeTable, changes: list[Change]) -> None:
        if changes:
            table.write(self._account, changes)
            self.has_written = True


def _get_key(change: Change) -> RecordKey:
    return change["entity"], change["id"]


def _get_ids(changes: Iterable[Change], entity_name: str) -> set[str]:
    return {change["id"] for change in changes if change["entity"] == entity_name}


def _build_result(item: Any, error: ApiError | None) -> dict[str, Any]:
    if error is None:
        return {"entity": item["entity"], "id": item["id"], "status": 200}
    fields = item if isinstance(item, dict) else {}
    echoed = {
        name: fields[name] if isinstance(fields.get(name), str) else None
        for name in ("entity", "id")
    }
    return {**echoed, "status": error.status, "error": error.to_dict()}
