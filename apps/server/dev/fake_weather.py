from datetime import date
from random import Random

from dayleaf.timestamps import get_current_time
from dayleaf.weather.provider import WeatherConditions

WEATHER_CODES = (0, 1, 2, 3, 45, 61, 80)


class FakeWeatherProvider:
    """Derives conditions from the parameters, so that equal requests get equal conditions."""

    async def fetch_conditions(
        self, *, latitude: float, longitude: float, day: date | None
    ) -> WeatherConditions:
        generator = Random(f"{latitude:.1f},{longitude:.1f},{day}")
        return WeatherConditions(
            temp_c=round(30 - abs(latitude) / 3 + generator.uniform(-3, 3), 1),
            code=generator.choice(WEATHER_CODES),
            fetched_at=get_current_time(),
            attribution="Simulated weather data",
        )
