import pytest

from dulang.core.pagination import MAX_PAGE_SIZE, encode_cursor
from tests.accounts.builders import create_user


async def test_cursor_continues_after_the_last_row(client, session, staff_headers):
    for name in "abc":
        await create_user(session, email=f"{name}@page.example")
    parameters = {"q": "page", "limit": 2}
    first_page = (await client.get("/staff/users", params=parameters, headers=staff_headers)).json()

    parameters["cursor"] = first_page["nextCursor"]
    last_page = (await client.get("/staff/users", params=parameters, headers=staff_headers)).json()

    assert [user["email"] for user in last_page["items"]] == ["c@page.example"]
    assert last_page["nextCursor"] is None


@pytest.mark.parametrize("cursor", ["!", "é", encode_cursor([1, 2]), encode_cursor(["\0"])])
async def test_invalid_cursor_is_rejected(client, staff_headers, cursor):
    response = await client.get("/staff/users", params={"cursor": cursor}, headers=staff_headers)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_cursor")


async def test_page_size_is_capped(client, staff_headers):
    parameters = {"limit": MAX_PAGE_SIZE + 1}

    response = await client.get("/staff/users", params=parameters, headers=staff_headers)

    assert response.status_code == 422
    assert "query.limit" in response.json()["detail"]
