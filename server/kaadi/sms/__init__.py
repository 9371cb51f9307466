"""Sends SMS and monitors their delivery."""
