"""`flask agents`."""

import click
from sqlalchemy import RowMapping

from kaadi.backoffice.debts import list_agents
from kaadi.cli.command_group import CommandGroup
from kaadi.cli.output import format_user, print_table
from kaadi.cli.parameters import ParsedType
from kaadi.db.models.wallets import WalletStatus
from kaadi.money import format_naira
from kaadi.outlets.states import parse_state_name
from kaadi.runtime import open_connection

agent_commands = CommandGroup("agents", help="List agents.")


@agent_commands.command("list")
@click.option("--state", type=ParsedType("state", parse_state_name), help="Where the outlet is.")
def run_list_command(state: str | None) -> None:
    """List agents with their outlets and stock.

    An agent whose outlet is not listed has not agreed to be shown to customers.
    """
    with open_connection() as connection:
        agents = list_agents(connection, state)
    print_table(
        [
            "Agent",
            "Super agent",
            "State",
            "Town",
            "Outlet",
            "Address",
            "Listed",
            "Cards",
            "Can sell",
        ],
        (
            [
                format_user(agent["full_name"], agent["phone"]),
                agent["super_agent_phone"],
                agent["state"],
                agent["town"],
                agent["name"],
                agent["address"],
                "yes" if agent["is_listed"] else "no",
                agent["stock_count"],
                _describe_credit(agent),
            ]
            for agent in agents
        ),
    )


def _describe_credit(agent: RowMapping) -> str:
    if agent["wallet_status"] is WalletStatus.FROZEN:
        return "no: frozen"
    if agent["is_suspended"]:
        return "no: suspended"
    if agent["is_group_frozen"]:
        return "no: super agent frozen"
    return format_naira(agent["available_kobo"])
