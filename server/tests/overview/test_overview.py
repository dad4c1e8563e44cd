from datetime import date

from dulang.restaurants.models import HalalType
from tests.offerings.builders import create_offering
from tests.payments.builders import pay_invoice
from tests.registrations.builders import post_registration
from tests.restaurants.builders import create_restaurant


async def get_overview(client, headers):
    return (await client.get("/staff/overview", headers=headers)).json()


async def test_nothing_is_waiting_in_an_empty_database(client, staff_headers):
    assert set((await get_overview(client, staff_headers)).values()) == {0}


async def test_only_paid_registrations_are_counted(client, session, staff_headers):
    offering = await create_offering(session)
    await post_registration(client, staff_headers, offering)
    response = await post_registration(client, staff_headers, offering)
    await pay_invoice(client, staff_headers, registrationId=response.json()["id"])

    assert (await get_overview(client, staff_headers))["registrationCount"] == 1


async def test_certificate_that_expires_soon_is_counted(client, session, staff_headers):
    await create_restaurant(
        session, halal_type=HalalType.CERTIFIED, certifier="MUIS", cert_expiry=date(2027, 2, 1)
    )

    assert (await get_overview(client, staff_headers))["dueCertificateCount"] == 1
