from dataclasses import dataclass
from typing import Protocol


@dataclass(frozen=True, kw_only=True)
class Identity:
    subject: str
    name: str


class IdTokenVerifier(Protocol):
    async def verify_id_token(self, id_token: str) -> Identity:
        """Raises InvalidIdTokenError or IdentityProviderUnavailableError."""
