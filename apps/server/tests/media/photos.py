from io import BytesIO
from uuid import uuid4

from PIL import Image


def encode_image(image, image_format="JPEG", **save_options):
    output = BytesIO()
    image.save(output, image_format, **save_options)
    return output.getvalue()


def create_jpeg(size=(40, 30), **save_options):
    return encode_image(Image.new("RGB", size, "green"), **save_options)


async def upload_photo(client, content=None, *, media_id=None):
    return await client.post(
        "/media",
        data={"mediaId": str(media_id or uuid4())},
        files={"file": ("photo.jpg", create_jpeg() if content is None else content, "image/jpeg")},
    )


async def download_image(client, remote_key, variant="full"):
    response = await client.get(f"/media/{remote_key}", params={"variant": variant})
    return Image.open(BytesIO(response.raise_for_status().content))
