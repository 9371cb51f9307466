"""The message thread between a user and support staff."""
