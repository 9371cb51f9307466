"""Emails to the operator about conditions that need a person."""
