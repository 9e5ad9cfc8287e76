"""Calls the box routes as the app does."""

from uuid import UUID


async def post_box(client, name="Flat 4B"):
    return await client.post("/boxes", json={"name": name})


async def post_join(client, code):
    return await client.post("/boxes/join", json={"code": code})


async def list_boxes(client):
    return (await client.get("/boxes")).json()


async def remove_member(box):
    response = await box.owner.client.delete(f"/boxes/{box.id}/members/{box.member.id}")
    response.raise_for_status()


async def create_shared_box(owner, *members):
    box = (await post_box(owner.client)).raise_for_status().json()
    for member in members:
        (await post_join(member.client, box["joinCode"])).raise_for_status()
    return UUID(box["id"])
