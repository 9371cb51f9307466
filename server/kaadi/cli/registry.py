"""The list of command groups."""

from flask import Flask

from kaadi.cli.accounts import account_commands
from kaadi.cli.agents import agent_commands
from kaadi.cli.audit import audit_commands
from kaadi.cli.cards import card_commands
from kaadi.cli.debts import debt_commands
from kaadi.cli.ledger import ledger_commands
from kaadi.cli.provider import provider_commands
from kaadi.cli.restore import restore_commands
from kaadi.cli.sales import sales_commands
from kaadi.cli.support import support_commands
from kaadi.cli.transactions import transaction_commands
from kaadi.cli.wallets import wallet_commands

COMMAND_GROUPS = [
    account_commands,
    agent_commands,
    audit_commands,
    card_commands,
    debt_commands,
    ledger_commands,
    provider_commands,
    restore_commands,
    sales_commands,
    support_commands,
    transaction_commands,
    wallet_commands,
]


def register_commands(app: Flask) -> None:
    for group in COMMAND_GROUPS:
        app.cli.add_command(group)
