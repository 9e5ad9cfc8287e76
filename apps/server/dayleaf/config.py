from pathlib import Path
from typing import Annotated

from pydantic import Field, SecretStr, StringConstraints
from pydantic_settings import BaseSettings, SettingsConfigDict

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


class GoogleSignInSettings(BaseSettings):
    """The OAuth clients whose ID tokens the production entry point accepts."""

    google_ios_client_id: str = Field(min_length=1)
    google_android_client_id: str = Field(min_length=1)
