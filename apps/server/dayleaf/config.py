from pydantic_settings import BaseSettings


class DatabaseSettings(BaseSettings):
    """The subset of settings that migrations need."""

    database_url: str


class Settings(DatabaseSettings):
    """Server configuration. Each field is read from the environment variable of its name."""
