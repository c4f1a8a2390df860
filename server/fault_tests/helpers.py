import pytest
import requests

from dev.factories import build_upsert
from dev.processes import wait_until


def build_trials(count):
    return [build_upsert("trial") for _ in range(count)]


def catch_error_response(call):
    """Return the status and error code of a call that must fail."""
    with pytest.raises(requests.HTTPError) as raised:
        call()
    response = raised.value.response
    return response.status_code, response.json()["error"]["code"]


def wait_for_report_field(device, field, expected_value):
    """A pull omits a record that the worker rewrites meanwhile, and the next pull has it."""

    def has_expected_value():
        reports = device.pull_records("reportSend")
        return [report["payload"][field] for report in reports] == [expected_value]

    wait_until(has_expected_value, timeout_sec=120)
