"""The application as it runs in development: local mailbox, no Redis, CORS for the preview."""

import os
from pathlib import Path
from typing import Any

import email_validator
from flask import Flask
from flask_cors import CORS

from cardlark import app as cardlark_app

HOST = "127.0.0.1"
SERVER_DIRECTORY = Path(__file__).parent.parent
LOOPBACK_ORIGIN_PATTERN = r"^http://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$"
UNREACHABLE_RATE_LIMIT = "100000 per hour"

DATABASE_URL = os.environ.get("DATABASE_URL", "postgresql://localhost/cardlark_dev")
DATA_DIRECTORY = Path(os.environ.get("DATA_DIRECTORY", SERVER_DIRECTORY / ".data"))
API_PORT = int(os.environ.get("API_PORT", "5050"))
MAILBOX_PORT = int(os.environ.get("MAILBOX_PORT", "8025"))
SMTP_PORT = int(os.environ.get("SMTP_PORT", "1025"))


def build_local_config(database_url: str, data_directory: Path, smtp_port: int) -> dict[str, Any]:
    return {
        "DATABASE_URL": database_url,
        "SECRET_KEY": "a-public-key-for-local-development-only",
        "MEDIA_DIRECTORY": data_directory / "media",
        "CELERY": {"broker_url": f"sqla+sqlite:///{data_directory / 'broker.sqlite'}"},
        "MAIL_SERVER": HOST,
        "MAIL_PORT": smtp_port,
        "MAIL_DEFAULT_SENDER": "Cardlark <no-reply@cardlark.test>",
    }


def create_app(async_mode: str = "threading") -> Flask:
    email_validator.TEST_ENVIRONMENT = True  # Accepts addresses under the reserved .test domain.
    app = cardlark_app.create_app(
        {
            **build_local_config(DATABASE_URL, DATA_DIRECTORY, SMTP_PORT),
            "SOCKETIO_ASYNC_MODE": async_mode,
            "CODE_RATE_LIMIT_PER_EMAIL": UNREACHABLE_RATE_LIMIT,
            "CODE_RATE_LIMIT_PER_ADDRESS": UNREACHABLE_RATE_LIMIT,
            "VERIFY_RATE_LIMIT_PER_ADDRESS": UNREACHABLE_RATE_LIMIT,
        }
    )
    CORS(app, origins=[LOOPBACK_ORIGIN_PATTERN], expose_headers=["Retry-After"], max_age=3600)
    return app
