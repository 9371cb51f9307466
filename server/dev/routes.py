"""Routes that let end-to-end tests create data and control the fake gateways."""

from http import HTTPStatus
from uuid import UUID

from flask import Response
from flask_openapi.blueprint import APIBlueprint
from sqlalchemy import RowMapping, select

from dev.factories import TRANSACTION_PIN, add_funds, create_cards, create_user, reset_stock_pins
from dev.gateways import get_fake_payment_provider, get_fake_sms_sender
from dev.logins import LOGINS_BY_ROLE
from dev.schemas import (
    LoginQuery,
    LoginResponse,
    NewCardsRequest,
    NewCardsResponse,
    NewUserRequest,
    NewUserResponse,
    ProviderModesRequest,
    RequeryQuery,
    SmsQuery,
    SmsResponse,
    UserProviderModeRequest,
)
from kaadi.auth.access import allow_anonymous
from kaadi.cards.sheets import render_card_sheets
from kaadi.db.models.cards import CardStatus
from kaadi.db.models.transactions import Transaction
from kaadi.db.models.users import Role, User
from kaadi.errors import ApiError, ErrorCode
from kaadi.gateways.payment_provider import PaymentKind
from kaadi.payments.requery import requery_transaction
from kaadi.runtime import open_connection

dev_blueprint = APIBlueprint("dev", __name__, url_prefix="/dev", doc_ui=False)


@dev_blueprint.get("/sms")
@allow_anonymous
def get_latest_otp_code(query: SmsQuery) -> SmsResponse:
    otp_code = get_fake_sms_sender().get_latest_otp_code(query.phone)
    if otp_code is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"No code was sent to {query.phone}")
    return SmsResponse(otp_code=otp_code)


@dev_blueprint.get("/login")
@allow_anonymous
def get_seeded_login(query: LoginQuery) -> LoginResponse:
    return LoginResponse(phone=LOGINS_BY_ROLE[query.role].phone, transaction_pin=TRANSACTION_PIN)


@dev_blueprint.post("/users")
@allow_anonymous
def create_test_user(body: NewUserRequest) -> NewUserResponse:
    super_agent_id = None
    if body.role is Role.AGENT:
        super_agent_id = _read_user_or_default(Role.SUPER_AGENT, body.super_agent_id)["id"]
    full_name = body.full_name or LOGINS_BY_ROLE[body.role].full_name
    user = create_user(
        body.role,
        full_name,
        super_agent_id=super_agent_id,
        credit_limit_kobo=body.credit_limit_kobo,
    )
    if body.balance_kobo > 0:
        add_funds(user.id, body.balance_kobo)
    return NewUserResponse.model_validate(user, from_attributes=True)


@dev_blueprint.post("/cards")
@allow_anonymous
def create_test_cards(body: NewCardsRequest) -> NewCardsResponse:
    agent = _read_user_or_default(Role.AGENT, body.agent_id)
    super_agent = _read_user_or_default(
        Role.SUPER_AGENT, body.super_agent_id or agent["super_agent_id"]
    )
    cards = create_cards(
        body.value_kobo, body.quantity, CardStatus(body.status), super_agent["id"], agent["id"]
    )
    return NewCardsResponse.model_validate({"items": cards}, from_attributes=True)


@dev_blueprint.get("/cards.pdf")
@allow_anonymous
def get_stock_sheets() -> Response:
    cards = reset_stock_pins(_read_user_or_default(Role.AGENT, None)["id"])
    return Response(render_card_sheets(cards, "Kaadi test cards"), mimetype="application/pdf")


@dev_blueprint.put("/provider")
@allow_anonymous
def set_provider_modes(body: ProviderModesRequest) -> Response:
    modes_by_kind = {
        PaymentKind.PAYOUT: body.payout,
        PaymentKind.TOP_UP: body.top_up,
        PaymentKind.BILL: body.pay_bill,
    }
    for kind, mode in modes_by_kind.items():
        if mode is not None:
            get_fake_payment_provider().set_mode(kind, mode)
    return Response(status=HTTPStatus.NO_CONTENT)


@dev_blueprint.put("/provider/user")
@allow_anonymous
def set_user_provider_mode(body: UserProviderModeRequest) -> Response:
    get_fake_payment_provider().set_user_mode(body.user_id, body.mode)
    return Response(status=HTTPStatus.NO_CONTENT)


@dev_blueprint.post("/requery")
@allow_anonymous
def requery_transactions(query: RequeryQuery) -> Response:
    statement = select(Transaction.id).where(Transaction.is_unresolved)
    if query.user_id:
        statement = statement.where(Transaction.user_id == query.user_id)
    with open_connection() as connection:
        transaction_ids = connection.scalars(statement).all()
    for transaction_id in transaction_ids:
        requery_transaction(transaction_id)
    return Response(status=HTTPStatus.NO_CONTENT)


def _read_user_or_default(role: Role, user_id: UUID | None) -> RowMapping:
    """Return the user `user_id`, who must have `role`. The default is that role's test login."""
    phone = LOGINS_BY_ROLE[role].phone
    condition = User.id == user_id if user_id else User.phone == phone
    with open_connection() as connection:
        statement = select(User.id, User.super_agent_id).where(condition, User.role == role)
        user = connection.execute(statement).mappings().first()
    if user is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"There is no {role} {user_id or phone}")
    return user
