import pytest


async def test_update_changes_only_the_given_field(client, customer_headers):
    await client.patch("/me", json={"defaultCountry": "JP"}, headers=customer_headers)

    profile = (await client.get("/me", headers=customer_headers)).json()
    assert (profile["defaultCountry"], profile["displayName"]) == ("JP", "Aisyah")


async def test_update_cannot_change_the_role(client, customer_headers):
    response = await client.patch("/me", json={"role": "staff"}, headers=customer_headers)

    assert response.json()["role"] == "customer"


@pytest.mark.parametrize("display_name", ["  ", "a" * 61, "a\0b"])
async def test_invalid_display_name_is_rejected(client, customer_headers, display_name):
    body = {"displayName": display_name}

    response = await client.patch("/me", json=body, headers=customer_headers)

    assert response.status_code == 422
    assert "body.displayName" in response.json()["detail"]
