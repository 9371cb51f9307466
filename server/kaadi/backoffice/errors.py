"""The error of operator commands."""


class CommandError(Exception):
    """A refusal or failure that the operator sees as one line, with exit code 1."""
