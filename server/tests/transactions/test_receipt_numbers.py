import pytest

from kaadi.transactions.receipt_numbers import format_receipt_number, parse_receipt_number


def test_format_is_stable():
    assert format_receipt_number(1) == "KD-KRVQ-KEBZ"


@pytest.mark.parametrize("sequence_number", [1, 2, 1_000_000, 2**40 - 1])
def test_parse_reverses_format(sequence_number):
    assert parse_receipt_number(format_receipt_number(sequence_number)) == sequence_number


@pytest.mark.parametrize("text", ["kd-krvq-kebz", "KRVQ KEBZ", " KDKRVQKEBZ\n"])
def test_parse_accepts_typed_variants(text):
    assert parse_receipt_number(text) == 1


def test_parse_reads_similar_letters_as_digits():
    assert parse_receipt_number("KD-OILA-AAAA") == parse_receipt_number("KD-011A-AAAA")


@pytest.mark.parametrize("text", ["", "Musa", "KD-KRVQ-KEB", "KD-KRVQ-KEB%"])
def test_parse_returns_none_for_other_text(text):
    assert parse_receipt_number(text) is None
