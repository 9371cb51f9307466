"""Each kind of payment, as a transaction type and a way to resolve its recipient."""

from functools import partial
from uuid import UUID

from kaadi.db.models.transactions import TransactionType
from kaadi.payments import recipients
from kaadi.payments.pipeline import execute_payment
from kaadi.payments.schemas import (
    AirtimeRequest,
    BillRequest,
    DataRequest,
    DepositRequest,
    TransferRequest,
)
from kaadi.payments.wallet_transfers import transfer_to_wallet
from kaadi.transactions.schemas import TransactionResponse


def deposit_card(user_id: UUID, request: DepositRequest) -> TransactionResponse:
    resolve_recipient = partial(recipients.resolve_bank_recipient, request)
    return execute_payment(user_id, request, TransactionType.CARD_DEPOSIT, resolve_recipient)


def transfer_money(user_id: UUID, request: TransferRequest) -> TransactionResponse:
    if request.recipient.kind == "wallet":
        return transfer_to_wallet(user_id, request.recipient.phone, request)
    resolve_recipient = partial(recipients.resolve_bank_recipient, request.recipient)
    return execute_payment(user_id, request, TransactionType.TRANSFER_BANK, resolve_recipient)


def buy_airtime(user_id: UUID, request: AirtimeRequest) -> TransactionResponse:
    resolve_recipient = partial(recipients.resolve_airtime_recipient, request)
    return execute_payment(user_id, request, TransactionType.AIRTIME, resolve_recipient)


def buy_data(user_id: UUID, request: DataRequest) -> TransactionResponse:
    resolve_recipient = partial(recipients.resolve_data_recipient, request)
    return execute_payment(user_id, request, TransactionType.DATA, resolve_recipient)


def pay_bill(user_id: UUID, request: BillRequest) -> TransactionResponse:
    resolve_recipient = partial(recipients.resolve_bill_recipient, request)
    return execute_payment(user_id, request, TransactionType.BILL, resolve_recipient)
