from contextlib import suppress
from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageCms

from dayleaf.media.errors import ImageTooLargeError, InvalidImageError
from dayleaf.media.images import process_photo
from tests.media.photos import create_jpeg, encode_image

COPIED_AND_TRANSCODED = pytest.mark.parametrize(
    "progressive", [False, True], ids=["copied", "transcoded"]
)


def process_to_images(content):
    photo = process_photo(BytesIO(content), None)
    return [Image.open(BytesIO(jpeg)) for jpeg in (photo.jpeg, photo.thumbnail_jpeg)]


def test_exif_orientation_6_is_rotated_clockwise_in_photo_and_thumbnail():
    source = Image.new("RGB", (400, 300), "black")
    source.paste("white", (0, 0, 100, 100))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    for image in process_to_images(encode_image(source, exif=exif)):
        assert image.size == (300, 400)
        assert image.getpixel((299, 0)) == (255, 255, 255)


@COPIED_AND_TRANSCODED
def test_gps_tags_xmp_and_comments_are_removed(progressive):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (52.0, 31.0, 12.0)}
    source = create_jpeg(exif=exif, xmp=b"<gps/>", comment="Home", progressive=progressive)

    for image in process_to_images(source):
        assert [marker for marker, _content in image.applist] == ["APP0"]


@pytest.mark.parametrize("options", [{}, {"restart_marker_rows": 1}, {"keep_rgb": True}], ids=str)
def test_upright_jpeg_keeps_its_exact_pixels(options):
    source = encode_image(Image.effect_noise((64, 64), 80).convert("RGB"), **options)

    assert process_photo(BytesIO(source), None).jpeg == source


def test_second_image_after_the_first_is_removed():
    source = create_jpeg()

    assert process_photo(BytesIO(source + create_jpeg(comment="Home")), None).jpeg == source


def test_image_inside_a_metadata_segment_is_removed():
    source = create_jpeg(comment=create_jpeg((8, 8)))

    assert process_photo(BytesIO(source), None).jpeg == create_jpeg()


@COPIED_AND_TRANSCODED
def test_color_profile_is_kept(progressive):
    icc_profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()

    for image in process_to_images(create_jpeg(icc_profile=icc_profile, progressive=progressive)):
        assert image.info["icc_profile"] == icc_profile


@pytest.mark.parametrize(
    ("image_format", "mode"), [("WEBP", "RGB"), ("PNG", "P"), ("JPEG", "L"), ("JPEG", "CMYK")]
)
def test_opaque_image_becomes_an_rgb_jpeg(image_format, mode):
    for image in process_to_images(encode_image(Image.new(mode, (8, 8)), image_format)):
        assert (image.format, image.mode) == ("JPEG", "RGB")


@pytest.mark.parametrize("image_format", ["PNG", "WEBP"])
def test_transparent_image_becomes_a_jpeg_on_white(image_format):
    image, _thumbnail = process_to_images(encode_image(Image.new("RGBA", (8, 8)), image_format))

    assert (image.format, image.getpixel((0, 0))) == ("JPEG", (255, 255, 255))


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg/>", create_jpeg((400, 300))[:1000], encode_image(Image.new("L", (8, 8)), "TIFF")],
    ids=["empty", "svg", "truncated", "tiff"],
)
def test_content_that_is_no_accepted_image_is_refused(content):
    with pytest.raises(InvalidImageError):
        process_to_images(content)


def test_upright_jpeg_may_exceed_the_limit_of_decoded_pixels():
    image, _thumbnail = process_to_images(create_jpeg((5000, 4000)))

    assert image.size == (5000, 4000)


@pytest.mark.parametrize(
    ("image_format", "size"),
    [("JPEG", (9000, 8000)), ("JPEG", (5000, 4000)), ("PNG", (5000, 4000))],
)
def test_grayscale_image_above_a_pixel_limit_is_refused(image_format, size):
    with pytest.raises(ImageTooLargeError):
        process_to_images(encode_image(Image.new("L", size), image_format))


@pytest.mark.filterwarnings("ignore::UserWarning:PIL")
def test_corrupt_exif_causes_no_error_other_than_invalid_image():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (52.0, 31.0, 12.0)}
    exif_bytes = exif.tobytes()
    sizes = set()

    for index in range(len(exif_bytes)):
        corrupt_exif = exif_bytes[:index] + b"\x02" + exif_bytes[index + 1 :]
        with suppress(InvalidImageError):
            sizes.add(process_to_images(create_jpeg(exif=corrupt_exif))[0].size)

    assert sizes == {(40, 30), (30, 40)}
