"""Create the sync tables"""

from typing import Any

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0002"
down_revision = "0001"

TIMESTAMP = sa.DateTime(timezone=True)
CARD_STATUSES = "not_started in_training acquired mastered"


def build_required(name: str, column_type: Any) -> sa.Column[Any]:
    return sa.Column(name, column_type, nullable=False)


def build_enum(name: str, allowed_values: str) -> sa.Column[Any]:
    enum_type = sa.Enum(
        *allowed_values.split(), name=name, native_enum=False, create_constraint=True
    )
    return build_required(name, enum_type)


def create_record_table(name: str, *columns: Any, is_owned_by_child: bool = True) -> None:
    owner_items = (
        [
            build_required("child_id", sa.Uuid),
            sa.ForeignKeyConstraint(
                ["account_id", "child_id"], ["child.account_id", "child.id"], ondelete="CASCADE"
            ),
        ]
        if is_owned_by_child
        else [sa.ForeignKeyConstraint(["account_id"], ["account.id"], ondelete="CASCADE")]
    )
    op.create_table(
        name,
        sa.Column("account_id", sa.Uuid, primary_key=True),
        sa.Column("id", sa.Uuid, primary_key=True),
        build_required("revision", sa.BigInteger),
        build_required("updated_at", TIMESTAMP),
        *owner_items,
        *columns,
    )
    op.create_index(f"ix_{name}_account_id_revision", name, ["account_id", "revision"])


def create_event_table(name: str, *columns: Any) -> None:
    create_record_table(
        name,
        build_required("at", TIMESTAMP),
        build_required("local_date", sa.Date),
        build_required("utc_offset_min", sa.SmallInteger),
        *columns,
    )


def upgrade() -> None:
    create_record_table(
        "child",
        build_required("first_name", sa.Text),
        sa.Column("birth_year", sa.SmallInteger),
        sa.Column("photo_key", sa.Text),
        build_required("criteria", JSONB),
        build_required("schedule", JSONB),
        build_required("report_recipients", sa.ARRAY(sa.Text)),
        build_required("created_at", TIMESTAMP),
        is_owned_by_child=False,
    )
    create_record_table(
        "skill",
        build_required("name", sa.Text),
        build_required("domain", sa.Text),
        sa.Column("description", sa.Text),
        sa.Column("criteria_override", JSONB),
        sa.Column("source_library_id", sa.Text),
        build_required("sort_order", sa.BigInteger),
        build_enum("presentation", "picture choice match instruction"),
        build_required("choice_count", sa.SmallInteger),
        sa.Column("archived_at", TIMESTAMP),
    )
    create_record_table(
        "card",
        build_required("skill_id", sa.Uuid),
        build_required("sd_text", sa.Text),
        sa.Column("target_response", sa.Text),
        sa.Column("display_text", sa.Text),
        sa.Column("image_key", sa.Text),
        build_required("extra_image_keys", sa.ARRAY(sa.Text)),
        build_required("bg_color", sa.Text),
        build_required("text_color", sa.Text),
        build_enum("status", CARD_STATUSES),
        build_enum("status_set_by", "auto manual"),
        sa.Column("status_changed_at", TIMESTAMP),
        sa.Column("reopened_at", TIMESTAMP),
        build_required("sort_order", sa.BigInteger),
        sa.Column("archived_at", TIMESTAMP),
    )
    create_record_table(
        "image",
        sa.Column("storage_key", sa.Text),
        build_enum("source", "camera photos web"),
        sa.Column("source_url", sa.Text),
        build_required("width", sa.Integer),
        build_required("height", sa.Integer),
    )
    create_record_table(
        "session",
        build_enum("type", "teaching baseline maintenance"),
        build_required("started_at", TIMESTAMP),
        sa.Column("ended_at", TIMESTAMP),
        build_required("local_date", sa.Date),
        build_required("utc_offset_min", sa.SmallInteger),
        sa.Column("instructor_name", sa.Text),
        sa.Column("notes", sa.Text),
        build_required("pause_intervals", JSONB),
        build_required("device_id", sa.Text),
        build_required("card_ids", sa.ARRAY(sa.Uuid)),
        build_enum("card_order", "random sequential"),
        build_required("is_error_correction_enabled", sa.Boolean),
        build_required("schedule", JSONB),
    )
    create_record_table(
        "quick_fill_item",
        build_enum("list", "antecedent behavior consequence reinforcer"),
        build_required("text", sa.Text),
        build_required("use_count", sa.BigInteger),
        sa.Column("archived_at", TIMESTAMP),
        is_owned_by_child=False,
    )
    create_record_table(
        "graph_config",
        build_enum("target_type", "skill card behavior"),
        sa.Column("target_id", sa.Text),
        build_enum(
            "metric",
            "percent_correct percent_independent trial_count behavior_frequency"
            " cumulative_mastered prompt_levels",
        ),
        build_required("range", sa.Text),
        build_enum("chart_type", "line bar"),
        build_required("created_at", TIMESTAMP),
    )
    create_record_table(
        "graph_annotation",
        sa.Column("skill_id", sa.Uuid),
        build_required("date", sa.Date),
        build_required("label", sa.Text),
        build_enum("type", "phase event"),
    )
    create_event_table(
        "trial",
        build_required("session_id", sa.Uuid),
        build_required("card_id", sa.Uuid),
        build_enum("result", "correct incorrect no_response"),
        build_enum("prompt", "independent gestural verbal model partial_physical full_physical"),
        build_required("is_correction", sa.Boolean),
        sa.Column("selected_index", sa.SmallInteger),
        sa.Column("target_index", sa.SmallInteger),
        sa.Column("choice_count", sa.SmallInteger),
        sa.Column("replaces_trial_id", sa.Uuid),
    )
    create_event_table(
        "reinforcement_event",
        build_required("session_id", sa.Uuid),
        sa.Column("trial_id", sa.Uuid),
        build_required("reinforcer", sa.Text),
    )
    create_event_table(
        "abc_event",
        sa.Column("session_id", sa.Uuid),
        build_required("antecedent", sa.Text),
        build_required("behavior", sa.Text),
        build_required("consequence", sa.Text),
        sa.Column("duration_sec", sa.Integer),
        build_required("intensity", sa.SmallInteger),
    )
    create_event_table(
        "status_change",
        build_required("card_id", sa.Uuid),
        sa.Column("session_id", sa.Uuid),
        build_enum("from_status", CARD_STATUSES),
        build_enum("to_status", CARD_STATUSES),
        build_enum("set_by", "auto manual"),
    )
    create_record_table(
        "report_send",
        build_required("date", sa.Date),
        build_enum("status", "pending sent failed"),
        build_required("attempts", sa.Integer),
        sa.Column("last_error", sa.Text),
        build_required("recipient_count", sa.Integer),
        build_required("sent_count", sa.Integer),
        build_required("created_at", TIMESTAMP),
    )
    create_record_table(
        "tombstone",
        sa.Column("entity", sa.Text, primary_key=True),
        build_required("child_id", sa.Uuid),
        sa.Column("local_date", sa.Date),
        is_owned_by_child=False,
    )


def downgrade() -> None:
    op.execute(
        "DROP TABLE tombstone, report_send, status_change, abc_event, reinforcement_event, trial,"
        " graph_annotation, graph_config, quick_fill_item, session, image, card, skill, child"
    )
