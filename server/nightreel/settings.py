"""Process settings, read from the environment or a `.env` file."""

from pydantic import Field, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

POSTGRESQL_SCHEMES = ("postgresql", "postgres", "postgresql+psycopg")


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_file=".env", extra="ignore", hide_input_in_errors=True)

    database_url: str = "postgresql+psycopg:///nightreel"
    # Upper bound on how long a process serves the previous catalogue after an import.
    catalogue_check_interval_seconds: float = Field(default=0.25, ge=0)

    @field_validator("database_url")
    @classmethod
    def select_psycopg_driver(cls, database_url: str) -> str:
        scheme, separator, address = database_url.partition("://")
        if not separator or scheme not in POSTGRESQL_SCHEMES:
            raise ValueError("DATABASE_URL must start with postgresql://")
        return f"postgresql+psycopg://{address}"
