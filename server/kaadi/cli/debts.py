"""`flask debts`."""

import click
from sqlalchemy import Connection, RowMapping

from kaadi.accounts.records import update_user
from kaadi.agents.debt_schemas import MAX_DEBT_AMOUNT_KOBO
from kaadi.agents.live_updates import emit_group_update
from kaadi.agents.remittances import apply_remittance
from kaadi.backoffice.account_lookup import lock_account_by_phone, require_account
from kaadi.backoffice.debts import (
    adjust_debt,
    get_group_id,
    list_agent_debts,
    list_former_debts,
    list_super_agent_debts,
    reverse_payment,
)
from kaadi.backoffice.errors import CommandError
from kaadi.backoffice.roles import check_role
from kaadi.cli.audit_recording import record_audit
from kaadi.cli.command_group import CommandGroup
from kaadi.cli.options import require_change
from kaadi.cli.output import format_user, print_table
from kaadi.cli.parameters import NAIRA_AS_KOBO, PHONE, require_reason
from kaadi.db.models.users import Role
from kaadi.ledger.debts import lock_debt
from kaadi.money import format_naira
from kaadi.runtime import begin_transaction, open_connection

DEBT_HEADERS = ["Last payment", "Debt", "Credit limit"]

debt_commands = CommandGroup("debts", help="List debts, record payments and set credit limits.")


@debt_commands.command("list")
@click.option("--super-agent", "super_agent_phone", type=PHONE, help="List this group's agents.")
def run_list_command(super_agent_phone: str | None) -> None:
    """List what super agents owe Kaadi, or what one group's agents owe, largest first."""
    with open_connection() as connection:
        if super_agent_phone is None:
            _print_super_agent_debts(connection)
            return
        super_agent = require_account(connection, super_agent_phone)
        check_role(super_agent, Role.SUPER_AGENT)
        debtors = list_agent_debts(connection, super_agent.user_id)
    print_table(["Agent", *DEBT_HEADERS], map(_format_debtor, debtors), right_aligned_count=2)


@debt_commands.command("record-payment")
@click.argument("phone", type=PHONE)
@click.argument("amount_kobo", metavar="AMOUNT", type=NAIRA_AS_KOBO)
@require_reason
def run_record_payment_command(phone: str, amount_kobo: int, reason: str) -> None:
    """Record a super agent's payment into the operator's bank account.

    Give the bank's reference as the reason. An overpayment becomes a negative debt.
    """
    _check_amount(amount_kobo, minimum_kobo=1)
    with begin_transaction() as connection:
        account = lock_account_by_phone(connection, phone)
        check_role(account, Role.SUPER_AGENT)
        debt = lock_debt(connection, account.user_id, account.user_id)
        apply_remittance(connection, debt, amount_kobo)
        record_audit(
            connection, account.user_id, phone=phone, amount_kobo=amount_kobo, reason=reason
        )
    click.echo(
        f"Recorded {format_naira(amount_kobo)} from {format_user(account.full_name, phone)}. "
        f"The debt is now {format_naira(debt.balance_kobo - amount_kobo)}."
    )
    emit_group_update(account)


@debt_commands.command("reverse-payment")
@click.argument("phone", type=PHONE)
@click.argument("amount_kobo", metavar="AMOUNT", type=NAIRA_AS_KOBO)
@require_reason
def run_reverse_payment_command(phone: str, amount_kobo: int, reason: str) -> None:
    """Undo a super agent's latest recorded payment of AMOUNT, in the debt and the bank balance."""
    with begin_transaction() as connection:
        account = lock_account_by_phone(connection, phone)
        check_role(account, Role.SUPER_AGENT)
        debt_kobo = reverse_payment(connection, account, amount_kobo)
        record_audit(
            connection, account.user_id, phone=phone, amount_kobo=amount_kobo, reason=reason
        )
    click.echo(f"Reversed {format_naira(amount_kobo)}. The debt is now {format_naira(debt_kobo)}.")
    emit_group_update(account)


@debt_commands.command("adjust")
@click.argument("phone", type=PHONE)
@require_change
@click.option(
    "--super-agent", "super_agent_phone", type=PHONE, help="For a debt in a former group."
)
@require_reason
def run_adjust_command(
    phone: str, change_kobo: int, super_agent_phone: str | None, reason: str
) -> None:
    """Correct the debt of an agent or super agent, write it off, or credit a bonus."""
    _check_amount(abs(change_kobo), minimum_kobo=1)
    with begin_transaction() as connection:
        account = require_account(connection, phone)
        super_agent_id = get_group_id(account)
        if super_agent_phone is not None:
            super_agent_id = require_account(connection, super_agent_phone).user_id
        debt_kobo = adjust_debt(connection, account, super_agent_id, change_kobo, reason)
        record_audit(
            connection,
            account.user_id,
            phone=phone,
            super_agent_id=super_agent_id,
            change_kobo=change_kobo,
            reason=reason,
        )
    click.echo(
        f"The debt of {format_user(account.full_name, phone)} is now {format_naira(debt_kobo)}."
    )
    emit_group_update(account)


@debt_commands.command("set-limit")
@click.argument("phone", type=PHONE)
@click.argument("limit_kobo", metavar="AMOUNT", type=NAIRA_AS_KOBO)
@require_reason
def run_set_limit_command(phone: str, limit_kobo: int, reason: str) -> None:
    """Set the credit limit of a super agent or agent. With 0, only prepaid sales are possible."""
    _check_amount(limit_kobo, minimum_kobo=0)
    with begin_transaction() as connection:
        account = lock_account_by_phone(connection, phone)
        if account.role is Role.CUSTOMER:
            raise CommandError(f"Account {phone} is a customer, and so has no credit limit")
        update_user(connection, account.user_id, credit_limit_kobo=limit_kobo)
        record_audit(connection, account.user_id, phone=phone, limit_kobo=limit_kobo, reason=reason)
    click.echo(
        f"The credit limit of {format_user(account.full_name, phone)} "
        f"is now {format_naira(limit_kobo)}."
    )
    emit_group_update(account)


def _check_amount(amount_kobo: int, minimum_kobo: int) -> None:
    if not minimum_kobo <= amount_kobo <= MAX_DEBT_AMOUNT_KOBO:
        raise CommandError(
            f"The amount must be from {format_naira(minimum_kobo)} to "
            f"{format_naira(MAX_DEBT_AMOUNT_KOBO)}, got {format_naira(amount_kobo)}"
        )


def _print_super_agent_debts(connection: Connection) -> None:
    print_table(
        ["Super agent", *DEBT_HEADERS, "Agents owe"],
        (
            [*_format_debtor(debtor), format_naira(debtor["agents_debt_kobo"])]
            for debtor in list_super_agent_debts(connection)
        ),
        right_aligned_count=3,
    )
    if former_debts := list_former_debts(connection):
        click.echo()
        print_table(
            ["Former member", "Super agent", "Debt"],
            (
                [
                    format_user(debt["full_name"], debt["phone"]),
                    debt["super_agent_phone"],
                    format_naira(debt["balance_kobo"]),
                ]
                for debt in former_debts
            ),
        )


def _format_debtor(debtor: RowMapping) -> list[object]:
    return [
        format_user(debtor["full_name"], debtor["phone"]),
        debtor["last_remittance_at"],
        format_naira(debtor["debt_kobo"]),
        format_naira(debtor["credit_limit_kobo"]),
    ]
