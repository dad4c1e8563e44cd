from unittest.mock import ANY

import pytest

from dulang.ingredients.router import CHECK_RATE_LIMIT
from dulang.ingredients.schemas import MAX_INGREDIENT_TEXT_LENGTH


async def test_guest_gets_flags_with_spans_in_the_untrimmed_text(client):
    response = await client.post("/ingredients/check", json={"text": "  lard, salt"})

    flag = {
        "ingredient": "Lard",
        "note": ANY,
        "severity": "prohibited",
        "spans": [{"start": 2, "end": 6}],
    }
    assert response.json() == {"flags": [flag], "isRecognized": True}


async def test_empty_text_is_not_recognized(client):
    response = await client.post("/ingredients/check", json={"text": ""})

    assert response.json() == {"flags": [], "isRecognized": False}


@pytest.mark.parametrize(
    "body", [{}, {"text": 1}, {"text": "a" * (MAX_INGREDIENT_TEXT_LENGTH + 1)}]
)
async def test_invalid_body_is_422(client, body):
    response = await client.post("/ingredients/check", json=body)

    assert response.status_code == 422


async def test_unpaired_surrogate_is_422(client):
    response = await client.post(
        "/ingredients/check",
        content=rb'{"text": "pork \ud83d"}',
        headers={"Content-Type": "application/json"},
    )

    assert response.status_code == 422


async def test_checks_beyond_the_rate_limit_are_refused(client):
    responses = [
        await client.post("/ingredients/check", json={"text": "salt"})
        for _ in range(CHECK_RATE_LIMIT.max_request_count + 1)
    ]

    assert [response.status_code for response in responses[-2:]] == [200, 429]
