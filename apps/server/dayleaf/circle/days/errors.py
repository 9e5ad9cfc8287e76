from http import HTTPStatus

from dayleaf.circle.days.keys import DayKey
from dayleaf.errors import DomainError


class DayNotFoundError(DomainError):
    """Also raised for a private day, so that the response does not reveal its existence."""

    status_code = HTTPStatus.NOT_FOUND
    code = "day_not_found"

    def __init__(self, day: DayKey) -> None:
        super().__init__(f"owner_id={day.owner_id} shares no date={day.date} with the caller")
