from datetime import timedelta

INITIAL_DELAY = timedelta(seconds=15)
MAX_DOUBLING_COUNT = 7


def get_retry_delay(failure_count: int) -> timedelta:
    """Return 15 seconds after the first failure, doubling up to 32 minutes."""
    return INITIAL_DELAY * (1 << min(failure_count - 1, MAX_DOUBLING_COUNT))
