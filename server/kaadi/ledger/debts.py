"""Posts the events that change the debts of agents and super agents."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Connection
from sqlalchemy.dialects.postgresql import insert

from kaadi.db.models.ledger import AccountKind, Debt, LedgerEvent
from kaadi.ledger.journal import (
    Entry,
    build_credit,
    build_debit,
    post_entries,
    read_entries,
    reverse_entries,
)

# The update changes no value; it locks and returns the existing row.
_LOCK_DEBT = (
    insert(Debt)
    .on_conflict_do_update(
        index_elements=[Debt.debtor_id, Debt.super_agent_id],
        set_={"balance_kobo": Debt.balance_kobo},
    )
    .returning(Debt.id, Debt.balance_kobo)
)


@dataclass(frozen=True)
class LockedDebt:
    id: UUID
    account: AccountKind
    balance_kobo: int


def lock_debt(connection: Connection, debtor_id: UUID, super_agent_id: UUID) -> LockedDebt:
    """Lock a debt, which opens at 0. A super agent's own debt has equal IDs.

    To prevent deadlocks, lock an agent's debt before the super agent's.
    """
    parameters = {"debtor_id": debtor_id, "super_agent_id": super_agent_id}
    debt_id, balance_kobo = connection.execute(_LOCK_DEBT, parameters).one()
    is_super_agent = debtor_id == super_agent_id
    account = AccountKind.SUPER_AGENT_DEBT if is_super_agent else AccountKind.AGENT_DEBT
    return LockedDebt(debt_id, account, balance_kobo)


def post_sale(
    connection: Connection,
    agent_debt_id: UUID,
    super_agent_debt_id: UUID,
    value_kobo: int,
    sale_id: UUID,
) -> None:
    entries = [
        build_debit(AccountKind.AGENT_DEBT, value_kobo, debt_id=agent_debt_id),
        build_credit(AccountKind.AGENT_DEBT_CONTRA, value_kobo),
        build_debit(AccountKind.SUPER_AGENT_DEBT, value_kobo, debt_id=super_agent_debt_id),
        build_credit(AccountKind.CARD_LIABILITY, value_kobo),
    ]
    post_entries(connection, LedgerEvent.CARD_SALE, entries, sale_id)


def build_debtless_sale_entries(value_kobo: int) -> list[Entry]:
    """Return the entries of sold cards for which nobody owes, as in the opening posting."""
    return [
        build_debit(AccountKind.EQUITY, value_kobo),
        build_credit(AccountKind.CARD_LIABILITY, value_kobo),
    ]


def post_remittance(
    connection: Connection, debt: LockedDebt, amount_kobo: int, remittance_id: UUID
) -> None:
    entries = _build_reduction_entries(debt, amount_kobo, AccountKind.OPERATOR_BANK)
    post_entries(connection, LedgerEvent.REMITTANCE, entries, remittance_id)


def reverse_remittance(connection: Connection, remittance_id: UUID) -> None:
    entries = read_entries(connection, LedgerEvent.REMITTANCE, remittance_id)
    reverse_entries(connection, LedgerEvent.REMITTANCE_REVERSAL, entries, remittance_id)


def post_debt_correction(
    connection: Connection, debt: LockedDebt, reduction_kobo: int, reason: str
) -> None:
    """A negative `reduction_kobo` increases the debt."""
    entries = _build_reduction_entries(debt, reduction_kobo, AccountKind.ADJUSTMENTS)
    post_entries(connection, LedgerEvent.CORRECTION, entries, memo=reason)


def _build_reduction_entries(
    debt: LockedDebt, amount_kobo: int, operator_account: AccountKind
) -> list[Entry]:
    """Only a super agent's debt is owed to the operator, and so changes `operator_account`."""
    is_agent_debt = debt.account is AccountKind.AGENT_DEBT
    debited_account = AccountKind.AGENT_DEBT_CONTRA if is_agent_debt else operator_account
    return [
        build_debit(debited_account, amount_kobo),
        build_credit(debt.account, amount_kobo, debt_id=debt.id),
    ]
