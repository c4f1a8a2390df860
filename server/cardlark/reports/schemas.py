from typing import get_args

from apispec import APISpec
from marshmallow import Schema, fields, validate
from pydantic import TypeAdapter, ValidationError

from cardlark.reports.payloads import ReportRequest
from cardlark.sync.changes import convert_validation_error
from cardlark.sync.schemas import register_type_schema
from cardlark.sync.values import ReportStatus

_request_adapter = TypeAdapter(ReportRequest)


class ReportResponseSchema(Schema):
    status = fields.String(required=True, validate=validate.OneOf(get_args(ReportStatus)))


def parse_report_request(body: object) -> ReportRequest:
    """Return the valid request, or raise ValidationFailedError."""
    try:
        return _request_adapter.validate_python(body)
    except ValidationError as error:
        raise convert_validation_error(error, root_name="body") from None


def register_report_schemas(spec: APISpec) -> None:
    register_type_schema(spec, "ReportRequest", ReportRequest)
