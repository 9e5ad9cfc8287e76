import signal

import pytest

from dev.processes import wait_until
from dev.sync_rows import build_card, build_change
from tests.boxes.api import get_error
from tests.sync.api import post_changes, pull_rows, push_changes


@pytest.fixture
def settings(settings, private_database_url):
    return settings.model_copy(update={"database_url": private_database_url})


@pytest.mark.parametrize("stop_signal", [signal.SIGINT, signal.SIGQUIT], ids=["shutdown", "crash"])
async def test_server_answers_503_until_postgresql_is_back_and_loses_no_card(
    postgres_process, signed_in_client, profile, stop_signal
):
    acknowledged, retried = (build_change(profile.id, build_card()) for _ in range(2))
    await push_changes(signed_in_client, acknowledged)

    async def is_healthy():
        return (await signed_in_client.get("/health")).is_success

    await postgres_process.stop(stop_signal)
    # The first request finds a closed pooled connection, and the second fails to connect.
    refusals = [await post_changes(signed_in_client, retried) for _ in range(2)]
    await postgres_process.start()
    await wait_until(is_healthy)
    await push_changes(signed_in_client, retried)

    assert list(map(get_error, refusals)) == [(503, "database_unavailable")] * 2
    assert await pull_rows(signed_in_client) == [acknowledged["after"], retried["after"]]
