"""Agents' shops, and the list from which customers find scratch cards."""
