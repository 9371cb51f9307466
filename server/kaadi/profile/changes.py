"""The first-time profile, and later changes of the name and PIN."""

from uuid import UUID

from sqlalchemy import Connection, select

from kaadi.accounts.cooldowns import NAME_CHANGE_COOLDOWN, get_cooldown_end
from kaadi.accounts.locking import lock_account
from kaadi.accounts.names import check_name_allowed
from kaadi.accounts.records import audit_owner_action, update_user
from kaadi.accounts.schemas import NameChangeRequest, PinChangeRequest, ProfileRequest
from kaadi.auth.transaction_pin import (
    check_new_pin,
    check_outflow_allowed,
    store_transaction_pin,
    verify_transaction_pin,
)
from kaadi.clock import get_current_time
from kaadi.db.models.users import User
from kaadi.errors import ApiError, ErrorCode
from kaadi.idempotency import claim_reference
from kaadi.runtime import begin_transaction


def complete_profile(user_id: UUID, request: ProfileRequest) -> None:
    with begin_transaction() as connection:
        account = lock_account(connection, user_id)
        if not claim_reference(connection, user_id, request):
            return
        if account.pin_hash is not None:
            raise ApiError(ErrorCode.PROFILE_ALREADY_SET, "The profile can be set only once")
        check_name_allowed(request.full_name)
        check_new_pin(account, request.transaction_pin)
        update_user(connection, user_id, full_name=request.full_name)
        store_transaction_pin(connection, user_id, request.transaction_pin)


def change_transaction_pin(user_id: UUID, request: PinChangeRequest) -> None:
    verify_transaction_pin(user_id, request.current_pin, request.reference)
    with begin_transaction() as connection:
        account = lock_account(connection, user_id)
        if not claim_reference(connection, user_id, request):
            return
        check_outflow_allowed(account)
        check_new_pin(account, request.new_pin)
        store_transaction_pin(connection, user_id, request.new_pin)


def change_name(user_id: UUID, request: NameChangeRequest) -> None:
    verify_transaction_pin(user_id, request.transaction_pin, request.reference)
    with begin_transaction() as connection:
        account = lock_account(connection, user_id)
        if (
            not claim_reference(connection, user_id, request)
            or request.full_name == account.full_name
        ):
            return
        check_outflow_allowed(account)
        check_name_allowed(request.full_name)
        _check_name_cooldown(connection, user_id)
        update_user(
            connection, user_id, full_name=request.full_name, name_changed_at=get_current_time()
        )
        audit_owner_action(
            connection,
            user_id,
            "accounts change-name",
            full_name=request.full_name,
            previous_name=account.full_name,
        )


def _check_name_cooldown(connection: Connection, user_id: UUID) -> None:
    changed_at = connection.scalar(select(User.name_changed_at).where(User.id == user_id))
    if available_at := get_cooldown_end(changed_at, NAME_CHANGE_COOLDOWN):
        message = f"fullName can be changed once in {NAME_CHANGE_COOLDOWN.days} days"
        raise ApiError(ErrorCode.NAME_CHANGE_TOO_SOON, message, available_at=available_at)
