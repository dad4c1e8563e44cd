"""The rules for a restaurant's fields, shared by the staff routes and the importer."""

import re
import unicodedata
from collections.abc import Mapping
from datetime import date
from functools import lru_cache
from itertools import pairwise
from typing import Annotated, Any

from pydantic import AfterValidator, ValidationInfo, field_validator

from dulang.core.countries import Country
from dulang.core.errors import FieldValueError
from dulang.core.schemas import RequestModel
from dulang.restaurants.geography import GEOGRAPHIES, get_timezone_regions
from dulang.restaurants.hours import WEEKDAYS, WeeklyHours
from dulang.restaurants.models import HalalType

CERTIFICATE_FIELD_NAMES = ("certifier", "certificate_number", "cert_expiry")
AUDITED_FIELD_NAMES = (
    "halal_type",
    *CERTIFICATE_FIELD_NAMES,
    "muslim_owned",
    "serves_alcohol",
    "whole_menu_halal",
)
MAX_CUISINE_COUNT = 30
MAX_CUISINE_LENGTH = 50
MIN_YEAR = 1970
CONTROL_CHARACTER_PATTERN = re.compile(r"[\x00-\x1f\x7f]")
CUISINE_SEPARATOR_PATTERN = re.compile("[,;|、，；]")
CUISINE_WORD_PATTERN = re.compile(r"[^\s/-]+")
CUISINE_WORD_SPELLINGS = {"and": "and", "bbq": "BBQ"}
PHONE_PATTERN = re.compile(r"\(?\+?([ ().-]*[0-9]){5,17}")
CERTIFIER_PLACEHOLDER_PATTERN = re.compile(
    r"\W*(no|none|nil|null|n/?a|unknown|pending|tb[acd]|yes|true|false|0|self.?certified)?\W*",
    re.IGNORECASE,
)


def normalize_text_field(text: str | None, *, label: str, max_length: int) -> str | None:
    """Return `text` on one line, or None when it is blank."""
    if not text:
        return None
    normalized_text = " ".join(unicodedata.normalize("NFC", text).split())
    if control_character := CONTROL_CHARACTER_PATTERN.search(normalized_text):
        raise FieldValueError(
            message=f"The {label} has a hidden character. Type it again.",
            detail=f"text must not contain U+{ord(control_character[0]):04X}",
        )
    if len(normalized_text) > max_length:
        raise FieldValueError(
            message=f"Keep the {label} to {max_length} characters",
            detail=f"length={len(normalized_text)} exceeds {max_length} characters",
        )
    return normalized_text or None


def build_text_validator(label: str, max_length: int) -> AfterValidator:
    return AfterValidator(
        lambda text: normalize_text_field(text, label=label, max_length=max_length)
    )


def check_opening_intervals(hours: WeeklyHours) -> WeeklyHours:
    """Reject a day whose intervals overlap, which is the mark of a mistyped time."""
    for weekday in WEEKDAYS:
        intervals = hours.get(weekday, [])
        if len(intervals) < 2:
            continue
        for (opening, closing), (next_opening, _) in pairwise(sorted(intervals)):
            if closing <= opening or next_opening < closing:
                raise FieldValueError(
                    message="Opening times on the same day can't overlap",
                    detail=f"on {weekday}, {opening}-{closing} overlaps the one at {next_opening}",
                )
    return hours


OpeningHours = Annotated[WeeklyHours, AfterValidator(check_opening_intervals)]


class RestaurantFields(RequestModel):
    """No field has a default, so that omitting one, such as the expiry, cannot erase it."""

    # A validator reads the fields above its own from `info.data`, so the order matters.
    name: Annotated[str, build_text_validator("name", 200)]
    local_name: Annotated[str | None, build_text_validator("local name", 200)]
    country: Country
    city: Annotated[str | None, build_text_validator("city", 100)]
    address: Annotated[str | None, build_text_validator("address", 300)]
    lat: float
    lng: float
    phone: Annotated[str | None, build_text_validator("phone number", 30)]
    cuisines: list[str]
    hours: OpeningHours | None
    timezone: Annotated[str | None, build_text_validator("time zone", 50)]
    halal_type: HalalType
    certifier: Annotated[str | None, build_text_validator("certifier", 200)]
    certificate_number: Annotated[str | None, build_text_validator("certificate number", 100)]
    cert_expiry: date | None
    muslim_owned: bool | None
    serves_alcohol: bool | None
    whole_menu_halal: bool | None
    data_source: Annotated[str | None, build_text_validator("source", 200)]

    @field_validator("cuisines")
    @classmethod
    def check_text(cls, value: object) -> object:
        """Override the check of every field: `build_text_validator` already rejects U+0000."""
        return super().check_text(value)

    @field_validator("name")
    @classmethod
    def require_name(cls, name: str | None) -> str:
        if not name or not any(character.isalnum() for character in name):
            raise FieldValueError(
                message="Enter the restaurant's name", detail="name has no letter or digit"
            )
        return name

    @field_validator("lat", "lng")
    @classmethod
    def check_coordinate(cls, value: float, info: ValidationInfo) -> float:
        if country := info.data.get("country"):
            geography = GEOGRAPHIES[country]
            low, high = geography.lat_range if info.field_name == "lat" else geography.lng_range
            if not low <= value <= high:
                raise FieldValueError(
                    message=f"The pin is outside {geography.name}. Move it or change the country.",
                    detail=f"{value} is outside country={country}, which spans {low} to {high}",
                )
        return value

    @field_validator("phone")
    @classmethod
    def check_phone(cls, phone: str | None) -> str | None:
        if phone is None:
            return None
        phone = unicodedata.normalize("NFKC", phone)
        if not PHONE_PATTERN.fullmatch(phone):
            raise FieldValueError(
                message="Enter one phone number, such as +65 6123 4567",
                detail=f"{phone!r} is not one number of 5 to 17 digits",
            )
        return phone

    @field_validator("cuisines")
    @classmethod
    def normalize_cuisines(cls, texts: list[str]) -> list[str]:
        parts = [part for text in texts for part in CUISINE_SEPARATOR_PATTERN.split(text)]
        cuisines = list(filter(None, map(_normalize_cuisine, dict.fromkeys(parts))))
        if len(cuisines) > MAX_CUISINE_COUNT:
            raise FieldValueError(
                message=f"Choose at most {MAX_CUISINE_COUNT} cuisines",
                detail=f"cuisine count={len(cuisines)} exceeds {MAX_CUISINE_COUNT}",
            )
        return list(dict.fromkeys(cuisines))

    @field_validator("timezone")
    @classmethod
    def resolve_timezone(cls, timezone: str | None, info: ValidationInfo) -> str | None:
        if not (country := info.data.get("country")):
            return timezone
        geography = GEOGRAPHIES[country]
        if timezone is None:
            if geography.has_several_utc_offsets and info.data.get("hours"):
                raise FieldValueError(
                    message="Choose the time zone that these hours are in",
                    detail=f"hours in country={country} require a timezone",
                )
            return geography.default_timezone
        if timezone not in get_timezone_regions(country):
            raise FieldValueError(
                message=f"Choose a time zone in {geography.name}",
                detail=f"{timezone!r} is not an IANA zone of country={country}, "
                f"such as {geography.default_timezone}",
            )
        return timezone

    @field_validator(*CERTIFICATE_FIELD_NAMES)
    @classmethod
    def discard_certificate_unless_certified(cls, value: object, info: ValidationInfo) -> object:
        return value if info.data.get("halal_type") is HalalType.CERTIFIED else None

    @field_validator("certifier")
    @classmethod
    def require_certifier(cls, certifier: str | None, info: ValidationInfo) -> str | None:
        is_certified = info.data.get("halal_type") is HalalType.CERTIFIED
        if is_certified and CERTIFIER_PLACEHOLDER_PATTERN.fullmatch(certifier or ""):
            raise FieldValueError(
                message="Enter who certified this restaurant",
                detail=f"halal_type=certified requires a certifier's name, got {certifier or ''!r}",
            )
        return certifier

    @field_validator("cert_expiry")
    @classmethod
    def check_expiry_year(cls, cert_expiry: date | None) -> date | None:
        if cert_expiry and cert_expiry.year < MIN_YEAR:
            raise FieldValueError(
                message="Check the year of the expiry date",
                detail=f"{cert_expiry} is before {MIN_YEAR}",
            )
        return cert_expiry


class RestaurantCreation(RestaurantFields):
    is_partner: bool

    @field_validator("is_partner")
    @classmethod
    def check_partner_country(cls, is_partner: bool, info: ValidationInfo) -> bool:
        country = info.data.get("country", Country.SG)
        if is_partner and country is not Country.SG:
            raise FieldValueError(
                message="Only a restaurant in Singapore can be a pre-order partner",
                detail=f"a partner requires country=SG, got country={country}",
            )
        return is_partner


def get_audited_values(values: Mapping[str, Any]) -> dict[str, object]:
    """Return the values that the change history records."""
    return {name: values.get(name) for name in AUDITED_FIELD_NAMES}


@lru_cache(maxsize=4096)
def _normalize_cuisine(text: str) -> str:
    cuisine = normalize_text_field(
        text.replace("_", " ").lower(), label="cuisine", max_length=MAX_CUISINE_LENGTH
    )
    return CUISINE_WORD_PATTERN.sub(
        lambda word: CUISINE_WORD_SPELLINGS.get(word[0], word[0].capitalize()), cuisine or ""
    )
