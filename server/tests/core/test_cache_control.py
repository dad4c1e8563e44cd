async def test_response_without_a_cache_policy_is_not_stored(client):
    response = await client.get("/health")

    assert response.headers["Cache-Control"] == "no-store"
