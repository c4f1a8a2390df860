"""The production worker and scheduler: `celery --app cardlark.worker worker` and `... beat`."""

from cardlark.production import create_app

celery = create_app().extensions["celery"]
