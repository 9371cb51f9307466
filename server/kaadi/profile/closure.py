"""Closes an account.

The user row, wallet, transactions, ledger entries and audit records remain. So does the PIN hash,
which protects the account if the operator reopens it.
"""

from uuid import UUID

from sqlalchemy import Connection, delete, select

from kaadi.accounts.freezing import freeze_account
from kaadi.accounts.locking import Account, lock_account
from kaadi.accounts.records import audit_owner_action, update_user
from kaadi.accounts.schemas import ClosurePreviewResponse, ClosureRequest
from kaadi.agents.live_updates import emit_group_update
from kaadi.agents.membership import set_role
from kaadi.auth.transaction_pin import verify_transaction_pin
from kaadi.clock import get_current_time
from kaadi.db.models.agents import Outlet
from kaadi.db.models.sms import QueuedSms
from kaadi.db.models.support import SupportMessage
from kaadi.db.models.transactions import Beneficiary
from kaadi.db.models.users import OtpChallenge, PinResetCode, Role
from kaadi.errors import ApiError, ClosureBlocker, ErrorCode
from kaadi.idempotency import claim_reference
from kaadi.profile.closure_rules import find_owner_refusal
from kaadi.runtime import begin_transaction
from kaadi.transactions.posting import post_adjustment

FORFEIT_NARRATION = "Given up when the account was closed"


def preview_closure(user_id: UUID) -> ClosurePreviewResponse:
    with begin_transaction() as connection:
        account = lock_account(connection, user_id)
        refusal = find_owner_refusal(connection, account)
    return ClosurePreviewResponse(
        blocker=refusal.blocker if refusal else None,
        available_at=refusal.available_at if refusal else None,
        balance_kobo=account.balance_kobo,
    )


def close_own_account(user_id: UUID, request: ClosureRequest) -> None:
    verify_transaction_pin(user_id, request.transaction_pin, request.reference)
    with begin_transaction() as connection:
        account = lock_account(connection, user_id)
        if not claim_reference(connection, user_id, request):
            return
        _check_owner_may_close(connection, account, request.forfeited_kobo)
        if request.forfeited_kobo > 0:
            post_adjustment(connection, account, -request.forfeited_kobo, FORFEIT_NARRATION)
        close_account(connection, account)
        erase_personal_data(connection, user_id)
        audit_owner_action(
            connection,
            user_id,
            "accounts close",
            phone=account.phone,
            forfeited_kobo=request.forfeited_kobo,
        )
    emit_group_update(account)


def close_account(connection: Connection, account: Account) -> None:
    """Release the phone number of the locked `account`, and delete its sign-in rows."""
    # Freezing also refuses a request that was authenticated before this transaction commits.
    freeze_account(connection, account)
    set_role(connection, account, Role.CUSTOMER, super_agent_id=None)
    update_user(
        connection, account.user_id, phone=None, closed_at=get_current_time(), frozen_auth_id=None
    )
    connection.execute(delete(PinResetCode).where(PinResetCode.user_id == account.user_id))
    connection.execute(delete(QueuedSms).where(QueuedSms.user_id == account.user_id))
    # A sign-in locks its challenge before the account, so waiting for that row could deadlock.
    idle_challenge = (
        select(OtpChallenge.phone)
        .where(OtpChallenge.phone == account.phone)
        .with_for_update(skip_locked=True)
    )
    connection.execute(delete(OtpChallenge).where(OtpChallenge.phone.in_(idle_challenge)))


def erase_personal_data(connection: Connection, user_id: UUID) -> None:
    connection.execute(delete(Beneficiary).where(Beneficiary.user_id == user_id))
    connection.execute(delete(SupportMessage).where(SupportMessage.user_id == user_id))
    connection.execute(delete(Outlet).where(Outlet.agent_id == user_id))


def _check_owner_may_close(connection: Connection, account: Account, forfeited_kobo: int) -> None:
    if refusal := find_owner_refusal(connection, account):
        raise ApiError(
            ErrorCode.CLOSURE_BLOCKED,
            refusal.message,
            blocker=refusal.blocker,
            available_at=refusal.available_at,
        )
    if forfeited_kobo != account.balance_kobo:
        raise ApiError(
            ErrorCode.CLOSURE_BLOCKED,
            f"forfeitedKobo must equal the balance of {account.balance_kobo}, got {forfeited_kobo}",
            blocker=ClosureBlocker.BALANCE,
        )
