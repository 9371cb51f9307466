"""The bank list, account name lookup and the merchant wallet's balance."""

import re
from decimal import Decimal
from http import HTTPStatus

from pydantic import Field, RootModel

from kaadi.gateways.monnify.client import MonnifyClient
from kaadi.gateways.monnify.envelope import Envelope, MonnifyModel
from kaadi.gateways.payment_provider import RecipientNotFoundError
from kaadi.money import KOBO_PER_NAIRA

# A wrong number and an outage of the bank or biller share one code; only the message differs.
OUTAGE_PATTERN = re.compile(r"unavailable|not available|inoperative|timed? ?out", re.IGNORECASE)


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
    check_recipient_found(envelope)
    return envelope.parse_body(_Account).account_name


def check_recipient_found(envelope: Envelope) -> None:
    is_refused = envelope.is_generic_refusal or envelope.http_status == HTTPStatus.NOT_FOUND
    if is_refused and not OUTAGE_PATTERN.search(envelope.response_message or ""):
        raise RecipientNotFoundError(f"Monnify refused the lookup with HTTP {envelope.http_status}")


def get_balance_kobo(client: MonnifyClient) -> int:
    """Round down, because commissions can leave a fraction of a kobo in the merchant wallet."""
    envelope = client.get(
        "/api/v2/disbursements/wallet-balance",
        accountNumber=client.settings.monnify_wallet_account_number,
    )
    return int(envelope.parse_body(_Balance).available_balance * KOBO_PER_NAIRA)
