"""Pairs of options that are validated together and reach the command as one value."""

from collections.abc import Callable
from datetime import date
from functools import wraps

import click

from kaadi.cli.parameters import LAGOS_DATE, NAIRA_AS_KOBO
from kaadi.clock import DateRange

Command = Callable[..., None]


def require_date_range(command: Command) -> Command:
    """Add --from and --to, and pass them as `date_range`."""

    @click.option("--from", "start_date", type=LAGOS_DATE, required=True, help="First Lagos day.")
    @click.option("--to", "end_date", type=LAGOS_DATE, required=True, help="Last day, included.")
    @wraps(command)
    def run_command(start_date: date, end_date: date, **parameters: object) -> None:
        if start_date > end_date:
            raise click.UsageError(f"--from {start_date} is after --to {end_date}")
        command(date_range=DateRange(start_date, end_date), **parameters)

    return run_command


def require_change(command: Command) -> Command:
    """Add --increase and --reduce, and pass the one that is given as the signed `change_kobo`."""

    @click.option(
        "--increase", "increase_kobo", type=NAIRA_AS_KOBO, default="0", help="Naira to add."
    )
    @click.option(
        "--reduce", "reduction_kobo", type=NAIRA_AS_KOBO, default="0", help="Naira to subtract."
    )
    @wraps(command)
    def run_command(increase_kobo: int, reduction_kobo: int, **parameters: object) -> None:
        if (increase_kobo > 0) == (reduction_kobo > 0):
            raise click.UsageError(
                "Give an amount above 0 for exactly one of --increase and --reduce"
            )
        command(change_kobo=increase_kobo - reduction_kobo, **parameters)

    return run_command
