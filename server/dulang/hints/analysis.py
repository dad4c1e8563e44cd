"""Turns a contribution's photos into hints for its reviewer. Hints never set a status."""

import logging
from collections.abc import Sequence
from dataclasses import dataclass
from difflib import SequenceMatcher

from dulang.hints.extraction import extract_ingredient_text, has_ingredient_heading
from dulang.hints.images import (
    compute_fingerprint,
    is_duplicate_fingerprint,
    is_image_blurred,
    load_grayscale_image,
)
from dulang.hints.ocr import OcrFailedError, OcrUnavailableError, read_image_text
from dulang.hints.schemas import LabelledPhoto, MachineHints, OcrStatus, PhotoHints, SuggestedStatus
from dulang.ingredients.check import check_ingredients
from dulang.ingredients.schemas import FlagSeverity, IngredientCheck

logger = logging.getLogger(__name__)

_INGREDIENTS_LABEL = "ingredients"
_MIN_REPEAT_SIMILARITY = 0.8


@dataclass
class _PhotoAnalysis:
    photo: LabelledPhoto
    hints: PhotoHints
    ocr_status: OcrStatus = OcrStatus.FAILED
    fingerprint: bytes | None = None


def analyze_photos(photos: Sequence[LabelledPhoto]) -> MachineHints:
    """Blocks for seconds per photo. A Tesseract or file error is reported in `ocr_status`."""
    analyses: list[_PhotoAnalysis] = []
    for photo in photos:
        analyses.append(_analyze_photo(photo, analyses))

    ingredient_text = _join_ingredient_texts(analyses)
    ingredient_check = check_ingredients(ingredient_text)
    ocr_status = _combine_ocr_statuses(analyses)
    photo_hints = [analysis.hints for analysis in analyses]
    return MachineHints(
        ocr_status=ocr_status,
        ingredient_text=ingredient_text,
        ingredient_check=ingredient_check,
        photos=photo_hints,
        suggested_status=_suggest_status(ingredient_check, analyses),
    )


def _analyze_photo(photo: LabelledPhoto, previous: Sequence[_PhotoAnalysis]) -> _PhotoAnalysis:
    hints = PhotoHints(
        photo_index=len(previous), text="", is_blurred=False, duplicate_of_index=None
    )
    analysis = _PhotoAnalysis(photo, hints)
    try:
        image = load_grayscale_image(photo.path)
        analysis.fingerprint = compute_fingerprint(image)
        hints.duplicate_of_index = _find_duplicate_index(analysis.fingerprint, previous)
        hints.is_blurred = is_image_blurred(image)
        hints.text = read_image_text(image)
        analysis.ocr_status = OcrStatus.READ if hints.text else OcrStatus.NOTHING_READABLE
    except OcrUnavailableError as error:
        logger.warning("OCR is unavailable: %s", error)
        analysis.ocr_status = OcrStatus.UNAVAILABLE
    except (OcrFailedError, OSError) as error:
        logger.warning("OCR failed for photo_index=%d: %s", hints.photo_index, error)
    return analysis


def _find_duplicate_index(fingerprint: bytes, previous: Sequence[_PhotoAnalysis]) -> int | None:
    for index, analysis in enumerate(previous):
        if analysis.fingerprint and is_duplicate_fingerprint(fingerprint, analysis.fingerprint):
            return index
    return None


def _combine_ocr_statuses(analyses: Sequence[_PhotoAnalysis]) -> OcrStatus:
    """An error on any photo takes precedence, since that photo may hold the ingredient list."""
    statuses = {analysis.ocr_status for analysis in analyses}
    precedence = (OcrStatus.UNAVAILABLE, OcrStatus.FAILED, OcrStatus.READ)
    return next((status for status in precedence if status in statuses), OcrStatus.NOTHING_READABLE)


def _join_ingredient_texts(analyses: Sequence[_PhotoAnalysis]) -> str:
    """A list can span several photos. A second reading of the same part is left out."""
    texts: list[str] = []
    for analysis in analyses:
        label_text = analysis.hints.text
        if analysis.photo.label == _INGREDIENTS_LABEL or has_ingredient_heading(label_text):
            text = extract_ingredient_text(label_text)
            if text and not any(_is_repeated_reading(text, previous) for previous in texts):
                texts.append(text)
    return ", ".join(texts)


def _is_repeated_reading(text: str, previous_text: str) -> bool:
    """True if `text` resembles `previous_text` and adds no flag to it."""
    similarity = SequenceMatcher(a=previous_text, b=text, autojunk=False).ratio()
    flagged, previously_flagged = (
        {flag.ingredient for flag in check_ingredients(reading).flags}
        for reading in (text, previous_text)
    )
    return similarity >= _MIN_REPEAT_SIMILARITY and flagged <= previously_flagged


def _suggest_status(check: IngredientCheck, analyses: Sequence[_PhotoAnalysis]) -> SuggestedStatus:
    if any(flag.severity is FlagSeverity.PROHIBITED for flag in check.flags):
        return SuggestedStatus.LIKELY_NOT_HALAL
    if check.flags:
        return SuggestedStatus.DOUBTFUL
    if check.is_recognized and not any(map(_is_inconclusive, analyses)):
        return SuggestedStatus.LIKELY_HALAL
    return SuggestedStatus.UNKNOWN


def _is_inconclusive(analysis: _PhotoAnalysis) -> bool:
    """True if part of the list may be unread, or text outside it has a flag ("Pork crackers")."""
    if analysis.photo.label == _INGREDIENTS_LABEL and (
        analysis.hints.is_blurred or analysis.ocr_status is not OcrStatus.READ
    ):
        return True
    return bool(check_ingredients(analysis.hints.text).flags)
