"""Three contributions that wait in the Review Queue."""

import uuid
from datetime import timedelta
from typing import NamedTuple

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.accounts import CUSTOMER_EMAIL
from dev.seed.label_photos import draw_front_photo, draw_ingredients_photo
from dulang.accounts.models import User
from dulang.contributions.models import PhotoLabel
from dulang.contributions.schemas import ContributionCreation
from dulang.contributions.service import attach_photos, create_draft
from dulang.core.context import AppContext


class SamplePack(NamedTuple):
    barcode: str
    name: str
    brand: str
    color: str
    ingredient_text: str
    is_blurred: bool = False


SAMPLE_PACKS = [
    SamplePack(
        barcode="2000000001012",
        name="Vanilla Mallows",
        brand="Awan Manis",
        color="#f3b6c8",
        ingredient_text="Glucose syrup, sugar, water, gelatine, corn starch, colour (E120), salt",
    ),
    SamplePack(
        barcode="2000000000091",
        name="Tapioca Chips",
        brand="Kebun Rangup",
        color="#f2cf66",
        ingredient_text="Tapioca, palm oil, sugar, salt, chilli powder, garlic powder",
    ),
    SamplePack(
        barcode="2000000001029",
        name="Ginger Biscuits",
        brand="Dapur Senja",
        color="#a9cfa4",
        ingredient_text="Wheat flour, sugar, butter, ginger, raising agent, salt",
        is_blurred=True,
    ),
]


async def seed_contributions(session: AsyncSession, context: AppContext) -> None:
    user = (await session.scalars(select(User).filter_by(email=CUSTOMER_EMAIL))).one()
    for index, pack in enumerate(SAMPLE_PACKS):
        submitted_at = context.clock.get_time() - timedelta(hours=len(SAMPLE_PACKS) - index)
        creation = ContributionCreation(id=uuid.uuid4(), barcode=pack.barcode)
        await create_draft(session, creation=creation, user=user, now=submitted_at)
        await attach_photos(
            session,
            contribution_id=creation.id,
            labelled_photos=_draw_photos(pack),
            user=user,
            media_storage=context.media_storage,
            now=submitted_at,
        )


def _draw_photos(pack: SamplePack) -> list[tuple[PhotoLabel, bytes]]:
    front_photo = draw_front_photo(name=pack.name, brand=pack.brand, pack_color=pack.color)
    ingredients_photo = draw_ingredients_photo(
        ingredient_text=pack.ingredient_text, pack_color=pack.color, is_blurred=pack.is_blurred
    )
    return [(PhotoLabel.FRONT, front_photo), (PhotoLabel.INGREDIENTS, ingredients_photo)]
