"""Upgrades a database of release 1.0.0 in which a support message has a long number."""

from sqlalchemy import select

from kaadi.db.models.support import SupportMessage
from tests.helpers.release_1_0_0 import DUMP, upgrade_dump
from tests.helpers.state import fetch_rows


def upgrade_message(body):
    with upgrade_dump(DUMP, f"UPDATE support_messages SET body = '{body}'"):
        [message] = fetch_rows(select(SupportMessage.body))
    return message.body


def test_card_pin_is_masked():
    assert upgrade_message("My card is 4821 7730 1956 0042.") == "My card is •••• •••• •••• 0042."


def test_token_of_the_users_own_bill_is_kept():
    assert upgrade_message("6877 2589 1160 5178 3158") == "6877 2589 1160 5178 3158"
