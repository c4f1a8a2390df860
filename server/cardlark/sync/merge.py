"""Conflict resolution between a stored record and the upserts that a device sends for it."""

from cardlark.sync.changes import Change


def resolve_upserts(
    stored: Change | None, upserts: list[Change], *, is_append_only: bool, now: str
) -> Change | None:
    """Return the record to write under a new revision, or None if nothing needs writing.

    `upserts` are one record's changes in request order. A losing write returns the stored record:
    its new revision makes the device pull the winner.
    """
    merged = stored
    for upsert in upserts:
        clamped: Change = upsert if upsert["updatedAt"] <= now else {**upsert, "updatedAt": now}
        if merged is None:
            merged = clamped
        elif not is_append_only:
            merged = _merge_edit(merged, clamped)

    if stored is not None and merged is not None and _is_replay(stored, merged, upserts[-1], now):
        return None
    return merged


def _merge_edit(stored: Change, incoming: Change) -> Change:
    """The last write wins and a tie goes to `incoming`, but the first archivedAt always stays."""
    winner = incoming if incoming["updatedAt"] >= stored["updatedAt"] else stored
    archived_at = stored["payload"].get("archivedAt") or incoming["payload"].get("archivedAt")
    if archived_at is None:
        return winner
    return {**winner, "payload": {**winner["payload"], "archivedAt": archived_at}}


def _is_replay(stored: Change, merged: Change, last_upsert: Change, now: str) -> bool:
    """Whether the server and the device already hold the same record.

    A future time was clamped on its first arrival, so it cannot equal the stored one.
    """
    has_same_time = merged["updatedAt"] == stored["updatedAt"] == last_upsert["updatedAt"]
    has_same_payload = merged["payload"] == stored["payload"] == last_upsert["payload"]
    return has_same_payload and (has_same_time or last_upsert["updatedAt"] > now)
