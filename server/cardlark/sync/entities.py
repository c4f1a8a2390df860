"""The synced entities, in the order in which they are written and returned: owners first."""

from dataclasses import dataclass

from cardlark.sync import models, payloads
from cardlark.sync.payloads import DatedDeletionPayload, UndatedDeletionPayload


@dataclass(frozen=True)
class Entity:
    name: str
    model: type[models.Record]
    payload_type: type
    # None for an entity that is archived instead of deleted.
    deletion_type: type | None = None
    is_server_owned: bool = False
    # The share of a pull page that one record takes, which bounds the page's size in bytes.
    page_weight: int = 1

    @property
    def is_append_only(self) -> bool:
        return issubclass(self.model, models.Event)


ENTITIES = {
    entity.name: entity
    for entity in [
        Entity("child", models.Child, payloads.ChildPayload, UndatedDeletionPayload),
        Entity("skill", models.Skill, payloads.SkillPayload),
        Entity("card", models.Card, payloads.CardPayload),
        Entity("image", models.Image, payloads.ImagePayload, UndatedDeletionPayload),
        Entity("quickFillItem", models.QuickFillItem, payloads.QuickFillItemPayload),
        Entity(
            "graphConfig", models.GraphConfig, payloads.GraphConfigPayload, UndatedDeletionPayload
        ),
        Entity(
            "graphAnnotation",
            models.GraphAnnotation,
            payloads.GraphAnnotationPayload,
            UndatedDeletionPayload,
        ),
        Entity(
            "session", models.Session, payloads.SessionPayload, DatedDeletionPayload, page_weight=10
        ),
        Entity("trial", models.Trial, payloads.TrialPayload, DatedDeletionPayload),
        Entity(
            "reinforcementEvent",
            models.ReinforcementEvent,
            payloads.ReinforcementEventPayload,
            DatedDeletionPayload,
        ),
        Entity("abcEvent", models.AbcEvent, payloads.AbcEventPayload, DatedDeletionPayload),
        Entity(
            "statusChange", models.StatusChange, payloads.StatusChangePayload, DatedDeletionPayload
        ),
        Entity("reportSend", models.ReportSend, payloads.ReportSendPayload, is_server_owned=True),
    ]
}
