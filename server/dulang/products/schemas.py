from datetime import date, datetime
from enum import StrEnum
from typing import Self

from pydantic import Field, field_validator, model_validator

from dulang.core.errors import FieldValueError
from dulang.core.pagination import PageParameters
from dulang.core.schemas import RequestModel, ResponseModel, Version
from dulang.ingredients.schemas import MAX_INGREDIENT_TEXT_LENGTH, IngredientCheck, TextSpan
from dulang.products.models import ProductStatus

MAX_PRODUCT_NAME_LENGTH = 200
MAX_NOTE_LENGTH = 500
MAX_REASON_COUNT = 50
STATUSES_REQUIRING_REASON = (ProductStatus.DOUBTFUL, ProductStatus.LIKELY_NOT_HALAL)


class EffectiveProductStatus(StrEnum):
    """The stored status, except that a certificate past its expiry is `certificate_expired`."""

    CERTIFIED = "certified"
    CERTIFICATE_EXPIRED = "certificate_expired"
    LIKELY_HALAL = "likely_halal"
    DOUBTFUL = "doubtful"
    LIKELY_NOT_HALAL = "likely_not_halal"
    UNKNOWN = "unknown"


class ProductReasonInput(RequestModel):
    ingredient: str = Field(min_length=1, max_length=MAX_PRODUCT_NAME_LENGTH)
    note: str = Field(min_length=1, max_length=MAX_NOTE_LENGTH)


class ProductLabelFields(RequestModel):
    """The facts on a product's pack, which staff and imports both write."""

    name: str = Field(min_length=1, max_length=MAX_PRODUCT_NAME_LENGTH)
    brand: str | None = Field(default=None, max_length=MAX_PRODUCT_NAME_LENGTH)
    ingredient_text: str | None = Field(default=None, max_length=MAX_INGREDIENT_TEXT_LENGTH)


class ProductImportFields(ProductLabelFields):
    data_source: str | None = Field(default=None, max_length=MAX_PRODUCT_NAME_LENGTH)


class ProductEdit(ProductLabelFields):
    """The whole review form. An omitted or blank field is cleared."""

    status: ProductStatus
    reasons: list[ProductReasonInput] = Field(default_factory=list, max_length=MAX_REASON_COUNT)
    confidence_note: str | None = Field(default=None, max_length=MAX_NOTE_LENGTH)
    certifier: str | None = Field(default=None, max_length=MAX_PRODUCT_NAME_LENGTH)
    cert_expiry: date | None = None
    version: Version = Field(description="The version that was edited, or 0 for a new product.")

    @field_validator("brand", "ingredient_text", "confidence_note", "certifier")
    @classmethod
    def convert_blank_to_none(cls, text: str | None) -> str | None:
        return text or None

    @model_validator(mode="after")
    def check_status_evidence(self) -> Self:
        if self.status in STATUSES_REQUIRING_REASON and not self.reasons:
            raise FieldValueError(
                message="Add at least one reason for this status.",
                detail=f"reasons must not be empty when status={self.status}",
            )
        if self.status is not ProductStatus.CERTIFIED:
            self.certifier = self.cert_expiry = None
        elif self.certifier is None:
            raise FieldValueError(
                message="Name the certifier.", detail="certifier is required when status=certified"
            )
        return self


class ProductSearchParameters(PageParameters):
    q: str = Field(default="", max_length=100, description="A name, a brand or a barcode.")
    unreviewed: bool = False


class ProductReason(ResponseModel):
    ingredient: str
    note: str


class ProductSummary(ResponseModel):
    barcode: str
    name: str
    brand: str | None
    status: EffectiveProductStatus


class ProductResponse(ProductSummary):
    confidence_note: str | None
    reasons: list[ProductReason]
    certifier: str | None
    cert_expiry: date | None
    cert_expires_at: datetime | None = Field(
        description="From this instant a cached copy must show the certificate as expired."
    )
    ingredients: list[str]
    ingredient_text: str | None
    marked_spans: list[TextSpan] = Field(
        description="The flagged words of `ingredientText`, in order and without overlap."
    )
    automatic_check: IngredientCheck | None = Field(
        description="Present only while the product is unreviewed and has an ingredient list."
    )
    is_incomplete: bool
    data_source: str | None
    reviewed_at: datetime | None
    updated_at: datetime


class StaffProductResponse(ProductResponse):
    stored_status: ProductStatus
    version: int
