from datetime import UTC, datetime
from typing import Annotated

from pydantic import AfterValidator, AwareDatetime, Field, PlainSerializer, WithJsonSchema


def get_current_time() -> datetime:
    return datetime.now(UTC)


def format_timestamp(value: datetime) -> str:
    """Match JavaScript's toISOString(), so that a device can compare timestamps as strings."""
    return value.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


Timestamp = Annotated[
    AwareDatetime,
    # Outside these bounds, conversion to UTC can overflow the four-digit year.
    Field(ge=datetime(2, 1, 1, tzinfo=UTC), lt=datetime(9999, 1, 1, tzinfo=UTC)),
    # PostgreSQL rejects offsets above 15:59, which RFC 3339 allows.
    AfterValidator(lambda value: value.astimezone(UTC)),
    PlainSerializer(format_timestamp, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
