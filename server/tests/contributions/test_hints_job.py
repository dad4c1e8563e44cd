import asyncio
import threading
from unittest.mock import Mock

import pytest

from dulang.contributions import jobs
from dulang.hints.analysis import analyze_photos
from tests.contributions.builders import create_contribution, list_contributions, post_claim
from tests.products.builders import BARCODE


@pytest.fixture
def analyzer(monkeypatch):
    analyzer = Mock(return_value=analyze_photos([]))
    monkeypatch.setattr(jobs, "analyze_photos", analyzer)
    return analyzer


async def test_hints_change_no_state_and_reach_only_staff(
    client, context, customer_headers, staff_headers, contribution_id
):
    before = await list_contributions(client, customer_headers)

    await jobs.generate_machine_hints(context)

    assert await list_contributions(client, customer_headers) == before
    assert (await client.get(f"/products/{BARCODE}")).status_code == 404
    review = (await post_claim(client, staff_headers, contribution_id)).json()
    assert (review["hintsState"], len(review["machineHints"]["photos"])) == ("ready", 1)


async def test_concurrent_runs_analyze_a_contribution_once(context, contribution_id, analyzer):
    await asyncio.gather(*(jobs.generate_machine_hints(context) for _ in range(3)))

    assert analyzer.call_count == 1


async def test_one_run_handles_one_batch(client, context, customer_headers, analyzer):
    for _ in range(jobs.HINTS_BATCH_SIZE + 1):
        await create_contribution(client, customer_headers)

    await jobs.generate_machine_hints(context)

    assert analyzer.call_count == jobs.HINTS_BATCH_SIZE


async def test_contribution_can_be_deleted_during_analysis(
    client, context, customer_headers, contribution_id, analyzer
):
    has_started, may_finish = threading.Event(), threading.Event()

    def block_analysis(photos):
        has_started.set()
        may_finish.wait(timeout=10)
        return analyzer.return_value

    analyzer.side_effect = block_analysis
    job = asyncio.create_task(jobs.generate_machine_hints(context))
    await asyncio.to_thread(has_started.wait, 10)

    held_connection_count = context.engine.pool.checkedout()
    response = await client.delete(f"/contributions/{contribution_id}", headers=customer_headers)
    may_finish.set()
    await job

    assert (held_connection_count, response.status_code) == (0, 204)


@pytest.mark.parametrize(
    ("crash_count", "expected_call_count", "expected_state"), [(1, 2, "ready"), (9, 3, "failed")]
)
async def test_crashed_analysis_is_attempted_up_to_three_times(
    client,
    context,
    clock,
    staff_headers,
    contribution_id,
    analyzer,
    crash_count,
    expected_call_count,
    expected_state,
):
    analyzer.side_effect = [*[RuntimeError] * crash_count, analyzer.return_value]

    for _ in range(5):
        await jobs.generate_machine_hints(context)
        clock.now += jobs.HINTS_LEASE_DURATION

    review = (await post_claim(client, staff_headers, contribution_id)).json()
    assert (analyzer.call_count, review["hintsState"]) == (expected_call_count, expected_state)
