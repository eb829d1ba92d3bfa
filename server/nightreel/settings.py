"""Process settings, read from the environment or a `.env` file."""

from pydantic import Field, ValidationError, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

from nightreel.api.errors import format_field_path

POSTGRESQL_SCHEMES = ("postgresql", "postgres", "postgresql+psycopg")


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_file=".env", extra="ignore", hide_input_in_errors=True)

    database_url: str = "postgresql+psycopg:///nightreel"
    # How often a process looks for a new import. At 0, requests wait for its indexes to be built.
    catalogue_check_interval_seconds: float = Field(default=0.25, ge=0)
    # The path or URL of a METAR bulk CSV. Without one the weather table stays empty.
    metar_source: str | None = None

    @field_validator("database_url")
    @classmethod
    def select_psycopg_driver(cls, database_url: str) -> str:
        scheme, separator, address = database_url.partition("://")
        if not separator or scheme not in POSTGRESQL_SCHEMES:
            raise ValueError("The URL must start with postgresql://")
        return f"postgresql+psycopg://{address}"


def load_settings() -> Settings:
    """Read the settings, or exit with one line per invalid variable."""
    try:
        return Settings()
    except ValidationError as error:
        problems = (
            f"Invalid setting {format_field_path(detail).upper()}: {detail['msg']}"
            for detail in error.errors()
        )
        raise SystemExit("\n".join(problems)) from None
