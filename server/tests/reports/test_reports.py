import uuid
from datetime import date

import pytest

from dulang.reports.service import REPORT_RATE_LIMIT, count_open_reports
from dulang.restaurants.models import HalalType
from tests.products.builders import BARCODE, create_product
from tests.restaurants.builders import create_restaurant


@pytest.fixture(autouse=True)
async def product(session):
    return await create_product(session)


async def post_report(client, **overrides):
    return await client.post(
        "/reports", json={"barcode": BARCODE, "reason": "wrong_name"} | overrides
    )


async def create_report(client, **overrides):
    return (await post_report(client, **overrides)).json()["id"]


async def list_report_ids(client, headers, state):
    response = await client.get("/staff/reports", params={"state": state}, headers=headers)
    return [report["id"] for report in response.json()["items"]]


async def test_staff_read_a_guests_words_beside_the_product(client, staff_headers):
    report_id = await create_report(client, message=" It says <b>Jellies</b> now. ")

    report = (await client.get(f"/staff/reports/{report_id}", headers=staff_headers)).json()

    assert (report["state"], report["message"]) == ("open", "It says <b>Jellies</b> now.")
    assert (report["product"]["name"], report["restaurant"]) == ("Fruit Gummies", None)


async def test_restaurant_summary_has_the_effective_status(client, session, staff_headers):
    restaurant = await create_restaurant(
        session, halal_type=HalalType.CERTIFIED, certifier="MUIS", cert_expiry=date(2026, 1, 1)
    )
    report_id = await create_report(
        client, barcode=None, restaurantId=str(restaurant.id), reason="closed"
    )

    report = (await client.get(f"/staff/reports/{report_id}", headers=staff_headers)).json()

    assert report["restaurant"]["halalStatus"] == "certificate_expired"


@pytest.mark.parametrize(
    ("overrides", "expected_status"),
    [
        ({"barcode": None}, 422),
        ({"restaurantId": str(uuid.UUID(int=1))}, 422),
        ({"reason": "wrong_hours"}, 422),
        ({"reason": "other", "message": " "}, 422),
        ({"message": "x" * 1001}, 422),
        ({"message": "a\0b"}, 422),
        ({"barcode": "96385074"}, 404),
        ({"barcode": None, "restaurantId": str(uuid.UUID(int=1))}, 404),
    ],
)
async def test_invalid_report_is_not_stored(client, session, overrides, expected_status):
    response = await post_report(client, **overrides)

    assert response.status_code == expected_status
    assert await count_open_reports(session) == 0


async def test_reports_are_rate_limited(client, session):
    for _ in range(REPORT_RATE_LIMIT.max_request_count):
        await post_report(client)

    assert (await post_report(client)).status_code == 429
    assert await count_open_reports(session) == REPORT_RATE_LIMIT.max_request_count


async def test_reports_are_listed_by_state(client, clock, staff_headers):
    report_ids = []
    for _ in range(4):
        report_ids.append(await create_report(client))
        clock.advance(seconds=1)

    await client.post(f"/staff/reports/{report_ids[0]}/resolve", headers=staff_headers)
    await client.post(f"/staff/reports/{report_ids[1]}/dismiss", headers=staff_headers)

    assert await list_report_ids(client, staff_headers, "resolved") == [report_ids[0]]
    assert await list_report_ids(client, staff_headers, "dismissed") == [report_ids[1]]
    assert await list_report_ids(client, staff_headers, "open") == report_ids[2:]


async def test_decision_can_be_repeated_but_not_changed(client, staff_headers):
    url = f"/staff/reports/{await create_report(client)}"

    status_codes = [
        (await client.post(f"{url}/{action}", headers=staff_headers)).status_code
        for action in ("resolve", "resolve", "dismiss")
    ]

    assert status_codes == [200, 200, 409]
