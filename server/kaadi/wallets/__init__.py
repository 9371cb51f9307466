"""Balances, the ledger, fees and limits."""
