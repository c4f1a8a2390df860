from datetime import UTC, datetime

import pytest
import time_machine

from cardlark.reports.tasks import send_due_reports
from dev.factories import build_upsert
from tests.helpers import push
from tests.reports.helpers import GRANDMA, SUPERVISOR


@pytest.fixture
def child(client):
    """A synced child whose recipients are SUPERVISOR and GRANDMA."""
    change = build_upsert("child", reportRecipients=[SUPERVISOR, GRANDMA])
    push(client, change)
    return change


@pytest.fixture
def run_worker(app):
    """Run the worker's task once, `after_sec` seconds after its previous run."""
    with time_machine.travel(datetime.now(UTC), tick=False) as clock:

        def run_task(after_sec=0):
            clock.shift(after_sec)
            with app.app_context():
                send_due_reports.run()

        yield run_task
