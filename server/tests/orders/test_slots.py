from datetime import datetime
from zoneinfo import ZoneInfo

import pytest

from tests.orders.builders import build_daily_hours, create_order_api

SINGAPORE = ZoneInfo("Asia/Singapore")


def set_local_time(clock, hour, minute, second=0):
    clock.advance(
        seconds=(
            datetime(2027, 1, 15, hour, minute, second, tzinfo=SINGAPORE) - clock.now
        ).total_seconds()
    )


async def list_local_slots(api):
    body = (await api.client.get(f"/restaurants/{api.restaurant.id}/pickup-slots")).json()
    assert body["utcOffsetMinutes"] == 480
    return [f"{datetime.fromisoformat(slot).astimezone(SINGAPORE):%H:%M}" for slot in body["slots"]]


@pytest.mark.parametrize(
    ("local_time", "first_slot", "last_slot", "slot_count"),
    [
        ((12, 7), "12:30", "15:00", 11),
        ((12, 10), "12:30", "15:00", 11),
        ((12, 10, 1), "12:45", "15:00", 10),
        ((12, 15), "12:45", "15:15", 11),
        ((23, 20), "23:45", "02:15", 11),
    ],
)
async def test_slots_are_quarter_hours_within_the_inclusive_lead_times(
    api, clock, local_time, first_slot, last_slot, slot_count
):
    set_local_time(clock, *local_time)

    slots = await list_local_slots(api)

    assert (slots[0], slots[-1], len(slots)) == (first_slot, last_slot, slot_count)


async def test_no_slot_falls_in_a_break(client, session, customer_headers, clock):
    hours = build_daily_hours(["11:00", "12:30"], ["14:30", "22:00"])
    api = await create_order_api(client, session, customer_headers, hours=hours)
    set_local_time(clock, 11, 50)

    assert await list_local_slots(api) == ["12:15", "14:30", "14:45"]


async def test_closing_time_is_not_a_slot(client, session, customer_headers, clock):
    hours = build_daily_hours(["11:00", "23:00"])
    api = await create_order_api(client, session, customer_headers, hours=hours)
    set_local_time(clock, 22, 37)

    response = await api.post_order(pickupAt="2027-01-15T23:00:00+08:00")

    assert await list_local_slots(api) == []
    assert (response.status_code, response.json()["message"]) == (409, "Pick another time")


@pytest.mark.parametrize("overrides", [{"hours": None}, {"accepting_orders": False}])
async def test_there_are_no_slots_without_hours_or_while_paused(
    client, session, customer_headers, overrides
):
    api = await create_order_api(client, session, customer_headers, **overrides)

    assert await list_local_slots(api) == []
