"""The rules of the fault run. Each check yields a description of every violation."""

from collections import Counter
from collections.abc import Callable, Iterable, Iterator

from fault_run.balances import calculate_expected_accounts, calculate_expected_balances
from fault_run.provider.orders import Behaviour
from fault_run.records import Records
from kaadi.db.models.transactions import TransactionStatus, TransactionType
from kaadi.payment_types import EXTERNAL_TYPES, PAYOUT_TYPES
from kaadi.payments.settlement import REFUNDED_STATUSES
from kaadi.transactions.receipt_numbers import format_receipt_number


def check_accounts(records: Records) -> Iterator[str]:
    for account, expected_kobo in calculate_expected_accounts(records).items():
        balance_kobo = records.server.balances_by_account[account]
        if balance_kobo != expected_kobo:
            yield f"Account {account} holds {balance_kobo} kobo, expected {expected_kobo}"


def check_balances(records: Records) -> Iterator[str]:
    yield from records.server.ledger_discrepancies
    for phone, expected_kobo in calculate_expected_balances(records).items():
        balance_kobo = records.server.balances_by_phone[phone]
        if balance_kobo != expected_kobo:
            yield f"The balance of {phone} is {balance_kobo} kobo, expected {expected_kobo}"


def check_debts(records: Records) -> Iterator[str]:
    yield from records.server.network_discrepancies


def check_orders_are_unique(records: Records) -> Iterator[str]:
    for transaction_id, count in Counter(order.transaction_id for order in records.orders).items():
        if count > 1:
            yield f"The provider received transaction {transaction_id} {count} times"


def check_orders_were_requested(records: Records) -> Iterator[str]:
    requested_orders = {
        (transaction_id, payment.instruction.amount_kobo, payment.instruction.destination)
        for transaction_id, payment in records.accepted_payments_by_id.items()
    }
    for order in records.orders:
        if (order.transaction_id, order.amount_kobo, order.destination) not in requested_orders:
            yield f"No client has a receipt that matches order {order.transaction_id}"


def check_cards_are_used_once(records: Records) -> Iterator[str]:
    payments = records.accepted_payments_by_id.values()
    card_pins = Counter(pin for payment in payments for pin in payment.instruction.card_pins)
    for count in card_pins.values():
        if count > 1:
            yield f"One card paid for {count} transactions"


def check_free_resends(records: Records) -> Iterator[str]:
    stored_by_id = records.server.transactions_by_id
    failed_ids = {row.id for row in stored_by_id.values() if row.status is TransactionStatus.FAILED}
    refunded_ids = {row.id for row in stored_by_id.values() if row.status in REFUNDED_STATUSES}
    resend_counts = Counter(
        payment.instruction.failed_deposit_id
        for transaction_id, payment in records.accepted_payments_by_id.items()
        if payment.instruction.failed_deposit_id and transaction_id not in refunded_ids
    )
    for deposit_id, count in resend_counts.items():
        if deposit_id not in failed_ids:
            yield f"Deposit {deposit_id} was resent without having failed"
        if count > 1:
            yield f"Deposit {deposit_id} has {count} free resends that are not reversed"


def check_deliveries_are_not_refunded(records: Records) -> Iterator[str]:
    for transaction in records.server.transactions_by_id.values():
        if transaction.status in REFUNDED_STATUSES and transaction.id in records.delivered_ids:
            yield f"Transaction {transaction.id} was delivered and refunded"


def check_successes_were_delivered(records: Records) -> Iterator[str]:
    tokens_by_id = {order.transaction_id: order.token for order in records.orders}
    for transaction in records.server.transactions_by_id.values():
        payment = records.accepted_payments_by_id.get(transaction.id)
        if payment is None or transaction.status is not TransactionStatus.SUCCESSFUL:
            continue
        if payment.type in EXTERNAL_TYPES and transaction.id not in records.delivered_ids:
            yield f"Transaction {transaction.id} is successful but was not delivered"
        elif (
            payment.type is TransactionType.BILL
            and transaction.token != tokens_by_id[transaction.id]
        ):
            yield f"Transaction {transaction.id} does not have the provider's token"


def check_receipts(records: Records) -> Iterator[str]:
    reversed_ids = {
        order.transaction_id
        for order in records.orders
        if order.behaviour is Behaviour.LATE_REVERSAL
    }
    for outcome in records.outcomes:
        for receipt in outcome.receipts:
            stored = records.server.transactions_by_id.get(receipt.id)
            may_change = receipt.status is TransactionStatus.PENDING or receipt.id in reversed_ids
            if stored is None or stored.reference != outcome.payment.reference:
                yield f"Transaction {receipt.id} was acknowledged but is not stored"
            elif stored.status is not receipt.status and not may_change:
                yield f"Transaction {receipt.id} was {receipt.status} and is now {stored.status}"


def check_refusals(records: Records) -> Iterator[str]:
    stored_references = {row.reference for row in records.server.transactions_by_id.values()}
    for outcome in records.outcomes:
        if not outcome.receipts and outcome.payment.reference in stored_references:
            yield f"Reference {outcome.payment.reference} is stored despite {outcome.results}"


def check_unresolved_transactions(records: Records) -> Iterator[str]:
    """Only a purchase that the provider has no record of may be left to the operator."""
    received_ids = {order.transaction_id for order in records.orders}
    for transaction in records.unresolved_transactions:
        payment = records.accepted_payments_by_id.get(transaction.id)
        receipt_number = format_receipt_number(transaction.sequence_number)
        if transaction.id in received_ids or (payment and payment.type in PAYOUT_TYPES):
            yield f"Transaction {transaction.id} was not settled by a re-query"
        elif receipt_number not in records.server.unresolved_listing:
            yield f"Transaction {transaction.id} is not listed for the operator"
        elif receipt_number not in records.server.email_text:
            yield f"Transaction {transaction.id} was not emailed to the operator"


def check_unsent_orders_are_refunded(records: Records) -> Iterator[str]:
    for transaction in records.unsent_transactions:
        if transaction.status not in REFUNDED_STATUSES:
            yield f"Transaction {transaction.id} was never sent and is {transaction.status}"


CHECKS_BY_RULE: dict[str, Callable[[Records], Iterable[str]]] = {
    "The ledger's accounts match the provider's record": check_accounts,
    "No kobo is lost or created": check_balances,
    "Debts equal sales less voids and remittances": check_debts,
    "No order is sent twice": check_orders_are_unique,
    "Every order has the requested amount and destination": check_orders_were_requested,
    "No card is used twice": check_cards_are_used_once,
    "Only a failed deposit is resent free, and only once": check_free_resends,
    "No payment is both delivered and refunded": check_deliveries_are_not_refunded,
    "Every successful payment was delivered": check_successes_were_delivered,
    "Every receipt stays true": check_receipts,
    "No refused payment is stored": check_refusals,
    "Every transaction is final or reported to the operator": check_unresolved_transactions,
    "Every order that never connected is refunded": check_unsent_orders_are_refunded,
}


def find_violations(records: Records) -> dict[str, list[str]]:
    return {rule: list(check(records)) for rule, check in CHECKS_BY_RULE.items()}
