from zoneinfo import ZoneInfo

from dulang.core.mailer import Email
from dulang.orders.models import ACCEPT_TIMEOUT, Order
from dulang.payments.money import format_money

ACCEPT_MINUTES = int(ACCEPT_TIMEOUT.total_seconds()) // 60


def build_receipt_email(order: Order, *, recipient: str) -> Email:
    return Email(
        recipient=recipient,
        subject=f"{order.invoice.title}: your receipt from {order.restaurant.name}",
        heading="Thank you for your order",
        code=order.pickup_code,
        paragraphs=[
            f"Show this code at {_format_location(order)}. Pickup is {_format_pickup(order)}.",
            f"If the restaurant does not accept within {ACCEPT_MINUTES} minutes, "
            "we refund you in full.",
        ],
        rows=_build_rows(order),
    )


def build_ready_email(order: Order, *, recipient: str) -> Email:
    return Email(
        recipient=recipient,
        subject=f"{order.invoice.title} is ready to collect",
        heading="Ready to collect",
        code=order.pickup_code,
        paragraphs=[f"Show this code at {_format_location(order)}."],
    )


def build_new_order_email(order: Order, *, recipient: str) -> Email:
    return Email(
        recipient=recipient,
        subject=f"New order {order.invoice.number} for {order.restaurant.name}",
        heading=f"New order {order.invoice.number}",
        paragraphs=[
            f"Pickup is {_format_pickup(order)}.",
            f"Accept it in the Partner console within {ACCEPT_MINUTES} minutes, or it expires "
            "and the customer is refunded.",
        ],
        rows=_build_rows(order),
    )


def _build_rows(order: Order) -> list[tuple[str, str]]:
    rows = []
    for line in order.items:
        note = f" ({line.note})" if line.note else ""
        rows.append((f"{line.qty} × {line.name}{note}", format_money(line.total_cents)))
    return [*rows, ("Total paid", format_money(order.invoice.amount_cents))]


def _format_location(order: Order) -> str:
    return ", ".join(filter(None, [order.restaurant.name, order.restaurant.address]))


def _format_pickup(order: Order) -> str:
    local_time = order.pickup_at.astimezone(ZoneInfo(order.restaurant.timezone))
    clock_time = f"{local_time:%I:%M %p}".lstrip("0").lower()
    return f"at {clock_time} on {local_time.day} {local_time:%B}"
