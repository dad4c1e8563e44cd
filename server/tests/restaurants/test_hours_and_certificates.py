from datetime import date, datetime

import pytest
from pydantic import TypeAdapter, ValidationError

from dulang.restaurants.hours import WEEKDAYS, WeeklyHours, is_open_at
from tests.restaurants.builders import build_certificate, create_restaurant, search_names

SINGAPORE = "Asia/Singapore"
OVERNIGHT = {"thu": [["07:00", "04:00"]], "fri": [["09:00", "17:00"]]}
OVERNIGHT_INTO_MONDAY = {"sun": [["07:00", "04:00"]], "mon": [["09:00", "17:00"]]}
DAILY = {weekday: [["11:00", "21:00"]] for weekday in WEEKDAYS}
WITH_BREAK = {"fri": [["11:00", "12:30"], ["14:30", "22:00"]]}


# 2027-01-15 is a Friday.
@pytest.mark.parametrize(
    ("hours", "timezone", "instant", "is_expected_open"),
    [
        (OVERNIGHT, SINGAPORE, "2027-01-15T02:00+08", True),
        (OVERNIGHT, SINGAPORE, "2027-01-15T05:00+08", False),
        (OVERNIGHT_INTO_MONDAY, SINGAPORE, "2027-01-18T02:00+08", True),
        (OVERNIGHT_INTO_MONDAY, SINGAPORE, "2027-01-18T05:00+08", False),
        (DAILY, "America/Los_Angeles", "2027-01-15T03:00Z", True),
        (DAILY, "Asia/Makassar", "2027-01-15T03:00Z", True),
        (DAILY, "America/New_York", "2027-01-15T03:00Z", False),
        (DAILY, "Asia/Jakarta", "2027-01-15T03:00Z", False),
        (DAILY, "America/New_York", "2027-07-15T15:00Z", True),
        (WITH_BREAK, SINGAPORE, "2027-01-15T13:00+08", False),
        (WITH_BREAK, SINGAPORE, "2027-01-15T12:29:59.9+08", True),
        (WITH_BREAK, SINGAPORE, "2027-01-15T12:30+08", False),
        (WITH_BREAK, SINGAPORE, "2027-01-16T12:00+08", False),
        ({"sun": [["00:00", "00:00"]]}, SINGAPORE, "2027-01-17T23:59+08", True),
        (None, SINGAPORE, "2027-01-15T12:00+08", False),
    ],
)
async def test_open_now_filter_and_rule_follow_the_local_hours(
    client, session, clock, hours, timezone, instant, is_expected_open
):
    await create_restaurant(session, hours=hours, timezone=timezone)
    clock.now = datetime.fromisoformat(instant)

    assert bool(await search_names(client, openNow=True)) is is_expected_open
    assert is_open_at(hours, timezone, clock.now) is is_expected_open


@pytest.mark.parametrize(
    "hours",
    [
        {"monday": []},
        {"mon": [["9:00", "17:00"]]},
        {"mon": [["09:00", "24:00"]]},
        {"mon": [["09:00"]]},
        {"mon": [["09:00", "10:00"]] * 7},
    ],
)
def test_malformed_hours_are_rejected(hours):
    with pytest.raises(ValidationError):
        TypeAdapter(WeeklyHours).validate_python(hours)


@pytest.mark.parametrize(
    ("instant", "expected_offset"), [("2027-01-15T00:00Z", 660), ("2027-07-15T00:00Z", 600)]
)
async def test_utc_offset_is_the_current_one(client, session, clock, instant, expected_offset):
    restaurant = await create_restaurant(session, timezone="Australia/Sydney")
    clock.now = datetime.fromisoformat(instant)

    response = await client.get(f"/restaurants/{restaurant.id}")

    assert response.json()["utcOffsetMinutes"] == expected_offset


@pytest.mark.parametrize(
    ("expiry", "instant", "expected_status"),
    [
        (date(2027, 1, 15), "2027-01-15T15:59:59Z", "certified"),
        (date(2027, 1, 15), "2027-01-15T16:00:00Z", "certificate_expired"),
        (None, "2099-01-01T00:00:00Z", "certified"),
        (date.max, "2099-01-01T00:00:00Z", "certified"),
    ],
)
async def test_certificate_is_valid_through_its_local_expiry_date(
    client, session, clock, expiry, instant, expected_status
):
    restaurant = await create_restaurant(session, **build_certificate(expiry))
    clock.now = datetime.fromisoformat(instant)

    detail = (await client.get(f"/restaurants/{restaurant.id}")).json()
    certified_names = await search_names(client, halalType="certified")

    assert detail["halalStatus"] == expected_status
    assert bool(certified_names) is (expected_status == "certified")


async def test_expired_certificate_is_not_muslim_friendly(client, session):
    await create_restaurant(session, **build_certificate(date(2020, 1, 1)))

    assert await search_names(client, halalType="muslim_friendly") == []
