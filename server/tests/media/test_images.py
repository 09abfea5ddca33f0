from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.support.factory import read_json, read_refusal
from tests.support.files import build_image, encode_image

# The transposition that a camera applied to the pixels, by EXIF orientation.
STORED_TRANSPOSITIONS = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_90,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_270,
}


def build_camera_photo(orientation):
    """Upright, the photo is 60×40 and white with a black top-left corner."""
    image = Image.new("RGB", (60, 40), "white")
    image.paste("black", (0, 0, 20, 15))
    if orientation in STORED_TRANSPOSITIONS:
        image = image.transpose(STORED_TRANSPOSITIONS[orientation])
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (12.0, 58.0, 0.0)}
    return encode_image(image, exif=exif)


def upload_and_download(account, content, path_suffix="", kind="image"):
    media_id = read_json(account.upload_file(content, kind))["id"]
    return Image.open(BytesIO(account.get(f"/media/{media_id}{path_suffix}").content))


@pytest.mark.parametrize("path_suffix", ["", "/thumbnail"])
@pytest.mark.parametrize("orientation", range(1, 9))
def test_photo_is_stored_upright(student, orientation, path_suffix):
    image = upload_and_download(student, build_camera_photo(orientation), path_suffix)

    assert image.size == (60, 40)
    assert image.convert("L").getpixel((5, 5)) < 30


@pytest.mark.parametrize("orientation", range(1, 9))
def test_photo_is_stored_without_gps(student, orientation):
    image = upload_and_download(student, build_camera_photo(orientation))

    assert dict(image.getexif()) == {}


@pytest.mark.parametrize(
    ("image_format", "kind"), [("PNG", "image"), ("WEBP", "image"), ("PNG", "drawing")]
)
def test_transparent_pixels_become_white(student, image_format, kind):
    content = encode_image(Image.new("RGBA", (20, 20), (0, 0, 0, 0)), image_format)

    assert upload_and_download(student, content, kind=kind).getpixel((5, 5)) == (255, 255, 255)


def test_16_bit_greyscale_keeps_its_brightness(student):
    content = encode_image(Image.new("I;16", (20, 20), 128 * 256), "PNG")

    assert upload_and_download(student, content).getpixel((5, 5)) == (128, 128, 128)


@pytest.mark.parametrize(
    ("path_suffix", "expected_size"), [("", (1600, 800)), ("/thumbnail", (320, 160))]
)
def test_large_photo_is_scaled_down(student, path_suffix, expected_size):
    image = upload_and_download(student, build_image((3200, 1600)), path_suffix)

    assert image.size == expected_size


def test_photo_over_5_megabytes_is_refused(student):
    content = build_image().ljust(5 * 1024 * 1024 + 1, b"\0")

    assert read_refusal(student.upload_file(content)) == (413, "image_too_large")


def test_photo_over_20_megapixels_is_refused(student):
    content = encode_image(Image.new("1", (5000, 4001)), "PNG")

    assert read_refusal(student.upload_file(content)) == (413, "too_many_pixels")


@pytest.mark.parametrize("content", [b"", b"<svg/>", build_image(image_format="GIF")], ids=len)
def test_other_file_types_are_refused(student, content):
    assert read_refusal(student.upload_file(content)) == (415, "unsupported_image")


def test_truncated_photo_is_refused(student):
    content = build_image((800, 600))

    assert read_refusal(student.upload_file(content[:2000])) == (415, "damaged_image")
