"""Sign-in, sessions, access rules and PIN checks."""
