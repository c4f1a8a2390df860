from typing import Any

from marshmallow import Schema, ValidationError, fields, validate

from cardlark.auth.codes import CODE_LENGTH
from cardlark.formats import format_timestamp, normalize_email


class EmailField(fields.String):
    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> str:
        try:
            return normalize_email(super()._deserialize(value, *args, **kwargs))
        except ValueError as error:
            raise ValidationError(str(error)) from error


class CodeField(fields.String):
    """Ignores whitespace, which a pasted code often has."""

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> str:
        return "".join(super()._deserialize(value, *args, **kwargs).split())


class TimestampField(fields.DateTime):
    def _serialize(self, value: Any, *_args: Any, **_kwargs: Any) -> str:
        return format_timestamp(value)


class CodeRequestSchema(Schema):
    email = EmailField(required=True, metadata={"format": "email"})


class VerifyRequestSchema(CodeRequestSchema):
    code = CodeField(
        required=True,
        validate=validate.Regexp(
            f"^[0-9]{{{CODE_LENGTH}}}$", error=f"Must be {CODE_LENGTH} digits."
        ),
    )


class AccountSchema(Schema):
    id = fields.UUID(required=True)
    email = fields.Email(required=True)
    created_at = TimestampField(required=True, data_key="createdAt")


class VerifyResponseSchema(Schema):
    token = fields.String(required=True)
    account = fields.Nested(AccountSchema, required=True)
