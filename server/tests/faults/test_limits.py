import asyncio
import uuid

from dulang.core.body_limit import MAX_JSON_BODY_BYTES, MAX_MULTIPART_BODY_BYTES
from dulang.core.pagination import MAX_PAGE_SIZE
from dulang.ingredients.schemas import MAX_INGREDIENT_TEXT_LENGTH
from dulang.reports.service import REPORT_RATE_LIMIT
from tests.faults.cluster import FIRST_API_PORT
from tests.faults.processes import HOST, WAIT_TIMEOUT_SECONDS
from tests.products.builders import BARCODE, create_product

LIMIT = REPORT_RATE_LIMIT.max_request_count


async def post_report(client, forwarded_for):
    body = {"barcode": BARCODE, "reason": "wrong_name"}
    response = await client.post("/reports", json=body, headers={"X-Forwarded-For": forwarded_for})
    return response.status_code


async def send_first_byte(path, *, content_type, content_length):
    """Announce a body, send one byte of it, and return the status line of the response."""
    reader, writer = await asyncio.open_connection(HOST, FIRST_API_PORT)
    writer.write(
        f"POST {path} HTTP/1.1\r\nHost: test\r\nContent-Type: {content_type}\r\n"
        f"Content-Length: {content_length}\r\n\r\n-".encode()
    )
    try:
        return await asyncio.wait_for(reader.readline(), WAIT_TIMEOUT_SECONDS)
    finally:
        writer.close()


async def test_oversized_body_is_refused_before_it_arrives(cluster):
    json_status = await send_first_byte(
        "/reports", content_type="application/json", content_length=MAX_JSON_BODY_BYTES + 1
    )
    multipart_status = await send_first_byte(
        f"/contributions/{uuid.uuid4()}/photos",
        content_type="multipart/form-data; boundary=a",
        content_length=MAX_MULTIPART_BODY_BYTES + 1,
    )

    assert [json_status.split()[1], multipart_status.split()[1]] == [b"413", b"413"]


async def test_text_length_and_page_size_are_limited_at_the_stated_values(client):
    responses = []
    for excess in (0, 1):
        text = "a" * (MAX_INGREDIENT_TEXT_LENGTH + excess)
        responses.append(await client.post("/ingredients/check", json={"text": text}))
        responses.append(await client.get("/restaurants", params={"limit": MAX_PAGE_SIZE + excess}))

    assert [response.status_code for response in responses] == [200, 200, 422, 422]


async def test_trusted_proxy_names_the_client_whatever_the_client_prepends(client, session):
    await create_product(session)

    statuses = [
        await post_report(client, f"203.0.113.{index}, 198.51.100.1") for index in range(LIMIT + 1)
    ]

    assert statuses == [201] * LIMIT + [429]
    assert await post_report(client, "198.51.100.2") == 201


async def test_header_from_an_untrusted_peer_is_ignored_and_processes_share_the_count(
    client, second_client, session
):
    await create_product(session)

    statuses = [
        await post_report(second_client, f"203.0.113.{index}") for index in range(LIMIT + 1)
    ]

    assert statuses == [201] * LIMIT + [429]
    assert await post_report(client, HOST) == 429
