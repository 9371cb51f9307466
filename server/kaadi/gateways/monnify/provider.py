"""The implementation of PaymentProvider."""

from collections.abc import Mapping
from datetime import datetime

from cachetools import TTLCache

from kaadi.gateways.monnify import accounts, catalogue, payout_search, payouts, vends, webhooks
from kaadi.gateways.monnify.client import MonnifyClient
from kaadi.gateways.monnify.results import create_unsent_result
from kaadi.gateways.monnify.settings import MonnifySettings
from kaadi.gateways.payment_provider import (
    BillCategory,
    BillCustomer,
    Biller,
    BillOrder,
    Network,
    PaymentKind,
    PayoutOrder,
    Plan,
    ProviderPayout,
    ProviderResult,
    ProviderUnavailableError,
    StatusQuery,
    TopUpOrder,
    WebhookEvent,
)

AIRTIME_PLAN_TTL_SECONDS = 600


class MonnifyPaymentProvider:
    def __init__(self, settings: MonnifySettings) -> None:
        self._client = MonnifyClient(settings)
        self._airtime_plans: TTLCache[Network, Plan] = TTLCache(
            len(Network), AIRTIME_PLAN_TTL_SECONDS
        )

    def lookup_account(self, bank_code: str, account_number: str) -> str:
        return accounts.lookup_account(self._client, bank_code, account_number)

    def list_billers(self, category: BillCategory) -> list[Biller]:
        return catalogue.list_billers(self._client, category)

    def list_plans(self, seller: Network | Biller) -> list[Plan]:
        if isinstance(seller, Biller):
            return catalogue.list_biller_plans(self._client, seller)
        return catalogue.list_data_plans(self._client, seller)

    def get_airtime_plan(self, network: Network) -> Plan:
        plan = self._airtime_plans.get(network)
        if plan is None:
            plan = self._airtime_plans[network] = catalogue.get_airtime_plan(self._client, network)
        return plan

    def validate_customer(self, plan_code: str, customer_ref: str) -> BillCustomer:
        return vends.validate_customer(self._client, plan_code, customer_ref)

    def payout(self, order: PayoutOrder) -> ProviderResult:
        return payouts.send_payout(self._client, order)

    def top_up(self, order: TopUpOrder) -> ProviderResult:
        try:
            product_code = order.plan_code or self.get_airtime_plan(order.network).code
        except ProviderUnavailableError as error:
            return create_unsent_result(order.transaction_id, error)
        national_phone = "0" + order.phone.removeprefix("+234")
        return self.pay_bill(
            BillOrder(order.transaction_id, order.amount_kobo, product_code, national_phone)
        )

    def pay_bill(self, order: BillOrder) -> ProviderResult:
        return vends.send_vend(self._client, order)

    def get_payment_status(self, query: StatusQuery) -> ProviderResult:
        if query.kind is PaymentKind.PAYOUT:
            return payouts.get_payout_status(self._client, query)
        return vends.get_vend_status(self._client, query)

    def parse_webhook(self, body: bytes, headers: Mapping[str, str]) -> WebhookEvent:
        return webhooks.parse_webhook(self._client.settings.monnify_secret_key, body, headers)

    def get_balance_kobo(self) -> int:
        return accounts.get_balance_kobo(self._client)

    def list_banks(self) -> dict[str, str]:
        return accounts.list_banks(self._client)

    def search_payouts(self, start: datetime, end: datetime) -> list[ProviderPayout]:
        return payout_search.search_payouts(self._client, start, end)
