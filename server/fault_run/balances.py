"""Calculates each balance from the clients' receipts and the provider's record."""

from collections.abc import Iterator

from fault_run.provider.orders import ORDER_FEE_KOBO, VEND_COMMISSION_KOBO
from fault_run.records import Records
from fault_run.workload import OPENING_BALANCE_KOBO, Payment
from kaadi.db.models.ledger import AccountKind
from kaadi.db.models.transactions import TransactionType
from kaadi.payment_types import PAYOUT_TYPES


def calculate_expected_balances(records: Records) -> dict[str, int]:
    """Use no amount that the server stored. Money of an unresolved payment stays withheld."""
    spent_ids = records.delivered_ids | {row.id for row in records.unresolved_transactions}
    balances_by_phone = dict.fromkeys(records.server.balances_by_phone, OPENING_BALANCE_KOBO)
    for transaction_id, payment in records.accepted_payments_by_id.items():
        for phone, change_kobo in _list_changes(payment, is_spent=transaction_id in spent_ids):
            balances_by_phone[phone] += change_kobo
    return balances_by_phone


def calculate_expected_accounts(records: Records) -> dict[AccountKind, int]:
    """Return the accounts that provider payments change, without any amount from the server."""
    payments = records.accepted_payments_by_id
    pending_ids = {row.id for row in records.unresolved_transactions} - records.delivered_ids
    pending = [payments[key] for key in pending_ids & payments.keys()]
    delivered = [payments[key] for key in records.delivered_ids & payments.keys()]
    delivered_kobo = sum(payment.instruction.amount_kobo for payment in delivered)
    pending_kobo = sum(payment.instruction.amount_kobo for payment in pending)
    charged_kobo = sum(payment.total_kobo for payment in delivered + pending)
    provider_fee_kobo = ORDER_FEE_KOBO * len(delivered)
    vend_count = sum(payment.type not in PAYOUT_TYPES for payment in delivered)
    commission_kobo = VEND_COMMISSION_KOBO * vend_count
    return {
        AccountKind.PROVIDER_FLOAT: commission_kobo - provider_fee_kobo - delivered_kobo,
        AccountKind.PROVIDER_PENDING: pending_kobo,
        AccountKind.FEE_INCOME: charged_kobo - delivered_kobo - pending_kobo,
        AccountKind.PROVIDER_COMMISSION: commission_kobo,
        AccountKind.PROVIDER_FEES: provider_fee_kobo,
        AccountKind.ADJUSTMENTS: 0,
    }


def _list_changes(payment: Payment, is_spent: bool) -> Iterator[tuple[str, int]]:
    amount_kobo = payment.instruction.amount_kobo
    if payment.type in (TransactionType.CARD_FUND, TransactionType.CARD_DEPOSIT):
        yield payment.payer.phone, amount_kobo
    if payment.type is TransactionType.TRANSFER_WALLET:
        yield payment.payer.phone, -amount_kobo
        yield str(payment.instruction.destination), amount_kobo
    if is_spent:
        yield payment.payer.phone, -payment.total_kobo
