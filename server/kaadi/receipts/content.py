"""The text of a shared receipt. It never includes the balance.

The app builds the same text for its PDF. Both are tested against tests/receipts/cases.json.
"""

import re
from collections.abc import Callable
from dataclasses import dataclass

from kaadi.api.fields import format_national_phone
from kaadi.brand import BRAND_GRADIENT_COLORS
from kaadi.db.models.transactions import TransactionStatus, TransactionType
from kaadi.db.models.wallets import Direction
from kaadi.money import format_naira
from kaadi.payment_types import PAYMENT_TYPES
from kaadi.receipts.formatting import format_account_name, format_lagos_time
from kaadi.transactions.counterparties import (
    BankCounterparty,
    BillerCounterparty,
    CardCounterparty,
    Counterparty,
    OperatorCounterparty,
    PhoneCounterparty,
    WalletCounterparty,
)
from kaadi.transactions.schemas import TransactionResponse

# The ends of the card's gradient. Only a success is green, so no other status resembles one.
CARD_COLORS_BY_STATUS = {
    TransactionStatus.SUCCESSFUL: BRAND_GRADIENT_COLORS,
    TransactionStatus.PENDING: ("#7A4A00", "#3D2500"),
    TransactionStatus.FAILED: ("#8F2615", "#47130B"),
    TransactionStatus.REVERSED: ("#8F2615", "#47130B"),
}

_TYPE_TITLES = {
    **{key: payment_type.title for key, payment_type in PAYMENT_TYPES.items()},
    TransactionType.CARD_FUND: "Wallet funding",
    TransactionType.CARD_SALE: "Card sale",
    TransactionType.ADJUSTMENT: "Balance adjustment",
}
_NETWORK_NAMES = {"mtn": "MTN", "airtel": "Airtel", "glo": "Glo", "9mobile": "9mobile"}
_CUSTOMER_REF_LABELS = {"electricity": "Meter", "tv": "Smartcard", "internet": "Account"}
_STATUS_LABELS = {
    TransactionStatus.SUCCESSFUL: "Successful",
    TransactionStatus.PENDING: "Pending — not confirmed yet",
    TransactionStatus.FAILED: "Failed — not paid",
    TransactionStatus.REVERSED: "Reversed — not paid",
}


@dataclass(frozen=True)
class Receipt:
    title: str
    amount: str
    status: TransactionStatus
    status_label: str
    values_by_label: dict[str, str]


def build_receipt(transaction: TransactionResponse, owner_name: str | None) -> Receipt:
    values_by_label = {
        **describe_parties(transaction, owner_name, get_counterparty_name(transaction)),
        **_describe_counterparty(transaction),
        "Paid with": _describe_cards(transaction),
        "Token": transaction.token and _group_digits(transaction.token),
        "Units": transaction.units,
        "Narration": transaction.narration,
        "Fee": format_naira(transaction.fee_kobo) if transaction.fee_kobo else None,
        "Date": format_lagos_time(transaction.created_at),
        "Receipt no.": transaction.receipt_number,
        "Session ID": transaction.session_id,
    }
    return Receipt(
        title=get_receipt_title(transaction),
        amount=format_naira(transaction.amount_kobo),
        status=transaction.status,
        status_label=_STATUS_LABELS[transaction.status],
        values_by_label={label: value for label, value in values_by_label.items() if value},
    )


def get_receipt_title(transaction: TransactionResponse) -> str:
    if transaction.type is TransactionType.CARD_FUND and transaction.linked_transaction_id:
        return "Deposit refund"
    return _TYPE_TITLES[transaction.type]


def get_counterparty_name(transaction: TransactionResponse) -> str | None:
    match party := transaction.counterparty:
        case BankCounterparty():
            return format_account_name(party.account_name)
        case WalletCounterparty():
            return party.full_name
        case BillerCounterparty():
            return party.biller_name
        case OperatorCounterparty():
            return "Kaadi"
    return None


def describe_parties(
    transaction: TransactionResponse, owner_name: str | None, counterparty_name: str | None
) -> dict[str, str | None]:
    if transaction.type is TransactionType.CARD_SALE:
        return {}
    if transaction.direction is Direction.DEBIT:
        return {"From": owner_name, "To": counterparty_name}
    return {"To": owner_name, "From": counterparty_name}


def describe_account(
    party: Counterparty, format_number: Callable[[str], str] = str
) -> dict[str, str]:
    """Return the one row that identifies `party`, with `format_number` applied to its number."""
    match party:
        case BankCounterparty():
            return {"Account": f"{party.bank_name} · {format_number(party.account_number)}"}
        case WalletCounterparty():
            phone = format_number(format_national_phone(party.phone))
            return {"Account": f"Kaadi wallet · {phone}"}
        case PhoneCounterparty():
            phone = format_number(format_national_phone(party.phone))
            return {"Phone": f"{_NETWORK_NAMES[party.network]} · {phone}"}
        case BillerCounterparty():
            return {_CUSTOMER_REF_LABELS[party.category]: format_number(party.customer_ref)}
        case CardCounterparty():
            return {"Card serial": format_number(_group_digits(party.serial))}
    return {}


def _describe_counterparty(transaction: TransactionResponse) -> dict[str, str | None]:
    party = transaction.counterparty
    account = describe_account(party)
    match party:
        case CardCounterparty():
            return {"Agent": party.agent_name, **account} if transaction.card_count == 1 else {}
        case PhoneCounterparty():
            return {**account, "Plan": party.plan_name}
        case BillerCounterparty():
            customer_name = format_account_name(party.customer_name)
            return {**account, "Customer": customer_name, "Plan": party.plan_name}
    return {**account}


def _describe_cards(transaction: TransactionResponse) -> str | None:
    if transaction.card_count > 1:
        return f"{transaction.card_count} Kaadi cards"
    return "1 Kaadi card" if transaction.type is TransactionType.CARD_DEPOSIT else None


def _group_digits(digits: str) -> str:
    return re.sub(r"(\d{4})(?=\d)", r"\1 ", digits)
