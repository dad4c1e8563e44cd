"""The production entry point: `uvicorn dulang.main:app`."""

from dulang.application import create_app
from dulang.core.clock import SystemClock
from dulang.core.mailer import SmtpMailer
from dulang.core.settings import Settings

settings = Settings()
app = create_app(
    settings=settings,
    clock=SystemClock(),
    mailer=SmtpMailer(smtp_url=settings.smtp_url, sender=settings.mail_from),
    payment_provider=None,
)
