"""Applies each money operation to both the API and the model."""

from contextlib import suppress
from datetime import datetime
from functools import partial

from hypothesis import strategies as st
from hypothesis.stateful import (
    precondition,
    rule,
)

from dev.factories import create_cards, create_customer
from dev.gateways import get_fake_payment_provider
from kaadi.clock import LAGOS, get_current_time
from kaadi.db.models.cards import CardStatus
from kaadi.payments.requery import REQUERY_MIN_AGE, list_unresolved_ids, requery_transaction
from kaadi.transactions.receipt_numbers import format_receipt_number
from tests.helpers.agents import create_group, post_sale
from tests.helpers.commands import run_with_reason
from tests.helpers.network import post_remittance, post_remittance_reversal
from tests.helpers.requests import (
    post_airtime,
    post_bank_transfer,
    post_deposit,
    post_wallet_transfer,
)
from tests.helpers.state import (
    delete_all_rows,
    freeze_wallet,
    get_transaction,
    set_user_columns,
)
from tests.state_machine import group_model, ledger_model, model, strategies
from tests.state_machine.driver import (
    POST_PURCHASE_BY_TYPE,
    choose_pin,
    compare_replay,
    compare_requery,
    compare_request,
    post_funding,
    use_provider_outcome,
)
from tests.state_machine.invariants import MoneyInvariants
from tests.state_machine.strategies import draw_item, pin_validity, user_indexes

OPENING_BALANCES_KOBO = (200_000_000, 6_000_000, 0)
# Close to midnight, when the daily limit resets.
START_TIME = datetime(2027, 1, 8, 23, 20, tzinfo=LAGOS)


class MoneyMachine(MoneyInvariants):
    def __init__(self, client, time_machine):
        super().__init__()
        time_machine.move_to(START_TIME.timestamp(), tick=False)
        delete_all_rows()
        get_fake_payment_provider().reset()
        self.client = client
        self.time_machine = time_machine
        self.group = create_group()
        set_user_columns(
            self.group.super_agent, credit_limit_kobo=group_model.SUPER_AGENT_LIMIT_KOBO
        )
        self.expected_group = group_model.Group()
        self.expected_ledger = ledger_model.Ledger()
        self.users = [create_customer(balance_kobo) for balance_kobo in OPENING_BALANCES_KOBO]
        self.wallets = [model.Wallet(balance_kobo) for balance_kobo in OPENING_BALANCES_KOBO]
        self.cards = []
        self.requests = []
        self.orders = []
        self.transfers = []
        self.add_card(100_000, CardStatus.ALLOCATED)

    def add_card(self, value_kobo, status):
        [card] = create_cards(value_kobo, 1, status, self.group.super_agent.id, self.group.agent.id)
        self.cards.append(model.Card(card.serial, card.card_pin, value_kobo, status.value))
        return self.cards[-1]

    def draw_card(self, data, new_card_status=CardStatus.SOLD):
        """Return a new card, or one of the existing cards in any status."""
        if self.cards and data.draw(st.booleans()):
            return draw_item(data, self.cards)
        return self.add_card(data.draw(strategies.card_values_kobo), new_card_status)

    def send_request(self, post_request, apply_to_model):
        if request := compare_request(post_request, apply_to_model):
            self.requests.append(request)
        return request

    def send_order(self, post_request, apply_to_model, outcome):
        with use_provider_outcome(outcome):
            request = self.send_request(post_request, lambda: apply_to_model().send_order(outcome))
        if request:
            self.orders.append(request)

    def send_deposit(self, index, cards, outcome):
        first_pin, *other_pins = [card.card_pin for card in cards]
        post_request = partial(
            post_deposit, self.client, self.users[index], first_pin, additionalCardPins=other_pins
        )
        self.send_order(post_request, partial(self.wallets[index].deposit_cards, cards), outcome)

    def send_free_resend(self, order, amount_kobo, outcome):
        deposit, payer = order.transaction, self.get_payer(order)
        fields = {"failedDepositId": order.transaction_id}
        post_request = partial(post_bank_transfer, self.client, payer, amount_kobo, **fields)
        apply_to_model = partial(deposit.wallet.resend_deposit, deposit, amount_kobo)
        self.send_order(post_request, apply_to_model, outcome)

    @rule(data=st.data(), pin_presences=st.lists(st.booleans(), min_size=1, max_size=4))
    def sell_cards(self, data, pin_presences):
        """Several sales in one step let short sequences reach the credit limits."""
        agent = self.group.agent
        for has_pin in pin_presences:
            card = self.draw_card(data, CardStatus.ALLOCATED)
            pin = agent.transaction_pin if has_pin else None
            post_request = partial(post_sale, self.client, agent, card.serial, transactionPin=pin)
            self.send_request(post_request, partial(self.expected_group.sell_card, card, has_pin))

    @rule(amount_kobo=strategies.amounts_kobo)
    def record_agent_remittance(self, amount_kobo):
        remittance = post_remittance(self.client, self.group, amount_kobo).json
        self.expected_group.record_remittance(remittance["id"], amount_kobo)

    @precondition(lambda self: self.expected_group.remittances)
    @rule(data=st.data())
    def reverse_agent_remittance(self, data):
        remittance = draw_item(data, self.expected_group.remittances)
        post_remittance_reversal(self.client, self.group, remittance.id)
        self.expected_group.reverse_remittance(remittance)

    @rule(amount_kobo=strategies.card_values_kobo)
    def record_super_agent_remittance(self, amount_kobo):
        run_with_reason("debts", "record-payment", self.group.super_agent.phone, amount_kobo // 100)
        self.expected_group.super_agent_debt_kobo -= amount_kobo
        self.expected_ledger.remitted_kobo += amount_kobo

    @rule(data=st.data(), index=user_indexes, is_damaged=st.booleans(), is_pin_valid=pin_validity)
    def fund_wallet(self, data, index, is_damaged, is_pin_valid):
        card = self.draw_card(data)
        post_request = partial(post_funding, self.client, self.users[index], card, is_damaged)
        apply_to_model = partial(self.wallets[index].fund_with_card, card, is_pin_valid)
        self.send_request(choose_pin(post_request, is_pin_valid), apply_to_model)

    @rule(data=st.data(), index=user_indexes, outcome=strategies.order_outcomes)
    def deposit_any_cards(self, data, index, outcome):
        cards = [self.draw_card(data) for _ in range(data.draw(st.integers(1, 3)))]
        self.send_deposit(index, cards, outcome)

    @rule(index=user_indexes, card_count=st.integers(1, 10), outcome=strategies.deposit_outcomes)
    def deposit_sold_cards(self, index, card_count, outcome):
        """Eight of these cards are exactly the maximum."""
        cards = [self.add_card(2_500_000, CardStatus.SOLD) for _ in range(card_count)]
        self.send_deposit(index, cards, outcome)

    @precondition(lambda self: self.list_deposits())
    @rule(data=st.data(), outcomes=st.lists(strategies.deposit_outcomes, min_size=1, max_size=3))
    def resend_deposit(self, data, outcomes):
        order = draw_item(data, self.list_deposits())
        for outcome in outcomes:
            amount_kobo = order.transaction.amount_kobo + data.draw(strategies.offsets_kobo)
            self.send_free_resend(order, amount_kobo, outcome)

    @rule(
        index=user_indexes,
        recipient_offset=st.sampled_from([1, 1, 2, 2, 0]),
        amount_kobo=strategies.amounts_kobo,
        is_pin_valid=pin_validity,
    )
    def transfer_to_wallet(self, index, recipient_offset, amount_kobo, is_pin_valid):
        recipient_index = (index + recipient_offset) % len(self.users)
        user, phone = self.users[index], self.users[recipient_index].phone
        sender, recipient = self.wallets[index], self.wallets[recipient_index]
        post_request = partial(post_wallet_transfer, self.client, user, phone, amount_kobo)
        apply_to_model = partial(sender.transfer_to_wallet, recipient, amount_kobo, is_pin_valid)
        if request := self.send_request(choose_pin(post_request, is_pin_valid), apply_to_model):
            self.transfers.append((request, recipient))

    @precondition(lambda self: self.transfers)
    @rule(data=st.data())
    def reverse_transfer(self, data):
        request, recipient = draw_item(data, self.transfers)
        run_with_reason("transactions", "reverse", request.transaction_id)
        with suppress(model.RefusalError):
            request.transaction.wallet.reverse_transfer(request.transaction, recipient)

    @rule(
        index=user_indexes, amount_kobo=strategies.card_values_kobo, sign=st.sampled_from([1, -1])
    )
    def adjust_wallet(self, index, amount_kobo, sign):
        option = "--increase" if sign > 0 else "--reduce"
        run_with_reason("wallets", "adjust", self.users[index].phone, option, amount_kobo // 100)
        with suppress(model.RefusalError):
            self.expected_ledger.adjust_wallet(self.wallets[index], sign * amount_kobo)

    @rule(amount_kobo=strategies.card_values_kobo)
    def fund_provider(self, amount_kobo):
        run_with_reason("ledger", "fund-provider", amount_kobo // 100)
        self.expected_ledger.provider_funding_kobo += amount_kobo

    @rule(
        index=user_indexes,
        is_pin_valid=pin_validity,
        payments=st.lists(
            st.tuples(strategies.purchases, strategies.order_outcomes), min_size=1, max_size=4
        ),
    )
    def pay_through_provider(self, index, is_pin_valid, payments):
        """Several payments in one step let short sequences reach the PIN lock and daily limit."""
        user, wallet = self.users[index], self.wallets[index]
        for (transaction_type, amount_kobo), outcome in payments:
            post_purchase = choose_pin(POST_PURCHASE_BY_TYPE[transaction_type], is_pin_valid)
            post_request = partial(post_purchase, self.client, user, amount_kobo)
            apply_to_model = partial(wallet.pay_amount, transaction_type, amount_kobo, is_pin_valid)
            self.send_order(post_request, apply_to_model, outcome)

    @rule(index=user_indexes)
    def send_expired_request(self, index):
        expires_at = get_current_time().isoformat()
        user = self.users[index]
        post_request = partial(post_airtime, self.client, user, 5_000, expiresAt=expires_at)
        self.send_request(post_request, self.wallets[index].refuse_expired_request)

    @precondition(lambda self: self.requests)
    @rule(data=st.data(), index=user_indexes)
    def reuse_reference(self, data, index):
        replay = compare_replay(draw_item(data, self.requests))
        reuse = post_airtime(self.client, self.users[index], 7_777, reference=replay["reference"])
        assert reuse.json["code"] == "REFERENCE_CONFLICT"

    @precondition(lambda self: self.orders)
    @rule(data=st.data(), outcomes=st.lists(strategies.query_outcomes, min_size=1, max_size=3))
    def requery_order(self, data, outcomes):
        order = draw_item(data, self.orders)
        for outcome in outcomes:
            compare_requery(order, outcome)

    @rule(duration=strategies.durations, outcome=strategies.query_outcomes)
    def advance_time_and_run_requery_job(self, duration, outcome):
        self.time_machine.shift(duration)
        with use_provider_outcome(outcome):
            for transaction_id in list_unresolved_ids(REQUERY_MIN_AGE):
                requery_transaction(transaction_id)
        for order in self.orders:
            if order.transaction.is_overdue:
                order.transaction.query_status(outcome)

    @precondition(lambda self: any(order.transaction.is_overdue for order in self.orders))
    @rule(data=st.data(), outcome=strategies.final_outcomes)
    def resolve_as_operator(self, data, outcome):
        order = draw_item(data, [order for order in self.orders if order.transaction.is_overdue])
        number = format_receipt_number(get_transaction(order.transaction_id).sequence_number)
        with use_provider_outcome("timeout"):
            run_with_reason("transactions", "resolve", number, outcome, "--confirmed-by-provider")
        order.transaction.apply_outcome(outcome)

    @rule(data=st.data(), index=user_indexes)
    def redeem_as_operator(self, data, index):
        card = self.draw_card(data)
        run_with_reason("cards", "redeem", card.serial, "--customer", self.users[index].phone)
        with suppress(model.RefusalError):
            self.wallets[index].credit_card(card)

    @rule(data=st.data())
    def void_card(self, data):
        card = self.draw_card(data)
        run_with_reason("cards", "void", card.serial, "--allow-sold")
        self.expected_group.void_card(card)

    @rule(index=st.sampled_from([2, 1]))
    def toggle_freeze(self, index):
        if self.wallets[index].is_frozen:
            run_with_reason("accounts", "unfreeze", self.users[index].phone)
            self.wallets[index].unfreeze()
        else:
            freeze_wallet(self.users[index])
            self.wallets[index].is_frozen = True
