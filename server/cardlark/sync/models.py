"""One table per synced entity, and one for tombstones.

Foreign keys reach only the account and the child, so a trial is never refused because its card was.
"""

import datetime as dt
from typing import Any, get_args
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    BigInteger,
    Enum,
    ForeignKeyConstraint,
    Index,
    SmallInteger,
    Text,
    Uuid,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, declared_attr, mapped_column

from cardlark.database import Base
from cardlark.sync import values


def map_enum_column(name: str, literal_type: Any) -> Mapped[Any]:
    """Map a text column with a check constraint that allows the values of `literal_type`."""
    return mapped_column(
        Enum(*get_args(literal_type), name=name, native_enum=False, create_constraint=True)
    )


class Record(Base):
    __abstract__ = True

    account_id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-2)
    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-2)
    revision: Mapped[int] = mapped_column(BigInteger, sort_order=-2)
    updated_at: Mapped[dt.datetime] = mapped_column(sort_order=-2)

    @declared_attr.directive
    def __table_args__(cls) -> tuple[Any, ...]:  # noqa: N805
        return (
            ForeignKeyConstraint(["account_id"], ["account.id"], ondelete="CASCADE"),
            Index(None, "account_id", "revision"),
        )


class ChildRecord(Record):
    """A record that is erased with its child, and through the child with its account."""

    __abstract__ = True

    child_id: Mapped[UUID] = mapped_column(sort_order=-1)

    @declared_attr.directive
    def __table_args__(cls) -> tuple[Any, ...]:  # noqa: N805
        return (
            ForeignKeyConstraint(
                ["account_id", "child_id"], ["child.account_id", "child.id"], ondelete="CASCADE"
            ),
            Index(None, "account_id", "revision"),
        )


class Event(ChildRecord):
    __abstract__ = True

    at: Mapped[dt.datetime] = mapped_column(sort_order=-1)
    local_date: Mapped[dt.date] = mapped_column(sort_order=-1)
    utc_offset_min: Mapped[int] = mapped_column(SmallInteger, sort_order=-1)


class Child(Record):
    __tablename__ = "child"

    first_name: Mapped[str]
    birth_year: Mapped[int | None] = mapped_column(SmallInteger)
    photo_key: Mapped[str | None]
    criteria: Mapped[values.Criteria] = mapped_column(JSONB)
    schedule: Mapped[values.Schedule] = mapped_column(JSONB)
    report_recipients: Mapped[list[str]] = mapped_column(ARRAY(Text))
    created_at: Mapped[dt.datetime]


class Skill(ChildRecord):
    __tablename__ = "skill"

    name: Mapped[str]
    domain: Mapped[str]
    description: Mapped[str | None]
    criteria_override: Mapped[values.Criteria | None] = mapped_column(JSONB)
    source_library_id: Mapped[str | None]
    sort_order: Mapped[int] = mapped_column(BigInteger)
    presentation: Mapped[str] = map_enum_column("presentation", values.Presentation)
    choice_count: Mapped[int] = mapped_column(SmallInteger)
    archived_at: Mapped[dt.datetime | None]


class Card(ChildRecord):
    __tablename__ = "card"

    skill_id: Mapped[UUID]
    sd_text: Mapped[str]
    target_response: Mapped[str | None]
    display_text: Mapped[str | None]
    image_key: Mapped[str | None]
    extra_image_keys: Mapped[list[str]] = mapped_column(ARRAY(Text))
    bg_color: Mapped[str]
    text_color: Mapped[str]
    status: Mapped[str] = map_enum_column("status", values.CardStatus)
    status_set_by: Mapped[str] = map_enum_column("status_set_by", values.StatusSetBy)
    status_changed_at: Mapped[dt.datetime | None]
    reopened_at: Mapped[dt.datetime | None]
    sort_order: Mapped[int] = mapped_column(BigInteger)
    archived_at: Mapped[dt.datetime | None]


class Image(ChildRecord):
    __tablename__ = "image"

    storage_key: Mapped[str | None]
    source: Mapped[str] = map_enum_column("source", values.ImageSource)
    source_url: Mapped[str | None]
    width: Mapped[int]
    height: Mapped[int]


class Session(ChildRecord):
    __tablename__ = "session"

    type: Mapped[str] = map_enum_column("type", values.SessionType)
    started_at: Mapped[dt.datetime]
    ended_at: Mapped[dt.datetime | None]
    local_date: Mapped[dt.date]
    utc_offset_min: Mapped[int] = mapped_column(SmallInteger)
    instructor_name: Mapped[str | None]
    notes: Mapped[str | None]
    pause_intervals: Mapped[list[values.PauseInterval]] = mapped_column(JSONB)
    device_id: Mapped[str]
    card_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    card_order: Mapped[str] = map_enum_column("card_order", values.CardOrder)
    is_error_correction_enabled: Mapped[bool]
    schedule: Mapped[values.Schedule] = mapped_column(JSONB)


class QuickFillItem(Record):
    __tablename__ = "quick_fill_item"

    list: Mapped[str] = map_enum_column("list", values.QuickFillList)
    text: Mapped[str]
    use_count: Mapped[int] = mapped_column(BigInteger)
    archived_at: Mapped[dt.datetime | None]


class GraphConfig(ChildRecord):
    __tablename__ = "graph_config"

    target_type: Mapped[str] = map_enum_column("target_type", values.GraphTargetType)
    target_id: Mapped[str | None]
    metric: Mapped[str] = map_enum_column("metric", values.GraphMetric)
    range: Mapped[str]
    chart_type: Mapped[str] = map_enum_column("chart_type", values.ChartType)
    created_at: Mapped[dt.datetime]


class GraphAnnotation(ChildRecord):
    __tablename__ = "graph_annotation"

    skill_id: Mapped[UUID | None]
    date: Mapped[dt.date]
    label: Mapped[str]
    type: Mapped[str] = map_enum_column("type", values.AnnotationType)


class Trial(Event):
    __tablename__ = "trial"

    session_id: Mapped[UUID]
    card_id: Mapped[UUID]
    result: Mapped[str] = map_enum_column("result", values.TrialResult)
    prompt: Mapped[str] = map_enum_column("prompt", values.PromptLevel)
    is_correction: Mapped[bool]
    selected_index: Mapped[int | None] = mapped_column(SmallInteger)
    target_index: Mapped[int | None] = mapped_column(SmallInteger)
    choice_count: Mapped[int | None] = mapped_column(SmallInteger)
    replaces_trial_id: Mapped[UUID | None]


class ReinforcementEvent(Event):
    __tablename__ = "reinforcement_event"

    session_id: Mapped[UUID]
    trial_id: Mapped[UUID | None]
    reinforcer: Mapped[str]


class AbcEvent(Event):
    __tablename__ = "abc_event"

    session_id: Mapped[UUID | None]
    antecedent: Mapped[str]
    behavior: Mapped[str]
    consequence: Mapped[str]
    duration_sec: Mapped[int | None]
    intensity: Mapped[int] = mapped_column(SmallInteger)


class StatusChange(Event):
    __tablename__ = "status_change"

    card_id: Mapped[UUID]
    session_id: Mapped[UUID | None]
    from_status: Mapped[str] = map_enum_column("from_status", values.CardStatus)
    to_status: Mapped[str] = map_enum_column("to_status", values.CardStatus)
    set_by: Mapped[str] = map_enum_column("set_by", values.StatusSetBy)


class ReportSend(ChildRecord):
    """Written only by the server, through cardlark.sync.server_records."""

    __tablename__ = "report_send"

    date: Mapped[dt.date]
    status: Mapped[str] = map_enum_column("status", values.ReportStatus)
    attempts: Mapped[int]
    last_error: Mapped[str | None]
    recipient_count: Mapped[int]
    sent_count: Mapped[int]
    created_at: Mapped[dt.datetime]


class Tombstone(Record):
    """A deletion. `child_id` has no foreign key, because a child's tombstone outlives the child."""

    __tablename__ = "tombstone"

    entity: Mapped[str] = mapped_column(primary_key=True)
    child_id: Mapped[UUID]
    local_date: Mapped[dt.date | None]
