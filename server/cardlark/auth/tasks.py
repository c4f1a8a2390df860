from datetime import UTC, datetime, timedelta

from celery import shared_task
from sqlalchemy import delete

from cardlark.auth.models import AccessToken, SignInCode
from cardlark.database import db

# An expired code's row also holds the count of wrong attempts and any lock.
EXPIRED_CODE_RETENTION = timedelta(days=1)


@shared_task
def delete_expired_credentials() -> None:
    now = datetime.now(UTC)
    db.session.execute(delete(AccessToken).where(AccessToken.expires_at < now))
    db.session.execute(
        delete(SignInCode).where(SignInCode.expires_at < now - EXPIRED_CODE_RETENTION)
    )
    db.session.commit()
