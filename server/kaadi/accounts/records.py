"""Inserts and updates accounts, and audits their owners' changes."""

from uuid import UUID

from sqlalchemy import Connection, bindparam, insert, update

from kaadi.clock import get_current_time, to_lagos_date
from kaadi.db.models.audit import AuditRecord
from kaadi.db.models.users import User
from kaadi.db.models.wallets import Wallet

_UPDATE_USER = update(User).where(User.id == bindparam("user_id"))


def create_account(connection: Connection, phone: str) -> UUID:
    """Insert a customer with no profile and an empty wallet, and return the user ID."""
    now = get_current_time()
    user_id = connection.execute(
        insert(User).values(phone=phone, created_at=now).returning(User.id)
    ).scalar_one()
    connection.execute(
        insert(Wallet).values(user_id=user_id, outflow_date=to_lagos_date(now), updated_at=now)
    )
    return user_id


def update_user(connection: Connection, user_id: UUID, **column_values: object) -> None:
    connection.execute(_UPDATE_USER, {"user_id": user_id, **column_values})


def update_wallet(connection: Connection, wallet_id: UUID, **column_values: object) -> None:
    """Set `column_values` and increment the version. Only the ledger changes a balance."""
    connection.execute(
        update(Wallet)
        .where(Wallet.id == wallet_id)
        .values(**column_values, version=Wallet.version + 1, updated_at=get_current_time())
    )


def audit_owner_action(
    connection: Connection, user_id: UUID, command: str, **parameters: object
) -> None:
    """Record a change that the user made, under the name of the equivalent operator command."""
    connection.execute(
        insert(AuditRecord).values(
            operator_name="(account owner)",
            command=command,
            parameters=parameters,
            user_id=user_id,
            created_at=get_current_time(),
        )
    )
