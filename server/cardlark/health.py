from marshmallow import Schema, fields
from sqlalchemy import select

from cardlark.api import Blueprint
from cardlark.database import db

blueprint = Blueprint("health", __name__)


class HealthSchema(Schema):
    status = fields.String(required=True)


@blueprint.get("/health")
@blueprint.response(200, HealthSchema)
def get_health() -> dict[str, str]:
    """Report whether the API can reach its database."""
    db.session.execute(select(1))
    return {"status": "ok"}
