"""Request rate limits, counted in Redis, or in process memory while Redis is unreachable."""

import math
import time
from ipaddress import IPv4Address, IPv6Network, ip_address

from flask import Flask, Response
from flask_limiter import Limiter, RateLimitExceeded
from flask_limiter.util import get_remote_address

from kaadi.api.error_responses import render_api_error
from kaadi.errors import ApiError, ErrorCode
from kaadi.runtime import REDIS_TIMEOUTS

IPV6_PREFIX_LENGTH = 64


def get_client_network() -> str:
    """Return the client's IPv4 address, or its IPv6 prefix, since one subscriber holds a /64."""
    address = ip_address(get_remote_address())
    if isinstance(address, IPv4Address):
        return str(address)
    return str(address.ipv4_mapped or IPv6Network((address, IPV6_PREFIX_LENGTH), strict=False))


limiter = Limiter(get_client_network, in_memory_fallback_enabled=True, swallow_errors=True)


def register_rate_limits(app: Flask, redis_url: str, key_prefix: str) -> None:
    app.config.update(
        RATELIMIT_STORAGE_URI=redis_url,
        RATELIMIT_STORAGE_OPTIONS=REDIS_TIMEOUTS,
        RATELIMIT_KEY_PREFIX=key_prefix,
    )
    limiter.init_app(app)
    app.register_error_handler(RateLimitExceeded, render_rate_limit_error)


def get_retry_after_seconds() -> int:
    """Return the seconds, at least one, until the limit that this request exceeded is reset."""
    breached_limit = limiter.current_limit
    return max(math.ceil(breached_limit.reset_at - time.time()), 1) if breached_limit else 1


def render_rate_limit_error(error: RateLimitExceeded) -> Response:
    message = f"Rate limit exceeded: {error.description}"
    return render_api_error(
        ApiError(ErrorCode.RATE_LIMITED, message, retry_after_seconds=get_retry_after_seconds())
    )
