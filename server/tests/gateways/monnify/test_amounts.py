import json
from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from kaadi.gateways.monnify.amounts import convert_to_kobo, convert_to_naira


@pytest.mark.parametrize(
    ("amount_kobo", "expected_json"),
    [(100_000, "1000"), (100_050, "1000.5"), (1_999, "19.99"), (999_999_999, "9999999.99")],
)
def test_kobo_is_serialized_as_exact_naira(amount_kobo, expected_json):
    assert json.dumps(convert_to_naira(amount_kobo)) == expected_json


@pytest.mark.parametrize(
    ("naira", "expected_kobo"),
    [(500, 50_000), (Decimal("500.0000"), 50_000), (Decimal("19.99"), 1_999), ("1.15", 115)],
)
def test_naira_is_converted_to_kobo(naira, expected_kobo):
    assert convert_to_kobo(naira) == expected_kobo


def test_fractional_kobo_is_rejected():
    with pytest.raises(ValueError, match="whole number of kobo"):
        convert_to_kobo(Decimal("10.005"))


@pytest.mark.parametrize("naira", ["ten", "NaN", "Infinity", True, []])
def test_value_that_is_not_a_finite_number_is_rejected(naira):
    with pytest.raises(ValueError, match="decimal"):
        convert_to_kobo(naira)


@given(st.integers(min_value=1, max_value=10**15 - 1))
def test_amount_survives_a_json_round_trip(amount_kobo):
    serialized_naira = json.dumps(convert_to_naira(amount_kobo))

    assert convert_to_kobo(json.loads(serialized_naira, parse_float=Decimal)) == amount_kobo
