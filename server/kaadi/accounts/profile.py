"""The first-time profile and PIN changes."""

from uuid import UUID

from kaadi.accounts.locking import lock_account
from kaadi.accounts.records import update_user
from kaadi.accounts.schemas import PinChangeRequest, ProfileRequest
from kaadi.auth.transaction_pin import (
    check_outflow_allowed,
    store_transaction_pin,
    verify_transaction_pin,
)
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
        update_user(connection, user_id, full_name=request.full_name)
        store_transaction_pin(connection, user_id, request.transaction_pin)


def change_transaction_pin(user_id: UUID, request: PinChangeRequest) -> None:
    verify_transaction_pin(user_id, request.current_pin, request.reference)
    with begin_transaction() as connection:
        account = lock_account(connection, user_id)
        if not claim_reference(connection, user_id, request):
            return
        check_outflow_allowed(account)
        store_transaction_pin(connection, user_id, request.new_pin)
