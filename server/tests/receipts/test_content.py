"""The app's tests read cases.json too, which keeps its receipts equal to the server's."""

import json
from pathlib import Path

import pytest

from kaadi.db.models.transactions import TransactionStatus, TransactionType
from kaadi.receipts.content import build_receipt
from kaadi.receipts.formatting import format_account_name, shorten_name
from kaadi.transactions.receipt_numbers import parse_receipt_number
from kaadi.transactions.schemas import TransactionResponse

CASES = json.loads(Path(__file__).with_name("cases.json").read_bytes())


def test_cases_cover_every_type():
    assert {case["fields"]["type"] for case in CASES["receipts"]} == set(TransactionType)


@pytest.mark.parametrize("status", TransactionStatus)
@pytest.mark.parametrize("case", CASES["receipts"], ids=lambda case: case["name"])
def test_receipt_matches_shared_case(case, status):
    fields = CASES["commonFields"] | case["fields"]
    sequence_number = parse_receipt_number(fields["receiptNumber"])
    transaction = TransactionResponse(
        **fields,
        status=status,
        sequence_number=sequence_number,
        provider_fee_kobo=None,
        provider_commission_kobo=None,
    )

    receipt = build_receipt(transaction, CASES["ownerName"])

    assert (receipt.title, receipt.amount) == (case["title"], CASES["amount"])
    assert receipt.status_label == CASES["statusLabels"][status]
    assert [": ".join(row) for row in receipt.values_by_label.items()] == case["rows"]


@pytest.mark.parametrize(("name", "expected_name"), CASES["accountNames"].items())
def test_account_name_matches_shared_case(name, expected_name):
    assert format_account_name(name) == expected_name


@pytest.mark.parametrize(
    ("name", "expected_name"),
    [("Musa Bello", "Musa B."), ("Eze,Ngozi Ada", "Eze N. A."), ("Ọláolúwa", "Ọláolúwa")],
)
def test_shortened_name_keeps_only_the_first_word(name, expected_name):
    assert shorten_name(name) == expected_name
