"""The development Celery application: `celery --app dev.worker worker --beat`."""

from dev.app import create_app

celery = create_app().extensions["celery"]
