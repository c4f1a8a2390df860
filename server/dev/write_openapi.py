"""Rewrite openapi.json from the routes and schemas. It needs no database."""

import json

from flask import Flask

from dev.app import SERVER_DIRECTORY, create_app

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"


def render_openapi(app: Flask) -> str:
    return json.dumps(app.extensions["api"].spec.to_dict(), indent=2, sort_keys=True) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(render_openapi(create_app()))
