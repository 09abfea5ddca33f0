import math
from io import BytesIO
from typing import BinaryIO

from PIL import Image, ImageOps, UnidentifiedImageError

from samjho.core.errors import ContentTooLargeError, UnsupportedMediaError
from samjho.services.media.processed_file import MEGABYTE, ProcessedFile

MAX_IMAGE_MEGABYTES = 5
MAX_MEGAPIXELS = 20
MAX_SIDE_PIXELS = 1600
THUMBNAIL_SIDE_PIXELS = 320
JPEG_QUALITY = 85
THUMBNAIL_MIME = "image/jpeg"


class TooManyPixelsError(ContentTooLargeError):
    def __init__(self) -> None:
        super().__init__("too_many_pixels", f"That photo is over {MAX_MEGAPIXELS} megapixels.")


def process_image(file: BinaryIO) -> ProcessedFile:
    """Re-encode `file` upright, on white, within `MAX_SIDE_PIXELS` and without metadata.

    Raises `ContentTooLargeError` or `UnsupportedMediaError`.
    """
    content = file.read()
    if len(content) > MAX_IMAGE_MEGABYTES * MEGABYTE:
        raise ContentTooLargeError(
            "image_too_large", f"That photo is over {MAX_IMAGE_MEGABYTES} MB."
        )
    source = _decode_image(content)
    # PNG keeps the thin lines of drawings and screenshots sharp.
    image_format = "PNG" if source.format == "PNG" else "JPEG"
    image = _flatten_onto_white(source)
    image.thumbnail((MAX_SIDE_PIXELS, MAX_SIDE_PIXELS))
    thumbnail = image.copy()
    thumbnail.thumbnail((THUMBNAIL_SIDE_PIXELS, THUMBNAIL_SIDE_PIXELS))
    return ProcessedFile(
        mime=f"image/{image_format.lower()}",
        contents={
            "original": _encode_image(image, image_format),
            "thumbnail": _encode_image(thumbnail, "JPEG"),
        },
        width=image.width,
        height=image.height,
    )


def _decode_image(content: bytes) -> Image.Image:
    try:
        image = Image.open(BytesIO(content), formats=["JPEG", "PNG", "WEBP"])
        if image.width * image.height > MAX_MEGAPIXELS * 1_000_000:
            raise TooManyPixelsError
        # Decodes a large JPEG at a fraction of its size. Other formats ignore it.
        image.draft(None, _get_stored_size(image))
        image.load()
        ImageOps.exif_transpose(image, in_place=True)
    except Image.DecompressionBombError as error:
        raise TooManyPixelsError from error
    except UnidentifiedImageError as error:
        raise UnsupportedMediaError(
            "unsupported_image", "That file isn’t a JPEG, PNG or WebP photo."
        ) from error
    except (OSError, SyntaxError, ValueError) as error:
        raise UnsupportedMediaError(
            "damaged_image", "That photo is damaged. Try taking it again."
        ) from error
    return image


def _get_stored_size(image: Image.Image) -> tuple[int, int]:
    scale = min(MAX_SIDE_PIXELS / max(image.size), 1)
    return math.ceil(image.width * scale), math.ceil(image.height * scale)


def _flatten_onto_white(source: Image.Image) -> Image.Image:
    """Return a new RGB image, which carries none of the metadata of `source`."""
    if source.mode == "I;16":
        # `convert` would clip 16-bit grey values to 255 instead of scaling them.
        source = source.point(lambda value: value / 256)
    image = Image.new("RGB", source.size, "white")
    if source.has_transparency_data:
        foreground = source.convert("RGBA")
        image.paste(foreground, mask=foreground)
    else:
        image.paste(source)
    return image


def _encode_image(image: Image.Image, image_format: str) -> bytes:
    buffer = BytesIO()
    image.save(buffer, image_format, quality=JPEG_QUALITY)
    return buffer.getvalue()
