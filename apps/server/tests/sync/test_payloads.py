import pytest
from pydantic import ValidationError

from dayleaf.sync.payloads import NotePayload, SpendingPayload


def test_note_accepts_500_code_points_ending_in_emoji():
    text = "a" * 499 + "🌿"

    assert NotePayload(text=text).text == text


def test_note_rejects_501_code_points():
    with pytest.raises(ValidationError, match="at most 500"):
        NotePayload(text="a" * 500 + "🌿")


@pytest.mark.parametrize("text", ["a\x00b", "a\ud83cb"], ids=["nul", "lone-surrogate"])
def test_note_rejects_text_that_postgresql_cannot_store(text):
    with pytest.raises(ValidationError):
        NotePayload(text=text)


@pytest.mark.parametrize("amount", ["0", "0.00", "1000000", "1.234", "-1", "4,70"])
def test_amount_outside_the_allowed_range_or_format_is_rejected(amount):
    with pytest.raises(ValidationError):
        SpendingPayload(amount=amount, currency="EUR")
