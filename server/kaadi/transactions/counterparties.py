"""The other side of a transaction, as it was when the transaction was created."""

from typing import Annotated, Literal

from pydantic import Field, PlainSerializer

from kaadi.api.fields import NormalizedText
from kaadi.api.models import ApiModel
from kaadi.gateways.payment_provider import BillCategory, MeterType, Network
from kaadi.text import normalize_text


class CardCounterparty(ApiModel):
    kind: Literal["card"] = "card"
    serial: str
    agent_name: NormalizedText | None = Field(default=None, description="Set on a card sale only.")


class BankCounterparty(ApiModel):
    kind: Literal["bank"] = "bank"
    bank_code: str
    bank_name: str
    account_number: str
    # Stored unmodified, because a payout must repeat the bank's name. Only JSON is normalized.
    account_name: Annotated[str, PlainSerializer(normalize_text, when_used="json")]


class WalletCounterparty(ApiModel):
    kind: Literal["wallet"] = "wallet"
    phone: str
    full_name: NormalizedText


class PhoneCounterparty(ApiModel):
    """The recipient of a data bundle, or of airtime if the plan fields are null."""

    kind: Literal["phone"] = "phone"
    phone: str
    network: Network
    plan_code: str | None = None
    plan_name: NormalizedText | None = None


class BillerCounterparty(ApiModel):
    kind: Literal["biller"] = "biller"
    category: BillCategory
    biller_code: str
    biller_name: NormalizedText
    customer_ref: str
    customer_name: NormalizedText
    plan_code: str
    plan_name: NormalizedText
    meter_type: MeterType | None


class OperatorCounterparty(ApiModel):
    """Kaadi itself, on an adjustment. The transaction's narration states the reason."""

    kind: Literal["operator"] = "operator"


Recipient = BankCounterparty | WalletCounterparty | PhoneCounterparty | BillerCounterparty
Counterparty = Annotated[
    CardCounterparty | OperatorCounterparty | Recipient, Field(discriminator="kind")
]
