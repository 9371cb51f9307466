"""Creates a batch of cards with consecutive serials."""

from collections.abc import Iterator
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import ARRAY, Connection, LargeBinary, Text, bindparam, func, select, text
from sqlalchemy.dialects.postgresql import insert

from kaadi.auth.random_digits import generate_digits
from kaadi.cards.pins import CARD_PIN_LENGTH, hash_card_pin
from kaadi.cards.serials import FIRST_SEQUENCE_NUMBER, build_serial, get_sequence_number
from kaadi.clock import get_current_time
from kaadi.db.models.cards import CardBatch, ScratchCard
from kaadi.db.models.deployment import SerialGap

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
    value_kobo: int


_card_values = select(
    func.unnest(bindparam("serials", type_=ARRAY(Text))).label("serial"),
    func.unnest(bindparam("pin_hashes", type_=ARRAY(LargeBinary))).label("pin_hash"),
    CardBatch.id.label("batch_id"),
    CardBatch.super_agent_id,
    CardBatch.denomination_kobo.label("value_kobo"),
).where(CardBatch.id == bindparam("new_batch_id"))

_INSERT_CARDS = (
    insert(ScratchCard)
    .from_select(_card_values.selected_columns.keys(), _card_values)
    .on_conflict_do_nothing(index_elements=[ScratchCard.pin_hash])
    .returning(ScratchCard.serial)
)


def lock_batches(connection: Connection) -> None:
    """Wait until no batch is being issued, and prevent issuing until the transaction ends."""
    connection.execute(text("LOCK TABLE card_batches IN SHARE ROW EXCLUSIVE MODE"))


def read_next_sequence_number(connection: Connection) -> int:
    last_serial = connection.scalar(select(func.max(ScratchCard.serial)))
    after_last_card = get_sequence_number(last_serial) + 1 if last_serial else FIRST_SEQUENCE_NUMBER
    after_last_gap = connection.scalar(select(func.max(SerialGap.next_sequence_number)))
    return max(after_last_card, after_last_gap or 0)


def issue_batch(connection: Connection, order: BatchOrder) -> Iterator[PrintedCard]:
    """Insert the batch while iterating, and yield each card with the only clear copy of its PIN."""
    # One batch is issued at a time, so that its serials are consecutive.
    lock_batches(connection)
    connection.execute(insert(CardBatch).values(**vars(order), created_at=get_current_time()))
    start = read_next_sequence_number(connection)
    stop = start + order.quantity
    for chunk_start in range(start, stop, INSERT_CHUNK_SIZE):
        sequence_numbers = range(chunk_start, min(chunk_start + INSERT_CHUNK_SIZE, stop))
        serials = [build_serial(number) for number in sequence_numbers]
        yield from _insert_cards(connection, order, serials)


def _insert_cards(
    connection: Connection, order: BatchOrder, serials: list[str]
) -> list[PrintedCard]:
    """Insert a card for each serial. A card whose PIN another card has gets a new PIN."""
    pins_by_serial: dict[str, str] = {}
    remaining_serials = serials
    while remaining_serials:
        new_pins = {serial: generate_digits(CARD_PIN_LENGTH) for serial in remaining_serials}
        parameters = {
            "new_batch_id": order.id,
            "serials": remaining_serials,
            "pin_hashes": [hash_card_pin(card_pin) for card_pin in new_pins.values()],
        }
        inserted_serials = set(connection.scalars(_INSERT_CARDS, parameters).all())
        pins_by_serial |= new_pins
        remaining_serials = [serial for serial in new_pins if serial not in inserted_serials]
    return [
        PrintedCard(serial, pins_by_serial[serial], order.denomination_kobo) for serial in serials
    ]
