"""The list of rites that staff send to the farm."""

import io

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dulang.offerings.models import ANIMAL_LABELS
from dulang.payments.models import Invoice, InvoiceState
from dulang.registrations.models import Registration
from dulang.registrations.queries import build_filter_conditions
from dulang.registrations.schemas import RegistrationFilter
from dulang.tabular.writer import CSV_ENCODING, CsvWriter

COLUMNS = ["number", "service", "animal", "shares", "names", "intention", "consent_bandung"]


async def export_farm_list(session: AsyncSession, *, filters: RegistrationFilter) -> bytes:
    """Return the matching registrations as CSV. Unpaid and cancelled ones are never included."""
    rows = await session.execute(
        select(
            Invoice.number,
            Registration.service_type,
            Registration.animal,
            Registration.shares,
            Registration.on_behalf_of,
            Registration.intention_note,
            Registration.consent_bandung,
        )
        .join(Registration.invoice)
        .where(Invoice.state == InvoiceState.PAID, *build_filter_conditions(filters))
        .order_by(Invoice.number)
    )
    output = io.StringIO(newline="")
    CsvWriter(output, COLUMNS).write_rows(
        [
            row.number,
            row.service_type.capitalize(),
            ANIMAL_LABELS[row.animal],
            row.shares,
            "; ".join(row.on_behalf_of),
            row.intention_note,
            row.consent_bandung,
        ]
        for row in rows
    )
    return output.getvalue().encode(CSV_ENCODING)
