"""Run with `pytest fault_tests`. Needs redis-server, pg_dump and pg_restore on PATH."""

from contextlib import ExitStack

import pytest

from dev.api_client import ApiClient
from dev.deployment import Deployment
from dev.factories import build_upsert


@pytest.fixture
def deployment(tmp_path):
    with ExitStack() as stack:
        deployment = Deployment(stack, tmp_path)
        yield deployment
    print(deployment.log_path.read_text())  # pytest shows it when the test fails.


@pytest.fixture
def api(deployment):
    return deployment.start_api()


@pytest.fixture
def device(deployment, api):
    """A signed-in client whose account has one child."""
    client = ApiClient(api[0])
    client.sign_in(deployment.mailbox, "parent@example.com")
    client.push([build_upsert("child")])
    return client
