"""Fictional Singapore partners with their menus, and the partner's test login."""

import tomllib
from datetime import datetime, timedelta
from pathlib import Path
from typing import Any

from sqlalchemy.ext.asyncio import AsyncSession

from dulang.accounts.models import Role, User
from dulang.core.context import AppContext
from dulang.core.countries import Country
from dulang.menus.models import MenuItem
from dulang.restaurants.hours import WEEKDAYS
from dulang.restaurants.models import HalalType, Restaurant
from dulang.restaurants.storage import save_restaurant

PARTNER_EMAIL = "partner@dulang.test"
PARTNERS_PATH = Path(__file__).with_name("partners.toml")


async def seed_partners(session: AsyncSession, context: AppContext) -> None:
    now = context.clock.get_time()
    partners = tomllib.loads(PARTNERS_PATH.read_text(encoding="utf-8"))["partners"]
    restaurants = [_build_restaurant(partner, index, now) for index, partner in enumerate(partners)]
    for restaurant, partner in zip(restaurants, partners, strict=True):
        await save_restaurant(session, restaurant=restaurant)
        session.add_all(
            MenuItem(restaurant_id=restaurant.id, position=position, **item)
            for position, item in enumerate(partner["menu"])
        )
    session.add(
        User(
            email=PARTNER_EMAIL,
            display_name="Rahim",
            role=Role.PARTNER,
            partner_restaurant_id=restaurants[0].id,
            created_at=now,
        )
    )
    await session.flush()


def _build_restaurant(partner: dict[str, Any], index: int, now: datetime) -> Restaurant:
    restaurant = Restaurant(
        name=partner["name"],
        country=Country.SG,
        city="Singapore",
        address=partner["address"],
        lat=partner["lat"],
        lng=partner["lng"],
        timezone="Asia/Singapore",
        phone=f"+65 5550 01{index:02d}",
        cuisines=partner["cuisines"],
        hours=dict.fromkeys(WEEKDAYS, partner["hours"]),
        halal_type=HalalType(partner["halal_type"]),
        muslim_owned=True,
        serves_alcohol=False,
        whole_menu_halal=True,
        verified_at=now - timedelta(days=7 + index),
        is_partner=True,
        accepting_orders=True,
        data_source="Fictional sample data",
        updated_at=now,
    )
    if restaurant.halal_type is HalalType.CERTIFIED:
        restaurant.certifier = "MUIS"
        restaurant.certificate_number = f"SAMPLE-{index + 1:04d}"
        restaurant.cert_expiry = now.date() + timedelta(days=300 + 10 * index)
    return restaurant
