import json
import re

from websockets.asyncio.client import connect

from tests.faults.processes import wait_until

EMAIL = "aisyah@example.com"
SEARCH = {"q": "murtabak", "lat": "1.31415", "lng": "103.92653"}
CLIENT_ADDRESS = "198.51.100.7"


async def sign_in(cluster, client):
    await client.post("/auth/request-code", json={"email": EMAIL})
    [subject] = cluster.smtp_server.list_subjects(EMAIL)
    code = subject.split()[0]
    response = await client.post("/auth/verify", json={"email": EMAIL, "code": code})
    return code, response.json()["token"]


async def test_logs_hold_no_personal_data_even_from_failures(cluster, client, api, customer):
    client.headers["X-Forwarded-For"] = CLIENT_ADDRESS
    code, token = await sign_in(cluster, client)
    await client.get("/restaurants", params=SEARCH)
    await client.get("/restaurants", params=SEARCH | {"limit": 0})
    url = f"{cluster.processes[0].url.replace('http', 'ws')}/events?token={token}"
    async with connect(
        url, proxy=None, additional_headers={"X-Forwarded-For": CLIENT_ADDRESS}
    ) as websocket:
        await websocket.send(json.dumps({"token": token}))
        await websocket.recv()

    # PostgreSQL quotes the whole row when it violates a check: here in a request and in a job.
    await cluster.execute_sql("ALTER TABLE users ADD CHECK (display_name <> 'Maryam')")
    await cluster.execute_sql("ALTER TABLE queued_emails ADD CHECK (failure_count = 0)")
    cluster.smtp_server.stop()
    order = await api.create_order("paid")
    response = await client.patch(
        "/me", json={"displayName": "Maryam"}, headers=api.customer_headers
    )

    async def has_job_failed():
        return "job send_queued_emails failed" in cluster.read_logs()

    await wait_until(has_job_failed)
    for process in cluster.processes:
        await process.stop()

    logs = cluster.read_logs()
    assert (response.status_code, response.json()["code"]) == (500, "internal_error")
    for expected_text in [
        "GET /restaurants",
        "WebSocket /events",
        "Exception in ASGI",
        "sqlstate=23514",
    ]:
        assert expected_text in logs
    assert "CancelledError" not in logs
    private_values = [
        EMAIL,
        customer.email,
        code,
        order["pickupCode"],
        token,
        CLIENT_ADDRESS,
        *SEARCH.values(),
    ]
    assert [value for value in private_values if re.search(rf"\b{re.escape(value)}\b", logs)] == []
