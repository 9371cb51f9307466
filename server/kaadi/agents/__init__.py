"""The card network: stock, allocations, recalls and sales."""
