"""The search for payouts by their time of creation."""

import re
from datetime import datetime
from itertools import count
from uuid import UUID

from pydantic import AwareDatetime, Field

from kaadi.gateways.monnify.amounts import RoundedKobo
from kaadi.gateways.monnify.client import MonnifyClient
from kaadi.gateways.monnify.envelope import MonnifyModel
from kaadi.gateways.monnify.payouts import OUTCOMES_BY_STATUS
from kaadi.gateways.payment_provider import ProviderOutcome, ProviderPayout

SEARCH_PATH = "/api/v2/disbursements/search-transactions"
PAGE_SIZE = 100
# A payout made in Monnify's dashboard has a reference of another form.
TRANSACTION_REFERENCE_PATTERN = re.compile(r"[0-9a-f]{32}")


class _Item(MonnifyModel):
    reference: str
    status: str | None = None
    amount_kobo: RoundedKobo = Field(alias="amount")
    created_on: AwareDatetime


class _Page(MonnifyModel):
    content: list[_Item]
    total_pages: int


def search_payouts(client: MonnifyClient, start: datetime, end: datetime) -> list[ProviderPayout]:
    # A new payout shifts the pages, so an item can appear on two of them.
    items_by_reference: dict[str, _Item] = {}
    for page_index in count():
        page = client.get(
            SEARCH_PATH,
            sourceAccountNumber=client.settings.monnify_wallet_account_number,
            startDate=round(start.timestamp() * 1000),
            endDate=round(end.timestamp() * 1000),
            pageNo=page_index,
            pageSize=PAGE_SIZE,
        ).parse_body(_Page)
        items_by_reference |= {item.reference: item for item in page.content}
        if page_index + 1 >= page.total_pages:
            break
    return [_convert_to_payout(item) for item in items_by_reference.values()]


def _convert_to_payout(item: _Item) -> ProviderPayout:
    is_transaction = TRANSACTION_REFERENCE_PATTERN.fullmatch(item.reference)
    return ProviderPayout(
        reference=item.reference,
        transaction_id=UUID(item.reference) if is_transaction else None,
        amount_kobo=item.amount_kobo,
        outcome=OUTCOMES_BY_STATUS.get(item.status, ProviderOutcome.PENDING),
        created_at=item.created_on,
    )
