"""One definition per payment type. The app reads the fees and limits from GET /config."""

from dataclasses import dataclass
from enum import StrEnum

from pydantic import Field

from kaadi.api.models import ApiModel
from kaadi.db.models.transactions import TransactionType
from kaadi.gateways.payment_provider import PaymentKind
from kaadi.money import KOBO_PER_NAIRA

MIN_AIRTIME_KOBO = 50 * KOBO_PER_NAIRA
MIN_TRANSFER_KOBO = 100 * KOBO_PER_NAIRA
MAX_PAYMENT_KOBO = 200_000 * KOBO_PER_NAIRA


class FundingSource(StrEnum):
    CARD = "card"
    WALLET = "wallet"


class FeeTier(ApiModel):
    up_to_kobo: int | None = Field(description="Inclusive upper bound; null on the last tier.")
    fee_kobo: int


@dataclass(frozen=True, kw_only=True)
class PaymentType:
    # Shown on receipts and statements.
    title: str
    # The fixed words of its rows and receipts, by which history search finds it.
    search_words: str
    funding_source: FundingSource = FundingSource.WALLET
    # None if the money stays within Kaadi.
    provider_operation: PaymentKind | None
    fee_tiers: tuple[FeeTier, ...] = (FeeTier(up_to_kobo=None, fee_kobo=0),)
    minimum_kobo: int | None = None
    maximum_kobo: int | None = MAX_PAYMENT_KOBO

    def calculate_fee(self, amount_kobo: int) -> int:
        return next(
            tier.fee_kobo
            for tier in self.fee_tiers
            if tier.up_to_kobo is None or amount_kobo <= tier.up_to_kobo
        )


PAYMENT_TYPES = {
    TransactionType.CARD_DEPOSIT: PaymentType(
        title="Bank deposit",
        search_words="bank deposits deposited to account session id paid with kaadi cards",
        funding_source=FundingSource.CARD,
        provider_operation=PaymentKind.PAYOUT,
    ),
    TransactionType.TRANSFER_WALLET: PaymentType(
        title="Wallet transfer",
        search_words="kaadi wallet transfers account",
        provider_operation=None,
        minimum_kobo=MIN_TRANSFER_KOBO,
    ),
    TransactionType.TRANSFER_BANK: PaymentType(
        title="Bank transfer",
        search_words="bank transfers sent to account session id fees",
        provider_operation=PaymentKind.PAYOUT,
        minimum_kobo=MIN_TRANSFER_KOBO,
        fee_tiers=(
            FeeTier(up_to_kobo=5_000 * KOBO_PER_NAIRA, fee_kobo=10 * KOBO_PER_NAIRA),
            FeeTier(up_to_kobo=50_000 * KOBO_PER_NAIRA, fee_kobo=25 * KOBO_PER_NAIRA),
            FeeTier(up_to_kobo=None, fee_kobo=50 * KOBO_PER_NAIRA),
        ),
    ),
    TransactionType.AIRTIME: PaymentType(
        title="Airtime",
        search_words="airtime sent to phone",
        provider_operation=PaymentKind.TOP_UP,
        minimum_kobo=MIN_AIRTIME_KOBO,
    ),
    TransactionType.DATA: PaymentType(
        title="Data bundle",
        search_words="data bundles sent to phone",
        provider_operation=PaymentKind.TOP_UP,
    ),
    TransactionType.BILL: PaymentType(
        title="Bill payment",
        search_words="bills payments paid to account meter smartcard token units",
        provider_operation=PaymentKind.BILL,
    ),
}

# The types that never pass through a wallet.
CARD_FUNDED_TYPES = tuple(
    transaction_type
    for transaction_type, payment_type in PAYMENT_TYPES.items()
    if payment_type.funding_source is FundingSource.CARD
)
PAYMENT_KIND_BY_TYPE = {
    transaction_type: payment_type.provider_operation
    for transaction_type, payment_type in PAYMENT_TYPES.items()
    if payment_type.provider_operation is not None
}
# The types whose money leaves Kaadi through the payment provider.
EXTERNAL_TYPES = tuple(PAYMENT_KIND_BY_TYPE)
PAYOUT_TYPES = tuple(
    transaction_type
    for transaction_type, kind in PAYMENT_KIND_BY_TYPE.items()
    if kind is PaymentKind.PAYOUT
)
