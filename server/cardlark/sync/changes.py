"""A change as it travels on the wire, and its validation."""

from collections import defaultdict
from typing import Any, Literal

from pydantic import TypeAdapter, ValidationError, with_config
from typing_extensions import TypedDict

from cardlark.errors import ApiError, ValidationFailedError
from cardlark.sync.entities import ENTITIES
from cardlark.sync.values import Id, StrictObject, Timestamp

# Listing the errors of a body with a million unknown fields would take seconds.
MAX_CONVERTED_ERROR_COUNT = 50


class Change(TypedDict):
    """A valid change. Its times are canonical strings, so they compare in chronological order."""

    entity: str
    id: str
    op: str
    payload: dict[str, Any]
    updatedAt: str


def _build_change_type(entity_name: str, op: str, payload_type: type) -> Any:
    """Return a type such as TrialUpsert, which fixes the entity, the operation and the payload."""
    fields = {
        "entity": Literal[entity_name],
        "id": Id,
        "op": Literal[op],
        "payload": payload_type,
        "updatedAt": Timestamp,
    }
    type_name = f"{entity_name[0].upper()}{entity_name[1:]}{op.title()}"
    return with_config(strict=True, extra="forbid")(TypedDict(type_name, fields))  # type: ignore[operator]


CHANGE_TYPES = {
    (entity.name, op): _build_change_type(entity.name, op, payload_type)
    for entity in ENTITIES.values()
    for op, payload_type in (("upsert", entity.payload_type), ("delete", entity.deletion_type))
    if payload_type is not None
}
PUSHED_CHANGE_TYPES = {
    (entity_name, op): change_type
    for (entity_name, op), change_type in CHANGE_TYPES.items()
    if not ENTITIES[entity_name].is_server_owned
}


class _ChangeHeader(TypedDict):
    entity: Literal[tuple(ENTITIES)]  # type: ignore[valid-type]
    op: Literal["upsert", "delete"]


class _Batch(StrictObject):
    changes: list[Any]


_batch_adapter = TypeAdapter(_Batch)
_header_adapter = TypeAdapter(_ChangeHeader)
_change_adapters: dict[tuple[str, str], TypeAdapter[Change]] = {
    key: TypeAdapter(change_type) for key, change_type in PUSHED_CHANGE_TYPES.items()
}


def parse_batch(body: object) -> list[Any]:
    """Return the unvalidated items of a request body, or raise ValidationFailedError."""
    try:
        return _batch_adapter.validate_python(body)["changes"]
    except ValidationError as error:
        raise convert_validation_error(error, root_name="body") from None


def parse_change(item: object) -> Change | ApiError:
    """Return the valid change, or the reason to refuse this item alone."""
    try:
        header = _header_adapter.validate_python(item)
        adapter = _change_adapters.get((header["entity"], header["op"]))
        if adapter is None:
            message = f"A device cannot {header['op']} a {header['entity']}."
            return ValidationFailedError({"op": [message]})
        change = adapter.validate_python(item)
    except ValidationError as error:
        return convert_validation_error(error, root_name="change")

    if change["entity"] == "child" and change["payload"].get("childId") not in (None, change["id"]):
        return ValidationFailedError({"childId": ["Must equal the id of the deleted child."]})
    return change


def get_child_id(change: Change) -> str | None:
    """Return the child that the record is or belongs to, or None for an account's own record."""
    return change["id"] if change["entity"] == "child" else change["payload"].get("childId")


def convert_validation_error(error: ValidationError, root_name: str) -> ValidationFailedError:
    if error.error_count() > MAX_CONVERTED_ERROR_COUNT:
        return ValidationFailedError({root_name: [f"Has {error.error_count()} invalid fields."]})
    field_errors = defaultdict(list)
    for detail in error.errors(include_url=False, include_context=False, include_input=False):
        path = ".".join(map(str, detail["loc"])).removeprefix("payload.")
        field_errors[path or root_name].append(detail["msg"])
    return ValidationFailedError(field_errors)
