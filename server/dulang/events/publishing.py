"""Announces changes to every API process through PostgreSQL's NOTIFY."""

import uuid

from pydantic import BaseModel
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dulang.payments.models import Invoice, InvoiceKind

CHANNEL = "dulang_changes"


class Change(BaseModel):
    kind: InvoiceKind
    id: uuid.UUID
    # The ids of the user and the restaurant whose connections receive the change.
    audience_ids: list[uuid.UUID]


async def publish_change(
    session: AsyncSession, *, invoice: Invoice, restaurant_id: uuid.UUID | None = None
) -> None:
    """Tell the payer, and the partners of `restaurant_id`, to refetch once `session` commits."""
    audience_ids = [id_ for id_ in (invoice.user_id, restaurant_id) if id_]
    change = Change(kind=invoice.kind, id=invoice.id, audience_ids=audience_ids)
    await session.execute(select(func.pg_notify(CHANNEL, change.model_dump_json())))
