from tests.core.builders import list_media_files
from tests.registrations.builders import upload_proof


async def test_preview_says_that_a_scheduled_rite_keeps_its_names(
    client, customer_headers, scheduled_id
):
    response = await client.get("/me/deletion-preview", headers=customer_headers)

    [notice] = response.json()["notices"]
    assert "We keep its names until it is performed" in notice["message"]


async def test_paid_registration_is_refunded(
    client, customer_headers, run_jobs, paid_id, get_as_staff
):
    await client.delete("/me", headers=customer_headers)

    await run_jobs()

    assert (await get_as_staff(paid_id))["state"] == "refunded"


async def test_kept_registration_is_anonymised(client, customer_headers, paid_id, get_as_staff):
    await client.delete("/me", headers=customer_headers)

    registration = await get_as_staff(paid_id)
    assert registration["registrant"] is None
    assert (registration["onBehalfOf"], registration["intentionNote"]) == ([], None)


async def test_scheduled_registration_keeps_its_names(
    client, customer_headers, scheduled_id, get_as_staff
):
    await client.delete("/me", headers=customer_headers)

    assert (await get_as_staff(scheduled_id))["onBehalfOf"] == ["Yusuf bin Hakim"]


async def test_kept_names_are_removed_once_the_rite_is_performed(
    client, customer_headers, advance_state, scheduled_id, get_as_staff
):
    await client.delete("/me", headers=customer_headers)

    await advance_state([scheduled_id], "performed", proofNote="Performed for Yusuf.")

    registration = await get_as_staff(scheduled_id)
    assert (registration["onBehalfOf"], registration["proofNote"]) == ([], None)


async def test_proof_photos_are_deleted(
    client, customer_headers, staff_headers, advance_state, scheduled_id, media_directory
):
    await upload_proof(client, staff_headers, scheduled_id)
    await advance_state([scheduled_id], "performed")

    await client.delete("/me", headers=customer_headers)

    assert list_media_files(media_directory) == []


async def test_scheduling_that_overtakes_deletion_does_not_deadlock(
    client, customer_headers, paid_id, advance_state, run_contending, get_as_staff
):
    responses = await run_contending(
        paid_id,
        advance_state([paid_id], "scheduled"),
        client.delete("/me", headers=customer_headers),
    )

    assert [response.status_code for response in responses] == [204, 204]
    assert (await get_as_staff(paid_id))["state"] == "scheduled"


async def test_deletion_locks_invoices_in_the_same_order_as_a_batch(
    client, customer_headers, create_paid_registration, advance_state, run_contending
):
    ids = [await create_paid_registration()]
    # Create rows until their storage order differs from their id order.
    while ids == sorted(ids):
        ids.append(await create_paid_registration())

    responses = await run_contending(
        ids[-1], advance_state(ids, "scheduled"), client.delete("/me", headers=customer_headers)
    )

    assert [response.status_code for response in responses] == [204, 204]
