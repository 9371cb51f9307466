"""Random sequences of money operations must leave the API and the model in the same state."""

from datetime import timedelta

import pytest
from hypothesis import HealthCheck, seed, settings
from hypothesis.stateful import (
    run_state_machine_as_test,
)

from kaadi.db.models.cards import CardStatus
from tests.state_machine import strategies
from tests.state_machine.driver import (
    POST_PURCHASE_BY_TYPE,
    compare_replay,
    compare_requery,
)
from tests.state_machine.machine import MoneyMachine

SEED = 1
SETTINGS = settings(
    max_examples=30,
    stateful_step_count=30,
    deadline=None,
    suppress_health_check=[HealthCheck.too_slow],
)


def test_random_sequences_agree_with_model(client, time_machine):
    @seed(SEED)
    def create_machine():
        return MoneyMachine(client, time_machine)

    run_state_machine_as_test(create_machine, settings=SETTINGS)


@pytest.mark.parametrize("query_outcome", strategies.QUERY_OUTCOMES)
@pytest.mark.parametrize("order_outcome", strategies.ORDER_OUTCOMES)
def test_every_outcome_pair_agrees_with_model(client, time_machine, order_outcome, query_outcome):
    """Random sequences do not reach every pair for every payment type."""
    machine = MoneyMachine(client, time_machine)
    purchases = [(transaction_type, 150_000) for transaction_type in POST_PURCHASE_BY_TYPE]
    payments = [(purchase, order_outcome) for purchase in purchases]
    cards = [machine.add_card(100_000, CardStatus.SOLD) for _ in range(4)]

    machine.pay_through_provider(index=0, is_pin_valid=True, payments=payments)
    machine.send_deposit(0, cards[:2], order_outcome)
    machine.send_deposit(0, cards[2:], "failed")
    machine.send_free_resend(machine.orders[-1], 200_000, order_outcome)
    machine.advance_time_and_run_requery_job(timedelta(minutes=11), query_outcome)
    for order in machine.orders:
        compare_requery(order, query_outcome)
        compare_replay(order)

    assert len(machine.orders) == 7
    machine.check_wallets()
    machine.check_resendable_amounts()
    machine.check_each_order_was_sent_once()
    machine.check_ledger()
