"""An account is a user and their wallet: locking, freezing, the profile and closure."""
