import time

import httpx
import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat

from dayleaf.accounts.errors import IdentityProviderUnavailableError, InvalidIdTokenError
from dayleaf.accounts.google_verifier import GoogleIdTokenVerifier
from dayleaf.accounts.identity import Identity

GOOGLE_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
PUBLIC_PEM = GOOGLE_KEY.public_key().public_bytes(Encoding.PEM, PublicFormat.SubjectPublicKeyInfo)


def create_id_token(*, private_key=GOOGLE_KEY, **claim_overrides):
    now = int(time.time())
    claims = {
        "iss": "https://accounts.google.com",
        "aud": "ios-client",
        "sub": "1234",
        "name": "Mina Park",
        "iat": now,
        "exp": now + 3600,
    }
    key = jwt.Key.load(private_key, "RS256")
    return jwt.encode(claims | claim_overrides, key, "RS256", headers={"kid": "key-1"})


def create_verifier(status_codes=(200,)):
    """Each certificate download consumes one of `status_codes`; a further download fails."""
    remaining_status_codes = iter(status_codes)

    def serve_certificates(_request):
        status_code = next(remaining_status_codes, 500)
        return httpx.Response(status_code, json={"key-1": PUBLIC_PEM.decode()})

    return GoogleIdTokenVerifier(
        client_ids=["ios-client", "android-client"],
        http_client=httpx.Client(transport=httpx.MockTransport(serve_certificates)),
    )


@pytest.mark.parametrize("client_id", ["ios-client", "android-client"])
async def test_token_of_either_client_gives_the_identity(client_id):
    identity = await create_verifier().verify_id_token(create_id_token(aud=client_id))

    assert identity == Identity(subject="1234", name="Mina Park")


@pytest.mark.parametrize(
    "claims",
    [{"aud": "other-app"}, {"iss": "https://issuer.example"}, {"exp": 1}],
    ids=["audience", "issuer", "expiry"],
)
async def test_token_with_an_invalid_claim_is_refused(claims):
    with pytest.raises(InvalidIdTokenError):
        await create_verifier().verify_id_token(create_id_token(**claims))


async def test_token_signed_with_another_key_is_refused():
    other_key = rsa.generate_private_key(public_exponent=65537, key_size=2048)

    with pytest.raises(InvalidIdTokenError):
        await create_verifier().verify_id_token(create_id_token(private_key=other_key))


@pytest.mark.parametrize("id_token", ["", "dev:Mina", "a.b.c", "e30.e30.e30"])
async def test_malformed_token_is_refused(id_token):
    with pytest.raises(InvalidIdTokenError):
        await create_verifier().verify_id_token(id_token)


async def test_second_verification_uses_the_cached_certificates():
    verifier = create_verifier(status_codes=[200, 500])
    await verifier.verify_id_token(create_id_token())

    assert (await verifier.verify_id_token(create_id_token(sub="5678"))).subject == "5678"


async def test_failed_certificate_download_is_retryable():
    verifier = create_verifier(status_codes=[503, 200])
    with pytest.raises(IdentityProviderUnavailableError):
        await verifier.verify_id_token(create_id_token())

    assert (await verifier.verify_id_token(create_id_token())).subject == "1234"
