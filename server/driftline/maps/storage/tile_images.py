"""Encodes, converts and merges tile images."""

from collections.abc import Iterable
from io import BytesIO

import numpy as np
from PIL import Image, ImageEnhance

from driftline.maps.errors import MapFileError
from driftline.maps.tiling import TILE_SIZE_PIXELS, Theme

JPEG_QUALITY = 80
DARK_THEME_BRIGHTNESS = 0.55
OPAQUE = 255


def decode_image(content: bytes) -> Image.Image:
    try:
        return Image.open(BytesIO(content), formats=("PNG", "JPEG", "WEBP")).convert("RGBA")
    except OSError as error:
        raise MapFileError("A tile is not a PNG, JPEG or WebP image.") from error


def is_opaque(image: Image.Image) -> bool:
    return image.getchannel("A").getextrema()[0] == OPAQUE


def encode_jpeg(image: Image.Image, quality: int = JPEG_QUALITY) -> bytes:
    buffer = BytesIO()
    image.convert("RGB").save(buffer, "JPEG", quality=quality, optimize=True)
    return buffer.getvalue()


def encode_png(image: Image.Image) -> bytes:
    buffer = BytesIO()
    image.save(buffer, "PNG")
    return buffer.getvalue()


def convert_tile_image(content: bytes, theme: Theme) -> bytes:
    """Resample to TILE_SIZE_PIXELS, because the phone crops every tile by one size to zoom in."""
    image = decode_image(content)
    if theme == "dark":
        image = ImageEnhance.Brightness(image).enhance(DARK_THEME_BRIGHTNESS)
    image = image.resize((TILE_SIZE_PIXELS, TILE_SIZE_PIXELS), Image.Resampling.BICUBIC)
    return encode_jpeg(image) if is_opaque(image) else encode_png(image)


def merge_tile_images(top_content: bytes, lower_contents: Iterable[bytes]) -> bytes:
    """Give each pixel its most opaque value, so that a region's edge band hides no other map."""
    merged: Image.Image | None = None
    for lower_content in lower_contents:
        upper = merged or decode_image(top_content)
        if is_opaque(upper):
            break
        upper_pixels, lower_pixels = np.asarray(upper), np.asarray(decode_image(lower_content))
        is_lower_used = lower_pixels[..., 3:] > upper_pixels[..., 3:]
        merged = Image.fromarray(np.where(is_lower_used, lower_pixels, upper_pixels))
    return encode_png(merged) if merged else top_content
