"""Sends each reversal's webhook once, so that some webhooks are lost in an outage."""

import secrets
from collections.abc import Sequence
from contextlib import suppress
from threading import Event

import requests

from dev.fakes.monnify_responses import build_event, build_signature_header
from fault_run.provider.orders import Order

SECRET_KEY = secrets.token_hex()
POLL_INTERVAL_SECONDS = 2
TIMEOUT_SECONDS = 5


def send_reversal_webhooks(orders: Sequence[Order], api_url: str, stop_event: Event) -> None:
    notified_orders: set[Order] = set()
    while not stop_event.wait(POLL_INTERVAL_SECONDS):
        reversed_orders = {order for order in orders if order.get_status() == "REVERSED"}
        for order in reversed_orders - notified_orders:
            _send_webhook(order, api_url)
        notified_orders = reversed_orders


def _send_webhook(order: Order, api_url: str) -> None:
    body = build_event("REVERSED_DISBURSEMENT", order.transaction_id.hex)
    with suppress(requests.RequestException):
        requests.post(
            f"{api_url}/webhooks/payment-provider",
            data=body,
            headers=build_signature_header(body, SECRET_KEY),
            timeout=TIMEOUT_SECONDS,
        )
