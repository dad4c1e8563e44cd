"""Every router, grouped by the role that may call it."""

from fastapi import Depends, FastAPI
from starlette.types import Lifespan

from dulang.accounts import router as accounts
from dulang.accounts import staff_router as staff_accounts
from dulang.accounts.dependencies import get_current_user, require_partner, require_staff
from dulang.contributions import router as contributions
from dulang.contributions import staff_router as staff_contributions
from dulang.core import router as core
from dulang.core.error_handlers import ErrorResponse
from dulang.events import router as events
from dulang.history import staff_router as staff_history
from dulang.ingredients import router as ingredients
from dulang.menus import partner_router as partner_menus
from dulang.menus import router as menus
from dulang.offerings import router as offerings
from dulang.offerings import staff_router as staff_offerings
from dulang.orders import partner_router as partner_orders
from dulang.orders import router as orders
from dulang.orders import staff_router as staff_orders
from dulang.overview import staff_router as staff_overview
from dulang.payments import router as payments
from dulang.payments import staff_router as staff_payments
from dulang.products import router as products
from dulang.products import staff_router as staff_products
from dulang.registrations import router as registrations
from dulang.registrations import staff_router as staff_registrations
from dulang.reports import router as reports
from dulang.reports import staff_router as staff_reports
from dulang.restaurants import partner_router as partner_restaurants
from dulang.restaurants import router as restaurants
from dulang.restaurants import staff_router as staff_restaurants

PUBLIC_ROUTERS = [
    # Routes are matched in order, and search is the most frequent request.
    restaurants.public_router,
    accounts.public_router,
    core.public_router,
    events.public_router,
    ingredients.public_router,
    menus.public_router,
    offerings.public_router,
    orders.public_router,
    payments.public_router,
    products.public_router,
    reports.public_router,
]
SIGNED_IN_ROUTERS = [
    accounts.signed_in_router,
    contributions.signed_in_router,
    orders.signed_in_router,
    payments.signed_in_router,
    registrations.signed_in_router,
]
PARTNER_ROUTERS = [
    partner_menus.router,
    partner_orders.router,
    partner_restaurants.router,
]
STAFF_ROUTERS = [
    staff_accounts.router,
    staff_contributions.router,
    staff_history.router,
    staff_offerings.router,
    staff_orders.router,
    staff_overview.router,
    staff_payments.router,
    staff_products.router,
    staff_registrations.router,
    staff_reports.router,
    staff_restaurants.router,
]


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    app = FastAPI(
        title="Dulang API",
        version="1.0.0",
        lifespan=lifespan,
        generate_unique_id_function=lambda route: route.name,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
        # The interactive pages load scripts from a third-party host.
        docs_url=None,
        redoc_url=None,
    )
    for router in PUBLIC_ROUTERS:
        app.include_router(router)
    for router in SIGNED_IN_ROUTERS:
        app.include_router(router, dependencies=[Depends(get_current_user)])
    for router in PARTNER_ROUTERS:
        app.include_router(router, prefix="/partner", dependencies=[Depends(require_partner)])
    for router in STAFF_ROUTERS:
        app.include_router(router, prefix="/staff", dependencies=[Depends(require_staff)])
    return app
