"""Builds the app with the fake gateways, the /dev routes and CORS for the browser preview."""

from flask import Flask
from flask_cors import CORS
from sqlalchemy import create_engine

from dev.console_senders import ConsoleMailSender, ConsoleSmsSender
from dev.fakes.payment_provider import FakePaymentProvider
from dev.routes import dev_blueprint
from dev.settings import build_dev_settings
from kaadi.app import create_app
from kaadi.db.database import parse_database_url
from kaadi.gateways import Gateways

PREFLIGHT_MAX_AGE_SECONDS = 3600
# No hourly limit, because test suites sign up all their users from one address.
SIGN_UP_SETTINGS = {"sign_up_limit_per_network": "200/minute", "sign_up_codes_per_hour": 1_000_000}


def create_dev_app(database_url: str) -> Flask:
    fake_engine = create_engine(parse_database_url(database_url))
    gateways = Gateways(
        FakePaymentProvider(fake_engine), ConsoleSmsSender(fake_engine), ConsoleMailSender()
    )
    settings = build_dev_settings(database_url).model_copy(update=SIGN_UP_SETTINGS)
    app = create_app(settings, gateways, allowed_socket_origins="*")
    app.register_api(dev_blueprint)
    # The app reads the server's time from the Date header.
    CORS(app, expose_headers=["Date"], max_age=PREFLIGHT_MAX_AGE_SECONDS)
    return app
