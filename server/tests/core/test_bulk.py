import pytest

from tests.restaurants.builders import create_restaurants
from tests.restaurants.import_builders import list_restaurants


@pytest.mark.parametrize("text", ["", "NULL", 'a"b', "a\\", "{a,b}", " a\n", "沙爹"])
async def test_text_is_stored_unchanged_in_a_column_and_in_an_array(session, text):
    await create_restaurants(session, {"address": text, "cuisines": [text, "Malay"]})

    [restaurant] = await list_restaurants(session)
    assert (restaurant.address, restaurant.cuisines) == (text, [text, "Malay"])


async def test_omitted_value_is_null_only_in_its_row(session):
    hours = {"mon": [["11:00", "14:30"]]}
    await create_restaurants(session, {"name": "A"}, {"name": "B", "hours": hours})

    assert [restaurant.hours for restaurant in await list_restaurants(session)] == [None, hours]
