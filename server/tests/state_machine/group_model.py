"""The debts and credit limits of one agent and super agent, in memory."""

from dataclasses import dataclass, field
from datetime import datetime, timedelta

from tests.state_machine.model import Transaction, get_lagos_time, refuse_if

AGENT_LIMIT_KOBO = 20_000_000
SUPER_AGENT_LIMIT_KOBO = 25_000_000
MAX_SALES_WITHOUT_PIN_KOBO = 2_000_000


@dataclass
class Remittance:
    id: str
    amount_kobo: int
    is_reversed: bool = False
    created_at: datetime = field(default_factory=get_lagos_time)


@dataclass
class Group:
    agent_debt_kobo: int = 0
    super_agent_debt_kobo: int = 0
    sold_without_pin_kobo: int = 0
    sales_by_serial: dict[str, Transaction] = field(default_factory=dict)
    remittances: list[Remittance] = field(default_factory=list)

    @property
    def sold_today_kobo(self):
        return sum(
            sale.amount_kobo
            for sale in self.sales_by_serial.values()
            if sale.status == "successful" and sale.created_at.date() == get_lagos_time().date()
        )

    def sell_card(self, card, has_pin):
        value_kobo = card.value_kobo
        sold_without_pin_kobo = 0 if has_pin else self.sold_without_pin_kobo + value_kobo
        refuse_if(card.status == "void", "CARD_VOID")
        refuse_if(card.status != "allocated", "CARD_ALREADY_SOLD")
        refuse_if(self.agent_debt_kobo + value_kobo > AGENT_LIMIT_KOBO, "CREDIT_LIMIT_EXCEEDED")
        refuse_if(
            self.super_agent_debt_kobo + value_kobo > SUPER_AGENT_LIMIT_KOBO,
            "CREDIT_LIMIT_EXCEEDED",
        )
        refuse_if(sold_without_pin_kobo > MAX_SALES_WITHOUT_PIN_KOBO, "PIN_REQUIRED")
        card.status = "sold"
        self.sold_without_pin_kobo = sold_without_pin_kobo
        self._add_to_debts(value_kobo)
        self.sales_by_serial[card.serial] = Transaction(None, "card_sale", value_kobo)
        return self.sales_by_serial[card.serial]

    def void_card(self, card):
        if card.status == "sold" and card.serial in self.sales_by_serial:
            self.sales_by_serial[card.serial].status = "reversed"
            self._add_to_debts(-card.value_kobo)
        if card.status != "redeemed":
            card.status = "void"

    def record_remittance(self, remittance_id, amount_kobo):
        self.remittances.append(Remittance(remittance_id, amount_kobo))
        self.agent_debt_kobo -= amount_kobo

    def reverse_remittance(self, remittance):
        is_recent = get_lagos_time() - remittance.created_at < timedelta(hours=24)
        if is_recent and not remittance.is_reversed:
            remittance.is_reversed = True
            self.agent_debt_kobo += remittance.amount_kobo

    def _add_to_debts(self, amount_kobo):
        self.agent_debt_kobo += amount_kobo
        self.super_agent_debt_kobo += amount_kobo
