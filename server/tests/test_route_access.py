"""Walks openapi.json, so that a new route is covered as soon as it exists."""

import json
import re
import uuid

import pytest

from dulang.openapi import OUTPUT_PATH
from tests.accounts.builders import create_partner_headers
from tests.restaurants.builders import create_restaurant

PUBLIC_ROUTES = {
    "GET /health",
    "GET /photos/{photo_id}",
    "POST /auth/request-code",
    "POST /auth/verify",
    "GET /restaurants",
    "GET /restaurants/bounds",
    "GET /restaurants/cuisines",
    "GET /restaurants/map",
    "GET /restaurants/nearest-country",
    "GET /restaurants/{restaurant_id}",
    "GET /restaurants/{restaurant_id}/menu",
    "GET /restaurants/{restaurant_id}/pickup-slots",
    "GET /products/{barcode}",
    "POST /ingredients/check",
    "GET /offerings",
    "POST /reports",
    "POST /payments/webhook",
}

ROUTES = [
    f"{method.upper()} {path}"
    for path, operations in json.loads(OUTPUT_PATH.read_bytes())["paths"].items()
    for method in operations
]
PROTECTED_ROUTES = [route for route in ROUTES if route not in PUBLIC_ROUTES]
PARTNER_ROUTES = [route for route in ROUTES if " /partner/" in route]
STAFF_ROUTES = [route for route in ROUTES if " /staff/" in route]


async def get_statuses(client, routes, headers):
    statuses = {}
    for route in routes:
        method, path = re.sub(r"\{.+?\}", str(uuid.uuid4()), route).split()
        statuses[route] = (await client.request(method, path, headers=headers)).status_code
    return statuses


@pytest.fixture
async def headers_by_role(session, customer_headers, staff_headers):
    restaurant = await create_restaurant(session, is_partner=True)
    partner_headers = await create_partner_headers(session, restaurant)
    return {"customer": customer_headers, "partner": partner_headers, "staff": staff_headers}


def test_public_list_names_only_existing_routes():
    assert PUBLIC_ROUTES.issubset(ROUTES)


async def test_every_route_outside_the_public_list_refuses_a_guest(client):
    assert await get_statuses(client, PROTECTED_ROUTES, {}) == dict.fromkeys(PROTECTED_ROUTES, 401)


@pytest.mark.parametrize("role", ["customer", "staff"])
async def test_every_partner_route_refuses_other_roles(client, headers_by_role, role):
    statuses = await get_statuses(client, PARTNER_ROUTES, headers_by_role[role])

    assert statuses == dict.fromkeys(PARTNER_ROUTES, 403)


@pytest.mark.parametrize("role", ["customer", "partner"])
async def test_every_staff_route_refuses_other_roles(client, headers_by_role, role):
    statuses = await get_statuses(client, STAFF_ROUTES, headers_by_role[role])

    assert statuses == dict.fromkeys(STAFF_ROUTES, 403)
