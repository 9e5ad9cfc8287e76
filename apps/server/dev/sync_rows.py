"""Builds rows and changes as a device sends them, for tests and benchmarks."""

import datetime
from typing import Any
from uuid import UUID, uuid4

from dayleaf.sync.derived_ids import PROFILE_SETTINGS_ID, derive_board_id, derive_personal_card_id
from dayleaf.sync.rows import PERSONAL_CARD_TYPES
from dayleaf.timestamps import format_timestamp

JsonObject = dict[str, Any]

DEFAULT_DATE = "2027-01-06"
BASE_TIME = datetime.datetime(2027, 1, 6, 9, tzinfo=datetime.UTC)
EPOCH_TIMESTAMP = "1970-01-01T00:00:00.000Z"

DEFAULT_PAYLOADS: dict[str, JsonObject] = {
    "note": {"text": "Coffee on the balcony"},
    "checklist": {"items": [], "appliedRoutineIds": []},
    "photo": {"mediaIds": []},
    "mood": {"level": 4, "tag": "🌿"},
    "expense": {"amount": "4.70", "currency": "EUR", "category": "food", "note": "Lunch"},
    "link": {"url": "https://example.com/walks", "title": "Ten short walks", "imageUrl": None},
    "weather": {
        "place": "Porto",
        "lat": 41.15,
        "lon": -8.61,
        "tempC": 9.5,
        "code": 61,
        "fetchedAt": "2027-01-06T08:59:00.000Z",
    },
    "wakeup": {"time": "06:50"},
    "bedtime": {"time": "23:20"},
    "spending": {"amount": "18.40", "currency": "EUR"},
}


def build_timestamp(minutes: int = 0) -> str:
    return format_timestamp(BASE_TIME + datetime.timedelta(minutes=minutes))


def build_card(
    card_type: str = "note", *, date: str = DEFAULT_DATE, **fields: object
) -> JsonObject:
    return {
        "id": str(uuid4()),
        "boardId": str(derive_board_id(datetime.date.fromisoformat(date))),
        "boxId": None,
        "authorId": None,
        "date": date,
        "type": card_type,
        "x": 0,
        "y": 0,
        "w": 2,
        "h": 1,
        "payload": DEFAULT_PAYLOADS[card_type],
        "conflictTexts": [],
        "createdAt": build_timestamp(),
        "updatedAt": build_timestamp(),
        "deletedAt": None,
        **fields,
    }


def build_box_card(
    box_id: UUID,
    author_id: UUID,
    card_type: str = "note",
    *,
    date: str = DEFAULT_DATE,
    **fields: object,
) -> JsonObject:
    card = build_card(
        card_type, date=date, boardId=None, boxId=str(box_id), authorId=str(author_id)
    )
    if card_type in PERSONAL_CARD_TYPES:
        card_id = derive_personal_card_id(
            box_id=box_id,
            author_id=author_id,
            date=datetime.date.fromisoformat(date),
            card_type=card_type,
        )
        card["id"] = str(card_id)
    return card | fields


def build_item(text: str, **fields: object) -> JsonObject:
    return {"id": str(uuid4()), "text": text, "done": False, "routineId": None, **fields}


def build_board(*, date: str = DEFAULT_DATE, **fields: object) -> JsonObject:
    return {
        "id": str(derive_board_id(datetime.date.fromisoformat(date))),
        "date": date,
        "background": "paper",
        "cardStyle": "leaf",
        "sharedWithCircle": False,
        "sharedWith": [],
        "sharingChangeId": None,
        "updatedAt": build_timestamp(),
        "deletedAt": None,
        **fields,
    }


def build_sharing(*user_ids: UUID) -> JsonObject:
    return {
        "sharedWithCircle": bool(user_ids),
        "sharedWith": list(map(str, user_ids)),
        "sharingChangeId": str(uuid4()),
    }


def build_routine(**fields: object) -> JsonObject:
    return {
        "id": str(uuid4()),
        "text": "Stretch",
        "active": True,
        "startDate": DEFAULT_DATE,
        "createdAt": build_timestamp(),
        "updatedAt": build_timestamp(),
        "deletedAt": None,
        **fields,
    }


def build_profile_settings(**fields: object) -> JsonObject:
    return {
        "id": str(PROFILE_SETTINGS_ID),
        "defaultCurrency": None,
        "reminderTime": None,
        "updatedAt": build_timestamp(),
        **fields,
    }


def edit_row(row: JsonObject, minutes: int, **fields: object) -> JsonObject:
    """Return `row` with `fields` changed, `minutes` after BASE_TIME."""
    return row | fields | {"updatedAt": build_timestamp(minutes)}


def delete_row(row: JsonObject, minutes: int) -> JsonObject:
    return edit_row(row, minutes, deletedAt=build_timestamp(minutes))


def build_change(
    scope_id: UUID,
    after: JsonObject,
    *,
    before: JsonObject | None = None,
    entity_type: str = "card",
) -> JsonObject:
    return {
        "changeId": str(uuid4()),
        "scopeId": str(scope_id),
        "entityType": entity_type,
        "entityId": after["id"],
        "before": before,
        "after": after,
    }
