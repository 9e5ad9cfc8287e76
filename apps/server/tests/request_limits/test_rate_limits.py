import pytest

from dayleaf.request_limits.rate_limiter import RateLimiter, RateLimitExceededError


async def test_request_above_the_general_limit_is_refused_with_retry_after(
    settings, signed_in_client
):
    settings.general_rate_limit = "2/hour"

    responses = [await signed_in_client.get("/profile") for _ in range(3)]

    assert [response.status_code for response in responses] == [200, 200, 429]
    assert responses[-1].json()["code"] == "rate_limited"
    assert 1 <= int(responses[-1].headers["Retry-After"]) <= 3600


async def test_each_user_has_their_own_counter(settings, signed_in_client, stranger):
    settings.general_rate_limit = "1/hour"
    await signed_in_client.get("/profile")

    assert (await stranger.client.get("/profile")).status_code == 200


async def test_failed_sign_in_counts_toward_the_limit_of_its_address(settings, client):
    settings.sign_in_rate_limit = "1/hour"
    await client.post("/auth/google", json={"idToken": "invalid"})

    assert (await client.post("/auth/google", json={"idToken": "dev:Mina"})).status_code == 429


async def test_limit_applies_per_process_while_redis_is_unreachable(tmp_path, caplog):
    rate_limiter = RateLimiter(f"redis+unix://{tmp_path}/missing.sock")

    await rate_limiter.enforce_limit("1/hour", namespace="general", key="user")

    with pytest.raises(RateLimitExceededError):
        await rate_limiter.enforce_limit("1/hour", namespace="general", key="user")
    assert "REDIS_URL is unreachable" in caplog.text
