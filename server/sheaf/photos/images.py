"""Checks an uploaded image and re-encodes it without metadata."""

from io import BytesIO
from typing import BinaryIO

from PIL import Image, ImageOps

ACCEPTED_FORMATS = ("JPEG", "PNG")
MAX_PIXEL_COUNT = 40_000_000
MAX_EDGE_PIXELS = 1280
JPEG_QUALITY = 80


class InvalidImageError(Exception):
    """The file is not a complete image in an accepted format, or has too many pixels."""


def reencode_image(file: BinaryIO) -> bytes:
    """Return an upright JPEG of at most MAX_EDGE_PIXELS on each side."""
    try:
        with Image.open(file, formats=ACCEPTED_FORMATS) as source:
            # `open` reads only the header, so this check precedes the allocation of pixels.
            if source.width * source.height > MAX_PIXEL_COUNT:
                raise InvalidImageError
            source.thumbnail((MAX_EDGE_PIXELS, MAX_EDGE_PIXELS))
            image = ImageOps.exif_transpose(source).convert("RGB")
    # Pillow raises SyntaxError for a corrupt PNG chunk.
    except (OSError, SyntaxError, ValueError, Image.DecompressionBombError) as error:
        raise InvalidImageError from error
    image.info.clear()
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
