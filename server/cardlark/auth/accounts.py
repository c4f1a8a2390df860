"""Account creation and deletion."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from cardlark.auth.hashing import compute_hmac
from cardlark.auth.models import Account, DeletedAccount, SignInCode
from cardlark.database import db
from cardlark.signals import account_deleted


def get_or_create_account(email: str) -> Account:
    account = db.session.scalar(select(Account).filter_by(email=email))
    if account is None:
        account = Account(id=_derive_account_id(email), email=email)
        db.session.add(account)
        db.session.flush()
    return account


def delete_account(account_id: UUID) -> None:
    """Erase the account and, through cascading foreign keys, everything that it owns."""
    email = db.session.scalar(delete(Account).filter_by(id=account_id).returning(Account.email))
    db.session.execute(delete(SignInCode).filter_by(email=email))
    db.session.execute(insert(DeletedAccount).values(id=account_id).on_conflict_do_nothing())
    db.session.commit()
    account_deleted.send(account_id)


def _derive_account_id(email: str) -> UUID:
    """Return the first id derived from `email` that no deleted account has had.

    Devices keep one store per account id. An account that is missing from a restored backup gets
    the same id again, so its devices resend their records. A deleted account's successor gets
    another id, so the deleted records stay deleted.
    """
    generation = 0
    while True:
        account_id = UUID(bytes=compute_hmac("account", email, str(generation))[:16], version=4)
        if db.session.get(DeletedAccount, account_id) is None:
            return account_id
        generation += 1
