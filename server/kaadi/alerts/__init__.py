"""Emails to the operator about conditions that need manual action."""
