"""Debts and credit limits, and what they and suspension allow an agent to sell."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Connection, SQLColumnExpression, bindparam, case, func, select

from kaadi.agents.debt_schemas import DebtResponse
from kaadi.alerts.recording import record_alert
from kaadi.clock import get_lagos_today
from kaadi.db.models.ledger import Debt
from kaadi.db.models.users import Role, User
from kaadi.db.models.wallets import Wallet, WalletStatus
from kaadi.errors import ApiError, ErrorCode, SalesBlock
from kaadi.ledger.accounts import sum_kobo
from kaadi.money import KOBO_PER_NAIRA, format_naira
from kaadi.wallets.pin_reset_cap import IS_SALE, read_remaining_cap

DEFAULT_AGENT_LIMIT_KOBO = 200_000 * KOBO_PER_NAIRA
DEFAULT_SUPER_AGENT_LIMIT_KOBO = 5_000_000 * KOBO_PER_NAIRA
LIMIT_ALERT_PERCENT = 80

_default_limit_kobo = case(
    (User.role == Role.SUPER_AGENT, DEFAULT_SUPER_AGENT_LIMIT_KOBO), else_=DEFAULT_AGENT_LIMIT_KOBO
)
# Each agent's debt to the current super agent, and each super agent's debt to the operator.
SELECT_DEBTORS = select(
    User.id,
    User.full_name,
    User.phone,
    User.super_agent_id,
    User.is_suspended,
    User.sold_without_pin_kobo,
    User.pin_reset_at,
    Debt.id.label("debt_id"),
    func.coalesce(Debt.balance_kobo, 0).label("debt_kobo"),
    func.coalesce(User.credit_limit_kobo, _default_limit_kobo).label("credit_limit_kobo"),
).outerjoin(
    Debt,
    (Debt.debtor_id == User.id)
    & (Debt.super_agent_id == func.coalesce(User.super_agent_id, User.id)),
)

_agent = SELECT_DEBTORS.subquery("agent")
_super_agent = SELECT_DEBTORS.subquery("super_agent")
_unused_credit_kobo = func.least(
    _agent.c.credit_limit_kobo - _agent.c.debt_kobo,
    _super_agent.c.credit_limit_kobo - _super_agent.c.debt_kobo,
)
SELLERS = (
    select(
        _agent.c.id.label("agent_id"),
        _agent.c.debt_id,
        _agent.c.debt_kobo,
        _agent.c.credit_limit_kobo,
        _agent.c.is_suspended,
        _agent.c.sold_without_pin_kobo,
        _agent.c.pin_reset_at,
        _agent.c.super_agent_id,
        _super_agent.c.full_name.label("super_agent_name"),
        _super_agent.c.phone.label("super_agent_phone"),
        _super_agent.c.debt_id.label("group_debt_id"),
        _super_agent.c.debt_kobo.label("group_debt_kobo"),
        _super_agent.c.credit_limit_kobo.label("group_credit_limit_kobo"),
        (Wallet.status == WalletStatus.FROZEN).label("is_group_frozen"),
        func.greatest(_unused_credit_kobo, 0).label("available_kobo"),
    )
    .join_from(_agent, _super_agent, _super_agent.c.id == _agent.c.super_agent_id)
    .join(Wallet, Wallet.user_id == _super_agent.c.id)
    .subquery("sellers")
)
_SELECT_SELLER = select(SELLERS).where(SELLERS.c.agent_id == bindparam("agent_id"))
_SELECT_DEBTOR = SELECT_DEBTORS.where(User.id == bindparam("user_id"))


@dataclass(frozen=True)
class Seller:
    """A row of SELLERS: the credit of an agent and of the group."""

    agent_id: UUID
    debt_id: UUID | None
    debt_kobo: int
    credit_limit_kobo: int
    is_suspended: bool
    sold_without_pin_kobo: int
    pin_reset_at: datetime | None
    super_agent_id: UUID
    super_agent_name: str
    super_agent_phone: str
    group_debt_id: UUID | None
    group_debt_kobo: int
    group_credit_limit_kobo: int
    is_group_frozen: bool
    available_kobo: int


def read_seller(connection: Connection, agent_id: UUID) -> Seller:
    row = connection.execute(_SELECT_SELLER, {"agent_id": agent_id}).first()
    if row is None:
        raise ApiError(ErrorCode.FORBIDDEN, f"role must be {Role.AGENT}")
    return Seller(**row._asdict())


def read_agent_debt(connection: Connection, seller: Seller) -> DebtResponse:
    available_kobo = seller.available_kobo
    cap_kobo = read_remaining_cap(connection, seller.agent_id, seller.pin_reset_at, IS_SALE)
    return DebtResponse(
        balance_kobo=seller.debt_kobo,
        credit_limit_kobo=seller.credit_limit_kobo,
        available_kobo=available_kobo if cap_kobo is None else min(available_kobo, cap_kobo),
    )


def read_super_agent_debt(connection: Connection, super_agent_id: UUID) -> DebtResponse:
    debtor = connection.execute(_SELECT_DEBTOR, {"user_id": super_agent_id}).one()
    return DebtResponse(
        balance_kobo=debtor.debt_kobo,
        credit_limit_kobo=debtor.credit_limit_kobo,
        available_kobo=max(debtor.credit_limit_kobo - debtor.debt_kobo, 0),
    )


def sum_agent_debts(super_agent_id: UUID | SQLColumnExpression[UUID]) -> ColumnElement[int]:
    """One agent's overpayment does not reduce what the others owe."""
    is_agent_debt = (Debt.super_agent_id == super_agent_id) & (Debt.debtor_id != super_agent_id)
    return (
        select(sum_kobo(Debt.balance_kobo))
        .where(is_agent_debt, Debt.balance_kobo > 0)
        .correlate_except(Debt)
        .label("agents_debt_kobo")
    )


def find_sales_block(seller: Seller, value_kobo: int) -> SalesBlock | None:
    """Return why `seller` cannot sell a card of `value_kobo`, if there is a reason."""
    if seller.is_suspended:
        return SalesBlock.SUSPENDED
    if seller.is_group_frozen:
        return SalesBlock.GROUP_FROZEN
    if seller.debt_kobo + value_kobo > seller.credit_limit_kobo:
        return SalesBlock.CREDIT_LIMIT
    if seller.group_debt_kobo + value_kobo > seller.group_credit_limit_kobo:
        return SalesBlock.GROUP_CREDIT_LIMIT
    return None


def check_sale_not_blocked(seller: Seller, value_kobo: int) -> None:
    block = find_sales_block(seller, value_kobo)
    if block is None:
        return
    if block in (SalesBlock.SUSPENDED, SalesBlock.GROUP_FROZEN):
        message = f"Sales are suspended: {block}"
        raise ApiError(ErrorCode.SALES_SUSPENDED, message, sales_block=block)
    raise ApiError(
        ErrorCode.CREDIT_LIMIT_EXCEEDED,
        f"{value_kobo} kobo exceeds the remaining credit of {seller.available_kobo} kobo",
        sales_block=block,
        remaining_kobo=seller.available_kobo,
    )


def alert_if_near_limit(connection: Connection, seller: Seller, sold_kobo: int) -> None:
    """Alert once per day on which the group sells above LIMIT_ALERT_PERCENT of its limit."""
    debt_kobo = seller.group_debt_kobo + sold_kobo
    if debt_kobo * 100 > seller.group_credit_limit_kobo * LIMIT_ALERT_PERCENT:
        record_alert(
            connection,
            f"credit_limit:{seller.super_agent_id}:{get_lagos_today()}",
            f"Super agent {seller.super_agent_name} ({seller.super_agent_phone}) owes "
            f"{format_naira(debt_kobo)}, which is over {LIMIT_ALERT_PERCENT}% of the credit limit "
            f"of {format_naira(seller.group_credit_limit_kobo)}. The group's sales stop at the "
            "limit. Collect a payment and run 'debts record-payment', or run 'debts set-limit'.",
        )
