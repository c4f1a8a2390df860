import pytest

from dev.factories import build_upsert
from tests.helpers import push


@pytest.fixture
def child(client):
    """The upsert of a stored child, the one that the factories' payloads belong to."""
    change = build_upsert("child")
    push(client, change)
    return change
