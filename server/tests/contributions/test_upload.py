import asyncio
import io
import uuid

import pytest
from PIL import ExifTags, Image

from dulang.contributions.service import UPLOAD_RATE_LIMIT
from tests.accounts.builders import create_headers, create_user
from tests.contributions.builders import list_contributions, post_draft, post_photos
from tests.core.builders import build_photo, list_media_files


def build_decompression_bomb():
    output = io.BytesIO()
    Image.new("1", (9000, 9000)).save(output, "PNG")
    return output.getvalue()


async def test_draft_is_hidden(client, customer_headers, staff_headers, draft_id):
    queue = (await client.get("/staff/contributions", headers=staff_headers)).json()

    assert await list_contributions(client, customer_headers) == queue["items"] == []


async def test_photos_make_the_contribution_uploaded(client, customer_headers, draft_id):
    response = await post_photos(client, customer_headers, draft_id, labels=["logo", "front"])

    [contribution] = await list_contributions(client, customer_headers)
    assert contribution == response.json()
    assert contribution["state"] == "uploaded"
    assert [photo["label"] for photo in contribution["photos"]] == ["logo", "front"]


async def test_concurrent_repeats_store_one_set(client, customer_headers, media_directory):
    contribution_id = str(uuid.uuid4())

    async def submit_contribution():
        await post_draft(client, customer_headers, contribution_id=contribution_id)
        return await post_photos(client, customer_headers, contribution_id)

    responses = await asyncio.gather(*(submit_contribution() for _ in range(4)))

    [contribution] = await list_contributions(client, customer_headers)
    assert [response.json() for response in responses] == [contribution] * 4
    assert len(list_media_files(media_directory)) == 1


async def test_repeated_draft_call_returns_the_current_state(
    client, customer_headers, contribution_id
):
    response = await post_draft(client, customer_headers, contribution_id=contribution_id)

    assert response.json()["state"] == "uploaded"


async def test_id_cannot_be_reused_for_another_barcode(client, customer_headers, draft_id):
    response = await post_draft(
        client, customer_headers, contribution_id=draft_id, barcode="96385074"
    )

    assert response.status_code == 409


async def test_other_users_contribution_is_not_found(client, session, contribution_id):
    headers = await create_headers(session, await create_user(session))

    responses = [
        await post_draft(client, headers, contribution_id=contribution_id, barcode="96385074"),
        await post_photos(client, headers, contribution_id),
        await client.delete(f"/contributions/{contribution_id}", headers=headers),
    ]

    assert [response.status_code for response in responses] == [404, 404, 404]
    assert await list_contributions(client, headers) == []


@pytest.mark.parametrize(
    ("labels", "photo_count", "expected_message"),
    [
        (["ingredients"], 1, "Add a photo of the front of the pack."),
        (["front"] * 6, 6, "Add 1 to 5 photos."),
        (["front"], 2, "Each photo needs a label."),
    ],
)
async def test_invalid_photo_set_is_rejected(
    client, customer_headers, draft_id, labels, photo_count, expected_message
):
    contents = [build_photo()] * photo_count

    response = await post_photos(
        client, customer_headers, draft_id, labels=labels, contents=contents
    )

    assert (response.status_code, response.json()["message"]) == (422, expected_message)


@pytest.mark.parametrize(
    ("build_content", "expected_status"),
    [
        (lambda: build_photo().ljust(1_500_001, b"\0"), 413),
        (lambda: bytes(9_000_000), 413),
        (build_decompression_bomb, 413),
        (lambda: b"not an image", 422),
        (lambda: b"", 422),
        (lambda: build_photo(size=(800, 600))[:-2000], 422),
    ],
    ids=["large-photo", "large-request", "bomb", "text", "empty", "truncated"],
)
async def test_one_bad_photo_rejects_the_set_and_leaves_no_file(
    client, customer_headers, draft_id, media_directory, build_content, expected_status
):
    contents = [build_photo(), build_content()]

    response = await post_photos(
        client, customer_headers, draft_id, labels=["front", "other"], contents=contents
    )

    assert response.status_code == expected_status
    assert list_media_files(media_directory) == []
    assert await list_contributions(client, customer_headers) == []


async def test_photo_is_stored_upright_and_scaled_without_gps(client, customer_headers, draft_id):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.GPSInfo] = {ExifTags.GPS.GPSLatitude: (1.0, 18.0, 0.0)}
    content = build_photo(size=(4000, 3000), exif=exif)

    response = await post_photos(client, customer_headers, draft_id, contents=[content])

    photo = await client.get(response.json()["photos"][0]["url"], headers=customer_headers)
    image = Image.open(io.BytesIO(photo.content))
    assert (image.size, dict(image.getexif())) == ((1200, 1600), {})


async def test_upload_can_be_repeated_after_a_media_directory_failure(
    client, customer_headers, draft_id, media_directory
):
    media_directory.touch()
    failure = await post_photos(client, customer_headers, draft_id)
    media_directory.unlink()
    retry = await post_photos(client, customer_headers, draft_id)

    assert (failure.status_code, failure.json()["code"]) == (503, "media_unavailable")
    assert retry.json()["state"] == "uploaded"


async def test_photo_is_served_only_to_its_owner_and_staff(
    client, session, customer_headers, staff_headers, contribution_id
):
    [contribution] = await list_contributions(client, customer_headers)
    url = contribution["photos"][0]["url"]
    other_headers = await create_headers(session, await create_user(session))

    status_codes = [
        (await client.get(url, headers=headers)).status_code
        for headers in (customer_headers, staff_headers, other_headers, {})
    ]

    assert status_codes == [200, 200, 404, 401]
    assert (await client.get(f"/photos/{url.rpartition('/')[2]}")).status_code == 404


async def test_rate_limit_applies_to_each_user(client, customer_headers, staff_headers, draft_id):
    for _ in range(UPLOAD_RATE_LIMIT.max_request_count - 1):
        await post_draft(client, customer_headers, contribution_id=draft_id)

    limited = await post_photos(client, customer_headers, draft_id)
    unaffected = await post_draft(client, staff_headers, contribution_id=str(uuid.uuid4()))

    assert (limited.status_code, unaffected.status_code) == (429, 201)
