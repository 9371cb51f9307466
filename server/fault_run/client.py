"""Makes one payment over HTTP, and continues through outages until its outcome is certain."""

import time
from collections.abc import Mapping
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import Enum, auto
from http import HTTPStatus
from threading import Event
from uuid import UUID

import requests
from pydantic import BaseModel

from fault_run.workload import Payment
from kaadi.clock import get_current_time
from kaadi.db.models.transactions import TransactionStatus

# Both are shorter than the app's, so that more requests are still in flight when they end.
REQUEST_TIMEOUT_SECONDS = 5
REQUEST_LIFETIME = timedelta(seconds=3)
RETRY_DELAY_SECONDS = 0.5
PAYMENT_TIMEOUT_SECONDS = 300
NOT_SENT = "not found after expiresAt"


class Strategy(Enum):
    """How a client uses the reference."""

    LOOK_UP = auto()
    RESEND = auto()
    SEND_TWICE_AT_ONCE = auto()


class Receipt(BaseModel):
    id: UUID
    # A remittance has no status.
    status: TransactionStatus = TransactionStatus.SUCCESSFUL


# A string is the reason for a refusal.
RequestResult = Receipt | str


@dataclass(frozen=True)
class Outcome:
    """The results that the client received. Without a receipt, the payment was not made."""

    payment: Payment
    results: list[RequestResult]
    lost_response_count: int = 0

    @property
    def receipts(self) -> list[Receipt]:
        return [result for result in self.results if isinstance(result, Receipt)]


class PaymentClient:
    def __init__(self, api_url: str, payment: Payment, abort_event: Event) -> None:
        self._api_url = api_url
        self._payment = payment
        self._abort_event = abort_event
        self._deadline = time.monotonic() + PAYMENT_TIMEOUT_SECONDS
        self._results: list[RequestResult] = []
        self._unconfirmed_expiry_times: list[datetime] = []

    def make_payment(self, strategy: Strategy) -> Outcome:
        if strategy is Strategy.SEND_TWICE_AT_ONCE:
            self._send_twice()
        else:
            self._send_payment()
        while strategy is Strategy.RESEND and not self._results:
            self._wait_before_retry()
            self._send_payment()
        # A refusal of one request proves nothing about another whose response was lost.
        has_receipt = any(isinstance(result, Receipt) for result in self._results)
        if self._unconfirmed_expiry_times and not has_receipt:
            self._results.append(self._look_up_reference())
        return Outcome(self._payment, self._results, len(self._unconfirmed_expiry_times))

    def _send_twice(self) -> None:
        with ThreadPoolExecutor(1) as executor:
            duplicate = executor.submit(self._send_payment)
            self._send_payment()
            duplicate.result()

    def _send_payment(self) -> None:
        instruction = self._payment.instruction
        expires_at = get_current_time() + REQUEST_LIFETIME
        # A route ignores the fields that it does not take.
        body = instruction.fields | {
            "reference": str(self._payment.reference),
            "transactionPin": self._payment.payer.transaction_pin,
            "amountKobo": instruction.amount_kobo,
            "expiresAt": expires_at.isoformat(),
        }
        response = self._send_request("POST", instruction.path, body)
        if response is None:
            self._unconfirmed_expiry_times.append(expires_at)
        elif response.ok:
            self._results.append(Receipt.model_validate_json(response.content))
        else:
            self._results.append(response.json()["code"])

    def _look_up_reference(self) -> RequestResult:
        path = f"{self._payment.instruction.lookup_path}?reference={self._payment.reference}"
        while True:
            has_expired = get_current_time() > max(self._unconfirmed_expiry_times)
            response = self._send_request("GET", path)
            if response is not None:
                if transactions := response.json()["items"]:
                    return Receipt.model_validate(transactions[0])
                if has_expired:
                    return NOT_SENT
            self._wait_before_retry()

    def _send_request(
        self, method: str, path: str, body: Mapping[str, object] | None = None
    ) -> requests.Response | None:
        """Return None after a timeout, a connection error or a 5xx status."""
        try:
            response = requests.request(
                method,
                self._api_url + path,
                json=body,
                headers=self._payment.payer.headers,
                timeout=REQUEST_TIMEOUT_SECONDS,
            )
        except requests.RequestException:
            return None
        return response if response.status_code < HTTPStatus.INTERNAL_SERVER_ERROR else None

    def _wait_before_retry(self) -> None:
        if self._abort_event.wait(RETRY_DELAY_SECONDS) or time.monotonic() > self._deadline:
            raise TimeoutError(f"Reference {self._payment.reference} has no certain outcome")
