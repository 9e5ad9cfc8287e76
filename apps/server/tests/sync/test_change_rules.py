import json
from uuid import uuid4

import pytest

from dev.sync_rows import (
    build_board,
    build_card,
    build_change,
    build_item,
    build_profile_settings,
    build_routine,
)
from tests.api import get_error
from tests.sync.api import assert_rejected, post_changes, pull_rows, push_changes

INVALID_CARDS = {
    "text-too-long": build_card(payload={"text": "a" * 500 + "🌿"}),
    "nul-in-text": build_card(payload={"text": "a\x00"}),
    "payload-of-another-type": build_card(payload={"level": 3, "tag": None}),
    "unknown-type": build_card(type="video"),
    "unsupported-size": build_card(w=3),
    "past-the-last-column": build_card(x=3, w=2),
    "timestamp-overflow": build_card(updatedAt="9999-12-31T23:59:59-12:00"),
    "board-of-another-date": build_card(boardId=str(uuid4())),
    "box-id-in-journal": build_card(boxId=str(uuid4())),
    "duplicate-item-ids": build_card(
        "checklist", payload={"items": [build_item("Milk")] * 2, "appliedRoutineIds": []}
    ),
}


@pytest.mark.parametrize("card", INVALID_CARDS.values(), ids=INVALID_CARDS)
async def test_invalid_card_is_listed_and_fails_the_batch(signed_in_client, profile, card):
    change = build_change(profile.id, card)

    response = await post_changes(signed_in_client, build_change(profile.id, build_card()), change)

    assert_rejected(response, 422, change)
    assert await pull_rows(signed_in_client) == []


async def test_lone_surrogate_is_rejected(signed_in_client, profile):
    change = build_change(profile.id, build_card(payload={"text": "\ud83c"}))

    response = await signed_in_client.post(
        "/sync/push",
        content=json.dumps({"changes": [change]}),
        headers={"Content-Type": "application/json"},
    )

    assert_rejected(response, 422, change)


async def test_every_row_with_a_wrong_id_is_listed(signed_in_client, profile):
    settings_row = build_profile_settings(id=str(uuid4()))
    changes = [
        build_change(profile.id, build_board(id=str(uuid4())), entity_type="board"),
        build_change(profile.id, settings_row, entity_type="profileSettings"),
        build_change(profile.id, build_card()) | {"entityId": str(uuid4())},
        build_change(profile.id, build_card(), before=build_card()),
    ]

    assert_rejected(await post_changes(signed_in_client, *changes), 422, *changes)


async def test_card_type_cannot_change_within_a_batch(signed_in_client, profile):
    expense = build_card("expense")
    change = build_change(profile.id, build_card("note", id=expense["id"]))

    response = await post_changes(signed_in_client, build_change(profile.id, expense), change)

    assert_rejected(response, 422, change)


async def test_routine_cannot_take_the_id_of_a_card(signed_in_client, profile):
    card = build_card()
    await push_changes(signed_in_client, build_change(profile.id, card))
    change = build_change(profile.id, build_routine(id=card["id"]), entity_type="routine")

    assert_rejected(await post_changes(signed_in_client, change), 422, change)


async def test_change_to_another_journal_is_forbidden(signed_in_client, create_profile):
    change = build_change((await create_profile()).id, build_card())

    assert_rejected(await post_changes(signed_in_client, change), 403, change)


async def test_author_id_in_a_journal_is_forbidden(signed_in_client, profile):
    change = build_change(profile.id, build_card(authorId=str(uuid4())))

    assert_rejected(await post_changes(signed_in_client, change), 403, change)


@pytest.mark.parametrize(
    "changes",
    [[build_change(uuid4(), build_card())] * 501, [{"changeId": 1}], ["text"]],
    ids=["501-changes", "malformed-change-id", "not-an-object"],
)
async def test_malformed_batch_lists_no_change_ids(signed_in_client, changes):
    response = await post_changes(signed_in_client, *changes)

    assert get_error(response) == (422, "invalid_request")
