"""`flask wallets`."""

import click

from kaadi.backoffice.account_lookup import lock_account_by_phone
from kaadi.backoffice.bookkeeping import adjust_wallet
from kaadi.cli.audit_recording import record_audit, record_credit_alert
from kaadi.cli.command_group import CommandGroup
from kaadi.cli.options import require_change
from kaadi.cli.output import format_user
from kaadi.cli.parameters import PHONE, require_reason
from kaadi.money import format_naira
from kaadi.runtime import begin_transaction
from kaadi.transactions.posting import emit_account_update

wallet_commands = CommandGroup("wallets", help="Correct wallet balances.")


@wallet_commands.command("adjust")
@click.argument("phone", type=PHONE)
@require_change
@require_reason
def run_adjust_command(phone: str, change_kobo: int, reason: str) -> None:
    """Add money to a wallet, or subtract it.

    The user sees the adjustment and its reason in their history; statistics and limits omit it.
    It works on a frozen wallet, and cannot make a balance negative.
    """
    with begin_transaction() as connection:
        account = lock_account_by_phone(connection, phone)
        account_update = adjust_wallet(connection, account, change_kobo, reason)
        receipt_number = account_update.transaction.receipt_number
        record_audit(
            connection,
            account.user_id,
            phone=phone,
            change_kobo=change_kobo,
            receipt_number=receipt_number,
            reason=reason,
        )
        if change_kobo > 0:
            record_credit_alert(connection, account.user_id, change_kobo, reason)
    emit_account_update(account_update)
    click.echo(
        f"The balance of {format_user(account.full_name, phone)} is now "
        f"{format_naira(account_update.wallet.balance_kobo)}, receipt {receipt_number}."
    )
