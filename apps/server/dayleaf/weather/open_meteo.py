from datetime import date, timedelta

import httpx
from pydantic import BaseModel, ValidationError

from dayleaf.config import WeatherSettings
from dayleaf.sync.payloads import TemperatureCelsius, WeatherCode
from dayleaf.timestamps import get_current_time
from dayleaf.weather.errors import WeatherNotFoundError, WeatherUnavailableError
from dayleaf.weather.provider import WeatherConditions

# Two decimals are about 1 km: as fine as the weather models, too coarse to identify a home.
COORDINATE_DECIMALS = 2
# /v1/forecast keeps only recent months, and /v1/archive can lag by several days.
MAX_FORECAST_AGE = timedelta(days=30)


class CurrentValues(BaseModel):
    temperature_2m: TemperatureCelsius | None
    weather_code: WeatherCode | None


class CurrentResponse(BaseModel):
    current: CurrentValues


class DailyValues(BaseModel):
    temperature_2m_mean: tuple[TemperatureCelsius | None]
    weather_code: tuple[WeatherCode | None]


class DailyResponse(BaseModel):
    daily: DailyValues


QueryParameters = dict[str, str | float]
Measurements = tuple[float | None, int | None]


class OpenMeteoClient:
    def __init__(self, settings: WeatherSettings, http_client: httpx.AsyncClient) -> None:
        self._settings = settings
        self._http_client = http_client

    async def fetch_conditions(
        self, *, latitude: float, longitude: float, day: date | None
    ) -> WeatherConditions:
        position: QueryParameters = {
            "latitude": round(latitude, COORDINATE_DECIMALS),
            "longitude": round(longitude, COORDINATE_DECIMALS),
        }
        try:
            temp_c, code = await (
                self._fetch_current(position) if day is None else self._fetch_daily(position, day)
            )
        except (httpx.HTTPError, ValidationError) as error:
            # The cause is dropped because its message can hold the coordinates and the API key.
            raise WeatherUnavailableError(
                f"the request to the weather provider failed with {type(error).__name__}"
            ) from None
        if temp_c is None and code is None:
            raise WeatherNotFoundError
        return WeatherConditions(
            temp_c=temp_c,
            code=code,
            fetched_at=get_current_time(),
            attribution=self._settings.attribution,
        )

    async def _fetch_current(self, position: QueryParameters) -> Measurements:
        body = await self._fetch_body(
            self._build_endpoint_url(use_archive=False),
            position | {"current": "temperature_2m,weather_code"},
        )
        current = CurrentResponse.model_validate_json(body).current
        return current.temperature_2m, current.weather_code

    async def _fetch_daily(self, position: QueryParameters, day: date) -> Measurements:
        age = get_current_time().date() - day
        body = await self._fetch_body(
            self._build_endpoint_url(use_archive=age > MAX_FORECAST_AGE),
            {
                **position,
                "daily": "weather_code,temperature_2m_mean",
                "start_date": day.isoformat(),
                "end_date": day.isoformat(),
                "timezone": "auto",
            },
        )
        daily = DailyResponse.model_validate_json(body).daily
        return daily.temperature_2m_mean[0], daily.weather_code[0]

    def _build_endpoint_url(self, *, use_archive: bool) -> str:
        if use_archive:
            base_url = self._settings.archive_api_url or self._settings.api_url
            return f"{str(base_url).rstrip('/')}/v1/archive"
        return f"{str(self._settings.api_url).rstrip('/')}/v1/forecast"

    async def _fetch_body(self, url: str, parameters: QueryParameters) -> bytes:
        if self._settings.api_key:
            parameters = parameters | {"apikey": self._settings.api_key.get_secret_value()}
        response = await self._http_client.get(url, params=parameters)
        # The coordinates are validated, so 400 means that they or the date are not covered.
        if response.status_code == httpx.codes.BAD_REQUEST:
            raise WeatherNotFoundError
        if not response.is_success:
            raise WeatherUnavailableError(
                f"the weather provider responded with status {response.status_code}"
            )
        return response.content
