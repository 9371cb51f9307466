"""The list of command groups."""

from flask import Flask

from kaadi.cli.ledger import ledger_commands
from kaadi.cli.provider import provider_commands
from kaadi.cli.support import support_commands

COMMAND_GROUPS = [
    ledger_commands,
    provider_commands,
    support_commands,
]


def register_commands(app: Flask) -> None:
    for group in COMMAND_GROUPS:
        app.cli.add_command(group)
