import asyncio
import json

from websockets.asyncio.client import connect

from tests.contributions.builders import create_draft, list_contributions, post_photos
from tests.faults.processes import WAIT_TIMEOUT_SECONDS
from tests.orders.builders import list_refunds


async def test_smtp_outage_fails_sign_in_clearly_and_only_delays_order_emails(
    cluster, client, api, customer
):
    body = {"email": "aisyah@example.com"}
    cluster.smtp_server.stop()

    response = await client.post("/auth/request-code", json=body)
    order = await api.create_order("ready")
    await cluster.wait_until_no_rows("SELECT id FROM queued_emails WHERE failure_count = 0")

    assert (response.status_code, response.json()["code"]) == (503, "email_not_sent")
    assert "SMTP delivery failed with ConnectionRefusedError" in cluster.read_logs()

    await cluster.smtp_server.start()
    assert (await client.post("/auth/request-code", json=body)).status_code == 204
    cluster.advance_clock(seconds=15)
    await cluster.wait_until_no_rows("SELECT id FROM queued_emails")

    assert sorted(cluster.smtp_server.list_subjects(customer.email)) == [
        f"Order {order['number']} is ready to collect",
        f"Order {order['number']}: your receipt from {api.restaurant.name}",
    ]


async def test_failing_refund_is_shown_to_staff_and_made_once_after_recovery(
    cluster, client, api, staff_headers
):
    order = await api.create_order("paid")
    cluster.ledger.failure_mode = "refuse"
    await api.cancel_order(order)
    for failure_count, next_mode in enumerate(["lose_response", "lose_response", None], start=1):
        await cluster.wait_until_no_rows(
            f"SELECT id FROM refunds WHERE failure_count < {failure_count}"
        )
        cluster.ledger.failure_mode = next_mode
        if next_mode:
            cluster.advance_clock(minutes=1)

    [refund] = (await client.get("/staff/refunds/failing", headers=staff_headers)).json()["items"]
    assert (refund["purchase"]["id"], refund["failureCount"]) == (order["id"], 3)
    assert list_refunds(await api.get_order(order)) == [(1300, "pending")]

    cluster.advance_clock(minutes=1)
    await cluster.wait_until_no_rows("SELECT id FROM refunds WHERE state = 'pending'")

    assert cluster.ledger.get_refunded_cents() == {order["paymentRef"]: 1300}


async def test_upload_to_an_unwritable_media_directory_succeeds_when_repeated(
    cluster, client, second_client, customer_headers
):
    # Permissions do not stop root, but nobody can create a directory under a regular file.
    blocking_file = cluster.directory / "storage"
    blocking_file.touch()
    draft_id = await create_draft(client, customer_headers)

    response = await post_photos(client, customer_headers, draft_id)

    assert (response.status_code, response.json()["code"]) == (503, "media_unavailable")
    assert "cannot write to MEDIA_DIRECTORY" in cluster.read_logs()
    assert await list_contributions(client, customer_headers) == []

    blocking_file.unlink()
    [photo] = (await post_photos(client, customer_headers, draft_id)).json()["photos"]

    assert (await second_client.get(photo["url"], headers=customer_headers)).status_code == 200


async def test_live_updates_cross_processes_after_connections_are_cut(cluster, api):
    order = await api.create_order("paid")
    token = api.customer_headers["Authorization"].removeprefix("Bearer ")
    url = f"{cluster.processes[1].url.replace('http', 'ws')}/events"
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS), connect(url, proxy=None) as websocket:
        await websocket.send(json.dumps({"token": token}))
        assert json.loads(await websocket.recv()) == {"type": "ready"}

        await cluster.cut_database_connections()
        assert json.loads(await websocket.recv()) == {"type": "ready"}
        await api.post_action(order, "accept")

        assert json.loads(await websocket.recv()) == {"type": "order", "id": order["id"]}
