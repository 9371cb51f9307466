"""Compares the state of the API with the model's after every step of MoneyMachine."""

from hypothesis.stateful import (
    RuleBasedStateMachine,
    invariant,
)
from sqlalchemy import select

from dev.gateways import get_fake_payment_provider
from kaadi.db.models.cards import ScratchCard
from kaadi.db.models.transactions import Transaction
from kaadi.ledger.reconciliation import reconcile_ledger
from tests.helpers.network import get_json
from tests.helpers.state import (
    fetch_rows,
    get_account_balances,
)


class MoneyInvariants(RuleBasedStateMachine):
    def get_payer(self, order):
        return self.users[self.wallets.index(order.transaction.wallet)]

    def list_deposits(self):
        return [order for order in self.orders if order.transaction.type == "card_deposit"]

    @invariant()
    def check_wallets(self):
        for user, expected in zip(self.users, self.wallets, strict=True):
            wallet = self.client.get("/wallet", headers=user.headers).json
            assert wallet["balanceKobo"] == expected.balance_kobo
            assert wallet["remainingDailyLimitKobo"] == expected.remaining_daily_limit_kobo
            assert (wallet["status"] == "frozen") == expected.is_frozen

    @invariant()
    def check_card_statuses(self):
        statuses_by_serial = dict(fetch_rows(select(ScratchCard.serial, ScratchCard.status)))
        for card in self.cards:
            assert statuses_by_serial[card.serial] == card.status

    @invariant()
    def check_resendable_amounts(self):
        for order in self.list_deposits():
            deposit, path = order.transaction, f"/deposits/{order.transaction_id}/resend"
            actual = get_json(self.client, self.get_payer(order), path)
            assert actual["amountKobo"] == deposit.wallet.get_resendable_amount(deposit)

    @invariant()
    def check_debts(self):
        expected = self.expected_group
        for user, home_path, debt_kobo in [
            (self.group.agent, "/agent/home", expected.agent_debt_kobo),
            (self.group.super_agent, "/superagent/home", expected.super_agent_debt_kobo),
        ]:
            home = get_json(self.client, user, home_path)
            events = get_json(self.client, user, "/debt/history", limit=100)["items"]
            assert home["debt"]["balanceKobo"] == debt_kobo
            assert home["salesToday"]["amountKobo"] == expected.sold_today_kobo
            assert sum(event["amountKobo"] for event in events) == debt_kobo

    @invariant()
    def check_statuses(self):
        rows = fetch_rows(select(Transaction.id, Transaction.status))
        statuses_by_id = {str(row.id): row.status for row in rows}
        for request in self.requests:
            assert statuses_by_id[request.transaction_id] == request.transaction.status

    @invariant()
    def check_each_order_was_sent_once(self):
        payments = get_fake_payment_provider().list_payments()
        assert [(str(row.transaction_id), row.amount_kobo, row.call_count) for row in payments] == [
            (order.transaction_id, order.transaction.amount_kobo, 1)
            for order in self.orders
            if order.transaction.is_received_by_provider
        ]

    @invariant()
    def check_ledger(self):
        balances = get_account_balances()
        del balances["equity"]
        payments = [order.transaction for order in self.orders]
        assert balances == self.expected_ledger.calculate_balances(
            self.wallets, self.cards, payments, self.expected_group
        )
        assert reconcile_ledger() == []
