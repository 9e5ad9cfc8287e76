"""Prepares uploads, so that only upright pixels and their color profile reach storage."""

import math
from dataclasses import dataclass
from io import BytesIO
from typing import BinaryIO

from PIL import ExifTags, Image, ImageOps
from PIL.JpegImagePlugin import JpegImageFile

from dayleaf.media.errors import ImageTooLargeError, InvalidImageError
from dayleaf.media.jpeg_segments import remove_jpeg_metadata

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_PIXEL_COUNT = 8192 * 8192
# A decoded image takes 4 bytes per pixel.
MAX_DECODED_PIXEL_COUNT = 4096 * 4096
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
        return process_image(Image.open(file, formats=ACCEPTED_FORMATS), file, max_edge_pixels)
    except (ImageTooLargeError, MemoryError):
        raise
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError(max_pixel_count=MAX_PIXEL_COUNT) from error
    except Exception as error:
        # Pillow has no base exception: corrupt EXIF alone raises five unrelated types.
        raise InvalidImageError("file is not an intact JPEG, PNG or WebP image") from error


def process_image(
    image: Image.Image, file: BinaryIO, max_edge_pixels: int | None
) -> ProcessedPhoto:
    enforce_pixel_limit(
        image, MAX_PIXEL_COUNT if is_baseline_jpeg(image) else MAX_DECODED_PIXEL_COUNT
    )
    if max_edge_pixels is not None and max(image.size) > max_edge_pixels:
        downscale_image(image, max_edge_pixels)
        return transcode_image(image, is_reduced=True)
    if is_baseline_jpeg(image) and is_upright_rgb(image):
        return copy_jpeg(image, file)
    return transcode_image(image, is_reduced=False)


def enforce_pixel_limit(image: Image.Image, max_pixel_count: int) -> None:
    if image.width * image.height > max_pixel_count:
        raise ImageTooLargeError(max_pixel_count=max_pixel_count)


def is_baseline_jpeg(image: Image.Image) -> bool:
    """Only these can be decoded at a smaller scale without a buffer of their full size."""
    return isinstance(image, JpegImageFile) and not image.info.get("progressive")


def is_upright_rgb(image: Image.Image) -> bool:
    return image.mode == "RGB" and image.getexif().get(ExifTags.Base.Orientation, 1) == 1


def copy_jpeg(image: Image.Image, file: BinaryIO) -> ProcessedPhoto:
    """Keep the encoded pixels, which loses no quality and needs no full-size bitmap."""
    width, height = image.size
    thumbnail_jpeg = encode_thumbnail(image)
    file.seek(0)
    return ProcessedPhoto(
        jpeg=remove_jpeg_metadata(file.read()),
        thumbnail_jpeg=thumbnail_jpeg,
        width=width,
        height=height,
        is_reduced=False,
    )


def transcode_image(image: Image.Image, *, is_reduced: bool) -> ProcessedPhoto:
    enforce_pixel_limit(image, MAX_DECODED_PIXEL_COUNT)
    ImageOps.exif_transpose(image, in_place=True)
    image = convert_to_rgb(image)
    width, height = image.size
    jpeg = encode_jpeg(image, PHOTO_QUALITY)
    return ProcessedPhoto(
        jpeg=jpeg,
        thumbnail_jpeg=encode_thumbnail(image),
        width=width,
        height=height,
        is_reduced=is_reduced,
    )


def encode_thumbnail(image: Image.Image) -> bytes:
    """Downscales `image` in place."""
    downscale_image(image, THUMBNAIL_EDGE_PIXELS)
    return encode_jpeg(image, THUMBNAIL_QUALITY)


def downscale_image(image: Image.Image, max_edge_pixels: int) -> None:
    width, height = (math.ceil(edge * max_edge_pixels / max(image.size)) for edge in image.size)
    # reducing_gap=1 decodes a JPEG at the smallest scale that covers both edges.
    image.thumbnail((width, height), reducing_gap=1)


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
