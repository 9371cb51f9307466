import csv
import errno
import os
import signal
from itertools import count

import psycopg
import pytest
from sqlalchemy import select
from sqlalchemy.exc import OperationalError

from dev.factories import create_customer
from kaadi.backoffice import batches
from kaadi.cards import issuing
from kaadi.cards.pins import hash_card_pin
from kaadi.db.models.cards import CardBatch, ScratchCard
from tests.helpers.agents import create_group, post_allocation, post_sale
from tests.helpers.commands import list_audit_records, run_command
from tests.helpers.requests import post_deposit
from tests.helpers.state import fetch_rows


@pytest.fixture
def group():
    return create_group()


@pytest.fixture
def output_path(tmp_path):
    return tmp_path / "batch.csv"


def run_issue(owner, output_path, quantity=3, denomination="500"):
    return run_command(
        *("cards", "issue", "--super-agent", owner.phone, "--denomination", denomination),
        *("--quantity", quantity, "--output", output_path),
    )


def read_rows(path):
    return list(csv.DictReader(path.read_text().splitlines()))


def list_file_names(output_path):
    return sorted(path.name for path in output_path.parent.iterdir())


def assert_file_matches_database(path):
    stored_hashes = dict(fetch_rows(select(ScratchCard.serial, ScratchCard.pin_hash)))
    assert stored_hashes
    assert {row["serial"]: hash_card_pin(row["pin"]) for row in read_rows(path)} == stored_hashes


def assert_nothing_issued():
    assert fetch_rows(select(CardBatch)) == []
    assert list_audit_records() == []


def call_before_pin(monkeypatch, pin_index, callback):
    indexes = count()

    def generate_pin(digit_count):
        index = next(indexes)
        if index == pin_index:
            callback()
        return str(index).zfill(digit_count)

    monkeypatch.setattr(issuing, "generate_digits", generate_pin)


@pytest.fixture
def replace_next_commit(runtime, monkeypatch):
    dialect = runtime.database.write_engine.dialect
    original_commit = dialect.do_commit

    def replace_commit(replacement):
        def commit_once(connection):
            monkeypatch.setattr(dialect, "do_commit", original_commit)
            replacement(connection)

        monkeypatch.setattr(dialect, "do_commit", commit_once)

    return replace_commit


def fail_after_commit(connection):
    connection.commit()
    raise psycopg.OperationalError("connection lost")


def fail_before_commit(connection):
    connection.rollback()
    raise psycopg.OperationalError("connection lost")


@pytest.fixture
def issue_with_unknown_outcome(group, output_path, replace_next_commit, monkeypatch):
    def fail_recovery(path):
        raise OperationalError("connect", None, psycopg.OperationalError("connection refused"))

    def issue_batch(commit):
        replace_next_commit(commit)
        monkeypatch.setattr(batches, "recover_print_file", fail_recovery)
        return run_issue(group.super_agent, output_path)

    return issue_batch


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


def test_issued_card_can_be_allocated_sold_and_deposited(client, group, output_path):
    run_issue(group.super_agent, output_path)
    card = read_rows(output_path)[0]
    post_allocation(client, group, 1)
    post_sale(client, group.agent, card["serial"])

    response = post_deposit(client, create_customer(), card["pin"])

    assert (response.json["status"], response.json["amountKobo"]) == ("successful", 50_000)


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


def test_signal_during_commit_leaves_batch_and_file(group, output_path, replace_next_commit):
    def commit_with_signal(connection):
        connection.commit()
        signal.raise_signal(signal.SIGINT)

    replace_next_commit(commit_with_signal)

    assert run_issue(group.super_agent, output_path).exit_code == 0
    assert_file_matches_database(output_path)


def test_lost_commit_response_leaves_batch_and_file(group, output_path, replace_next_commit):
    replace_next_commit(fail_after_commit)

    assert run_issue(group.super_agent, output_path).exit_code == 0
    assert_file_matches_database(output_path)


def test_failed_commit_leaves_neither_batch_nor_file(group, output_path, replace_next_commit):
    replace_next_commit(fail_before_commit)

    assert run_issue(group.super_agent, output_path).exit_code == 1
    assert list_file_names(output_path) == []
    assert_nothing_issued()


def test_unknown_commit_outcome_keeps_partial_file(output_path, issue_with_unknown_outcome):
    result = issue_with_unknown_outcome(fail_after_commit)

    assert f"run 'cards recover-file {output_path}'" in result.stderr
    assert list_file_names(output_path) == ["batch.csv.partial"]


def test_partial_file_is_not_overwritten(group, output_path, issue_with_unknown_outcome):
    issue_with_unknown_outcome(fail_after_commit)

    assert "An earlier command left" in run_issue(group.super_agent, output_path).stderr
    assert_file_matches_database(output_path.with_name("batch.csv.partial"))


def test_recovery_publishes_file_of_committed_batch(output_path, issue_with_unknown_outcome):
    issue_with_unknown_outcome(fail_after_commit)

    run_command("cards", "recover-file", output_path)

    assert list_file_names(output_path) == ["batch.csv"]
    assert_file_matches_database(output_path)


def test_recovery_deletes_file_whose_serials_were_reused(
    group, output_path, issue_with_unknown_outcome
):
    issue_with_unknown_outcome(fail_before_commit)
    run_issue(group.super_agent, output_path.with_name("later.csv"))

    run_command("cards", "recover-file", output_path)

    assert list_file_names(output_path) == ["later.csv"]


def test_recovery_keeps_an_unrelated_file(output_path):
    output_path.with_name("batch.csv.partial").write_text("name,amount\n")

    result = run_command("cards", "recover-file", output_path)

    assert "is not a print file" in result.stderr
    assert list_file_names(output_path) == ["batch.csv.partial"]
