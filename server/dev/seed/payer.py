"""Makes one user's payments through the product's own operations."""

from dataclasses import dataclass
from typing import TypeVar
from uuid import uuid4

from dev.factories import Login
from dev.seed.inventory import Inventory
from kaadi.api.models import WriteRequest
from kaadi.db.models.transactions import TransactionType
from kaadi.payments.bank_transfers import transfer_to_bank
from kaadi.payments.deposits import deposit_cards
from kaadi.payments.funding import fund_wallet
from kaadi.payments.purchases import make_purchase
from kaadi.payments.recipients import (
    resolve_airtime_recipient,
    resolve_bill_recipient,
    resolve_data_recipient,
)
from kaadi.payments.schemas import (
    AirtimeRequest,
    BillRequest,
    DataRequest,
    DepositRequest,
    RedeemRequest,
    TransferRequest,
)
from kaadi.payments.wallet_transfers import transfer_to_wallet

Request = TypeVar("Request", bound=WriteRequest)
RecipientFields = dict[str, str]


@dataclass(frozen=True)
class Payer:
    user: Login
    card_seller: Login
    inventory: Inventory

    def fund_wallet(self, value_kobo: int) -> None:
        card_pin = self.inventory.sell_card(self.card_seller, value_kobo)
        fund_wallet(self.user.id, self._build_request(RedeemRequest, card_pin=card_pin))

    def deposit_card(self, value_kobo: int, account: RecipientFields, narration: str) -> None:
        card_pin = self.inventory.sell_card(self.card_seller, value_kobo)
        request = self._build_request(
            DepositRequest, card_pin=card_pin, narration=narration, **account
        )
        deposit_cards(self.user.id, request)

    def send_money(self, amount_kobo: int, recipient: RecipientFields, narration: str) -> None:
        request = self._build_request(
            TransferRequest, amount_kobo=amount_kobo, recipient=recipient, narration=narration
        )
        if request.recipient.kind == "wallet":
            transfer_to_wallet(self.user.id, request.recipient.phone, request)
        else:
            transfer_to_bank(self.user.id, request.recipient, request)

    def buy_airtime(self, amount_kobo: int, phone: RecipientFields) -> None:
        request = self._build_request(AirtimeRequest, amount_kobo=amount_kobo, **phone)
        make_purchase(self.user.id, request, TransactionType.AIRTIME, resolve_airtime_recipient)

    def buy_data(self, amount_kobo: int, phone: RecipientFields, plan_code: str) -> None:
        request = self._build_request(
            DataRequest, amount_kobo=amount_kobo, plan_code=plan_code, **phone
        )
        make_purchase(self.user.id, request, TransactionType.DATA, resolve_data_recipient)

    def pay_bill(self, amount_kobo: int, account: RecipientFields) -> None:
        request = self._build_request(BillRequest, amount_kobo=amount_kobo, **account)
        make_purchase(self.user.id, request, TransactionType.BILL, resolve_bill_recipient)

    def _build_request(self, request_class: type[Request], /, **fields: object) -> Request:
        return request_class.model_validate(
            {"reference": uuid4(), "transaction_pin": self.user.transaction_pin, **fields}
        )
