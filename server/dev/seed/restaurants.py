"""Generates fictional restaurants in real neighbourhoods from the word lists in vocabulary/.

A list entry is `text` or `text|local script`, and the second form gives a local name.
"""

import random
import re
import tomllib
import uuid
from collections.abc import Iterator
from datetime import datetime, timedelta
from pathlib import Path
from typing import Any

from pydantic import BaseModel
from sqlalchemy.ext.asyncio import AsyncSession

from dulang.core.context import AppContext
from dulang.core.countries import Country
from dulang.restaurants.models import HalalType
from dulang.restaurants.osm_hours import parse_osm_hours
from dulang.restaurants.storage import upsert_restaurants

VOCABULARY_DIRECTORY = Path(__file__).parent / "vocabulary"
SEED_RESTAURANT_COUNT = 5400
RANDOM_SEED = 1448
# About 450 m, which keeps every neighbourhood's restaurants on land.
MAX_OFFSET_DEGREES = 0.004
MAX_NAME_ATTEMPT_COUNT = 4
# Ranges of days until expiry, by weight: valid, expiring within 30 days, and expired.
EXPIRY_DAY_RANGE_WEIGHTS = {(31, 730): 93, (1, 30): 3, (-240, -2): 4}


class City(BaseModel):
    name: str
    timezone: str
    # Name, latitude, longitude and street.
    neighbourhoods: list[tuple[str, float, float, str]]


class Vocabulary(BaseModel):
    weight: int
    certified_share: float
    certifiers: list[str]
    has_certificate_expiry: bool = True
    # Each # is a random digit. The formats are unassignable, or reserved for fiction.
    phone_format: str
    address_format: str
    name_formats: list[str]
    owners: list[str]
    words: list[str]
    syllables: list[str]
    dishes: dict[str, list[str]]
    cities: list[City]


async def seed_restaurants(session: AsyncSession, context: AppContext) -> None:
    rows = generate_restaurants(count=SEED_RESTAURANT_COUNT, now=context.clock.get_time())
    await upsert_restaurants(session, rows=list(rows))


def generate_restaurants(*, count: int, now: datetime) -> Iterator[dict[str, Any]]:
    """Yield `count` rows for upsert_restaurants. Equal arguments give equal rows."""
    rng = random.Random(RANDOM_SEED)
    generators = [RestaurantGenerator(country, rng, now) for country in Country]
    weights = [generator.vocabulary.weight for generator in generators]
    for index, generator in enumerate(rng.choices(generators, weights, k=count)):
        yield generator.generate_restaurant() | {"source_id": f"seed:{index}"}


class RestaurantGenerator:
    def __init__(self, country: Country, rng: random.Random, now: datetime) -> None:
        self.vocabulary = Vocabulary(**_read_vocabulary_file(country.lower()))
        self._country = country
        self._rng = rng
        self._now = now
        self._hours = [parse_osm_hours(text) for text in _read_vocabulary_file("hours")["hours"]]
        self._used_names: set[str] = set()
        self._dishes = [
            (cuisine, dish) for cuisine, dishes in self.vocabulary.dishes.items() for dish in dishes
        ]
        self._neighbourhoods = [
            (city, *neighbourhood)
            for city in self.vocabulary.cities
            for neighbourhood in city.neighbourhoods
        ]

    def generate_restaurant(self) -> dict[str, Any]:
        rng = self._rng
        city, neighbourhood, lat, lng, street = rng.choice(self._neighbourhoods)
        cuisine, dish = rng.choice(self._dishes)
        name, _, local_name = self._generate_name(dish, neighbourhood).partition("|")
        address = self.vocabulary.address_format.format(
            number=rng.randint(1, 240), street=street, neighbourhood=neighbourhood
        )
        cuisines = [cuisine, rng.choice(self._dishes)[0]] if rng.random() < 0.25 else [cuisine]
        is_certified = rng.random() < self.vocabulary.certified_share
        verified_at = self._now - timedelta(days=rng.randint(1, 300))
        return {
            "id": uuid.UUID(int=rng.getrandbits(128), version=4),
            "name": name,
            "local_name": local_name or None,
            "country": self._country,
            "city": city.name,
            "address": address if rng.random() < 0.96 else None,
            "lat": round(lat + rng.triangular(-MAX_OFFSET_DEGREES, MAX_OFFSET_DEGREES), 6),
            "lng": round(lng + rng.triangular(-MAX_OFFSET_DEGREES, MAX_OFFSET_DEGREES), 6),
            "timezone": city.timezone,
            "phone": self._generate_phone() if rng.random() < 0.8 else None,
            "cuisines": list(dict.fromkeys(cuisines)),
            "hours": rng.choice(self._hours) if rng.random() < 0.88 else None,
            "muslim_owned": rng.choice([True, True, True, False, None]),
            **(self._generate_certificate() if is_certified else self._generate_uncertified()),
            "verified_at": verified_at if rng.random() < 0.7 else None,
            "data_source": "Fictional sample data",
            "updated_at": self._now,
        }

    def _generate_name(self, dish: str, neighbourhood: str) -> str:
        """Prefer an unused name. The repeats that remain look like a chain's branches."""
        for _ in range(MAX_NAME_ATTEMPT_COUNT):
            name = self._fill_name_format(dish, neighbourhood)
            if name not in self._used_names:
                break
        self._used_names.add(name)
        return name

    def _fill_name_format(self, dish: str, neighbourhood: str) -> str:
        rng = self._rng
        syllables = rng.choices(self.vocabulary.syllables, k=rng.choice([2, 3, 3]))
        entries = {
            "dish": dish,
            "owner": rng.choice(self.vocabulary.owners),
            "word": rng.choice(self.vocabulary.words),
        }
        return "|".join(
            name_format.format(
                neighbourhood=neighbourhood,
                coined="".join(entry.split("|")[script_index] for entry in syllables).capitalize(),
                **{key: entry.split("|")[script_index] for key, entry in entries.items()},
            )
            for script_index, name_format in enumerate(
                rng.choice(self.vocabulary.name_formats).split("|")
            )
        )

    def _generate_phone(self) -> str:
        return re.sub("#", lambda _: str(self._rng.randrange(10)), self.vocabulary.phone_format)

    def _generate_certificate(self) -> dict[str, Any]:
        rng = self._rng
        [day_range] = rng.choices(
            list(EXPIRY_DAY_RANGE_WEIGHTS), list(EXPIRY_DAY_RANGE_WEIGHTS.values())
        )
        cert_expiry = self._now.date() + timedelta(days=rng.randint(*day_range))
        return {
            "halal_type": HalalType.CERTIFIED,
            "certifier": rng.choice(self.vocabulary.certifiers),
            "certificate_number": f"SAMPLE-{rng.randrange(10**6):06}",
            "cert_expiry": cert_expiry if self.vocabulary.has_certificate_expiry else None,
            "serves_alcohol": rng.choice([False, False, False, None]),
            "whole_menu_halal": rng.choice([True, True, True, None]),
        }

    def _generate_uncertified(self) -> dict[str, Any]:
        serves_alcohol = self._rng.choice([False, False, False, False, True, None, None])
        return {
            "halal_type": HalalType.MUSLIM_FRIENDLY,
            "serves_alcohol": serves_alcohol,
            "whole_menu_halal": False if serves_alcohol else self._rng.choice([True, True, None]),
        }


def _read_vocabulary_file(stem: str) -> dict[str, Any]:
    return tomllib.loads((VOCABULARY_DIRECTORY / f"{stem}.toml").read_text(encoding="utf-8"))
