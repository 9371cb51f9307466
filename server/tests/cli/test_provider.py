import json

import pytest

from kaadi.gateways.payment_provider import Plan
from tests.helpers.commands import run_command


def test_matching_provider_passes_without_a_payment(payment_provider):
    result = run_command("provider", "check")

    assert result.exit_code == 0
    assert "52 of 52 match by code and name" in result.stdout
    assert payment_provider.list_payments() == []


def test_balance_is_printed_in_naira(payment_provider):
    payment_provider.balance_kobo = 123_456_789

    assert "the balance is ₦1,234,567.89" in run_command("provider", "check").stdout


def test_unavailable_provider_is_an_error(payment_provider):
    payment_provider.is_lookup_available = False

    result = run_command("provider", "check")

    assert result.exit_code == 1
    assert "credentials  Lookups of the fake provider are unavailable" in result.stdout


def test_bank_code_unknown_to_the_provider_is_an_error(payment_provider, monkeypatch):
    banks = payment_provider.list_banks()
    del banks["999992"]
    monkeypatch.setattr(payment_provider, "list_banks", lambda: banks)

    result = run_command("provider", "check")

    assert result.exit_code == 1
    assert "999992 OPay is not in the provider's list" in result.stdout


def test_different_bank_name_is_a_warning(payment_provider, monkeypatch):
    banks = payment_provider.list_banks() | {"044": "ACCESS BANK PLC", "999992": "Paycom"}
    monkeypatch.setattr(payment_provider, "list_banks", lambda: banks)

    result = run_command("provider", "check")

    warnings = [line for line in result.stdout.splitlines() if line.startswith("warning")]
    assert result.exit_code == 0
    assert warnings == ["warning  banks        999992 OPay is Paycom at the provider"]


@pytest.mark.parametrize(
    ("method_name", "return_value", "expected_detail"),
    [
        ("list_plans", [], "9mobile has 0 data plans"),
        ("list_billers", [], "internet has no billers"),
    ],
)
def test_missing_catalogue_entry_is_an_error(
    payment_provider, monkeypatch, method_name, return_value, expected_detail
):
    monkeypatch.setattr(payment_provider, method_name, lambda argument: return_value)

    result = run_command("provider", "check")

    assert result.exit_code == 1
    assert expected_detail in result.stdout


def test_electricity_plan_without_a_meter_type_is_reported(payment_provider, monkeypatch):
    monkeypatch.setattr(payment_provider, "list_plans", lambda seller: [Plan("1", "Energy")])

    result = run_command("provider", "check")

    assert "Ikeja Electric: Energy is neither prepaid nor postpaid" in result.stdout


def test_airtime_product_of_each_network_is_printed():
    assert "glo airtime is Top up (glo-airtime)" in run_command("provider", "check").stdout


def test_output_lists_each_other_bank_once(payment_provider, monkeypatch, tmp_path):
    banks = payment_provider.list_banks() | {
        "305": "PAYCOM (OPAY)",
        "00103": "GLOBUS BANK LTD",
        "090001": "Unity  Microfinance Bank",
        "50001": "UNITY MFB",
    }
    monkeypatch.setattr(payment_provider, "list_banks", lambda: banks)
    output_path = tmp_path / "banks.json"

    run_command("provider", "check", "--output", str(output_path))

    assert json.loads(output_path.read_text()) == [
        {
            "code": "090001",
            "name": "Unity Microfinance Bank",
            "nubanCode": None,
            "usesPhoneNumbers": False,
        }
    ]


def test_output_does_not_overwrite_a_file(tmp_path):
    output_path = tmp_path / "banks.json"
    output_path.write_text("existing")

    result = run_command("provider", "check", "--output", str(output_path))

    assert (result.exit_code, output_path.read_text()) == (1, "existing")
