import asyncio

import pytest

from dulang.accounts.models import Role
from dulang.contributions.review import count_waiting_contributions
from tests.accounts.builders import create_headers, create_user
from tests.contributions.builders import (
    create_contribution,
    list_contributions,
    post_approval,
    post_claim,
    post_rejection,
)
from tests.products.builders import BARCODE, GELATINE_REASON, create_product, fetch_product


@pytest.fixture
async def other_staff_headers(session):
    return await create_headers(session, await create_user(session, role=Role.STAFF))


@pytest.fixture
async def queued_ids(client, customer_headers, clock):
    contribution_ids = []
    for _ in range(3):
        contribution_ids.append(await create_contribution(client, customer_headers))
        clock.advance(seconds=1)
    return contribution_ids


async def test_queue_is_oldest_first_and_marks_other_claims(
    client, staff_headers, other_staff_headers, queued_ids
):
    await post_claim(client, staff_headers, queued_ids[0])
    await post_claim(client, other_staff_headers, queued_ids[1])

    items = (await client.get("/staff/contributions", headers=staff_headers)).json()["items"]

    assert [item["id"] for item in items] == queued_ids
    assert [item["isClaimedByOther"] for item in items] == [False, True, False]


async def test_opening_returns_photos_and_the_current_product(
    client, session, staff_headers, contribution_id
):
    await create_product(session)

    review = (await post_claim(client, staff_headers, contribution_id)).json()

    assert [photo["label"] for photo in review["photos"]] == ["front"]
    assert (review["product"]["name"], review["product"]["version"]) == ("Fruit Gummies", 1)
    assert (review["hintsState"], review["machineHints"]) == ("pending", None)


async def test_claim_lapses_after_30_minutes(
    client, clock, customer_headers, staff_headers, other_staff_headers, contribution_id
):
    await post_claim(client, staff_headers, contribution_id)

    clock.advance(minutes=29, seconds=59)
    [claimed] = await list_contributions(client, customer_headers)
    clock.advance(seconds=1)
    [lapsed] = await list_contributions(client, customer_headers)

    assert (claimed["state"], lapsed["state"]) == ("in_review", "uploaded")
    assert (await post_claim(client, other_staff_headers, contribution_id)).status_code == 200


@pytest.mark.parametrize("post_review_action", [post_claim, post_approval, post_rejection])
async def test_claim_excludes_other_reviewers(
    client, staff_headers, other_staff_headers, contribution_id, post_review_action
):
    await post_claim(client, staff_headers, contribution_id)

    response = await post_review_action(client, other_staff_headers, contribution_id)

    assert (response.status_code, response.json()["code"]) == (409, "contribution_claimed")


async def test_draft_cannot_be_opened(client, staff_headers, draft_id):
    assert (await post_claim(client, staff_headers, draft_id)).status_code == 404


async def test_approval_publishes_the_status_and_reasons(
    client, customer_headers, staff_headers, contribution_id
):
    await post_approval(client, staff_headers, contribution_id)

    product = await fetch_product(client)
    [contribution] = await list_contributions(client, customer_headers)
    assert (product["status"], product["reasons"]) == ("doubtful", [GELATINE_REASON])
    assert (contribution["state"], contribution["productName"]) == ("accepted", "Fruit Gummies")


async def test_padded_and_short_barcodes_are_one_product(client, customer_headers, staff_headers):
    contribution_id = await create_contribution(client, customer_headers, barcode="0000059032823")

    await post_approval(client, staff_headers, contribution_id)

    assert (await fetch_product(client, "59032823"))["name"] == "Fruit Gummies"


async def test_stale_approval_leaves_the_contribution_waiting(
    client, session, staff_headers, contribution_id
):
    await create_product(session, version=2)

    response = await post_approval(client, staff_headers, contribution_id, version=1)

    assert (response.status_code, response.json()["code"]) == (409, "stale_edit")
    assert await count_waiting_contributions(session) == 1


async def test_rejection_shows_its_note_and_creates_no_product(
    client, customer_headers, staff_headers, contribution_id
):
    await post_rejection(client, staff_headers, contribution_id, note="Too dark to read.")

    [contribution] = await list_contributions(client, customer_headers)
    assert (contribution["state"], contribution["reviewerNote"]) == (
        "rejected",
        "Too dark to read.",
    )
    assert (await client.get(f"/products/{BARCODE}")).status_code == 404


async def test_rejection_needs_a_note(client, staff_headers, contribution_id):
    response = await post_rejection(client, staff_headers, contribution_id, note=" ")

    assert (response.status_code, response.json()["message"]) == (422, "Tell the contributor why.")


async def test_only_one_of_two_concurrent_decisions_applies(client, staff_headers, contribution_id):
    responses = await asyncio.gather(
        post_approval(client, staff_headers, contribution_id),
        post_rejection(client, staff_headers, contribution_id),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_decision_names_the_next_unclaimed_contribution(
    client, staff_headers, other_staff_headers, queued_ids
):
    await post_claim(client, other_staff_headers, queued_ids[1])

    approval = await post_approval(client, staff_headers, queued_ids[0])
    rejection = await post_rejection(client, staff_headers, queued_ids[2])

    assert approval.json() == {"nextContributionId": queued_ids[2]}
    assert rejection.json() == {"nextContributionId": None}
