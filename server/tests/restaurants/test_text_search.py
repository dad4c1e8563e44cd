from datetime import date

import pytest

from tests.restaurants.builders import (
    build_certificate,
    create_restaurant,
    create_restaurants,
    edit_restaurant,
    search_names,
)

NAMES = [
    "Phở Đà Nẵng",
    "兰州牛肉拉面",
    "浅草ハラールラーメン",
    "이태원할랄식당",
    "Biryani House",
    "Nasi Lemak",
    "McDonald's",
    "100% Halal",
]


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("pho da nang", "Phở Đà Nẵng"),
        ("PHỞ ĐÀ", "Phở Đà Nẵng"),
        ("拉面", "兰州牛肉拉面"),
        ("牛肉拉面", "兰州牛肉拉面"),
        ("肉", "兰州牛肉拉面"),
        ("ラーメン", "浅草ハラールラーメン"),
        ("ﾗｰﾒﾝ", "浅草ハラールラーメン"),
        ("らーめん", "浅草ハラールラーメン"),
        ("할랄", "이태원할랄식당"),
        ("lemak nasi", "Nasi Lemak"),
        ("lem na", "Nasi Lemak"),
        ("ｎａｓｉ", "Nasi Lemak"),
        ("mcdonalds", "McDonald's"),
        ("McDonald’s", "McDonald's"),
        ("100%", "100% Halal"),
        ("biryni", "Biryani House"),
        ("viryani", "Biryani House"),
        ("nsai lemak", "Nasi Lemak"),
    ],
)
async def test_query_finds_only_the_expected_name(client, session, query, expected_name):
    await create_restaurants(session, *({"name": name} for name in NAMES))

    assert await search_names(client, q=query, country="SG") == [expected_name]


@pytest.mark.parametrize(
    "query", ["%", "a_b", "'; --", "a & b", "!(x:*)|y", "\\", "パラール", "🍜", "ﷺ" * 100]
)
async def test_special_characters_are_treated_as_text(client, session, query):
    await create_restaurants(session, *({"name": name} for name in NAMES))

    assert await search_names(client, q=query) == []


@pytest.mark.parametrize("query", ["清真", "peranakan", "singapore", "arab street", "pandan arab"])
async def test_query_matches_the_other_fields(client, session, query):
    await create_restaurant(
        session,
        name="Pandan",
        local_name="清真餐厅",
        cuisines=["Peranakan"],
        city="Singapore",
        address="12 Arab Street",
    )

    assert await search_names(client, q=query) == ["Pandan"]


async def test_relevance_is_exact_name_then_words_then_prefix_then_other_fields(client, session):
    await create_restaurants(
        session,
        {"name": "A Stall", "address": "1 Nasi Road"} | build_certificate(),
        {"name": "Nasihah Cafe"},
        {"name": "Warung Nasi"},
        {"name": "Nasi"},
    )

    assert await search_names(client, q="nasi") == [
        "Nasi",
        "Warung Nasi",
        "Nasihah Cafe",
        "A Stall",
    ]


async def test_ties_put_a_valid_certificate_first_and_then_sort_by_name(client, session):
    await create_restaurants(
        session,
        {"name": "Nasi B"} | build_certificate(date(2020, 1, 1)),
        {"name": "Nasi C"} | build_certificate(),
        {"name": "nasi a"},
    )

    assert await search_names(client, q="nasi") == ["Nasi C", "nasi a", "Nasi B"]


async def test_response_reports_the_corrected_query(client, session):
    await create_restaurant(session, name="Biryani House")

    response = await client.get("/restaurants", params={"q": "Biryni house"})

    assert response.json()["correctedQuery"] == "biryani house"


async def test_corrected_query_omits_the_cuisine_marker(client, session):
    await create_restaurant(session, cuisines=["Middle Eastern"])

    response = await client.get("/restaurants", params={"q": "middleastern"})

    assert response.json()["correctedQuery"] == "middleeastern"


async def test_word_with_matches_is_not_corrected(client, session):
    await create_restaurants(session, {"name": "Sate"}, {"name": "Sake"}, {"name": "Sake"})

    assert await search_names(client, q="sate") == ["Sate"]


async def test_word_that_matches_only_in_another_country_is_corrected(client, session):
    await create_restaurants(session, {"name": "Briyani", "country": "MY"}, {"name": "Biryani"})

    assert await search_names(client, q="briyani", country="SG") == ["Biryani"]


@pytest.mark.parametrize("change", [{"name": "Satay"}, {"is_archived": True}])
async def test_word_that_an_edit_removed_is_corrected(client, session, change):
    await create_restaurant(session, name="Biryani")
    restaurant = await create_restaurant(session, name="Briyani")
    await edit_restaurant(session, restaurant, **change)

    assert await search_names(client, q="briyani") == ["Biryani"]
