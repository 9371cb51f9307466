"""The double-entry ledger: accounts, postings, reconciliation and reports."""
