from io import BytesIO

from PIL import Image


def encode_image(image, image_format="JPEG", **options):
    buffer = BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()


def build_image(size=(40, 30), image_format="JPEG"):
    return encode_image(Image.new("RGB", size, "navy"), image_format)
