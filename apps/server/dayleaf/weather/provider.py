from datetime import date
from typing import Annotated, Protocol

from pydantic import AwareDatetime, Field

from dayleaf.schemas import ApiModel

TemperatureCelsius = Annotated[float, Field(ge=-100, le=100)]
WeatherCode = Annotated[int, Field(ge=0, le=99)]


class WeatherConditions(ApiModel):
    temp_c: TemperatureCelsius | None
    code: WeatherCode | None = Field(description="WMO weather interpretation code")
    fetched_at: AwareDatetime
    attribution: str = Field(description="Credit for the data, to be shown with it")


class WeatherProvider(Protocol):
    async def fetch_conditions(
        self, *, latitude: float, longitude: float, day: date | None
    ) -> WeatherConditions:
        """Return the summary of `day`, or the current conditions if `day` is None."""
