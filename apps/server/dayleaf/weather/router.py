from datetime import date, timedelta
from typing import Annotated

from fastapi import APIRouter, Query

from dayleaf.dependencies import AppServices
from dayleaf.errors import InvalidRequestError
from dayleaf.request_limits.dependencies import create_user_rate_limit
from dayleaf.timestamps import get_current_time
from dayleaf.weather.errors import WeatherNotConfiguredError
from dayleaf.weather.provider import WeatherConditions

MAX_UTC_OFFSET = timedelta(hours=14)
WEATHER_RATE_LIMIT = create_user_rate_limit("weather", lambda settings: settings.weather_rate_limit)

router = APIRouter(tags=["weather"])


@router.get("/weather", dependencies=[WEATHER_RATE_LIMIT])
async def get_weather(
    services: AppServices,
    latitude: Annotated[float, Query(alias="lat", ge=-90, le=90)],
    longitude: Annotated[float, Query(alias="lon", ge=-180, le=180)],
    day: Annotated[
        date | None,
        Query(alias="date", description="A past day to summarize. Omit for current conditions."),
    ] = None,
) -> WeatherConditions:
    if day and day > (get_current_time() + MAX_UTC_OFFSET).date():
        raise InvalidRequestError(f"date={day} is in the future in every time zone")
    if services.weather_provider is None:
        raise WeatherNotConfiguredError
    return await services.weather_provider.fetch_conditions(
        latitude=latitude, longitude=longitude, day=day
    )
