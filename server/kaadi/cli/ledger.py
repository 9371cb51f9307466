"""`flask ledger`."""

import click

from kaadi.backoffice.errors import CommandError
from kaadi.cli.command_group import CommandGroup
from kaadi.ledger.reconciliation import reconcile_ledger

ledger_commands = CommandGroup("ledger", help="Check the ledger.")


@ledger_commands.command("reconcile")
def run_reconcile_command() -> None:
    """Check that no money was created or lost.

    Lists each discrepancy and exits with code 1 if there is any.
    """
    discrepancies = reconcile_ledger()
    if discrepancies:
        click.echo("\n".join(discrepancies))
        raise CommandError("The ledger does not balance")
    click.echo("The ledger balances.")
