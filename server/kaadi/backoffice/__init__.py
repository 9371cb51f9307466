"""The rules and queries of the operator commands."""
