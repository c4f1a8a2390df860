"""Valid sync changes for tests and benchmarks. Keyword arguments override payload fields."""

from typing import Any
from uuid import uuid4

CHILD_ID = "11111111-1111-4111-8111-111111111111"
SKILL_ID = "22222222-2222-4222-8222-222222222222"
CARD_ID = "33333333-3333-4333-8333-333333333333"
SESSION_ID = "44444444-4444-4444-8444-444444444444"
TIMESTAMP = "2025-03-10T09:30:00.000Z"
LOCAL_DATE = "2025-03-10"

CRITERIA = {
    "acquiredPct": 80,
    "acquiredSessions": 2,
    "masteredPct": 90,
    "masteredSessions": 3,
    "minTrialsPerSession": 3,
    "requireIndependent": True,
    "requireDifferentDays": False,
}
EVENT_FIELDS = {
    "childId": CHILD_ID,
    "sessionId": SESSION_ID,
    "at": TIMESTAMP,
    "localDate": LOCAL_DATE,
    "utcOffsetMin": -300,
}

DEFAULT_PAYLOADS: dict[str, dict[str, Any]] = {
    "child": {
        "firstName": "Zoë",
        "birthYear": 2021,
        "photoKey": None,
        "criteria": CRITERIA,
        "schedule": {"type": "CRF", "value": 1},
        "reportRecipients": ["supervisor@example.com"],
        "createdAt": TIMESTAMP,
    },
    "skill": {
        "childId": CHILD_ID,
        "name": "Farm animals",
        "domain": "Naming",
        "description": None,
        "criteriaOverride": None,
        "sourceLibraryId": "naming-farm-animals",
        "sortOrder": 0,
        "presentation": "picture",
        "choiceCount": 3,
        "archivedAt": None,
    },
    "card": {
        "childId": CHILD_ID,
        "skillId": SKILL_ID,
        "sdText": "What is it?",
        "targetResponse": "Cow",
        "displayText": None,
        "imageKey": "library:cow_photo",
        "extraImageKeys": ["library:cow_noto"],
        "bgColor": "#FFFFFF",
        "textColor": "#1F2433",
        "status": "in_training",
        "statusSetBy": "auto",
        "statusChangedAt": TIMESTAMP,
        "reopenedAt": None,
        "sortOrder": 0,
        "archivedAt": None,
    },
    "image": {
        "childId": CHILD_ID,
        "storageKey": None,
        "source": "camera",
        "sourceUrl": None,
        "width": 1600,
        "height": 1200,
    },
    "quickFillItem": {"list": "reinforcer", "text": "Bubbles", "useCount": 1, "archivedAt": None},
    "graphConfig": {
        "childId": CHILD_ID,
        "targetType": "skill",
        "targetId": SKILL_ID,
        "metric": "percent_correct",
        "range": "7d",
        "chartType": "line",
        "createdAt": TIMESTAMP,
    },
    "graphAnnotation": {
        "childId": CHILD_ID,
        "skillId": None,
        "date": LOCAL_DATE,
        "label": "New school",
        "type": "event",
    },
    "session": {
        "childId": CHILD_ID,
        "type": "teaching",
        "startedAt": TIMESTAMP,
        "endedAt": None,
        "localDate": LOCAL_DATE,
        "utcOffsetMin": -300,
        "instructorName": "Sam",
        "notes": None,
        "pauseIntervals": [{"startedAt": TIMESTAMP, "endedAt": None}],
        "deviceId": "55555555-5555-4555-8555-555555555555",
        "cardIds": [CARD_ID],
        "cardOrder": "random",
        "isErrorCorrectionEnabled": False,
        "schedule": {"type": "FR", "value": 3},
    },
    "trial": {
        **EVENT_FIELDS,
        "cardId": CARD_ID,
        "result": "correct",
        "prompt": "independent",
        "isCorrection": False,
        "selectedIndex": None,
        "targetIndex": None,
        "choiceCount": None,
        "replacesTrialId": None,
    },
    "reinforcementEvent": {**EVENT_FIELDS, "trialId": None, "reinforcer": "Bubbles"},
    "abcEvent": {
        **EVENT_FIELDS,
        "antecedent": "Demand placed",
        "behavior": "Left the table",
        "consequence": "",
        "durationSec": 30,
        "intensity": 1,
    },
    "statusChange": {
        **EVENT_FIELDS,
        "cardId": CARD_ID,
        "fromStatus": "not_started",
        "toStatus": "in_training",
        "setBy": "auto",
    },
}
DEFAULT_IDS = {"child": CHILD_ID, "skill": SKILL_ID, "card": CARD_ID, "session": SESSION_ID}


def build_upsert(
    entity: str, record_id: str | None = None, updated_at: str = TIMESTAMP, **fields: Any
) -> dict[str, Any]:
    """Build an upsert. Its id defaults to the one that other payloads refer to, or to a new one."""
    return {
        "entity": entity,
        "id": record_id or DEFAULT_IDS.get(entity) or str(uuid4()),
        "op": "upsert",
        "payload": {**DEFAULT_PAYLOADS[entity], **fields},
        "updatedAt": updated_at,
    }


def build_deletion(upsert: dict[str, Any]) -> dict[str, Any]:
    payload = {
        "childId": upsert["payload"].get("childId", upsert["id"]),
        "localDate": upsert["payload"].get("localDate"),
    }
    return {**upsert, "op": "delete", "payload": payload}


REPORT_ID = "66666666-6666-4666-8666-666666666666"
CARD_LABELS = {
    "cardId": CARD_ID,
    "cardLabel": "Cow",
    "skillId": SKILL_ID,
    "skillName": "Farm animals",
}
DEFAULT_REPORT_EVENTS: dict[str, dict[str, Any]] = {
    "session": {"type": "teaching", "endedAt": None, "instructorName": None, "notes": None},
    "trial": {
        **CARD_LABELS,
        "sessionId": SESSION_ID,
        "result": "correct",
        "prompt": "independent",
        "isCorrection": False,
    },
    "reinforcementEvent": {"reinforcer": "Bubbles"},
    "abcEvent": {
        "antecedent": "Demand placed",
        "behavior": "Left the table",
        "consequence": "",
        "durationSec": 30,
        "intensity": 1,
    },
    "statusChange": {
        **CARD_LABELS,
        "fromStatus": "in_training",
        "toStatus": "acquired",
        "setBy": "auto",
    },
}


def build_report_event(entity: str, **fields: Any) -> dict[str, Any]:
    time_fields = {"at": TIMESTAMP, "utcOffsetMin": -300}
    return {"entity": entity, **time_fields, **DEFAULT_REPORT_EVENTS[entity], **fields}


def build_report_request(**fields: Any) -> dict[str, Any]:
    """Build the body of POST /reports/send."""
    events = [build_report_event("trial")]
    return {"id": REPORT_ID, "childId": CHILD_ID, "date": LOCAL_DATE, "events": events, **fields}
