import asyncio
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

from fastapi import APIRouter

from dulang.core.dependencies import ClientAddress, CurrentTime, DatabaseSession
from dulang.core.rate_limits import RateLimit, enforce_rate_limit
from dulang.ingredients.check import check_ingredients
from dulang.ingredients.schemas import IngredientCheck, IngredientCheckRequest

CHECK_RATE_LIMIT = RateLimit(
    name="ingredient_checks_per_client",
    max_request_count=120,
    window=timedelta(minutes=1),
    message="That's a lot of checks. Please try again in a minute.",
)

# A check is CPU-bound, so each further thread would take a share of the GIL from other requests.
check_executor = ThreadPoolExecutor(max_workers=1)

public_router = APIRouter(tags=["ingredients"])


@public_router.post("/ingredients/check")
async def check_ingredient_text(
    body: IngredientCheckRequest,
    client_address: ClientAddress,
    session: DatabaseSession,
    now: CurrentTime,
) -> IngredientCheck:
    await enforce_rate_limit(session, limit=CHECK_RATE_LIMIT, subject=client_address, now=now)
    loop = asyncio.get_running_loop()
    return await loop.run_in_executor(check_executor, check_ingredients, body.text)
