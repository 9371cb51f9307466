from unittest.mock import Mock

from dev.factories import create_card, create_customer
from dev.fakes.payment_provider import FakeMode
from kaadi.gateways.payment_provider import PaymentKind
from kaadi.payments.requery import requery_transaction
from tests.helpers.requests import post_airtime, post_deposit, post_wallet_transfer
from tests.helpers.state import get_balance_kobo


def list_payloads(events, name):
    return [event.payload for event in events if event.name == name]


def test_transfer_sends_each_party_only_their_own_balance(client, emitted_events):
    sender, recipient = create_customer(100_000), create_customer()

    post_wallet_transfer(client, sender, recipient.phone, 30_000)

    balances = [
        (event.room, event.payload.get("balanceKobo") or event.payload["balanceAfterKobo"])
        for event in emitted_events
    ]
    assert balances == [(str(sender.auth_id), 70_000)] * 2 + [(str(recipient.auth_id), 30_000)] * 2


def test_reversal_emits_final_status_and_balance(client, payment_provider, emitted_events):
    airtime = post_airtime(client, create_customer(100_000), 30_000).json
    payment_provider.set_mode(PaymentKind.TOP_UP, FakeMode.FAILED)
    emitted_events.clear()

    requery_transaction(airtime["id"])

    (transaction,) = list_payloads(emitted_events, "transaction.updated")
    (wallet,) = list_payloads(emitted_events, "wallet.updated")
    assert (transaction["status"], wallet["balanceKobo"]) == ("reversed", 100_000)


def test_failed_deposit_emits_deposit_and_refund(client, payment_provider, emitted_events):
    payment_provider.set_mode(PaymentKind.PAYOUT, FakeMode.FAILED)

    post_deposit(client, create_customer(), create_card().card_pin)

    transactions = list_payloads(emitted_events, "transaction.updated")
    assert [(item["type"], item["status"], item["version"]) for item in transactions] == [
        ("card_deposit", "pending", 1),
        ("card_deposit", "failed", 2),
        ("card_fund", "successful", 1),
    ]


def test_refusal_emits_nothing(client, emitted_events):
    post_airtime(client, create_customer(), 30_000)

    assert emitted_events == []


def test_events_are_emitted_after_commit(client, runtime, monkeypatch):
    sender, recipient = create_customer(100_000), create_customer()
    committed_balances = set()

    def record_committed_balance(name, payload, to):
        committed_balances.add(get_balance_kobo(recipient))

    monkeypatch.setattr(runtime.socketio, "emit", record_committed_balance)

    post_wallet_transfer(client, sender, recipient.phone, 30_000)

    assert committed_balances == {30_000}


def test_failed_emit_does_not_change_response(client, runtime, monkeypatch):
    monkeypatch.setattr(runtime.socketio, "emit", Mock(side_effect=ConnectionError))

    assert post_airtime(client, create_customer(100_000), 30_000).json["status"] == "successful"
