"""Process settings, read from the environment or a `.env` file."""

from pathlib import Path
from typing import Self

from pydantic import (
    DirectoryPath,
    Field,
    SecretStr,
    ValidationError,
    field_validator,
    model_validator,
)
from pydantic_settings import BaseSettings, SettingsConfigDict

from nightreel.api.errors import format_field_path
from nightreel.guide.reader import NOTES_DIRECTORY

MIGRATIONS_DIRECTORY = Path(__file__).parents[1] / "migrations"
POSTGRESQL_SCHEMES = ("postgresql", "postgres", "postgresql+psycopg")
EMAIL_PATTERN = r"^[^\s@<>,;]+@[^\s@<>,;]+$"


class Settings(BaseSettings):
    model_config = SettingsConfigDict(
        env_file=".env", env_ignore_empty=True, extra="ignore", hide_input_in_errors=True
    )

    database_url: str = "postgresql+psycopg:///nightreel"
    # How often a process looks for a new import. At 0, every request looks and waits for it.
    catalogue_check_interval_seconds: float = Field(default=0.25, ge=0)
    guide_directory: DirectoryPath = NOTES_DIRECTORY
    # The path or URL of a METAR bulk CSV. Without one the weather table stays empty.
    metar_source: str | None = None

    redis_url: str | None = Field(default=None, pattern=r"^rediss?://")
    ratelimit_enabled: bool = True
    ratelimit_per_minute: int = Field(default=12_000, ge=1)
    # How many reverse proxies append to X-Forwarded-For. No default is right for every deployment.
    trusted_proxy_count: int | None = Field(default=None, ge=0)
    access_log_enabled: bool = False

    feed_max_upload_bytes: int = Field(default=256 * 1024**2, ge=1, le=2 * 1024**3)
    feed_max_expanded_characters: int = Field(default=1024**3, ge=1, le=2 * 1024**3)

    # The operator's own OpenAI-compatible server. Without one, the built-in engine answers.
    assistant_model_url: str | None = Field(default=None, pattern=r"^https?://")
    assistant_model_name: str = ""
    assistant_model_api_key: SecretStr = SecretStr("")
    assistant_model_max_calls: int = Field(default=4, ge=1)
    # The phone waits 8 seconds, and the engine needs the rest.
    assistant_model_timeout_seconds: float = Field(default=6.5, gt=0, le=7)

    mail_server: str | None = None
    mail_port: int = Field(default=587, ge=1, le=65_535)
    mail_use_tls: bool = True
    mail_username: str | None = None
    mail_password: SecretStr = SecretStr("")
    mail_sender: str | None = Field(default=None, pattern=EMAIL_PATTERN)

    @field_validator("database_url")
    @classmethod
    def select_psycopg_driver(cls, database_url: str) -> str:
        scheme, separator, address = database_url.partition("://")
        if not separator or scheme not in POSTGRESQL_SCHEMES:
            raise ValueError("The URL must start with postgresql://")
        return f"postgresql+psycopg://{address}"

    @model_validator(mode="after")
    def check_model_name(self) -> Self:
        if self.assistant_model_url and not self.assistant_model_name:
            raise ValueError("ASSISTANT_MODEL_URL needs ASSISTANT_MODEL_NAME")
        return self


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


def require_settings(settings: Settings, *field_names: str) -> None:
    """Exit with one line per setting of `field_names` that is not set."""
    problems = [
        f"Missing setting {name.upper()}: see docs/operations.md."
        for name in field_names
        if getattr(settings, name) is None
    ]
    if problems:
        raise SystemExit("\n".join(problems))
