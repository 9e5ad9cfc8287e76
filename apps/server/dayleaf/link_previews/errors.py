from http import HTTPStatus

from dayleaf.errors import DomainError


class LinkNotAllowedError(DomainError):
    """Permanent: the server never requests this URL."""

    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "link_not_allowed"


class LinkUnavailableError(DomainError):
    """The linked site did not serve the page. A retry can succeed."""

    status_code = HTTPStatus.BAD_GATEWAY
    code = "link_unavailable"
