from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from dulang.core.body_limit import BodyLimitMiddleware
from dulang.core.cache_control import NoStoreMiddleware
from dulang.core.clock import Clock
from dulang.core.context import AppContext
from dulang.core.database import create_database_engine
from dulang.core.error_handlers import add_error_handlers
from dulang.core.logs import configure_logging
from dulang.core.mailer import Mailer
from dulang.core.media import MediaStorage
from dulang.core.scheduler import schedule_jobs
from dulang.core.settings import Settings
from dulang.jobs import JOBS
from dulang.payments.provider import PaymentProvider
from dulang.routes import create_api

# Jobs skip locked rows, so the locks of a frozen or unreachable process must not last.
IDLE_TRANSACTION_TIMEOUT = "2min"


def create_app(
    *, settings: Settings, clock: Clock, mailer: Mailer, payment_provider: PaymentProvider | None
) -> FastAPI:
    """Build the server. Without a `payment_provider` it refuses orders and registrations."""
    app = create_api(lifespan=run_background_jobs)
    app.state.context = AppContext(
        settings=settings,
        engine=create_database_engine(
            settings.database_url, idle_transaction_timeout=IDLE_TRANSACTION_TIMEOUT
        ),
        clock=clock,
        mailer=mailer,
        media_storage=MediaStorage(settings.media_directory),
        payment_provider=payment_provider,
    )
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(GZipMiddleware, compresslevel=1)
    add_error_handlers(app)
    configure_logging()
    return app


@asynccontextmanager
async def run_background_jobs(app: FastAPI) -> AsyncIterator[None]:
    context: AppContext = app.state.context
    async with schedule_jobs(context, JOBS):
        yield
    await context.engine.dispose()
