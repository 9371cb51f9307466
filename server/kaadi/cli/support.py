"""`flask support`."""

from pathlib import Path
from uuid import UUID

import click
from sqlalchemy import Connection

from kaadi.api.fields import parse_text
from kaadi.api.pagination import PageQuery
from kaadi.backoffice.account_lookup import lock_account_by_phone, require_account
from kaadi.backoffice.errors import CommandError
from kaadi.backoffice.transaction_lookup import TransactionKey, require_transaction
from kaadi.cli.audit_recording import record_audit
from kaadi.cli.command_group import CommandGroup
from kaadi.cli.output import format_cell, print_fields, print_table
from kaadi.cli.parameters import PHONE, TRANSACTION_KEY, ParsedType
from kaadi.db.models.support import MAX_BODY_LENGTH
from kaadi.realtime.events import LiveEvent, emit_event
from kaadi.runtime import begin_transaction, open_connection
from kaadi.support.photos import read_photo
from kaadi.support.replies import (
    count_unanswered_messages,
    insert_reply,
    list_unanswered_threads,
    mark_messages_shown,
    mark_thread_answered,
)
from kaadi.support.thread import list_messages
from kaadi.support.transcript import format_message_lines

PREVIEW_LENGTH = 50

support_commands = CommandGroup("support", help="Read and answer users' messages.")


def _parse_reply(text: str) -> str:
    body = str(parse_text(text))
    if not 1 <= len(body) <= MAX_BODY_LENGTH:
        raise ValueError(f"a reply must have 1 to {MAX_BODY_LENGTH} characters, got {len(body)}")
    return body


@support_commands.command("list")
def run_list_command() -> None:
    """List unanswered threads, longest wait first."""
    with open_connection() as connection:
        threads = list_unanswered_threads(connection)
    if not threads:
        click.echo("Every thread is answered.")
        return
    rows = [
        (
            thread.phone,
            thread.full_name,
            thread.waiting_since,
            thread.message_count,
            thread.first_body[:PREVIEW_LENGTH],
        )
        for thread in threads
    ]
    print_table(["Phone", "Name", "Waiting since", "Messages", "First message"], rows)


@support_commands.command("show")
@click.argument("phone", type=PHONE)
@click.option(
    "--save-photos",
    "output_directory",
    type=click.Path(file_okay=False, path_type=Path),
    help="Save the photos of the messages shown in this directory.",
)
@click.option("--all", "shows_all", is_flag=True, help="Show the whole thread.")
def run_show_command(phone: str, output_directory: Path | None, shows_all: bool) -> None:
    """Show the latest messages of a thread, oldest first."""
    with open_connection() as connection:
        account = require_account(connection, phone)
        page = list_messages(connection, account.user_id, PageQuery())
        messages = page.items
        while shows_all and page.next_cursor:
            page = list_messages(connection, account.user_id, PageQuery(cursor=page.next_cursor))
            messages += page.items

        print_fields({"Name": account.full_name, "Phone": phone, "Role": account.role})
        if page.next_cursor:
            click.echo("\nEarlier messages are hidden; add --all to show them.")
        for message in reversed(messages):
            click.echo("\n" + "\n".join(map(format_cell, format_message_lines(message))))
            if output_directory and message.photo:
                _save_photo(connection, account.user_id, message.id, output_directory)
    with begin_transaction() as connection:
        mark_messages_shown(connection, [message.id for message in messages])


@support_commands.command("reply")
@click.argument("phone", type=PHONE)
@click.argument("body", type=ParsedType("text", _parse_reply))
@click.option(
    "--transaction",
    "transaction_key",
    type=TRANSACTION_KEY,
    help="The receipt number or ID of a transaction that the user can open from the reply.",
)
def run_reply_command(phone: str, body: str, transaction_key: TransactionKey | None) -> None:
    """Send a reply. A message that `support show` has not displayed stays unanswered."""
    with begin_transaction() as connection:
        account = lock_account_by_phone(connection, phone)
        transaction_id = None
        if transaction_key is not None:
            transaction_id = _require_transaction_id(connection, account.user_id, transaction_key)
        reply = insert_reply(connection, account.user_id, body, transaction_id)
        record_audit(connection, account.user_id, message_id=reply.id)
    emit_event(account.auth_id, LiveEvent.SUPPORT_MESSAGE, reply)
    click.echo(f"Replied to {format_cell(account.full_name)}.")
    _print_unanswered_count(account.user_id)


@support_commands.command("mark-answered")
@click.argument("phone", type=PHONE)
def run_mark_answered_command(phone: str) -> None:
    """Remove a thread that needs no reply from the list."""
    with begin_transaction() as connection:
        account = lock_account_by_phone(connection, phone)
        message_count = mark_thread_answered(connection, account.user_id)
        if message_count == 0:
            raise CommandError(
                f"The thread of {phone} has no unanswered message that `support show` displayed"
            )
        record_audit(connection, account.user_id, message_count=message_count)
    click.echo(f"Marked the thread of {format_cell(account.full_name)} as answered.")
    _print_unanswered_count(account.user_id)


def _require_transaction_id(connection: Connection, user_id: UUID, key: TransactionKey) -> UUID:
    transaction = require_transaction(connection, key)
    transaction_id: UUID = transaction["id"]
    if user_id not in (transaction["user_id"], transaction["super_agent_id"]):
        raise CommandError(f"Transaction {transaction_id} belongs to another account")
    return transaction_id


def _print_unanswered_count(user_id: UUID) -> None:
    with open_connection() as connection:
        message_count = count_unanswered_messages(connection, user_id)
    if message_count:
        click.echo(f"Unanswered messages that `support show` has not displayed: {message_count}")


def _save_photo(
    connection: Connection, user_id: UUID, message_id: UUID, output_directory: Path
) -> None:
    path = output_directory / f"{message_id}.jpg"
    try:
        output_directory.mkdir(parents=True, exist_ok=True)
        # A photo may show a card PIN, so only the operator can read the file.
        path.touch(mode=0o600)
        path.write_bytes(read_photo(connection, user_id, message_id).content)
    except OSError as error:
        raise CommandError(f"Cannot write {path}: {error.strerror}") from error
    click.echo(f"Saved {path}")
