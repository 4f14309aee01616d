"""Checks an uploaded image and re-encodes it without metadata."""

from io import BytesIO
from math import ceil
from typing import BinaryIO

from PIL import Image, ImageOps

ACCEPTED_FORMATS = ("JPEG", "PNG")
MAX_PIXEL_COUNT = 40_000_000
# Decoding a progressive or CMYK JPEG can take eight bytes a pixel, twice as much as a PNG.
MAX_COSTLY_PIXEL_COUNT = MAX_PIXEL_COUNT // 2
# Pillow allocates a pointer for each row, so a 1 x 40,000,000 image would take another 320 MB.
MAX_SOURCE_EDGE_PIXELS = 65_535
MAX_EDGE_PIXELS = 1280
JPEG_QUALITY = 80


class InvalidImageError(Exception):
    """The file is not a complete image in an accepted format, or has too many pixels."""


def check_dimensions(image: Image.Image) -> None:
    is_costly = "progressive" in image.info or image.mode == "CMYK"
    max_pixel_count = MAX_COSTLY_PIXEL_COUNT if is_costly else MAX_PIXEL_COUNT
    if image.width * image.height > max_pixel_count or max(image.size) > MAX_SOURCE_EDGE_PIXELS:
        raise InvalidImageError


def shrink_image(image: Image.Image) -> None:
    """Fit `image` into MAX_EDGE_PIXELS without making a second copy at full size."""
    scale = MAX_EDGE_PIXELS / max(image.size)
    image.draft(None, (ceil(image.width * scale), ceil(image.height * scale)))
    # Every filter but NEAREST first copies an image that has an alpha channel.
    image.thumbnail((2 * MAX_EDGE_PIXELS, 2 * MAX_EDGE_PIXELS), Image.Resampling.NEAREST)
    image.thumbnail((MAX_EDGE_PIXELS, MAX_EDGE_PIXELS))


def reencode_image(file: BinaryIO) -> bytes:
    """Return an upright JPEG of at most MAX_EDGE_PIXELS on each side."""
    try:
        with Image.open(file, formats=ACCEPTED_FORMATS) as source:
            # `open` reads only the header, so this check precedes the allocation of pixels.
            check_dimensions(source)
            shrink_image(source)
            image = ImageOps.exif_transpose(source).convert("RGB")
    # Pillow raises SyntaxError for a corrupt PNG chunk.
    except (OSError, SyntaxError, ValueError, Image.DecompressionBombError) as error:
        raise InvalidImageError from error
    image.info.clear()
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
