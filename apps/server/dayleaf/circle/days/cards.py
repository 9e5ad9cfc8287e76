"""The allowlist of what friends see: a card type or field that is not declared here is not sent."""

from collections import defaultdict
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, TypeAdapter
from sqlmodel import col, select, tuple_
from sqlmodel.ext.asyncio.session import AsyncSession

from dayleaf.circle.days.keys import DayKey
from dayleaf.schemas import ApiModel
from dayleaf.sync import payloads
from dayleaf.sync.models import Card
from dayleaf.sync.schemas import CardRecord


class SharedChecklistItem(ApiModel):
    id: UUID
    text: str
    done: bool


class SharedChecklistPayload(ApiModel):
    items: list[SharedChecklistItem]


class SharedWeatherPayload(ApiModel):
    place: str
    temp_c: float | None
    code: int | None


class SharedCardBase(ApiModel):
    id: UUID
    w: int
    h: int


class SharedNoteCard(SharedCardBase):
    type: Literal["note"]
    payload: payloads.NotePayload


class SharedChecklistCard(SharedCardBase):
    type: Literal["checklist"]
    payload: SharedChecklistPayload


class SharedPhotoCard(SharedCardBase):
    type: Literal["photo"]
    payload: payloads.PhotoPayload


class SharedMoodCard(SharedCardBase):
    type: Literal["mood"]
    payload: payloads.MoodPayload


class SharedLinkCard(SharedCardBase):
    type: Literal["link"]
    payload: payloads.LinkPayload


class SharedWeatherCard(SharedCardBase):
    type: Literal["weather"]
    payload: SharedWeatherPayload


SharedCard = Annotated[
    SharedNoteCard
    | SharedChecklistCard
    | SharedPhotoCard
    | SharedMoodCard
    | SharedLinkCard
    | SharedWeatherCard,
    Field(discriminator="type"),
]
SHARED_CARD_TYPES = ("note", "checklist", "photo", "mood", "link", "weather")
SHARED_CARD_ADAPTER = TypeAdapter[SharedCard](SharedCard)


async def load_shared_cards(
    session: AsyncSession, *, days: list[DayKey]
) -> defaultdict[DayKey, list[SharedCard]]:
    """Return each day's cards in reading order."""
    record_texts = await session.exec(
        select(Card.record_json).where(
            tuple_(col(Card.scope_id), col(Card.date)).in_(days),
            col(Card.type).in_(SHARED_CARD_TYPES),
            ~col(Card.is_deleted),
        )
    )
    records = [CardRecord.model_validate_json(text) for text in record_texts]
    records.sort(key=lambda record: (record.row.y, record.row.x, record.row.id))
    cards_by_day = defaultdict(list)
    for record in records:
        shared_card = SHARED_CARD_ADAPTER.validate_python(record.row, from_attributes=True)
        cards_by_day[DayKey(record.scope_id, record.row.date)].append(shared_card)
    return cards_by_day
