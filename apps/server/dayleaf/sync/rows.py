"""The rows that a device and the server exchange."""

import datetime
from typing import Annotated, Literal, get_args
from uuid import UUID

from pydantic import Field, StringConstraints

from dayleaf.schemas import ApiModel, UserText
from dayleaf.sync import payloads
from dayleaf.timestamps import Timestamp

# Not an enum: a newer app can add a background or card style without a server release.
StyleId = Annotated[str, StringConstraints(pattern=r"^[a-z][a-z0-9-]{0,39}$")]

PersonalCardType = Literal["mood", "weather", "wakeup", "bedtime", "spending"]
CardType = Literal["note", "checklist", "photo", "expense", "link", PersonalCardType]

# A box holds at most one card of each of these types for a member and date.
PERSONAL_CARD_TYPES: tuple[PersonalCardType, ...] = get_args(PersonalCardType)


class CardRowBase(ApiModel):
    id: UUID
    board_id: UUID | None
    box_id: UUID | None
    author_id: UUID | None = Field(description="Null in a journal, whose owner is the author.")
    date: datetime.date
    x: int = Field(ge=0, le=3)
    y: int = Field(ge=0, le=100_000)
    w: int = Field(ge=1, le=4)
    h: int = Field(ge=1, le=2)
    conflict_texts: list[payloads.NoteText]
    created_at: Timestamp
    updated_at: Timestamp
    deleted_at: Timestamp | None


class NoteCardRow(CardRowBase):
    type: Literal["note"]
    payload: payloads.NotePayload


class ChecklistCardRow(CardRowBase):
    type: Literal["checklist"]
    payload: payloads.ChecklistPayload


class PhotoCardRow(CardRowBase):
    type: Literal["photo"]
    payload: payloads.PhotoPayload


class MoodCardRow(CardRowBase):
    type: Literal["mood"]
    payload: payloads.MoodPayload


class ExpenseCardRow(CardRowBase):
    type: Literal["expense"]
    payload: payloads.ExpensePayload


class LinkCardRow(CardRowBase):
    type: Literal["link"]
    payload: payloads.LinkPayload


class WeatherCardRow(CardRowBase):
    type: Literal["weather"]
    payload: payloads.WeatherPayload


class WakeupCardRow(CardRowBase):
    type: Literal["wakeup"]
    payload: payloads.TimePayload


class BedtimeCardRow(CardRowBase):
    type: Literal["bedtime"]
    payload: payloads.TimePayload


class SpendingCardRow(CardRowBase):
    type: Literal["spending"]
    payload: payloads.SpendingPayload


CardRow = Annotated[
    NoteCardRow
    | ChecklistCardRow
    | PhotoCardRow
    | MoodCardRow
    | ExpenseCardRow
    | LinkCardRow
    | WeatherCardRow
    | WakeupCardRow
    | BedtimeCardRow
    | SpendingCardRow,
    Field(discriminator="type"),
]


class PurgedCardRow(CardRowBase):
    """A deleted card without its content."""

    type: CardType
    payload: payloads.PurgedPayload


class BoardRow(ApiModel):
    id: UUID
    date: datetime.date
    background: StyleId
    card_style: StyleId
    shared_with_circle: bool
    shared_with: list[UUID] = Field(max_length=100)
    sharing_change_id: UUID | None
    updated_at: Timestamp
    deleted_at: Timestamp | None


class RoutineRow(ApiModel):
    id: UUID
    text: Annotated[UserText, Field(max_length=200)]
    active: bool
    start_date: datetime.date
    created_at: Timestamp
    updated_at: Timestamp
    deleted_at: Timestamp | None


class ProfileSettingsRow(ApiModel):
    id: UUID
    default_currency: payloads.CurrencyCode | None
    reminder_time: payloads.LocalTime | None
    updated_at: Timestamp


Row = CardRow | PurgedCardRow | BoardRow | RoutineRow | ProfileSettingsRow


def get_media_ids(row: Row) -> list[UUID]:
    return row.payload.media_ids if isinstance(row, PhotoCardRow) else []
