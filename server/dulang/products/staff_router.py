from typing import Annotated

from fastapi import APIRouter, Query

from dulang.accounts.dependencies import StaffUser
from dulang.core.dependencies import CurrentTime, DatabaseSession
from dulang.core.pagination import Page
from dulang.products import search, service
from dulang.products.barcodes import Barcode
from dulang.products.responses import build_product_summary, build_staff_product_response
from dulang.products.schemas import (
    ProductEdit,
    ProductSearchParameters,
    ProductSummary,
    StaffProductResponse,
)

router = APIRouter(prefix="/products", tags=["products"])


@router.get("")
async def search_products(
    parameters: Annotated[ProductSearchParameters, Query()],
    session: DatabaseSession,
    now: CurrentTime,
) -> Page[ProductSummary]:
    """List products by name."""
    page = await search.search_products(session, parameters=parameters)
    return page.convert_rows(lambda product: build_product_summary(product, now))


@router.get("/{barcode}")
async def get_staff_product(
    barcode: Barcode, session: DatabaseSession, now: CurrentTime
) -> StaffProductResponse:
    return build_staff_product_response(await service.get_product(session, barcode=barcode), now)


@router.put("/{barcode}")
async def save_product(
    barcode: Barcode,
    body: ProductEdit,
    staff_user: StaffUser,
    session: DatabaseSession,
    now: CurrentTime,
) -> StaffProductResponse:
    """Create a product (`version` 0) or edit one. A stale `version` is 409."""
    product = await service.save_product(
        session, barcode=barcode, edit=body, author_id=staff_user.id, now=now
    )
    return build_staff_product_response(product, now)
