import pytest

from dev.factories import create_customer, create_super_agent
from tests.helpers.agents import (
    create_group,
    sell_new_card,
    sell_new_cards,
)
from tests.helpers.commands import list_audit_records, run_command, run_with_reason
from tests.helpers.network import (
    get_debt_kobo,
    list_event_names,
    post_remittance,
    post_removal,
)
from tests.helpers.state import (
    get_account_balances,
)


def list_rows(*arguments):
    lines = run_command("debts", "list", *arguments).stdout.splitlines()[1:]
    return [" ".join(line.split()) for line in lines]


def test_list_shows_each_super_agents_debt_limit_and_receivables(client, group):
    sell_new_cards(client, group, 3)
    post_remittance(client, group, 50_000)

    assert list_rows() == [
        f"Hauwa Yusuf ({group.super_agent.phone}) - ₦1,500.00 ₦5,000,000.00 ₦1,000.00"
    ]


def test_list_shows_the_agents_of_one_group(client, group):
    create_group()
    sell_new_cards(client, group, 1)

    assert list_rows("--super-agent", group.super_agent.phone) == [
        f"Ifeanyi Eze ({group.agent.phone}) - ₦500.00 ₦200,000.00"
    ]


def test_payment_moves_the_debt_to_the_operators_bank(client, group):
    sell_new_cards(client, group, 3)

    result = run_with_reason("debts", "record-payment", group.super_agent.phone, "₦1,000")

    assert "The debt is now ₦500.00" in result.stdout
    balances = get_account_balances()
    assert (balances["operator_bank"], balances["super_agent_debt"]) == (100_000, 50_000)


def test_reversal_undoes_only_the_payment_of_that_amount(group):
    for amount in ("1000", "300"):
        run_with_reason("debts", "record-payment", group.super_agent.phone, amount)

    run_with_reason("debts", "reverse-payment", group.super_agent.phone, "1000")

    assert get_account_balances() == {"operator_bank": 30_000, "super_agent_debt": -30_000}


def test_payment_is_reversed_only_once(group):
    run_with_reason("debts", "record-payment", group.super_agent.phone, "1000")
    run_with_reason("debts", "reverse-payment", group.super_agent.phone, "1000")

    result = run_with_reason("debts", "reverse-payment", group.super_agent.phone, "1000")

    assert "has no unreversed payment of ₦1,000.00" in result.stderr


def test_payment_reaches_the_groups_agents_live(group, emitted_events):
    run_with_reason("debts", "record-payment", group.super_agent.phone, "1000")

    assert list_event_names(emitted_events, group.agent) == ["network.updated"]


def test_operator_does_not_record_an_agents_payment(group):
    result = run_with_reason("debts", "record-payment", group.agent.phone, "1000")

    assert "has the role agent, expected super_agent" in result.stderr


@pytest.mark.parametrize("amount", ["0", "1,000,000,001"])
def test_payment_outside_the_range_is_refused(group, amount):
    result = run_with_reason("debts", "record-payment", group.super_agent.phone, amount)

    assert "must be from ₦0.01 to ₦1,000,000,000.00" in result.stderr


@pytest.mark.parametrize(
    ("option", "expected_debt_kobo"), [("--increase", 25_050), ("--reduce", -25_050)]
)
def test_adjustment_changes_the_debt_in_either_direction(client, group, option, expected_debt_kobo):
    run_with_reason("debts", "adjust", group.super_agent.phone, option, "250.50")

    assert get_debt_kobo(client, group.super_agent) == expected_debt_kobo


def test_customer_has_no_debt_to_adjust():
    result = run_with_reason("debts", "adjust", create_customer().phone, "--increase", "100")

    assert "has no such debt" in result.stderr


def test_limit_applies_to_the_next_sale(client, group):
    run_with_reason("debts", "set-limit", group.super_agent.phone, "499")

    assert sell_new_card(client, group, 50_000).json["code"] == "CREDIT_LIMIT_EXCEEDED"


@pytest.mark.parametrize(
    "arguments", [["record-payment", "5"], ["adjust", "--reduce", "5"], ["set-limit", "5"]]
)
def test_change_is_audited(group, arguments):
    run_with_reason("debts", arguments[0], group.super_agent.phone, *arguments[1:])

    [record] = list_audit_records()
    assert (record.command, record.user_id) == (f"debts {arguments[0]}", group.super_agent.id)


@pytest.mark.parametrize(
    "command",
    [
        "set-role {agent} customer",
        "move-agent {agent} --super-agent {super_agent}",
        "close {agent} --reason test",
    ],
)
def test_agent_with_a_debt_stays_in_the_group(client, group, command):
    sell_new_cards(client, group, 1)
    arguments = command.format(agent=group.agent.phone, super_agent=create_super_agent().phone)

    assert "a debt of ₦500.00" in run_command("accounts", *arguments.split()).stderr


def test_super_agent_with_an_overpayment_keeps_the_role():
    phone = create_super_agent().phone
    run_with_reason("debts", "record-payment", phone, "500")

    assert (
        "an overpayment of ₦500.00" in run_command("accounts", "set-role", phone, "customer").stderr
    )


def test_debt_that_a_void_leaves_after_removal_is_listed_until_adjusted(client, group):
    [serial] = sell_new_cards(client, group, 1)
    post_remittance(client, group, 50_000)
    post_removal(client, group)
    run_with_reason("cards", "void", serial, "--allow-sold")
    rows_before = list_rows()

    run_with_reason(
        *("debts", "adjust", group.agent.phone),
        *("--increase", "500", "--super-agent", group.super_agent.phone),
    )

    assert (
        rows_before[-1] == f"Ifeanyi Eze ({group.agent.phone}) {group.super_agent.phone} -₦500.00"
    )
    assert list_rows() == rows_before[:1]
