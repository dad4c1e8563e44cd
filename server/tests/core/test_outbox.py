import asyncio

import pytest

from dulang.core.mailer import Email
from dulang.core.outbox import queue_email, send_queued_emails

EMAIL = Email(recipient="aisyah@example.com", subject="Ready", heading="Ready", paragraphs=[])


@pytest.fixture(autouse=True)
async def queued_email(session, clock):
    queue_email(session, email=EMAIL, now=clock.now)
    await session.commit()


async def test_concurrent_jobs_send_an_email_once(context, mailer):
    await asyncio.gather(send_queued_emails(context), send_queued_emails(context))

    assert mailer.sent_emails == [EMAIL]


async def test_email_is_sent_after_smtp_recovers(context, clock, mailer):
    mailer.is_failing = True
    await send_queued_emails(context)
    mailer.is_failing = False
    clock.advance(seconds=15)

    await send_queued_emails(context)

    assert mailer.sent_emails == [EMAIL]
