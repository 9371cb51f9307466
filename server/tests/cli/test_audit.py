from datetime import UTC, datetime

import pytest
from sqlalchemy import select

from dev.factories import create_agent, create_card, create_customer, create_super_agent
from kaadi.db.models.cards import CardBatch, CardStatus
from tests.helpers.commands import list_audit_records, run_command, run_with_reason
from tests.helpers.state import fetch_rows, freeze_wallet


def test_record_states_who_when_and_what(monkeypatch, time_machine):
    now = datetime(2027, 3, 1, 9, tzinfo=UTC)
    time_machine.move_to(now, tick=False)
    monkeypatch.setenv("OPERATOR_NAME", "ngozi")
    customer = create_customer()

    run_command("accounts", "freeze", customer.phone, "--reason", "Stolen phone")

    [record] = list_audit_records()
    assert (record.operator_name, record.created_at) == ("ngozi", now)
    assert (record.command, record.user_id) == ("accounts freeze", customer.id)
    assert record.parameters == {"phone": customer.phone, "reason": "Stolen phone"}


@pytest.mark.parametrize(
    ("command", "arguments"),
    [
        ("accounts set-role", "{agent} customer"),
        ("accounts move-agent", "{agent} --super-agent {super_agent}"),
        ("accounts unfreeze", "{agent} --reason test"),
        ("accounts change-phone", "{agent} 08030000002 --reason test"),
        ("accounts close", "{agent} --reason test"),
        ("cards void", "{unsold_serial} --reason test"),
        ("cards void-range", "{unsold_serial} {unsold_serial} --reason test"),
        ("cards void-batch", "{batch_id} --reason test"),
        ("cards redeem", "{sold_serial} --customer {super_agent} --reason test"),
    ],
)
def test_change_writes_one_record(command, arguments):
    agent = create_agent()
    freeze_wallet(agent)
    command_line = f"{command} {arguments}".format(
        agent=agent.phone,
        super_agent=create_super_agent().phone,
        unsold_serial=create_card(status=CardStatus.ISSUED).serial,
        sold_serial=create_card().serial,
        batch_id=fetch_rows(select(CardBatch))[0].id,
    )

    run_command(*command_line.split())

    assert [record.command for record in list_audit_records()] == [command]


def test_refused_command_writes_no_record():
    result = run_with_reason("accounts", "close", create_customer(100).phone)

    assert result.exit_code == 1
    assert list_audit_records() == []


def test_list_starts_with_the_newest_record():
    phone = create_customer().phone
    run_with_reason("accounts", "freeze", phone)
    run_with_reason("accounts", "unfreeze", phone)

    _, row = run_command("audit", "list", "--limit", 1).stdout.splitlines()

    assert "accounts unfreeze" in row


def test_list_follows_an_account_to_its_new_phone_number():
    run_with_reason("accounts", "change-phone", create_customer().phone, "08030000002")
    run_with_reason("accounts", "freeze", create_customer().phone)

    _, row = run_command("audit", "list", "--phone", "08030000002").stdout.splitlines()

    assert "accounts change-phone" in row
