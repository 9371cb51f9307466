from uuid import UUID

import click
import psycopg
import pytest
from sqlalchemy import create_engine

from kaadi.cli import accounts
from kaadi.cli.output import format_cell
from kaadi.cli.parameters import (
    BATCH_SIZE,
    FULL_NAME,
    LAGOS_DATE,
    NAIRA_AS_KOBO,
    PHONE,
    RECORD_ID,
    SERIAL,
    TEXT_LINE,
)
from kaadi.cli.registry import COMMAND_GROUPS
from tests.helpers.commands import run_command


@pytest.mark.parametrize(
    ("parameter_type", "text", "expected"),
    [
        (PHONE, "0803 000 0001", "+2348030000001"),
        (PHONE, "2348030000001", "+2348030000001"),
        (PHONE, "+234 (0) 803-000-0001", "+2348030000001"),
        (NAIRA_AS_KOBO, "5,000", 500_000),
        (NAIRA_AS_KOBO, "₦1,024.35", 102_435),
        (NAIRA_AS_KOBO, "N500", 50_000),
        (NAIRA_AS_KOBO, "19.9", 1_990),
        (BATCH_SIZE, "100,000", 100_000),
        (SERIAL, "2701-0000 0008\n", "270100000008"),
        (NAIRA_AS_KOBO, "1500\u202c", 150_000),
        (NAIRA_AS_KOBO, "\u200e₦1,500.00", 150_000),
        (PHONE, "0803\u202f000\u202f0002", "+2348030000002"),
        (SERIAL, "\u202a2701\u20110000\u20110008\u202c", "270100000008"),
        (FULL_NAME, "Musa \u202eBello", "Musa Bello"),
        (TEXT_LINE, "Paid \u202etwice", "Paid twice"),
        (RECORD_ID, "\u200e00000000-0000-0000-0000-000000000001", UUID(int=1)),
    ],
)
def test_typed_value_is_normalized(parameter_type, text, expected):
    assert parameter_type(text) == expected


@pytest.mark.parametrize(
    ("parameter_type", "text", "expected_message"),
    [
        (PHONE, "+44 7700 900123", "Nigerian mobile number"),
        (PHONE, "0803", "put quotes around a value that contains spaces"),
        (PHONE, "+234", "put quotes around a value that contains spaces"),
        (SERIAL, "2701", "put quotes around a value that contains spaces"),
        (BATCH_SIZE, "0", "from 1 to 1,000,000"),
        (BATCH_SIZE, "1000001", "from 1 to 1,000,000"),
        (BATCH_SIZE, "10,00", "expected a whole number"),
        (NAIRA_AS_KOBO, "99,99", "expected naira"),
        (NAIRA_AS_KOBO, "1.005", "at most two decimals"),
        (NAIRA_AS_KOBO, "-5", "expected naira"),
        (SERIAL, "270100000009", "wrong check digit"),
        (SERIAL, "1234567890123456", "^serial must have 12 digits$"),
        (LAGOS_DATE, "01/03/2027", "YYYY-MM-DD"),
        (TEXT_LINE, " ", "1 to 200 characters"),
    ],
)
def test_invalid_value_names_the_cause(parameter_type, text, expected_message):
    with pytest.raises(click.BadParameter, match=expected_message):
        parameter_type(text)


def test_every_command_has_help_text():
    commands = [command for group in COMMAND_GROUPS for command in group.commands.values()]

    assert [command.name for command in commands if not command.help] == []


def test_unknown_account_is_one_line_with_exit_code_1():
    result = run_command("accounts", "show", "08030000001")

    assert result.exit_code == 1
    assert result.stderr == "Error: No account has the phone number +2348030000001\n"


@pytest.mark.parametrize(
    ("error", "expected_message"),
    [
        (
            psycopg.OperationalError("connection refused\n\tIs the server running?"),
            "The database is unavailable: connection refused",
        ),
        (
            psycopg.errors.LockNotAvailable("canceling statement due to lock timeout"),
            "Another command or request holds a required lock; run this command again",
        ),
    ],
)
def test_database_error_is_one_line_with_exit_code_1(monkeypatch, error, expected_message):
    def raise_error():
        raise error

    engine = create_engine("postgresql+psycopg://", creator=raise_error)
    monkeypatch.setattr(accounts, "open_connection", engine.connect)

    result = run_command("accounts", "show", "08030000001")

    assert result.exit_code == 1
    assert result.stderr == f"Error: {expected_message}\n"


def test_output_contains_no_terminal_control_characters():
    assert format_cell("\x1b[2Jfirst\nsecond") == " [2Jfirst second"
