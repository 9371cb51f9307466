"""Seeds a database once, in one transaction, so that an interrupted seed leaves nothing."""

from dataclasses import replace

from flask import Flask
from flask_socketio import SocketIO
from sqlalchemy import Engine, exists, select

from dev.fakes.mail_sender import FakeMailSender
from dev.fakes.payment_provider import FakePaymentProvider
from dev.fakes.sms_sender import FakeSmsSender
from dev.fakes.tables import create_fake_tables
from dev.logins import LOGINS_BY_ROLE
from dev.seed.sample_data import create_sample_data
from dev.seed.single_transaction import create_single_transaction_engine
from dev.settings import build_dev_settings
from kaadi.app import create_app
from kaadi.db.database import Database
from kaadi.db.models.users import User
from kaadi.gateways import Gateways
from kaadi.runtime import EXTENSION_NAME


def seed_database(database_url: str) -> None:
    with create_single_transaction_engine(database_url) as engine:
        # Its advisory lock lasts until the commit, so concurrent seeds run one after the other.
        create_fake_tables(engine)
        if _has_test_login(engine):
            return
        with _create_seed_app(database_url, engine).app_context():
            create_sample_data()


def _has_test_login(engine: Engine) -> bool:
    phones = [login.phone for login in LOGINS_BY_ROLE.values()]
    with engine.connect() as connection:
        return connection.execute(select(exists().where(User.phone.in_(phones)))).scalar_one()


def _create_seed_app(database_url: str, engine: Engine) -> Flask:
    """Build an app that writes through `engine` and sends no task or event to Redis."""
    settings = build_dev_settings(database_url).model_copy(update={"redis_url": "memory://"})
    gateways = Gateways(FakePaymentProvider(engine), FakeSmsSender(engine), FakeMailSender())
    app = create_app(settings, gateways)
    app.extensions[EXTENSION_NAME] = replace(
        app.extensions[EXTENSION_NAME], database=Database(engine, engine), socketio=SocketIO(app)
    )
    return app
