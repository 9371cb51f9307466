"""Every test runs in an application context, on an empty database, with fake gateways."""

from collections import namedtuple
from dataclasses import replace
from datetime import timedelta

import pytest
from flask.testing import FlaskClient
from sqlalchemy import create_engine

from dev.databases import connect_to_server, create_temporary_database
from dev.fakes.mail_sender import FakeMailSender
from dev.fakes.payment_provider import FakePaymentProvider
from dev.fakes.sms_sender import FakeSmsSender
from dev.fakes.tables import create_fake_tables
from dev.settings import build_dev_settings
from kaadi import clock_check
from kaadi.api.rate_limits import limiter
from kaadi.app import create_app
from kaadi.db.database import parse_database_url
from kaadi.gateways import Gateways
from kaadi.payments import catalogue
from kaadi.runtime import EXTENSION_NAME, get_runtime
from tests.helpers.agents import create_group
from tests.helpers.state import delete_all_rows

EmittedEvent = namedtuple("EmittedEvent", ["name", "payload", "room"])
EnqueuedTask = namedtuple("EnqueuedTask", ["name", "args", "delay_seconds"])


class IsolatedClient(FlaskClient):
    """Gives each request its own application context, and so its own `g`, as a server does."""

    def open(self, *args, **kwargs):
        with self.application.app_context():
            return super().open(*args, **kwargs)


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        with connect_to_server(url) as connection:
            # No test crashes PostgreSQL, so a commit need not wait for the disk.
            name = parse_database_url(url).database
            connection.exec_driver_sql(f"ALTER DATABASE {name} SET synchronous_commit = off")
        yield url


@pytest.fixture(scope="session")
def app(database_url):
    fake_engine = create_engine(parse_database_url(database_url), max_overflow=0)
    create_fake_tables(fake_engine)
    gateways = Gateways(
        FakePaymentProvider(fake_engine), FakeSmsSender(fake_engine), FakeMailSender()
    )
    # Rate limits are counted in memory; the fixtures below intercept events and tasks.
    settings = build_dev_settings(database_url).model_copy(update={"redis_url": "memory://"})
    app = create_app(settings, gateways)
    app.test_client_class = IsolatedClient
    yield app
    with app.app_context():
        get_runtime().database.dispose()
    fake_engine.dispose()


@pytest.fixture(autouse=True)
def runtime(app):
    with app.app_context():
        delete_all_rows()
        limiter.reset()
        catalogue.list_billers.cache_clear()
        catalogue.list_plans.cache_clear()
        yield get_runtime()


@pytest.fixture(autouse=True)
def allow_clock_skew(monkeypatch):
    """`time_machine` moves this process's clock, but not PostgreSQL's."""
    monkeypatch.setattr(clock_check, "MAX_CLOCK_SKEW", timedelta.max)


@pytest.fixture
def override_settings(app, monkeypatch):
    def replace_settings(**values):
        settings = get_runtime().settings.model_copy(update=values)
        runtime = replace(get_runtime(), settings=settings)
        monkeypatch.setitem(app.extensions, EXTENSION_NAME, runtime)

    return replace_settings


@pytest.fixture
def override_gateways(app, monkeypatch):
    def replace_gateways(**gateways):
        runtime = replace(get_runtime(), gateways=replace(get_runtime().gateways, **gateways))
        monkeypatch.setitem(app.extensions, EXTENSION_NAME, runtime)

    return replace_gateways


@pytest.fixture
def client(app):
    return app.test_client(use_cookies=False)


@pytest.fixture
def group():
    return create_group()


@pytest.fixture(autouse=True)
def payment_provider(runtime):
    provider = runtime.gateways.payment_provider
    provider.reset()
    return provider


@pytest.fixture(autouse=True)
def sms_sender(runtime):
    sender = runtime.gateways.sms_sender
    sender.reset()
    return sender


@pytest.fixture(autouse=True)
def mail_sender(runtime):
    sender = runtime.gateways.mail_sender
    sender.messages.clear()
    sender.is_available = True
    return sender


@pytest.fixture(autouse=True)
def emitted_events(runtime, monkeypatch):
    events = []

    def record_event(name, payload, to):
        events.append(EmittedEvent(name, payload, to))

    monkeypatch.setattr(runtime.socketio, "emit", record_event)
    return events


@pytest.fixture(autouse=True)
def enqueued_tasks(runtime, monkeypatch):
    tasks = []

    def record_task(name, args, countdown, expires):
        tasks.append(EnqueuedTask(name, args, countdown))

    monkeypatch.setattr(runtime.celery, "send_task", record_task)
    return tasks


@pytest.fixture
def run_enqueued_tasks(runtime, enqueued_tasks):
    """A function that runs the tasks enqueued so far, but not those that they enqueue."""

    def run_tasks():
        tasks = enqueued_tasks.copy()
        enqueued_tasks.clear()
        for task in tasks:
            runtime.celery.tasks[task.name](*task.args)

    return run_tasks
