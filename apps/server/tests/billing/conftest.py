import json
from dataclasses import replace

import httpx
import pytest
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from sqlmodel import select

from dayleaf.accounts.models import Profile
from dayleaf.billing.app_store import AppStoreVerifier
from dayleaf.billing.google_play import GooglePlayVerifier
from dayleaf.billing.verifier import ReceiptVerifiers
from dayleaf.config import AppStoreSettings, GooglePlaySettings
from tests.billing.certificate_chain import encode_private_key
from tests.billing.mock_stores import APP_APPLE_ID, APP_ID, PRODUCT_ID, MockAppStore, MockGooglePlay


@pytest.fixture
def app_store():
    return MockAppStore()


@pytest.fixture
def google_play():
    return MockGooglePlay()


@pytest.fixture
def app_store_verifier(app_store, tmp_path):
    (tmp_path / "root.cer").write_bytes(app_store.chain.root.der)
    (tmp_path / "key.p8").write_text(encode_private_key(ec.generate_private_key(ec.SECP256R1())))
    settings = AppStoreSettings(
        bundle_id=APP_ID,
        app_apple_id=APP_APPLE_ID,
        product_ids=PRODUCT_ID,
        root_certificate_file=tmp_path / "root.cer",
        private_key_file=tmp_path / "key.p8",
        key_id="key-id",
        issuer_id="issuer-id",
    )
    http_client = httpx.AsyncClient(transport=httpx.MockTransport(app_store.handle_request))
    return AppStoreVerifier(settings, http_client, enable_online_checks=False)


@pytest.fixture(scope="session")
def service_account_file(tmp_path_factory):
    path = tmp_path_factory.mktemp("google") / "service-account.json"
    service_account = {
        "client_email": "server@project.test",
        "token_uri": MockGooglePlay.TOKEN_URL,
        "private_key": encode_private_key(rsa.generate_private_key(65537, 2048)),
    }
    path.write_text(json.dumps(service_account))
    return path


@pytest.fixture
def google_play_verifier(google_play, service_account_file):
    settings = GooglePlaySettings(
        package_name=APP_ID, product_ids=PRODUCT_ID, service_account_file=service_account_file
    )
    http_client = httpx.Client(transport=httpx.MockTransport(google_play.handle_request))
    return GooglePlayVerifier(settings, http_client)


@pytest.fixture
def verifiers(app_store_verifier, google_play_verifier):
    return ReceiptVerifiers(apple=app_store_verifier, google=google_play_verifier)


@pytest.fixture
def services(services, verifiers):
    return replace(services, receipt_verifiers=verifiers)


@pytest.fixture
def submit_receipt(signed_in_client):
    async def post_receipt(store, receipt, *, client=signed_in_client):
        return await client.post("/billing/receipts", json={"store": store, "receipt": receipt})

    return post_receipt


@pytest.fixture
def get_pro_until(session, profile):
    async def select_pro_until(user=profile):
        result = await session.exec(select(Profile.pro_until).where(Profile.id == user.id))
        return result.one()

    return select_pro_until
