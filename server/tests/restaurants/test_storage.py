import asyncio
import uuid
from datetime import date

from dulang.core.database import open_transaction
from dulang.restaurants.storage import save_restaurant, upsert_restaurants
from tests.restaurants.builders import build_restaurant_values, create_restaurant, edit_restaurant


async def test_upsert_inserts_then_replaces_by_id(client, session):
    row = build_restaurant_values(id=uuid.uuid4(), hours={"mon": [["11:00", "14:30"]]})
    await upsert_restaurants(session, rows=[row])
    await upsert_restaurants(session, rows=[row | {"name": "Satay 沙爹", "cuisines": ["Malay"]}])
    await session.commit()

    body = (await client.get(f"/restaurants/{row['id']}")).json()

    assert (body["name"], body["cuisines"]) == ("Satay 沙爹", ["Malay"])
    assert (body["hours"]["mon"], body["hours"]["tue"]) == ([["11:00", "14:30"]], [])


async def test_saving_recomputes_the_expiry_instant(client, session):
    restaurant = await create_restaurant(session, halal_type="certified", certifier="MUIS")
    restaurant.cert_expiry = date(2027, 1, 15)
    await save_restaurant(session, restaurant=restaurant)
    await session.commit()

    body = (await client.get(f"/restaurants/{restaurant.id}")).json()

    assert body["certExpiresAt"] == "2027-01-15T16:00:00Z"


async def test_saving_updates_pre_order_eligibility(session):
    restaurant = await create_restaurant(session, is_partner=True)
    restaurant.accepting_orders = True
    await save_restaurant(session, restaurant=restaurant)

    assert restaurant.accepts_pre_orders


async def list_cuisine_counts(client):
    body = (await client.get("/restaurants/cuisines", params={"country": "SG"})).json()
    return {item["cuisine"]: item["restaurantCount"] for item in body["items"]}


async def test_edit_does_not_wait_for_an_open_import_with_the_same_terms(client, context, session):
    restaurant = await create_restaurant(session, cuisines=["Thai"])

    async with open_transaction(context.engine) as import_session, asyncio.timeout(30):
        await upsert_restaurants(import_session, rows=[build_restaurant_values(cuisines=["Malay"])])
        await edit_restaurant(session, restaurant, cuisines=["Malay"])

    assert await list_cuisine_counts(client) == {"Malay": 2}


async def test_counts_include_every_statement_of_a_transaction(client, session):
    row = build_restaurant_values(id=uuid.uuid4(), cuisines=["Thai"])
    await upsert_restaurants(session, rows=[row, build_restaurant_values(cuisines=["Malay"])])
    await upsert_restaurants(session, rows=[row | {"cuisines": ["Malay", "Indian"]}])
    await session.commit()

    assert await list_cuisine_counts(client) == {"Malay": 2, "Indian": 1}
