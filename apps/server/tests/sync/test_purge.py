from datetime import timedelta
from uuid import uuid4

import pytest

from dayleaf.app import create_app
from dev.processes import wait_until
from dev.sync_rows import (
    EPOCH_TIMESTAMP,
    build_card,
    build_change,
    build_item,
    build_routine,
    delete_row,
    edit_row,
)
from tests.sync.api import pull_page, pull_rows, push_changes

NOTE = build_card(conflictTexts=["A draft"])
DELETED_NOTE = edit_row(NOTE, 1, deletedAt=EPOCH_TIMESTAMP)
PURGED_NOTE = DELETED_NOTE | {"payload": {"appliedRoutineIds": []}, "conflictTexts": []}


@pytest.mark.parametrize(("day_count", "expected"), [(29, DELETED_NOTE), (30, PURGED_NOTE)])
async def test_card_is_purged_30_days_after_the_server_received_its_deletion(
    signed_in_client, push_card, purge_after_days, day_count, expected
):
    await push_card(DELETED_NOTE)

    await purge_after_days(day_count)

    assert await pull_rows(signed_in_client) == [expected]


@pytest.mark.parametrize(("day_count", "expected_text"), [(29, "Stretch"), (30, "")])
async def test_text_of_a_deleted_routine_is_purged_after_30_days(
    signed_in_client, profile, purge_after_days, day_count, expected_text
):
    routine = delete_row(build_routine(text="Stretch"), 1)
    await push_changes(signed_in_client, build_change(profile.id, routine, entity_type="routine"))

    await purge_after_days(day_count)

    assert await pull_rows(signed_in_client) == [routine | {"text": expected_text}]


async def test_erased_card_is_purged_without_delay(signed_in_client, push_card, purge_after_days):
    await push_card(DELETED_NOTE)
    erased_note = edit_row(DELETED_NOTE, 2, deletedAt="2000-01-01T00:00:00.000Z")
    await push_card(erased_note, before=DELETED_NOTE)

    await purge_after_days(0)

    [record] = (await pull_page(signed_in_client))["records"]
    assert record["entityType"] == "purgedCard"


async def test_device_that_returns_after_45_days_learns_of_the_deletion(
    signed_in_client, push_card, purge_after_days
):
    await push_card(NOTE)
    cursor = (await pull_page(signed_in_client))["cursor"]
    await push_card(DELETED_NOTE, before=NOTE)
    await purge_after_days(45)

    await push_card(edit_row(NOTE, 9, y=2), before=NOTE)

    [record] = (await pull_page(signed_in_client, cursor))["records"]
    assert (record["entityType"], record["row"]) == ("purgedCard", PURGED_NOTE)


async def test_move_of_a_deleted_card_does_not_postpone_its_purge(
    signed_in_client, push_card, purge_after_days
):
    await push_card(DELETED_NOTE)
    await purge_after_days(20)

    await push_card(edit_row(NOTE, 1, y=2), before=NOTE)
    await purge_after_days(10)

    assert await pull_rows(signed_in_client) == [PURGED_NOTE | {"y": 2}]


@pytest.mark.parametrize("day_count", [1, 45])
async def test_restored_card_is_complete_and_stays(
    signed_in_client, push_card, purge_after_days, day_count
):
    await push_card(DELETED_NOTE)
    await purge_after_days(day_count)

    await push_card(edit_row(NOTE, 2), before=DELETED_NOTE)
    await purge_after_days(45)

    assert await pull_rows(signed_in_client) == [edit_row(NOTE, 2)]


async def test_purge_keeps_applied_routine_ids(signed_in_client, push_card, purge_after_days):
    expected = {"appliedRoutineIds": [str(uuid4())]}
    payload = expected | {"items": [build_item("Stretch")]}
    await push_card(build_card("checklist", payload=payload, deletedAt=EPOCH_TIMESTAMP))

    await purge_after_days(30)

    assert (await pull_rows(signed_in_client))[0]["payload"] == expected


async def test_running_server_purges_periodically(
    settings, services, signed_in_client, push_card, advance_purge_time, monkeypatch
):
    await push_card(DELETED_NOTE)
    await advance_purge_time(30)
    monkeypatch.setattr("dayleaf.app.PURGE_INTERVAL", timedelta(milliseconds=10))

    async def is_card_modified():
        return await pull_rows(signed_in_client) != [DELETED_NOTE]

    app = create_app(settings, services)
    async with app.router.lifespan_context(app):
        await wait_until(is_card_modified)

    assert await pull_rows(signed_in_client) == [PURGED_NOTE]
