"""The bank list, account name lookup and the merchant wallet's balance."""

import re
from decimal import Decimal

from pydantic import Field, RootModel

from kaadi.gateways.monnify.client import MonnifyClient
from kaadi.gateways.monnify.envelope import MonnifyModel
from kaadi.gateways.payment_provider import RecipientNotFoundError
from kaadi.money import KOBO_PER_NAIRA

# A wrong number and an outage of the bank share one code and status; only the message differs.
ACCOUNT_NOT_FOUND_PATTERN = re.compile(r"invalid account", re.IGNORECASE)


class _Bank(MonnifyModel):
    code: str
    name: str


class _Account(MonnifyModel):
    account_name: str = Field(min_length=1)


class _Balance(MonnifyModel):
    available_balance: Decimal


def list_banks(client: MonnifyClient) -> dict[str, str]:
    banks = client.get("/api/v1/banks").parse_body(RootModel[list[_Bank]]).root
    return {bank.code: bank.name for bank in banks}


def lookup_account(client: MonnifyClient, bank_code: str, account_number: str) -> str:
    envelope = client.get(
        "/api/v2/disbursements/account/validate", accountNumber=account_number, bankCode=bank_code
    )
    if envelope.has_message(ACCOUNT_NOT_FOUND_PATTERN):
        raise RecipientNotFoundError("Monnify reports invalid account details")
    return envelope.parse_body(_Account).account_name


def get_balance_kobo(client: MonnifyClient) -> int:
    """Round down, because commissions can leave a fraction of a kobo in the merchant wallet."""
    envelope = client.get(
        "/api/v2/disbursements/wallet-balance",
        accountNumber=client.settings.monnify_wallet_account_number,
    )
    return int(envelope.parse_body(_Balance).available_balance * KOBO_PER_NAIRA)
