from http import HTTPStatus
from typing import ClassVar

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse

from dayleaf.schemas import ApiModel


class ErrorResponse(ApiModel):
    code: str
    detail: str


class DomainError(Exception):
    """A violated rule. The app maps `code` to user-facing text."""

    status_code: ClassVar[HTTPStatus]
    code: ClassVar[str]

    def build_response_body(self) -> ErrorResponse:
        return ErrorResponse(code=self.code, detail=str(self))

    def build_response_headers(self) -> dict[str, str]:
        return {}


class RetryableError(DomainError):
    """A temporary refusal. The same request may succeed after `retry_after_seconds`."""

    def __init__(self, detail: str, *, retry_after_seconds: int = 60) -> None:
        super().__init__(detail)
        self.retry_after_seconds = retry_after_seconds

    def build_response_headers(self) -> dict[str, str]:
        return {"Retry-After": str(self.retry_after_seconds)}


class InvalidRequestError(DomainError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_request"


def build_error_response(error: DomainError) -> JSONResponse:
    return JSONResponse(
        error.build_response_body().model_dump(mode="json"),
        error.status_code,
        error.build_response_headers(),
    )


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(DomainError)
    async def handle_domain_error(_request: Request, error: DomainError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        # The default handler echoes `input`, which fails to encode if it holds a lone surrogate.
        messages = (f"{'.'.join(map(str, item['loc']))}: {item['msg']}" for item in error.errors())
        return build_error_response(InvalidRequestError("; ".join(messages)))
