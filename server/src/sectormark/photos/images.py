"""JPEG inspection and thumbnails."""

import io
from pathlib import Path
from typing import BinaryIO

from PIL import Image, ImageOps

from sectormark.errors import ApiError, ErrorCode

MAX_PIXEL_COUNT = 40_000_000
THUMBNAIL_SIZE = (480, 480)
THUMBNAIL_QUALITY = 75

# `check_jpeg_header` enforces a lower limit than Pillow's, with an error that names it.
Image.MAX_IMAGE_PIXELS = None


def check_jpeg_header(content: BinaryIO) -> None:
    """Read only the header, so a small file that claims a huge image costs no memory."""
    try:
        width, height = Image.open(content, formats=["JPEG"]).size
    except (OSError, SyntaxError, ValueError) as error:
        # Pillow's own errors have no errno. A failing disk is not the client's mistake.
        if isinstance(error, OSError) and error.errno is not None:
            raise
        raise ApiError(ErrorCode.INVALID_PHOTO, "file is not a JPEG image.") from error
    if width * height > MAX_PIXEL_COUNT:
        raise ApiError(ErrorCode.PHOTO_TOO_LARGE, f"file exceeds {MAX_PIXEL_COUNT} pixels.")


def render_thumbnail(path: Path) -> bytes | None:
    """Return an upright JPEG without metadata, or None if the image data cannot be decoded."""
    output = io.BytesIO()
    try:
        with Image.open(path, formats=["JPEG"]) as image:
            # `thumbnail` lets the decoder scale down, so the full image is never in memory.
            image.thumbnail(THUMBNAIL_SIZE)
            upright_image = ImageOps.exif_transpose(image).convert("RGB")
            upright_image.save(output, "JPEG", quality=THUMBNAIL_QUALITY)
    except (OSError, SyntaxError, ValueError):
        return None
    return output.getvalue()
