"""The interface to the payment provider, in terms that name no vendor."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Protocol
from uuid import UUID

from kaadi.clock import get_lagos_today


@dataclass(frozen=True)
class ProviderAlert:
    """A condition that needs the operator, who is emailed once per `cause`."""

    cause: str
    message: str


class ProviderUnavailableError(Exception):
    """The provider returned no usable response. After a payment call, the outcome is unknown.

    `alert` is set if such calls will keep failing until the operator acts.
    """

    def __init__(self, message: str = "", alert: ProviderAlert | None = None) -> None:
        super().__init__(message)
        self.alert = alert


class InvalidSignatureError(Exception):
    """A webhook request is not signed by the provider."""


class RecipientNotFoundError(Exception):
    """The provider reports that the bank account or the biller's customer does not exist."""


class Network(StrEnum):
    MTN = "mtn"
    AIRTEL = "airtel"
    GLO = "glo"
    NINE_MOBILE = "9mobile"


class BillCategory(StrEnum):
    TV = "tv"
    ELECTRICITY = "electricity"
    INTERNET = "internet"


class MeterType(StrEnum):
    PREPAID = "prepaid"
    POSTPAID = "postpaid"


@dataclass(frozen=True)
class Biller:
    code: str
    name: str
    category: BillCategory


@dataclass(frozen=True)
class Plan:
    """A data bundle or a biller's product. The user enters the amount if `price_kobo` is None."""

    code: str
    name: str
    price_kobo: int | None = None
    minimum_kobo: int | None = None
    maximum_kobo: int | None = None
    validity_days: int | None = None
    meter_type: MeterType | None = None


@dataclass(frozen=True)
class BillCustomer:
    """A customer of one plan, with any amounts of their own, as when a meter has arrears."""

    name: str
    price_kobo: int | None = None
    minimum_kobo: int | None = None
    maximum_kobo: int | None = None


@dataclass(frozen=True)
class PayoutOrder:
    transaction_id: UUID
    amount_kobo: int
    bank_code: str
    account_number: str
    account_name: str
    # 3 to 100 ASCII characters.
    narration: str


@dataclass(frozen=True)
class TopUpOrder:
    """A data bundle, or airtime if `plan_code` is None. `phone` is in E.164 format."""

    transaction_id: UUID
    amount_kobo: int
    network: Network
    phone: str
    plan_code: str | None


@dataclass(frozen=True)
class BillOrder:
    transaction_id: UUID
    amount_kobo: int
    plan_code: str
    customer_ref: str


class PaymentKind(StrEnum):
    PAYOUT = "payout"
    TOP_UP = "top_up"
    BILL = "bill"


@dataclass(frozen=True)
class StatusQuery:
    """`stored_response` is the latest `ProviderResult.response_body` of the transaction."""

    transaction_id: UUID
    kind: PaymentKind
    amount_kobo: int
    provider_ref: str | None
    stored_response: str | None = None


class ProviderOutcome(StrEnum):
    SUCCESSFUL = "successful"
    FAILED = "failed"
    PENDING = "pending"
    NOT_FOUND = "not_found"


class ProviderCondition(StrEnum):
    """A fault of the merchant account, which can affect many payments and recur."""

    LOW_BALANCE = "provider_balance_low"
    ACCESS_DENIED = "provider_access_denied"
    FEATURE_DISABLED = "provider_feature_disabled"
    WALLET_NUMBER_INVALID = "provider_wallet_number_invalid"
    BALANCE_CHECK_FAILED = "provider_balance_check_failed"
    AIRTIME_PRODUCT_UNKNOWN = "provider_airtime_product_unknown"
    PAYOUT_OTP_ENABLED = "provider_payout_otp_enabled"
    ADDRESS_NOT_ALLOWED = "provider_address_not_allowed"
    DUPLICATE_DETECTION_ENABLED = "provider_duplicate_detection_enabled"
    REFERENCE_REPLACED = "provider_reference_replaced"


def create_daily_alert(condition: ProviderCondition, message: str) -> ProviderAlert:
    """Create an alert that is emailed at most once per Lagos day."""
    return ProviderAlert(f"{condition}:{get_lagos_today()}", message)


@dataclass(frozen=True)
class ProviderResult:
    """The state of one payment. FAILED means that the money definitely was not delivered.

    A field is None if this response omits it; an earlier response may have contained it.
    """

    outcome: ProviderOutcome
    provider_ref: str | None = None
    token: str | None = None
    response_body: str | None = None
    alert: ProviderAlert | None = None
    fee_kobo: int | None = None
    commission_kobo: int | None = None
    session_id: str | None = None
    units: str | None = None


@dataclass(frozen=True)
class ProviderPayout:
    """A search result. `transaction_id` is None unless `reference` has the form of Kaadi's."""

    reference: str
    transaction_id: UUID | None
    amount_kobo: int
    outcome: ProviderOutcome
    created_at: datetime


@dataclass(frozen=True)
class WebhookEvent:
    """Names the payment whose status must be queried. It deliberately carries no outcome."""

    transaction_id: UUID | None = None
    session_id: str | None = None
    alert: ProviderAlert | None = None


class PaymentProvider(Protocol):
    """Every call may raise ProviderUnavailableError. None resends an order of unknown outcome."""

    def lookup_account(self, bank_code: str, account_number: str) -> str:
        """Return the account name, or raise RecipientNotFoundError."""

    def list_billers(self, category: BillCategory) -> list[Biller]: ...

    def list_plans(self, seller: Network | Biller) -> list[Plan]:
        """Return the data bundles of a network, or the products of a biller."""

    def get_airtime_plan(self, network: Network) -> Plan:
        """Return the product that adds plain airtime."""

    def validate_customer(self, plan_code: str, customer_ref: str) -> BillCustomer:
        """Return the customer or raise RecipientNotFoundError. A phone is in national format."""

    def payout(self, order: PayoutOrder) -> ProviderResult: ...

    def top_up(self, order: TopUpOrder) -> ProviderResult: ...

    def pay_bill(self, order: BillOrder) -> ProviderResult: ...

    def get_payment_status(self, query: StatusQuery) -> ProviderResult: ...

    def parse_webhook(self, body: bytes, headers: Mapping[str, str]) -> WebhookEvent:
        """Verify the raw `body`, or raise InvalidSignatureError. Header names are lowercase."""

    def get_balance_kobo(self) -> int:
        """Return the balance of the merchant account that funds every payment."""

    def list_banks(self) -> dict[str, str]:
        """Return the provider's bank names by bank code."""

    def search_payouts(self, start: datetime, end: datetime) -> list[ProviderPayout]:
        """Return every payout that the provider created between `start` and `end`."""
