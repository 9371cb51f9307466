"""The rules and queries behind the operator commands."""
