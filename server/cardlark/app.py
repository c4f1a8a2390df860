"""The application factory."""

from collections.abc import Mapping
from pathlib import Path
from typing import Any

from flask import Flask
from werkzeug.middleware.proxy_fix import ProxyFix

from cardlark import config, health
from cardlark.api import Api
from cardlark.auth import routes as auth_routes
from cardlark.celery_app import create_celery_app
from cardlark.database import build_sqlalchemy_url, db
from cardlark.errors import register_error_handlers
from cardlark.extensions import compress, jwt, limiter, mail, migrate, socketio
from cardlark.media import routes as media_routes
from cardlark.reports import routes as report_routes
from cardlark.reports.schemas import register_report_schemas
from cardlark.sync import routes as sync_routes
from cardlark.sync.commands import rotate_epoch
from cardlark.sync.schemas import register_change_schemas

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"

BLUEPRINTS = [
    health.blueprint,
    auth_routes.blueprint,
    sync_routes.blueprint,
    media_routes.blueprint,
    report_routes.blueprint,
]


def create_app(environment_config: Mapping[str, Any]) -> Flask:
    """Build the application from cardlark.config and the entry point's `environment_config`.

    `environment_config` must hold DATABASE_URL, SECRET_KEY, MEDIA_DIRECTORY (a Path), CELERY
    (Celery settings, with broker_url) and Flask-Mail's MAIL_* settings.
    """
    app = Flask("cardlark", static_folder=None)
    app.config.from_object(config)
    app.config.from_mapping(environment_config)
    app.config["SQLALCHEMY_DATABASE_URI"] = build_sqlalchemy_url(app.config["DATABASE_URL"])

    db.init_app(app)
    migrate.init_app(app, db, directory=str(MIGRATIONS_DIRECTORY))
    for extension in (compress, jwt, limiter, mail):
        extension.init_app(app)
    app.extensions["celery"] = create_celery_app(app)
    socketio.init_app(
        app,
        async_mode=app.config["SOCKETIO_ASYNC_MODE"],
        client_manager=app.config["SOCKETIO_CLIENT_MANAGER"],
        transports=["websocket"],
        max_http_buffer_size=4096,
        # Sockets authenticate with a token, never a cookie, so the Origin header grants nothing.
        cors_allowed_origins=[],
    )

    api = app.extensions["api"] = Api(app)
    api.spec.components.security_scheme("bearerToken", {"type": "http", "scheme": "bearer"})
    register_change_schemas(api.spec)
    register_report_schemas(api.spec)
    for blueprint in BLUEPRINTS:
        api.register_blueprint(blueprint)
    register_error_handlers(app)
    app.cli.add_command(rotate_epoch)

    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=app.config["TRUSTED_PROXY_COUNT"], x_proto=0)  # type: ignore[method-assign]
    return app
