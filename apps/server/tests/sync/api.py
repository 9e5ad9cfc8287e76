"""Calls the sync routes as a device does."""


async def post_changes(client, *changes):
    return await client.post("/sync/push", json={"changes": changes})


async def push_changes(client, *changes):
    """Return the records of a push that must succeed."""
    response = await post_changes(client, *changes)
    assert response.status_code == 200, response.text
    return response.json()["records"]


async def pull_page(client, cursor=None):
    response = await client.get("/sync/pull", params={"since": cursor} if cursor else None)
    assert response.status_code == 200, response.text
    return response.json()


async def pull_rows(client, cursor=None):
    page = await pull_page(client, cursor)
    rows = [record["row"] for record in page["records"]]
    return rows + (await pull_rows(client, page["cursor"]) if page["hasMore"] else [])


def assert_rejected(response, status_code, *changes):
    assert response.status_code == status_code, response.text
    assert response.json()["changeIds"] == [change["changeId"] for change in changes]
