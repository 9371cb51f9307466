import pytest

from kaadi.cards.serials import build_serial, check_serial, get_sequence_number
from kaadi.errors import ApiError


def test_serial_ends_with_luhn_digit():
    assert build_serial(27_010_004_419) == "270100044196"


def test_sequence_number_omits_check_digit():
    assert get_sequence_number("270100044196") == 27_010_004_419


@pytest.mark.parametrize("serial", ["270100044192", "270100044186", "270100041496"])
def test_mistyped_or_transposed_digit_is_detected(serial):
    with pytest.raises(ApiError, match="wrong check digit"):
        check_serial(serial)
