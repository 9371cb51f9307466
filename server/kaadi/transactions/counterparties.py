"""The other side of a transaction, as it was when the transaction was created."""

from typing import Annotated, Literal

from pydantic import Field

from kaadi.api.models import ApiModel
from kaadi.gateways.payment_provider import BillCategory, MeterType, Network


class CardCounterparty(ApiModel):
    kind: Literal["card"] = "card"
    serial: str
    agent_name: str | None = Field(default=None, description="Set on a card sale only.")


class BankCounterparty(ApiModel):
    kind: Literal["bank"] = "bank"
    bank_code: str
    bank_name: str
    account_number: str
    account_name: str


class WalletCounterparty(ApiModel):
    kind: Literal["wallet"] = "wallet"
    phone: str
    full_name: str


class PhoneCounterparty(ApiModel):
    """The recipient of a data bundle, or of airtime if the plan fields are null."""

    kind: Literal["phone"] = "phone"
    phone: str
    network: Network
    plan_code: str | None = None
    plan_name: str | None = None


class BillerCounterparty(ApiModel):
    kind: Literal["biller"] = "biller"
    category: BillCategory
    biller_code: str
    biller_name: str
    customer_ref: str
    customer_name: str
    plan_code: str
    plan_name: str
    meter_type: MeterType | None


class OperatorCounterparty(ApiModel):
    """Kaadi itself, on an adjustment. The transaction's narration states the reason."""

    kind: Literal["operator"] = "operator"


Recipient = BankCounterparty | WalletCounterparty | PhoneCounterparty | BillerCounterparty
Counterparty = Annotated[
    CardCounterparty | OperatorCounterparty | Recipient, Field(discriminator="kind")
]
