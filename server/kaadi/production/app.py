"""Builds the app with the real gateways."""

import gc
import sys
from typing import NoReturn

from flask import Flask
from sqlalchemy.exc import ProgrammingError
from werkzeug.middleware.proxy_fix import ProxyFix

from kaadi.app import create_app
from kaadi.gateways import Gateways
from kaadi.gateways.kannel import KannelSmsSender
from kaadi.gateways.monnify.provider import MonnifyPaymentProvider
from kaadi.gateways.smtp import SmtpMailSender
from kaadi.production.key_check import WrongKeyError, require_database_key
from kaadi.production.logs import configure_logging, register_request_logging
from kaadi.production.settings import InvalidSettingsError, load_production_settings
from kaadi.settings import Settings

# gunicorn shuts down when a worker exits with this code; after code 1, it would restart the worker.
APP_LOAD_ERROR_EXIT_CODE = 4


def create_production_app(*, waits_for_database: bool = False) -> Flask:
    try:
        settings = load_production_settings()
    except InvalidSettingsError as error:
        _exit_with_error(str(error))

    mail_sender = SmtpMailSender(settings)
    gateways = Gateways(MonnifyPaymentProvider(settings), KannelSmsSender(settings), mail_sender)
    app = create_deployed_app(settings, gateways)
    mail_sender.init_app(app)
    try:
        require_database_key(app, waits_for_database)
    except WrongKeyError as error:
        _exit_with_error(f"Invalid settings: {error}")
    except ProgrammingError as error:
        cause = str(error.orig).partition("\n")[0]
        _exit_with_error(f"The database is not ready ({cause}); run `alembic upgrade head`")
    return app


def create_deployed_app(settings: Settings, gateways: Gateways) -> Flask:
    """Create the app with JSON logging, behind `settings.trusted_proxy_count` proxies."""
    configure_logging()
    app = create_app(settings, gateways)
    register_request_logging(app)
    _trust_proxies(app, settings.trusted_proxy_count)
    # What is loaded by now lives as long as the process, and collecting it would delay the exit.
    gc.freeze()
    return app


def _exit_with_error(message: str) -> NoReturn:
    print(message, file=sys.stderr)
    sys.exit(APP_LOAD_ERROR_EXIT_CODE)


def _trust_proxies(app: Flask, proxy_count: int) -> None:
    """Take the client's address and scheme from the headers of the trusted proxies.

    This wraps Socket.IO too: React Native sends `Origin: https://<host>`, which is refused unless
    the scheme is known to be https. Proxies append to X-Forwarded-For but replace the scheme.
    """
    # Assigning to the method is how Flask documents adding middleware.
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=proxy_count, x_proto=min(proxy_count, 1)
    )
