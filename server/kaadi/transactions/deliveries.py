"""Posts what the provider takes from the float for a payment, and what a reversal returns."""

from sqlalchemy import ColumnElement, Connection, exists, select

from kaadi.alerts.recording import record_alert
from kaadi.db.models.ledger import AccountKind, LedgerEvent, LedgerPosting
from kaadi.db.models.transactions import Transaction
from kaadi.ledger.journal import Entry, build_credit, build_debit, post_entries, reverse_entries
from kaadi.transactions.schemas import TransactionResponse


def _has_posting(event: LedgerEvent) -> ColumnElement[bool]:
    return exists().where(LedgerPosting.source_id == Transaction.id, LedgerPosting.event == event)


_WAS_LOSS_POSTED = _has_posting(LedgerEvent.SUCCESS_AFTER_REFUND)
# The payment was both refunded and delivered, and the provider has not reversed it.
IS_LOSS = _WAS_LOSS_POSTED & ~_has_posting(LedgerEvent.LOSS_REVERSAL)
HAS_FAILURE_FEE = _has_posting(LedgerEvent.FAILURE_FEE)
_IS_DELIVERY_POSTED = IS_LOSS | (
    _has_posting(LedgerEvent.PROVIDER_SUCCESS) & ~_has_posting(LedgerEvent.PROVIDER_REVERSAL)
)


def is_delivery_posted(connection: Connection, payment: TransactionResponse) -> bool:
    """False for a success under release 1.0.0, whose charges the opening float already reflects."""
    return _matches_condition(connection, payment, _IS_DELIVERY_POSTED)


def post_delivery(connection: Connection, payment: TransactionResponse) -> None:
    entries = _build_delivery_entries(payment, AccountKind.PROVIDER_PENDING)
    post_entries(connection, LedgerEvent.PROVIDER_SUCCESS, entries, payment.id)


def reverse_delivery(connection: Connection, payment: TransactionResponse) -> None:
    entries = _build_delivery_entries(payment, AccountKind.PROVIDER_PENDING)
    reverse_entries(connection, LedgerEvent.PROVIDER_REVERSAL, entries, payment.id)


def post_late_charges(
    connection: Connection, previous: TransactionResponse, payment: TransactionResponse
) -> None:
    """Post the fee and commission that `payment` has and its earlier state `previous` lacks."""
    fee_kobo = (payment.provider_fee_kobo or 0) - (previous.provider_fee_kobo or 0)
    commission_kobo = (payment.provider_commission_kobo or 0) - (
        previous.provider_commission_kobo or 0
    )
    if fee_kobo or commission_kobo:
        # No source_id, because the fee and the commission can arrive in separate responses.
        entries = _build_float_entries(0, fee_kobo, commission_kobo)
        post_entries(connection, LedgerEvent.LATE_CHARGE, entries, memo=payment.receipt_number)


def is_failure_fee_posted(connection: Connection, payment: TransactionResponse) -> bool:
    return _matches_condition(connection, payment, HAS_FAILURE_FEE)


def post_failure_fee_once(connection: Connection, refunded: TransactionResponse) -> None:
    if refunded.provider_fee_kobo and not is_failure_fee_posted(connection, refunded):
        entries = _build_float_entries(0, refunded.provider_fee_kobo, 0)
        post_entries(connection, LedgerEvent.FAILURE_FEE, entries, refunded.id)


def post_loss_once(connection: Connection, refunded: TransactionResponse) -> None:
    if _matches_condition(connection, refunded, _WAS_LOSS_POSTED):
        return
    entries = _build_loss_entries(connection, refunded)
    post_entries(connection, LedgerEvent.SUCCESS_AFTER_REFUND, entries, refunded.id)
    record_alert(
        connection,
        f"success_after_refund:{refunded.id}",
        f"The provider reports success for {refunded.receipt_number} "
        f"({refunded.amount_kobo} kobo), which was already refunded. The loss is posted; "
        "recover the amount from the payer.",
    )


def reverse_any_loss(connection: Connection, refunded: TransactionResponse) -> None:
    if not _matches_condition(connection, refunded, IS_LOSS):
        return
    entries = _build_loss_entries(connection, refunded)
    reverse_entries(connection, LedgerEvent.LOSS_REVERSAL, entries, refunded.id)
    record_alert(
        connection,
        f"loss_reversed:{refunded.id}",
        f"The provider has reversed {refunded.receipt_number} ({refunded.amount_kobo} kobo), "
        "so its refund is no longer a loss. Return any money that was recovered from the payer.",
    )


def _matches_condition(
    connection: Connection, payment: TransactionResponse, condition: ColumnElement[bool]
) -> bool:
    statement = select(Transaction.id).where(Transaction.id == payment.id, condition)
    return connection.scalar(statement) is not None


def _build_loss_entries(connection: Connection, refunded: TransactionResponse) -> list[Entry]:
    """The provider charges its fee once, so a fee that the failure posted is left out."""
    if is_failure_fee_posted(connection, refunded):
        refunded = refunded.model_copy(update={"provider_fee_kobo": 0})
    return _build_delivery_entries(refunded, AccountKind.ADJUSTMENTS)


def _build_delivery_entries(payment: TransactionResponse, source: AccountKind) -> list[Entry]:
    float_entries = _build_float_entries(
        payment.amount_kobo, payment.provider_fee_kobo or 0, payment.provider_commission_kobo or 0
    )
    return [build_debit(source, payment.amount_kobo), *float_entries]


def _build_float_entries(amount_kobo: int, fee_kobo: int, commission_kobo: int) -> list[Entry]:
    """The provider takes the amount and its fee from the float, and adds the commission."""
    return [
        build_debit(AccountKind.PROVIDER_FEES, fee_kobo),
        build_credit(AccountKind.PROVIDER_FLOAT, amount_kobo + fee_kobo - commission_kobo),
        build_credit(AccountKind.PROVIDER_COMMISSION, commission_kobo),
    ]
