"""The error codes of the API and the exception that carries them."""

from datetime import datetime
from enum import StrEnum
from typing import TypedDict, Unpack


class ClosureBlocker(StrEnum):
    """The cause of CLOSURE_BLOCKED."""

    FROZEN = "frozen"
    LOCKED = "locked"
    BALANCE = "balance"
    STOCK_OR_AGENTS = "stock_or_agents"
    DEBT = "debt"
    UNRESOLVED_PAYMENT = "unresolved_payment"
    RECENT_OUTFLOW = "recent_outflow"
    RECENT_PIN_RESET = "recent_pin_reset"


class ErrorCode(StrEnum):
    # Any request
    VALIDATION_FAILED = "VALIDATION_FAILED"
    UNAUTHENTICATED = "UNAUTHENTICATED"
    FORBIDDEN = "FORBIDDEN"
    NOT_FOUND = "NOT_FOUND"
    METHOD_NOT_ALLOWED = "METHOD_NOT_ALLOWED"
    PAYLOAD_TOO_LARGE = "PAYLOAD_TOO_LARGE"
    RATE_LIMITED = "RATE_LIMITED"
    REFERENCE_CONFLICT = "REFERENCE_CONFLICT"
    UPDATE_REQUIRED = "UPDATE_REQUIRED"
    INTERNAL_ERROR = "INTERNAL_ERROR"
    SERVICE_UNAVAILABLE = "SERVICE_UNAVAILABLE"

    # Accounts
    OTP_INVALID = "OTP_INVALID"
    OTP_LOCKED = "OTP_LOCKED"
    SMS_NOT_SENT = "SMS_NOT_SENT"
    PROFILE_INCOMPLETE = "PROFILE_INCOMPLETE"
    PROFILE_ALREADY_SET = "PROFILE_ALREADY_SET"
    PIN_REQUIRED = "PIN_REQUIRED"
    PIN_INVALID = "PIN_INVALID"
    PIN_LOCKED = "PIN_LOCKED"
    RESET_CODE_INVALID = "RESET_CODE_INVALID"
    RESET_CODE_REQUIRED = "RESET_CODE_REQUIRED"
    PIN_TOO_SIMPLE = "PIN_TOO_SIMPLE"
    PIN_UNCHANGED = "PIN_UNCHANGED"
    NAME_NOT_ALLOWED = "NAME_NOT_ALLOWED"
    NAME_CHANGE_TOO_SOON = "NAME_CHANGE_TOO_SOON"
    CLOSURE_BLOCKED = "CLOSURE_BLOCKED"

    # Cards
    CARD_INVALID = "CARD_INVALID"
    CARD_USED = "CARD_USED"
    CARD_DUPLICATE = "CARD_DUPLICATE"
    CARD_NOT_ACTIVE = "CARD_NOT_ACTIVE"
    CARD_VOID = "CARD_VOID"
    CARD_ENTRY_LOCKED = "CARD_ENTRY_LOCKED"

    # Payments
    RESEND_UNAVAILABLE = "RESEND_UNAVAILABLE"
    INSUFFICIENT_BALANCE = "INSUFFICIENT_BALANCE"
    AMOUNT_BELOW_MINIMUM = "AMOUNT_BELOW_MINIMUM"
    AMOUNT_ABOVE_MAXIMUM = "AMOUNT_ABOVE_MAXIMUM"
    DAILY_LIMIT_EXCEEDED = "DAILY_LIMIT_EXCEEDED"
    WALLET_FROZEN = "WALLET_FROZEN"
    REQUEST_EXPIRED = "REQUEST_EXPIRED"
    PRICE_CHANGED = "PRICE_CHANGED"
    PLAN_NOT_FOUND = "PLAN_NOT_FOUND"
    RECIPIENT_NOT_FOUND = "RECIPIENT_NOT_FOUND"
    RECIPIENT_IS_SELF = "RECIPIENT_IS_SELF"
    RECIPIENT_FROZEN = "RECIPIENT_FROZEN"
    ACCOUNT_NOT_FOUND = "ACCOUNT_NOT_FOUND"
    CUSTOMER_NOT_FOUND = "CUSTOMER_NOT_FOUND"
    BANK_UNAVAILABLE = "BANK_UNAVAILABLE"
    PROVIDER_UNAVAILABLE = "PROVIDER_UNAVAILABLE"

    # Agents
    SERIAL_INVALID = "SERIAL_INVALID"
    CARD_NOT_IN_STOCK = "CARD_NOT_IN_STOCK"
    CARD_ALREADY_SOLD = "CARD_ALREADY_SOLD"
    INSUFFICIENT_STOCK = "INSUFFICIENT_STOCK"
    STOCK_CHANGED = "STOCK_CHANGED"
    CREDIT_LIMIT_EXCEEDED = "CREDIT_LIMIT_EXCEEDED"
    SALES_SUSPENDED = "SALES_SUSPENDED"
    REVERSAL_EXPIRED = "REVERSAL_EXPIRED"
    AGENT_HAS_STOCK = "AGENT_HAS_STOCK"
    DEBT_NOT_ZERO = "DEBT_NOT_ZERO"
    ALREADY_AGENT = "ALREADY_AGENT"
    ALREADY_INVITED = "ALREADY_INVITED"
    INVITATION_CLOSED = "INVITATION_CLOSED"

    # Statements
    STATEMENT_TOO_LARGE = "STATEMENT_TOO_LARGE"

    # Support
    IMAGE_INVALID = "IMAGE_INVALID"
    IMAGE_TOO_LARGE = "IMAGE_TOO_LARGE"


class SalesBlock(StrEnum):
    """Why an agent cannot sell a card."""

    SUSPENDED = "suspended"
    GROUP_FROZEN = "group_frozen"
    CREDIT_LIMIT = "credit_limit"
    GROUP_CREDIT_LIMIT = "group_credit_limit"
    PIN_RESET_CAP = "pin_reset_cap"


class ErrorDetails(TypedDict, total=False):
    locked_until: datetime
    attempts_remaining: int
    attempts_until_freeze: int
    code_expires_in_seconds: int
    is_code_used: bool
    is_frozen: bool
    available_at: datetime | None
    capped_until: datetime | None
    blocker: ClosureBlocker
    retry_after_seconds: int
    limit_kobo: int
    remaining_kobo: int
    price_kobo: int
    card_index: int
    available_count: int
    sales_block: SalesBlock
    sold_at: datetime
    used_at: datetime | None
    fields: dict[str, str]


class ApiError(Exception):
    """A refusal that the client receives as `{code, message}` plus `details`."""

    def __init__(self, code: ErrorCode, message: str, **details: Unpack[ErrorDetails]) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.details = details
