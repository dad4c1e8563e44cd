import pytest

from tests.accounts.builders import create_headers, create_user
from tests.core.builders import list_media_files
from tests.registrations.builders import upload_proof


@pytest.fixture
async def proof_url(client, staff_headers, scheduled_id):
    return (await upload_proof(client, staff_headers, scheduled_id)).json()["proofUrls"][0]


@pytest.fixture
async def performed_id(advance_state, scheduled_id, proof_url):
    await advance_state([scheduled_id], "performed")
    return scheduled_id


async def test_registrant_opens_the_proof_photo(
    client, customer_headers, performed_id, get_as_registrant
):
    [url] = (await get_as_registrant(performed_id))["proofUrls"]

    response = await client.get(url, headers=customer_headers)

    assert response.headers["content-type"] == "image/jpeg"


async def test_staff_open_the_proof_photo(client, staff_headers, proof_url):
    assert (await client.get(proof_url, headers=staff_headers)).status_code == 200


async def test_other_user_cannot_open_the_proof_photo(client, session, performed_id, proof_url):
    headers = await create_headers(session, await create_user(session))

    assert (await client.get(proof_url, headers=headers)).status_code == 404


async def test_proof_photo_is_not_served_as_a_public_photo(client, performed_id, proof_url):
    photo_id = proof_url.rpartition("/")[2]

    assert (await client.get(f"/photos/{photo_id}")).status_code == 404


async def test_registrant_sees_no_proof_before_it_is_performed(
    client, customer_headers, scheduled_id, proof_url, get_as_registrant
):
    assert (await get_as_registrant(scheduled_id))["proofUrls"] == []
    assert (await client.get(proof_url, headers=customer_headers)).status_code == 404


async def test_proof_cannot_be_attached_before_scheduling(client, staff_headers, paid_id):
    assert (await upload_proof(client, staff_headers, paid_id)).status_code == 409


async def test_photo_count_is_limited(client, staff_headers, scheduled_id, proof_url):
    await upload_proof(client, staff_headers, scheduled_id, photo_count=5)

    response = await upload_proof(client, staff_headers, scheduled_id, photo_count=5)

    assert response.json()["code"] == "too_many_photos"


async def test_removing_a_photo_deletes_its_file(client, staff_headers, proof_url, media_directory):
    await client.delete(f"/staff{proof_url}", headers=staff_headers)

    assert list_media_files(media_directory) == []


async def test_last_proof_of_a_performed_rite_cannot_be_removed(
    client, staff_headers, performed_id, proof_url
):
    response = await client.delete(f"/staff{proof_url}", headers=staff_headers)

    assert response.json()["code"] == "proof_required"


async def test_note_can_be_added_after_it_is_performed(
    client, staff_headers, performed_id, get_as_registrant
):
    url = f"/staff/registrations/{performed_id}/proof-note"

    await client.put(url, json={"proofNote": "Shared with 12 families."}, headers=staff_headers)

    assert (await get_as_registrant(performed_id))["proofNote"] == "Shared with 12 families."
