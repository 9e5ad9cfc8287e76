import json
import os
import subprocess
import sys

import pytest

from dev.sync_rows import build_card
from tests.circle.api import build_day_path, post_comment, push_cards

pytestmark = pytest.mark.usefixtures("shared_board")


@pytest.fixture
def run_reports_command(database_url, pytestconfig):
    def list_reports():
        output = subprocess.check_output(
            [sys.executable, "-m", "dayleaf.circle.reports"],
            cwd=pytestconfig.rootpath,
            env=os.environ | {"DATABASE_URL": database_url},
        )
        return [json.loads(line) for line in output.splitlines()]

    return list_reports


async def test_report_keeps_the_text_of_a_deleted_comment(day_owner, friend, run_reports_command):
    day_path = build_day_path(day_owner)
    comment = (await post_comment(friend, day_owner, "Buy my course")).json()
    body = {"commentId": comment["id"], "reason": "Spam"}
    await day_owner.client.post(f"{day_path}/reports", json=body)

    await friend.client.delete(f"{day_path}/comments/{comment['id']}")

    [report] = run_reports_command()
    assert report["reported_user_id"] == str(friend.id)
    assert (report["reason"], report["content"]) == ("Spam", "Buy my course")


async def test_report_of_a_day_holds_only_its_shared_cards(day_owner, friend, run_reports_command):
    await push_cards(day_owner, build_card("note"), build_card("expense"))

    body = {"commentId": None, "reason": ""}
    await friend.client.post(f"{build_day_path(day_owner)}/reports", json=body)

    [report] = run_reports_command()
    assert [card["type"] for card in report["content"]] == ["note"]
