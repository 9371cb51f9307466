"""Calculates each balance from the clients' receipts and the provider's record."""

from collections.abc import Iterator

from fault_run.records import Records
from fault_run.workload import OPENING_BALANCE_KOBO, Payment
from kaadi.db.models.transactions import TransactionType


def calculate_expected_balances(records: Records) -> dict[str, int]:
    """Use no amount that the server stored. Money of an unresolved payment stays withheld."""
    spent_ids = records.delivered_ids | {row.id for row in records.unresolved_transactions}
    balances_by_phone = dict.fromkeys(records.server.balances_by_phone, OPENING_BALANCE_KOBO)
    for transaction_id, payment in records.accepted_payments_by_id.items():
        for phone, change_kobo in _list_changes(payment, is_spent=transaction_id in spent_ids):
            balances_by_phone[phone] += change_kobo
    return balances_by_phone


def _list_changes(payment: Payment, is_spent: bool) -> Iterator[tuple[str, int]]:
    amount_kobo = payment.instruction.amount_kobo
    if payment.type in (TransactionType.CARD_FUND, TransactionType.CARD_DEPOSIT):
        yield payment.payer.phone, amount_kobo
    if payment.type is TransactionType.TRANSFER_WALLET:
        yield payment.payer.phone, -amount_kobo
        yield str(payment.instruction.destination), amount_kobo
    if is_spent:
        yield payment.payer.phone, -payment.total_kobo
