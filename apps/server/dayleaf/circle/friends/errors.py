from http import HTTPStatus
from uuid import UUID

from dayleaf.errors import DomainError


class UserNotFoundError(DomainError):
    status_code = HTTPStatus.NOT_FOUND
    code = "user_not_found"

    def __init__(self, *, user_id: UUID) -> None:
        super().__init__(f"no other user has user_id={user_id}")
