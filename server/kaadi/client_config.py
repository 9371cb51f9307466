"""GET /config: the rules that the app applies before it sends a request."""

from pydantic import Field

from kaadi.accounts.names import MAX_NAME_LENGTH, MIN_NAME_LENGTH
from kaadi.agents.debt_schemas import MAX_DEBT_AMOUNT_KOBO
from kaadi.agents.schemas import MAX_MOVEMENT_QUANTITY
from kaadi.api.application import create_blueprint
from kaadi.api.models import ApiModel
from kaadi.auth.access import allow_incomplete_profile
from kaadi.beneficiaries.schemas import MAX_LABEL_LENGTH
from kaadi.cards.pins import MAX_UNREADABLE_DIGITS
from kaadi.db.models.support import MAX_BODY_LENGTH
from kaadi.db.models.transactions import TransactionType
from kaadi.outlets.schemas import (
    MAX_OUTLET_ADDRESS_LENGTH,
    MAX_OUTLET_NAME_LENGTH,
    MAX_OUTLET_TOWN_LENGTH,
    MIN_OUTLET_TEXT_LENGTH,
)
from kaadi.payment_types import (
    MAX_PAYMENT_KOBO,
    MIN_AIRTIME_KOBO,
    MIN_TRANSFER_KOBO,
    PAYMENT_TYPES,
    FeeTier,
    FundingSource,
)
from kaadi.payments.schemas import (
    MAX_CUSTOMER_REF_LENGTH,
    MAX_DEPOSIT_CARD_COUNT,
    MAX_NARRATION_LENGTH,
    MIN_CUSTOMER_REF_LENGTH,
)
from kaadi.support.photo_encoder import MAX_PIXEL_COUNT
from kaadi.support.photos import MAX_PHOTO_BYTES
from kaadi.transactions.schemas import MAX_RANGE_DAY_COUNT
from kaadi.wallets.limits import DAILY_LIMIT_KOBO
from kaadi.wallets.pin_reset_cap import PIN_RESET_CAP_KOBO

config_blueprint = create_blueprint("config")


class PaymentRules(ApiModel):
    type: TransactionType
    funding_source: FundingSource
    fee_tiers: list[FeeTier] = Field(description="The first tier that covers the amount applies.")
    minimum_kobo: int | None
    maximum_kobo: int | None


class InputLimits(ApiModel):
    """Lengths are counted in Unicode code points."""

    min_name_length: int
    max_name_length: int
    max_narration_length: int
    max_label_length: int
    min_customer_ref_length: int
    max_customer_ref_length: int
    max_message_length: int
    max_photo_bytes: int
    max_photo_pixel_count: int
    max_deposit_card_count: int
    max_unreadable_digits: int
    max_movement_quantity: int
    max_statistics_day_count: int
    min_outlet_text_length: int
    max_outlet_name_length: int
    max_outlet_town_length: int
    max_outlet_address_length: int
    max_debt_amount_kobo: int = Field(description="The maximum remittance or credit limit.")


class ConfigResponse(ApiModel):
    payment_types: list[PaymentRules]
    input_limits: InputLimits
    daily_limit_kobo: int
    pin_reset_cap_kobo: int
    bank_transfer_fee_tiers: list[FeeTier]
    min_airtime_kobo: int
    min_transfer_kobo: int
    max_payment_kobo: int


CONFIG = ConfigResponse(
    payment_types=[
        PaymentRules(
            type=transaction_type,
            funding_source=payment_type.funding_source,
            fee_tiers=list(payment_type.fee_tiers),
            minimum_kobo=payment_type.minimum_kobo,
            maximum_kobo=payment_type.maximum_kobo,
        )
        for transaction_type, payment_type in PAYMENT_TYPES.items()
    ],
    input_limits=InputLimits(
        min_name_length=MIN_NAME_LENGTH,
        max_name_length=MAX_NAME_LENGTH,
        max_narration_length=MAX_NARRATION_LENGTH,
        max_label_length=MAX_LABEL_LENGTH,
        min_customer_ref_length=MIN_CUSTOMER_REF_LENGTH,
        max_customer_ref_length=MAX_CUSTOMER_REF_LENGTH,
        max_message_length=MAX_BODY_LENGTH,
        max_photo_bytes=MAX_PHOTO_BYTES,
        max_photo_pixel_count=MAX_PIXEL_COUNT,
        max_deposit_card_count=MAX_DEPOSIT_CARD_COUNT,
        max_unreadable_digits=MAX_UNREADABLE_DIGITS,
        max_movement_quantity=MAX_MOVEMENT_QUANTITY,
        max_statistics_day_count=MAX_RANGE_DAY_COUNT,
        min_outlet_text_length=MIN_OUTLET_TEXT_LENGTH,
        max_outlet_name_length=MAX_OUTLET_NAME_LENGTH,
        max_outlet_town_length=MAX_OUTLET_TOWN_LENGTH,
        max_outlet_address_length=MAX_OUTLET_ADDRESS_LENGTH,
        max_debt_amount_kobo=MAX_DEBT_AMOUNT_KOBO,
    ),
    daily_limit_kobo=DAILY_LIMIT_KOBO,
    pin_reset_cap_kobo=PIN_RESET_CAP_KOBO,
    bank_transfer_fee_tiers=list(PAYMENT_TYPES[TransactionType.TRANSFER_BANK].fee_tiers),
    min_airtime_kobo=MIN_AIRTIME_KOBO,
    min_transfer_kobo=MIN_TRANSFER_KOBO,
    max_payment_kobo=MAX_PAYMENT_KOBO,
)


@config_blueprint.get("/config", responses={200: ConfigResponse})
@allow_incomplete_profile
def get_config() -> ConfigResponse:
    """Get the fees and limits."""
    return CONFIG
