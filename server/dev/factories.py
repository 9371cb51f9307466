"""Creates users and cards in a given state, inside a Flask application context."""

from dataclasses import dataclass
from uuid import UUID, uuid4

from sqlalchemy import Connection, select, update

from kaadi.accounts.locking import find_account_by_phone, lock_account
from kaadi.accounts.records import create_account, update_user
from kaadi.agents.stock import match_agent_stock
from kaadi.auth.random_digits import generate_digits
from kaadi.auth.sessions import issue_access_token, rotate_auth_id
from kaadi.auth.transaction_pin import store_transaction_pin
from kaadi.cards.issuing import BatchOrder, PrintedCard, issue_batch
from kaadi.cards.pins import hash_card_pin
from kaadi.cards.redemption import verify_card_pin
from kaadi.clock import get_current_time
from kaadi.db.models.cards import CardStatus, ScratchCard
from kaadi.db.models.ledger import LedgerEvent
from kaadi.db.models.users import Role
from kaadi.ledger.debts import build_debtless_sale_entries
from kaadi.ledger.journal import post_entries
from kaadi.payments.funding import redeem_into_wallet
from kaadi.runtime import begin_transaction

TRANSACTION_PIN = "2580"


@dataclass(frozen=True)
class Login:
    id: UUID
    auth_id: UUID
    phone: str
    super_agent_id: UUID | None
    access_token: str
    transaction_pin: str = TRANSACTION_PIN

    @property
    def headers(self) -> dict[str, str]:
        return {"Authorization": f"Bearer {self.access_token}"}


def create_user(
    role: Role,
    full_name: str,
    *,
    phone: str | None = None,
    super_agent_id: UUID | None = None,
    credit_limit_kobo: int | None = None,
) -> Login:
    """Create a signed-in user with a complete profile. `phone` is in E.164 format."""
    with begin_transaction() as connection:
        phone = phone or _generate_unused_phone(connection)
        user_id = create_account(connection, phone)
        update_user(
            connection,
            user_id,
            full_name=full_name,
            role=role,
            super_agent_id=super_agent_id,
            credit_limit_kobo=credit_limit_kobo,
        )
        store_transaction_pin(connection, user_id, TRANSACTION_PIN)
        auth_id = rotate_auth_id(connection, user_id)
    return Login(user_id, auth_id, phone, super_agent_id, issue_access_token(auth_id))


def create_customer(balance_kobo: int = 0, full_name: str = "Amaka Obi") -> Login:
    customer = create_user(Role.CUSTOMER, full_name)
    if balance_kobo > 0:
        add_funds(customer.id, balance_kobo)
    return customer


def create_super_agent(full_name: str = "Hauwa Yusuf") -> Login:
    return create_user(Role.SUPER_AGENT, full_name)


def create_agent(super_agent_id: UUID | None = None, full_name: str = "Ifeanyi Eze") -> Login:
    super_agent_id = super_agent_id or create_super_agent().id
    return create_user(Role.AGENT, full_name, super_agent_id=super_agent_id)


def create_cards(
    value_kobo: int,
    quantity: int,
    status: CardStatus,
    super_agent_id: UUID | None = None,
    agent_id: UUID | None = None,
) -> list[PrintedCard]:
    """Issue a batch and set its status directly, without recording an allocation or a sale."""
    order = BatchOrder(uuid4(), super_agent_id or create_super_agent().id, value_kobo, quantity)
    with begin_transaction() as connection:
        cards = list(issue_batch(connection, order))
        connection.execute(
            update(ScratchCard)
            .where(ScratchCard.batch_id == order.id)
            .values(
                status=status,
                agent_id=None if status is CardStatus.ISSUED else agent_id,
                sold_at=get_current_time() if status is CardStatus.SOLD else None,
            )
        )
        if status is CardStatus.SOLD:
            entries = build_debtless_sale_entries(value_kobo * quantity)
            post_entries(connection, LedgerEvent.CARD_SALE, entries)
    return cards


def create_card(value_kobo: int = 100_000, status: CardStatus = CardStatus.SOLD) -> PrintedCard:
    return create_cards(value_kobo, 1, status)[0]


def reset_stock_pins(agent_id: UUID) -> list[PrintedCard]:
    """Give each unsold card a PIN derived from its serial, because a stored PIN cannot be read."""
    statement = select(ScratchCard.serial, ScratchCard.value_kobo).where(
        match_agent_stock(agent_id)
    )
    with begin_transaction() as connection:
        cards = [
            PrintedCard(serial, TRANSACTION_PIN + serial, value_kobo)
            for serial, value_kobo in connection.execute(statement.order_by(ScratchCard.serial))
        ]
        for card in cards:
            connection.execute(
                update(ScratchCard)
                .where(ScratchCard.serial == card.serial)
                .values(pin_hash=hash_card_pin(card.card_pin))
            )
    return cards


def add_funds(user_id: UUID, amount_kobo: int) -> None:
    """Redeem a new card of `amount_kobo`, so that the ledger still reconciles."""
    card = verify_card_pin(user_id, create_card(amount_kobo).card_pin)
    with begin_transaction() as connection:
        account = lock_account(connection, user_id)
        redeem_into_wallet(connection, account, card, reference=uuid4())


def _generate_unused_phone(connection: Connection) -> str:
    while True:
        phone = f"+234813{generate_digits(7)}"
        if find_account_by_phone(connection, phone) is None:
            return phone
