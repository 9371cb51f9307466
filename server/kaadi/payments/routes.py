"""Routes that move money. An accepted request returns 200 whatever the transaction's status."""

from kaadi.api.application import create_blueprint
from kaadi.auth.access import allow_any_role, get_current_user
from kaadi.auth.name_lookups import limit_wallet_transfer_refusals
from kaadi.clock_check import check_host_clock
from kaadi.db.models.transactions import TransactionType
from kaadi.payments.bank_transfers import read_resendable_amount, transfer_to_bank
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
    CardRecoveryRequest,
    DataRequest,
    DepositPath,
    DepositRequest,
    PaymentResponse,
    RedeemRequest,
    ResendResponse,
    TransferRequest,
)
from kaadi.payments.wallet_transfers import transfer_to_wallet
from kaadi.runtime import open_connection

payments_blueprint = create_blueprint("payments")
payments_blueprint.before_request(check_host_clock)


@payments_blueprint.post("/cards/redeem", responses={200: PaymentResponse})
@allow_any_role
def redeem_card(body: RedeemRequest) -> PaymentResponse:
    """Fund the wallet with a scratch card."""
    return fund_wallet(get_current_user().id, body)


@payments_blueprint.post("/cards/recover", responses={200: PaymentResponse})
@allow_any_role
def recover_card(body: CardRecoveryRequest) -> PaymentResponse:
    """Fund the wallet with a scratch card whose PIN has unreadable digits."""
    return fund_wallet(get_current_user().id, body)


@payments_blueprint.post("/deposits", responses={200: PaymentResponse})
@allow_any_role
def create_deposit(body: DepositRequest) -> PaymentResponse:
    """Pay the whole value of one or several scratch cards to a bank account."""
    return deposit_cards(get_current_user().id, body)


@payments_blueprint.get("/deposits/<id>/resend", responses={200: ResendResponse})
@allow_any_role
def get_free_resend(path: DepositPath) -> ResendResponse:
    """Get the most that a transfer with this `failedDepositId` can send."""
    with open_connection() as connection:
        amount_kobo = read_resendable_amount(connection, get_current_user().id, path.id)
    return ResendResponse(amount_kobo=amount_kobo)


@payments_blueprint.post("/transfers", responses={200: PaymentResponse})
@allow_any_role
def create_transfer(body: TransferRequest) -> PaymentResponse:
    """Send money to a wallet or a bank account."""
    user_id = get_current_user().id
    if body.recipient.kind == "wallet":
        with limit_wallet_transfer_refusals():
            return transfer_to_wallet(user_id, body.recipient.phone, body)
    return transfer_to_bank(user_id, body.recipient, body)


@payments_blueprint.post("/airtime", responses={200: PaymentResponse})
@allow_any_role
def buy_airtime(body: AirtimeRequest) -> PaymentResponse:
    """Buy airtime."""
    return make_purchase(
        get_current_user().id, body, TransactionType.AIRTIME, resolve_airtime_recipient
    )


@payments_blueprint.post("/data", responses={200: PaymentResponse})
@allow_any_role
def buy_data(body: DataRequest) -> PaymentResponse:
    """Buy a data bundle."""
    return make_purchase(get_current_user().id, body, TransactionType.DATA, resolve_data_recipient)


@payments_blueprint.post("/bills", responses={200: PaymentResponse})
@allow_any_role
def pay_bill(body: BillRequest) -> PaymentResponse:
    """Pay a TV, electricity or internet bill."""
    return make_purchase(get_current_user().id, body, TransactionType.BILL, resolve_bill_recipient)
