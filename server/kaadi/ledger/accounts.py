"""The chart of accounts, and the balances that are summed from entries."""

from enum import StrEnum

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    Connection,
    Select,
    SQLColumnExpression,
    case,
    cast,
    func,
    select,
)

from kaadi.db.models.ledger import AccountKind, LedgerEntry
from kaadi.db.models.wallets import Direction


class AccountClass(StrEnum):
    ASSET = "asset"
    LIABILITY = "liability"
    INCOME = "income"
    EXPENSE = "expense"
    EQUITY = "equity"
    # Debts between agents and super agents, to which the operator is not a party.
    MEMORANDUM = "memorandum"


CLASS_BY_ACCOUNT = {
    AccountKind.PROVIDER_FLOAT: AccountClass.ASSET,
    AccountKind.OPERATOR_BANK: AccountClass.ASSET,
    AccountKind.SUPER_AGENT_DEBT: AccountClass.ASSET,
    AccountKind.WALLET: AccountClass.LIABILITY,
    AccountKind.CARD_LIABILITY: AccountClass.LIABILITY,
    AccountKind.PROVIDER_PENDING: AccountClass.LIABILITY,
    AccountKind.FEE_INCOME: AccountClass.INCOME,
    AccountKind.PROVIDER_COMMISSION: AccountClass.INCOME,
    AccountKind.PROVIDER_FEES: AccountClass.EXPENSE,
    AccountKind.ADJUSTMENTS: AccountClass.EXPENSE,
    AccountKind.EQUITY: AccountClass.EQUITY,
    AccountKind.AGENT_DEBT: AccountClass.MEMORANDUM,
    AccountKind.AGENT_DEBT_CONTRA: AccountClass.MEMORANDUM,
}
_CREDIT_BALANCE_CLASSES = (AccountClass.LIABILITY, AccountClass.INCOME, AccountClass.EQUITY)

NET_DEBIT_KOBO = case(
    (LedgerEntry.direction == Direction.DEBIT, LedgerEntry.amount_kobo),
    else_=-LedgerEntry.amount_kobo,
)


def list_accounts(account_class: AccountClass) -> list[AccountKind]:
    return [account for account in AccountKind if CLASS_BY_ACCOUNT[account] is account_class]


def get_debit_sign(account: AccountKind) -> int:
    """Return 1 if a debit increases the balance of `account`, and -1 if it decreases it."""
    return -1 if CLASS_BY_ACCOUNT[account] in _CREDIT_BALANCE_CLASSES else 1


def sum_kobo(amount_kobo: SQLColumnExpression[int]) -> ColumnElement[int]:
    """Return an integer sum that is 0 for no rows."""
    return cast(func.coalesce(func.sum(amount_kobo), 0), BigInteger)


def select_account_balance(account: AccountKind) -> Select[int]:
    balance_kobo = sum_kobo(NET_DEBIT_KOBO) * get_debit_sign(account)
    return select(balance_kobo).where(LedgerEntry.account == account)


def read_account_balance(connection: Connection, account: AccountKind) -> int:
    """Scan the ledger for the total of `account`. The caller must disable the timeouts."""
    return connection.execute(select_account_balance(account)).scalar_one()
