import pytest
from pydantic import ValidationError

from dayleaf.billing.verifier import ReceiptVerifiers
from dayleaf.config import ProviderSettings
from dayleaf.main import create_receipt_verifiers, create_weather_provider


def test_providers_are_off_by_default():
    settings = ProviderSettings()

    assert create_weather_provider(settings) is None
    assert create_receipt_verifiers(settings) == ReceiptVerifiers(apple=None, google=None)


def test_reads_a_provider_from_prefixed_variables(monkeypatch):
    monkeypatch.setenv("GOOGLE_PLAY_PACKAGE_NAME", "app.dayleaf")
    monkeypatch.setenv("GOOGLE_PLAY_PRODUCT_IDS", "pro.monthly, pro.yearly")
    monkeypatch.setenv("GOOGLE_PLAY_SERVICE_ACCOUNT_FILE", __file__)

    assert ProviderSettings().google_play.product_ids == {"pro.monthly", "pro.yearly"}


def test_partly_configured_provider_names_the_missing_setting(monkeypatch):
    monkeypatch.setenv("WEATHER_API_URL", "https://weather.test")

    with pytest.raises(ValidationError, match=r"weather\.attribution"):
        ProviderSettings()
