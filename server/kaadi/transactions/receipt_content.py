"""The text of a shared receipt. It never includes the balance."""

import re
from dataclasses import dataclass

from kaadi.api.fields import format_national_phone
from kaadi.clock import LAGOS
from kaadi.db.models.transactions import TransactionStatus, TransactionType
from kaadi.db.models.wallets import Direction
from kaadi.money import format_naira
from kaadi.transactions.counterparties import (
    BankCounterparty,
    BillerCounterparty,
    CardCounterparty,
    OperatorCounterparty,
    PhoneCounterparty,
    WalletCounterparty,
)
from kaadi.transactions.schemas import TransactionResponse

_TYPE_LABELS = {
    TransactionType.CARD_FUND: "Wallet funding",
    TransactionType.CARD_DEPOSIT: "Bank deposit",
    TransactionType.TRANSFER_WALLET: "Wallet transfer",
    TransactionType.TRANSFER_BANK: "Bank transfer",
    TransactionType.AIRTIME: "Airtime",
    TransactionType.DATA: "Data bundle",
    TransactionType.BILL: "Bill payment",
    TransactionType.CARD_SALE: "Card sale",
    TransactionType.ADJUSTMENT: "Balance adjustment",
}
_STATUS_LABELS = {
    TransactionStatus.SUCCESSFUL: "Successful",
    TransactionStatus.PENDING: "Pending — not confirmed yet",
    TransactionStatus.FAILED: "Failed — not paid",
    TransactionStatus.REVERSED: "Reversed — not paid",
}
_NETWORK_NAMES = {"mtn": "MTN", "airtel": "Airtel", "glo": "Glo", "9mobile": "9mobile"}
_CUSTOMER_REF_LABELS = {"electricity": "Meter", "tv": "Smartcard", "internet": "Account"}


@dataclass(frozen=True)
class Receipt:
    title: str
    amount: str
    status: TransactionStatus
    status_label: str
    values_by_label: dict[str, str]


def build_receipt(transaction: TransactionResponse, owner_name: str | None) -> Receipt:
    lagos_time = transaction.created_at.astimezone(LAGOS)
    values_by_label = {
        **_describe_parties(transaction, owner_name),
        "Token": transaction.token and _group_digits(transaction.token),
        "Narration": transaction.narration,
        "Fee": format_naira(transaction.fee_kobo) if transaction.fee_kobo else None,
        "Date": f"{lagos_time.day} {lagos_time:%b %Y, %H:%M}",
        "Receipt no.": transaction.receipt_number,
    }
    return Receipt(
        title=_TYPE_LABELS[transaction.type],
        amount=format_naira(transaction.amount_kobo),
        status=transaction.status,
        status_label=_STATUS_LABELS[transaction.status],
        values_by_label={label: value for label, value in values_by_label.items() if value},
    )


def _describe_parties(
    transaction: TransactionResponse, owner_name: str | None
) -> dict[str, str | None]:
    party = transaction.counterparty
    match party:
        case CardCounterparty() if transaction.type is TransactionType.CARD_SALE:
            return {"Agent": party.agent_name, "Card serial": _group_digits(party.serial)}
        case CardCounterparty():
            return {"To": owner_name, "Card serial": _group_digits(party.serial)}
        case WalletCounterparty() if transaction.direction is Direction.CREDIT:
            return {
                "To": owner_name,
                "From": party.full_name,
                "Phone": format_national_phone(party.phone),
            }
        case WalletCounterparty():
            return {
                "From": owner_name,
                "To": party.full_name,
                "Phone": format_national_phone(party.phone),
            }
        case OperatorCounterparty():
            return {"Wallet": owner_name}
        case BankCounterparty():
            return {
                "From": owner_name,
                "To": party.account_name,
                "Bank": party.bank_name,
                "Account": party.account_number,
            }
        case PhoneCounterparty():
            return {
                "From": owner_name,
                "Phone": format_national_phone(party.phone),
                "Network": _NETWORK_NAMES[party.network],
                "Plan": party.plan_name,
            }
        case BillerCounterparty():
            return {
                "From": owner_name,
                "To": party.biller_name,
                "Plan": party.plan_name,
                _CUSTOMER_REF_LABELS[party.category]: party.customer_ref,
                "Customer": party.customer_name,
            }


def _group_digits(digits: str) -> str:
    return re.sub(r"(\d{4})(?=\d)", r"\1 ", digits)
