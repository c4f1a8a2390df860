import pytest
import requests

from dev.factories import build_upsert


def build_trials(count):
    return [build_upsert("trial") for _ in range(count)]


def catch_error_response(call):
    """Return the status and error code of a call that must fail."""
    with pytest.raises(requests.HTTPError) as raised:
        call()
    response = raised.value.response
    return response.status_code, response.json()["error"]["code"]
