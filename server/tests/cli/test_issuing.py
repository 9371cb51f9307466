import errno
import os
import signal
from itertools import count
from uuid import uuid4

import pytest

from kaadi.cards import issuing
from kaadi.runtime import begin_transaction
from tests.helpers.commands import list_audit_records
from tests.helpers.issuing import (
    assert_file_matches_database,
    assert_nothing_issued,
    list_file_names,
    read_rows,
    run_issue,
)


@pytest.fixture
def output_path(tmp_path):
    return tmp_path / "batch.csv"


def call_before_pin(monkeypatch, pin_index, callback):
    indexes = count()

    def generate_pin(digit_count):
        index = next(indexes)
        if index == pin_index:
            callback()
        return str(index).zfill(digit_count)

    monkeypatch.setattr(issuing, "generate_digits", generate_pin)


def test_print_file_lists_serial_pin_and_value(group, output_path):
    run_issue(group.super_agent, output_path, quantity=2, denomination="₦1,000")

    assert [(row["serial"], len(row["pin"]), row["value"]) for row in read_rows(output_path)] == [
        ("270100000008", 16, "1000.00"),
        ("270100000016", 16, "1000.00"),
    ]


def test_output_states_the_serial_range(group, output_path):
    result = run_issue(group.super_agent, output_path, quantity=2)

    assert "270100000008 to 270100000016" in result.stdout


def test_success_leaves_no_partial_file(group, output_path):
    run_issue(group.super_agent, output_path)

    assert list_file_names(output_path) == ["batch.csv"]


def test_print_file_is_readable_by_its_owner_only(group, output_path):
    run_issue(group.super_agent, output_path)

    assert output_path.stat().st_mode & 0o777 == 0o600


def test_pin_appears_in_neither_output_nor_audit_record(group, output_path):
    result = run_issue(group.super_agent, output_path, quantity=1)

    [record] = list_audit_records()
    assert record.command == "cards issue"
    assert read_rows(output_path)[0]["pin"] not in result.output + str(record)


def test_colliding_pin_is_replaced(group, output_path, monkeypatch):
    pins = iter(digit * 16 for digit in "11213")
    monkeypatch.setattr(issuing, "generate_digits", lambda digit_count: next(pins))

    run_issue(group.super_agent, output_path)

    assert [row["pin"] for row in read_rows(output_path)] == ["1" * 16, "3" * 16, "2" * 16]
    assert_file_matches_database(output_path)


@pytest.mark.parametrize("denomination", ["0", "99", "200,001", "500.50"])
def test_invalid_denomination_is_refused(group, output_path, denomination):
    result = run_issue(group.super_agent, output_path, denomination=denomination)

    assert "must be whole naira from ₦100.00 to ₦200,000.00" in result.stderr
    assert_nothing_issued()


def test_owner_must_be_a_super_agent(group, output_path):
    result = run_issue(group.agent, output_path)

    assert "must have the role super_agent, got agent" in result.stderr
    assert list_file_names(output_path) == []


def test_existing_file_is_not_overwritten(group, output_path):
    output_path.write_text("earlier batch")

    result = run_issue(group.super_agent, output_path)

    assert "never overwritten" in result.stderr
    assert output_path.read_text() == "earlier batch"
    assert_nothing_issued()


def test_file_created_during_issuing_is_not_overwritten(group, output_path, monkeypatch):
    call_before_pin(monkeypatch, 1, lambda: output_path.write_text("other file"))

    result = run_issue(group.super_agent, output_path)

    assert f"The complete print file is {output_path}.partial" in result.stderr
    assert output_path.read_text() == "other file"
    assert_file_matches_database(output_path.with_name("batch.csv.partial"))


def test_missing_directory_issues_nothing(group, tmp_path):
    result = run_issue(group.super_agent, tmp_path / "missing" / "batch.csv")

    assert "No such file or directory" in result.stderr
    assert_nothing_issued()


def test_full_disk_leaves_neither_batch_nor_file(group, output_path, monkeypatch):
    def fail_sync(descriptor):
        raise OSError(errno.ENOSPC, "No space left on device")

    monkeypatch.setattr(os, "fsync", fail_sync)

    result = run_issue(group.super_agent, output_path)

    assert "No space left on device" in result.stderr
    assert list_file_names(output_path) == []
    assert_nothing_issued()


@pytest.mark.parametrize("signal_number", [signal.SIGINT, signal.SIGTERM])
def test_signal_leaves_neither_batch_nor_file(group, output_path, monkeypatch, signal_number):
    call_before_pin(monkeypatch, 1_000, lambda: signal.raise_signal(signal_number))

    result = run_issue(group.super_agent, output_path, quantity=1_001)

    assert "Stopped by a signal; no batch was issued" in result.stderr
    assert list_file_names(output_path) == []
    assert_nothing_issued()


def test_super_agent_signs_in_while_a_batch_is_being_issued(client, group, sms_sender):
    super_agent = group.super_agent
    client.post("/auth/otp", json={"phone": super_agent.phone})
    body = {
        "phone": super_agent.phone,
        "otpCode": sms_sender.get_latest_otp_code(super_agent.phone),
        "transactionPin": super_agent.transaction_pin,
    }

    with begin_transaction() as connection:
        list(
            issuing.issue_batch(connection, issuing.BatchOrder(uuid4(), super_agent.id, 50_000, 1))
        )
        response = client.post("/auth/verify", json=body)

    assert response.status_code == 200
