import signal

import psycopg
import pytest
from sqlalchemy.exc import OperationalError

from kaadi.backoffice import batches
from tests.helpers.commands import run_command
from tests.helpers.issuing import (
    assert_file_matches_database,
    assert_nothing_issued,
    list_file_names,
    run_issue,
)


@pytest.fixture
def output_path(tmp_path):
    return tmp_path / "batch.csv"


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
