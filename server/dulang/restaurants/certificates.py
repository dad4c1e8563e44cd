"""The Halal status that users see, which depends on the certificate's expiry."""

from datetime import UTC, date, datetime, time, timedelta
from enum import StrEnum
from functools import lru_cache

from dulang.restaurants.hours import get_zone
from dulang.restaurants.models import HalalType

# Later dates, such as 9999-12-31 for "no expiry", would overflow datetime.
LATEST_EXPIRY_DATE = date(9000, 1, 1)


class HalalStatus(StrEnum):
    CERTIFIED = "certified"
    CERTIFICATE_EXPIRED = "certificate_expired"
    MUSLIM_FRIENDLY = "muslim_friendly"


@lru_cache(maxsize=4096)
def get_expiry_instant(cert_expiry: date | None, timezone: str) -> datetime | None:
    """Return the first invalid instant: the midnight in `timezone` that ends `cert_expiry`."""
    if cert_expiry is None:
        return None
    next_day = min(cert_expiry, LATEST_EXPIRY_DATE) + timedelta(days=1)
    return datetime.combine(next_day, time.min, get_zone(timezone)).astimezone(UTC)


def get_halal_status(
    halal_type: HalalType, cert_expires_at: datetime | None, now: datetime
) -> HalalStatus:
    """Return the effective status. A certificate without an expiry date stays valid."""
    if halal_type != HalalType.CERTIFIED:
        return HalalStatus.MUSLIM_FRIENDLY
    if cert_expires_at is not None and cert_expires_at <= now:
        return HalalStatus.CERTIFICATE_EXPIRED
    return HalalStatus.CERTIFIED
