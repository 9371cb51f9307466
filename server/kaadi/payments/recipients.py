"""Resolves what the client entered into a recipient, with names and prices from the provider."""

from kaadi.auth.name_lookups import limit_payment_lookup
from kaadi.errors import ApiError, ErrorCode
from kaadi.gateways.banks import BANKS_BY_CODE
from kaadi.gateways.payment_provider import BillCustomer, Plan, RecipientNotFoundError
from kaadi.payments.catalogue import (
    check_plan_amount,
    get_airtime_plan,
    get_biller,
    get_plan,
    use_provider_for_lookup,
)
from kaadi.payments.schemas import (
    AirtimeRequest,
    BankAccount,
    BillAccount,
    BillRequest,
    DataRequest,
)
from kaadi.transactions.counterparties import (
    BankCounterparty,
    BillerCounterparty,
    PhoneCounterparty,
)


def resolve_bank_recipient(account: BankAccount) -> BankCounterparty:
    try:
        with use_provider_for_lookup(ErrorCode.BANK_UNAVAILABLE) as provider:
            account_name = provider.lookup_account(account.bank_code, account.account_number)
    except RecipientNotFoundError:
        raise ApiError(ErrorCode.ACCOUNT_NOT_FOUND, "The bank has no such accountNumber") from None
    return BankCounterparty(
        bank_code=account.bank_code,
        bank_name=BANKS_BY_CODE[account.bank_code].name,
        account_number=account.account_number,
        account_name=account_name,
    )


def resolve_airtime_recipient(request: AirtimeRequest) -> PhoneCounterparty:
    _check_top_up(get_airtime_plan(request.network), request)
    return PhoneCounterparty(phone=request.phone, network=request.network)


def resolve_data_recipient(request: DataRequest) -> PhoneCounterparty:
    plan = get_plan(request.network, request.plan_code)
    _check_top_up(plan, request)
    return PhoneCounterparty(
        phone=request.phone, network=request.network, plan_code=plan.code, plan_name=plan.name
    )


def resolve_bill_recipient(request: BillRequest) -> BillerCounterparty:
    biller = get_biller(request.biller_code)
    plan = get_plan(biller, request.plan_code)
    limit_payment_lookup()
    customer = validate_bill_customer(request)
    check_plan_amount(plan, customer, request.amount_kobo)
    return BillerCounterparty(
        category=biller.category,
        biller_code=biller.code,
        biller_name=biller.name,
        customer_ref=request.customer_ref,
        customer_name=customer.name,
        plan_code=plan.code,
        plan_name=plan.name,
        meter_type=plan.meter_type,
    )


def validate_bill_customer(account: BillAccount) -> BillCustomer:
    plan = get_plan(get_biller(account.biller_code), account.plan_code)
    return _validate_customer(plan, account.customer_ref)


def _check_top_up(plan: Plan, request: AirtimeRequest) -> None:
    national_phone = "0" + request.phone.removeprefix("+234")
    check_plan_amount(plan, _validate_customer(plan, national_phone), request.amount_kobo)


def _validate_customer(plan: Plan, customer_ref: str) -> BillCustomer:
    try:
        with use_provider_for_lookup() as provider:
            return provider.validate_customer(plan.code, customer_ref)
    except RecipientNotFoundError:
        raise ApiError(ErrorCode.CUSTOMER_NOT_FOUND, "The biller has no such customerRef") from None
