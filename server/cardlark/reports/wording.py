"""The email's text for each event."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from cardlark.reports.summary import Event

RESULTS = {"correct": "Correct", "incorrect": "Incorrect", "no_response": "No response"}
PROMPTS = {
    "independent": "Independent",
    "gestural": "Gestural prompt",
    "verbal": "Verbal prompt",
    "model": "Model prompt",
    "partial_physical": "Partial physical prompt",
    "full_physical": "Full physical prompt",
}
# Lowest first.
STATUSES = {
    "not_started": "not started",
    "in_training": "in training",
    "acquired": "acquired",
    "mastered": "mastered",
}
SESSION_TYPES = {
    "teaching": "Teaching session",
    "baseline": "Baseline session",
    "maintenance": "Maintenance check",
}
INTENSITIES = {1: "Mild", 2: "Moderate", 3: "Severe"}


@dataclass(frozen=True)
class EventLine:
    """`style` is a trial's result, or else the event's entity.

    `mark` is the same, except that a status change is a promotion, mastery or demotion.
    """

    time: str
    utc_offset: str
    style: str
    mark: str
    title: str
    detail: str
    notes: str | None


def describe_event(event: Event) -> EventLine:
    title, detail = _DESCRIBERS[event["entity"]](event)
    style = event.get("result") or event["entity"]
    return EventLine(
        time=_format_recorded_time(event["at"], event["utcOffsetMin"]),
        utc_offset=_format_utc_offset(event["utcOffsetMin"]),
        style=style,
        mark=_classify_status_change(event) if style == "statusChange" else style,
        title=title,
        detail=detail,
        notes=event.get("notes"),
    )


def format_count(count: int, noun: str) -> str:
    return f"{count:,} {noun}{'' if count == 1 else 's'}"


def _format_recorded_time(utc_timestamp: str, utc_offset_min: int) -> str:
    wall_clock = datetime.fromisoformat(utc_timestamp) + timedelta(minutes=utc_offset_min)
    return f"{wall_clock:%I:%M:%S %p}".removeprefix("0")


def _format_utc_offset(utc_offset_min: int) -> str:
    hours, minutes = divmod(abs(utc_offset_min), 60)
    return f"UTC{'-' if utc_offset_min < 0 else '+'}{hours:02}:{minutes:02}"


def _format_duration(duration_sec: int | None) -> str | None:
    if duration_sec is None:
        return None
    minutes, seconds = divmod(duration_sec, 60)
    if minutes == 0:
        return format_count(seconds, "second")
    return f"{minutes} min {seconds} sec" if seconds else format_count(minutes, "minute")


def _join_parts(*parts: str | None) -> str:
    """Join on one line, so that a line break in a user's text cannot pass for another event."""
    return " · ".join(" ".join(part.split()) for part in parts if part)


def _describe_session(event: Event) -> tuple[str, str]:
    ending = "In progress"
    if event["endedAt"]:
        ending = f"Until {_format_recorded_time(event['endedAt'], event['utcOffsetMin'])}"
    instructor = event["instructorName"] and f"With {event['instructorName']}"
    return SESSION_TYPES[event["type"]], _join_parts(ending, instructor)


def _describe_trial(event: Event) -> tuple[str, str]:
    correction = "Correction" if event["isCorrection"] else None
    return (
        _join_parts(event["cardLabel"], RESULTS[event["result"]]),
        _join_parts(event["skillName"], PROMPTS[event["prompt"]], correction),
    )


def _describe_reinforcement(event: Event) -> tuple[str, str]:
    return _join_parts(event["reinforcer"]), "Reinforcer"


def _describe_behavior(event: Event) -> tuple[str, str]:
    duration = _format_duration(event["durationSec"])
    before = event["antecedent"] and f"Before: {event['antecedent']}"
    after = event["consequence"] and f"After: {event['consequence']}"
    return (
        _join_parts(event["behavior"], duration, INTENSITIES[event["intensity"]]),
        _join_parts(before, after) or "Behavior",
    )


def _classify_status_change(event: Event) -> str:
    statuses = list(STATUSES)
    if statuses.index(event["toStatus"]) < statuses.index(event["fromStatus"]):
        return "demotion"
    return "mastery" if event["toStatus"] == "mastered" else "promotion"


def _describe_status_change(event: Event) -> tuple[str, str]:
    cause = "Set by hand" if event["setBy"] == "manual" else None
    verb = "moved back to" if _classify_status_change(event) == "demotion" else "is now"
    return (
        _join_parts(f"{event['cardLabel']} {verb} {STATUSES[event['toStatus']]}"),
        _join_parts(event["skillName"], f"Previously {STATUSES[event['fromStatus']]}", cause),
    )


_DESCRIBERS = {
    "session": _describe_session,
    "trial": _describe_trial,
    "reinforcementEvent": _describe_reinforcement,
    "abcEvent": _describe_behavior,
    "statusChange": _describe_status_change,
}
