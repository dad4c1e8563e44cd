"""Fictional products in every status. GS1 reserves the prefix 200 for use inside a store."""

from datetime import date, timedelta
from typing import Any

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.accounts import STAFF_EMAIL
from dev.seed.contributions import seed_contributions
from dulang.accounts.models import User
from dulang.core.context import AppContext
from dulang.products.schemas import ProductEdit
from dulang.products.service import NEW_PRODUCT_VERSION, save_product

CERTIFIER = "Sample Halal Board"


def build_sample_products(today: date) -> dict[str, dict[str, Any]]:
    """Return ProductEdit fields by barcode. The default status is unknown."""
    return {
        "2000000000015": {
            "name": "Chicken Curry Noodles",
            "brand": "Dapur Senja",
            "ingredient_text": "Wheat flour, palm oil, salt, curry powder, chicken powder, onion",
            "status": "certified",
            "certifier": CERTIFIER,
            "cert_expiry": today + timedelta(days=400),
            "confidence_note": "We checked the certificate against the certifier's register.",
        },
        "2000000000022": {
            "name": "Kaya Spread",
            "brand": "Kebun Rangup",
            "ingredient_text": "Coconut milk, sugar, egg, pandan juice, salt",
            "status": "certified",
            "certifier": CERTIFIER,
            "cert_expiry": today - timedelta(days=45),
            "confidence_note": "We checked the certificate that the maker published.",
        },
        "2000000000039": {
            "name": "Sea Salt Oat Crackers",
            "brand": "Ladang Pagi",
            "ingredient_text": "Oats, wheat flour, sunflower oil, sea salt, baking soda",
            "status": "likely_halal",
            "confidence_note": "Every ingredient comes from plants or minerals. No certificate.",
        },
        "2001234567893": {
            "name": "Fruit Gummies",
            "brand": "Awan Manis",
            "ingredient_text": (
                "Glucose syrup, sugar, gelatine, citric acid, apple juice, flavouring, carmine, "
                "carnauba wax"
            ),
            "status": "doubtful",
            "reasons": [
                {
                    "ingredient": "Gelatine",
                    "note": "The label does not say which animal it comes from.",
                },
                {
                    "ingredient": "Carmine (E120)",
                    "note": "Made from insects. Halal authorities differ.",
                },
            ],
            "confidence_note": "The maker has not confirmed the sources.",
        },
        "2000000000053": {
            "name": "Flaky Egg Pastry",
            "brand": "Lantern Lane Bakery",
            "ingredient_text": "Wheat flour, lard, sugar, egg, rum, salt",
            "status": "likely_not_halal",
            "reasons": [
                {"ingredient": "Lard", "note": "Lard is pig fat."},
                {"ingredient": "Rum", "note": "An alcoholic drink, added for flavour."},
            ],
            "confidence_note": "Both ingredients are printed on the pack.",
        },
        "2000000000060": {
            "name": "Smoky Corn Puffs",
            "brand": "Lantern Lane Bakery",
            "ingredient_text": "Corn, palm oil, bacon powder, whey powder, emulsifier (E471), salt",
        },
        "2000000000077": {
            "name": "Roasted Peanuts",
            "brand": "Ladang Pagi",
            "ingredient_text": "Peanuts, sunflower oil, salt",
        },
        "2000000000084": {
            "name": "Ruiskeksit",
            "brand": "Pohjolan Pelto",
            "ingredient_text": "Täysjyväruisjauho, vesi, rypsiöljy, hiiva, suola",
        },
        "2000000000091": {"name": "Tapioca Chips"},
    }


async def seed_products(session: AsyncSession, context: AppContext) -> None:
    now = context.clock.get_time()
    reviewer_id = (await session.scalars(select(User.id).filter_by(email=STAFF_EMAIL))).one()
    for barcode, fields in build_sample_products(now.date()).items():
        edit = ProductEdit.model_validate(
            {"status": "unknown", "version": NEW_PRODUCT_VERSION} | fields
        )
        await save_product(session, barcode=barcode, edit=edit, author_id=reviewer_id, now=now)
    await seed_contributions(session, context)
