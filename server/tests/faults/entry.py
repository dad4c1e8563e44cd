"""The server under test. Its clock, mail and money are controlled from the test process."""

import os
from datetime import datetime
from pathlib import Path

from httpx2 import AsyncClient

from dev.payments import FakePaymentProvider
from dulang.application import create_app
from dulang.core.mailer import SmtpMailer
from dulang.core.settings import Settings


class FileClock:
    """Reads the time from a file, so that all processes share it and a restart keeps it."""

    def get_time(self):
        return datetime.fromisoformat(Path(os.environ["CLOCK_PATH"]).read_text())


class RemotePaymentProvider(FakePaymentProvider):
    def __init__(self):
        self._client = AsyncClient(base_url=os.environ["PROVIDER_URL"], trust_env=False)

    async def send_refund(self, *, refund_id, intent_id, amount_cents, currency):
        body = {"intent_id": intent_id, "amount_cents": amount_cents}
        (await self._client.put(f"/refunds/{refund_id}", json=body)).raise_for_status()


settings = Settings()
app = create_app(
    settings=settings,
    clock=FileClock(),
    mailer=SmtpMailer(smtp_url=settings.smtp_url, sender=settings.mail_from),
    payment_provider=RemotePaymentProvider(),
)
