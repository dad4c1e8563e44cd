import pytest

from tests.offerings.builders import create_offering
from tests.payments.builders import pay_invoice
from tests.registrations.builders import post_registration


@pytest.fixture
async def offering(session):
    return await create_offering(session)


@pytest.fixture
async def unpaid_id(client, customer_headers, offering):
    return (await post_registration(client, customer_headers, offering)).json()["id"]


@pytest.fixture
def create_paid_registration(client, customer_headers, offering):
    async def create_paid_registration(**overrides):
        response = await post_registration(client, customer_headers, offering, **overrides)
        await pay_invoice(client, customer_headers, registrationId=response.json()["id"])
        return response.json()["id"]

    return create_paid_registration


@pytest.fixture
async def paid_id(create_paid_registration):
    return await create_paid_registration()


@pytest.fixture
def advance_state(client, staff_headers):
    async def advance_state(ids, state, **fields):
        body = {"ids": ids, "state": state, "scheduledDate": "2027-01-20"} | fields
        return await client.post("/staff/registrations/advance", json=body, headers=staff_headers)

    return advance_state


@pytest.fixture
async def scheduled_id(advance_state, paid_id):
    await advance_state([paid_id], "scheduled")
    return paid_id


@pytest.fixture
def get_as_registrant(client, customer_headers):
    async def get_as_registrant(registration_id):
        url = f"/registrations/{registration_id}"
        return (await client.get(url, headers=customer_headers)).json()

    return get_as_registrant


@pytest.fixture
def get_as_staff(client, staff_headers):
    async def get_as_staff(registration_id):
        url = f"/staff/registrations/{registration_id}"
        return (await client.get(url, headers=staff_headers)).json()

    return get_as_staff
