import re

import pytest
from hypothesis import given, seed, settings
from hypothesis import strategies as st

from dulang.core.errors import FieldValueError
from dulang.products.barcodes import compute_check_digit, normalize_barcode

valid_barcodes = (
    st.sampled_from([7, 11, 12])
    .flatmap(lambda length: st.text("0123456789", min_size=length, max_size=length))
    .filter(int)
    .map(lambda payload: payload + compute_check_digit(payload))
)


@pytest.mark.parametrize(
    ("text", "expected_key"),
    [
        ("12345670", "12345670"),
        ("96385074", "96385074"),
        ("0000096385074", "96385074"),
        ("036000291452", "0036000291452"),
        ("0036000291452", "0036000291452"),
        (" 0 36000-29145 2", "0036000291452"),
        ("４００６３８１３３３９３１", "4006381333931"),
    ],
)
def test_valid_barcode_has_its_canonical_key(text, expected_key):
    assert normalize_barcode(text) == expected_key


@pytest.mark.parametrize(
    "text", ["12345678", "", "00000000", "0000000000000", "36000291452", "1234567a", "١٢٣٤٥٦٧٠"]
)
def test_invalid_barcode_is_rejected(text):
    with pytest.raises(FieldValueError) as error:
        normalize_barcode(text)

    assert error.value.message == "Invalid barcode"


@seed(1)
@given(valid_barcodes)
def test_padding_and_repeated_normalization_keep_the_key(barcode):
    key = normalize_barcode(barcode)

    assert normalize_barcode(barcode.zfill(13)) == normalize_barcode(key) == key
    assert int(key) == int(barcode)


@seed(2)
@given(valid_barcodes, st.integers(0, 12), st.integers(1, 9))
def test_any_single_wrong_digit_is_rejected(barcode, position, difference):
    index = position % len(barcode)
    wrong_digit = (int(barcode[index]) + difference) % 10

    with pytest.raises(FieldValueError):
        normalize_barcode(f"{barcode[:index]}{wrong_digit}{barcode[index + 1 :]}")


@seed(1)
@settings(database=None, deadline=None, max_examples=300)
@given(
    st.text() | st.text(st.characters(categories=["Nd", "No", "Zs", "Pd"]), min_size=8, max_size=14)
)
def test_arbitrary_text_gives_a_key_or_the_barcode_error(text):
    try:
        key = normalize_barcode(text)
    except FieldValueError:
        return

    assert re.fullmatch("[0-9]{8}|[0-9]{13}", key)
