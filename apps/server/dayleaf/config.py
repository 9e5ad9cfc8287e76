from pathlib import Path
from typing import Annotated

from pydantic import (
    BaseModel,
    BeforeValidator,
    Field,
    FilePath,
    HttpUrl,
    SecretStr,
    StringConstraints,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

MEBIBYTE = 1024 * 1024

RateLimit = Annotated[str, StringConstraints(pattern=r"^[1-9][0-9]*/(second|minute|hour|day)$")]


class DatabaseSettings(BaseSettings):
    """The subset of settings that migrations need."""

    # hide_input_in_errors keeps secrets out of the message of a failed start.
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str


class Settings(DatabaseSettings):
    """Server configuration. Each field is read from the environment variable of its name."""

    session_secret: SecretStr = Field(min_length=32)
    redis_url: str | None = None
    media_directory: Path = Path("data/media")
    media_s3_url: str | None = None

    max_request_bytes: int = Field(default=16 * MEBIBYTE, gt=0)
    max_upload_bytes: int = Field(default=48 * MEBIBYTE, gt=0)

    general_rate_limit: RateLimit = "6000/minute"
    sign_in_rate_limit: RateLimit = "60/minute"
    invite_code_rate_limit: RateLimit = "60/hour"
    comment_rate_limit: RateLimit = "300/hour"
    report_rate_limit: RateLimit = "60/hour"
    weather_rate_limit: RateLimit = "300/hour"
    link_preview_rate_limit: RateLimit = "600/hour"
    receipt_rate_limit: RateLimit = "120/hour"


class GoogleSignInSettings(BaseSettings):
    """The OAuth clients whose ID tokens the production entry point accepts."""

    google_ios_client_id: str = Field(min_length=1)
    google_android_client_id: str = Field(min_length=1)


def split_comma_separated(value: object) -> object:
    return value.replace(",", " ").split() if isinstance(value, str) else value


ProductIds = Annotated[
    frozenset[str],
    NoDecode,
    BeforeValidator(split_comma_separated),
    Field(min_length=1, description="Comma-separated ids of the subscriptions that grant Pro"),
]


class WeatherSettings(BaseModel):
    api_url: HttpUrl = Field(description="Base URL of an Open-Meteo compatible API, without /v1")
    archive_api_url: HttpUrl | None = Field(
        default=None, description="Base URL for days over 30 days ago, if not WEATHER_API_URL"
    )
    api_key: SecretStr | None = Field(default=None, description="Sent as the apikey parameter")
    attribution: str = Field(description="The credit that the data's license requires")


class AppStoreSettings(BaseModel):
    bundle_id: str
    app_apple_id: int = Field(description="The app's numeric id in App Store Connect")
    product_ids: ProductIds
    root_certificate_file: FilePath = Field(description="Apple Root CA - G3, in DER format")
    private_key_file: FilePath = Field(description="The In-App Purchase key (.p8)")
    key_id: str = Field(description="The id of the In-App Purchase key")
    issuer_id: str = Field(description="The issuer id of the In-App Purchase key")


class GooglePlaySettings(BaseModel):
    package_name: str
    product_ids: ProductIds
    service_account_file: FilePath = Field(description="The service account's JSON key")


class ProviderSettings(BaseSettings):
    """Optional providers of the production entry point, such as WEATHER_API_URL.

    A provider with none of its variables set is off. One with only some fails the start.
    """

    model_config = SettingsConfigDict(
        env_ignore_empty=True,
        env_nested_delimiter="_",
        env_nested_max_split=1,
        hide_input_in_errors=True,
    )

    weather: WeatherSettings | None = None
    app_store: AppStoreSettings | None = None
    google_play: GooglePlaySettings | None = None
