"""Loads photos, and measures their sharpness and similarity."""

from pathlib import Path
from statistics import StatisticsError, correlation

from PIL import Image, ImageChops, ImageFilter, ImageStat

_SHARPNESS_LONG_EDGE = 800
_MIN_SHARPNESS = 0.15
_FINGERPRINT_EDGE = 128
_MIN_DUPLICATE_CORRELATION = 0.9


def load_grayscale_image(path: Path) -> Image.Image:
    with Image.open(path) as image:
        return image.convert("L")


def resize_image(image: Image.Image, long_edge: int) -> Image.Image:
    scale = long_edge / max(image.size)
    width, height = (max(round(edge * scale), 1) for edge in image.size)
    return image.resize((width, height), Image.Resampling.LANCZOS)


def is_image_blurred(image: Image.Image) -> bool:
    return measure_sharpness(image) < _MIN_SHARPNESS


def measure_sharpness(image: Image.Image) -> float:
    """Returns the ratio of fine to coarse detail, which depends on neither contrast nor content."""
    resized = resize_image(image, min(_SHARPNESS_LONG_EDGE, max(image.size)))
    fine, coarse = (
        ImageStat.Stat(ImageChops.difference(resized, resized.filter(blur))).rms[0]
        for blur in (ImageFilter.GaussianBlur(1), ImageFilter.GaussianBlur(4))
    )
    return fine / coarse if coarse else 0.0


def compute_fingerprint(image: Image.Image) -> bytes:
    """Keeps only fine detail, because different sides of one pack share their coarse shape."""
    thumbnail = image.resize((_FINGERPRINT_EDGE, _FINGERPRINT_EDGE), Image.Resampling.LANCZOS)
    local_mean = thumbnail.filter(ImageFilter.GaussianBlur(1))
    return ImageChops.subtract(thumbnail, local_mean, offset=128).tobytes()


def is_duplicate_fingerprint(first: bytes, second: bytes) -> bool:
    """Correlation tolerates resizing, recompression and a change of exposure."""
    try:
        return correlation(first, second) >= _MIN_DUPLICATE_CORRELATION
    except StatisticsError:
        # The correlation is undefined for an image of one colour.
        return first == second
