from typing import Any

from flask import current_app

from cardlark.auth.tokens import get_account_id
from cardlark.extensions import limiter


def limit_per_account(config_key: str) -> Any:
    """Rate-limit a view by the setting `config_key`. Apply it below `require_account`."""
    return limiter.limit(
        lambda: current_app.config[config_key], key_func=lambda: str(get_account_id())
    )
