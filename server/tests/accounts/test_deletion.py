import asyncio

from sqlalchemy import select

from dulang.accounts.models import Role, User
from tests.accounts.builders import create_headers, create_user


async def test_deletion_removes_the_profile(client, session, customer_headers):
    await client.delete("/me", headers=customer_headers)

    assert (await session.scalars(select(User.email))).all() == []


async def test_deletion_revokes_the_sessions(client, customer_headers):
    await client.delete("/me", headers=customer_headers)

    assert (await client.get("/me", headers=customer_headers)).status_code == 401


async def test_preview_is_empty_when_nothing_is_in_progress(client, customer_headers):
    response = await client.get("/me/deletion-preview", headers=customer_headers)

    assert response.json() == {"notices": []}


async def test_last_staff_account_cannot_be_deleted(client, staff_headers):
    response = await client.delete("/me", headers=staff_headers)

    assert (response.status_code, response.json()["code"]) == (409, "deletion_blocked")


async def test_one_of_two_concurrent_staff_deletions_is_refused(client, session, staff_headers):
    other_headers = await create_headers(session, await create_user(session, role=Role.STAFF))

    responses = await asyncio.gather(
        client.delete("/me", headers=staff_headers), client.delete("/me", headers=other_headers)
    )

    assert sorted(response.status_code for response in responses) == [204, 409]
