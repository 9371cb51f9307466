"""The banks that can receive a payout. The app bundles a copy of the same table."""

from pathlib import Path

from pydantic import BaseModel, ConfigDict, TypeAdapter


class Bank(BaseModel):
    """`code` identifies the bank to the provider. Only the app reads the table's other fields."""

    model_config = ConfigDict(frozen=True)

    code: str
    name: str


_BANKS = TypeAdapter(list[Bank]).validate_json(Path(__file__).with_suffix(".json").read_bytes())

BANKS_BY_CODE: dict[str, Bank] = {bank.code: bank for bank in _BANKS}
