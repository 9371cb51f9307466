import csv
from datetime import UTC, datetime

import pytest

from dev.factories import create_agent, create_super_agent, create_user
from kaadi.db.models.users import Role
from tests.helpers.agents import Group, add_agent, create_group, move_agent, sell_new_cards
from tests.helpers.commands import run_command, run_with_reason


@pytest.fixture(autouse=True)
def set_current_time(time_machine):
    time_machine.move_to(datetime(2027, 3, 1, 9, tzinfo=UTC))


@pytest.fixture
def output_path(tmp_path):
    return tmp_path / "sales.csv"


def run_export(output_path, *options, start_date="2027-03-01", end_date="2027-03-02"):
    return run_command(
        "sales", "export", "--from", start_date, "--to", end_date, "--output", output_path, *options
    )


def read_columns(output_path, *column_names):
    rows = csv.DictReader(output_path.read_text(encoding="utf-8-sig").splitlines())
    return [tuple(row[name] for name in column_names) for row in rows]


def create_named_group(full_name):
    super_agent = create_user(Role.SUPER_AGENT, full_name, phone="+2348030000001")
    return Group(super_agent, create_agent(super_agent.id))


def test_export_totals_each_super_agent_and_denomination(client, output_path):
    group = create_group()
    sell_new_cards(client, group, 2)
    sell_new_cards(client, add_agent(group, "Bola Ade"), 1)
    sell_new_cards(client, group, 1, 200_000)
    sell_new_cards(client, create_named_group("Sa'adatu Ɗanjuma"), 1)

    run_export(output_path)

    column_names = ["super_agent_name", "denomination_naira", "card_count", "total_naira"]
    assert read_columns(output_path, *column_names) == [
        ("Hauwa Yusuf", "500.00", "3", "1500.00"),
        ("Hauwa Yusuf", "2000.00", "1", "2000.00"),
        ("Sa'adatu Ɗanjuma", "500.00", "1", "500.00"),
    ]


def test_agent_given_as_super_agent_is_refused(output_path):
    result = run_export(output_path, "--super-agent", create_group().agent.phone)

    assert "has the role agent, expected super_agent" in result.stderr
    assert not output_path.exists()


def test_sales_of_a_former_super_agent_are_exported(client, output_path):
    group = create_group()
    sell_new_cards(client, group, 2)
    for debtor in group:
        run_with_reason("debts", "adjust", debtor.phone, "--reduce", "1000")
    run_command("accounts", "set-role", group.agent.phone, "customer")
    role_change = run_command("accounts", "set-role", group.super_agent.phone, "customer")

    run_export(output_path, "--super-agent", group.super_agent.phone)

    assert role_change.exit_code == 0
    assert read_columns(output_path, "card_count") == [("2",)]


def test_range_includes_whole_lagos_days(client, output_path, time_machine):
    group = create_group()
    for sold_at, quantity in [
        ("2027-03-01T22:59Z", 1),
        ("2027-03-01T23:00Z", 2),
        ("2027-03-02T22:59Z", 4),
        ("2027-03-02T23:00Z", 8),
    ]:
        time_machine.move_to(datetime.fromisoformat(sold_at))
        sell_new_cards(client, group, quantity)

    run_export(output_path, start_date="2027-03-02", end_date="2027-03-02")

    assert read_columns(output_path, "card_count") == [("6",)]


def test_detailed_export_splits_by_day_and_agent(client, output_path):
    group = create_group()
    sell_new_cards(client, group, 2)
    sell_new_cards(client, add_agent(group, "Bola Ade"), 1)

    run_export(output_path, "--detailed")

    assert read_columns(output_path, "sale_date", "agent_name", "card_count") == [
        ("2027-03-01", "Bola Ade", "1"),
        ("2027-03-01", "Ifeanyi Eze", "2"),
    ]


def test_export_of_one_super_agent_includes_a_moved_agent(client, output_path):
    group = create_group()
    sell_new_cards(client, group, 2)
    sell_new_cards(client, create_group(), 1)
    move_agent(group.agent, create_super_agent())

    run_export(output_path, "--super-agent", group.super_agent.phone)

    assert read_columns(output_path, "card_count") == [("2",)]


@pytest.mark.parametrize(
    ("full_name", "expected"),
    [("=1+1", "'=1+1"), ("+1", "'+1"), ("-1", "'-1"), ("@A1", "'@A1"), ('A, "B"', 'A, "B"')],
)
def test_name_stays_text(client, output_path, full_name, expected):
    sell_new_cards(client, create_named_group(full_name), 1)

    run_export(output_path)

    assert read_columns(output_path, "super_agent_name") == [(expected,)]


def test_phone_number_stays_text(client, output_path):
    sell_new_cards(client, create_named_group("Hauwa Yusuf"), 1)

    run_export(output_path)

    assert read_columns(output_path, "super_agent_phone") == [("0803 000 0001",)]


def test_existing_file_is_not_overwritten(output_path):
    output_path.write_text("print file")

    assert "File exists" in run_export(output_path).stderr
    assert output_path.read_text() == "print file"


def test_reversed_date_range_is_refused(output_path):
    result = run_export(output_path, start_date="2027-03-03")

    assert "--from 2027-03-03 is after --to 2027-03-02" in result.stderr
