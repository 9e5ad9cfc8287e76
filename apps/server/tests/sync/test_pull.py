import asyncio

import pytest

from dayleaf.sync import pull
from dayleaf.sync.cursor import encode_cursor
from dev.sync_rows import build_board, build_box_card, build_card, build_change, edit_row
from tests.api import get_error
from tests.sync.api import pull_page, pull_rows, push_changes


async def test_new_account_has_one_empty_scope(signed_in_client, profile):
    page = await pull_page(signed_in_client)

    assert (page["records"], page["hasMore"], page["scopeIds"]) == ([], False, [str(profile.id)])


async def test_pull_returns_only_rows_changed_after_the_cursor(signed_in_client, profile):
    card = build_card()
    await push_changes(
        signed_in_client, build_change(profile.id, card), build_change(profile.id, build_card())
    )
    cursor = (await pull_page(signed_in_client))["cursor"]
    moved = edit_row(card, 1, y=2)

    await push_changes(signed_in_client, build_change(profile.id, moved, before=card))

    assert await pull_rows(signed_in_client, cursor) == [moved]


async def test_page_holds_at_most_1000_records(signed_in_client, profile):
    for batch_size in (500, 500, 1):
        changes = [build_change(profile.id, build_card()) for _ in range(batch_size)]
        await push_changes(signed_in_client, *changes)

    first_page = await pull_page(signed_in_client)
    second_page = await pull_page(signed_in_client, first_page["cursor"])

    assert (len(first_page["records"]), first_page["hasMore"]) == (1000, True)
    assert (len(second_page["records"]), second_page["hasMore"]) == (1, False)


@pytest.mark.parametrize("page_size", [1, 2, 3, 5])
async def test_pages_cover_every_table_and_scope_once(box, monkeypatch, page_size):
    monkeypatch.setattr(pull, "PULL_PAGE_SIZE", page_size)
    owner = box.owner
    changes = [
        build_change(owner.id, build_card()),
        build_change(owner.id, build_board(), entity_type="board"),
        build_change(owner.id, build_card()),
        build_change(box.id, build_box_card(box.id, owner.id)),
        build_change(box.id, build_box_card(box.id, owner.id)),
    ]
    await push_changes(owner.client, *changes)

    assert await pull_rows(owner.client) == [change["after"] for change in changes]


async def test_cursor_skips_no_row_of_concurrent_writers(signed_in_client, profile):
    cards = [build_card() for _ in range(80)]

    async def push_each_card(writer_cards):
        for card in writer_cards:
            await push_changes(signed_in_client, build_change(profile.id, card))

    writers = asyncio.gather(*(push_each_card(cards[index::8]) for index in range(8)))
    rows, cursor = [], None
    while not writers.done():
        page = await pull_page(signed_in_client, cursor)
        rows += [record["row"] for record in page["records"]]
        cursor = page["cursor"]
    await writers
    rows += await pull_rows(signed_in_client, cursor)

    assert sorted(row["id"] for row in rows) == sorted(card["id"] for card in cards)


async def test_cursor_that_names_another_journal_returns_none_of_it(
    signed_in_client, profile, create_user
):
    await push_changes(signed_in_client, build_change(profile.id, build_card()))
    other_user = await create_user()

    assert await pull_rows(other_user.client, encode_cursor({profile.id: 0})) == []


async def test_cursor_ahead_of_the_scope_starts_again(signed_in_client, profile):
    card = build_card()
    await push_changes(signed_in_client, build_change(profile.id, card))

    assert await pull_rows(signed_in_client, encode_cursor({profile.id: 10**30})) == [card]


@pytest.mark.parametrize("cursor", ["text", "é", "W10="])
async def test_malformed_cursor_is_rejected(signed_in_client, cursor):
    response = await signed_in_client.get("/sync/pull", params={"since": cursor})

    assert get_error(response) == (422, "invalid_cursor")
