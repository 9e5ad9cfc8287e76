import pytest

from tests.api import get_error
from tests.boxes.api import list_boxes, post_box, post_join, remove_member

OWNER_ROUTES = [
    ("PATCH", "/boxes/{box.id}"),
    ("POST", "/boxes/{box.id}/code"),
    ("DELETE", "/boxes/{box.id}/members/{box.owner.id}"),
    ("DELETE", "/boxes/{box.id}"),
]


async def list_member_roles(client):
    [box] = await list_boxes(client)
    return [(member["displayName"], member["role"]) for member in box["members"]]


async def test_list_has_the_members_with_names_and_roles(box):
    assert await list_member_roles(box.member.client) == [("Ana", "owner"), ("Ben", "member")]


async def test_list_omits_other_users_boxes(box, signed_in_client):
    assert await list_boxes(signed_in_client) == []


async def test_name_is_trimmed_and_can_have_40_code_points(signed_in_client):
    response = await post_box(signed_in_client, " " + "🌿" * 40)

    assert (response.status_code, response.json()["name"]) == (201, "🌿" * 40)


@pytest.mark.parametrize("name", ["", "  ", "a" * 41, "a\x00"])
async def test_invalid_name_is_rejected(signed_in_client, name):
    assert get_error(await post_box(signed_in_client, name)) == (422, "invalid_request")


async def test_preview_describes_the_box_without_joining(box, signed_in_client):
    response = await signed_in_client.post("/boxes/preview", json={"code": box.code})

    assert response.json() == {
        "id": str(box.id),
        "name": "Flat 4B",
        "ownerName": "Ana",
        "memberCount": 2,
        "isMember": False,
        "isFull": False,
    }
    assert await list_boxes(signed_in_client) == []


async def test_code_is_accepted_in_lowercase_with_separators(box, signed_in_client):
    response = await post_join(signed_in_client, f" {box.code[:4]}-{box.code[4:]}".lower())

    assert response.json()["id"] == str(box.id)


async def test_joining_again_has_no_effect(box):
    [expected] = await list_boxes(box.member.client)

    assert (await post_join(box.member.client, box.code)).json() == expected


async def test_rename_is_visible_to_members(box):
    await box.owner.client.patch(f"/boxes/{box.id}", json={"name": "Home"})

    assert (await list_boxes(box.member.client))[0]["name"] == "Home"


async def test_renewed_code_replaces_the_old_one(box, signed_in_client):
    new_code = (await box.owner.client.post(f"/boxes/{box.id}/code")).json()["joinCode"]

    assert get_error(await post_join(signed_in_client, box.code)) == (404, "box_code_not_found")
    assert (await post_join(signed_in_client, new_code)).status_code == 200


async def test_removed_member_cannot_rejoin_with_the_code_they_know(box):
    await remove_member(box)

    assert get_error(await post_join(box.member.client, box.code)) == (404, "box_code_not_found")
    assert await list_member_roles(box.owner.client) == [("Ana", "owner")]


async def test_owner_cannot_remove_themselves(box):
    response = await box.owner.client.delete(f"/boxes/{box.id}/members/{box.owner.id}")

    assert get_error(response) == (422, "invalid_request")


async def test_leaving_owner_passes_the_box_to_the_longest_standing_member(box, signed_in_client):
    await post_join(signed_in_client, box.code)

    await box.owner.client.post(f"/boxes/{box.id}/leave")

    assert await list_member_roles(signed_in_client) == [("Ben", "owner"), ("Mina", "member")]


async def test_last_member_to_leave_deletes_the_box(box):
    for user in (box.member, box.owner):
        await user.client.post(f"/boxes/{box.id}/leave")

    assert get_error(await post_join(box.owner.client, box.code)) == (404, "box_code_not_found")


async def test_deleted_box_is_gone_for_its_members(box):
    await box.owner.client.delete(f"/boxes/{box.id}")

    assert await list_boxes(box.member.client) == []


@pytest.mark.parametrize(("method", "path"), OWNER_ROUTES)
async def test_member_cannot_use_an_owner_route(box, method, path):
    response = await box.member.client.request(method, path.format(box=box), json={"name": "Mine"})

    assert get_error(response) == (403, "box_owner_required")


@pytest.mark.parametrize(("method", "path"), [*OWNER_ROUTES, ("POST", "/boxes/{box.id}/leave")])
async def test_box_is_not_found_for_a_non_member(box, signed_in_client, method, path):
    response = await signed_in_client.request(method, path.format(box=box), json={"name": "Mine"})

    assert get_error(response) == (404, "box_not_found")
