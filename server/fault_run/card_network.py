"""A group whose agents sell cards and remit during the faults, while voids race redemptions."""

from collections.abc import Callable, Iterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from dataclasses import dataclass, field
from random import Random
from threading import Event

from flask import current_app
from sqlalchemy.exc import SQLAlchemyError

from dev.factories import Login, create_cards, create_customer, create_super_agent, create_user
from fault_run.client import RETRY_DELAY_SECONDS, Outcome
from fault_run.workload import Instruction, Payment
from kaadi.accounts.locking import read_account
from kaadi.agents.credit import read_seller, read_super_agent_debt
from kaadi.backoffice.card_changes import require_card, void_card
from kaadi.backoffice.errors import CommandError
from kaadi.cards.issuing import PrintedCard
from kaadi.db.models.cards import CardStatus
from kaadi.db.models.transactions import TransactionType
from kaadi.db.models.users import Role
from kaadi.errors import ErrorCode
from kaadi.runtime import begin_transaction, open_connection

AGENT_COUNT = 4
CARD_VALUE_KOBO = 50_000
CREDIT_LIMIT_KOBO = 3 * CARD_VALUE_KOBO
REMITTANCE_KOBO = 2 * CARD_VALUE_KOBO
REMITTANCE_PATH = "/superagent/remittances"
VOID_PROBABILITY = 0.3
# A void needs no HTTP request, so without a delay it would always win.
MAX_VOID_DELAY_SECONDS = 1

PaymentSender = Callable[[Payment], Outcome]


@dataclass
class AgentRecord:
    """What one agent, the agent's buyer, the super agent and the operator were told."""

    agent: Login
    buyer: Login
    cards: list[PrintedCard]
    sale_count: int = 0
    remittance_count: int = 0
    peak_debt_kobo: int = 0
    voided_serials: set[str] = field(default_factory=set)
    redeemed_serials: set[str] = field(default_factory=set)

    @property
    def sold_kobo(self) -> int:
        return (self.sale_count - len(self.voided_serials)) * CARD_VALUE_KOBO

    @property
    def debt_kobo(self) -> int:
        return self.sold_kobo - self.remittance_count * REMITTANCE_KOBO


class CardNetwork:
    def __init__(self, cards_per_agent: int, random: Random) -> None:
        self._create_app_context = current_app.app_context
        self._random = random
        self._super_agent = create_super_agent()
        self.records = [self._create_record(cards_per_agent) for _ in range(AGENT_COUNT)]

    def trade_card(self, record: AgentRecord, send: PaymentSender, abort_event: Event) -> None:
        """Attempt one sale. A refusal at the credit limit is followed by a remittance."""
        card = record.cards.pop()
        sale = Instruction("/agent/sales", CARD_VALUE_KOBO, {"serial": card.serial})
        outcome = send(Payment(TransactionType.CARD_SALE, record.agent, sale))
        if outcome.receipts:
            record.sale_count += 1
            record.peak_debt_kobo = max(record.peak_debt_kobo, record.debt_kobo)
            if self._random.random() < VOID_PROBABILITY:
                self._race_void_and_redemption(record, card, send, abort_event)
        elif ErrorCode.CREDIT_LIMIT_EXCEEDED in outcome.results:
            fields: dict[str, object] = {"agentId": str(record.agent.id)}
            remittance = Instruction(
                REMITTANCE_PATH, REMITTANCE_KOBO, fields, lookup_path=REMITTANCE_PATH
            )
            if send(Payment(TransactionType.CARD_SALE, self._super_agent, remittance)).receipts:
                record.remittance_count += 1

    def count_events(self) -> dict[str, int]:
        return {
            "sales": sum(record.sale_count for record in self.records),
            "remittances": sum(record.remittance_count for record in self.records),
            "races won by the void": sum(len(record.voided_serials) for record in self.records),
            "races won by the buyer": sum(len(record.redeemed_serials) for record in self.records),
        }

    def find_discrepancies(self) -> Iterator[str]:
        with open_connection() as connection:
            group_debt_kobo = read_super_agent_debt(connection, self._super_agent.id).balance_kobo
        sold_kobo = sum(record.sold_kobo for record in self.records)
        if group_debt_kobo != sold_kobo:
            yield f"The super agent owes {group_debt_kobo} kobo, expected {sold_kobo}"
        for record in self.records:
            yield from _find_agent_discrepancies(record)

    def _create_record(self, card_count: int) -> AgentRecord:
        super_agent_id = self._super_agent.id
        agent = create_user(
            Role.AGENT,
            "Ifeanyi Eze",
            super_agent_id=super_agent_id,
            credit_limit_kobo=CREDIT_LIMIT_KOBO,
        )
        cards = create_cards(
            CARD_VALUE_KOBO, card_count, CardStatus.ALLOCATED, super_agent_id, agent.id
        )
        return AgentRecord(agent, create_customer(), cards)

    def _race_void_and_redemption(
        self, record: AgentRecord, card: PrintedCard, send: PaymentSender, abort_event: Event
    ) -> None:
        redemption = Instruction(
            "/cards/redeem", CARD_VALUE_KOBO, {"cardPin": card.card_pin}, card_pins=[card.card_pin]
        )
        with ThreadPoolExecutor(1) as executor:
            is_void = executor.submit(self._void_card, card.serial, abort_event)
            if send(Payment(TransactionType.CARD_FUND, record.buyer, redemption)).receipts:
                record.redeemed_serials.add(card.serial)
        if is_void.result():
            record.voided_serials.add(card.serial)

    def _void_card(self, serial: str, abort_event: Event) -> bool:
        """Retry through outages, as an operator would, and return whether the card is void."""
        delay_seconds = self._random.uniform(0, MAX_VOID_DELAY_SECONDS)
        while not abort_event.wait(delay_seconds):
            with self._create_app_context(), suppress(SQLAlchemyError):
                with suppress(CommandError), begin_transaction() as connection:
                    void_card(connection, serial, allow_sold=True)
                    return True
                # An earlier attempt may have committed before its connection failed.
                with open_connection() as connection:
                    return require_card(connection, serial).status is CardStatus.VOID
            delay_seconds = RETRY_DELAY_SECONDS
        raise TimeoutError(f"The void of card {serial} has no certain outcome")


def _find_agent_discrepancies(record: AgentRecord) -> Iterator[str]:
    with open_connection() as connection:
        debt_kobo = read_seller(connection, record.agent.id).debt_kobo
        balance_kobo = read_account(connection, record.buyer.id).balance_kobo
    redeemed_kobo = len(record.redeemed_serials) * CARD_VALUE_KOBO
    if debt_kobo != record.debt_kobo:
        yield f"Agent {record.agent.phone} owes {debt_kobo} kobo, expected {record.debt_kobo}"
    if record.peak_debt_kobo > CREDIT_LIMIT_KOBO:
        yield f"Agent {record.agent.phone} owed {record.peak_debt_kobo} kobo, above the limit"
    if balance_kobo != redeemed_kobo:
        yield f"Buyer {record.buyer.phone} has {balance_kobo} kobo, expected {redeemed_kobo}"
    for serial in record.voided_serials & record.redeemed_serials:
        yield f"Card {serial} was both voided and redeemed"
