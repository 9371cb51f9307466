"""The money rules in memory. It imports nothing from the product, so its figures are literals."""

from dataclasses import dataclass, field
from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

DAILY_LIMIT_KOBO = 50_000_000
MAXIMUM_KOBO = 20_000_000
MINIMUM_KOBO_BY_TYPE = {"airtime": 5_000, "transfer_wallet": 10_000, "transfer_bank": 10_000}
PAYOUT_TYPES = ("card_deposit", "transfer_bank")
CODE_BY_CARD_STATUS = {"allocated": "CARD_NOT_ACTIVE", "redeemed": "CARD_USED", "void": "CARD_VOID"}


class RefusalError(Exception):
    """Its message is the error code that the API must return."""


def refuse_if(condition, code):
    if condition:
        raise RefusalError(code)


def get_lagos_time():
    return datetime.now(ZoneInfo("Africa/Lagos"))


@dataclass
class Card:
    serial: str
    card_pin: str
    value_kobo: int
    status: str

    def redeem(self):
        self.check_redeemable()
        self.status = "redeemed"

    def check_redeemable(self):
        refuse_if(self.status != "sold", CODE_BY_CARD_STATUS.get(self.status))


@dataclass(eq=False)
class Transaction:
    wallet: "Wallet | None"
    type: str
    amount_kobo: int
    status: str = "successful"
    created_at: datetime = field(default_factory=get_lagos_time)
    is_received_by_provider: bool = False
    was_not_found: bool = False
    has_reported_charges: bool = False
    is_delivered_after_refund: bool = False
    is_loss_reversed: bool = False
    resent_deposit: "Transaction | None" = None

    @property
    def total_kobo(self):
        if self.type != "transfer_bank" or self.resent_deposit:
            return self.amount_kobo
        if self.amount_kobo <= 500_000:
            return self.amount_kobo + 1_000
        return self.amount_kobo + (2_500 if self.amount_kobo <= 5_000_000 else 5_000)

    @property
    def is_overdue(self):
        age = get_lagos_time() - self.created_at
        return self.status == "pending" and age > timedelta(minutes=10)

    def send_order(self, outcome):
        self.status = "pending"
        self.is_received_by_provider = outcome != "lost"
        self.apply_outcome(outcome)
        return self

    def query_status(self, outcome):
        """A payout that two consecutive queries do not find has failed, once it is overdue."""
        is_not_found = outcome != "timeout" and not self.is_received_by_provider
        if not is_not_found:
            self.apply_outcome(outcome)
        elif self.was_not_found and self.is_overdue and self.type in PAYOUT_TYPES:
            self.apply_outcome("failed")
        self.was_not_found = is_not_found

    def apply_outcome(self, outcome, is_from_provider=True):
        if outcome == "successful" and is_from_provider:
            self.has_reported_charges = True
        if self.status in ("failed", "reversed"):
            self._apply_outcome_after_refund(outcome)
        elif outcome == "successful":
            self.status = "successful"
        elif outcome == "failed":
            self.status = "failed" if self.type == "card_deposit" else "reversed"
            self.wallet.balance_kobo += self.total_kobo

    def _apply_outcome_after_refund(self, outcome):
        if outcome == "successful" and not self.is_loss_reversed:
            self.is_delivered_after_refund = True
        elif outcome == "failed" and self.is_delivered_after_refund:
            self.is_delivered_after_refund = False
            self.is_loss_reversed = True


@dataclass(eq=False)
class Wallet:
    balance_kobo: int
    is_frozen: bool = False
    pin_failure_count: int = 0
    locked_until: datetime = field(default_factory=get_lagos_time)
    outflows: list[Transaction] = field(default_factory=list, repr=False)

    @property
    def remaining_daily_limit_kobo(self):
        return DAILY_LIMIT_KOBO - sum(
            outflow.amount_kobo
            for outflow in self.outflows
            if outflow.status in ("pending", "successful")
            and outflow.created_at.date() == get_lagos_time().date()
        )

    def fund_with_card(self, card, is_pin_valid):
        self._verify_pin(is_pin_valid)
        return self.credit_card(card)

    def credit_card(self, card):
        refuse_if(self.is_frozen, "WALLET_FROZEN")
        card.redeem()
        self.balance_kobo += card.value_kobo
        return Transaction(self, "card_fund", card.value_kobo)

    def deposit_cards(self, cards):
        self._check_not_blocked()
        refuse_if(len({card.serial for card in cards}) < len(cards), "CARD_DUPLICATE")
        for card in cards:
            card.check_redeemable()
        total_kobo = sum(card.value_kobo for card in cards)
        refuse_if(total_kobo > MAXIMUM_KOBO, "AMOUNT_ABOVE_MAXIMUM")
        refuse_if(total_kobo > self.remaining_daily_limit_kobo, "DAILY_LIMIT_EXCEEDED")
        for card in cards:
            card.redeem()
        self.outflows.append(Transaction(self, "card_deposit", total_kobo))
        return self.outflows[-1]

    def get_resendable_amount(self, deposit):
        is_resent = any(
            outflow.resent_deposit is deposit and outflow.status != "reversed"
            for outflow in self.outflows
        )
        return deposit.amount_kobo if deposit.status == "failed" and not is_resent else 0

    def resend_deposit(self, deposit, amount_kobo):
        self._verify_pin(is_pin_valid=True)
        resendable_kobo = self.get_resendable_amount(deposit)
        refuse_if(resendable_kobo == 0, "RESEND_UNAVAILABLE")
        refuse_if(amount_kobo > resendable_kobo, "AMOUNT_ABOVE_MAXIMUM")
        return self._apply_debit(
            Transaction(self, "transfer_bank", amount_kobo, resent_deposit=deposit)
        )

    def transfer_to_wallet(self, recipient, amount_kobo, is_pin_valid):
        self._verify_pin(is_pin_valid)
        refuse_if(recipient is self, "RECIPIENT_IS_SELF")
        refuse_if(recipient.is_frozen, "RECIPIENT_FROZEN")
        debit = self.pay_amount("transfer_wallet", amount_kobo, is_pin_valid)
        recipient.balance_kobo += amount_kobo
        return debit

    def reverse_transfer(self, debit, recipient):
        refuse_if(debit.status == "reversed", "ALREADY_REVERSED")
        refuse_if(debit.amount_kobo > recipient.balance_kobo, "INSUFFICIENT_BALANCE")
        debit.status = "reversed"
        recipient.balance_kobo -= debit.amount_kobo
        self.balance_kobo += debit.amount_kobo

    def pay_amount(self, transaction_type, amount_kobo, is_pin_valid):
        self._verify_pin(is_pin_valid)
        return self._apply_debit(Transaction(self, transaction_type, amount_kobo))

    def _apply_debit(self, debit):
        amount_kobo = debit.amount_kobo
        refuse_if(amount_kobo < MINIMUM_KOBO_BY_TYPE.get(debit.type, 0), "AMOUNT_BELOW_MINIMUM")
        refuse_if(amount_kobo > MAXIMUM_KOBO, "AMOUNT_ABOVE_MAXIMUM")
        refuse_if(amount_kobo > self.remaining_daily_limit_kobo, "DAILY_LIMIT_EXCEEDED")
        refuse_if(debit.total_kobo > self.balance_kobo, "INSUFFICIENT_BALANCE")
        self.balance_kobo -= debit.total_kobo
        self.outflows.append(debit)
        return debit

    def refuse_expired_request(self):
        self._verify_pin(is_pin_valid=True)
        raise RefusalError("REQUEST_EXPIRED")

    def unfreeze(self):
        self.is_frozen = False
        self.pin_failure_count = 0
        self.locked_until = get_lagos_time()

    def _check_not_blocked(self):
        refuse_if(self.is_frozen, "WALLET_FROZEN")
        refuse_if(get_lagos_time() < self.locked_until, "PIN_LOCKED")

    def _verify_pin(self, is_pin_valid):
        self._check_not_blocked()
        if is_pin_valid:
            self.pin_failure_count = 0
            return
        self.pin_failure_count += 1
        self.is_frozen = self.pin_failure_count == 15
        if self.pin_failure_count % 3 == 0:
            self.locked_until = get_lagos_time() + timedelta(minutes=30)
        self._check_not_blocked()
        raise RefusalError("PIN_INVALID")
