"""Authenticated HTTP calls to Monnify."""

import json
from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from functools import partial
from http import HTTPStatus
from io import BytesIO

import requests

from kaadi.clock import get_current_time
from kaadi.gateways.monnify.envelope import Envelope, MonnifyModel, parse_envelope
from kaadi.gateways.monnify.settings import MonnifySettings
from kaadi.gateways.payment_provider import ProviderUnavailableError

CONNECT_TIMEOUT_SECONDS = 5
READ_TIMEOUT_SECONDS = 10
ORDER_READ_TIMEOUT_SECONDS = 30
TOKEN_EXPIRY_MARGIN_SECONDS = 60


class RequestNotSentError(ProviderUnavailableError):
    """Monnify has not processed the request: the connection or the login before it failed."""


class _Login(MonnifyModel):
    access_token: str
    expires_in: int


@dataclass(frozen=True)
class _BearerAuth(requests.auth.AuthBase):
    access_token: str = field(repr=False)
    refresh_at: datetime

    def __call__(self, request: requests.PreparedRequest) -> requests.PreparedRequest:
        request.headers["Authorization"] = f"Bearer {self.access_token}"
        return request


class MonnifyClient:
    def __init__(self, settings: MonnifySettings) -> None:
        self.settings = settings
        self._auth: _BearerAuth | None = None

    def get(self, path: str, **query: str | int) -> Envelope:
        return self._send_authenticated("GET", path, query, None, READ_TIMEOUT_SECONDS)

    def post(
        self, path: str, body: Mapping[str, object], timeout_seconds: int = READ_TIMEOUT_SECONDS
    ) -> Envelope:
        return self._send_authenticated("POST", path, None, body, timeout_seconds)

    def _authenticate(self) -> _BearerAuth:
        """Log in, unless the cached access token is still valid."""
        if self._auth and get_current_time() < self._auth.refresh_at:
            return self._auth
        return self._log_in()

    def _log_in(self) -> _BearerAuth:
        credentials = (
            self.settings.monnify_api_key.get_secret_value(),
            self.settings.monnify_secret_key.get_secret_value(),
        )
        try:
            response = self._send_request("POST", "/api/v1/auth/login", auth=credentials)
            login = parse_envelope(response).parse_body(_Login)
        except ProviderUnavailableError as error:
            raise RequestNotSentError(str(error), error.alert) from None
        lifetime = timedelta(seconds=login.expires_in - TOKEN_EXPIRY_MARGIN_SECONDS)
        self._auth = _BearerAuth(login.access_token, get_current_time() + lifetime)
        return self._auth

    def _send_authenticated(
        self,
        method: str,
        path: str,
        query: Mapping[str, str | int] | None,
        body: Mapping[str, object] | None,
        timeout_seconds: int,
    ) -> Envelope:
        send_request = partial(self._send_request, method, path, query, body, timeout_seconds)
        response = send_request(auth=self._authenticate())
        if response.status_code == HTTPStatus.UNAUTHORIZED:
            # A request with a rejected token was not processed, so this cannot pay twice.
            response = send_request(auth=self._log_in())
        return parse_envelope(response)

    def _send_request(
        self,
        method: str,
        path: str,
        query: Mapping[str, str | int] | None = None,
        body: Mapping[str, object] | None = None,
        timeout_seconds: int = READ_TIMEOUT_SECONDS,
        *,
        auth: _BearerAuth | tuple[str, str],
    ) -> requests.Response:
        body_stream = None if body is None else BytesIO(json.dumps(body).encode())
        # No Session: a reset of a reused connection would leave an order's outcome unknown.
        try:
            return requests.request(
                method,
                str(self.settings.monnify_base_url).rstrip("/") + path,
                params=query,
                data=body_stream,
                headers={"Content-Type": "application/json"},
                auth=auth,
                timeout=(CONNECT_TIMEOUT_SECONDS, timeout_seconds),
                allow_redirects=False,
            )
        except requests.RequestException as error:
            # The message of `error` contains the query string, and so account numbers.
            message = f"{method} {path} raised {type(error).__name__}"
            # The stream is first read once name resolution, TCP and TLS have all succeeded.
            if body_stream is not None and body_stream.tell() == 0:
                raise RequestNotSentError(message) from None
            raise ProviderUnavailableError(message) from None
