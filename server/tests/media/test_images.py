import struct

import pytest
from PIL import ExifTags, Image, ImageCms

from tests.helpers import get_error_code
from tests.media.helpers import (
    RED_JPEG,
    download_image,
    encode_image,
    get_color_name,
    list_stored_keys,
    upload_image,
)

# For each EXIF orientation, the transform from the upright picture to the stored pixels.
STORED_TRANSFORMS = {
    1: None,
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_90,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_270,
}


def store_image(client, content):
    return download_image(client, upload_image(client, content))


def create_half_transparent_image():
    image = Image.new("RGBA", (64, 32), (0, 0, 0, 0))
    image.paste("red", (32, 0, 64, 32))
    return image


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "GIF", "AVIF"])
def test_each_format_is_stored_as_jpeg(client, image_format):
    image = store_image(client, encode_image(Image.new("RGB", (60, 40), "blue"), image_format))

    assert (image.format, image.size, get_color_name(image, (30, 20))) == ("JPEG", (60, 40), "blue")


@pytest.mark.parametrize(
    ("size", "expected_size"),
    [((4000, 3000), (1600, 1200)), ((1000, 3200), (500, 1600)), ((5000, 1), (1600, 1))],
)
def test_the_long_edge_is_reduced_to_1600_pixels(client, size, expected_size):
    response = upload_image(client, encode_image(Image.new("RGB", size)))

    assert (response.json["width"], response.json["height"]) == expected_size
    assert download_image(client, response).size == expected_size


@pytest.mark.parametrize("image_format", ["PNG", "WEBP", "GIF"])
def test_transparency_becomes_white(client, image_format):
    image = store_image(client, encode_image(create_half_transparent_image(), image_format))

    assert [get_color_name(image, (x, 16)) for x in (8, 56)] == ["white", "red"]


def test_an_animation_keeps_its_first_frame(client):
    first_frame, second_frame = (Image.new("RGB", (20, 20), color) for color in ("red", "blue"))
    content = encode_image(first_frame, "GIF", save_all=True, append_images=[second_frame])

    assert get_color_name(store_image(client, content), (10, 10)) == "red"


def test_cmyk_becomes_rgb(client):
    content = encode_image(Image.new("CMYK", (20, 20), (0, 255, 255, 0)))

    assert get_color_name(store_image(client, content), (10, 10)) == "red"


def test_16_bit_gray_keeps_its_tone(client):
    content = encode_image(Image.new("I;16", (20, 20), 32896), "PNG")

    assert get_color_name(store_image(client, content), (10, 10)) == "gray"


def test_an_embedded_color_profile_is_applied(client):
    srgb_profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    # With the red and blue primaries exchanged, red pixels mean blue.
    profile = srgb_profile.replace(b"rXYZ", b"temp").replace(b"bXYZ", b"rXYZ")
    profile = profile.replace(b"temp", b"bXYZ")
    content = encode_image(Image.new("RGB", (20, 20), "red"), icc_profile=profile)

    assert get_color_name(store_image(client, content), (10, 10)) == "blue"


def test_a_malformed_color_profile_is_ignored(client):
    content = encode_image(Image.new("RGB", (20, 20), "red"), icc_profile=b"not a profile")

    assert get_color_name(store_image(client, content), (10, 10)) == "red"


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
@pytest.mark.parametrize(("orientation", "transform"), STORED_TRANSFORMS.items())
def test_each_exif_orientation_is_stored_upright(client, image_format, orientation, transform):
    upright = Image.new("RGB", (96, 64), "white")
    upright.paste("red", (0, 0, 48, 32))
    upright.paste("blue", (48, 0, 96, 32))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    pixels = upright if transform is None else upright.transpose(transform)

    image = store_image(client, encode_image(pixels, image_format, exif=exif))

    corners = [get_color_name(image, position) for position in [(8, 8), (88, 8), (8, 56)]]
    assert (image.size, corners) == ((96, 64), ["red", "blue", "white"])


def test_a_malformed_exif_tag_does_not_prevent_rotation(client):
    orientation_entry = struct.pack("<HHIHH", ExifTags.Base.Orientation, 3, 1, 6, 0)
    # XResolution is a rational; this entry declares it as text.
    malformed_entry = struct.pack("<HHI4s", ExifTags.Base.XResolution, 2, 4, b"abc\0")
    exif = b"Exif\0\0II*\0\x08\0\0\0\x02\0" + orientation_entry + malformed_entry + bytes(4)

    image = store_image(client, encode_image(Image.new("RGB", (60, 40)), exif=exif, dpi=(72, 72)))

    assert image.size == (40, 60)


def test_location_and_other_metadata_are_removed(client):
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitude] = (51.0, 30.0, 0.0)
    content = encode_image(
        Image.new("RGB", (20, 20)), exif=exif, comment="At home", xmp=b"<GPSLatitude/>"
    )

    image = store_image(client, content)

    assert [marker for marker, _ in image.applist] == ["APP0"]


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param(RED_JPEG[:-40], "corrupt_image", id="truncated JPEG"),
        pytest.param(
            encode_image(Image.effect_noise((64, 64), 50), "PNG")[:500],
            "corrupt_image",
            id="truncated PNG",
        ),
        pytest.param(b"", "unsupported_format", id="empty"),
        pytest.param(b"<svg></svg>", "unsupported_format", id="SVG"),
        pytest.param(encode_image(Image.new("L", (8, 8)), "TIFF"), "unsupported_format", id="TIFF"),
        pytest.param(
            encode_image(Image.new("1", (5001, 5000)), "PNG"), "too_many_pixels", id="25 MP PNG"
        ),
    ],
)
def test_an_unusable_file_is_refused_with_its_cause(app, client, content, expected_code):
    assert get_error_code(upload_image(client, content)) == (422, expected_code)
    assert list_stored_keys(app) == set()
