from datetime import UTC, datetime, timedelta
from unittest.mock import Mock

import pytest
from sqlalchemy import update
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from dev.factories import create_customer
from kaadi.db.models.wallets import Wallet
from kaadi.payments import monitoring
from kaadi.payments.monitoring import check_ledger, check_provider_balance
from tests.helpers.state import execute_statement, list_alert_causes


@pytest.fixture(autouse=True)
def set_current_time(time_machine):
    time_machine.move_to(datetime(2027, 1, 8, 9, tzinfo=UTC))


def test_balance_at_the_threshold_raises_no_alert(payment_provider):
    payment_provider.balance_kobo = 100_000_000

    check_provider_balance()

    assert list_alert_causes() == []


def test_low_balance_alerts_once_per_day(payment_provider, time_machine):
    payment_provider.balance_kobo = 99_999_999

    check_provider_balance()
    check_provider_balance()
    time_machine.shift(timedelta(days=1))
    check_provider_balance()

    assert sorted(list_alert_causes()) == [
        "provider_balance_low:2027-01-08",
        "provider_balance_low:2027-01-09",
    ]


def test_third_consecutive_balance_failure_raises_an_alert(payment_provider, run_enqueued_tasks):
    payment_provider.is_lookup_available = False

    check_provider_balance()
    run_enqueued_tasks()
    run_enqueued_tasks()

    assert list_alert_causes() == ["provider_balance_check_failed:2027-01-08"]


def test_balance_failure_that_recovers_raises_no_alert(payment_provider, run_enqueued_tasks):
    payment_provider.is_lookup_available = False
    check_provider_balance()
    run_enqueued_tasks()
    payment_provider.is_lookup_available = True

    run_enqueued_tasks()

    assert list_alert_causes() == []


def test_balanced_ledger_raises_no_alert():
    create_customer(balance_kobo=100_000)

    check_ledger()

    assert list_alert_causes() == []


def test_ledger_discrepancy_raises_an_alert():
    create_customer(balance_kobo=100_000)
    execute_statement(update(Wallet).values(balance_kobo=Wallet.balance_kobo + 1))

    check_ledger()

    assert list_alert_causes() == ["reconciliation_failed:2027-01-08"]


def test_reconciliation_that_cannot_finish_raises_an_alert(monkeypatch):
    monkeypatch.setattr(monitoring, "reconcile_ledger", Mock(side_effect=PoolTimeoutError()))

    check_ledger()

    assert list_alert_causes() == ["reconciliation_failed:2027-01-08"]
