"""Turns one row of an import file, and the stored restaurant that it matches, into valid values."""

import unicodedata
from collections.abc import Callable, Mapping
from datetime import date, datetime, time
from functools import lru_cache
from typing import Annotated, Any
from zoneinfo import ZoneInfo

from pydantic import ValidationError
from pydantic.alias_generators import to_snake

from dulang.core.countries import Country
from dulang.restaurants.fields import (
    CERTIFICATE_FIELD_NAMES,
    MIN_YEAR,
    RestaurantCreation,
    RestaurantFields,
    build_text_validator,
    check_opening_intervals,
)
from dulang.restaurants.geography import GEOGRAPHIES
from dulang.restaurants.hours import WeeklyHours, get_zone
from dulang.restaurants.models import HalalType
from dulang.restaurants.osm_hours import parse_osm_hours
from dulang.tabular.cells import parse_date, parse_decimal, parse_yes_no, quote_value
from dulang.tabular.reader import TableColumns, TableRow

COLUMN_NAMES = ("source_id", *RestaurantFields.model_fields, "verified_at")
REQUIRED_COLUMN_NAMES = ("name", "country", "lat", "lng", "halal_type")
RESTAURANT_COLUMNS = TableColumns(
    required=REQUIRED_COLUMN_NAMES,
    optional=[name for name in COLUMN_NAMES if name not in REQUIRED_COLUMN_NAMES],
    title_patterns={
        "lat": "latitude",
        "lng": "lon|long|longitude",
        "cuisines": "cuisine",
        "hours": "openinghours",
        # Ignoring this column would import certificates that never expire.
        "cert_expiry": ".*(expir|valid(ity|until|till|to|through)|enddate).*",
    },
)
# A blank cell keeps the stored value, so a certificate that lacks one says so with this word.
NO_VALUE_WORD = "none"
# Other punctuation is kept, because "certified?" is not certified.
WORD_SEPARATORS = str.maketrans("", "", " _-.,'’")
COUNTRY_ALIASES = {
    Country.SG: ["sgp", "singapore", "singapura", "republicofsingapore"],
    Country.MY: ["mys", "malaysia"],
    Country.CN: ["chn", "china", "prc", "peoplesrepublicofchina", "中国"],
    Country.VN: ["vnm", "vietnam", "việtnam"],
    Country.JP: ["jpn", "japan", "日本"],
    Country.AU: ["aus", "australia"],
    Country.ID: ["idn", "indonesia"],
    Country.KR: ["kor", "korea", "southkorea", "republicofkorea", "korearepublicof", "대한민국"],
    Country.US: ["usa", "unitedstates", "unitedstatesofamerica"],
}
COUNTRY_SPELLINGS = {
    spelling: country
    for country, aliases in COUNTRY_ALIASES.items()
    for spelling in (country.lower(), *aliases)
}
HALAL_TYPE_SPELLINGS = {
    "certified": HalalType.CERTIFIED,
    "halalcertified": HalalType.CERTIFIED,
    "muslimfriendly": HalalType.MUSLIM_FRIENDLY,
}
NEW_RESTAURANT_VALUES = dict.fromkeys(COLUMN_NAMES) | {"cuisines": [], "is_partner": False}


class ImportedRestaurant(RestaurantCreation):
    source_id: Annotated[str | None, build_text_validator("source id", 200)]


class InvalidRowError(Exception):
    def __init__(self, reasons_by_column: dict[str, str]) -> None:
        super().__init__(reasons_by_column)
        self.reasons_by_column = reasons_by_column


@lru_cache(maxsize=256)
def _normalize_spelling(text: str) -> str:
    return unicodedata.normalize("NFKC", text).casefold().translate(WORD_SEPARATORS)


def _parse_country(text: str) -> Country:
    if country := COUNTRY_SPELLINGS.get(_normalize_spelling(text)):
        return country
    raise ValueError(f"{quote_value(text)} is not one of {', '.join(Country)}")


def _parse_halal_type(text: str) -> HalalType:
    if halal_type := HALAL_TYPE_SPELLINGS.get(_normalize_spelling(text)):
        return halal_type
    raise ValueError(f"{quote_value(text)} is not {' or '.join(HalalType)}")


CELL_PARSERS: dict[str, Callable[[str], object]] = {
    "country": _parse_country,
    "lat": parse_decimal,
    "lng": parse_decimal,
    "cuisines": lambda text: [text],
    "halal_type": _parse_halal_type,
    "certificate_number": lambda text: None if text.casefold() == NO_VALUE_WORD else text,
    "cert_expiry": lambda text: None if text.casefold() == NO_VALUE_WORD else parse_date(text),
    "muslim_owned": parse_yes_no,
    "serves_alcohol": parse_yes_no,
    "whole_menu_halal": parse_yes_no,
    "verified_at": parse_date,
}


def parse_cells(row: TableRow) -> dict[str, Any]:
    """Return the typed values of the row's non-blank cells. Hours remain text."""
    values: dict[str, Any] = dict(row.cells)
    reasons = {}
    for name in CELL_PARSERS.keys() & values.keys():
        try:
            values[name] = CELL_PARSERS[name](values[name])
        except ValueError as error:
            reasons[name] = str(error)
    if reasons:
        raise InvalidRowError(reasons)
    return values


def merge_row(
    cell_values: Mapping[str, Any], stored_values: Mapping[str, Any], now: datetime
) -> tuple[dict[str, Any], dict[str, str]]:
    """Return a value for each of COLUMN_NAMES, and the warnings by column.

    `stored_values` is empty for a new restaurant.
    """
    values = {**NEW_RESTAURANT_VALUES, **stored_values, **cell_values}
    if blank_names := [name for name in REQUIRED_COLUMN_NAMES if values[name] is None]:
        raise InvalidRowError(dict.fromkeys(blank_names, "a new restaurant requires this value"))
    if stored_values and "timezone" not in cell_values:
        values["timezone"] = get_stated_timezone(stored_values)

    warnings = _list_certificate_warnings(values, cell_values, stored_values)
    if "hours" in cell_values:
        try:
            values["hours"] = _parse_hours(cell_values["hours"])
        except ValueError as error:
            values["hours"] = stored_values.get("hours")
            outcome = "the stored hours are kept" if values["hours"] else "the hours are unknown"
            warnings["hours"] = f"{quote_value(cell_values['hours'])}: {error}; {outcome}"

    valid_values = _validate_values(values)
    _check_replaced_certificate(valid_values, cell_values, stored_values)
    valid_values["verified_at"] = _merge_verified_at(
        cell_values.get("verified_at"),
        stored_values.get("verified_at"),
        get_zone(valid_values["timezone"]),
        now,
    )
    return valid_values, warnings


def get_stated_timezone(stored_values: Mapping[str, Any]) -> str | None:
    """Return the stored zone, or None when it may be a default that no hours should rely on."""
    geography = GEOGRAPHIES[stored_values["country"]]
    timezone: str = stored_values["timezone"]
    is_placeholder = (
        geography.has_several_utc_offsets
        and timezone == geography.default_timezone
        and stored_values["hours"] is None
    )
    return None if is_placeholder else timezone


@lru_cache(maxsize=4096)
def _parse_hours(text: str) -> WeeklyHours:
    return check_opening_intervals(parse_osm_hours(text))


def _validate_values(values: Mapping[str, Any]) -> dict[str, Any]:
    try:
        restaurant = ImportedRestaurant.model_validate(values, by_alias=False, by_name=True)
    except ValidationError as error:
        raise InvalidRowError(
            {
                to_snake(str(item["loc"][0])): item["msg"].removeprefix("Value error, ")
                for item in error.errors()
            }
        ) from error
    # Unlike model_dump, this does not copy the hours.
    valid_values = vars(restaurant)
    del valid_values["is_partner"]
    return valid_values


def _list_certificate_warnings(
    values: Mapping[str, Any], cell_values: Mapping[str, Any], stored_values: Mapping[str, Any]
) -> dict[str, str]:
    if values["halal_type"] is HalalType.CERTIFIED:
        return {}
    warnings = {
        name: "ignored, because halal_type is muslim_friendly"
        for name in CERTIFICATE_FIELD_NAMES
        if cell_values.get(name)
    }
    if stored_values.get("halal_type") is HalalType.CERTIFIED:
        warnings["halal_type"] = "muslim_friendly replaces certified and removes the certificate"
    return warnings


def _check_replaced_certificate(
    values: Mapping[str, Any], cell_values: Mapping[str, Any], stored_values: Mapping[str, Any]
) -> None:
    """Keep a new certifier from inheriting the number or the expiry of another's certificate."""
    stored_certifier, certifier = stored_values.get("certifier"), values["certifier"]
    if not stored_certifier or not certifier or stored_certifier.casefold() == certifier.casefold():
        return
    reason = (
        f"blank, but certifier changes from {stored_certifier!r}; "
        f"give the new certificate's value, or {NO_VALUE_WORD!r}"
    )
    inherited_names = [
        "cert_expiry",
        *(["certificate_number"] if values["certificate_number"] else []),
    ]
    if blank_names := [name for name in inherited_names if name not in cell_values]:
        raise InvalidRowError(dict.fromkeys(blank_names, reason))


def _merge_verified_at(
    verified_date: date | None, stored_instant: datetime | None, zone: ZoneInfo, now: datetime
) -> datetime | None:
    if not verified_date or (
        stored_instant and stored_instant.astimezone(zone).date() == verified_date
    ):
        return stored_instant
    if verified_date.year < MIN_YEAR or verified_date > now.astimezone(zone).date():
        raise InvalidRowError({"verified_at": f"{verified_date} is not from {MIN_YEAR} to today"})
    return datetime.combine(verified_date, time.min, zone)
