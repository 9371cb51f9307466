"""The open database connections stop answering, while new ones work."""

import pytest
from sqlalchemy import func, select
from sqlalchemy.exc import OperationalError

from dev.factories import create_customer
from dev.settings import DevEnvironment
from kaadi.db import database
from kaadi.db.database import create_database_pools, disable_timeouts
from tests.helpers.concurrency import run_concurrently
from tests.helpers.database_proxy import build_proxied_url, run_database_proxy
from tests.helpers.dev_services import DevServices
from tests.helpers.requests import post_wallet_transfer


@pytest.fixture
def proxy(database_url):
    with run_database_proxy(database_url) as running_proxy:
        yield running_proxy


@pytest.fixture
def proxied_url(database_url, proxy):
    return build_proxied_url(database_url, proxy.port)


@pytest.fixture
def engine(runtime, proxied_url, monkeypatch):
    """A pool whose response timeout is 2 seconds."""
    monkeypatch.setattr(database, "RESPONSE_MARGIN_SECONDS", 0)
    overrides = {"database_url": proxied_url, "database_statement_timeout_ms": 2_000}
    pools = create_database_pools(runtime.settings.model_copy(update=overrides))
    yield pools.write_engine
    pools.dispose()


def test_instance_recovers_after_one_timeout_per_pool(tmp_path, proxy, proxied_url):
    sender, recipient = create_customer(balance_kobo=100_000), create_customer()
    services = DevServices(
        tmp_path, proxied_url, DevEnvironment().redis_url, DATABASE_STATEMENT_TIMEOUT_MS="2000"
    )
    with services.run_web_server() as client:
        run_concurrently([lambda: client.get("/ready")] * 5)
        proxy.drop_connections()

        statuses = [client.get("/ready").status_code for _ in range(3)]
        transfer = post_wallet_transfer(client, sender, recipient.phone, 10_000)

    assert statuses == [503, 503, 200]
    assert transfer.json()["status"] == "successful"


def test_statement_without_timeouts_outlasts_the_response_timeout(engine):
    with engine.begin() as connection:
        disable_timeouts(connection)

        assert connection.scalar(select(1, func.pg_sleep(2.5))) == 1


def test_response_timeout_applies_again_to_the_next_transaction(engine, proxy):
    with engine.begin() as connection:
        disable_timeouts(connection)
    proxy.drop_connections()

    with pytest.raises(OperationalError, match="timeout"), engine.begin() as connection:
        connection.execute(select(1))
