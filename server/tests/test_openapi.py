"""Schemathesis: no generated request gets a 5xx or a response that openapi.json does not allow."""

import json

import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from cardlark.extensions import limiter
from dev.factories import DEFAULT_PAYLOADS, build_deletion, build_upsert
from dev.write_openapi import OPENAPI_PATH
from tests.helpers import push

CHECKS = [
    not_a_server_error,
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
]

schema = schemathesis.openapi.from_dict(json.loads(OPENAPI_PATH.read_text()))


def send_case(case, client):
    headers = {"Authorization": f"Bearer {client.token}", "Accept-Encoding": "identity"}
    return case.call(app=client.application, headers=headers)


# The excluded route would connect to generated hosts. Its own tests use a loopback server.
@schema.exclude(path="/media/from-url").parametrize()
@settings(max_examples=25, derandomize=True, deadline=None, suppress_health_check=list(HealthCheck))
def test_operation_conforms(client, case):
    limiter.reset()

    response = send_case(case, client)

    case.validate_response(response, checks=CHECKS)


def test_page_with_every_entity_conforms(client):
    push(client, *map(build_upsert, DEFAULT_PAYLOADS), build_deletion(build_upsert("trial")))
    case = schema["/sync"]["GET"].Case()

    response = send_case(case, client)

    assert len(response.json()["changes"]) == 13
    case.validate_response(response, checks=CHECKS)
