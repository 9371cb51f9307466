"""Runs `cards issue`, and compares its print file with the database."""

import csv

from sqlalchemy import select

from kaadi.cards.pins import hash_card_pin
from kaadi.db.models.cards import CardBatch, ScratchCard
from tests.helpers.commands import list_audit_records, run_command
from tests.helpers.state import fetch_rows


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
