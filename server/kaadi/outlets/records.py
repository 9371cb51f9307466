"""Saves an agent's outlet, and lists the outlets that can sell now."""

from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, bindparam, case, func, or_, select, true, tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import aliased

from kaadi.accounts.cooldowns import PIN_RESET_COOLDOWN
from kaadi.accounts.locking import lock_account
from kaadi.agents.credit import SELLERS
from kaadi.agents.membership import check_active_role
from kaadi.api.pagination import decode_cursor, encode_cursor
from kaadi.clock import get_current_time
from kaadi.db.models.agents import Outlet
from kaadi.db.models.cards import StockHolding
from kaadi.db.models.users import Role, User
from kaadi.db.models.wallets import Wallet, WalletStatus
from kaadi.db.text_search import match_search
from kaadi.idempotency import claim_reference
from kaadi.outlets.schemas import (
    ListedOutlet,
    OutletPage,
    OutletQuery,
    OutletRequest,
    OutletResponse,
)
from kaadi.runtime import begin_transaction, open_connection
from kaadi.wallets.pin_reset_cap import IS_SALE, select_remaining_cap

_CURSOR_ADAPTER = TypeAdapter(UUID)

# NULL, which LEAST ignores, unless the cap is in force.
_remaining_cap_kobo = case(
    (
        SELLERS.c.pin_reset_at > bindparam("cap_cutoff"),
        select_remaining_cap(SELLERS.c.agent_id, SELLERS.c.pin_reset_at, IS_SALE).scalar_subquery(),
    )
)
_sellable_kobo = func.least(SELLERS.c.available_kobo, _remaining_cap_kobo).label("sellable_kobo")
# The limit makes PostgreSQL plan this subquery apart; planning one join of all the tables is slow.
_seller = (
    select(SELLERS, _sellable_kobo)
    .where(SELLERS.c.agent_id == Outlet.agent_id)
    .limit(1)
    .lateral("seller")
)
_sellable_denominations = (
    select(StockHolding.denomination_kobo)
    .distinct()
    .where(
        StockHolding.holder_id == Outlet.agent_id,
        StockHolding.denomination_kobo <= _seller.c.sellable_kobo,
    )
    .order_by(StockHolding.denomination_kobo)
    .correlate_except(StockHolding)
)
_SELECT_LISTED_OUTLETS = (
    select(
        Outlet.id,
        Outlet.name,
        Outlet.town,
        Outlet.address,
        User.phone,
        func.array(_sellable_denominations.scalar_subquery()).label("denominations_kobo"),
    )
    .join(User, User.id == Outlet.agent_id)
    .join(Wallet, Wallet.user_id == Outlet.agent_id)
    .join(_seller, true())
    .where(
        Outlet.state == bindparam("state"),
        Outlet.is_listed,
        Wallet.status == WalletStatus.ACTIVE,
        or_(User.pin_locked_until.is_(None), User.pin_locked_until <= bindparam("now")),
        ~_seller.c.is_suspended,
        ~_seller.c.is_group_frozen,
        _sellable_denominations.exists(),
    )
    .order_by(Outlet.town, Outlet.name, Outlet.id)
)


def find_own_outlet(agent_id: UUID) -> OutletResponse | None:
    with open_connection() as connection:
        row = connection.execute(select(Outlet).where(Outlet.agent_id == agent_id)).first()
    return OutletResponse(**row._asdict()) if row else None


def save_outlet(agent_id: UUID, request: OutletRequest) -> OutletResponse:
    values = request.model_dump(by_alias=False, exclude={"reference"})
    with begin_transaction() as connection:
        agent = lock_account(connection, agent_id)
        if claim_reference(connection, agent_id, request):
            check_active_role(agent, Role.AGENT)
            connection.execute(
                insert(Outlet)
                .values(agent_id=agent_id, **values)
                .on_conflict_do_update(index_elements=[Outlet.agent_id], set_=values)
            )
    return OutletResponse(**values)


def list_outlets(query: OutletQuery) -> OutletPage:
    statement = _SELECT_LISTED_OUTLETS.limit(query.limit + 1)
    if query.search:
        statement = statement.where(match_search(Outlet.search_text, query.search))
    if query.cursor is not None:
        statement = statement.where(_match_after_cursor(query.cursor))
    now = get_current_time()
    parameters = {"state": query.state, "now": now, "cap_cutoff": now - PIN_RESET_COOLDOWN}
    with open_connection() as connection:
        rows = connection.execute(statement, parameters).all()
    items = [ListedOutlet(**row._asdict()) for row in rows[: query.limit]]
    next_cursor = encode_cursor(_CURSOR_ADAPTER, items[-1].id) if len(rows) > query.limit else None
    return OutletPage(items=items, next_cursor=next_cursor)


def _match_after_cursor(cursor: str) -> ColumnElement[bool]:
    last_outlet = aliased(Outlet)
    last_keys = select(last_outlet.town, last_outlet.name, last_outlet.id).where(
        last_outlet.id == decode_cursor(_CURSOR_ADAPTER, cursor)
    )
    return tuple_(Outlet.town, Outlet.name, Outlet.id) > last_keys.scalar_subquery()
