import asyncio

import pytest

from tests.products.builders import (
    BARCODE,
    build_barcode,
    create_product,
    fetch_product,
    fetch_product_history,
    put_product,
)


async def search_names(client, headers, **parameters):
    response = await client.get("/staff/products", params=parameters, headers=headers)
    return [product["name"] for product in response.json()["items"]]


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [
        ({"status": "doubtful", "reasons": []}, "Add at least one reason for this status."),
        ({"status": "likely_not_halal", "reasons": []}, "Add at least one reason for this status."),
        ({"status": "certified", "certifier": " "}, "Name the certifier."),
    ],
)
async def test_status_needs_its_evidence(client, staff_headers, overrides, expected_message):
    response = await put_product(client, staff_headers, **overrides)

    assert (response.status_code, response.json()["message"]) == (422, expected_message)


async def test_only_a_certified_product_keeps_its_certificate(client, staff_headers):
    await put_product(client, staff_headers, certifier="MUIS", certExpiry="2030-01-01")

    product = await fetch_product(client)

    assert (product["certifier"], product["certExpiry"]) == (None, None)


async def test_staff_see_the_stored_status_of_an_expired_certificate(client, staff_headers):
    await put_product(
        client, staff_headers, status="certified", certifier="MUIS", certExpiry="2026-01-01"
    )

    product = (await client.get(f"/staff/products/{BARCODE}", headers=staff_headers)).json()

    assert (product["status"], product["storedStatus"]) == ("certificate_expired", "certified")


async def test_one_of_two_concurrent_edits_is_stale(client, session, staff_headers):
    await create_product(session)

    responses = await asyncio.gather(
        *(put_product(client, staff_headers, name=name, version=1) for name in ("A", "B"))
    )

    saved, stale = sorted(responses, key=lambda response: response.status_code)
    assert (stale.status_code, stale.json()["code"]) == (409, "stale_edit")
    assert (await fetch_product(client))["name"] == saved.json()["name"]


async def test_creating_an_existing_product_is_a_conflict(client, session, staff_headers):
    await create_product(session)

    assert (await put_product(client, staff_headers, version=0)).status_code == 409


async def test_editing_a_missing_product_is_not_found(client, staff_headers):
    assert (await put_product(client, staff_headers, version=1)).status_code == 404


async def test_status_change_is_recorded_with_its_author(client, session, staff_headers):
    await create_product(session)
    await put_product(client, staff_headers, version=1)
    await put_product(client, staff_headers, version=2, name="Renamed")

    [entry] = await fetch_product_history(client, staff_headers)

    assert entry["author"]["email"] == "staff@example.com"
    assert entry["changes"] == [{"field": "status", "oldValue": "unknown", "newValue": "doubtful"}]


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ("gum fru", ["Fruit Gummies"]),
        ("ceria", ["Fruit Gummies"]),
        ("pho", ["Phở Gà"]),
        ("拉面", ["牛肉拉面"]),
        ("0 36000 29145 2", ["Phở Gà"]),
        ("036000", ["Phở Gà"]),
        ("20012", ["Fruit Gummies"]),
        ("%", []),
        ("'; -- & !x:*", []),
    ],
)
async def test_search_matches_name_brand_or_barcode(
    client, session, staff_headers, query, expected_names
):
    await create_product(session)
    await create_product(session, barcode="0036000291452", name="Phở Gà", brand=None)
    await create_product(session, barcode="96385074", name="牛肉拉面", brand=None)

    assert await search_names(client, staff_headers, q=query) == expected_names


async def test_renamed_product_is_found_by_its_new_name(client, session, staff_headers):
    await create_product(session)
    await put_product(client, staff_headers, version=1, name="Jelly Bears")

    assert await search_names(client, staff_headers, q="jelly") == ["Jelly Bears"]


async def test_unreviewed_filter_leaves_out_reviewed_products(client, session, staff_headers):
    await put_product(client, staff_headers)
    await create_product(session, barcode=build_barcode(1), name="Oats")

    assert await search_names(client, staff_headers, unreviewed=True) == ["Oats"]


async def test_pages_follow_name_order(client, session, staff_headers):
    for index, name in enumerate(["cocoa", "Banana", "apple"]):
        await create_product(session, barcode=build_barcode(index), name=name)

    first_page = (await client.get("/staff/products?limit=2", headers=staff_headers)).json()

    assert [product["name"] for product in first_page["items"]] == ["apple", "Banana"]
    assert await search_names(client, staff_headers, cursor=first_page["nextCursor"]) == ["cocoa"]
