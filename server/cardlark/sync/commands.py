import click
from flask.cli import with_appcontext
from sqlalchemy import func, update

from cardlark.auth.models import Account
from cardlark.database import db


@click.command("rotate-epoch")
@with_appcontext
def rotate_epoch() -> None:
    """Make every device resend its records. Run it after a restore, before the API starts."""
    db.session.execute(update(Account).values(epoch=func.gen_random_uuid()))
    db.session.commit()
    click.echo("Every account has a new epoch.")
