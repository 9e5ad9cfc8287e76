from dataclasses import dataclass


@dataclass(frozen=True, kw_only=True)
class Services:
    """Boundaries to external systems. Each entry point supplies its own implementations."""
