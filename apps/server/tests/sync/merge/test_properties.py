from dataclasses import dataclass, field
from itertools import count

from hypothesis import given, settings
from hypothesis import strategies as st

from dev.sync_rows import build_card, build_item, build_timestamp, edit_row
from tests.sync.merge.rows import build_checklist, merge_change

PROPERTY_SETTINGS = settings(derandomize=True, database=None, deadline=None, max_examples=150)
CARDS = st.sampled_from([build_card(), build_checklist(*map(build_item, ["Milk", "Eggs", "Rice"]))])
unique_texts = (f"Text {index}" for index in count())


def collect_texts(card):
    entries = card["payload"].get("items", [card["payload"]])
    return {entry["text"] for entry in entries} | set(card["conflictTexts"])


def draw_items(data, items):
    operation = data.draw(st.sampled_from(["add", "type", "check", "remove", "reverse"]))
    index = data.draw(st.integers(0, len(items)))
    selected = items[index : index + 1]
    replacements = {
        "add": [build_item(next(unique_texts)), *selected],
        "type": [item | {"text": next(unique_texts)} for item in selected],
        "check": [item | {"done": not item["done"]} for item in selected],
        "remove": [],
    }
    if operation == "reverse":
        return items[::-1]
    return items[:index] + replacements[operation] + items[index + 1 :]


def draw_edit(data, card):
    """Return `card` after one user action on a device with an arbitrary clock."""
    minutes = data.draw(st.integers(0, 9))
    if card["deletedAt"]:
        return edit_row(card, minutes, deletedAt=None)
    match data.draw(st.sampled_from(["edit", "edit", "move", "resolve", "delete"])):
        case "move":
            return edit_row(card, minutes, y=minutes)
        case "resolve":
            return edit_row(card, minutes, conflictTexts=[])
        case "delete":
            return edit_row(card, minutes, deletedAt=build_timestamp(minutes))
    if card["type"] == "note":
        return edit_row(card, minutes, payload={"text": next(unique_texts)})
    items = draw_items(data, card["payload"]["items"])
    return edit_row(card, minutes, payload=card["payload"] | {"items": items})


@dataclass
class Device:
    card: dict
    outbox: list = field(default_factory=list)
    typed_texts: set = field(default_factory=set)
    discarded_texts: set = field(default_factory=set)
    deleted_texts: set = field(default_factory=set)

    def save_card(self, after):
        self.typed_texts |= collect_texts(after)
        self.discarded_texts |= collect_texts(self.card) - collect_texts(after)
        self.deleted_texts |= collect_texts(after) if after["deletedAt"] else set()
        self.outbox.append((self.card, after))
        self.card = after

    def push_outbox(self, stored):
        for before, after in self.outbox:
            stored = merge_change(before, after, stored)
        self.card, self.outbox = stored, []
        return stored


def simulate_devices(data, stored):
    devices = [Device(stored) for _ in range(3)]
    for index in data.draw(st.lists(st.integers(0, 2), min_size=4, max_size=20)):
        devices[index].save_card(draw_edit(data, devices[index].card))
        if data.draw(st.booleans()):
            stored = devices[index].push_outbox(stored)
    for device in devices:
        stored = device.push_outbox(stored)
    return stored, devices


@PROPERTY_SETTINGS
@given(st.data(), CARDS)
def test_edits_from_a_single_device_are_stored_as_sent(data, card):
    for _ in range(5):
        after = draw_edit(data, card)
        card = merge_change(card, after, stored=card)

        assert card == after | {"updatedAt": card["updatedAt"]}


@PROPERTY_SETTINGS
@given(st.data(), CARDS)
def test_empty_change_leaves_the_stored_row(data, card):
    stored, _ = simulate_devices(data, card)

    assert merge_change(card, card, stored) == stored


@PROPERTY_SETTINGS
@given(st.data(), CARDS)
def test_arrival_order_changes_neither_the_texts_nor_the_deletion(data, card):
    first, second = draw_edit(data, card), draw_edit(data, card)

    forward, backward = merge_change(card, second, first), merge_change(card, first, second)

    assert collect_texts(forward) == collect_texts(backward)
    assert forward["deletedAt"] == backward["deletedAt"]


@PROPERTY_SETTINGS
@given(st.data(), CARDS)
def test_text_is_kept_unless_a_device_that_saw_it_discarded_it(data, card):
    stored, devices = simulate_devices(data, card)

    typed_texts = set().union(*(device.typed_texts for device in devices))
    expected_texts = typed_texts.difference(*(device.discarded_texts for device in devices))
    assert collect_texts(stored) >= expected_texts


@PROPERTY_SETTINGS
@given(st.data(), CARDS)
def test_deleted_card_holds_only_text_that_a_deleting_device_saw(data, card):
    stored, devices = simulate_devices(data, card)

    unseen_texts = collect_texts(stored).difference(*(device.deleted_texts for device in devices))
    assert not (stored["deletedAt"] and unseen_texts)
