import pytest

from dev.factories import create_customer

NO_FEE = [{"upToKobo": None, "feeKobo": 0}]
BANK_TRANSFER_FEE_TIERS = [
    {"upToKobo": 500_000, "feeKobo": 1_000},
    {"upToKobo": 5_000_000, "feeKobo": 2_500},
    {"upToKobo": None, "feeKobo": 5_000},
]


@pytest.fixture
def config(client):
    return client.get("/config", headers=create_customer().headers).json


def test_config_lists_the_rules_of_each_payment_type(config):
    field_names = ["type", "fundingSource", "feeTiers", "minimumKobo", "maximumKobo"]

    assert [[rules[name] for name in field_names] for rules in config["paymentTypes"]] == [
        ["card_deposit", "card", NO_FEE, None, 20_000_000],
        ["transfer_wallet", "wallet", NO_FEE, 10_000, 20_000_000],
        ["transfer_bank", "wallet", BANK_TRANSFER_FEE_TIERS, 10_000, 20_000_000],
        ["airtime", "wallet", NO_FEE, 5_000, 20_000_000],
        ["data", "wallet", NO_FEE, None, 20_000_000],
        ["bill", "wallet", NO_FEE, None, 20_000_000],
    ]


def test_config_lists_the_input_limits(config):
    expected_limits = {
        "maxNameLength": 80,
        "maxNarrationLength": 100,
        "maxLabelLength": 40,
        "maxCustomerRefLength": 50,
        "maxMessageLength": 1000,
        "minOutletTextLength": 2,
        "maxOutletNameLength": 60,
        "maxOutletTownLength": 40,
        "maxOutletAddressLength": 120,
        "maxDebtAmountKobo": 100_000_000_000,
    }

    assert config["inputLimits"].items() >= expected_limits.items()


def test_config_keeps_the_fields_of_release_1_0_0(config):
    expected_fields = {
        "bankTransferFeeTiers": BANK_TRANSFER_FEE_TIERS,
        "minAirtimeKobo": 5_000,
        "minTransferKobo": 10_000,
        "maxPaymentKobo": 20_000_000,
        "dailyLimitKobo": 50_000_000,
    }

    assert config.items() >= expected_fields.items()
