import asyncio
import time
from dataclasses import dataclass

import httpx
from google.auth.exceptions import GoogleAuthError
from google.oauth2.id_token import verify_oauth2_token

from dayleaf.accounts.errors import IdentityProviderUnavailableError, InvalidIdTokenError
from dayleaf.accounts.identity import Identity

CLOCK_SKEW_SECONDS = 10
CERTIFICATE_CACHE_SECONDS = 15 * 60


@dataclass(frozen=True, kw_only=True)
class CertificateResponse:
    status: int
    data: bytes
    expiry_time: float


class CertificateCache:
    """A google-auth transport. Without it, every verification downloads the certificates."""

    def __init__(self, http_client: httpx.Client) -> None:
        self._http_client = http_client
        self._response: CertificateResponse | None = None

    def __call__(self, url: str, method: str) -> CertificateResponse:
        if self._response is None or self._response.expiry_time <= time.monotonic():
            response = self._http_client.request(method, url).raise_for_status()
            self._response = CertificateResponse(
                status=response.status_code,
                data=response.content,
                expiry_time=time.monotonic() + CERTIFICATE_CACHE_SECONDS,
            )
        return self._response


class GoogleIdTokenVerifier:
    def __init__(self, *, client_ids: list[str], http_client: httpx.Client) -> None:
        self._client_ids = client_ids
        self._certificate_cache = CertificateCache(http_client)

    async def verify_id_token(self, id_token: str) -> Identity:
        try:
            claims = await asyncio.to_thread(
                verify_oauth2_token,
                id_token,
                self._certificate_cache,
                audience=self._client_ids,
                clock_skew_in_seconds=CLOCK_SKEW_SECONDS,
            )
        except httpx.HTTPError as error:
            raise IdentityProviderUnavailableError(
                "Google's signing certificates could not be downloaded"
            ) from error
        except (ValueError, GoogleAuthError):
            # The cause is dropped because google-auth's messages quote the token.
            raise InvalidIdTokenError("idToken is not a valid Google ID token") from None
        return Identity(subject=claims["sub"], name=claims.get("name", ""))
