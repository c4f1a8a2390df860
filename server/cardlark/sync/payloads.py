"""The payload of each entity in docs/data-model.md. A field's column is its name in snake case."""

from typing import Annotated

from pydantic import Field

from cardlark.sync import values
from cardlark.sync.values import Date, Id, ImageKey, StrictObject, Timestamp, limit_text


class ChildPayload(StrictObject):
    firstName: Annotated[str, limit_text(1, 40)]
    birthYear: Annotated[int, Field(ge=1900, le=2100)] | None
    photoKey: ImageKey | None
    criteria: values.Criteria
    schedule: values.Schedule
    reportRecipients: Annotated[list[values.Email], Field(max_length=5)]
    createdAt: Timestamp


class SkillPayload(StrictObject):
    childId: Id
    name: values.SkillName
    domain: Annotated[str, limit_text(1, 60)]
    description: Annotated[str, limit_text(0, 1000)] | None
    criteriaOverride: values.Criteria | None
    sourceLibraryId: Annotated[str, limit_text(0, 100)] | None
    sortOrder: values.SortOrder
    presentation: values.Presentation
    choiceCount: values.ChoiceCount
    archivedAt: Timestamp | None


class CardPayload(StrictObject):
    childId: Id
    skillId: Id
    sdText: Annotated[str, limit_text(1, 300)]
    targetResponse: Annotated[str, limit_text(0, 300)] | None
    displayText: Annotated[str, limit_text(0, 100)] | None
    imageKey: ImageKey | None
    extraImageKeys: Annotated[list[ImageKey], Field(max_length=11)]
    bgColor: values.Color
    textColor: values.Color
    status: values.CardStatus
    statusSetBy: values.StatusSetBy
    statusChangedAt: Timestamp | None
    reopenedAt: Timestamp | None
    sortOrder: values.SortOrder
    archivedAt: Timestamp | None


class ImagePayload(StrictObject):
    childId: Id
    storageKey: Annotated[str, limit_text(1, 200)] | None
    source: values.ImageSource
    sourceUrl: Annotated[str, limit_text(0, 2000)] | None
    width: values.PixelCount
    height: values.PixelCount


class SessionPayload(StrictObject):
    childId: Id
    type: values.SessionType
    startedAt: Timestamp
    endedAt: Timestamp | None
    localDate: Date
    utcOffsetMin: values.UtcOffset
    instructorName: values.InstructorName | None
    notes: values.SessionNotes | None
    pauseIntervals: Annotated[list[values.PauseInterval], Field(max_length=1000, fail_fast=True)]
    deviceId: Annotated[str, limit_text(1, 100)]
    cardIds: Annotated[list[Id], Field(min_length=1, max_length=1000, fail_fast=True)]
    cardOrder: values.CardOrder
    isErrorCorrectionEnabled: bool
    schedule: values.Schedule


class QuickFillItemPayload(StrictObject):
    list: values.QuickFillList
    text: values.QuickFillText
    useCount: values.Count
    archivedAt: Timestamp | None


class GraphConfigPayload(StrictObject):
    childId: Id
    targetType: values.GraphTargetType
    targetId: Annotated[str, limit_text(0, 200)] | None
    metric: values.GraphMetric
    range: values.GraphRange
    chartType: values.ChartType
    createdAt: Timestamp


class GraphAnnotationPayload(StrictObject):
    childId: Id
    skillId: Id | None
    date: Date
    label: Annotated[str, limit_text(1, 60)]
    type: values.AnnotationType


class EventPayload(StrictObject):
    childId: Id
    at: Timestamp
    localDate: Date
    utcOffsetMin: values.UtcOffset


class TrialPayload(EventPayload):
    sessionId: Id
    cardId: Id
    result: values.TrialResult
    prompt: values.PromptLevel
    isCorrection: bool
    selectedIndex: values.ChoiceIndex | None
    targetIndex: values.ChoiceIndex | None
    choiceCount: values.ChoiceCount | None
    replacesTrialId: Id | None


class ReinforcementEventPayload(EventPayload):
    sessionId: Id
    trialId: Id | None
    reinforcer: values.QuickFillText


class AbcEventPayload(EventPayload):
    sessionId: Id | None
    antecedent: values.OptionalQuickFillText
    behavior: values.QuickFillText
    consequence: values.OptionalQuickFillText
    durationSec: values.DurationSec | None
    intensity: values.Intensity


class StatusChangePayload(EventPayload):
    cardId: Id
    sessionId: Id | None
    fromStatus: values.CardStatus
    toStatus: values.CardStatus
    setBy: values.StatusSetBy


class ReportSendPayload(StrictObject):
    childId: Id
    date: Date
    status: values.ReportStatus
    attempts: values.Count
    lastError: str | None
    recipientCount: values.Count
    sentCount: values.Count
    createdAt: Timestamp


class DatedDeletionPayload(StrictObject):
    childId: Id
    localDate: Date


class UndatedDeletionPayload(StrictObject):
    childId: Id
    localDate: None
