from typing import Annotated

from fastapi import Depends, Header

from dulang.core.dependencies import Context
from dulang.core.errors import ServiceUnavailableError
from dulang.payments.provider import PaymentProvider


async def require_payment_provider(context: Context) -> PaymentProvider:
    if context.payment_provider is None:
        raise ServiceUnavailableError(
            code="payments_unavailable",
            message="Payments are not available yet.",
            detail="the server was started with payment_provider=None",
        )
    return context.payment_provider


Provider = Annotated[PaymentProvider, Depends(require_payment_provider)]
IdempotencyKey = Annotated[str, Header(alias="Idempotency-Key", pattern=r"^[ -~]{1,200}$")]
