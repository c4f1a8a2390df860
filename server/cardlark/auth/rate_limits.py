"""Rate-limit decorators. Each takes the name of the setting that holds its limit."""

from ipaddress import AddressValueError, IPv6Address, IPv6Network
from typing import Any

from flask import current_app
from flask_limiter.util import get_remote_address

from cardlark.auth.tokens import get_account_id
from cardlark.extensions import limiter

# A subscriber can use any address of a network this large.
IPV6_PREFIX_LENGTH = 64


def limit_per_account(config_key: str) -> Any:
    """Apply it below `require_account`."""
    return limiter.limit(
        lambda: current_app.config[config_key], key_func=lambda: str(get_account_id())
    )


def limit_per_client_address(config_key: str) -> Any:
    return limiter.limit(lambda: current_app.config[config_key], key_func=_get_client_network)


def _get_client_network() -> str:
    try:
        address = IPv6Address(get_remote_address())
    except AddressValueError:
        return get_remote_address()
    return str(address.ipv4_mapped or IPv6Network((address, IPV6_PREFIX_LENGTH), strict=False))
