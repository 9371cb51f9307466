"""The database schema and its connection pools."""
