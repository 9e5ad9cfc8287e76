import datetime
from typing import Annotated

from fastapi import APIRouter, Query

from dayleaf.accounts.dependencies import AuthenticatedProfile
from dayleaf.circle.days import feed, service
from dayleaf.circle.days.keys import DayKey, PathDayKey
from dayleaf.circle.days.schemas import FeedResponse, OwnDayResponse, SharedDayResponse
from dayleaf.database import DatabaseSession

router = APIRouter()


@router.get("/feed")
async def get_feed(
    session: DatabaseSession,
    profile: AuthenticatedProfile,
    cursor: str | None = None,
    limit: Annotated[int, Query(ge=1, le=50)] = 20,
) -> FeedResponse:
    return await feed.get_feed_page(session, viewer_id=profile.id, cursor=cursor, limit=limit)


@router.get("/days/{owner_id}/{date}")
async def get_shared_day(
    day: PathDayKey, session: DatabaseSession, profile: AuthenticatedProfile
) -> SharedDayResponse:
    return await service.get_shared_day(session, day=day, viewer_id=profile.id)


@router.get("/own-days/{date}")
async def get_own_day(
    date: datetime.date, session: DatabaseSession, profile: AuthenticatedProfile
) -> OwnDayResponse:
    """The lists are empty for a day that was never shared or is not pushed yet."""
    return await service.get_own_day(session, day=DayKey(profile.id, date))
