"""Creates a batch of cards with consecutive serials."""

from collections.abc import Iterator
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import Connection, func, insert, select, text

from kaadi.auth.random_digits import generate_digits
from kaadi.cards.pins import CARD_PIN_LENGTH, hash_card_pin
from kaadi.cards.serials import FIRST_SEQUENCE_NUMBER, build_serial, get_sequence_number
from kaadi.clock import get_current_time
from kaadi.db.models.cards import CardBatch, ScratchCard

INSERT_CHUNK_SIZE = 1_000


@dataclass(frozen=True)
class BatchOrder:
    id: UUID
    super_agent_id: UUID
    denomination_kobo: int
    quantity: int


@dataclass(frozen=True)
class PrintedCard:
    serial: str
    card_pin: str = field(repr=False)


def issue_batch(connection: Connection, order: BatchOrder) -> Iterator[PrintedCard]:
    """Insert the batch while iterating, and yield each card with the only clear copy of its PIN."""
    # One batch is issued at a time, so that its serials are consecutive.
    connection.execute(text("LOCK TABLE card_batches IN SHARE ROW EXCLUSIVE MODE"))
    connection.execute(insert(CardBatch).values(**vars(order), created_at=get_current_time()))
    last_serial = connection.scalar(select(func.max(ScratchCard.serial)))
    start = get_sequence_number(last_serial) + 1 if last_serial else FIRST_SEQUENCE_NUMBER
    stop = start + order.quantity
    for chunk_start in range(start, stop, INSERT_CHUNK_SIZE):
        sequence_numbers = range(chunk_start, min(chunk_start + INSERT_CHUNK_SIZE, stop))
        yield from _insert_cards(connection, order, sequence_numbers)


def _insert_cards(
    connection: Connection, order: BatchOrder, sequence_numbers: range
) -> list[PrintedCard]:
    cards = [
        PrintedCard(build_serial(number), generate_digits(CARD_PIN_LENGTH))
        for number in sequence_numbers
    ]
    connection.execute(
        insert(ScratchCard).values(
            batch_id=order.id,
            super_agent_id=order.super_agent_id,
            value_kobo=order.denomination_kobo,
        ),
        [{"serial": card.serial, "pin_hash": hash_card_pin(card.card_pin)} for card in cards],
    )
    return cards
