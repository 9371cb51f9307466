"""Sign-in, access rules, the transaction PIN and request references."""
