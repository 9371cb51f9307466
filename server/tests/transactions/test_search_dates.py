import pytest

from dev.factories import create_customer
from tests.helpers.history import add_transaction, list_history_ids, list_history_values


@pytest.fixture
def customer(time_machine):
    time_machine.move_to("2027-01-08T09:00:00Z")
    return create_customer()


@pytest.mark.parametrize(
    "search",
    ["3 Jan 2027", "3 january", "3 Jan 2027, 00:30", "Sun, 3 Jan", "Jan 3rd", "Date: 3 Jan 2027"],
)
def test_finds_the_transactions_of_a_lagos_day(client, customer, search):
    add_transaction(customer, "2027-01-02T22:30:00Z")
    transfer = add_transaction(customer, "2027-01-02T23:30:00Z")

    assert list_history_ids(client, customer, search=search) == [transfer]


@pytest.mark.parametrize("search", ["airtime 7 Jan", "7 Jan 1000 airtime", "Yesterday airtime"])
def test_date_narrows_the_other_terms(client, customer, search):
    add_transaction(customer, "2027-01-06T12:00Z", type="airtime")
    add_transaction(customer, "2027-01-07T12:00Z")
    airtime = add_transaction(customer, "2027-01-07T12:00Z", type="airtime")

    assert list_history_ids(client, customer, search=search) == [airtime]


@pytest.mark.parametrize(
    ("search", "expected_times"),
    [
        ("December", ["2026-12-31T12:00:00Z"]),
        ("31 Dec", ["2026-12-31T12:00:00Z"]),
        ("dec 2025", ["2025-12-31T12:00:00Z"]),
        ("Today", ["2027-01-08T08:41:00Z"]),
        ("9:41", ["2027-01-08T08:41:00Z"]),
        ("1000 09:41", ["2027-01-08T08:41:00Z"]),
        ("30 Feb", []),
    ],
)
def test_finds_the_transactions_of_a_period(client, customer, search, expected_times):
    for time in ("2025-12-31T12:00Z", "2026-12-31T12:00Z", "2027-01-08T08:41Z"):
        add_transaction(customer, time)

    assert list_history_values(client, customer, "createdAt", search=search) == expected_times


def test_month_name_also_matches_text(client, customer):
    late_rent = add_transaction(customer, "2026-07-02T12:00Z", narration="June rent")
    june_rent = add_transaction(customer, "2026-06-20T12:00Z", narration="June rent")
    june_transfer = add_transaction(customer, "2026-06-10T12:00Z")

    ids = list_history_ids(client, customer, search="June")

    assert ids == [late_rent, june_rent, june_transfer]
