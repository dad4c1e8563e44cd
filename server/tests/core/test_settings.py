import pytest
from pydantic import ValidationError

from dulang.core.settings import Settings

VALUES = {
    "database_url": "postgresql:///dulang",
    "smtp_url": "smtps://mail.example.com",
    "mail_from": "hello@example.com",
    "media_directory": "media",
}


def test_secret_key_has_no_default(monkeypatch):
    monkeypatch.delenv("SECRET_KEY", raising=False)

    with pytest.raises(ValidationError, match="secret_key"):
        Settings(**VALUES)


def test_short_secret_key_is_rejected():
    with pytest.raises(ValidationError, match="secret_key"):
        Settings(**VALUES, secret_key="x" * 31)
