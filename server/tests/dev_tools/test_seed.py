import subprocess
import sys
from datetime import datetime

import pytest
from sqlalchemy import func, select

from dev.seed.sample_data import create_sample_data
from dev.seed.timeline import Timeline
from dev.settings import SERVER_DIRECTORY
from kaadi.agents.homes import read_agent_home
from kaadi.clock import LAGOS, get_current_time
from kaadi.db.models.agents import DebtEvent
from kaadi.db.models.transactions import Transaction, TransactionStatus, TransactionType
from kaadi.db.models.users import Role, User
from kaadi.ledger.reconciliation import reconcile_ledger
from kaadi.outlets.records import list_outlets
from kaadi.outlets.schemas import OutletQuery
from tests.helpers.state import fetch_rows

SEED_SCRIPT = "import sys, dev.seed.runner; dev.seed.runner.seed_database(sys.argv[1])"
CRASH_EXIT_CODE = 9
# The support reply is among the last events of the seed.
CRASHING_SEED_SCRIPT = f"""
import os, dev.seed.support_thread
dev.seed.support_thread.insert_reply = lambda *arguments: os._exit({CRASH_EXIT_CODE})
{SEED_SCRIPT}
"""


def run_script(script, database_url):
    """Use a child process, because the seed's app would replace this one's Celery and limiter."""
    command = [sys.executable, "-c", script, database_url]
    return subprocess.run(command, cwd=SERVER_DIRECTORY).returncode


def count_users():
    return fetch_rows(select(func.count(User.id)))[0][0]


def test_sample_data_reconciles():
    create_sample_data()

    assert reconcile_ledger() == []


def test_sample_data_has_every_transaction_type_and_status():
    create_sample_data()

    transactions = fetch_rows(select(Transaction.type, Transaction.status))
    assert {transaction.type for transaction in transactions} == set(TransactionType)
    assert {transaction.status for transaction in transactions} == set(TransactionStatus)


def test_sample_data_shows_the_card_network_and_lets_the_test_agent_sell():
    create_sample_data()

    agents = fetch_rows(select(User).where(User.role == Role.AGENT))
    blocks_by_name = {agent.full_name: read_agent_home(agent.id).sales_block for agent in agents}
    assert {name: block for name, block in blocks_by_name.items() if block} == {
        "Sani Abubakar": "credit_limit",
        "Emeka Nwosu": "suspended",
    }
    event_kinds = {event.kind for event in fetch_rows(select(DebtEvent.kind))}
    assert event_kinds == {"sales", "void", "remittance", "reversal"}
    assert len(list_outlets(OutletQuery(state="Enugu")).items) == 4


def test_second_seed_adds_nothing(database_url):
    exit_codes = [run_script(SEED_SCRIPT, database_url) for _ in range(2)]

    assert exit_codes == [0, 0]
    assert count_users() == 14


def test_interrupted_seed_leaves_nothing(database_url):
    exit_code = run_script(CRASHING_SEED_SCRIPT, database_url)

    assert exit_code == CRASH_EXIT_CODE
    assert count_users() == 0


@pytest.mark.parametrize(
    ("current_time", "days_ago", "expected_time"),
    [
        ("2027-01-08 22:00", 0, "2027-01-08 14:00"),
        ("2027-01-08 12:00", 0, "2027-01-08 10:00"),
        ("2027-01-08 00:08", 0, "2027-01-08 00:07"),
        ("2027-01-08 00:08", 1, "2027-01-07 14:00"),
    ],
)
def test_event_runs_on_its_day_and_in_the_past(time_machine, current_time, days_ago, expected_time):
    time_machine.move_to(datetime.fromisoformat(f"{current_time}+01:00").timestamp(), tick=False)
    event_times = []
    timeline = Timeline()
    timeline.add_event(days_ago, 14, lambda: event_times.append(get_current_time()))

    timeline.run_events()

    assert [f"{time.astimezone(LAGOS):%F %R}" for time in event_times] == [expected_time]
