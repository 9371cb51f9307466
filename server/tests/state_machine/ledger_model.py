"""The balance of each kind of account, derived from the model's state and not from events."""

from collections import Counter
from dataclasses import dataclass

from tests.state_machine.model import PAYOUT_TYPES, refuse_if

PAYOUT_FEE_KOBO = 1_000
COMMISSION_PERCENT = 2


@dataclass
class Ledger:
    """The totals of the operator's commands, which leave no other trace in the model."""

    remitted_kobo: int = 0
    provider_funding_kobo: int = 0
    adjustment_kobo: int = 0

    def adjust_wallet(self, wallet, change_kobo):
        refuse_if(wallet.balance_kobo + change_kobo < 0, "INSUFFICIENT_BALANCE")
        wallet.balance_kobo += change_kobo
        self.adjustment_kobo += change_kobo

    def calculate_balances(self, wallets, cards, payments, group):
        """Return the nonzero balances except equity, which the trial balance determines."""
        balances = Counter(
            wallet=sum(wallet.balance_kobo for wallet in wallets),
            card_liability=sum(card.value_kobo for card in cards if card.status == "sold"),
            super_agent_debt=group.super_agent_debt_kobo,
            agent_debt=group.agent_debt_kobo,
            agent_debt_contra=-group.agent_debt_kobo,
            operator_bank=self.remitted_kobo - self.provider_funding_kobo,
            provider_float=self.provider_funding_kobo,
            adjustments=self.adjustment_kobo,
        )
        for payment in payments:
            balances.update(dict(list_payment_shares(payment)))
        return {kind: balance_kobo for kind, balance_kobo in balances.items() if balance_kobo}


def list_payment_shares(payment):
    is_refunded = payment.status in ("failed", "reversed")
    if not is_refunded:
        yield "fee_income", payment.total_kobo - payment.amount_kobo
    if payment.status == "pending":
        yield "provider_pending", payment.amount_kobo
    if payment.is_delivered_after_refund:
        yield "adjustments", payment.amount_kobo
    if payment.status == "successful" or payment.is_delivered_after_refund:
        fee_kobo, commission_kobo = calculate_charges(payment)
        yield "provider_fees", fee_kobo
        yield "provider_commission", commission_kobo
        yield "provider_float", commission_kobo - fee_kobo - payment.amount_kobo


def calculate_charges(payment):
    if not payment.has_reported_charges:
        return 0, 0
    if payment.type in PAYOUT_TYPES:
        return PAYOUT_FEE_KOBO, 0
    return 0, payment.amount_kobo * COMMISSION_PERCENT // 100
