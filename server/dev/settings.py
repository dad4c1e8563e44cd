from pathlib import Path

from pydantic import AnyUrl, SecretStr

from dulang.core.settings import Settings, SmtpUrl


class DevSettings(Settings):
    """Defaults for development, which the environment overrides."""

    database_url: str = "postgresql:///dulang_dev"
    secret_key: SecretStr = SecretStr("development-only-secret-key-never-use-in-production")
    smtp_url: SmtpUrl = AnyUrl("smtp://127.0.0.1:2525")
    mail_from: str = "Dulang <hello@dulang.test>"
    media_directory: Path = Path(__file__).parents[1] / "media"
