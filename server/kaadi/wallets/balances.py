"""Reads a wallet, and keeps its total of the current day's outflow."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import Connection, RowMapping, bindparam, case, func, select, update

from kaadi.clock import get_current_time, to_lagos_date
from kaadi.db.models.users import User
from kaadi.db.models.wallets import Wallet
from kaadi.wallets.limits import calculate_remaining_daily_limit
from kaadi.wallets.pin_reset_cap import IS_OUTFLOW, read_remaining_cap
from kaadi.wallets.schemas import WalletResponse

WALLET_COLUMNS = (
    User.pin_reset_at,
    Wallet.user_id,
    Wallet.balance_kobo,
    Wallet.status,
    Wallet.outflow_kobo,
    Wallet.outflow_date,
    Wallet.version,
)

_SELECT_WALLET = (
    select(*WALLET_COLUMNS).join_from(Wallet, User).where(Wallet.user_id == bindparam("owner_id"))
)
_OUTFLOW_TODAY_KOBO = case(
    (Wallet.outflow_date >= bindparam("today"), Wallet.outflow_kobo), else_=0
)
_payer_wallet = (
    update(Wallet)
    .where(Wallet.user_id == bindparam("payer_id"), User.id == Wallet.user_id)
    .values(
        outflow_kobo=_OUTFLOW_TODAY_KOBO + bindparam("amount_kobo"),
        # A server whose clock is behind at midnight must not move the date back.
        outflow_date=func.greatest(Wallet.outflow_date, bindparam("today")),
        version=Wallet.version + 1,
        updated_at=bindparam("now"),
    )
    .returning(*WALLET_COLUMNS)
    .cte()
)
_ADD_OUTFLOW = select(_payer_wallet).union_all(_SELECT_WALLET)


def read_wallet(connection: Connection, user_id: UUID) -> WalletResponse:
    row = connection.execute(_SELECT_WALLET, {"owner_id": user_id}).mappings().one()
    return _build_wallet_response(connection, row)


def add_outflow(
    connection: Connection, amount_kobo: int, payer_id: UUID, payee_id: UUID | None = None
) -> dict[UUID, WalletResponse]:
    """Count a payment toward the payer's limit for today. Return each party's wallet by user ID."""
    now = get_current_time()
    parameters = {
        "payer_id": payer_id,
        "owner_id": payee_id,
        "amount_kobo": amount_kobo,
        "now": now,
        "today": to_lagos_date(now),
    }
    rows = connection.execute(_ADD_OUTFLOW, parameters).mappings().all()
    return {row["user_id"]: _build_wallet_response(connection, row) for row in rows}


def remove_outflow(
    connection: Connection, payer_id: UUID, amount_kobo: int, paid_at: datetime
) -> None:
    """Undo `add_outflow`, unless the stored total is that of a later day."""
    connection.execute(
        update(Wallet)
        .where(Wallet.user_id == payer_id, Wallet.outflow_date == to_lagos_date(paid_at))
        .values(
            outflow_kobo=Wallet.outflow_kobo - amount_kobo,
            version=Wallet.version + 1,
            updated_at=get_current_time(),
        )
    )


def _build_wallet_response(connection: Connection, row: RowMapping) -> WalletResponse:
    """Convert a row that has WALLET_COLUMNS."""
    remaining_kobo = calculate_remaining_daily_limit(row["outflow_kobo"], row["outflow_date"])
    cap_kobo = read_remaining_cap(connection, row["user_id"], row["pin_reset_at"], IS_OUTFLOW)
    if cap_kobo is not None:
        remaining_kobo = min(remaining_kobo, cap_kobo)
    return WalletResponse(
        balance_kobo=row["balance_kobo"],
        status=row["status"],
        remaining_daily_limit_kobo=remaining_kobo,
        version=row["version"],
    )
