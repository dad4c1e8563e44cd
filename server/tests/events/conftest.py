from tests.orders.conftest import api  # noqa: F401
