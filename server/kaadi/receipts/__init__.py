"""Proof of a payment: the shared receipt and its public verification page."""
