import pytest

from dev.factories import create_customer
from kaadi.transactions import search_query
from tests.helpers.history import add_transaction, get_history, list_history_ids

pytestmark = pytest.mark.usefixtures("search_index")


def test_search_continues_after_the_cursor(client, customer):
    ids = [add_transaction(customer, f"2027-01-0{day}T09:00Z", narration="Rent") for day in "321"]
    cursor = get_history(client, customer, search="rent", limit=2).json["nextCursor"]

    assert list_history_ids(client, customer, search="rent", cursor=cursor) == ids[2:]


def test_search_applies_the_filters(client, customer):
    add_transaction(customer, narration="Rent")
    transfer = add_transaction(customer, narration="Rent", status="reversed")

    assert list_history_ids(client, customer, search="rent", status="reversed") == [transfer]


@pytest.mark.parametrize("max_candidate_count", [2, 100])
def test_page_continues_from_recent_to_older_matches(client, monkeypatch, max_candidate_count):
    monkeypatch.setattr(search_query, "RECENT_ROW_COUNT", 1)
    monkeypatch.setattr(search_query, "MAX_CANDIDATE_COUNT", max_candidate_count)
    user = create_customer()
    ids = [add_transaction(user, f"2027-01-0{day}T09:00Z", narration="Rent") for day in "1234"]

    assert list_history_ids(client, user, search="rent", limit=2) == [ids[3], ids[2]]


def test_term_without_a_trigram_narrows_the_other_terms(client, customer):
    add_transaction(customer, narration="Birthday")
    transfer = add_transaction(customer, narration="Birthday 🎂")

    assert list_history_ids(client, customer, search="birthday 🎂") == [transfer]
