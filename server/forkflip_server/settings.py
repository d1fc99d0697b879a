"""Settings, read from environment variables."""

from contextlib import suppress

from pydantic import Field, FilePath, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError


class Settings(BaseSettings):
    # DATABASE_URL can hold a password, so validation errors do not quote their input.
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(repr=False)
    geoip_database_path: FilePath | None = None

    @field_validator("database_url")
    @classmethod
    def validate_database_url(cls, database_url: str) -> str:
        with suppress(ArgumentError, ValueError):
            if make_url(database_url).drivername in {"postgresql", "postgres"}:
                return database_url
        raise ValueError("expected postgresql://USER:PASSWORD@HOST:PORT/NAME")
