import pytest
from sqlalchemy import select

from dulang.contributions.jobs import purge_old_drafts
from dulang.contributions.models import Contribution
from tests.contributions.builders import (
    create_draft,
    list_contributions,
    post_approval,
    post_claim,
    post_rejection,
)
from tests.core.builders import list_media_files
from tests.products.builders import fetch_product


async def test_deleting_a_pending_contribution_removes_its_files(
    client, customer_headers, contribution_id, media_directory
):
    response = await client.delete(f"/contributions/{contribution_id}", headers=customer_headers)

    assert response.status_code == 204
    assert await list_contributions(client, customer_headers) == []
    assert list_media_files(media_directory) == []


@pytest.mark.parametrize("post_review_action", [post_claim, post_approval, post_rejection])
async def test_opened_contribution_cannot_be_deleted(
    client, customer_headers, staff_headers, contribution_id, post_review_action
):
    await post_review_action(client, staff_headers, contribution_id)

    response = await client.delete(f"/contributions/{contribution_id}", headers=customer_headers)

    assert response.status_code == 409


async def test_only_old_drafts_are_purged(
    client, session, context, clock, customer_headers, draft_id, contribution_id
):
    clock.advance(days=1)
    new_draft_id = await create_draft(client, customer_headers)

    await purge_old_drafts(context)

    stored_ids = set(map(str, await session.scalars(select(Contribution.id))))
    assert stored_ids == {contribution_id, new_draft_id}


async def test_account_deletion_warns_of_waiting_contributions(
    client, customer_headers, contribution_id
):
    preview = (await client.get("/me/deletion-preview", headers=customer_headers)).json()

    assert preview["notices"] == [
        {"message": "1 contribution waiting for review will be deleted.", "isBlocking": False}
    ]


async def test_account_deletion_removes_contributions_and_keeps_the_product(
    client, session, customer_headers, staff_headers, draft_id, contribution_id, media_directory
):
    await post_approval(client, staff_headers, contribution_id)

    response = await client.delete("/me", headers=customer_headers)

    assert response.status_code == 204
    assert await session.scalar(select(Contribution.id)) is None
    assert list_media_files(media_directory) == []
    assert (await fetch_product(client))["status"] == "doubtful"
