import re

from dayleaf.invite_codes import generate_invite_code, normalize_invite_code


def test_generated_codes_have_8_unambiguous_characters():
    for _ in range(100):
        assert re.fullmatch(r"[2-9A-HJKMNP-Z]{8}", generate_invite_code())


def test_normalization_removes_the_dashes_and_spaces_that_keyboards_substitute():
    assert normalize_invite_code("k7pm\N{EN DASH}4xqd\N{NO-BREAK SPACE}") == "K7PM4XQD"
