import json

import pytest

from dev.factories import CRITERIA, build_deletion, build_upsert
from tests.helpers import get_error_code, get_statuses, pull_entity, push


def get_refused_fields(result):
    assert (result["status"], result["error"]["code"]) == (422, "validation_failed")
    return list(result["error"]["fields"])


@pytest.mark.parametrize(
    ("entity", "fields", "expected_field"),
    [
        ("child", {"firstName": "x" * 41}, "firstName"),
        ("child", {"firstName": "a\0b"}, "firstName"),
        ("child", {"firstName": "\ud83d"}, "firstName"),
        ("child", {"reportRecipients": ["nobody"]}, "reportRecipients.0"),
        ("child", {"reportRecipients": ["\ud83d@example.com"]}, "reportRecipients.0"),
        ("child", {"reportRecipients": ["a@example.com"] * 6}, "reportRecipients"),
        ("child", {"criteria": {**CRITERIA, "acquiredPct": 49}}, "criteria.acquiredPct"),
        ("child", {"schedule": {"type": "FI", "value": 3}}, "schedule.FI.value"),
        ("card", {"bgColor": "red"}, "bgColor"),
        ("card", {"bgColor": "#FFFFFF\n"}, "bgColor"),
        ("card", {"imageKey": "../other"}, "imageKey"),
        ("card", {"sortOrder": 2**63}, "sortOrder"),
        ("session", {"cardIds": []}, "cardIds"),
        ("graphConfig", {"range": "14d"}, "range"),
        ("trial", {"result": "maybe"}, "result"),
        ("trial", {"isCorrection": "true"}, "isCorrection"),
        ("trial", {"at": "9999-12-31T23:59:59.000-10:00"}, "at"),
        ("trial", {"at": "0001-01-01T00:00:00.000+10:00"}, "at"),
        ("trial", {"at": "2025-03-10T09:30:00"}, "at"),
        ("trial", {"localDate": "2025-02-30"}, "localDate"),
        ("trial", {"utcOffsetMin": float("nan")}, "utcOffsetMin"),
        ("trial", {"cardId": "{}"}, "cardId"),
        ("trial", {"accountId": "other"}, "accountId"),
        ("abcEvent", {"intensity": 4}, "intensity"),
    ],
    ids=ascii,
)
def test_invalid_field_refuses_only_its_own_change(client, child, entity, fields, expected_field):
    valid_trial = build_upsert("trial")

    refused, accepted = push(client, build_upsert(entity, **fields), valid_trial)

    assert get_refused_fields(refused) == [expected_field]
    assert accepted["status"] == 200
    assert pull_entity(client, "trial") == [valid_trial]


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"entity": "invoice"}, "entity"),
        ({"entity": ["trial"]}, "entity"),
        ({"entity": "reportSend"}, "op"),
        ({"op": "merge"}, "op"),
        ({"id": "\ud83d"}, "id"),
        ({"updatedAt": 0}, "updatedAt"),
        ({"payload": None}, "payload"),
    ],
    ids=ascii,
)
def test_invalid_envelope_is_refused_by_field(client, overrides, expected_field):
    [result] = push(client, {**build_upsert("child"), **overrides})

    assert get_refused_fields(result) == [expected_field]


def test_field_name_with_a_lone_surrogate_is_refused(client):
    assert get_statuses(push(client, build_upsert("child", **{"\ud83d": 1}))) == [422]


def test_many_unknown_fields_are_counted_instead_of_listed(client):
    [result] = push(client, build_upsert("child", **{f"field{index}": 0 for index in range(51)}))

    assert result["error"]["fields"] == {"change": ["Has 51 invalid fields."]}


def test_long_list_reports_only_its_first_invalid_item(client):
    [result] = push(client, build_upsert("session", cardIds=[0] * 1000))

    assert get_refused_fields(result) == ["cardIds.0"]


def test_item_that_is_not_an_object_gets_a_result(client):
    [result] = push(client, 5)

    assert (result["entity"], result["id"], get_refused_fields(result)) == (None, None, ["change"])


@pytest.mark.parametrize("entity", ["skill", "card", "quickFillItem"])
def test_archivable_entity_cannot_be_deleted(client, entity):
    assert get_refused_fields(push(client, build_deletion(build_upsert(entity)))[0]) == ["op"]


def test_child_deletion_must_name_itself(client, child):
    deletion = {**build_deletion(child), "id": "77777777-7777-4777-8777-777777777777"}

    assert get_refused_fields(push(client, deletion)[0]) == ["childId"]


@pytest.mark.parametrize(
    ("body", "expected_error"),
    [
        (b"", (400, "invalid_json")),
        (b'{"changes": [', (400, "invalid_json")),
        (b"\xff\xfe\xfd", (400, "invalid_json")),
        (b"[" * 100_000, (400, "invalid_json")),
        (b"9" * 100_000, (400, "invalid_json")),
        (b"[]", (422, "validation_failed")),
        (b'{"changes": {}}', (422, "validation_failed")),
        (json.dumps({"changes": [{}] * 2001}), (413, "payload_too_large")),
        (b" " * (8 * 1024 * 1024 + 1), (413, "payload_too_large")),
    ],
    ids=lambda value: repr(value)[:24],
)
def test_malformed_or_oversized_body_is_refused(client, body, expected_error):
    response = client.post("/sync", data=body, content_type="application/json")

    assert get_error_code(response) == expected_error


def test_body_of_another_content_type_is_refused(client):
    assert get_error_code(client.post("/sync", data="a=b")) == (415, "unsupported_media_type")


@pytest.mark.parametrize("since", ["-1", "abc", "1.5", "9" * 30])
def test_invalid_cursor_is_refused_by_field(client, since):
    response = client.get("/sync", query_string={"since": since})

    assert (response.status_code, list(response.json["error"]["fields"])) == (422, ["since"])
