"""Re-encodes uploads, so that only pixels and their colour profile reach storage."""

from dataclasses import dataclass
from io import BytesIO
from typing import BinaryIO

from PIL import Image, ImageOps

from dayleaf.media.errors import ImageTooLargeError, InvalidImageError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_PIXEL_COUNT = 65_000_000
THUMBNAIL_EDGE_PIXELS = 640
PHOTO_QUALITY = 90
THUMBNAIL_QUALITY = 80


@dataclass(frozen=True, kw_only=True)
class ProcessedPhoto:
    jpeg: bytes
    thumbnail_jpeg: bytes
    width: int
    height: int
    is_reduced: bool


def process_photo(file: BinaryIO, max_edge_pixels: int | None) -> ProcessedPhoto:
    """Return upright JPEGs without metadata. `max_edge_pixels=None` keeps the resolution."""
    try:
        return transcode_image(Image.open(file, formats=ACCEPTED_FORMATS), max_edge_pixels)
    except (ImageTooLargeError, MemoryError):
        raise
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError(max_pixel_count=MAX_PIXEL_COUNT) from error
    except Exception as error:
        # Pillow has no base exception: corrupt EXIF alone raises five unrelated types.
        raise InvalidImageError("file is not an intact JPEG, PNG or WebP image") from error


def transcode_image(image: Image.Image, max_edge_pixels: int | None) -> ProcessedPhoto:
    if image.width * image.height > MAX_PIXEL_COUNT:
        raise ImageTooLargeError(max_pixel_count=MAX_PIXEL_COUNT)
    source_edge_pixels = max(image.size)
    if max_edge_pixels is not None:
        # reducing_gap=1 decodes a JPEG at the smallest sufficient scale, which saves memory.
        image.thumbnail((max_edge_pixels, max_edge_pixels), reducing_gap=1)
    ImageOps.exif_transpose(image, in_place=True)
    image = convert_to_rgb(image)
    width, height = image.size
    jpeg = encode_jpeg(image, PHOTO_QUALITY)
    image.thumbnail((THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS))
    return ProcessedPhoto(
        jpeg=jpeg,
        thumbnail_jpeg=encode_jpeg(image, THUMBNAIL_QUALITY),
        width=width,
        height=height,
        is_reduced=max(width, height) < source_edge_pixels,
    )


def convert_to_rgb(image: Image.Image) -> Image.Image:
    if image.mode == "RGB":
        return image
    foreground = image.convert("RGBA")
    background = Image.new("RGB", image.size, "white")
    background.paste(foreground, mask=foreground)
    return background


def encode_jpeg(image: Image.Image, quality: int) -> bytes:
    output = BytesIO()
    # Pillow writes EXIF and XMP only on request, but copies the source's comment by default.
    image.save(
        output, "JPEG", quality=quality, icc_profile=image.info.get("icc_profile"), comment=b""
    )
    return output.getvalue()
