import re
from dataclasses import replace

import pytest

from dayleaf.sync.payloads import WeatherPayload
from tests.api import get_error

POSITION = {"lat": 52.52, "lon": 13.4}


async def test_returns_conditions_that_fit_a_weather_card(signed_in_client):
    response = await signed_in_client.get("/weather", params=POSITION)

    payload = WeatherPayload.model_validate({"place": "Berlin", **POSITION, **response.json()})
    assert payload.temp_c is not None
    assert response.json()["attribution"] == "Simulated weather data"


async def test_fetch_time_has_the_format_of_a_cards_timestamps(signed_in_client):
    response = await signed_in_client.get("/weather", params=POSITION)

    assert re.fullmatch(r"[\d-]{10}T[\d:]{8}\.\d{3}Z", response.json()["fetchedAt"])


async def test_passes_the_date_to_the_provider(signed_in_client):
    current = await signed_in_client.get("/weather", params=POSITION)
    past = await signed_in_client.get("/weather", params=POSITION | {"date": "2020-05-01"})

    assert past.json()["tempC"] != current.json()["tempC"]


@pytest.mark.parametrize(
    "parameters",
    [{"lat": 90.1}, {"lon": -181}, {"lat": "nan"}, {"date": "2026-02-30"}, {"date": "9999-12-31"}],
)
async def test_refuses_an_invalid_parameter(signed_in_client, parameters):
    response = await signed_in_client.get("/weather", params=POSITION | parameters)

    assert get_error(response) == (422, "invalid_request")


async def test_reports_that_no_provider_is_configured(app, services, signed_in_client):
    app.state.services = replace(services, weather_provider=None)

    response = await signed_in_client.get("/weather", params=POSITION)

    assert get_error(response) == (503, "weather_not_configured")


async def test_limits_the_request_rate(settings, signed_in_client):
    settings.weather_rate_limit = "1/hour"
    await signed_in_client.get("/weather", params=POSITION)

    response = await signed_in_client.get("/weather", params=POSITION)

    assert response.status_code == 429
