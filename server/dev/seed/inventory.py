"""One super agent's cards, from issue to sale."""

from uuid import uuid4

from sqlalchemy import func, select

from dev.factories import Login, create_cards
from kaadi.agents.movements import move_stock
from kaadi.agents.sales import record_sale
from kaadi.agents.schemas import MovementRequest, SaleRequest
from kaadi.agents.stock import match_agent_stock
from kaadi.db.models.cards import CardStatus, ScratchCard
from kaadi.runtime import open_connection


class Inventory:
    def __init__(self, super_agent: Login) -> None:
        self._super_agent_id = super_agent.id
        self._card_pins_by_serial: dict[str, str] = {}

    def issue_cards(self, value_kobo: int, quantity: int) -> None:
        cards = create_cards(value_kobo, quantity, CardStatus.ISSUED, self._super_agent_id)
        self._card_pins_by_serial |= {card.serial: card.card_pin for card in cards}

    def move_cards(
        self, request_class: type[MovementRequest], agent: Login, value_kobo: int, quantity: int
    ) -> None:
        request = request_class(
            reference=uuid4(), agent_id=agent.id, denomination_kobo=value_kobo, quantity=quantity
        )
        move_stock(self._super_agent_id, request)

    def sell_card(self, agent: Login, value_kobo: int) -> str:
        """Sell the agent's card with the lowest serial, and return its PIN."""
        statement = select(func.min(ScratchCard.serial)).where(
            match_agent_stock(agent.id), ScratchCard.value_kobo == value_kobo
        )
        with open_connection() as connection:
            serial = connection.execute(statement).scalar_one()
        request = SaleRequest(
            reference=uuid4(), serial=serial, transaction_pin=agent.transaction_pin
        )
        record_sale(agent.id, request)
        return self._card_pins_by_serial[serial]
