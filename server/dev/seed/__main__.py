"""Fills an empty database with fictional data: `python -m dev.seed`."""

import asyncio

from sqlalchemy import exists, select, text

from dev.main import app
from dev.seed.accounts import seed_accounts
from dev.seed.offerings import seed_offerings
from dev.seed.partners import seed_partners
from dev.seed.products import seed_products
from dev.seed.restaurants import seed_restaurants
from dulang.accounts.models import User
from dulang.core.context import AppContext
from dulang.core.database import open_transaction
from dulang.restaurants.models import Restaurant

SEED_STEPS = [seed_accounts, seed_restaurants, seed_partners, seed_products, seed_offerings]


async def seed_database(context: AppContext) -> None:
    async with open_transaction(context.engine) as session:
        if not await session.scalar(select(exists(Restaurant.id) | exists(User.id))):
            for seed_step in SEED_STEPS:
                await seed_step(session, context)
            await session.execute(text("ANALYZE"))
            print("Seeded the database with fictional data.")
    await context.engine.dispose()


asyncio.run(seed_database(app.state.context))
