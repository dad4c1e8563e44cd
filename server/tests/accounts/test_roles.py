import asyncio

import pytest
from sqlalchemy import select
from typer.testing import CliRunner

from dulang.__main__ import cli
from dulang.accounts.models import Role, User
from tests.accounts.builders import create_user
from tests.restaurants.builders import create_restaurant


@pytest.fixture
def assign_role(client, staff_headers):
    async def assign_role(user, role, restaurant=None):
        body = {"role": role, "partnerRestaurantId": restaurant and str(restaurant.id)}
        return await client.put(f"/staff/users/{user.id}/role", json=body, headers=staff_headers)

    return assign_role


@pytest.fixture
def search_emails(client, staff_headers):
    async def search_emails(query):
        response = await client.get("/staff/users", params={"q": query}, headers=staff_headers)
        return [user["email"] for user in response.json()["items"]]

    return search_emails


@pytest.fixture
def run_grant_role(context):
    async def run_grant_role(*arguments):
        environment = {"DATABASE_URL": context.settings.database_url}
        return await asyncio.to_thread(
            CliRunner().invoke, cli, ["grant-role", *arguments], env=environment
        )

    return run_grant_role


async def test_granted_role_applies_to_the_next_request(
    client, assign_role, customer, customer_headers
):
    await assign_role(customer, "staff")

    assert (await client.get("/staff/users", headers=customer_headers)).status_code == 200


async def test_removed_role_applies_to_the_next_request(
    client, assign_role, customer, customer_headers
):
    await assign_role(customer, "staff")
    await assign_role(customer, "customer")

    assert (await client.get("/staff/users", headers=customer_headers)).status_code == 403


async def test_partner_is_linked_to_the_restaurant(session, assign_role, customer):
    restaurant = await create_restaurant(session, name="Satay Bara", is_partner=True)

    response = await assign_role(customer, "partner", restaurant)

    assert response.json()["partnerRestaurant"] == {"id": str(restaurant.id), "name": "Satay Bara"}


async def test_partner_role_needs_a_partner_restaurant(session, assign_role, customer):
    restaurant = await create_restaurant(session, is_partner=False)

    assert (await assign_role(customer, "partner", restaurant)).status_code == 422


async def test_last_staff_account_keeps_its_role(assign_role, staff_user):
    assert (await assign_role(staff_user, "customer")).status_code == 409


async def test_role_change_is_recorded(client, assign_role, customer, staff_headers):
    await assign_role(customer, "staff")

    parameters = {"recordType": "user", "recordId": str(customer.id)}
    response = await client.get("/staff/history", params=parameters, headers=staff_headers)

    [entry] = response.json()["items"]
    assert entry["author"]["email"] == "staff@example.com"
    assert entry["changes"] == [{"field": "role", "oldValue": "customer", "newValue": "staff"}]


async def test_search_matches_part_of_an_address(search_emails, customer):
    assert await search_emails("CUSTOM") == [customer.email]


async def test_search_treats_wildcards_as_text(session, search_emails):
    await create_user(session, email="a_b@example.com")

    assert await search_emails("_") == ["a_b@example.com"]


async def test_empty_search_lists_only_accounts_with_a_role(search_emails, customer):
    assert await search_emails("") == ["staff@example.com"]


async def test_command_creates_the_first_staff_account(session, run_grant_role):
    await run_grant_role("Owner@Example.com", "staff")

    user = (await session.scalars(select(User))).one()
    assert (user.email, user.role) == ("owner@example.com", Role.STAFF)


async def test_command_rejects_a_partner_without_a_restaurant(run_grant_role):
    result = await run_grant_role("owner@example.com", "partner")

    assert result.exit_code == 1
    assert "needs a partner restaurant" in result.output
