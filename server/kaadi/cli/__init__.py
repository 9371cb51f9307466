"""The operator's Flask CLI commands. They parse arguments and print results."""
