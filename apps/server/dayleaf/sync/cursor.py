"""A cursor holds the last revision that a device has of each scope. Devices treat it as opaque."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from uuid import UUID

from pydantic import NonNegativeInt, TypeAdapter

from dayleaf.sync.errors import InvalidCursorError

CURSOR_ADAPTER = TypeAdapter(dict[UUID, NonNegativeInt])


def encode_cursor(revisions: dict[UUID, int]) -> str:
    return urlsafe_b64encode(CURSOR_ADAPTER.dump_json(revisions)).decode()


def decode_cursor(cursor: str | None) -> dict[UUID, int]:
    if not cursor:
        return {}
    try:
        return CURSOR_ADAPTER.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidCursorError("since is not a cursor from an earlier pull") from error
