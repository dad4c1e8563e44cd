"""The development entry point: `uvicorn dev.main:app`."""

from fastapi.middleware.cors import CORSMiddleware

from dev import payments
from dev.clock import AdjustableClock, create_clock_router
from dev.settings import DevSettings
from dulang.application import create_app
from dulang.core.mailer import SmtpMailer

settings = DevSettings()
clock = AdjustableClock()
app = create_app(
    settings=settings,
    clock=clock,
    mailer=SmtpMailer(smtp_url=settings.smtp_url, sender=settings.mail_from),
    payment_provider=payments.FakePaymentProvider(),
)
app.include_router(create_clock_router(clock))
app.include_router(payments.router)
# The browser preview is served from another port.
app.add_middleware(CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"])
