"""Reads the text of a photo with the Tesseract command."""

import csv
import os
import subprocess
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

from PIL import Image, ImageChops, ImageFilter, ImageOps, ImageStat

from dulang.hints.images import resize_image

OCR_TIMEOUT_SECONDS = 60

# Tesseract skips a language whose data is not installed.
_LANGUAGES = "eng+msa+ind+jpn+kor+chi_sim+chi_tra+vie"
# One block of text, Sauvola's local threshold for uneven light, and no space between CJK letters.
_OPTIONS = ("--psm", "6", "-c", "thresholding_method=2", "-c", "preserve_interword_spaces=1")
# A close-up reads best when it is reduced, and small print at the full stored size.
_LONG_EDGES = (1000, 1600)
_MIN_WORD_CONFIDENCE = 70
_MIN_CONFIDENT_CHARACTER_COUNT = 4
_MIN_CONFIDENT_RATIO = 0.3
_SUFFICIENT_CONFIDENT_RATIO = 0.9


class OcrUnavailableError(Exception):
    """The `tesseract` command is not on PATH."""


class OcrFailedError(Exception):
    """The `tesseract` command timed out or did not exit with status 0."""


@dataclass(frozen=True)
class _OcrResult:
    text: str
    character_count: int
    confident_character_count: int

    @property
    def confident_ratio(self) -> float:
        return self.confident_character_count / max(self.character_count, 1)

    @property
    def is_readable(self) -> bool:
        return (
            self.confident_character_count >= _MIN_CONFIDENT_CHARACTER_COUNT
            and self.confident_ratio >= _MIN_CONFIDENT_RATIO
        )


def read_image_text(image: Image.Image) -> str:
    """Returns the most confident reading of a grayscale `image`, or "" if it is only noise."""
    normal = ImageOps.autocontrast(image)
    inverted = ImageOps.invert(normal)
    # Tesseract needs dark text on a light ground. The less likely polarity is the fallback.
    for variant in (inverted, normal) if _has_light_text(normal) else (normal, inverted):
        result = _read_at_best_size(variant)
        if result.is_readable:
            return result.text
    return ""


def _read_at_best_size(image: Image.Image) -> _OcrResult:
    results = []
    for long_edge in _LONG_EDGES:
        result = _run_tesseract(resize_image(image, long_edge))
        if result.is_readable and result.confident_ratio >= _SUFFICIENT_CONFIDENT_RATIO:
            return result
        results.append(result)
    return max(results, key=lambda result: (result.is_readable, result.confident_character_count))


def _has_light_text(image: Image.Image) -> bool:
    """Text covers less area than its ground, so it deviates further from the local mean."""
    local_mean = image.filter(ImageFilter.BoxBlur(max(image.size) // 30))
    lighter = ImageStat.Stat(ImageChops.subtract(image, local_mean)).rms[0]
    darker = ImageStat.Stat(ImageChops.subtract(local_mean, image)).rms[0]
    return lighter > darker


def _run_tesseract(image: Image.Image) -> _OcrResult:
    with TemporaryDirectory() as directory:
        input_path = Path(directory, "input.pgm")
        output_path = Path(directory, "output")
        image.save(input_path)
        try:
            subprocess.run(
                ["tesseract", input_path, output_path, "-l", _LANGUAGES, *_OPTIONS, "txt", "tsv"],
                env=os.environ | {"OMP_THREAD_LIMIT": "1"},
                capture_output=True,
                check=True,
                timeout=OCR_TIMEOUT_SECONDS,
            )
        except FileNotFoundError as error:
            raise OcrUnavailableError("tesseract is not on PATH") from error
        except (subprocess.SubprocessError, OSError) as error:
            raise OcrFailedError(str(error)) from error
        return _parse_output(output_path)


def _parse_output(output_path: Path) -> _OcrResult:
    with output_path.with_suffix(".tsv").open(encoding="utf-8") as file:
        rows = list(csv.DictReader(file, delimiter="\t", quoting=csv.QUOTE_NONE))
    words = [(sum(map(str.isalnum, row["text"])), float(row["conf"])) for row in rows]
    lines = output_path.with_suffix(".txt").read_text(encoding="utf-8").splitlines()
    return _OcrResult(
        text="\n".join(" ".join(line.split()) for line in lines if line.strip()),
        character_count=sum(length for length, _ in words),
        confident_character_count=sum(
            length for length, confidence in words if confidence >= _MIN_WORD_CONFIDENCE
        ),
    )
