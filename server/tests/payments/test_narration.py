from unittest.mock import Mock

import pytest

from dev.factories import create_card, create_customer
from kaadi.payments.narration import build_payout_narration
from tests.helpers.requests import post_deposit


def test_provider_gets_the_sender_and_the_receipt_number(client, payment_provider, monkeypatch):
    monkeypatch.setattr(payment_provider, "payout", Mock(wraps=payment_provider.payout))
    customer = create_customer(full_name="Amaka Obi")

    deposit = post_deposit(client, customer, create_card().card_pin, narration="Rice").json

    [order] = payment_provider.payout.call_args.args
    assert order.narration == f"Amaka Obi - Rice - {deposit['receiptNumber']}"


@pytest.mark.parametrize(
    ("sender_name", "narration", "expected_narration"),
    [
        ("Amaka Obi", None, "Amaka Obi - KD-7Q4M-X2PA"),
        ("Ọláolúwa Ɗanjuma", "₦500 gift 🎂", "Olaoluwa Danjuma - N500 gift - KD-7Q4M-X2PA"),
        ("موسى", "🙏🏾", "Kaadi - KD-7Q4M-X2PA"),
    ],
)
def test_narration_is_ascii(sender_name, narration, expected_narration):
    assert build_payout_narration(sender_name, narration, "KD-7Q4M-X2PA") == expected_narration


def test_long_narration_is_cut_to_100_characters_before_the_receipt_number():
    narration = build_payout_narration("Amaka Obi", "x" * 100, "KD-7Q4M-X2PA")

    assert narration == f"Amaka Obi - {'x' * 73} - KD-7Q4M-X2PA"
