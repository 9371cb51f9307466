"""The banks that can receive a payout. The app bundles a copy of the same table."""

from pathlib import Path

from pydantic import BaseModel, ConfigDict, TypeAdapter
from pydantic.alias_generators import to_camel


class Bank(BaseModel):
    """`code` identifies the bank to the provider; `nuban_code` is an input of the check digit."""

    model_config = ConfigDict(frozen=True, alias_generator=to_camel)

    code: str
    name: str
    nuban_code: str | None
    uses_phone_numbers: bool


_BANKS = TypeAdapter(list[Bank]).validate_json(Path(__file__).with_suffix(".json").read_bytes())

BANKS_BY_CODE: dict[str, Bank] = {bank.code: bank for bank in _BANKS}
