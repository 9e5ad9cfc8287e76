from collections.abc import Callable, Coroutine
from typing import Any

from fastapi import Request, Response
from fastapi.routing import APIRoute
from starlette.exceptions import HTTPException

from dayleaf.media.errors import StorageUnavailableError


class UploadRoute(APIRoute):
    """Makes a failure to spool an upload retryable. FastAPI reports it as a malformed body."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_upload_request(request: Request) -> Response:
            try:
                return await handle_request(request)
            except HTTPException as error:
                if isinstance(error.__cause__, OSError):
                    raise StorageUnavailableError("the temporary directory is full") from error
                raise

        return handle_upload_request
