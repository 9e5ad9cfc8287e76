from datetime import date
from typing import Protocol

from pydantic import Field

from dayleaf.schemas import ApiModel
from dayleaf.sync.payloads import TemperatureCelsius, WeatherCode
from dayleaf.timestamps import Timestamp


class WeatherConditions(ApiModel):
    temp_c: TemperatureCelsius | None
    code: WeatherCode | None = Field(description="WMO weather interpretation code")
    fetched_at: Timestamp
    attribution: str = Field(description="Credit for the data, to be shown with it")


class WeatherProvider(Protocol):
    async def fetch_conditions(
        self, *, latitude: float, longitude: float, day: date | None
    ) -> WeatherConditions:
        """Return the summary of `day`, or the current conditions if `day` is None."""
