import datetime
from typing import Annotated, NamedTuple
from uuid import UUID

from fastapi import Depends


class DayKey(NamedTuple):
    """Identifies a board across users. A board's id does not, as it derives from the date."""

    owner_id: UUID
    date: datetime.date


async def get_day_key(owner_id: UUID, date: datetime.date) -> DayKey:
    return DayKey(owner_id, date)


PathDayKey = Annotated[DayKey, Depends(get_day_key)]
