import asyncio
from datetime import date, datetime

import pytest

from dulang.offerings.models import ServiceType
from tests.accounts.builders import create_headers, create_user
from tests.offerings.builders import build_offering_body, create_offering
from tests.payments.builders import add_idempotency_key
from tests.registrations.builders import build_registration_body, post_registration

SEASON = {"season_start": date(2027, 1, 20), "season_end": date(2027, 1, 31)}


async def test_total_is_the_price_times_the_shares(client, customer_headers, offering):
    response = await post_registration(client, customer_headers, offering, shares=3)

    assert response.json()["totalCents"] == 72_000


async def test_time_of_the_wakalah_is_stored(get_as_registrant, unpaid_id):
    assert (await get_as_registrant(unpaid_id))["wakalahAgreedAt"] == "2027-01-15T04:07:00Z"


@pytest.mark.parametrize(
    ("shares", "names", "expected_message"),
    [
        (2, ["A", "B", "C"], "At most 2 names"),
        (1, ["A", "B"], "At most 1 name"),
        (1, [" "], "Enter at least 1 name"),
    ],
)
async def test_name_count_is_between_one_and_the_shares(
    client, customer_headers, offering, shares, names, expected_message
):
    response = await post_registration(
        client, customer_headers, offering, shares=shares, onBehalfOf=names
    )

    assert (response.status_code, response.json()["message"]) == (422, expected_message)


async def test_blank_names_are_dropped_before_counting(client, customer_headers, offering):
    response = await post_registration(
        client, customer_headers, offering, shares=1, onBehalfOf=["", " Maryam ", " "]
    )

    assert response.json()["onBehalfOf"] == ["Maryam"]


@pytest.mark.parametrize(("shares", "expected_status"), [(0, 422), (7, 201), (8, 422)])
async def test_shares_are_from_one_to_seven(
    client, customer_headers, offering, shares, expected_status
):
    response = await post_registration(client, customer_headers, offering, shares=shares)

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("service_type", "expected_status"),
    [(ServiceType.QURBAN, 422), (ServiceType.AQIQAH, 422), (ServiceType.NAZAR, 201)],
)
async def test_only_nazar_needs_no_bandung_consent(
    client, session, clock, customer_headers, service_type, expected_status
):
    offering = await create_offering(session, type=service_type, **SEASON)
    clock.advance(days=7)

    response = await post_registration(client, customer_headers, offering, consentBandung=False)

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("instant", "expected_status"),
    [
        ("2027-01-19T23:59:59+08:00", 409),
        ("2027-01-20T00:00:00+08:00", 201),
        ("2027-01-31T23:59:59+08:00", 201),
        ("2027-02-01T00:00:00+08:00", 409),
    ],
)
async def test_qurban_is_accepted_only_within_its_season(
    client, session, clock, customer_headers, instant, expected_status
):
    offering = await create_offering(session, type=ServiceType.QURBAN, **SEASON)
    clock.now = datetime.fromisoformat(instant)

    response = await post_registration(client, customer_headers, offering)

    assert response.status_code == expected_status


async def test_inactive_offering_is_closed(client, session, customer_headers):
    offering = await create_offering(session, active=False)

    response = await post_registration(client, customer_headers, offering)

    assert response.json()["message"] == "Registration closed"


async def test_changed_price_is_refused(client, customer_headers, offering):
    response = await post_registration(client, customer_headers, offering, expectedTotalCents=100)

    assert response.json()["message"] == "The price has changed. The total is now S$480.00."


async def test_doubled_request_creates_one_registration(client, customer_headers, offering):
    request = {
        "json": build_registration_body(offering),
        "headers": add_idempotency_key(customer_headers),
    }

    await asyncio.gather(*[client.post("/registrations", **request) for _ in range(2)])

    assert len((await client.get("/registrations", headers=customer_headers)).json()["items"]) == 1


@pytest.mark.parametrize("payment_provider", [None])
async def test_registration_is_refused_without_a_provider(client, customer_headers, offering):
    response = await post_registration(client, customer_headers, offering)

    assert response.json()["code"] == "payments_unavailable"


async def test_editing_an_offering_leaves_registrations_unchanged(
    client, staff_headers, offering, paid_id, get_as_registrant
):
    expected_registration = await get_as_registrant(paid_id)
    body = build_offering_body(animal="sheep", priceCents=99_900, version=1)

    response = await client.put(f"/staff/offerings/{offering.id}", json=body, headers=staff_headers)

    assert response.status_code == 200
    assert await get_as_registrant(paid_id) == expected_registration


@pytest.mark.parametrize(("method", "suffix"), [("GET", ""), ("POST", "/cancel")])
async def test_other_users_registration_is_not_found(client, session, paid_id, method, suffix):
    headers = await create_headers(session, await create_user(session))

    response = await client.request(method, f"/registrations/{paid_id}{suffix}", headers=headers)

    assert response.status_code == 404


async def test_list_holds_only_own_registrations(client, staff_headers, paid_id):
    assert (await client.get("/registrations", headers=staff_headers)).json()["items"] == []
