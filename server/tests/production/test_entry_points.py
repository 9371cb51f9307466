"""A process that must not start prints one line and exits with code 4."""

import os
import subprocess
import sys

import pytest

from dev.processes import WAIT_TIMEOUT_SECONDS
from dev.settings import SERVER_DIRECTORY
from kaadi.db.database import parse_database_url
from kaadi.production.key_check import check_hmac_key
from tests.production.environment import CELERY_COMMAND, GUNICORN_COMMAND, VALID_ENVIRONMENT

COMMANDS = {
    "gunicorn": [*GUNICORN_COMMAND, "--bind", "127.0.0.1:0"],
    "worker": [*CELERY_COMMAND, "worker"],
    "operator command": [sys.executable, "-m", "flask", "--app=kaadi.wsgi", "ledger", "reconcile"],
}


def run_entry_point(command, **overrides):
    return subprocess.run(
        command,
        cwd=SERVER_DIRECTORY,
        env=os.environ | VALID_ENVIRONMENT | overrides,
        capture_output=True,
        text=True,
        timeout=WAIT_TIMEOUT_SECONDS,
    )


def assert_refused(command, expected_line, **overrides):
    process = run_entry_point(command, **overrides)

    assert process.returncode == 4
    assert expected_line in process.stderr.splitlines()
    assert "Traceback" not in process.stderr


@pytest.mark.parametrize("command", COMMANDS.values(), ids=COMMANDS.keys())
def test_missing_setting_is_refused(command):
    assert_refused(command, "Invalid settings: HMAC_KEY: Field required", HMAC_KEY="")


@pytest.mark.parametrize("command", COMMANDS.values(), ids=COMMANDS.keys())
def test_key_of_another_database_is_refused(command, database_url):
    check_hmac_key()

    expected_line = "Invalid settings: HMAC_KEY is not the key of this database"
    assert_refused(command, expected_line, DATABASE_URL=database_url)


def test_command_runs_with_the_key_of_its_database(database_url):
    process = run_entry_point(COMMANDS["operator command"], DATABASE_URL=database_url)

    assert process.returncode == 0


def test_unmigrated_database_is_refused(database_url):
    empty_database_url = parse_database_url(database_url).set(database="postgres")

    assert_refused(
        COMMANDS["operator command"],
        'The database is not ready (relation "hmac_key_fingerprint" does not exist); '
        "run `alembic upgrade head`",
        DATABASE_URL=empty_database_url.render_as_string(hide_password=False),
    )
