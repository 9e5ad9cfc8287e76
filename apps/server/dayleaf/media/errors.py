from http import HTTPStatus

from dayleaf.errors import DomainError, RetryableError
from dayleaf.media.keys import MediaKey


class InvalidImageError(DomainError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_image"


class ImageTooLargeError(DomainError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "image_too_large"

    def __init__(self, *, max_pixel_count: int) -> None:
        super().__init__(f"file has more than {max_pixel_count} pixels")


class MediaNotFoundError(DomainError):
    """Also raised for forbidden media, so that the response does not reveal its existence."""

    status_code = HTTPStatus.NOT_FOUND
    code = "media_not_found"

    def __init__(self, key: MediaKey) -> None:
        super().__init__(f"no accessible media has key={key}")


class StorageUnavailableError(RetryableError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
    code = "storage_unavailable"
