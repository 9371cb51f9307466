"""Account statements, as CSV and PDF."""
