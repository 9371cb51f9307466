"""The provider's routes that move no money: login, lookups and the catalogue."""

from flask import Blueprint, request

from dev.fakes import monnify_responses as responses
from dev.fakes.monnify_responses import JsonObject
from kaadi.gateways.monnify.catalogue import BILLS_PATH

DATA_PLAN_CODE = "mtn-1gb"
DATA_PLAN_PRICE_NAIRA = 500
BILLER_CODE = "ikedc"
BILL_PLAN_CODE = "ikedc-prepaid"

PRODUCTS_BY_BILLER = {
    "MTN": [
        responses.build_product("mtn-airtime", "AIRTIME", name="MTN Mobile Top up"),
        responses.build_product(DATA_PLAN_CODE, "DATA_BUNDLE", price=DATA_PLAN_PRICE_NAIRA),
    ],
    BILLER_CODE: [responses.build_product(BILL_PLAN_CODE, "ELECTRICITY")],
}

catalogue_blueprint = Blueprint("catalogue", __name__)


@catalogue_blueprint.post("/api/v1/auth/login")
def log_in() -> JsonObject:
    return responses.build_login("access-token")


@catalogue_blueprint.get("/api/v2/disbursements/wallet-balance")
def get_balance() -> JsonObject:
    return responses.build_success({"availableBalance": 1_000_000_000})


@catalogue_blueprint.get("/api/v2/disbursements/account/validate")
def look_up_account() -> JsonObject:
    return responses.build_account("ADAEZE OKAFOR")


@catalogue_blueprint.post(f"{BILLS_PATH}/validate-customer")
def validate_customer() -> JsonObject:
    return responses.build_validation()


@catalogue_blueprint.get(f"{BILLS_PATH}/billers")
def list_billers() -> JsonObject:
    return responses.build_page([responses.build_biller(BILLER_CODE, "ELECTRICITY")])


@catalogue_blueprint.get(f"{BILLS_PATH}/biller-products")
def list_products() -> JsonObject:
    return responses.build_page(PRODUCTS_BY_BILLER[request.args["biller_code"]])
