import re

from dayleaf.accounts.errors import InvalidIdTokenError
from dayleaf.accounts.identity import Identity

ID_TOKEN_PATTERN = re.compile(r"dev:(?P<name>.{1,200})")


class FakeIdTokenVerifier:
    """Accepts `dev:<name>`. The same name always signs in to the same account."""

    async def verify_id_token(self, id_token: str) -> Identity:
        match = ID_TOKEN_PATTERN.fullmatch(id_token)
        if match is None:
            raise InvalidIdTokenError("idToken must have the form dev:<name>")
        return Identity(subject=id_token, name=match["name"])
