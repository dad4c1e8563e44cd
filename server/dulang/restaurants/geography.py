"""The name, extent and time zones of each covered country."""

from dataclasses import dataclass
from functools import cache
from importlib import resources

from dulang.core.countries import Country


@dataclass(frozen=True)
class CountryGeography:
    name: str
    # Generous bounds, meant to catch swapped coordinates, a lost sign or the wrong country.
    lat_range: tuple[float, float]
    lng_range: tuple[float, float]
    # The earliest of the main zones, so that a certificate is never shown as valid for too long.
    default_timezone: str
    has_several_utc_offsets: bool = False


GEOGRAPHIES = {
    Country.SG: CountryGeography("Singapore", (1.1, 1.5), (103.55, 104.15), "Asia/Singapore"),
    Country.MY: CountryGeography("Malaysia", (0.8, 7.5), (99.5, 119.5), "Asia/Kuala_Lumpur"),
    Country.CN: CountryGeography("China", (18, 54), (73, 135.2), "Asia/Shanghai"),
    Country.VN: CountryGeography("Vietnam", (8, 23.5), (102, 110), "Asia/Ho_Chi_Minh"),
    Country.JP: CountryGeography("Japan", (24, 46), (122.5, 146), "Asia/Tokyo"),
    Country.AU: CountryGeography("Australia", (-44, -9), (112, 160), "Australia/Sydney", True),
    Country.ID: CountryGeography("Indonesia", (-11.2, 6.2), (94.8, 141.2), "Asia/Jayapura", True),
    Country.KR: CountryGeography("South Korea", (33, 38.8), (124.5, 132), "Asia/Seoul"),
    Country.US: CountryGeography("the USA", (18.5, 71.6), (-180, -66.5), "America/New_York", True),
}


@cache
def get_timezone_regions(country: Country) -> dict[str, str]:
    """Map each IANA zone of `country` to the tz database's description of its region."""
    table = resources.files("tzdata.zoneinfo").joinpath("zone.tab").read_text(encoding="utf-8")
    rows = [line.split("\t") for line in table.splitlines() if line.startswith(f"{country}\t")]
    return {
        timezone: comments[0] if comments else GEOGRAPHIES[country].name
        for _, _, timezone, *comments in rows
    }
