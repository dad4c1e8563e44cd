import jwt
import pytest

from tests.accounts.builders import create_headers


@pytest.mark.parametrize(("elapsed_days", "expected_status"), [(29.99, 200), (30, 401)])
async def test_session_lasts_thirty_days(
    client, clock, customer_headers, elapsed_days, expected_status
):
    clock.advance(days=elapsed_days)

    assert (await client.get("/me", headers=customer_headers)).status_code == expected_status


async def test_signing_out_revokes_the_token(client, customer_headers):
    await client.post("/auth/sign-out", headers=customer_headers)

    assert (await client.get("/me", headers=customer_headers)).status_code == 401


async def test_signing_out_keeps_other_devices_signed_in(
    client, session, customer, customer_headers
):
    other_device_headers = await create_headers(session, customer)

    await client.post("/auth/sign-out", headers=customer_headers)

    assert (await client.get("/me", headers=other_device_headers)).status_code == 200


async def test_token_signed_with_another_key_is_rejected(client, customer_headers):
    token = customer_headers["Authorization"].removeprefix("Bearer ")
    claims = jwt.decode(token, options={"verify_signature": False})
    headers = {"Authorization": f"Bearer {jwt.encode(claims, 'x' * 32)}"}

    assert (await client.get("/me", headers=headers)).status_code == 401
