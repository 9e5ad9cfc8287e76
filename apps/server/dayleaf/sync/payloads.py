"""Card payloads. Length limits count Unicode code points, as on the device."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from dayleaf.schemas import ApiModel, UserText
from dayleaf.timestamps import Timestamp

MAX_TITLE_LENGTH = 300


def require_positive_amount(amount: str) -> str:
    if not amount.strip("0."):
        raise ValueError("amount must be greater than 0")
    return amount


Amount = Annotated[
    str,
    StringConstraints(pattern=r"^(0|[1-9][0-9]{0,5})(\.[0-9]{1,2})?$"),
    AfterValidator(require_positive_amount),
]
CurrencyCode = Annotated[str, StringConstraints(pattern=r"^[A-Z]{3}$")]
LocalTime = Annotated[str, StringConstraints(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
WebUrl = Annotated[str, StringConstraints(pattern=r"^https?://[^\x00-\x20]+$", max_length=2048)]
NoteText = Annotated[UserText, Field(max_length=500)]
TemperatureCelsius = Annotated[float, Field(ge=-100, le=100)]
WeatherCode = Annotated[int, Field(ge=0, le=99)]
ExpenseCategory = Literal[
    "food", "groceries", "transport", "home", "shopping", "fun", "health", "other"
]


class NotePayload(ApiModel):
    text: NoteText


class ChecklistItem(ApiModel):
    id: UUID
    text: Annotated[UserText, Field(max_length=200)]
    done: bool
    routine_id: UUID | None


class ChecklistPayload(ApiModel):
    items: list[ChecklistItem]
    applied_routine_ids: list[UUID]


class PhotoPayload(ApiModel):
    media_ids: Annotated[list[UUID], Field(max_length=30)]


class MoodPayload(ApiModel):
    level: Literal[1, 2, 3, 4, 5]
    tag: Annotated[UserText, Field(max_length=16)] | None


class ExpensePayload(ApiModel):
    amount: Amount
    currency: CurrencyCode
    category: ExpenseCategory
    note: Annotated[UserText, Field(max_length=200)]


class LinkPayload(ApiModel):
    url: WebUrl
    title: Annotated[UserText, Field(max_length=MAX_TITLE_LENGTH)] | None
    image_url: WebUrl | None


class WeatherPayload(ApiModel):
    place: Annotated[UserText, Field(max_length=100)]
    lat: Annotated[float, Field(ge=-90, le=90)] | None
    lon: Annotated[float, Field(ge=-180, le=180)] | None
    temp_c: TemperatureCelsius | None
    code: WeatherCode | None
    fetched_at: Timestamp | None


class TimePayload(ApiModel):
    time: LocalTime


class SpendingPayload(ApiModel):
    amount: Amount
    currency: CurrencyCode


class PurgedPayload(ApiModel):
    applied_routine_ids: list[UUID]
