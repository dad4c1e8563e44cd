"""These tests run the installed Tesseract, unless they replace it on PATH."""

import pytest

from dulang.hints import ocr
from dulang.hints.analysis import analyze_photos
from dulang.hints.schemas import LabelledPhoto
from tests.hints.builders import BISCUIT_LABEL, RICE_LABEL, build_label_image, save_photo


def analyze_label(directory, text, **image_options):
    return analyze_photos([save_photo(directory, build_label_image(text, **image_options))])


@pytest.fixture
def command_directory(tmp_path, monkeypatch):
    """An empty directory that is the whole of PATH."""
    directory = tmp_path / "bin"
    directory.mkdir()
    monkeypatch.setenv("PATH", str(directory))
    return directory


def write_tesseract_script(command_directory, command):
    path = command_directory / "tesseract"
    path.write_text(f"#!/bin/sh\n{command}\n")
    path.chmod(0o755)


@pytest.mark.parametrize(("color", "background"), [("black", "white"), ("white", "darkred")])
def test_ingredient_list_is_read_and_flagged(tmp_path, color, background):
    hints = analyze_label(tmp_path, BISCUIT_LABEL, color=color, background=background)

    assert (hints.ocr_status, hints.suggested_status) == ("read", "doubtful")
    assert hints.ingredient_text.startswith("wheat flour, sugar, palm oil, whey powder")
    assert [flag.ingredient for flag in hints.ingredient_check.flags] == [
        "Whey",
        "Polyglycerol polyricinoleate (E476)",
    ]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        (RICE_LABEL, "likely_halal"),
        (f"HALAL CERTIFIED\n{RICE_LABEL}", "likely_halal"),
        ("Ingredients: wheat flour, lard, salt.", "likely_not_halal"),
        (f"Pork crackers\n{RICE_LABEL}", "unknown"),
        ("Zutaten: Zucker, Weizenmehl, Salz.", "unknown"),
    ],
)
def test_suggested_status_follows_the_text(tmp_path, text, expected):
    assert analyze_label(tmp_path, text).suggested_status == expected


def test_list_on_two_photos_is_joined_without_repeats(tmp_path):
    texts = ["Ingredients: wheat flour, sugar"] * 2 + ["palm oil, sea salt"]
    photos = [save_photo(tmp_path, build_label_image(text)) for text in texts]

    assert analyze_photos(photos).ingredient_text == "wheat flour, sugar, palm oil, sea salt"


def test_front_photo_without_a_heading_is_no_ingredient_list(tmp_path):
    photo = save_photo(tmp_path, build_label_image("Sweet potato chips"), label="front")

    hints = analyze_photos([photo])

    assert (hints.photos[0].text, hints.ingredient_text) == ("Sweet potato chips", "")


def test_photo_without_text_has_nothing_readable(tmp_path):
    hints = analyze_label(tmp_path, "")

    assert (hints.ocr_status, hints.suggested_status) == ("nothing_readable", "unknown")


def test_missing_file_fails_without_losing_the_other_photos(tmp_path):
    missing_photo = LabelledPhoto(tmp_path / "missing.jpg", "ingredients")

    hints = analyze_photos([missing_photo, save_photo(tmp_path, build_label_image(RICE_LABEL))])

    assert (hints.ocr_status, hints.suggested_status) == ("failed", "unknown")
    assert hints.ingredient_text.startswith("brown rice")


def test_missing_tesseract_is_unavailable(tmp_path, command_directory):
    assert analyze_label(tmp_path, RICE_LABEL).ocr_status == "unavailable"


@pytest.mark.parametrize("command", ["exit 1", "exit 0", "exec /bin/sleep 60"])
def test_error_missing_output_or_timeout_is_failed(
    tmp_path, command_directory, monkeypatch, command
):
    write_tesseract_script(command_directory, command)
    monkeypatch.setattr(ocr, "OCR_TIMEOUT_SECONDS", 0.5)

    assert analyze_label(tmp_path, RICE_LABEL).ocr_status == "failed"


def test_blurred_photo_is_marked_without_tesseract(tmp_path, command_directory):
    images = [build_label_image(RICE_LABEL, blur_radius=radius) for radius in (0, 1, 5)]

    hints = analyze_photos([save_photo(tmp_path, image) for image in images])

    assert [photo.is_blurred for photo in hints.photos] == [False, False, True]


def test_resized_and_darkened_copy_is_a_duplicate(tmp_path, command_directory):
    original = build_label_image(BISCUIT_LABEL)
    copy = original.resize((700, 280)).point(lambda value: value * 0.7)
    images = [build_label_image(RICE_LABEL), original, copy]

    hints = analyze_photos([save_photo(tmp_path, image) for image in images])

    assert [photo.duplicate_of_index for photo in hints.photos] == [None, None, 1]
