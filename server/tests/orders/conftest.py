import pytest

from tests.orders.builders import create_order_api


@pytest.fixture
async def api(client, session, customer_headers):
    return await create_order_api(client, session, customer_headers)
