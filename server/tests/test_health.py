async def test_health_needs_no_token(anonymous_client):
    assert (await anonymous_client.get("/health")).json() == {"status": "ok"}
