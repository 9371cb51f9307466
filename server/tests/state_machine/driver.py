"""Sends requests to the API, and compares each response with the model's prediction."""

from collections import namedtuple
from contextlib import nullcontext
from functools import partial
from unittest.mock import Mock, patch

from dev.fakes.payment_provider import FakeMode
from dev.gateways import get_fake_payment_provider
from kaadi.gateways.payment_provider import PaymentKind, ProviderUnavailableError
from kaadi.payments.requery import requery_transaction
from tests.helpers.requests import (
    WRONG_PIN,
    generate_reference,
    post_airtime,
    post_bank_transfer,
    post_bill,
    post_data,
    post_redemption,
    post_with_pin,
)
from tests.state_machine.model import RefusalError

AcceptedRequest = namedtuple("AcceptedRequest", ["transaction_id", "transaction", "resend"])

POST_PURCHASE_BY_TYPE = {
    "transfer_bank": post_bank_transfer,
    "airtime": post_airtime,
    "data": lambda client, user, price_kobo, **fields: post_data(
        client, user, amountKobo=price_kobo, **fields
    ),
    "bill": post_bill,
}


def post_funding(client, user, card, is_damaged, **fields):
    if not is_damaged:
        return post_redemption(client, user, card.card_pin, **fields)
    damaged_card = {"serial": card.serial, "partialCardPin": f"?{card.card_pin[1:]}"}
    return post_with_pin(client, user, "/cards/recover", damaged_card | fields)


def choose_pin(post_request, is_pin_valid):
    return post_request if is_pin_valid else partial(post_request, transactionPin=WRONG_PIN)


def use_provider_outcome(outcome):
    """Return a context manager in which every order and status query has `outcome`."""
    provider = get_fake_payment_provider()
    if outcome == "lost":
        drop_order = Mock(side_effect=ProviderUnavailableError)
        return patch.multiple(provider, payout=drop_order, top_up=drop_order, pay_bill=drop_order)
    for kind in PaymentKind:
        provider.set_mode(kind, FakeMode(outcome))
    return nullcontext()


def compare_request(post_request, apply_to_model):
    """Return an AcceptedRequest, or None if the API and the model both refuse."""
    send_request = partial(post_request, reference=generate_reference())
    actual = send_request().json
    try:
        expected = apply_to_model()
    except RefusalError as refusal:
        expected_code = str(refusal)
        assert actual.get("code") == expected_code, (actual, expected_code)
        return None
    assert "code" not in actual, (actual, expected)
    assert actual["type"] == expected.type, (actual, expected)
    assert actual["status"] == expected.status, (actual, expected)
    assert actual["amountKobo"] + actual["feeKobo"] == expected.total_kobo, (actual, expected)
    return AcceptedRequest(actual["id"], expected, send_request)


def compare_replay(request):
    actual = request.resend().json
    assert actual["id"] == request.transaction_id, (actual, request)
    assert actual["status"] == request.transaction.status, (actual, request)
    return actual


def compare_requery(order, outcome):
    with use_provider_outcome(outcome):
        transaction = requery_transaction(order.transaction_id)
    order.transaction.query_status(outcome)
    assert transaction.status == order.transaction.status, (transaction, order)
