"""The test logins and cards that are printed at every start."""

from textwrap import wrap

from sqlalchemy import select

from dev.factories import TRANSACTION_PIN, create_cards
from dev.logins import LOGINS_BY_ROLE
from dev.settings import DevEnvironment
from kaadi.api.fields import format_national_phone
from kaadi.db.models.cards import CardStatus, ScratchCard
from kaadi.db.models.users import Role, User
from kaadi.money import KOBO_PER_NAIRA
from kaadi.runtime import open_connection

UNUSED_CARD_VALUES_KOBO = (100_000, 200_000, 500_000, 500_000)
STOCK_SERIAL_COUNT = 3

_IS_TEST_AGENT = User.phone == LOGINS_BY_ROLE[Role.AGENT].phone


def print_summary() -> None:
    _print_logins()
    _issue_and_print_cards()
    _print_stock_serials()


def _print_logins() -> None:
    print(f"Test logins (transaction PIN {TRANSACTION_PIN}; each SMS code is printed here)")
    for role, login in LOGINS_BY_ROLE.items():
        phone = format_national_phone(login.phone)
        _print_row(role.replace("_", " ").capitalize(), f"{phone}  {login.full_name}")


def _issue_and_print_cards() -> None:
    """Issue new cards, because the PIN of an existing card cannot be read back from its hash."""
    with open_connection() as connection:
        agent = connection.execute(select(User.id, User.super_agent_id).where(_IS_TEST_AGENT)).one()
    print("Unused card PINs")
    for value_kobo in UNUSED_CARD_VALUES_KOBO:
        [card] = create_cards(value_kobo, 1, CardStatus.SOLD, agent.super_agent_id, agent.id)
        _print_card_row(value_kobo, card.card_pin)


def _print_stock_serials() -> None:
    statement = (
        select(ScratchCard.value_kobo, ScratchCard.serial)
        .join(User, User.id == ScratchCard.agent_id)
        .where(_IS_TEST_AGENT, ScratchCard.status == CardStatus.ALLOCATED)
        .order_by(ScratchCard.serial)
        .limit(STOCK_SERIAL_COUNT)
    )
    print("Serials that the agent can sell")
    with open_connection() as connection:
        for card in connection.execute(statement):
            _print_card_row(card.value_kobo, card.serial)
    _print_row("To scan", f"http://localhost:{DevEnvironment().port}/dev/cards.pdf")


def _print_card_row(value_kobo: int, digits: str) -> None:
    _print_row(f"₦{value_kobo // KOBO_PER_NAIRA:,}", " ".join(wrap(digits, width=4)))


def _print_row(label: str, value: str) -> None:
    print(f"  {label:<13}{value}", flush=True)
