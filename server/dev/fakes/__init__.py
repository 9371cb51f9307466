"""Fake gateways for development and tests."""
