"""flask-smorest's Api and Blueprint, adapted to this API's error format."""

from typing import Any

import flask_smorest
from flask import Request
from webargs.flaskparser import FlaskParser

from cardlark.errors import ApiError, ErrorSchema


def read_json_body(request: Request) -> Any:
    """Parse the request body, or raise a 400, 413 or 415 error that names the cause."""
    try:
        body = request.get_json(silent=True)
    except RecursionError:
        raise ApiError(400, "invalid_json", "The JSON body is nested too deeply.") from None
    if not request.is_json:
        raise ApiError(415, "unsupported_media_type", "Content-Type must be application/json.")
    if body is None:
        raise ApiError(400, "invalid_json", "The request body is not a JSON object.")
    return body


class ArgumentsParser(FlaskParser):
    def load_json(self, req: Request, schema: Any) -> Any:
        return read_json_body(req)


class Blueprint(flask_smorest.Blueprint):
    ARGUMENTS_PARSER = ArgumentsParser()


class Api(flask_smorest.Api):
    ERROR_SCHEMA = ErrorSchema
