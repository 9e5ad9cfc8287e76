"""Removes the metadata of a JPEG without decoding its pixels."""

import re

MAX_SEGMENT_COUNT = 1000
START_OF_IMAGE = b"\xff\xd8"
END_OF_IMAGE = b"\xff\xd9"
START_OF_SCAN = b"\xff\xda"
# Within scan data, FF 00 is an escaped byte and FF D0 to FF D7 are restart markers.
MARKER_PATTERN = re.compile(rb"\xff[^\x00\xd0-\xd7\xff]")
# Frame headers, tables and scans, and the three application segments that determine colors.
REQUIRED_SEGMENT_PATTERN = re.compile(
    rb"\xff([\xc0-\xcf\xda-\xdd]|\xe0..JFIF\0|\xe2..ICC_PROFILE\0|\xee..Adobe)", re.DOTALL
)


def remove_jpeg_metadata(jpeg: bytes) -> bytes:
    """Return the required segments. Data after the image, such as a second image, is dropped."""
    segments = []
    offset = len(START_OF_IMAGE)
    while (marker := find_marker(jpeg, offset))[0] != END_OF_IMAGE:
        segment_length = int.from_bytes(jpeg[marker.end() : marker.end() + 2])
        offset = marker.end() + segment_length
        if marker[0] == START_OF_SCAN:
            offset = find_marker(jpeg, offset).start()
        if REQUIRED_SEGMENT_PATTERN.match(jpeg, marker.start()):
            segments.append(memoryview(jpeg)[marker.start() : offset])
        if len(segments) > MAX_SEGMENT_COUNT:
            raise ValueError(f"jpeg has more than {MAX_SEGMENT_COUNT} segments")
    return b"".join([START_OF_IMAGE, *segments, END_OF_IMAGE])


def find_marker(jpeg: bytes, offset: int) -> re.Match[bytes]:
    marker = MARKER_PATTERN.search(jpeg, offset)
    if marker is None:
        raise ValueError("jpeg has no end-of-image marker")
    return marker
