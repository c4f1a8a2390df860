"""Create the report delivery table"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "report_delivery",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("events", postgresql.JSONB(), nullable=False),
        sa.Column("reached_recipients", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["account_id", "id"],
            ["report_send.account_id", "report_send.id"],
            name=op.f("fk_report_delivery_report_send"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("account_id", "id", name=op.f("pk_report_delivery")),
    )
    op.create_index(
        op.f("ix_report_delivery_next_attempt_at"), "report_delivery", ["next_attempt_at"]
    )


def downgrade() -> None:
    op.drop_table("report_delivery")
