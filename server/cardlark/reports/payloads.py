"""The body of POST /reports/send. Events carry their labels, so the email needs no other record."""

from typing import Annotated, Literal, NotRequired

from pydantic import Field

from cardlark.sync import values
from cardlark.sync.values import Date, Id, StrictObject, Timestamp, limit_text

MAX_EVENT_COUNT = 10_000


class ReportEvent(StrictObject):
    at: Timestamp
    utcOffsetMin: values.UtcOffset


class ReportCardEvent(ReportEvent):
    cardId: Id
    cardLabel: Annotated[str, limit_text(0, 300)]
    skillId: Id | None
    skillName: Annotated[str, limit_text(1, 80)]


class ReportSession(ReportEvent):
    entity: Literal["session"]
    type: values.SessionType
    endedAt: Timestamp | None
    instructorName: Annotated[str, limit_text(0, 80)] | None
    notes: Annotated[str, limit_text(0, 4000)] | None


class ReportTrial(ReportCardEvent):
    entity: Literal["trial"]
    sessionId: Id
    result: values.TrialResult
    prompt: values.PromptLevel
    isCorrection: bool


class ReportReinforcementEvent(ReportEvent):
    entity: Literal["reinforcementEvent"]
    reinforcer: Annotated[str, limit_text(1, 200)]


class ReportAbcEvent(ReportEvent):
    entity: Literal["abcEvent"]
    antecedent: Annotated[str, limit_text(0, 200)]
    behavior: Annotated[str, limit_text(1, 200)]
    consequence: Annotated[str, limit_text(0, 200)]
    durationSec: Annotated[int, Field(ge=0, le=86_400)] | None
    intensity: Annotated[int, Field(ge=1, le=3)]


class ReportStatusChange(ReportCardEvent):
    entity: Literal["statusChange"]
    fromStatus: values.CardStatus
    toStatus: values.CardStatus
    setBy: values.StatusSetBy


AnyReportEvent = Annotated[
    ReportSession | ReportTrial | ReportReinforcementEvent | ReportAbcEvent | ReportStatusChange,
    Field(discriminator="entity"),
]


class ReportRequest(StrictObject):
    id: NotRequired[Id]
    childId: Id
    date: Date
    events: Annotated[list[AnyReportEvent], Field(max_length=MAX_EVENT_COUNT, fail_fast=True)]
