from dev.settings import DevSettings
from dulang.application import create_app
from tests.fakes import FixedClock, RecordingMailer


def build_test_app(database_url):
    return create_app(
        settings=DevSettings(database_url=database_url),
        clock=FixedClock(),
        mailer=RecordingMailer(),
        payment_provider=None,
    )
