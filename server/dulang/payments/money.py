from decimal import Decimal

CURRENCY = "SGD"


def format_money(amount_cents: int, currency: str = CURRENCY) -> str:
    symbol = "S$" if currency == CURRENCY else f"{currency} "
    return f"{symbol}{Decimal(amount_cents) / 100:,.2f}"
