import asyncio

import pytest
from sqlalchemy import event

from dev.sync_rows import (
    DEFAULT_PAYLOADS,
    build_board,
    build_card,
    build_change,
    build_item,
    build_profile_settings,
    build_routine,
    edit_row,
)
from tests.sync.api import pull_rows, push_changes

ENTITIES = {
    **{card_type: ("card", build_card(card_type)) for card_type in DEFAULT_PAYLOADS},
    "board": ("board", build_board()),
    "routine": ("routine", build_routine()),
    "settings": ("profileSettings", build_profile_settings(reminderTime="21:00")),
}


@pytest.mark.parametrize(("entity_type", "row"), ENTITIES.values(), ids=ENTITIES)
async def test_new_row_is_returned_and_pulled_unchanged(
    signed_in_client, profile, entity_type, row
):
    change = build_change(profile.id, row, entity_type=entity_type)

    records = await push_changes(signed_in_client, change)

    assert records == [
        {"scopeId": str(profile.id), "entityType": entity_type, "revision": 1, "row": row}
    ]
    assert await pull_rows(signed_in_client) == [row]


@pytest.mark.parametrize("text", ["a" * 499 + "🌿", '{"a",\\}\' :rows $1 %s\n\\u0000', "NULL"])
async def test_text_is_stored_verbatim(signed_in_client, profile, text):
    card = build_card(payload={"text": text}, conflictTexts=[text])

    await push_changes(signed_in_client, build_change(profile.id, card))

    assert await pull_rows(signed_in_client) == [card]


@pytest.mark.parametrize(
    ("timestamp", "expected"),
    [
        ("2027-01-06T10:30:00+01:00", "2027-01-06T09:30:00.000Z"),
        ("2027-01-06T23:30:00+23:00", "2027-01-06T00:30:00.000Z"),
        ("1850-01-06T09:30:00.120Z", "1850-01-06T09:30:00.120Z"),
    ],
)
async def test_timestamps_have_the_javascript_format(
    signed_in_client, profile, timestamp, expected
):
    change = build_change(profile.id, build_card(createdAt=timestamp))

    [record] = await push_changes(signed_in_client, change)
    [pulled_row] = await pull_rows(signed_in_client)

    assert record["row"]["createdAt"] == pulled_row["createdAt"] == expected


async def test_changes_to_one_row_in_one_batch_apply_in_order(signed_in_client, profile):
    created = build_card()
    edited = edit_row(created, 1, payload={"text": "Tea"})
    moved = edit_row(edited, 2, y=3)

    records = await push_changes(
        signed_in_client,
        build_change(profile.id, created),
        build_change(profile.id, edited, before=created),
        build_change(profile.id, moved, before=edited),
    )

    assert [record["row"] for record in records] == [moved]


async def test_retry_has_no_effect_and_returns_the_current_row(signed_in_client, profile):
    card = build_card()
    moved = edit_row(card, 1, y=3)
    move = build_change(profile.id, moved, before=card)
    await push_changes(signed_in_client, build_change(profile.id, card), move)
    move_back = build_change(profile.id, edit_row(moved, 2, y=0), before=moved)
    current_records = await push_changes(signed_in_client, move_back)

    assert await push_changes(signed_in_client, move) == current_records


async def test_change_that_modifies_nothing_takes_no_revision(signed_in_client, profile):
    card = build_card()
    await push_changes(signed_in_client, build_change(profile.id, card))

    [record] = await push_changes(signed_in_client, build_change(profile.id, card))

    assert record["revision"] == 1


async def test_simultaneous_edits_of_one_note_keep_every_text(signed_in_client, profile):
    card = build_card()
    texts = [f"Version {index}" for index in range(8)]
    edits = [edit_row(card, index, payload={"text": text}) for index, text in enumerate(texts)]

    await asyncio.gather(
        *(
            push_changes(signed_in_client, build_change(profile.id, edit, before=card))
            for edit in edits
        )
    )

    [row] = await pull_rows(signed_in_client)
    assert sorted([row["payload"]["text"], *row["conflictTexts"]]) == texts


async def test_users_have_separate_boards_with_the_same_id(
    signed_in_client, profile, create_profile, create_client
):
    board = build_board(background="moss")
    await push_changes(signed_in_client, build_change(profile.id, board, entity_type="board"))
    other_profile = await create_profile()

    other_change = build_change(other_profile.id, build_board(), entity_type="board")
    await push_changes(await create_client(other_profile), other_change)

    assert await pull_rows(signed_in_client) == [board]


async def test_limits_that_offline_devices_can_exceed_are_not_enforced(signed_in_client, profile):
    items = [build_item(f"Task {index}") for index in range(51)]
    cards = [
        *(build_card() for _ in range(41)),
        build_card("checklist", payload={"items": items, "appliedRoutineIds": []}),
        build_card("photo", payload={"mediaIds": [item["id"] for item in items[:11]]}),
    ]

    await push_changes(signed_in_client, *(build_change(profile.id, card) for card in cards))

    assert await pull_rows(signed_in_client) == cards


async def test_statement_count_is_independent_of_batch_size(app, signed_in_client, profile):
    await push_changes(signed_in_client, build_change(profile.id, build_card()))
    execution_counts = []

    @event.listens_for(app.state.engine.sync_engine, "before_cursor_execute", named=True)
    def count_executions(parameters, executemany, **_):
        execution_counts[-1] += len(parameters) if executemany else 1

    for batch_size in (1, 500):
        execution_counts.append(0)
        changes = [build_change(profile.id, build_card()) for _ in range(batch_size)]
        await push_changes(signed_in_client, *changes)

    assert execution_counts[0] == execution_counts[1]


async def test_empty_batch_succeeds(signed_in_client):
    assert await push_changes(signed_in_client) == []
