"""A payment provider that moves no money and returns the outcome set by its current mode."""

from collections.abc import Mapping
from dataclasses import dataclass, replace
from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Connection, Engine, delete, select, update
from sqlalchemy.dialects.postgresql import insert

from dev.fakes import catalogue
from dev.fakes.tables import (
    provider_modes,
    provider_payments,
    provider_payouts,
    provider_user_modes,
)
from kaadi.clock import get_current_time
from kaadi.db.models.transactions import Transaction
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
    ProviderPayout,
    ProviderResult,
    ProviderUnavailableError,
    RecipientNotFoundError,
    StatusQuery,
    TopUpOrder,
    WebhookEvent,
)

UNKNOWN_NUMBER_SUFFIX = "0000"
TOKEN_LENGTH = 20
SESSION_ID_LENGTH = 30
PAYOUT_FEE_KOBO = 1_000
COMMISSION_PERCENT = 2
ELECTRICITY_UNIT_PRICE_KOBO = 20_000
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
            connection.execute(delete(provider_user_modes))
            connection.execute(delete(provider_payments))
            connection.execute(delete(provider_payouts))

    def set_mode(self, kind: PaymentKind, mode: FakeMode) -> None:
        with self._engine.begin() as connection:
            connection.execute(
                insert(provider_modes)
                .values(kind=kind, mode=mode)
                .on_conflict_do_update(index_elements=["kind"], set_={"mode": mode})
            )

    def set_user_mode(self, user_id: UUID, mode: FakeMode) -> None:
        """Override `set_mode` for every payment of one user."""
        with self._engine.begin() as connection:
            connection.execute(
                insert(provider_user_modes)
                .values(user_id=user_id, mode=mode)
                .on_conflict_do_update(index_elements=["user_id"], set_={"mode": mode})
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

    def get_airtime_plan(self, network: Network) -> Plan:
        self._check_lookup_available()
        return Plan(f"{network}-airtime", "Top up")

    def validate_customer(self, plan_code: str, customer_ref: str) -> BillCustomer:
        if plan_code.startswith(tuple(Network)):
            return BillCustomer(customer_ref)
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
            mode = _read_payment_mode(connection, query.kind, query.transaction_id)
            _check_not_timeout(mode)
            payment = connection.execute(
                select(provider_payments.c.token).where(
                    provider_payments.c.transaction_id == query.transaction_id
                )
            ).one_or_none()
            connection.execute(
                update(provider_payouts)
                .where(provider_payouts.c.transaction_id == query.transaction_id)
                .values(outcome=_get_outcome(mode))
            )
        if payment is None:
            return ProviderResult(ProviderOutcome.NOT_FOUND)
        return _build_result(
            mode, query.kind, query.transaction_id, query.amount_kobo, payment.token
        )

    def parse_webhook(self, body: bytes, headers: Mapping[str, str]) -> WebhookEvent:
        raise InvalidSignatureError("The fake provider sends no webhooks")

    def get_balance_kobo(self) -> int:
        self._check_lookup_available()
        return self.balance_kobo

    def list_banks(self) -> dict[str, str]:
        return {code: bank.name for code, bank in BANKS_BY_CODE.items()}

    def search_payouts(self, start: datetime, end: datetime) -> list[ProviderPayout]:
        """Each payout has the outcome last reported for it, except that FAILED reverses all."""
        with self._engine.connect() as connection:
            mode = _read_mode(connection, PaymentKind.PAYOUT)
            _check_not_timeout(mode)
            rows = connection.execute(
                select(provider_payouts).where(provider_payouts.c.created_at.between(start, end))
            )
            return [
                ProviderPayout(
                    row.transaction_id.hex,
                    row.transaction_id,
                    row.amount_kobo,
                    ProviderOutcome(mode if mode is FakeMode.FAILED else row.outcome),
                    row.created_at,
                )
                for row in rows
            ]

    def _accept_order(
        self,
        kind: PaymentKind,
        order: PayoutOrder | TopUpOrder | BillOrder,
        token: str | None = None,
    ) -> ProviderResult:
        with self._engine.begin() as connection:
            mode = _read_payment_mode(connection, kind, order.transaction_id)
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
            if kind is PaymentKind.PAYOUT:
                connection.execute(
                    insert(provider_payouts)
                    .values(
                        transaction_id=order.transaction_id,
                        amount_kobo=order.amount_kobo,
                        outcome=_get_outcome(mode),
                        created_at=get_current_time(),
                    )
                    .on_conflict_do_nothing()
                )
        _check_not_timeout(mode)
        return _build_result(mode, kind, order.transaction_id, order.amount_kobo, token)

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


def _read_payment_mode(connection: Connection, kind: PaymentKind, transaction_id: UUID) -> FakeMode:
    user_mode = connection.scalar(
        select(provider_user_modes.c.mode)
        .join(Transaction, Transaction.user_id == provider_user_modes.c.user_id)
        .where(Transaction.id == transaction_id)
    )
    return FakeMode(user_mode) if user_mode else _read_mode(connection, kind)


def _check_not_timeout(mode: FakeMode) -> None:
    if mode is FakeMode.TIMEOUT:
        raise ProviderUnavailableError("The fake provider timed out")


def _get_outcome(mode: FakeMode) -> ProviderOutcome:
    return ProviderOutcome.PENDING if mode is FakeMode.TIMEOUT else ProviderOutcome(mode)


def _build_result(
    mode: FakeMode, kind: PaymentKind, transaction_id: UUID, amount_kobo: int, token: str | None
) -> ProviderResult:
    result = ProviderResult(_get_outcome(mode), f"FAKE-{transaction_id.hex[-12:].upper()}")
    if mode is not FakeMode.SUCCESSFUL:
        return result
    if kind is PaymentKind.PAYOUT:
        session_id = catalogue.derive_digits(transaction_id.hex, SESSION_ID_LENGTH)
        return replace(result, fee_kobo=PAYOUT_FEE_KOBO, session_id=session_id)
    return replace(
        result,
        commission_kobo=amount_kobo * COMMISSION_PERCENT // 100,
        token=token,
        units=f"{amount_kobo / ELECTRICITY_UNIT_PRICE_KOBO:.1f}" if token else None,
    )
