from collections.abc import Callable, Coroutine
from typing import Any
from uuid import UUID

from fastapi import Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.routing import APIRoute
from pydantic import ValidationError

from dayleaf.schemas import ApiModel
from dayleaf.sync.errors import InvalidChangesError
from dayleaf.sync.schemas import PushRequest


class ChangeIdentity(ApiModel):
    change_id: UUID


class PushHttpRequest(Request):
    async def json(self) -> object:
        """Parse and validate in one pass. FastAPI validates an invalid body again, to report it."""
        try:
            return PushRequest.model_validate_json(await self.body())
        except ValidationError:
            return await super().json()


class PushRoute(APIRoute):
    """Attributes schema violations to their changes, so that a device can resend the others."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_push_request(request: Request) -> Response:
            try:
                return await handle_request(PushHttpRequest(request.scope, request.receive))
            except RequestValidationError as error:
                if reasons := collect_invalid_changes(error):
                    raise InvalidChangesError(reasons) from error
                raise

        return handle_push_request


def collect_invalid_changes(error: RequestValidationError) -> dict[UUID, str]:
    """Return a reason for each invalid change, or nothing if one has no valid `changeId`."""
    reasons: dict[UUID, str] = {}
    for violation in error.errors():
        match violation["loc"]:
            case ("body", "changes", int(index), *path):
                try:
                    change = ChangeIdentity.model_validate(error.body["changes"][index])
                except ValidationError:
                    return {}
                reasons[change.change_id] = f"{'.'.join(map(str, path))}: {violation['msg']}"
    return reasons
