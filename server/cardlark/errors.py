"""The API's one error format: {"error": {"code", "message", "fields"?}}."""

import math
import time
from collections.abc import Iterator
from itertools import islice
from typing import Any

from flask import Flask, Response, current_app, jsonify, request
from flask_limiter import RateLimitExceeded
from marshmallow import Schema, fields
from sqlalchemy import exc
from werkzeug.exceptions import HTTPException, RequestEntityTooLarge, UnprocessableEntity

from cardlark.extensions import limiter

MAX_REPORTED_FIELD_COUNT = 20


class ErrorDetailSchema(Schema):
    code = fields.String(required=True)
    message = fields.String(required=True)
    field_errors = fields.Dict(fields.String(), fields.List(fields.String()), data_key="fields")
    remaining_attempts = fields.Integer(data_key="remainingAttempts")
    is_account_deleted = fields.Boolean(data_key="isAccountDeleted")


class ErrorSchema(Schema):
    error = fields.Nested(ErrorDetailSchema, required=True)


class ApiError(Exception):
    """An error response. Keyword `details` are the optional attributes of ErrorDetailSchema."""

    def __init__(
        self,
        status: int,
        code: str,
        message: str,
        *,
        retry_after_sec: float | None = None,
        **details: Any,
    ) -> None:
        super().__init__(message)
        self.status = status
        self.retry_after_sec = retry_after_sec
        self.detail = {"code": code, "message": message, **details}

    def to_dict(self) -> dict[str, Any]:
        serialized: dict[str, Any] = _error_detail_schema.dump(self.detail)
        return serialized

    def to_response(self) -> Response:
        response = jsonify(error=self.to_dict())
        response.status_code = self.status
        if self.retry_after_sec is not None:
            response.headers["Retry-After"] = str(max(1, math.ceil(self.retry_after_sec)))
        return response


class ValidationFailedError(ApiError):
    def __init__(self, field_errors: dict[str, list[str]]) -> None:
        reported = dict(islice(field_errors.items(), MAX_REPORTED_FIELD_COUNT))
        message = f"Invalid fields: {', '.join(reported)}."
        super().__init__(422, "validation_failed", message, field_errors=reported)


class UnauthorizedError(ApiError):
    def __init__(self, **details: Any) -> None:
        message = "The bearer token is missing, malformed, expired or revoked."
        super().__init__(401, "unauthorized", message, **details)


_error_detail_schema = ErrorDetailSchema()


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, ApiError.to_response)
    app.register_error_handler(HTTPException, _handle_http_exception)
    app.register_error_handler(UnprocessableEntity, _handle_invalid_arguments)
    app.register_error_handler(RequestEntityTooLarge, _handle_oversized_body)
    app.register_error_handler(RateLimitExceeded, _handle_rate_limit)
    app.register_error_handler(exc.OperationalError, _handle_database_outage)
    app.register_error_handler(exc.TimeoutError, _handle_database_outage)


def _handle_http_exception(error: HTTPException) -> Response:
    code = error.name.lower().replace(" ", "_")
    response = ApiError(error.code or 500, code, error.description or error.name).to_response()
    response.headers.extend(header for header in error.get_headers() if header[0] == "Allow")
    return response


def _handle_invalid_arguments(error: UnprocessableEntity) -> Response:
    """Translate webargs' messages, which are nested by request location and then by field."""
    messages_by_location = getattr(error, "data", {}).get("messages", {})
    field_errors = {
        path: field_messages
        for messages in messages_by_location.values()
        for path, field_messages in _flatten_messages(messages)
    }
    return ValidationFailedError(field_errors).to_response()


def _flatten_messages(messages: Any, path: tuple[str, ...] = ()) -> Iterator[tuple[str, list[str]]]:
    if isinstance(messages, dict):
        for key, nested in messages.items():
            yield from _flatten_messages(nested, path if key == "_schema" else (*path, str(key)))
    else:
        yield ".".join(path) or "body", messages


def _handle_oversized_body(_error: RequestEntityTooLarge) -> Response:
    message = f"The request body exceeds {request.max_content_length} bytes."
    return ApiError(413, "payload_too_large", message).to_response()


def _handle_rate_limit(error: RateLimitExceeded) -> Response:
    breached_limit = limiter.current_limit
    retry_after_sec = breached_limit.reset_at - time.time() if breached_limit else None
    message = f"The rate limit of {error.description} is exceeded."
    return ApiError(429, "rate_limited", message, retry_after_sec=retry_after_sec).to_response()


def _handle_database_outage(error: exc.SQLAlchemyError) -> Response:
    current_app.logger.error("The database is unavailable: %s", error)
    message = "The database is unavailable."
    return ApiError(503, "database_unavailable", message, retry_after_sec=5).to_response()
