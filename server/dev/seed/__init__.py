"""Sample data: the test logins and a few weeks of their activity."""
