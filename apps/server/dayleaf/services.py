from dataclasses import dataclass

from dayleaf.accounts.identity import IdTokenVerifier


@dataclass(frozen=True, kw_only=True)
class Services:
    """Boundaries to external systems. Each entry point supplies its own implementations."""

    id_token_verifier: IdTokenVerifier
