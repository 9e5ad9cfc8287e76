"""Codes for circle invites and shared boxes."""

import re
import secrets
from typing import Annotated

from pydantic import AfterValidator, Field

from dayleaf.schemas import UserText

# Omits 0, O, 1, I and L, which are easy to confuse.
INVITE_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
INVITE_CODE_LENGTH = 8
SEPARATOR_PATTERN = re.compile(r"[\s\-\u2010-\u2015]")


def generate_invite_code() -> str:
    return "".join(secrets.choice(INVITE_CODE_ALPHABET) for _ in range(INVITE_CODE_LENGTH))


def normalize_invite_code(code: str) -> str:
    return SEPARATOR_PATTERN.sub("", code).upper()


# A request field that holds a code as the user typed it, and validates to its normalized form.
InviteCodeInput = Annotated[UserText, Field(max_length=64), AfterValidator(normalize_invite_code)]
