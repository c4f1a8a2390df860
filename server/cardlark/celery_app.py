"""The Celery application. Tasks are declared with `shared_task` in each package's tasks module."""

from datetime import timedelta
from typing import Any

from celery import Celery, Task
from flask import Flask

TASK_MODULES = [
    "cardlark.auth.tasks",
    "cardlark.media.tasks",
    "cardlark.reports.tasks",
]

BEAT_SCHEDULE = {
    "send-due-reports": {
        "task": "cardlark.reports.tasks.send_due_reports",
        "schedule": timedelta(seconds=10),
        "options": {"expires": 10},
    },
    "delete-unreferenced-images": {
        "task": "cardlark.media.tasks.delete_unreferenced_images",
        "schedule": timedelta(hours=6),
    },
    "delete-expired-credentials": {
        "task": "cardlark.auth.tasks.delete_expired_credentials",
        "schedule": timedelta(hours=1),
    },
}


def create_celery_app(app: Flask) -> Celery:
    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery_app: Celery = Celery(app.name, task_cls=AppContextTask, include=TASK_MODULES)
    celery_app.conf.update(
        beat_schedule=BEAT_SCHEDULE,
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        task_ignore_result=True,
        task_publish_retry=False,
        worker_prefetch_multiplier=1,
    )
    celery_app.conf.update(app.config["CELERY"])
    celery_app.set_default()
    return celery_app
