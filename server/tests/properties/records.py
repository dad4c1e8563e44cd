"""Creates records in every state, and lists valid values for the API's fields."""

from dulang.accounts.models import Role
from dulang.restaurants.hours import WEEKDAYS
from tests.accounts.builders import create_user
from tests.contributions.builders import (
    create_contribution,
    create_draft,
    list_contributions,
    post_claim,
)
from tests.core.builders import build_photo
from tests.menus.builders import create_menu_item
from tests.offerings.builders import create_offering
from tests.orders.builders import FIRST_SLOT, create_order_api
from tests.payments.builders import pay_invoice
from tests.products.builders import BARCODE, build_barcode, create_product
from tests.registrations.builders import post_registration, upload_proof
from tests.restaurants.builders import build_certificate, create_restaurant

CONSTANT_VALUES = {
    "barcode": [BARCODE],
    "country": ["SG"],
    "email": ["aisyah@example.com"],
    "lat": [1.3],
    "lng": [103.86],
    "south": [1.2],
    "north": [1.4],
    "west": [103.7],
    "east": [104],
    "radius": [10],
    "q": ["", "a", "nasi", "nasy"],
    "cuisine": [""],
    "openNow": [False],
    "acceptsPreOrders": [False],
    "phone": ["+65 6123 4567"],
    "timezone": ["Asia/Singapore"],
    "pickupAt": [FIRST_SLOT],
    "version": [0, 1],
    "expectedTotalCents": [None],
    "name": ["Rice"],
    "labels": [["front"]],
    "photo": [build_photo()],
    "photos": [[build_photo()]],
    **{weekday: [[["09:00", "21:00"]]] for weekday in WEEKDAYS},
}


async def create_records(client, session, *, customer_headers, staff_headers):
    """Return the partner's headers, and the valid values of each field, by name in lower case."""
    api = await create_order_api(client, session, customer_headers, **build_certificate())
    await create_restaurant(session, name="Nasi Padang Kampong Glam")
    await create_product(session)
    await create_product(session, barcode=build_barcode(1))
    second_item = await create_menu_item(session, api.restaurant, name="Teh tarik", position=1)
    offerings = [await create_offering(session) for _ in range(2)]
    other_user = await create_user(session, role=Role.STAFF)
    report_body = {"barcode": BARCODE, "reason": "wrong_name"}
    reports = [(await client.post("/reports", json=report_body)).json() for _ in range(2)]

    values = CONSTANT_VALUES | {
        "restaurantId": [str(api.restaurant.id)],
        "partnerRestaurantId": [str(api.restaurant.id)],
        "recordId": [BARCODE, str(api.restaurant.id)],
        "itemId": [str(api.item.id)],
        "menuItemId": [str(api.item.id)],
        "itemIds": [[str(second_item.id), str(api.item.id)]],
        "offeringId": [str(offerings[0].id)],
        "userId": [str(other_user.id)],
        "reportId": [reports[0]["id"]],
    }
    values |= await _create_orders(api)
    values |= await _create_registrations(client, customer_headers, staff_headers, offerings[0])
    values |= await _create_contributions(client, customer_headers, staff_headers)
    values["photoId"] = [
        values.pop("proofPhotoId"),
        values.pop("contributionPhotoId"),
        await _upload_menu_photo(api),
    ]
    return api.partner_headers, {normalize_name(name): item for name, item in values.items()}


def normalize_name(name):
    """Give a path parameter such as order_id the same name as the field orderId."""
    return name.replace("_", "").lower()


async def _create_orders(api):
    states = ["pending_payment", "paid", "accepted", "ready"]
    orders = [await api.create_order(state) for state in states]
    cancelled_order = (await api.cancel_order(await api.create_order("paid"))).json()
    return {
        "orderId": [order["id"] for order in orders],
        "pickupCode": [orders[-1]["pickupCode"]],
        "refundId": [cancelled_order["payment"]["refunds"][0]["id"]],
    }


async def _create_registrations(client, customer_headers, staff_headers, offering):
    ids = []
    for _ in range(2):
        ids.append((await post_registration(client, customer_headers, offering)).json()["id"])
        await pay_invoice(client, customer_headers, registrationId=ids[-1])
    body = {"ids": ids[1:], "scheduledDate": "2027-01-20"}
    url = "/staff/registrations/advance"
    await client.post(url, json=body | {"state": "scheduled"}, headers=staff_headers)
    registration = (await upload_proof(client, staff_headers, ids[1])).json()
    return {
        "registrationId": ids,
        "ids": [ids[:1], ids[1:]],
        "proofPhotoId": registration["proofPhotoIds"][0],
    }


async def _create_contributions(client, customer_headers, staff_headers):
    ids = [await create_contribution(client, customer_headers) for _ in range(2)]
    await post_claim(client, staff_headers, ids[0])
    contribution = (await list_contributions(client, customer_headers))[0]
    return {
        "contributionId": [*ids, await create_draft(client, customer_headers)],
        "contributionPhotoId": contribution["photos"][0]["url"].rpartition("/")[2],
    }


async def _upload_menu_photo(api):
    response = await api.client.put(
        f"/partner/menu/items/{api.item.id}/photo",
        files={"photo": build_photo()},
        headers=api.partner_headers,
    )
    return response.json()["photoUrl"].rpartition("/")[2]
