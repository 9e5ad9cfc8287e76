import logging
from datetime import date, timedelta

import httpx
import pytest

from dayleaf.config import WeatherSettings
from dayleaf.log_redaction import configure_log_redaction
from dayleaf.timestamps import get_current_time
from dayleaf.weather.errors import WeatherNotFoundError, WeatherUnavailableError
from dayleaf.weather.open_meteo import OpenMeteoClient

CURRENT_BODY = {"current": {"time": "2027-01-08T12:00", "temperature_2m": 4.5, "weather_code": 61}}
DAILY_BODY = {"daily": {"time": ["2020-05-01"], "temperature_2m_mean": [12.1], "weather_code": [3]}}


@pytest.fixture
def requests():
    return []


@pytest.fixture
def fetch_conditions(requests):
    async def fetch_with_response(body, *, status_code=200, day=None, **settings):
        def handle_request(request):
            requests.append(request)
            if isinstance(body, Exception):
                raise body
            return httpx.Response(status_code, json=body)

        client = OpenMeteoClient(
            WeatherSettings(api_url="https://weather.test/api/", attribution="Credit", **settings),
            httpx.AsyncClient(transport=httpx.MockTransport(handle_request)),
        )
        return await client.fetch_conditions(latitude=52.520008, longitude=13.404954, day=day)

    return fetch_with_response


async def test_returns_current_conditions_with_the_attribution(fetch_conditions):
    conditions = await fetch_conditions(CURRENT_BODY)

    assert (conditions.temp_c, conditions.code, conditions.attribution) == (4.5, 61, "Credit")


async def test_sends_rounded_coordinates_to_the_configured_url(fetch_conditions, requests):
    await fetch_conditions(CURRENT_BODY)

    assert requests[0].url.copy_with(query=None) == "https://weather.test/api/v1/forecast"
    assert dict(requests[0].url.params) == {
        "latitude": "52.52",
        "longitude": "13.4",
        "current": "temperature_2m,weather_code",
    }


async def test_sends_the_api_key(fetch_conditions, requests):
    await fetch_conditions(CURRENT_BODY, api_key="secret&key")

    assert requests[0].url.params["apikey"] == "secret&key"


async def test_summarizes_a_recent_day_from_the_forecast_endpoint(fetch_conditions, requests):
    day = get_current_time().date() - timedelta(days=2)

    conditions = await fetch_conditions(DAILY_BODY, day=day)

    assert (conditions.temp_c, conditions.code) == (12.1, 3)
    assert requests[0].url.path == "/api/v1/forecast"
    assert requests[0].url.params["start_date"] == requests[0].url.params["end_date"] == str(day)


@pytest.mark.parametrize(
    ("archive_api_url", "expected_url"),
    [
        (None, "https://weather.test/api/v1/archive"),
        ("https://archive.test", "https://archive.test/v1/archive"),
    ],
)
async def test_reads_an_old_day_from_the_archive_endpoint(
    fetch_conditions, requests, archive_api_url, expected_url
):
    await fetch_conditions(DAILY_BODY, day=date(2020, 5, 1), archive_api_url=archive_api_url)

    assert requests[0].url.copy_with(query=None) == expected_url


async def test_returns_the_code_when_the_temperature_is_null(fetch_conditions):
    conditions = await fetch_conditions({"current": {"temperature_2m": None, "weather_code": 0}})

    assert (conditions.temp_c, conditions.code) == (None, 0)


@pytest.mark.parametrize(
    ("status_code", "body"),
    [
        (200, {"daily": {"temperature_2m_mean": [None], "weather_code": [None]}}),
        (400, {"error": True, "reason": "Parameter 'start_date' is out of allowed range"}),
    ],
)
async def test_day_without_data_is_not_found(fetch_conditions, status_code, body):
    with pytest.raises(WeatherNotFoundError):
        await fetch_conditions(body, status_code=status_code, day=date(1900, 1, 1))


@pytest.mark.parametrize(
    ("status_code", "body"),
    [
        (429, {"error": True, "reason": "Limit exceeded"}),
        (500, None),
        (200, {"unexpected": True}),
        (200, {"current": {"temperature_2m": 9999, "weather_code": 0}}),
        (200, httpx.ReadTimeout("timeout")),
    ],
)
async def test_provider_failure_is_transient(fetch_conditions, status_code, body):
    with pytest.raises(WeatherUnavailableError):
        await fetch_conditions(body, status_code=status_code)


async def test_logs_hold_neither_coordinates_nor_the_api_key(fetch_conditions, caplog):
    configure_log_redaction()
    caplog.set_level(logging.DEBUG)

    await fetch_conditions(CURRENT_BODY, api_key="secret-key")

    assert "52.52" not in caplog.text
    assert "secret-key" not in caplog.text
