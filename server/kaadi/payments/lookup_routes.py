"""Routes that a payment form calls before the payment: name lookups and the catalogue."""

from kaadi.api.application import create_blueprint
from kaadi.auth.access import allow_any_role, get_current_user
from kaadi.auth.name_lookups import limit_name_lookups
from kaadi.payments import catalogue
from kaadi.payments.lookup_schemas import (
    BillCustomerResponse,
    BillerList,
    BillerPath,
    BillerQuery,
    BillerResponse,
    DataPlanQuery,
    PlanList,
    PlanResponse,
    WalletLookupRequest,
)
from kaadi.payments.recipients import resolve_bank_recipient, validate_bill_customer
from kaadi.payments.schemas import BankAccount, BillAccount
from kaadi.payments.wallet_transfers import resolve_wallet_recipient
from kaadi.transactions.counterparties import BankCounterparty, WalletCounterparty

lookups_blueprint = create_blueprint("lookups")


@lookups_blueprint.post("/lookups/bank-account", responses={200: BankCounterparty})
@allow_any_role
@limit_name_lookups
def look_up_bank_account(body: BankAccount) -> BankCounterparty:
    """Get the name on a bank account, in the bank's own capitalization."""
    return resolve_bank_recipient(body)


@lookups_blueprint.post("/lookups/wallet", responses={200: WalletCounterparty})
@allow_any_role
@limit_name_lookups
def look_up_wallet(body: WalletLookupRequest) -> WalletCounterparty:
    """Get the name of a wallet user who can receive a transfer."""
    return resolve_wallet_recipient(get_current_user().id, body.phone)


@lookups_blueprint.post("/lookups/bill-customer", responses={200: BillCustomerResponse})
@allow_any_role
@limit_name_lookups
def look_up_bill_customer(body: BillAccount) -> BillCustomerResponse:
    """Get the name of a biller's customer. Before a plan is chosen, send any of the biller's."""
    customer = validate_bill_customer(body)
    return BillCustomerResponse(
        customer_name=customer.name,
        price_kobo=customer.price_kobo,
        minimum_kobo=customer.minimum_kobo,
        maximum_kobo=customer.maximum_kobo,
    )


@lookups_blueprint.get("/data/plans", responses={200: PlanList})
@allow_any_role
def list_data_plans(query: DataPlanQuery) -> PlanList:
    """List the data bundles of a network."""
    plans = catalogue.list_plans(query.network)
    return PlanList(items=[PlanResponse.model_validate(plan) for plan in plans])


@lookups_blueprint.get("/billers", responses={200: BillerList})
@allow_any_role
def list_billers(query: BillerQuery) -> BillerList:
    """List the billers of a category."""
    billers = catalogue.list_billers(query.category)
    return BillerList(items=[BillerResponse.model_validate(biller) for biller in billers])


@lookups_blueprint.get("/billers/<code>/plans", responses={200: PlanList})
@allow_any_role
def list_biller_plans(path: BillerPath) -> PlanList:
    """List the products of a biller."""
    plans = catalogue.list_plans(catalogue.get_biller(path.code))
    return PlanList(items=[PlanResponse.model_validate(plan) for plan in plans])
