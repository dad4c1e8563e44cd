import asyncio
from collections import Counter

import pytest
from sqlalchemy import select

from dulang.accounts.models import SignInCode

EMAIL = "aisyah@example.com"


async def request_code(client, email=EMAIL):
    return await client.post("/auth/request-code", json={"email": email})


async def verify_code(client, code, email=EMAIL):
    return await client.post("/auth/verify", json={"email": email, "code": code})


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


@pytest.fixture
async def code(client, mailer):
    await request_code(client)
    return mailer.sent_emails[-1].code


async def test_first_verified_code_creates_a_customer(client, code):
    user = (await verify_code(client, code)).json()["user"]

    assert (user["email"], user["role"], user["displayName"]) == (EMAIL, "customer", None)


async def test_token_authenticates_requests(client, code):
    token = (await verify_code(client, code)).json()["token"]

    response = await client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["email"] == EMAIL


async def test_address_is_trimmed_and_lower_cased(client, mailer, customer):
    await request_code(client, " Customer@Example.COM ")

    response = await verify_code(client, mailer.sent_emails[-1].code, "CUSTOMER@example.com")

    assert response.json()["user"]["id"] == str(customer.id)


async def test_reply_does_not_reveal_whether_the_account_exists(client, customer):
    known = await request_code(client, customer.email)
    unknown = await request_code(client, "nobody@example.com")

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


@pytest.mark.parametrize("email", ["", "aisyah", "a@example.com\r\nBcc: b@example.com", "a\0@b.sg"])
async def test_invalid_address_is_rejected(client, email):
    response = await request_code(client, email)

    assert response.status_code == 422
    assert response.json()["message"] == "Enter a valid email address"


async def test_code_is_stored_only_as_a_hash(session, code):
    code_hash = await session.scalar(select(SignInCode.code_hash))

    assert code_hash.startswith("$pbkdf2-sha256$")
    assert code not in code_hash


async def test_wrong_code_is_rejected(client, code):
    response = await verify_code(client, get_wrong_code(code))

    assert (response.status_code, response.json()["code"]) == (422, "wrong_code")


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(599, 200), (600, 422)])
async def test_code_expires_after_ten_minutes(
    client, clock, code, elapsed_seconds, expected_status
):
    clock.advance(seconds=elapsed_seconds)

    assert (await verify_code(client, code)).status_code == expected_status


@pytest.mark.parametrize(("wrong_count", "expected_status"), [(4, 200), (5, 422)])
async def test_code_allows_five_attempts(client, code, wrong_count, expected_status):
    for _ in range(wrong_count):
        await verify_code(client, get_wrong_code(code))

    assert (await verify_code(client, code)).status_code == expected_status


async def test_only_five_of_twenty_concurrent_guesses_are_checked(client, code):
    responses = await asyncio.gather(
        *[verify_code(client, get_wrong_code(code)) for _ in range(20)]
    )

    error_counts = Counter(response.json()["code"] for response in responses)
    assert error_counts == {"wrong_code": 5, "expired_code": 15}


async def test_code_works_once(client, code):
    await verify_code(client, code)

    assert (await verify_code(client, code)).json()["code"] == "expired_code"


async def test_one_of_two_concurrent_correct_entries_succeeds(client, code):
    responses = await asyncio.gather(verify_code(client, code), verify_code(client, code))

    assert sorted(response.status_code for response in responses) == [200, 422]


async def test_new_code_cancels_the_previous_code(client, clock, code):
    clock.advance(seconds=30)
    await request_code(client)

    assert (await verify_code(client, code)).status_code == 422


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(29, 429), (30, 204)])
async def test_requests_have_a_cooldown(client, clock, code, elapsed_seconds, expected_status):
    clock.advance(seconds=elapsed_seconds)

    assert (await request_code(client)).status_code == expected_status


async def test_address_gets_ten_codes_an_hour(client, clock):
    statuses = []
    for _ in range(11):
        statuses.append((await request_code(client)).status_code)
        clock.advance(minutes=1)

    assert statuses == [204] * 10 + [429]


async def test_client_gets_sixty_codes_an_hour(client):
    responses = await asyncio.gather(
        *[request_code(client, f"user{index}@example.com") for index in range(61)]
    )

    assert Counter(response.status_code for response in responses) == {204: 60, 429: 1}


async def test_smtp_failure_is_reported(client, mailer):
    mailer.is_failing = True

    response = await request_code(client)

    assert (response.status_code, response.json()["code"]) == (503, "email_not_sent")


async def test_smtp_failure_does_not_start_the_cooldown(client, mailer):
    mailer.is_failing = True
    await request_code(client)
    mailer.is_failing = False

    assert (await request_code(client)).status_code == 204


async def test_address_that_would_decode_to_another_is_rejected(client, mailer):
    response = await request_code(client, "=?utf-8?q?aisyah?=@example.com")

    assert (response.status_code, mailer.sent_emails) == (422, [])
