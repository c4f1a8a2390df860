from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKeyConstraint, Text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from cardlark.database import Base


class ReportDelivery(Base):
    """The part of an unsent ReportSend that devices do not pull. It is deleted once sent."""

    __tablename__ = "report_delivery"
    __table_args__ = (
        ForeignKeyConstraint(
            ["account_id", "id"], ["report_send.account_id", "report_send.id"], ondelete="CASCADE"
        ),
    )

    account_id: Mapped[UUID] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    events: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, deferred=True)
    reached_recipients: Mapped[list[str]] = mapped_column(ARRAY(Text))
    # The time of the next retry, or the end of a worker's lease. None once the report has failed.
    next_attempt_at: Mapped[datetime | None] = mapped_column(index=True)
