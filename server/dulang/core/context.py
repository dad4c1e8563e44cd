from dataclasses import dataclass

from sqlalchemy.ext.asyncio import AsyncEngine

from dulang.core.clock import Clock
from dulang.core.mailer import Mailer
from dulang.core.media import MediaStorage
from dulang.core.settings import Settings
from dulang.payments.provider import PaymentProvider


@dataclass(frozen=True)
class AppContext:
    """The process-wide resources that routes and jobs use."""

    settings: Settings
    engine: AsyncEngine
    clock: Clock
    mailer: Mailer
    media_storage: MediaStorage
    payment_provider: PaymentProvider | None
