"""An account is a user and their wallet: its records, locking, freezing and name rules."""
