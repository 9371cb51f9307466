"""Balances, the ledger and limits."""
