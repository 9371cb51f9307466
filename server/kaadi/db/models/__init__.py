"""The schema. Importing this package registers every table with `Base.metadata`."""

from kaadi.db.models import (
    agents,
    alerts,
    audit,
    cards,
    deployment,
    ledger,
    sms,
    support,
    transactions,
    users,
    wallets,
)

__all__ = [
    "agents",
    "alerts",
    "audit",
    "cards",
    "deployment",
    "ledger",
    "sms",
    "support",
    "transactions",
    "users",
    "wallets",
]
