"""Sends Schemathesis's valid and invalid requests to every operation, as a signed-in user."""

import datetime

import hypothesis
import pytest
import schemathesis
from schemathesis.python.asgi import shutdown_lifespans

from dayleaf.accounts.models import Profile
from dayleaf.app import create_app
from dayleaf.sync.derived_ids import PROFILE_SETTINGS_ID, derive_board_id
from dev.sync_rows import DEFAULT_DATE
from tests.boxes.api import create_shared_box

HYPOTHESIS_SETTINGS = hypothesis.settings(
    max_examples=15,
    database=None,
    deadline=None,
    phases=[hypothesis.Phase.generate],
    suppress_health_check=list(hypothesis.HealthCheck),
)
# These end the access to `path_values`.
FINAL_OPERATION_LABELS = ["POST /boxes/{box_id}/leave", "DELETE /boxes/{box_id}", "DELETE /account"]
SIGN_IN_BODY = {"idToken": "dev:Jon"}


@pytest.fixture
def schema(settings, services):
    # Schemathesis runs its own event loop, so it cannot share the `app` fixture's connections.
    rate_limits = {name: "10000/second" for name, _ in settings if name.endswith("_rate_limit")}
    fuzzed_app = create_app(settings.model_copy(update=rate_limits), services)
    config = schemathesis.Config.from_dict({"generation": {"with-security-parameters": False}})
    yield schemathesis.openapi.from_asgi("/openapi.json", fuzzed_app, config=config)
    shutdown_lifespans()


@pytest.fixture
async def path_values(session, day_owner, friend, shared_board):
    """Ids that the user of SIGN_IN_BODY can access. Generated ids would all end at a 404."""
    profile = await session.get_one(Profile, friend.id)
    profile.auth_user_id = SIGN_IN_BODY["idToken"]
    await session.commit()
    box_id = await create_shared_box(friend)
    return {"owner_id": str(day_owner.id), "date": DEFAULT_DATE, "box_id": str(box_id)}


def sign_in(schema):
    body = schema["/auth/google"]["POST"].Case(body=SIGN_IN_BODY).call().json()
    return {"Authorization": f"Bearer {body['sessionToken']}"}


def list_operations(schema, mode):
    """Omits from the negative mode the operations that have no input to invalidate."""
    operations = {result.ok().label: result.ok() for result in schema.get_all_operations()}
    final_operations = [operations.pop(label) for label in FINAL_OPERATION_LABELS]
    return [
        operation
        for operation in [*operations.values(), *final_operations]
        if mode.is_positive or operation.body or operation.query or operation.path_parameters
    ]


def send_cases(strategy, headers):
    """Fail on a response of 500, and return the status codes of all others."""
    status_codes = set()

    @hypothesis.seed(1)
    @HYPOTHESIS_SETTINGS
    @hypothesis.given(strategy)
    def send_case(case):
        status_code = case.call(headers=headers).status_code
        assert status_code != 500
        status_codes.add(status_code)

    send_case()
    return status_codes


@pytest.mark.parametrize("mode", list(schemathesis.GenerationMode))
def test_no_operation_answers_500(schema, path_values, mode):
    def set_path_values(case):
        for name in path_values.keys() & case.path_parameters.keys():
            case.path_parameters[name] = path_values[name]
        return case

    for operation in list_operations(schema, mode):
        strategy = operation.as_strategy(generation_mode=mode)
        if mode.is_positive or operation.body:
            strategy = strategy.map(set_path_values)
        assert send_cases(strategy, sign_in(schema)), operation.label


def test_push_stores_generated_rows(schema, path_values, friend):
    def set_consistent_ids(case):
        case.body["changes"] = [
            build_journal_change(change, str(friend.id)) for change in case.body["changes"]
        ]
        return case

    cases = schema["/sync/push"]["POST"].as_strategy().filter(lambda case: case.body["changes"])

    assert 200 in send_cases(cases.map(set_consistent_ids), sign_in(schema))


def build_journal_change(change, scope_id):
    """Replace the values whose relations OpenAPI cannot express, so that the row is stored."""
    row = change["after"]
    if change["entityType"] == "profileSettings":
        row = row | {"id": str(PROFILE_SETTINGS_ID)}
    elif change["entityType"] != "routine":
        board_id = str(derive_board_id(datetime.date.fromisoformat(row["date"])))
        card_values = {"boardId": board_id, "boxId": None, "authorId": None, "w": 1, "h": 1}
        row = row | (card_values if change["entityType"] == "card" else {"id": board_id})
    return change | {"scopeId": scope_id, "entityId": row["id"], "before": None, "after": row}
