from datetime import timedelta

import pytest

from dev.seed.restaurants import SEED_RESTAURANT_COUNT, generate_restaurants
from dulang.core.countries import Country
from dulang.restaurants.fields import RestaurantFields
from tests.fakes import START_TIME


@pytest.fixture(scope="module")
def rows():
    return list(generate_restaurants(count=SEED_RESTAURANT_COUNT, now=START_TIME))


def test_seed_is_deterministic(rows):
    assert list(generate_restaurants(count=SEED_RESTAURANT_COUNT, now=START_TIME)) == rows


def test_seed_has_over_5000_restaurants_in_all_countries(rows):
    assert len(rows) > 5000
    assert {row["country"] for row in rows} == set(Country)


def test_validation_leaves_every_seeded_restaurant_unchanged(rows):
    for row in rows:
        values = {name: row.get(name) for name in RestaurantFields.model_fields}
        assert RestaurantFields(**values).model_dump() == values


def test_seed_has_expired_expiring_and_valid_certificates(rows):
    periods = [row["cert_expiry"] - START_TIME.date() for row in rows if row.get("cert_expiry")]
    assert min(periods) < timedelta(0) < timedelta(days=365) < max(periods)
    assert any(timedelta(0) < period <= timedelta(days=30) for period in periods)
