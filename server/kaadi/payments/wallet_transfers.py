"""Transfers between two Kaadi wallets, which need no payment provider."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import replace
from uuid import UUID, uuid4

from sqlalchemy import Connection

from kaadi.accounts.locking import Account, find_account_by_phone, lock_transfer_accounts
from kaadi.auth.name_lookups import require_recipient
from kaadi.auth.transaction_pin import is_pin_accepted, verify_transaction_pin
from kaadi.beneficiaries.records import save_beneficiary
from kaadi.db.models.transactions import TransactionType
from kaadi.db.models.wallets import Direction
from kaadi.idempotency import claim_reference
from kaadi.payments.debits import build_wallet_debit, check_payment_allowed
from kaadi.payments.pipeline import read_stored_payment
from kaadi.payments.schemas import PaymentResponse, TransferRequest
from kaadi.runtime import begin_transaction, open_connection
from kaadi.transactions.counterparties import WalletCounterparty
from kaadi.transactions.posting import NewTransaction, emit_account_update, post_transactions


def transfer_to_wallet(
    sender_id: UUID, recipient_phone: str, request: TransferRequest
) -> PaymentResponse:
    with _begin_transfer(sender_id, recipient_phone, request) as (connection, sender, recipient):
        if not claim_reference(connection, sender_id, request):
            return read_stored_payment(connection, sender_id, request.reference)
        recipient = require_recipient(sender_id, recipient)
        recipient_details = _build_counterparty(recipient)

        credit_id = uuid4()
        new_debit = replace(
            build_wallet_debit(request, TransactionType.TRANSFER_WALLET, recipient_details),
            narration=request.narration,
            linked_transaction_id=credit_id,
        )
        check_payment_allowed(connection, sender, new_debit)
        new_credit = NewTransaction(
            id=credit_id,
            type=TransactionType.TRANSFER_WALLET,
            direction=Direction.CREDIT,
            amount_kobo=request.amount_kobo,
            counterparty=_build_counterparty(sender),
            narration=request.narration,
            linked_transaction_id=new_debit.id,
        )
        debit, credit = post_transactions(
            connection, [(sender, new_debit), (recipient, new_credit)]
        )
        save_beneficiary(connection, sender_id, recipient_details)
    emit_account_update(debit)
    emit_account_update(credit)
    return PaymentResponse.from_transaction(debit.transaction, debit.wallet)


def resolve_wallet_recipient(sender_id: UUID, recipient_phone: str) -> WalletCounterparty:
    with open_connection() as connection:
        recipient = find_account_by_phone(connection, recipient_phone)
    return _build_counterparty(require_recipient(sender_id, recipient))


@contextmanager
def _begin_transfer(
    sender_id: UUID, recipient_phone: str, request: TransferRequest
) -> Iterator[tuple[Connection, Account, Account | None]]:
    """Verify the PIN, and yield a database transaction with both accounts locked.

    Only an attempt that changes the failure count needs a separate transaction before it.
    """
    with begin_transaction() as connection:
        sender, recipient = lock_transfer_accounts(connection, sender_id, recipient_phone)
        if is_pin_accepted(sender, request.transaction_pin):
            yield connection, sender, recipient
            return
    verify_transaction_pin(sender_id, request.transaction_pin, request.reference)
    with begin_transaction() as connection:
        yield connection, *lock_transfer_accounts(connection, sender_id, recipient_phone)


def _build_counterparty(account: Account) -> WalletCounterparty:
    return WalletCounterparty.model_validate(account, from_attributes=True)
