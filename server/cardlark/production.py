"""The production application, configured by the environment variables of docs/deployment.md."""

import logging
import sys
from typing import Annotated, Any, Literal

from flask import Flask
from pydantic import DirectoryPath, Field, PostgresDsn, RedisDsn, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict
from socketio import RedisManager

from cardlark import app as cardlark_app

# A request waits this long for an unresponsive Redis, and then continues without it.
REDIS_OPTIONS = {"socket_connect_timeout": 1, "socket_timeout": 2, "socket_keepalive": True}


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: PostgresDsn
    redis_url: RedisDsn
    secret_key: Annotated[str, Field(min_length=32)]
    media_directory: DirectoryPath
    mail_sender: str
    smtp_host: str
    smtp_port: Annotated[int, Field(ge=1, le=65535)] = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: str | None = None
    trusted_proxy_count: Annotated[int, Field(ge=0)] = 0


def load_config() -> dict[str, Any]:
    """Read the environment, or exit with the names (never the values) of the invalid variables."""
    try:
        settings = Settings()
    except ValidationError as error:
        causes = [f"{str(detail['loc'][0]).upper()}: {detail['msg']}" for detail in error.errors()]
        sys.exit("\n".join(["Cardlark cannot start. Fix these environment variables:", *causes]))

    redis_url = str(settings.redis_url)
    return {
        "DATABASE_URL": str(settings.database_url),
        "SECRET_KEY": settings.secret_key,
        "MEDIA_DIRECTORY": settings.media_directory.resolve(),
        "TRUSTED_PROXY_COUNT": settings.trusted_proxy_count,
        "CELERY": {"broker_url": redis_url, "broker_transport_options": dict(REDIS_OPTIONS)},
        "SOCKETIO_CLIENT_MANAGER": RedisManager(redis_url, redis_options=dict(REDIS_OPTIONS)),
        "RATELIMIT_STORAGE_URI": redis_url,
        "RATELIMIT_STORAGE_OPTIONS": dict(REDIS_OPTIONS),
        "MAIL_DEFAULT_SENDER": settings.mail_sender,
        "MAIL_SERVER": settings.smtp_host,
        "MAIL_PORT": settings.smtp_port,
        "MAIL_USE_TLS": settings.smtp_security == "starttls",
        "MAIL_USE_SSL": settings.smtp_security == "tls",
        "MAIL_USERNAME": settings.smtp_username,
        "MAIL_PASSWORD": settings.smtp_password,
    }


def create_app(async_mode: str = "threading") -> Flask:
    logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s: %(message)s")
    return cardlark_app.create_app({**load_config(), "SOCKETIO_ASYNC_MODE": async_mode})
