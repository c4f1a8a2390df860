"""The production API: `gunicorn cardlark.wsgi`."""

from cardlark.production import create_app

application = create_app(async_mode="gevent")
