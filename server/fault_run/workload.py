"""Generates the customers, their cards and the payments that they will attempt."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from random import Random
from uuid import UUID, uuid4

from dev.factories import Login, create_cards, create_customer
from fault_run.provider import catalogue
from kaadi.db.models.cards import CardStatus
from kaadi.db.models.transactions import TransactionType
from kaadi.money import KOBO_PER_NAIRA
from kaadi.payment_types import PAYMENT_TYPES

OPENING_BALANCE_KOBO = 2_000_000
CARD_VALUE_KOBO = 500_000
# Few enough customers that concurrent clients often use the same wallet.
PAYMENTS_PER_CUSTOMER = 300
# With fewer customers, a short run exceeds each one's limit of name lookups.
MIN_CUSTOMER_COUNT = 20
# The share of card payments that include a card of the previous one, and so race with it.
CARD_REUSE_PROBABILITY = 0.05
DEPOSIT_CARD_COUNTS = [1] * 6 + [2, 2, 3, 10]

WEIGHTS_BY_TYPE = {
    TransactionType.CARD_FUND: 20,
    TransactionType.CARD_DEPOSIT: 10,
    TransactionType.TRANSFER_WALLET: 25,
    TransactionType.TRANSFER_BANK: 15,
    TransactionType.AIRTIME: 15,
    TransactionType.DATA: 7,
    TransactionType.BILL: 8,
}


@dataclass(frozen=True)
class Instruction:
    """What the payer asks for. `destination` is the account, phone or meter number to be paid."""

    path: str
    amount_kobo: int
    fields: dict[str, object]
    destination: str | None = None
    lookup_path: str = "/transactions"
    card_pins: Sequence[str] = ()
    failed_deposit_id: UUID | None = None


@dataclass(frozen=True)
class Payment:
    type: TransactionType
    payer: Login
    instruction: Instruction
    reference: UUID = field(default_factory=uuid4)

    @property
    def total_kobo(self) -> int:
        amount_kobo = self.instruction.amount_kobo
        if self.instruction.failed_deposit_id:
            return amount_kobo
        return amount_kobo + PAYMENT_TYPES[self.type].calculate_fee(amount_kobo)


class Workload:
    def __init__(self, payment_count: int, random: Random) -> None:
        customer_count = max(payment_count // PAYMENTS_PER_CUSTOMER, MIN_CUSTOMER_COUNT)
        self._random = random
        self.customers = [create_customer(OPENING_BALANCE_KOBO) for _ in range(customer_count)]
        types = random.choices(
            list(WEIGHTS_BY_TYPE), list(WEIGHTS_BY_TYPE.values()), k=payment_count
        )
        deposit_card_count = types.count(TransactionType.CARD_DEPOSIT) * max(DEPOSIT_CARD_COUNTS)
        card_count = 1 + types.count(TransactionType.CARD_FUND) + deposit_card_count
        self._cards = create_cards(CARD_VALUE_KOBO, card_count, CardStatus.SOLD)
        self._last_card_pins = [self._cards.pop().card_pin]
        self.payments = [self._generate_payment(payment_type) for payment_type in types]

    def generate_free_resend(self, deposit: Payment, deposit_id: UUID) -> Payment:
        account = self._generate_bank_account()
        instruction = Instruction(
            "/transfers",
            deposit.instruction.amount_kobo,
            {"recipient": {"kind": "bank", **account}, "failedDepositId": str(deposit_id)},
            account["accountNumber"],
            failed_deposit_id=deposit_id,
        )
        return Payment(TransactionType.TRANSFER_BANK, deposit.payer, instruction)

    def _generate_payment(self, payment_type: TransactionType) -> Payment:
        generate_instruction = {
            TransactionType.CARD_FUND: self._generate_funding,
            TransactionType.CARD_DEPOSIT: self._generate_deposit,
            TransactionType.TRANSFER_WALLET: self._generate_wallet_transfer,
            TransactionType.TRANSFER_BANK: self._generate_bank_transfer,
            TransactionType.AIRTIME: self._generate_airtime,
            TransactionType.DATA: self._generate_data,
            TransactionType.BILL: self._generate_bill,
        }[payment_type]
        return Payment(payment_type, self._random.choice(self.customers), generate_instruction())

    def _generate_funding(self) -> Instruction:
        pins = self._choose_card_pins(1)
        return Instruction("/cards/redeem", CARD_VALUE_KOBO, {"cardPin": pins[0]}, card_pins=pins)

    def _generate_deposit(self) -> Instruction:
        account = self._generate_bank_account()
        pins = self._choose_card_pins(self._random.choice(DEPOSIT_CARD_COUNTS))
        fields: dict[str, object] = {"cardPin": pins[0], "additionalCardPins": pins[1:], **account}
        total_kobo = CARD_VALUE_KOBO * len(pins)
        return Instruction(
            "/deposits", total_kobo, fields, account["accountNumber"], card_pins=pins
        )

    def _generate_wallet_transfer(self) -> Instruction:
        phone = self._random.choice(self.customers).phone
        return self._generate_transfer({"kind": "wallet", "phone": phone}, phone)

    def _generate_bank_transfer(self) -> Instruction:
        account = self._generate_bank_account()
        return self._generate_transfer({"kind": "bank", **account}, account["accountNumber"])

    def _generate_transfer(self, recipient: dict[str, str], destination: str) -> Instruction:
        amount_kobo = self._random.randint(10_000, 700_000)
        return Instruction("/transfers", amount_kobo, {"recipient": recipient}, destination)

    def _generate_airtime(self) -> Instruction:
        phone = self._generate_number(prefix="0803")
        amount_kobo = self._random.randint(5_000, 300_000)
        return Instruction("/airtime", amount_kobo, {"phone": phone, "network": "mtn"}, phone)

    def _generate_data(self) -> Instruction:
        phone = self._generate_number(prefix="0803")
        price_kobo = catalogue.DATA_PLAN_PRICE_NAIRA * KOBO_PER_NAIRA
        plan = {"network": "mtn", "planCode": catalogue.DATA_PLAN_CODE}
        return Instruction("/data", price_kobo, {"phone": phone, **plan}, phone)

    def _generate_bill(self) -> Instruction:
        meter = self._generate_number(prefix="4501")
        amount_kobo = self._random.randint(50_000, 500_000)
        plan = {"billerCode": catalogue.BILLER_CODE, "planCode": catalogue.BILL_PLAN_CODE}
        return Instruction("/bills", amount_kobo, {"customerRef": meter, **plan}, meter)

    def _generate_bank_account(self) -> dict[str, str]:
        return {"bankCode": "058", "accountNumber": self._generate_number(prefix="012")}

    def _generate_number(self, prefix: str) -> str:
        return f"{prefix}{self._random.randrange(10**7):07}"

    def _choose_card_pins(self, count: int) -> list[str]:
        card_pins = [self._cards.pop().card_pin for _ in range(count)]
        if self._random.random() < CARD_REUSE_PROBABILITY:
            card_pins[self._random.randrange(count)] = self._random.choice(self._last_card_pins)
        self._last_card_pins = card_pins
        return card_pins
