"""Nigeria's 36 states and the Federal Capital Territory."""

import re
from typing import Literal, get_args

StateName = Literal[
    "Abia",
    "Abuja (FCT)",
    "Adamawa",
    "Akwa Ibom",
    "Anambra",
    "Bauchi",
    "Bayelsa",
    "Benue",
    "Borno",
    "Cross River",
    "Delta",
    "Ebonyi",
    "Edo",
    "Ekiti",
    "Enugu",
    "Gombe",
    "Imo",
    "Jigawa",
    "Kaduna",
    "Kano",
    "Katsina",
    "Kebbi",
    "Kogi",
    "Kwara",
    "Lagos",
    "Nasarawa",
    "Niger",
    "Ogun",
    "Ondo",
    "Osun",
    "Oyo",
    "Plateau",
    "Rivers",
    "Sokoto",
    "Taraba",
    "Yobe",
    "Zamfara",
]


def _build_key(text: str) -> str:
    return re.sub(r"[^a-z]", "", text.lower()).removesuffix("state")


_NAMES_BY_KEY: dict[str, str] = {_build_key(name): name for name in get_args(StateName)}
_NAMES_BY_KEY |= dict.fromkeys(["abuja", "fct", "federalcapitalterritory"], "Abuja (FCT)")


def parse_state_name(value: object) -> str:
    """Return the StateName for input such as "enugu", "Akwa-Ibom State" or "FCT"."""
    name = _NAMES_BY_KEY.get(_build_key(value)) if isinstance(value, str) else None
    if name is None:
        raise ValueError("state must be the name of a Nigerian state, such as Enugu")
    return name
