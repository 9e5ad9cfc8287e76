from uuid import UUID, uuid4

import pytest
from sqlalchemy.exc import IntegrityError

from dayleaf.sync.models import Card
from dev.sync_rows import (
    build_board,
    build_box_card,
    build_card,
    build_change,
    delete_row,
    edit_row,
)
from tests.boxes.api import post_join, remove_member
from tests.sync.api import assert_rejected, post_changes, pull_page, pull_rows, push_changes


@pytest.fixture
async def bedtime_card(box):
    return await box.add_card(box.owner, "bedtime")


async def test_joiner_pulls_earlier_cards_with_an_existing_cursor(
    box, bedtime_card, signed_in_client
):
    cursor = (await pull_page(signed_in_client))["cursor"]

    await post_join(signed_in_client, box.code)

    assert await pull_rows(signed_in_client, cursor) == [bedtime_card]


async def test_journal_cards_do_not_reach_box_members(box):
    await push_changes(box.owner.client, build_change(box.owner.id, build_card("mood")))

    assert await pull_rows(box.member.client) == []


async def test_non_member_pulls_no_row(bedtime_card, signed_in_client):
    assert await pull_rows(signed_in_client) == []


async def test_removed_member_pulls_neither_rows_nor_the_scope(box):
    cursor = (await pull_page(box.member.client))["cursor"]
    await box.add_card(box.owner, "spending")

    await remove_member(box)

    page = await pull_page(box.member.client, cursor)
    assert (page["records"], page["scopeIds"]) == ([], [str(box.member.id)])


async def test_removed_member_is_refused_only_the_box_changes(box):
    await remove_member(box)
    box_change = build_change(box.id, build_box_card(box.id, box.member.id))
    journal_change = build_change(box.member.id, build_card())

    response = await post_changes(box.member.client, journal_change, box_change)

    assert_rejected(response, 403, box_change)


@pytest.mark.parametrize("change_row", [edit_row, delete_row])
async def test_member_cannot_change_another_members_card(box, bedtime_card, change_row):
    change = build_change(box.id, change_row(bedtime_card, 1), before=bedtime_card)

    assert_rejected(await post_changes(box.member.client, change), 403, change)


async def test_owner_cannot_claim_authorship_of_a_members_card(box):
    note = await box.add_card(box.member)
    change = build_change(box.id, edit_row(note, 1, authorId=str(box.owner.id)))

    assert_rejected(await post_changes(box.owner.client, change), 403, change)


async def test_forged_author_id_is_forbidden(box):
    change = build_change(box.id, build_box_card(box.id, box.owner.id))

    assert_rejected(await post_changes(box.member.client, change), 403, change)


async def test_member_cannot_occupy_the_id_of_another_members_personal_card(box):
    card_id = build_box_card(box.id, box.owner.id, "mood")["id"]
    change = build_change(box.id, build_box_card(box.id, box.member.id, id=card_id))

    assert_rejected(await post_changes(box.member.client, change), 403, change)


async def test_board_in_a_box_is_forbidden(box):
    change = build_change(box.id, build_board(), entity_type="board")

    assert_rejected(await post_changes(box.owner.client, change), 403, change)


async def test_changed_card_type_is_rejected(box):
    note = await box.add_card(box.owner)
    change = build_change(box.id, build_box_card(box.id, box.owner.id, "link", id=note["id"]))

    assert_rejected(await post_changes(box.owner.client, change), 422, change)


@pytest.mark.parametrize(
    ("card_type", "fields"),
    [("expense", {}), ("mood", {"id": str(uuid4())}), ("note", {"boxId": None})],
    ids=["expense", "personal-card-with-random-id", "missing-box-id"],
)
async def test_invalid_box_card_is_rejected(box, card_type, fields):
    change = build_change(box.id, build_box_card(box.id, box.owner.id, card_type, **fields))

    assert_rejected(await post_changes(box.owner.client, change), 422, change)


async def test_personal_card_created_on_two_devices_is_one_card(box, bedtime_card):
    later_card = edit_row(bedtime_card, 1, payload={"time": "00:30"})

    await push_changes(box.owner.client, build_change(box.id, later_card))

    assert await pull_rows(box.member.client) == [later_card]


async def test_database_refuses_a_second_personal_card(session, box, bedtime_card):
    stored = await session.get_one(Card, (box.id, UUID(bedtime_card["id"])))

    session.add(Card(**stored.model_dump() | {"id": uuid4()}))

    with pytest.raises(IntegrityError, match="ix_card_personal"):
        await session.commit()


async def test_only_the_author_pulls_coordinates(box):
    card = await box.add_card(box.owner, "weather")

    assert await pull_rows(box.owner.client) == [card]
    assert await pull_rows(box.member.client) == [
        card | {"payload": card["payload"] | {"lat": None, "lon": None}}
    ]


async def test_only_the_author_pulls_conflict_texts(box):
    card = await box.add_card(box.owner, conflictTexts=["A draft"])

    assert await pull_rows(box.owner.client) == [card]
    assert await pull_rows(box.member.client) == [card | {"conflictTexts": []}]


async def test_other_members_pull_a_deleted_card_without_its_content(box, bedtime_card):
    deleted = delete_row(bedtime_card, 1)

    await push_changes(box.owner.client, build_change(box.id, deleted, before=bedtime_card))

    assert await pull_rows(box.member.client) == [deleted | {"payload": {"appliedRoutineIds": []}}]


async def test_cards_stay_when_their_author_leaves(box, bedtime_card):
    await box.owner.client.post(f"/boxes/{box.id}/leave")

    assert await pull_rows(box.member.client) == [bedtime_card]


async def test_account_deletion_purges_cards_in_a_box_that_the_user_left(box, bedtime_card):
    cursor = (await pull_page(box.member.client))["cursor"]
    await box.owner.client.post(f"/boxes/{box.id}/leave")

    await box.owner.client.delete("/account")

    [record] = (await pull_page(box.member.client, cursor))["records"]
    assert (record["entityType"], record["row"]["id"]) == ("purgedCard", bedtime_card["id"])
    assert record["row"]["deletedAt"] is not None
