"""The sync routes' bodies as openapi.json describes them.

Changes are validated by pydantic, which is fast enough for bulk pushes. Their JSON Schemas join the
marshmallow ones as the components PushedChange and PulledChange.
"""

from typing import Any, Union

from apispec import APISpec
from marshmallow import Schema, fields, validate
from pydantic import TypeAdapter

from cardlark.errors import ErrorDetailSchema
from cardlark.sync.changes import CHANGE_TYPES, PUSHED_CHANGE_TYPES
from cardlark.sync.values import MAX_SAFE_INTEGER

MAX_BATCH_SIZE = 2000
REF_TEMPLATE = "#/components/schemas/{model}"


def _refer_to(component_name: str) -> fields.Raw:
    reference = {"$ref": REF_TEMPLATE.format(model=component_name)}
    return fields.Raw(metadata={"allOf": [reference]})


class PushRequestSchema(Schema):
    changes = fields.List(
        _refer_to("PushedChange"), required=True, validate=validate.Length(max=MAX_BATCH_SIZE)
    )


class PushResultSchema(Schema):
    entity = fields.String(required=True, allow_none=True)
    id = fields.String(required=True, allow_none=True)
    status = fields.Integer(required=True)
    error = fields.Nested(ErrorDetailSchema)


class PushResponseSchema(Schema):
    epoch = fields.String(required=True)
    results = fields.List(fields.Nested(PushResultSchema), required=True)


class PullQuerySchema(Schema):
    since = fields.Integer(load_default=0, validate=validate.Range(0, MAX_SAFE_INTEGER))


class PullResponseSchema(Schema):
    epoch = fields.String(required=True)
    changes = fields.List(_refer_to("PulledChange"), required=True)
    cursor = fields.Integer(required=True)
    has_more = fields.Boolean(required=True, data_key="hasMore")
    remaining_count = fields.Integer(required=True, data_key="remainingCount")


def register_type_schema(spec: APISpec, name: str, pydantic_type: Any) -> None:
    """Add `pydantic_type` as the component `name`, with the components that it refers to."""
    schema = TypeAdapter(pydantic_type).json_schema(ref_template=REF_TEMPLATE)
    for component_name, component in {**schema.pop("$defs"), name: schema}.items():
        if component_name not in spec.components.schemas:
            spec.components.schema(component_name, component)


def register_change_schemas(spec: APISpec) -> None:
    for name, types in (("PushedChange", PUSHED_CHANGE_TYPES), ("PulledChange", CHANGE_TYPES)):
        register_type_schema(spec, name, Union[tuple(types.values())])  # noqa: UP007
