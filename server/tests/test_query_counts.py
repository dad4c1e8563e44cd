"""Walks openapi.json, so that a new list route is covered as soon as it exists."""

import json

import pytest
from sqlalchemy import event

from benchmarks.api.dataset import create_dataset
from dulang.core.pagination import MAX_PAGE_SIZE
from dulang.openapi import OUTPUT_PATH

LIST_PATHS = [
    path
    for path, operations in json.loads(OUTPUT_PATH.read_bytes())["paths"].items()
    if "limit" in [item["name"] for item in operations.get("get", {}).get("parameters", [])]
]


@pytest.fixture
async def dataset(session, context):
    dataset = await create_dataset(session, context, size=100)
    await session.commit()
    return dataset


@pytest.fixture
def statements(context):
    """The SQL statements that were executed."""
    statements = []

    def record_statement(statement, **_):
        statements.append(statement)

    engine = context.engine.sync_engine
    event.listen(engine, "before_cursor_execute", record_statement, named=True)
    yield statements
    event.remove(engine, "before_cursor_execute", record_statement)


def get_headers(dataset, path):
    headers_by_prefix = {"partner": dataset.partner_headers, "staff": dataset.staff_headers}
    return headers_by_prefix.get(path.split("/")[1], dataset.frequent_customer_headers)


def get_required_parameters(dataset, path):
    return {
        "/restaurants": {"country": "SG", "lat": 1.3, "lng": 103.85},
        "/staff/history": {"recordType": "user", "recordId": str(dataset.frequent_customer_id)},
    }.get(path, {})


@pytest.mark.parametrize("path", LIST_PATHS)
async def test_query_count_does_not_grow_with_the_page_size(client, dataset, statements, path):
    async def measure_page(limit):
        statements.clear()
        parameters = get_required_parameters(dataset, path) | {"limit": limit}
        response = await client.get(path, params=parameters, headers=get_headers(dataset, path))
        return len(response.raise_for_status().json()["items"]), len(statements)

    small_item_count, small_query_count = await measure_page(1)
    large_item_count, large_query_count = await measure_page(MAX_PAGE_SIZE)

    assert large_item_count > small_item_count
    assert 0 < large_query_count <= small_query_count
