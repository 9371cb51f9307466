import pytest

from kaadi.api.fields import normalize_phone


@pytest.mark.parametrize(
    "text",
    [
        "0803 000 0001",
        "8030000001",
        "+234 803 000 0001",
        "2348030000001",
        "+234 (0) 803-000-0001",
        "\u202a+234\u00a0803\u00a0000\u00a00001\u202c",
        "08030000001\n",
    ],
)
def test_typed_variants_become_e164(text):
    assert normalize_phone(text) == "+2348030000001"


@pytest.mark.parametrize(
    "text", ["", "0803000000", "080300000012", "+44 7700 900123", "0803 OOO 0001", "02012345678"]
)
def test_other_numbers_are_refused(text):
    with pytest.raises(ValueError, match="Nigerian mobile number"):
        normalize_phone(text)
