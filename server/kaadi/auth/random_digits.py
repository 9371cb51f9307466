"""Generates OTPs, reset codes and card PINs."""

import secrets


def generate_digits(digit_count: int) -> str:
    return str(secrets.randbelow(10**digit_count)).zfill(digit_count)
