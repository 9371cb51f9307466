"""`flask accounts`."""

from datetime import datetime, timedelta
from uuid import UUID

import click
from sqlalchemy import select

from kaadi.accounts.freezing import freeze_account, unfreeze_account
from kaadi.accounts.locking import Account
from kaadi.accounts.names import check_name_allowed
from kaadi.accounts.records import update_user
from kaadi.accounts.schemas import UserResponse
from kaadi.agents.group import count_agents
from kaadi.agents.live_updates import emit_group_update, emit_role_change
from kaadi.agents.stock import count_stock
from kaadi.auth.pin_reset import MAX_RESET_ATTEMPTS, RESET_CODE_LIFETIME, issue_pin_reset_code
from kaadi.auth.sessions import read_session_user
from kaadi.backoffice.account_lookup import (
    check_profile_complete,
    lock_account_by_phone,
    require_account,
)
from kaadi.backoffice.errors import CommandError
from kaadi.backoffice.phone_numbers import change_phone, reopen_account
from kaadi.backoffice.roles import assign_role, move_agent
from kaadi.backoffice.transaction_lookup import list_latest_transactions
from kaadi.cli.audit_recording import record_audit
from kaadi.cli.command_group import CommandGroup
from kaadi.cli.output import format_user, print_fields
from kaadi.cli.parameters import FULL_NAME, PHONE, RECORD_ID, require_reason
from kaadi.cli.transactions import print_transactions
from kaadi.clock import get_current_time
from kaadi.db.models.users import Role, User
from kaadi.db.models.wallets import WalletStatus
from kaadi.money import format_naira
from kaadi.profile.closure import close_account, erase_personal_data
from kaadi.profile.closure_rules import count_unresolved, find_operator_refusal
from kaadi.realtime.events import LiveEvent, emit_event
from kaadi.runtime import begin_transaction, open_connection
from kaadi.wallets.balances import read_wallet

account_commands = CommandGroup("accounts", help="Show and change accounts and their roles.")


@account_commands.command("show")
@click.argument("phone", type=PHONE)
def run_show_command(phone: str) -> None:
    """Show an account and its latest transactions."""
    with open_connection() as connection:
        account = require_account(connection, phone)
        user = connection.execute(select(User).where(User.id == account.user_id)).mappings().one()
        fields = {
            "User ID": account.user_id,
            "Name": account.full_name,
            "Phone": account.phone,
            "Role": account.role,
            "Super agent": connection.scalar(
                select(User.phone).where(User.id == account.super_agent_id)
            ),
            "Agents": count_agents(connection, account.user_id),
            "Cards in stock": count_stock(connection, account),
            "Wallet": account.wallet_status,
            "Balance": format_naira(account.balance_kobo),
            "Unresolved payments": count_unresolved(connection, account),
            "Consecutive wrong PINs": account.pin_fail_count,
            "PIN locked until": _omit_if_past(account.pin_locked_until),
            "Card entry locked until": _omit_if_past(account.card_entry_locked_until),
            "Wrong PINs on a new phone": user["sign_in_pin_fail_count"],
            "Last new phone": user["device_changed_at"],
            "Last PIN reset": account.pin_reset_at,
        }
        transactions = list_latest_transactions(connection, account.user_id)
    print_fields(fields)
    if transactions:
        click.echo()
        print_transactions(transactions)


@account_commands.command("set-role")
@click.argument("phone", type=PHONE)
@click.argument("role", type=click.Choice(Role, case_sensitive=False))
@click.option("--super-agent", "super_agent_phone", type=PHONE, help="Required for an agent.")
def run_set_role_command(phone: str, role: Role, super_agent_phone: str | None) -> None:
    """Change the role of an account.

    The account must hold no unsold cards and have no agents or debt.
    """
    with begin_transaction() as connection:
        account = assign_role(connection, phone, role, super_agent_phone)
        record_audit(
            connection,
            account.user_id,
            phone=phone,
            role=role,
            previous_role=account.role,
            super_agent_phone=super_agent_phone,
        )
    click.echo(f"{_describe_account(account)} now has the role {role}.")
    emit_role_change(account)


@account_commands.command("move-agent")
@click.argument("phone", type=PHONE)
@click.option(
    "--super-agent", "super_agent_phone", type=PHONE, required=True, help="The new super agent."
)
def run_move_agent_command(phone: str, super_agent_phone: str) -> None:
    """Move an agent who has no cards or debt to another super agent.

    Earlier sales stay with the previous super agent.
    """
    with begin_transaction() as connection:
        agent = move_agent(connection, phone, super_agent_phone)
        record_audit(
            connection,
            agent.user_id,
            phone=phone,
            super_agent_phone=super_agent_phone,
            previous_super_agent_id=agent.super_agent_id,
        )
    click.echo(f"Moved {_describe_account(agent)} to super agent {super_agent_phone}.")
    emit_role_change(agent)


@account_commands.command("freeze")
@click.argument("phone", type=PHONE)
@require_reason
def run_freeze_command(phone: str, reason: str) -> None:
    """Freeze an account and sign the user out.

    A frozen account cannot pay, sell or allocate, but still receives refunds.
    """
    with begin_transaction() as connection:
        account = lock_account_by_phone(connection, phone)
        freeze_account(connection, account)
        record_audit(connection, account.user_id, phone=phone, reason=reason)
    click.echo(f"Froze and signed out {_describe_account(account)}.")
    emit_group_update(account)


@account_commands.command("unfreeze")
@click.argument("phone", type=PHONE)
@require_reason
def run_unfreeze_command(phone: str, reason: str) -> None:
    """Unfreeze an account and clear its count of wrong PINs."""
    with begin_transaction() as connection:
        account = lock_account_by_phone(connection, phone)
        if account.wallet_status is not WalletStatus.FROZEN:
            raise CommandError(f"Account {phone} is not frozen")
        unfreeze_account(connection, account)
        record_audit(connection, account.user_id, phone=phone, reason=reason)
        wallet = read_wallet(connection, account.user_id)
    emit_event(account.auth_id, LiveEvent.WALLET_UPDATED, wallet)
    click.echo(f"Unfroze {_describe_account(account)}.")
    emit_group_update(account)


@account_commands.command("change-phone")
@click.argument("phone", type=PHONE)
@click.argument("new_phone", type=PHONE)
@require_reason
def run_change_phone_command(phone: str, new_phone: str, reason: str) -> None:
    """Change the phone number and sign the user out."""
    with begin_transaction() as connection:
        account = lock_account_by_phone(connection, phone)
        change_phone(connection, account, new_phone)
        record_audit(connection, account.user_id, phone=phone, new_phone=new_phone, reason=reason)
    click.echo(f"{_describe_account(account)} now signs in with {new_phone}.")


@account_commands.command("change-name")
@click.argument("phone", type=PHONE)
@click.argument("full_name", type=FULL_NAME)
@require_reason
def run_change_name_command(phone: str, full_name: str, reason: str) -> None:
    """Change the name, whenever the user last changed it."""
    check_name_allowed(full_name)
    with begin_transaction() as connection:
        account = lock_account_by_phone(connection, phone)
        check_profile_complete(account)
        update_user(connection, account.user_id, full_name=full_name)
        record_audit(
            connection,
            account.user_id,
            phone=phone,
            full_name=full_name,
            previous_name=account.full_name,
            reason=reason,
        )
        user = UserResponse.model_validate(read_session_user(connection, account.auth_id))
    emit_event(account.auth_id, LiveEvent.USER_UPDATED, user)
    click.echo(f"{_describe_account(account)} is now named {full_name}.")


@account_commands.command("close")
@click.argument("phone", type=PHONE)
@click.option(
    "--keep-balance",
    is_flag=True,
    help="For a recycled number: keep the balance, recipients and support thread for 'reopen'.",
)
@require_reason
def run_close_command(phone: str, keep_balance: bool, reason: str) -> None:
    """Close an account and release its phone number.

    The account must have no balance, cards, agents, debt, or unresolved or recent payments. Its
    recipients and support thread are erased; its transactions and ledger entries remain.
    """
    with begin_transaction() as connection:
        account = lock_account_by_phone(connection, phone)
        if refusal := find_operator_refusal(connection, account, keeps_balance=keep_balance):
            raise CommandError(refusal.message)
        close_account(connection, account)
        if not keep_balance:
            erase_personal_data(connection, account.user_id)
        record_audit(
            connection,
            account.user_id,
            phone=phone,
            balance_kobo=account.balance_kobo,
            reason=reason,
        )
    click.echo(f"Closed {_describe_account(account)}, user ID {account.user_id}.")
    emit_group_update(account)


@account_commands.command("reopen")
@click.argument("user_id", type=RECORD_ID)
@click.argument("phone", type=PHONE)
@require_reason
def run_reopen_command(user_id: UUID, phone: str, reason: str) -> None:
    """Reopen a closed account. It stays frozen until 'unfreeze'.

    PHONE is any unused number. 'audit list' and the alert about a late refund state USER_ID.
    """
    with begin_transaction() as connection:
        account = reopen_account(connection, user_id, phone)
        record_audit(connection, user_id, phone=phone, reason=reason)
    click.echo(
        f"Reopened the account as {phone} with {format_naira(account.balance_kobo)}. "
        "It stays frozen until you run 'accounts unfreeze'."
    )


@account_commands.command("issue-reset-code")
@click.argument("phone", type=PHONE)
def run_issue_reset_code_command(phone: str) -> None:
    """Issue a single-use code that replaces a forgotten PIN.

    Verify the user's identity first: possession of the phone proves nothing.
    """
    with begin_transaction() as connection:
        account = lock_account_by_phone(connection, phone)
        check_profile_complete(account)
        reset_code = issue_pin_reset_code(connection, account.user_id)
        record_audit(connection, account.user_id, phone=phone)
    click.echo(f"Reset code: {reset_code}")
    click.echo(
        f"{_describe_account(account)} has {RESET_CODE_LIFETIME // timedelta(minutes=1)} minutes "
        f"and {MAX_RESET_ATTEMPTS} attempts to enter it."
    )
    if account.wallet_status is WalletStatus.FROZEN:
        click.echo("The account is frozen, and a new PIN does not unfreeze it.")


def _describe_account(account: Account) -> str:
    return format_user(account.full_name, account.phone)


def _omit_if_past(locked_until: datetime | None) -> datetime | None:
    return locked_until if locked_until and locked_until > get_current_time() else None
