from dataclasses import dataclass

from httpx2 import AsyncClient

from dulang.menus.models import MenuItem
from dulang.restaurants.hours import WEEKDAYS
from dulang.restaurants.models import Restaurant
from tests.accounts.builders import create_partner_headers
from tests.menus.builders import create_menu_item
from tests.payments.builders import add_idempotency_key, create_intent, pay_invoice
from tests.restaurants.builders import create_restaurant

# 12:30 in Singapore, the first slot at START_TIME.
FIRST_SLOT = "2027-01-15T04:30:00Z"


def build_daily_hours(*intervals):
    return {weekday: list(intervals) for weekday in WEEKDAYS}


async def create_partner_restaurant(session, **overrides):
    values = {
        "is_partner": True,
        "accepting_orders": True,
        "hours": build_daily_hours(["00:00", "00:00"]),
    }
    return await create_restaurant(session, **values | overrides)


@dataclass
class OrderApi:
    """The requests of one customer and one partner, whose menu has a S$6.50 item."""

    client: AsyncClient
    restaurant: Restaurant
    item: MenuItem
    customer_headers: dict
    partner_headers: dict

    def build_line(self, **overrides):
        return {"menuItemId": str(self.item.id), "qty": 2} | overrides

    async def post_order(self, *, headers=None, **overrides):
        body = {
            "restaurantId": str(self.restaurant.id),
            "items": [self.build_line()],
            "pickupAt": FIRST_SLOT,
        }
        headers = headers or add_idempotency_key(self.customer_headers)
        return await self.client.post("/orders", json=body | overrides, headers=headers)

    async def create_order(self, state="pending_payment", **overrides):
        """Create an order and take it to `state`, along the path to collection."""
        response = await self.post_order(**overrides)
        assert response.status_code == 201, response.text
        order = response.json()
        if state != "pending_payment":
            await pay_invoice(self.client, self.customer_headers, orderId=order["id"])
            order = await self.get_order(order)
            step_count = ["paid", "accepted", "ready", "collected"].index(state)
            for action in ["accept", "ready", "collect"][:step_count]:
                assert (await self.post_action(order, action)).status_code == 200
        return await self.get_order(order)

    async def create_intent(self, order):
        return await create_intent(self.client, self.customer_headers, orderId=order["id"])

    async def get_order(self, order):
        response = await self.client.get(f"/orders/{order['id']}", headers=self.customer_headers)
        assert response.status_code == 200, response.text
        return response.json()

    async def cancel_order(self, order):
        url = f"/orders/{order['id']}/cancel"
        return await self.client.post(url, headers=self.customer_headers)

    async def post_action(self, order, action, **overrides):
        """Send a partner's action, with a body that is valid for any of them."""
        body = {"reason": "Out of rice", "pickupCode": order["pickupCode"] or "000000"}
        url = f"/partner/orders/{order['id']}/{action}"
        return await self.client.post(url, json=body | overrides, headers=self.partner_headers)

    async def list_partner_orders(self, **parameters):
        response = await self.client.get(
            "/partner/orders", params=parameters, headers=self.partner_headers
        )
        return response.json()["items"]


async def create_order_api(client, session, customer_headers, **restaurant_overrides):
    restaurant = await create_partner_restaurant(session, **restaurant_overrides)
    item = await create_menu_item(session, restaurant)
    partner_headers = await create_partner_headers(session, restaurant)
    return OrderApi(client, restaurant, item, customer_headers, partner_headers)


def list_timeline_states(order):
    return [transition["state"] for transition in order["timeline"]]


def list_refunds(order):
    return [(refund["amountCents"], refund["state"]) for refund in order["payment"]["refunds"]]
