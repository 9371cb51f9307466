"""Refuses releases of the app that are older than MIN_APP_VERSION."""

import re

from flask import request

from kaadi.errors import ApiError, ErrorCode
from kaadi.runtime import get_runtime
from kaadi.settings import APP_VERSION_PATTERN

APP_VERSION_HEADER = "X-App-Version"


def enforce_minimum_app_version() -> None:
    """A request without the header, such as a webhook or another client's, is not checked."""
    version = request.headers.get(APP_VERSION_HEADER)
    if version is None:
        return
    if not re.fullmatch(APP_VERSION_PATTERN, version):
        raise ApiError(
            ErrorCode.VALIDATION_FAILED, f"{APP_VERSION_HEADER} must have the form 1.2.3"
        )
    minimum_version = get_runtime().settings.min_app_version
    if _parse_version(version) < _parse_version(minimum_version):
        message = f"The app's version must be at least {minimum_version}, got {version}"
        raise ApiError(ErrorCode.UPDATE_REQUIRED, message)


def _parse_version(version: str) -> list[int]:
    return [int(part) for part in version.split(".")]
