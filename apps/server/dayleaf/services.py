from dataclasses import dataclass

from dayleaf.accounts.identity import IdTokenVerifier
from dayleaf.billing.verifier import ReceiptVerifiers
from dayleaf.link_previews.provider import LinkPreviewProvider
from dayleaf.weather.provider import WeatherProvider


@dataclass(frozen=True, kw_only=True)
class Services:
    """Boundaries to external systems. Each entry point supplies its own implementations."""

    id_token_verifier: IdTokenVerifier
    weather_provider: WeatherProvider | None
    link_preview_provider: LinkPreviewProvider
    receipt_verifiers: ReceiptVerifiers
