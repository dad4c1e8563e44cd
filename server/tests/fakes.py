from datetime import UTC, datetime, timedelta

from dulang.core.mailer import MailDeliveryError

# Friday, 12:07 in Singapore.
START_TIME = datetime(2027, 1, 15, 4, 7, tzinfo=UTC)


class FixedClock:
    def __init__(self):
        self.now = START_TIME

    def get_time(self):
        return self.now

    def advance(self, **duration):
        self.now += timedelta(**duration)


class RecordingMailer:
    def __init__(self):
        self.sent_emails = []
        self.is_failing = False

    async def send_email(self, email):
        if self.is_failing:
            raise MailDeliveryError("is_failing=True")
        self.sent_emails.append(email)
