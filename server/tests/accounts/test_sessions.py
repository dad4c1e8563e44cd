import jwt
import pytest

from dev.settings import DevSettings
from tests.accounts.builders import create_headers, create_user


def decode_claims(headers):
    token = headers["Authorization"].removeprefix("Bearer ")
    return jwt.decode(token, options={"verify_signature": False})


def sign_claims(claims, secret_key):
    return {"Authorization": f"Bearer {jwt.encode(claims, secret_key)}"}


async def fetch_error_code(client, headers):
    response = await client.get("/me", headers=headers)
    assert response.status_code == 401
    return response.json()["code"]


@pytest.fixture
def headers_without_user_id(customer_headers):
    claims = {"jti": decode_claims(customer_headers)["jti"]}
    return sign_claims(claims, DevSettings().secret_key.get_secret_value())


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
    headers = sign_claims(decode_claims(customer_headers), "x" * 32)

    assert (await client.get("/me", headers=headers)).status_code == 401


async def test_each_token_of_a_deleted_account_reports_the_deletion(
    client, session, customer, customer_headers
):
    other_device_headers = await create_headers(session, customer)

    await client.delete("/me", headers=customer_headers)

    assert await fetch_error_code(client, customer_headers) == "account_deleted"
    assert await fetch_error_code(client, other_device_headers) == "account_deleted"


async def test_deletion_is_reported_after_the_session_lifetime(client, clock, customer_headers):
    await client.delete("/me", headers=customer_headers)
    clock.advance(days=31)

    assert await fetch_error_code(client, customer_headers) == "account_deleted"


async def test_deletion_is_reported_after_the_address_signs_up_again(
    client, session, customer, customer_headers
):
    await client.delete("/me", headers=customer_headers)
    await create_user(session, email=customer.email)

    assert await fetch_error_code(client, customer_headers) == "account_deleted"


async def test_expired_session_is_not_reported_as_a_deletion(client, clock, customer_headers):
    clock.advance(days=31)

    assert await fetch_error_code(client, customer_headers) == "sign_in_required"


async def test_revoked_session_is_not_reported_as_a_deletion(client, customer_headers):
    await client.post("/auth/sign-out", headers=customer_headers)

    assert await fetch_error_code(client, customer_headers) == "sign_in_required"


async def test_deletion_is_not_reported_to_a_token_signed_with_another_key(
    client, customer_headers
):
    headers = sign_claims(decode_claims(customer_headers), "x" * 32)

    await client.delete("/me", headers=customer_headers)

    assert await fetch_error_code(client, headers) == "sign_in_required"


async def test_token_without_a_user_id_is_accepted(client, headers_without_user_id):
    assert (await client.get("/me", headers=headers_without_user_id)).status_code == 200


async def test_deletion_is_not_reported_to_a_token_without_a_user_id(
    client, headers_without_user_id
):
    await client.delete("/me", headers=headers_without_user_id)

    assert await fetch_error_code(client, headers_without_user_id) == "sign_in_required"
