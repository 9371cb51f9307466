import pytest

from dev.factories import create_customer
from kaadi.transactions import search_query
from tests.helpers.history import add_transaction


@pytest.fixture
def customer():
    """A customer with one transfer and one card funding that no search should match."""
    customer = create_customer(balance_kobo=1_000_000)
    add_transaction(customer)
    return customer


@pytest.fixture(params=["b-tree", "trigrams"])
def search_index(request, monkeypatch):
    """Run a search test on recent rows, and again as if thousands of newer rows followed them."""
    if request.param == "trigrams":
        monkeypatch.setattr(search_query, "RECENT_ROW_COUNT", 0)
