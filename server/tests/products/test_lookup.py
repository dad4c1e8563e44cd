from datetime import UTC, datetime

import pytest

from tests.products.builders import BARCODE, create_product, fetch_product, put_product


def list_marked_words(product):
    code_units = product["ingredientText"].encode("utf-16-le")
    return [
        code_units[2 * span["start"] : 2 * span["end"]].decode("utf-16-le")
        for span in product["markedSpans"]
    ]


async def test_wrong_check_digit_is_an_invalid_barcode(client):
    response = await client.get("/products/12345678")

    assert (response.status_code, response.json()["message"]) == (422, "Invalid barcode")


async def test_missing_product_is_not_in_database_yet(client):
    response = await client.get(f"/products/{BARCODE}")

    assert (response.status_code, response.json()["message"]) == (404, "Not in database yet")


async def test_upc_a_finds_the_product_stored_as_ean_13(client, session):
    await create_product(session, barcode="0036000291452")

    assert (await fetch_product(client, "036000291452"))["barcode"] == "0036000291452"


async def test_unreviewed_product_is_unknown_with_automatic_flags(client, session):
    await create_product(session, ingredient_text="Wheat flour, lard, seasoning (salt, sugar)")

    product = await fetch_product(client)

    assert product["status"] == "unknown"
    assert product["ingredients"] == ["Wheat flour", "lard", "seasoning (salt, sugar)"]
    assert [flag["severity"] for flag in product["automaticCheck"]["flags"]] == ["prohibited"]
    assert set(product["automaticCheck"]) == {"flags", "isRecognized"}
    assert list_marked_words(product) == ["lard"]


async def test_reviewed_product_has_no_automatic_check(client, staff_headers):
    await put_product(client, staff_headers, status="likely_halal", reasons=[])

    product = await fetch_product(client)

    assert (product["automaticCheck"], product["markedSpans"]) == (None, [])


async def test_product_saved_as_unknown_keeps_its_automatic_flags(client, staff_headers):
    await put_product(client, staff_headers, status="unknown", reasons=[])

    product = await fetch_product(client)

    assert product["reviewedAt"] is None
    assert list_marked_words(product) == ["gelatine"]


@pytest.mark.parametrize(
    ("text", "reason", "expected_words"),
    [
        ("Sugar, GELATINE, E471", "Gelatine", ["GELATINE"]),
        ("Sugar, colour (E120), gelatine", "Carmine", ["E120"]),
        ("🍬 Sugar, secret sauce", "Secret sauce", ["secret sauce"]),
        ("Graham flour, ham", "Ham", ["ham"]),
        ("砂糖、特製たれ粉末", "特製たれ", ["特製たれ"]),
        ("Sugar, salt", "Shared (line", []),
    ],
)
async def test_reasons_mark_their_words(client, staff_headers, text, reason, expected_words):
    reasons = [{"ingredient": reason, "note": "Source not stated."}]
    await put_product(client, staff_headers, ingredientText=text, reasons=reasons)

    assert list_marked_words(await fetch_product(client)) == expected_words


async def test_certificate_expires_at_midnight_in_singapore(client, staff_headers, clock):
    await put_product(
        client, staff_headers, status="certified", certifier="MUIS", certExpiry="2027-01-15"
    )

    clock.now = datetime(2027, 1, 15, 15, 59, 59, tzinfo=UTC)
    valid_product = await fetch_product(client)
    clock.advance(seconds=1)
    expired_product = await fetch_product(client)

    assert valid_product["status"] == "certified"
    assert valid_product["certExpiresAt"] == "2027-01-15T16:00:00Z"
    assert expired_product["status"] == "certificate_expired"


@pytest.mark.parametrize(
    ("overrides", "is_incomplete"),
    [({}, False), ({"ingredient_text": None}, True), ({"brand": None}, True)],
)
async def test_missing_label_facts_make_a_product_incomplete(
    client, session, overrides, is_incomplete
):
    await create_product(session, **overrides)

    assert (await fetch_product(client))["isIncomplete"] is is_incomplete
