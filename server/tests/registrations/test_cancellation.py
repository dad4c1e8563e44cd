import asyncio

import pytest

from tests.payments.builders import create_intent, send_webhook


@pytest.fixture
def cancel_registration(client, customer_headers):
    async def cancel_registration(registration_id):
        url = f"/registrations/{registration_id}/cancel"
        return await client.post(url, headers=customer_headers)

    return cancel_registration


@pytest.mark.parametrize(
    ("elapsed_minutes", "expected_state"), [(29, "pending_payment"), (30, "cancelled")]
)
async def test_unpaid_registration_is_cancelled_after_thirty_minutes(
    clock, run_jobs, unpaid_id, get_as_registrant, elapsed_minutes, expected_state
):
    clock.advance(minutes=elapsed_minutes)

    await run_jobs()

    assert (await get_as_registrant(unpaid_id))["state"] == expected_state


async def test_cancelling_records_a_full_refund_as_owed(cancel_registration, paid_id):
    registration = (await cancel_registration(paid_id)).json()

    [refund] = registration["payment"]["refunds"]
    assert registration["state"] == "cancelled"
    assert (refund["state"], refund["amountCents"]) == ("pending", 48_000)


async def test_registration_becomes_refunded_when_the_refund_succeeds(
    cancel_registration, run_jobs, paid_id, get_as_registrant
):
    await cancel_registration(paid_id)

    await run_jobs()

    assert (await get_as_registrant(paid_id))["state"] == "refunded"


async def test_payment_after_cancellation_is_refunded_and_revives_nothing(
    client, customer_headers, cancel_registration, run_jobs, unpaid_id, get_as_registrant
):
    intent = await create_intent(client, customer_headers, registrationId=unpaid_id)
    await cancel_registration(unpaid_id)

    await send_webhook(client, intent)
    await run_jobs()

    registration = await get_as_registrant(unpaid_id)
    assert registration["state"] == "cancelled"
    assert [refund["state"] for refund in registration["payment"]["refunds"]] == ["succeeded"]


async def test_scheduled_registration_cannot_be_cancelled(cancel_registration, scheduled_id):
    assert (await cancel_registration(scheduled_id)).status_code == 409


async def test_staff_cancellation_emails_the_reason(
    client, staff_headers, run_jobs, mailer, paid_id
):
    body = {"reason": "No goats left"}
    await client.post(f"/staff/registrations/{paid_id}/cancel", json=body, headers=staff_headers)

    await run_jobs()

    [email] = [email for email in mailer.sent_emails if "refund" in email.subject]
    assert "No goats left" in email.paragraphs[0]


async def test_cancel_against_schedule_has_one_winner(
    create_paid_registration, cancel_registration, advance_state, get_as_registrant
):
    for _ in range(10):
        registration_id = await create_paid_registration()

        cancel_response, schedule_response = await asyncio.gather(
            cancel_registration(registration_id), advance_state([registration_id], "scheduled")
        )

        registration = await get_as_registrant(registration_id)
        assert (
            cancel_response.status_code,
            schedule_response.status_code,
            registration["state"],
            len(registration["payment"]["refunds"]),
        ) in [(200, 409, "cancelled", 1), (409, 204, "scheduled", 0)]
