"""The production entry point of the web server and the operator commands."""

from kaadi.production.app import create_production_app

app = create_production_app()
