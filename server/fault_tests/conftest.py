"""Run with `pytest fault_tests`. Needs redis-server, pg_dump and pg_restore on PATH."""

from contextlib import ExitStack

import pytest

from dev.api_client import ApiClient
from dev.deployment import Deployment
from dev.factories import build_upsert


@pytest.fixture(scope="session")
def shared_bytecode_cache(tmp_path_factory):
    """Without a cache, each process that a test starts compiles every dependency again."""
    with pytest.MonkeyPatch.context() as patch:
        patch.delenv("PYTHONDONTWRITEBYTECODE", raising=False)
        patch.setenv("PYTHONPYCACHEPREFIX", str(tmp_path_factory.mktemp("bytecode")))
        yield


@pytest.fixture(scope="session")
def template_deployment(shared_bytecode_cache, tmp_path_factory):
    with ExitStack() as stack:
        yield Deployment(stack, tmp_path_factory.mktemp("template"))


@pytest.fixture
def deployment(template_deployment, tmp_path):
    with ExitStack() as stack:
        deployment = Deployment(stack, tmp_path, template_deployment)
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
