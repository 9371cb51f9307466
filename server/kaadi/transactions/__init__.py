"""Transaction records, history, statistics and receipts."""
