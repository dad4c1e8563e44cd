"""Settings, read from environment variables of the same name in upper case."""

from pathlib import Path
from typing import Annotated

from pydantic import AnyUrl, Field, SecretStr, UrlConstraints
from pydantic_settings import BaseSettings, SettingsConfigDict

SmtpUrl = Annotated[AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtps"], host_required=True)]


class DatabaseSettings(BaseSettings):
    """The only setting that migrations and operator commands need."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)


class Settings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=32)
    smtp_url: SmtpUrl = Field(repr=False)
    mail_from: str
    media_directory: Path
