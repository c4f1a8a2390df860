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
    skillName: values.SkillName


class ReportSession(ReportEvent):
    entity: Literal["session"]
    type: values.SessionType
    endedAt: Timestamp | None
    instructorName: values.InstructorName | None
    notes: values.SessionNotes | None


class ReportTrial(ReportCardEvent):
    entity: Literal["trial"]
    sessionId: Id
    result: values.TrialResult
    prompt: values.PromptLevel
    isCorrection: bool


class ReportReinforcementEvent(ReportEvent):
    entity: Literal["reinforcementEvent"]
    reinforcer: values.QuickFillText


class ReportAbcEvent(ReportEvent):
    entity: Literal["abcEvent"]
    antecedent: values.OptionalQuickFillText
    behavior: values.QuickFillText
    consequence: values.OptionalQuickFillText
    durationSec: values.DurationSec | None
    intensity: values.Intensity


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
