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
# Bounds the rows in memory, and the time for which other requests wait.
FETCH_ROW_COUNT = 500


async def export_farm_list(session: AsyncSession, *, filters: RegistrationFilter) -> bytes:
    """Return the matching registrations as CSV. Unpaid and cancelled ones are never included."""
    result = await session.stream(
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
        .execution_options(yield_per=FETCH_ROW_COUNT)
    )
    buffer = io.BytesIO()
    output = io.TextIOWrapper(buffer, encoding=CSV_ENCODING, newline="", write_through=True)
    writer = CsvWriter(output, COLUMNS)
    async for rows in result.partitions():
        writer.write_rows(
            [
                number,
                service_type.capitalize(),
                ANIMAL_LABELS[animal],
                shares,
                "; ".join(names),
                intention_note,
                has_consent,
            ]
            for number, service_type, animal, shares, names, intention_note, has_consent in rows
        )
    return buffer.getvalue()
