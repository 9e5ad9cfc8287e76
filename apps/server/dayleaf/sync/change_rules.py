"""The rules that a pushed change must satisfy beyond its schema."""

from collections.abc import Container, Iterator, Mapping
from uuid import UUID

from dayleaf.sync.derived_ids import PROFILE_SETTINGS_ID, derive_board_id, derive_personal_card_id
from dayleaf.sync.errors import ForbiddenChangesError, InvalidChangesError
from dayleaf.sync.rows import PERSONAL_CARD_TYPES, CardRow, CardRowBase, Row
from dayleaf.sync.schemas import Change
from dayleaf.sync.store import RowKey

GRID_COLUMN_COUNT = 4
CARD_SIZES = {(1, 1), (2, 1), (2, 2), (4, 2)}


def get_change_key(change: Change) -> RowKey:
    return RowKey(change.scope_id, change.entity_id)


def check_changes(
    changes: list[Change],
    *,
    user_id: UUID,
    user_scope_ids: Container[UUID],
    stored_rows: Mapping[RowKey, Row],
) -> None:
    """Raise for all forbidden changes or, if there is none, for all invalid ones."""
    known_rows = dict(stored_rows)
    forbidden: dict[UUID, str] = {}
    invalid: dict[UUID, str] = {}
    for change in changes:
        known_row = known_rows.setdefault(get_change_key(change), change.after)
        if change.scope_id not in user_scope_ids:
            forbidden[change.change_id] = f"the caller is no member of scopeId={change.scope_id}"
        elif reason := next(find_access_violations(change, known_row, user_id), None):
            forbidden[change.change_id] = reason
        elif reason := next(find_invalid_values(change, known_row, user_id), None):
            invalid[change.change_id] = reason
    if forbidden:
        raise ForbiddenChangesError(forbidden)
    if invalid:
        raise InvalidChangesError(invalid)


def find_access_violations(change: Change, known_row: Row, user_id: UUID) -> Iterator[str]:
    is_journal = change.scope_id == user_id
    if change.entity_type != "card":
        if not is_journal:
            yield f"a box cannot hold entityType={change.entity_type}"
        return
    card = change.after
    if card.author_id != (None if is_journal else user_id):
        yield "authorId must be null in a journal and the caller's id in a box"
    if isinstance(known_row, CardRowBase) and known_row.author_id != card.author_id:
        yield "only the author can change a card"
    # Otherwise a member could occupy the id of another member's personal card.
    if (
        not is_journal
        and card.id.version == 5
        and not has_derived_id(card, change.scope_id, user_id)
    ):
        yield "a UUIDv5 id in a box must derive from the box, the caller, date and type"


def find_invalid_values(change: Change, known_row: Row, user_id: UUID) -> Iterator[str]:
    for row in (change.before or change.after, change.after):
        if row.id != change.entity_id:
            yield "before.id and after.id must equal entityId"
        if get_row_type(row) != get_row_type(known_row):
            yield "the type of a row cannot change"
    if change.entity_type == "card":
        yield from find_invalid_card_values(change.after)
        if change.scope_id == user_id:
            yield from find_invalid_journal_card_values(change.after)
        else:
            yield from find_invalid_box_card_values(change.after, change.scope_id, user_id)
    elif change.entity_type == "board" and change.entity_id != derive_board_id(change.after.date):
        yield "a board's id must derive from its date"
    elif change.entity_type == "profileSettings" and change.entity_id != PROFILE_SETTINGS_ID:
        yield f"the id of the profile settings must be {PROFILE_SETTINGS_ID}"


def find_invalid_card_values(card: CardRow) -> Iterator[str]:
    if (card.w, card.h) not in CARD_SIZES:
        yield f"size {card.w}x{card.h} is not 1x1, 2x1, 2x2 or 4x2"
    if card.x + card.w > GRID_COLUMN_COUNT:
        yield f"x={card.x} plus w={card.w} exceeds {GRID_COLUMN_COUNT} columns"
    if card.type == "checklist":
        items = card.payload.items
        if len({item.id for item in items}) != len(items):
            yield "checklist item ids must be unique"


def find_invalid_journal_card_values(card: CardRow) -> Iterator[str]:
    if card.box_id is not None:
        yield "boxId must be null in a journal"
    if card.board_id != derive_board_id(card.date):
        yield "boardId must derive from the card's date"


def find_invalid_box_card_values(card: CardRow, box_id: UUID, user_id: UUID) -> Iterator[str]:
    if card.box_id != box_id or card.board_id is not None:
        yield "in a box, boxId must equal scopeId and boardId must be null"
    if card.type == "expense":
        yield "a box cannot hold type=expense"
    if card.type in PERSONAL_CARD_TYPES and not has_derived_id(card, box_id, user_id):
        yield f"the id of a {card.type} card in a box must be its UUIDv5 id"


def has_derived_id(card: CardRow, box_id: UUID, user_id: UUID) -> bool:
    return card.id == derive_personal_card_id(
        box_id=box_id, author_id=user_id, date=card.date, card_type=card.type
    )


def get_row_type(row: Row) -> object:
    return row.type if isinstance(row, CardRowBase) else type(row)
