"""Conversion of an untrusted image file to the stored form."""

import struct
from contextlib import suppress
from dataclasses import dataclass
from io import BytesIO

from PIL import Image, ImageCms, ImageOps, UnidentifiedImageError

from cardlark.errors import ApiError

MAX_FILE_BYTES = 10 * 1024 * 1024
MAX_EDGE_PX = 1600
JPEG_QUALITY = 88
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "GIF", "AVIF")

# A JPEG is decoded at a reduced scale, and the other formats at full size.
MAX_JPEG_PIXEL_COUNT = 64_000_000
MAX_PIXEL_COUNT = 25_000_000

DECODING_ERRORS = (OSError, SyntaxError, ValueError, EOFError, RuntimeError, struct.error)


@dataclass(frozen=True)
class Jpeg:
    content: bytes
    width: int
    height: int


def check_file_size(byte_count: int) -> None:
    if byte_count > MAX_FILE_BYTES:
        raise ApiError(422, "image_too_large", f"The image exceeds {MAX_FILE_BYTES} bytes.")


def convert_to_jpeg(content: bytes) -> Jpeg:
    """Return an upright, opaque sRGB JPEG without metadata. An animation yields its first frame."""
    check_file_size(len(content))
    try:
        image = _decode_image(content)
    except UnidentifiedImageError:
        message = f"The file is not one of {', '.join(ACCEPTED_FORMATS)}."
        raise ApiError(422, "unsupported_format", message) from None
    except Image.DecompressionBombError as error:
        raise ApiError(422, "too_many_pixels", str(error)) from None
    except DECODING_ERRORS:
        raise ApiError(422, "corrupt_image", "The image cannot be decoded.") from None

    # A new image has no metadata, and shows white through transparent pixels.
    canvas = Image.new("RGB", image.size, "white")
    canvas.paste(image, mask=image)
    output = BytesIO()
    canvas.save(output, "JPEG", quality=JPEG_QUALITY)
    return Jpeg(output.getvalue(), *canvas.size)


def _decode_image(content: bytes) -> Image.Image:
    """Return the upright RGBA pixels, within MAX_EDGE_PX."""
    image: Image.Image = Image.open(BytesIO(content), formats=ACCEPTED_FORMATS)
    _check_pixel_count(image)
    image.draft(None, (MAX_EDGE_PX, MAX_EDGE_PX))
    image.load()
    # After transposing, Pillow rewrites the EXIF block, which fails on a camera's malformed tags.
    with suppress(TypeError, *DECODING_ERRORS):
        ImageOps.exif_transpose(image, in_place=True)
    return _convert_to_srgb(image).resize(_fit_size(image), Image.Resampling.LANCZOS)


def _fit_size(image: Image.Image) -> tuple[int, int]:
    """Unlike thumbnail(), never round an edge down to zero."""
    scale = min(1, MAX_EDGE_PX / max(image.size))
    return max(1, round(image.width * scale)), max(1, round(image.height * scale))


def _check_pixel_count(image: Image.Image) -> None:
    limit = MAX_JPEG_PIXEL_COUNT if image.format in ("JPEG", "MPO") else MAX_PIXEL_COUNT
    if image.width * image.height > limit:
        raise Image.DecompressionBombError(
            f"The image has {image.width}x{image.height} pixels; the limit is {limit}."
        )


def _convert_to_srgb(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # convert() would clip 16-bit values to 255.
        image = image.point(lambda value: value / 257)
    if (profile := image.info.get("icc_profile")) and image.mode in ("RGB", "RGBA", "CMYK"):
        # Browsers also ignore a profile that is malformed or does not match the pixels.
        with suppress(ImageCms.PyCMSError):
            output_mode = "RGB" if image.mode == "CMYK" else image.mode
            srgb_profile = ImageCms.createProfile("sRGB")
            transform = ImageCms.buildTransform(
                BytesIO(profile), srgb_profile, image.mode, output_mode
            )
            image = transform.apply(image)
    return image.convert("RGBA")
