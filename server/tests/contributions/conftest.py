import pytest

from tests.contributions.builders import create_contribution, create_draft


@pytest.fixture
async def draft_id(client, customer_headers):
    return await create_draft(client, customer_headers)


@pytest.fixture
async def contribution_id(client, customer_headers):
    return await create_contribution(client, customer_headers)
