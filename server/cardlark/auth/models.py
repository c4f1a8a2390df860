from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from cardlark.database import Base


class Account(Base):
    __tablename__ = "account"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    email: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    # The highest revision of the account's records, incremented under this row's lock.
    revision: Mapped[int] = mapped_column(BigInteger, server_default="0")
    # Changes when the database is restored from a backup, which makes devices resend everything.
    epoch: Mapped[UUID] = mapped_column(server_default=func.gen_random_uuid())


class DeletedAccount(Base):
    """The id of a deleted account, kept so that it is never assigned again."""

    __tablename__ = "deleted_account"

    id: Mapped[UUID] = mapped_column(primary_key=True)


class AccessToken(Base):
    """An issued token's `jti` claim. A token without a row is revoked."""

    __tablename__ = "access_token"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    account_id: Mapped[UUID] = mapped_column(
        ForeignKey("account.id", ondelete="CASCADE"), index=True
    )
    expires_at: Mapped[datetime]


class SignInCode(Base):
    """An email address's latest code and its count of wrong attempts."""

    __tablename__ = "sign_in_code"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[bytes]
    expires_at: Mapped[datetime]
    failed_attempt_count: Mapped[int] = mapped_column(server_default="0")
    locked_until: Mapped[datetime | None]
