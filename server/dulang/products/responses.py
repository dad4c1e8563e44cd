"""Derives what a product shows: its effective status, its automatic check and its marked words."""

from datetime import datetime

from dulang.ingredients.check import check_ingredients
from dulang.ingredients.splitting import split_ingredients
from dulang.products.models import Product, ProductStatus
from dulang.products.schemas import (
    EffectiveProductStatus,
    ProductResponse,
    ProductSummary,
    StaffProductResponse,
)
from dulang.products.spans import find_reason_spans, merge_spans
from dulang.restaurants.certificates import get_expiry_instant

# A product is sold in many time zones, so all product certificates expire in this one.
CERTIFICATE_TIMEZONE = "Asia/Singapore"


def _get_certificate_expiry(product: Product) -> datetime | None:
    return get_expiry_instant(product.cert_expiry, CERTIFICATE_TIMEZONE)


def _get_effective_status(product: Product, now: datetime) -> EffectiveProductStatus:
    expires_at = _get_certificate_expiry(product)
    if product.status is ProductStatus.CERTIFIED and expires_at and expires_at <= now:
        return EffectiveProductStatus.CERTIFICATE_EXPIRED
    return EffectiveProductStatus(product.status)


def build_product_summary(product: Product, now: datetime) -> ProductSummary:
    return ProductSummary(
        barcode=product.barcode,
        name=product.name,
        brand=product.brand,
        status=_get_effective_status(product, now),
    )


def build_product_response(product: Product, now: datetime) -> ProductResponse:
    text = product.ingredient_text or ""
    automatic_check = check_ingredients(text) if text and product.reviewed_at is None else None
    spans = find_reason_spans(text, [reason["ingredient"] for reason in product.reasons])
    if automatic_check:
        spans += [span for flag in automatic_check.flags for span in flag.spans]
    return ProductResponse(
        **dict(build_product_summary(product, now)),
        confidence_note=product.confidence_note,
        reasons=product.reasons,
        certifier=product.certifier,
        cert_expiry=product.cert_expiry,
        cert_expires_at=_get_certificate_expiry(product),
        ingredients=split_ingredients(text),
        ingredient_text=product.ingredient_text,
        marked_spans=merge_spans(spans),
        automatic_check=automatic_check,
        is_incomplete=not (text and product.brand),
        data_source=product.data_source,
        reviewed_at=product.reviewed_at,
        updated_at=product.updated_at,
    )


def build_staff_product_response(product: Product, now: datetime) -> StaffProductResponse:
    return StaffProductResponse(
        **dict(build_product_response(product, now)),
        stored_status=product.status,
        version=product.version,
    )
