from http import HTTPStatus

from dayleaf.errors import DomainError, RetryableError


class InvalidSessionError(DomainError):
    status_code = HTTPStatus.UNAUTHORIZED
    code = "invalid_session"

    def build_response_headers(self) -> dict[str, str]:
        return {"WWW-Authenticate": "Bearer"}


class InvalidIdTokenError(DomainError):
    status_code = HTTPStatus.UNAUTHORIZED
    code = "invalid_id_token"


class IdentityProviderUnavailableError(RetryableError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
    code = "identity_provider_unavailable"
