"""The base of every group of operator commands."""

import click
from flask.cli import AppGroup
from psycopg.errors import LockNotAvailable
from sqlalchemy.exc import OperationalError

from kaadi.backoffice.errors import CommandError
from kaadi.errors import ApiError
from kaadi.gateways.payment_provider import ProviderUnavailableError
from kaadi.text import normalize_text


class CommandGroup(AppGroup):
    """Reports an expected failure as one line on stderr with exit code 1, not as a traceback."""

    def invoke(self, ctx: click.Context) -> object:
        # Click applies it to the names of commands and options, and to choices.
        ctx.token_normalize_func = normalize_text
        try:
            return super().invoke(ctx)
        except BrokenPipeError:
            # Click ends quietly when the reader of a pipe, such as `head`, has exited.
            raise
        except (ApiError, CommandError, OSError, ProviderUnavailableError) as error:
            raise click.ClickException(str(error)) from error
        except OperationalError as error:
            raise click.ClickException(_describe_database_error(error)) from error


def _describe_database_error(error: OperationalError) -> str:
    if isinstance(error.orig, LockNotAvailable):
        return "Another command or request holds a required lock; run this command again"
    cause = str(error.orig).partition("\n")[0]
    return f"The database is unavailable: {cause}"
