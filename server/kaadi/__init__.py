"""The Kaadi wallet server."""
