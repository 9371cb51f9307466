"""Seeds a database once, in one transaction, so that an interrupted seed leaves nothing."""

from dataclasses import replace

from flask import Flask
from flask_socketio import SocketIO
from sqlalchemy import Connection, exists, func, select

from dev.fakes.mail_sender import FakeMailSender
from dev.fakes.payment_provider import FakePaymentProvider
from dev.fakes.sms_sender import FakeSmsSender
from dev.fakes.tables import create_fake_tables
from dev.gateways import get_fake_payment_provider
from dev.logins import LOGINS_BY_ROLE
from dev.seed.sample_data import create_sample_data
from dev.seed.single_transaction import SingleTransactionDatabase
from dev.settings import build_dev_settings
from kaadi.app import create_app
from kaadi.db.database import create_database_pools, disable_timeouts
from kaadi.db.models.users import User
from kaadi.gateways import Gateways
from kaadi.runtime import EXTENSION_NAME


def seed_database(database_url: str) -> None:
    engine = create_database_pools(build_dev_settings(database_url)).write_engine
    create_fake_tables(engine)
    with engine.begin() as connection:
        disable_timeouts(connection)
        # Concurrent seeds run one after the other.
        connection.execute(select(func.pg_advisory_xact_lock(func.hashtext("seed"))))
        if not _has_test_login(connection):
            with _create_seed_app(database_url, connection).app_context():
                # The fake commits separately, so it keeps the payments of an interrupted seed.
                get_fake_payment_provider().reset()
                create_sample_data()
    engine.dispose()


def _has_test_login(connection: Connection) -> bool:
    phones = [login.phone for login in LOGINS_BY_ROLE.values()]
    return connection.execute(select(exists().where(User.phone.in_(phones)))).scalar_one()


def _create_seed_app(database_url: str, connection: Connection) -> Flask:
    """Build an app that writes through `connection` and sends no task or event to Redis."""
    engine = connection.engine
    settings = build_dev_settings(database_url).model_copy(update={"redis_url": "memory://"})
    gateways = Gateways(FakePaymentProvider(engine), FakeSmsSender(engine), FakeMailSender())
    app = create_app(settings, gateways)
    app.extensions[EXTENSION_NAME] = replace(
        app.extensions[EXTENSION_NAME],
        database=SingleTransactionDatabase(engine, engine, connection),
        socketio=SocketIO(app),
    )
    return app
