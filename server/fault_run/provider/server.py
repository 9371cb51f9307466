"""The provider's routes for orders and status queries."""

import time
from decimal import Decimal
from http import HTTPStatus
from random import Random
from uuid import UUID

from flask import Flask, abort, request
from flask.typing import ResponseReturnValue

from dev.fakes.monnify_responses import (
    JsonObject,
    build_error,
    build_payout,
    build_success,
    build_vend,
)
from fault_run.provider.catalogue import catalogue_blueprint
from fault_run.provider.orders import (
    ORDER_FEE_KOBO,
    PAYOUT_WEIGHTS,
    VEND_COMMISSION_KOBO,
    VEND_WEIGHTS,
    Behaviour,
    Order,
)
from kaadi.gateways.monnify.catalogue import BILLS_PATH
from kaadi.gateways.monnify.client import ORDER_READ_TIMEOUT_SECONDS
from kaadi.gateways.monnify.payout_search import SEARCH_PATH
from kaadi.gateways.monnify.payouts import PAYOUT_PATH
from kaadi.money import to_decimal_naira

# The share of all requests that get HTTP 503 without being processed.
OUTAGE_PROBABILITY = 0.01
VEND_PATH = f"{BILLS_PATH}/vend"


class Provider:
    """Unlike Monnify, it pays a repeated reference again, so that a resent order is visible."""

    def __init__(self, random: Random) -> None:
        self.orders: list[Order] = []
        # Also those of the order requests that got HTTP 503 without being processed.
        self.requested_ids: set[UUID] = set()
        self.has_outages = True
        self._orders_by_id: dict[UUID, Order] = {}
        self._payouts: list[Order] = []
        self._random = random

    def create_app(self) -> Flask:
        app = Flask(__name__)
        app.before_request(self._record_request)
        app.before_request(self._simulate_outage)
        app.register_blueprint(catalogue_blueprint)
        app.post(PAYOUT_PATH)(self._create_payout)
        app.post(VEND_PATH)(self._create_vend)
        app.get(f"{PAYOUT_PATH}/summary")(self._get_order)
        app.get(f"{BILLS_PATH}/requery")(self._get_order)
        app.get(SEARCH_PATH)(self._search_payouts)
        return app

    def _record_request(self) -> None:
        if request.path in (PAYOUT_PATH, VEND_PATH):
            self.requested_ids.add(UUID(request.get_json()["reference"]))

    def _simulate_outage(self) -> None:
        if self.has_outages and self._random.random() < OUTAGE_PROBABILITY:
            abort(HTTPStatus.SERVICE_UNAVAILABLE)

    def _create_payout(self) -> ResponseReturnValue:
        order = self._record_order("destinationAccountNumber", PAYOUT_WEIGHTS)
        self._payouts.append(order)
        return _respond_to_order(order)

    def _create_vend(self) -> ResponseReturnValue:
        return _respond_to_order(self._record_order("customerId", VEND_WEIGHTS))

    def _record_order(self, destination_field: str, weights: dict[Behaviour, int]) -> Order:
        body = request.get_json()
        [behaviour] = self._random.choices(list(weights), list(weights.values()))
        amount_kobo = int(Decimal(str(body["amount"])).scaleb(2))
        order = Order(UUID(body["reference"]), amount_kobo, body[destination_field], behaviour)
        self.orders.append(order)
        self._orders_by_id[order.transaction_id] = order
        return order

    def _get_order(self) -> ResponseReturnValue:
        order = self._orders_by_id.get(UUID(request.args["reference"]))
        if order is None or not order.is_recorded:
            return build_error("D02", "Transaction not found"), HTTPStatus.NOT_FOUND
        return _describe_order(order)

    def _search_payouts(self) -> JsonObject:
        start_ms, end_ms = int(request.args["startDate"]), int(request.args["endDate"])
        items = [
            {
                "reference": order.transaction_id.hex,
                "amount": Decimal(order.amount_kobo).scaleb(-2),
                "status": order.get_status(),
                "createdOn": order.created_at.isoformat(),
            }
            for order in self._payouts
            if order.is_recorded and start_ms <= order.created_at.timestamp() * 1000 <= end_ms
        ]
        return build_success({"content": items, "totalPages": 1})


def _respond_to_order(order: Order) -> ResponseReturnValue:
    match order.behaviour:
        case Behaviour.ERROR_AFTER_PAYING | Behaviour.LATE_RECORD:
            abort(HTTPStatus.GATEWAY_TIMEOUT)
        case Behaviour.TRUNCATED_RESPONSE:
            return '{"requestSuccessful": tr'
        case Behaviour.TIMEOUT_AFTER_PAYING:
            time.sleep(ORDER_READ_TIMEOUT_SECONDS + 5)
    return _describe_order(order)


def _describe_order(order: Order) -> JsonObject:
    reference, naira = order.transaction_id.hex, Decimal(order.amount_kobo).scaleb(-2)
    fee = to_decimal_naira(ORDER_FEE_KOBO)
    status = order.get_status()
    if request.path.startswith(PAYOUT_PATH):
        return build_payout(status, reference=reference, amount=naira, fee=fee)
    token = order.token if status == "SUCCESS" else None
    return build_vend(
        status,
        vendReference=reference,
        vendAmount=naira,
        payableAmount=naira + fee,
        commission=to_decimal_naira(VEND_COMMISSION_KOBO),
        token=token,
    )
