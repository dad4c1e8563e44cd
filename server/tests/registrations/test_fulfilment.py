import pytest


async def test_timeline_holds_each_step_in_order(advance_state, scheduled_id, get_as_registrant):
    await advance_state([scheduled_id], "performed", proofNote="Performed at dawn.")
    await advance_state([scheduled_id], "distributed")

    timeline = (await get_as_registrant(scheduled_id))["timeline"]

    expected_states = ["pending_payment", "paid", "scheduled", "performed", "distributed"]
    assert [event["state"] for event in timeline] == expected_states


async def test_registrant_is_emailed_at_each_step(advance_state, scheduled_id, run_jobs, mailer):
    await advance_state([scheduled_id], "performed", proofNote="Performed at dawn.")
    await advance_state([scheduled_id], "distributed")

    await run_jobs()

    assert sorted(email.heading for email in mailer.sent_emails) == [
        "Your Aqiqah has been performed",
        "Your Aqiqah is complete",
        "Your Aqiqah is registered",
        "Your Aqiqah is scheduled",
    ]


async def test_state_cannot_be_skipped(advance_state, paid_id):
    response = await advance_state([paid_id], "performed", proofNote="Done.")

    assert response.status_code == 409


async def test_many_registrations_move_together(
    advance_state, create_paid_registration, get_as_staff
):
    ids = [await create_paid_registration(), await create_paid_registration()]

    await advance_state(ids, "scheduled")

    assert [(await get_as_staff(id_))["scheduledDate"] for id_ in ids] == ["2027-01-20"] * 2


async def test_no_registration_moves_if_one_cannot(advance_state, paid_id, unpaid_id, get_as_staff):
    response = await advance_state([paid_id, unpaid_id], "scheduled")

    assert response.status_code == 409
    assert (await get_as_staff(paid_id))["state"] == "paid"


@pytest.mark.parametrize("scheduled_date", [None, "2027-01-14"])
async def test_scheduling_needs_a_date_from_the_registration_on(
    advance_state, paid_id, scheduled_date
):
    response = await advance_state([paid_id], "scheduled", scheduledDate=scheduled_date)

    assert response.json()["code"] == "invalid_scheduled_date"


async def test_moved_date_is_emailed(client, staff_headers, scheduled_id, clock, run_jobs, mailer):
    clock.advance(hours=1)
    url = f"/staff/registrations/{scheduled_id}/schedule"
    await client.put(url, json={"scheduledDate": "2027-02-03"}, headers=staff_headers)

    await run_jobs()

    assert ("Date", "3 Feb 2027") in mailer.sent_emails[-1].rows


async def test_performed_needs_a_photo_or_a_note(advance_state, scheduled_id):
    response = await advance_state([scheduled_id], "performed", proofNote=" ")

    assert response.json()["code"] == "proof_required"
