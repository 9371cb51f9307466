"""Requests that move money, and their response."""

from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import AfterValidator, BeforeValidator, Field, StringConstraints, model_validator

from kaadi.api.fields import (
    SINGLE_LINE_TEXT,
    WITHOUT_SEPARATORS,
    AmountKobo,
    Phone,
    TransactionPin,
    parse_line,
    remove_separators,
)
from kaadi.api.models import ApiModel, ExpiringWriteRequest
from kaadi.cards.schemas import CardPin, CardPinDigits, PartialCardPin, Serial
from kaadi.gateways.banks import BANKS_BY_CODE
from kaadi.gateways.payment_provider import Network
from kaadi.transactions.schemas import TransactionResponse
from kaadi.wallets.schemas import WalletResponse

MAX_DEPOSIT_CARD_COUNT = 10
MAX_NARRATION_LENGTH = 100
MIN_CUSTOMER_REF_LENGTH = 4
MAX_CUSTOMER_REF_LENGTH = 50


def _require_known_bank(bank_code: str) -> str:
    if bank_code not in BANKS_BY_CODE:
        raise ValueError("bankCode must be the code of a supported bank")
    return bank_code


def _normalize_customer_ref(value: object) -> object:
    """A hyphen separates the digits of a number, but is part of an ID such as an email address."""
    digits = remove_separators(value)
    return digits if isinstance(digits, str) and digits.isdecimal() else parse_line(value)


BankCode = Annotated[str, Field(examples=["058"]), AfterValidator(_require_known_bank)]
AccountNumber = Annotated[str, StringConstraints(pattern=r"^[0-9]{10}$"), WITHOUT_SEPARATORS]
CatalogueCode = Annotated[str, StringConstraints(min_length=1, max_length=100)]
CustomerRef = Annotated[
    str,
    StringConstraints(
        pattern=r"^[0-9A-Za-z@._/+-]+$",
        min_length=MIN_CUSTOMER_REF_LENGTH,
        max_length=MAX_CUSTOMER_REF_LENGTH,
    ),
    BeforeValidator(_normalize_customer_ref),
    Field(description="The meter, smartcard or account number at the biller."),
]
OptionalNarration = Annotated[
    Annotated[str, StringConstraints(max_length=MAX_NARRATION_LENGTH), SINGLE_LINE_TEXT] | None,
    AfterValidator(lambda narration: narration or None),
]


class WalletPaymentRequest(ExpiringWriteRequest):
    """A payment that is funded from the wallet."""

    transaction_pin: TransactionPin
    amount_kobo: AmountKobo = Field(description="For a plan with a price, the price displayed.")


class RedeemRequest(ExpiringWriteRequest):
    operation = "RedeemRequest"

    card_pin: CardPin
    transaction_pin: TransactionPin


class CardRecoveryRequest(ExpiringWriteRequest):
    operation = "CardRecoveryRequest"

    serial: Serial
    partial_card_pin: PartialCardPin
    transaction_pin: TransactionPin


class BankAccount(ApiModel):
    bank_code: BankCode
    account_number: AccountNumber


class BillAccount(ApiModel):
    biller_code: CatalogueCode
    plan_code: CatalogueCode
    customer_ref: CustomerRef


class DepositRequest(BankAccount, ExpiringWriteRequest):
    operation = "DepositRequest"

    card_pin: CardPin
    additional_card_pins: list[CardPinDigits] = Field(
        default=[],
        max_length=MAX_DEPOSIT_CARD_COUNT - 1,
        repr=False,
        description="A refusal's `cardIndex` is 0 for `cardPin`, and 1 for the first of these.",
    )
    narration: OptionalNarration = None


class DepositPath(ApiModel):
    id: UUID


class ResendResponse(ApiModel):
    amount_kobo: int = Field(description="0 unless the deposit has failed and is not yet resent.")


class WalletRecipient(ApiModel):
    kind: Literal["wallet"]
    phone: Phone


class BankRecipient(BankAccount):
    kind: Literal["bank"]


class TransferRequest(WalletPaymentRequest):
    operation = "TransferRequest"

    recipient: WalletRecipient | BankRecipient = Field(discriminator="kind")
    narration: OptionalNarration = None
    failed_deposit_id: UUID | None = Field(
        default=None, description="Sends up to that deposit's amount to a bank with no fee, once."
    )

    @model_validator(mode="after")
    def check_resend_recipient(self) -> Self:
        if self.failed_deposit_id is not None and self.recipient.kind != "bank":
            raise ValueError("failedDepositId requires a recipient of kind 'bank'")
        return self


class AirtimeRequest(WalletPaymentRequest):
    operation = "AirtimeRequest"

    phone: Phone
    network: Network


class DataRequest(AirtimeRequest):
    operation = "DataRequest"

    plan_code: CatalogueCode


class BillRequest(BillAccount, WalletPaymentRequest):
    operation = "BillRequest"


class PaymentResponse(TransactionResponse):
    wallet: WalletResponse = Field(description="The payer's wallet at the time of the response.")

    @classmethod
    def from_transaction(cls, transaction: TransactionResponse, wallet: WalletResponse) -> Self:
        return cls(**vars(transaction), wallet=wallet)
