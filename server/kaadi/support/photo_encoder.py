"""Re-encodes an image: `python photo_encoder.py SOURCE_PATH OUTPUT_PATH`.

It runs as a process of its own, so it imports nothing from the application.
"""

import math
import sys
from enum import IntEnum
from pathlib import Path

from PIL import ExifTags, Image, ImageOps

# Cameras sold as 50-megapixel produce up to 8192 x 6144 pixels, which is 50.3 million.
MAX_PIXEL_COUNT = 8192 * 6144
# A limit on the area keeps the text of a tall screenshot legible.
MAX_OUTPUT_PIXEL_COUNT = 1600 * 1200
MAX_OUTPUT_SIDE_LENGTH = 4096
JPEG_QUALITY = 80
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "GIF")
BACKGROUND_COLOR = "white"


class ExitCode(IntEnum):
    SUCCESS = 0
    INVALID_IMAGE = 10
    TOO_MANY_PIXELS = 11


def encode_photo(source_path: Path, output_path: Path) -> ExitCode:
    try:
        with Image.open(source_path, formats=ACCEPTED_FORMATS) as image:
            if image.width * image.height > MAX_PIXEL_COUNT:
                return ExitCode.TOO_MANY_PIXELS
            photo = _copy_pixels(_downscale_image(image))
            _apply_orientation(photo, image.getexif().get(ExifTags.Base.Orientation))
    except Image.DecompressionBombError:
        return ExitCode.TOO_MANY_PIXELS
    # Pillow reports a damaged file with any of these.
    except (OSError, SyntaxError, ValueError):
        return ExitCode.INVALID_IMAGE
    photo.save(output_path, "JPEG", quality=JPEG_QUALITY, optimize=True)
    return ExitCode.SUCCESS


def _downscale_image(image: Image.Image) -> Image.Image:
    # Pillow resizes palette and bilevel images without smoothing, which makes text illegible.
    if image.mode in ("P", "1"):
        image = image.convert("RGBA")
    # It also clips 16-bit samples to 255 instead of scaling them.
    if image.mode == "I;16":
        image = image.point(lambda sample: sample / 256).convert("L")
    scale = math.sqrt(MAX_OUTPUT_PIXEL_COUNT / (image.width * image.height))
    side_length = min(round(max(image.size) * scale), MAX_OUTPUT_SIDE_LENGTH)
    # The smallest reducing_gap lets the JPEG decoder skip the most pixels.
    image.thumbnail((side_length, side_length), reducing_gap=1.0)
    return image


def _copy_pixels(image: Image.Image) -> Image.Image:
    """Return an opaque RGB image with the pixels of `image` and none of its metadata."""
    pixels = image.convert("RGBA")
    canvas = Image.new("RGB", image.size, BACKGROUND_COLOR)
    canvas.paste(pixels, mask=pixels)
    return canvas


def _apply_orientation(photo: Image.Image, orientation: int | None) -> None:
    # exif_transpose serializes every tag and raises on a mistyped one, so it gets only this tag.
    photo.getexif()[ExifTags.Base.Orientation] = orientation
    ImageOps.exif_transpose(photo, in_place=True)


if __name__ == "__main__":
    sys.exit(encode_photo(Path(sys.argv[1]), Path(sys.argv[2])))
