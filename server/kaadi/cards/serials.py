"""A serial is an 11-digit sequence number followed by a Luhn check digit."""

from stdnum import luhn

from kaadi.errors import ApiError, ErrorCode

SERIAL_PATTERN = r"^[0-9]{12}$"
SEQUENCE_DIGIT_COUNT = 11
FIRST_SEQUENCE_NUMBER = 27_010_000_000


def build_serial(sequence_number: int) -> str:
    digits = str(sequence_number)
    return digits + luhn.calc_check_digit(digits)


def get_sequence_number(serial: str) -> int:
    return int(serial[:SEQUENCE_DIGIT_COUNT])


def check_serial(serial: str) -> None:
    if not luhn.is_valid(serial):
        raise ApiError(ErrorCode.SERIAL_INVALID, f"serial {serial} has a wrong check digit")
