import pytest
from fastapi import Request

from dulang.core.dependencies import get_client_address


@pytest.mark.parametrize(
    ("host", "expected_address"),
    [
        ("192.0.2.1", "192.0.2.1"),
        ("::ffff:192.0.2.1", "192.0.2.1"),
        ("2001:db8:1:2:3:4:5:6", "2001:db8:1:2::/64"),
    ],
)
async def test_client_is_an_ipv4_address_or_an_ipv6_network(host, expected_address):
    request = Request({"type": "http", "client": (host, 5000)})

    assert await get_client_address(request) == expected_address
