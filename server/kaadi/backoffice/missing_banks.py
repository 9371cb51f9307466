"""Finds the provider's banks that `banks.json` lacks."""

import json
import re

from kaadi.gateways.banks import BANKS_BY_CODE, Bank

_MICROFINANCE_PATTERN = re.compile(r"\b(mfb|micro[ -]?finance)\b")
_GENERIC_WORDS = {"bank", "limited", "ltd", "nigeria", "plc", "the"}


def list_missing_banks(provider_names: dict[str, str]) -> list[Bank]:
    """Return each institution once, by name. The provider lists some under several codes."""
    bundled_keys = {
        _build_name_key(name)
        for code, bank in BANKS_BY_CODE.items()
        for name in (bank.name, provider_names.get(code, bank.name))
    }
    banks_by_key: dict[str, Bank] = {}
    for code, name in provider_names.items():
        # A name can carry an alias, as in "PAYCOM (OPAY)".
        alias_keys = {_build_name_key(alias) for alias in [name, *re.findall(r"\((.+?)\)", name)]}
        if alias_keys.isdisjoint(bundled_keys):
            bank = Bank(code=code, name=" ".join(name.split()))
            banks_by_key.setdefault(_build_name_key(name), bank)
    return sorted(banks_by_key.values(), key=lambda bank: bank.name.casefold())


def format_bank_table(banks: list[Bank]) -> str:
    """Return JSON in the format of `banks.json`. A null `nubanCode` skips the check digit."""
    rows = [{**bank.model_dump(), "nubanCode": None, "usesPhoneNumbers": False} for bank in banks]
    return "[\n" + ",\n".join(f"  {json.dumps(row, ensure_ascii=False)}" for row in rows) + "\n]\n"


def _build_name_key(name: str) -> str:
    words = re.findall(r"\w+", _MICROFINANCE_PATTERN.sub("microfinance", name.casefold()))
    return "".join(word for word in words if word not in _GENERIC_WORDS)
