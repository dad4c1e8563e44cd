from fastapi import APIRouter

from dulang.core.dependencies import CurrentTime, DatabaseSession
from dulang.products import service
from dulang.products.barcodes import Barcode
from dulang.products.responses import build_product_response
from dulang.products.schemas import ProductResponse

public_router = APIRouter(tags=["products"])


@public_router.get("/products/{barcode}")
async def get_product(
    barcode: Barcode, session: DatabaseSession, now: CurrentTime
) -> ProductResponse:
    return build_product_response(await service.get_product(session, barcode=barcode), now)
