from http import HTTPStatus

from dayleaf.errors import DomainError


class WeatherNotConfiguredError(DomainError):
    """Permanent until the operator acts, so the app offers no retry."""

    status_code = HTTPStatus.SERVICE_UNAVAILABLE
    code = "weather_not_configured"

    def __init__(self) -> None:
        super().__init__("WEATHER_API_URL is not set on this server")


class WeatherUnavailableError(DomainError):
    """Transient: a retry can succeed."""

    status_code = HTTPStatus.BAD_GATEWAY
    code = "weather_unavailable"


class WeatherNotFoundError(DomainError):
    status_code = HTTPStatus.NOT_FOUND
    code = "weather_not_found"

    def __init__(self) -> None:
        super().__init__("the weather provider has no conditions for this lat, lon and date")
