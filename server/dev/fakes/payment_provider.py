"""A payment provider that moves no money and returns the outcome set by its current mode."""

from collections.abc import Mapping
from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Connection, Engine, delete, select
from sqlalchemy.dialects.postgresql import insert

from dev.fakes import catalogue
from dev.fakes.tables import provider_modes, provider_payments
from kaadi.gateways.banks import BANKS_BY_CODE
from kaadi.gateways.payment_provider import (
    BillCategory,
    BillCustomer,
    Biller,
    BillOrder,
    InvalidSignatureError,
    MeterType,
    Network,
    PaymentKind,
    PayoutOrder,
    Plan,
    ProviderOutcome,
    ProviderResult,
    ProviderUnavailableError,
    RecipientNotFoundError,
    StatusQuery,
    TopUpOrder,
    WebhookEvent,
)

UNKNOWN_NUMBER_SUFFIX = "0000"
TOKEN_LENGTH = 20
DEFAULT_BALANCE_KOBO = 5_000_000_000


class FakeMode(StrEnum):
    SUCCESSFUL = "successful"
    FAILED = "failed"
    PENDING = "pending"
    TIMEOUT = "timeout"


@dataclass(frozen=True)
class FakePayment:
    """`call_count` counts orders, not status queries."""

    transaction_id: UUID
    kind: PaymentKind
    amount_kobo: int
    call_count: int


class FakePaymentProvider:
    def __init__(self, engine: Engine) -> None:
        self._engine = engine
        self.is_lookup_available = True
        self.balance_kobo = DEFAULT_BALANCE_KOBO

    def reset(self) -> None:
        self.is_lookup_available = True
        self.balance_kobo = DEFAULT_BALANCE_KOBO
        with self._engine.begin() as connection:
            connection.execute(delete(provider_modes))
            connection.execute(delete(provider_payments))

    def set_mode(self, kind: PaymentKind, mode: FakeMode) -> None:
        with self._engine.begin() as connection:
            connection.execute(
                insert(provider_modes)
                .values(kind=kind, mode=mode)
                .on_conflict_do_update(index_elements=["kind"], set_={"mode": mode})
            )

    def list_payments(self) -> list[FakePayment]:
        with self._engine.connect() as connection:
            rows = connection.execute(select(provider_payments).order_by(provider_payments.c.id))
            return [
                FakePayment(
                    row.transaction_id,
                    PaymentKind(row.kind),
                    row.amount_kobo,
                    row.call_count,
                )
                for row in rows
            ]

    def lookup_account(self, bank_code: str, account_number: str) -> str:
        return self._resolve_holder_name(account_number)

    def list_billers(self, category: BillCategory) -> list[Biller]:
        self._check_lookup_available()
        return [biller for biller in catalogue.BILLERS if biller.category == category]

    def list_plans(self, seller: Network | Biller) -> list[Plan]:
        self._check_lookup_available()
        if isinstance(seller, Biller):
            return catalogue.list_biller_plans(seller)
        return catalogue.list_data_plans(seller)

    def validate_customer(self, plan_code: str, customer_ref: str) -> BillCustomer:
        return BillCustomer(self._resolve_holder_name(customer_ref))

    def payout(self, order: PayoutOrder) -> ProviderResult:
        return self._accept_order(PaymentKind.PAYOUT, order)

    def top_up(self, order: TopUpOrder) -> ProviderResult:
        return self._accept_order(PaymentKind.TOP_UP, order)

    def pay_bill(self, order: BillOrder) -> ProviderResult:
        token = None
        if order.plan_code.endswith(MeterType.PREPAID):
            token = catalogue.derive_digits(order.transaction_id.hex, TOKEN_LENGTH)
        return self._accept_order(PaymentKind.BILL, order, token)

    def get_payment_status(self, query: StatusQuery) -> ProviderResult:
        with self._engine.begin() as connection:
            mode = _read_mode(connection, query.kind)
            _check_not_timeout(mode)
            payment = connection.execute(
                select(provider_payments.c.token).where(
                    provider_payments.c.transaction_id == query.transaction_id
                )
            ).one_or_none()
        if payment is None:
            return ProviderResult(ProviderOutcome.NOT_FOUND)
        return _build_result(mode, query.transaction_id, payment.token)

    def parse_webhook(self, body: bytes, headers: Mapping[str, str]) -> WebhookEvent:
        raise InvalidSignatureError("The fake provider sends no webhooks")

    def get_balance_kobo(self) -> int:
        self._check_lookup_available()
        return self.balance_kobo

    def list_banks(self) -> dict[str, str]:
        return {code: bank.name for code, bank in BANKS_BY_CODE.items()}

    def supports_airtime(self, network: Network) -> bool:
        return True

    def _accept_order(
        self,
        kind: PaymentKind,
        order: PayoutOrder | TopUpOrder | BillOrder,
        token: str | None = None,
    ) -> ProviderResult:
        with self._engine.begin() as connection:
            mode = _read_mode(connection, kind)
            connection.execute(
                insert(provider_payments)
                .values(
                    transaction_id=order.transaction_id,
                    kind=kind,
                    amount_kobo=order.amount_kobo,
                    token=token,
                    call_count=1,
                )
                .on_conflict_do_update(
                    index_elements=["transaction_id"],
                    set_={"call_count": provider_payments.c.call_count + 1},
                )
            )
        _check_not_timeout(mode)
        return _build_result(mode, order.transaction_id, token)

    def _resolve_holder_name(self, number: str) -> str:
        self._check_lookup_available()
        if number.endswith(UNKNOWN_NUMBER_SUFFIX):
            raise RecipientNotFoundError(f"The number ends in {UNKNOWN_NUMBER_SUFFIX}")
        return catalogue.derive_holder_name(number)

    def _check_lookup_available(self) -> None:
        if not self.is_lookup_available:
            raise ProviderUnavailableError("Lookups of the fake provider are unavailable")


def _read_mode(connection: Connection, kind: PaymentKind) -> FakeMode:
    mode = connection.scalar(select(provider_modes.c.mode).where(provider_modes.c.kind == kind))
    return FakeMode(mode or FakeMode.SUCCESSFUL)


def _check_not_timeout(mode: FakeMode) -> None:
    if mode is FakeMode.TIMEOUT:
        raise ProviderUnavailableError("The fake provider timed out")


def _build_result(mode: FakeMode, transaction_id: UUID, token: str | None) -> ProviderResult:
    return ProviderResult(
        ProviderOutcome(mode.value),
        provider_ref=f"FAKE-{transaction_id.hex[-12:].upper()}",
        token=token if mode is FakeMode.SUCCESSFUL else None,
    )
