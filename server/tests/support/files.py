from io import BytesIO
from pathlib import Path

from PIL import Image


def encode_image(image, image_format="JPEG", **options):
    buffer = BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()


def build_image(size=(40, 30), image_format="JPEG"):
    return encode_image(Image.new("RGB", size, "navy"), image_format)


def read_audio(name="m4a-brand.m4a"):
    """Each file is silence, encoded by FFmpeg as its name describes."""
    return (Path(__file__).parent / "audio" / name).read_bytes()


def list_stored_files(settings):
    return [path for path in settings.media_directory.rglob("*") if path.is_file()]
