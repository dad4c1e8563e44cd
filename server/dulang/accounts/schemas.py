import uuid
from datetime import datetime
from typing import Annotated

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, Field

from dulang.accounts.models import Role
from dulang.core.countries import Country
from dulang.core.errors import FieldValueError
from dulang.core.mailer import ENCODED_WORD_PREFIX
from dulang.core.pagination import PageParameters
from dulang.core.schemas import RequestModel, ResponseModel

MAX_EMAIL_LENGTH = 254


def normalize_email(email: str) -> str:
    try:
        # Only the syntax is checked, reserved domains included: the code proves deliverability.
        address = validate_email(
            email.strip(), check_deliverability=False, allow_smtputf8=False, test_environment=True
        )
        if ENCODED_WORD_PREFIX in address.local_part:
            raise EmailNotValidError(f"the local part must not contain {ENCODED_WORD_PREFIX!r}")
    except EmailNotValidError as error:
        raise FieldValueError(message="Enter a valid email address", detail=str(error)) from error
    return f"{address.local_part}@{address.ascii_domain}".lower()


EmailAddress = Annotated[str, Field(max_length=MAX_EMAIL_LENGTH), AfterValidator(normalize_email)]


class CodeRequest(RequestModel):
    email: EmailAddress


class CodeVerification(RequestModel):
    email: EmailAddress
    code: str = Field(pattern=r"^[0-9]{6}$")


class ProfileUpdate(RequestModel):
    """An omitted or null field keeps its value."""

    display_name: str | None = Field(default=None, min_length=1, max_length=60)
    default_country: Country | None = None


class UserResponse(ResponseModel):
    id: uuid.UUID
    email: str
    display_name: str | None
    role: Role
    partner_restaurant_id: uuid.UUID | None
    default_country: Country | None
    created_at: datetime


class SessionResponse(ResponseModel):
    token: str
    user: UserResponse


class DeletionNotice(ResponseModel):
    """Something in progress and what deleting the account does to it, in the user's words."""

    message: str
    is_blocking: bool = False


class DeletionPreview(ResponseModel):
    notices: list[DeletionNotice]


class UserSearchParameters(PageParameters):
    q: str = Field(
        default="",
        max_length=MAX_EMAIL_LENGTH,
        description="Part of an email address. Without it, partners and staff are listed.",
    )


class RoleAssignment(RequestModel):
    role: Role
    partner_restaurant_id: uuid.UUID | None = None


class PartnerRestaurantSummary(ResponseModel):
    id: uuid.UUID
    name: str


class StaffUserResponse(UserResponse):
    partner_restaurant: PartnerRestaurantSummary | None
