"""The merge's entry point, and the merges of boards, routines and profile settings."""

from typing import Any

from dayleaf.sync.merge.cards import merge_card, merge_purged_card
from dayleaf.sync.merge.three_way import ThreeWayMerge
from dayleaf.sync.rows import BoardRow, ProfileSettingsRow, PurgedCardRow, RoutineRow, Row


def merge_row(before: Row | None, after: Row, stored: Row | None) -> Row:
    """Apply the change from `before` to `after` to `stored`. All must be one entity's rows."""
    if stored is None:
        return after
    versions = ThreeWayMerge[Any](before, after, stored, after.updated_at > stored.updated_at)
    match stored:
        case BoardRow():
            fields = merge_fields(versions, "background", "card_style", "deleted_at")
            return stored.model_copy(update=fields | merge_sharing(versions))
        case RoutineRow():
            fields = merge_fields(versions, "text", "active", "start_date", "deleted_at")
            return stored.model_copy(update=fields)
        case ProfileSettingsRow():
            fields = merge_fields(versions, "default_currency", "reminder_time")
            return stored.model_copy(update=fields)
        case PurgedCardRow():
            return merge_purged_card(versions.before, versions.after, stored)
        case _:
            return merge_card(versions)


def merge_fields(versions: ThreeWayMerge[Row], *names: str) -> dict[str, object]:
    """Merge each attribute in `names` independently, and take the later `updated_at`."""
    fields: dict[str, object] = {
        "updated_at": max(versions.after.updated_at, versions.stored.updated_at)
    }
    for name in names:
        fields |= versions.merge_attributes(name)
    return fields


def merge_sharing(versions: ThreeWayMerge[BoardRow]) -> dict[str, object]:
    """Merge without regard to `updated_at`, so that a stale device never shares a day again."""
    if not versions.has_conflict(get_sharing):
        winner = versions.select_winner(get_sharing)
        return winner.model_dump(
            include={"shared_with_circle", "shared_with", "sharing_change_id"}, by_alias=False
        )
    if get_audience(versions.after) == get_audience(versions.stored):
        return {}
    return {"shared_with_circle": False, "shared_with": []}


def get_audience(board: BoardRow) -> object:
    return board.shared_with_circle, set(board.shared_with)


def get_sharing(board: BoardRow) -> object:
    return get_audience(board), board.sharing_change_id
