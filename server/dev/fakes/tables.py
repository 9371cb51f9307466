"""The state of the fake gateways, in a schema of its own so that several processes share it."""

from sqlalchemy import (
    BigInteger,
    Column,
    DateTime,
    Engine,
    Identity,
    Integer,
    MetaData,
    Table,
    Text,
    Uuid,
    func,
    select,
)
from sqlalchemy.schema import CreateSchema

SCHEMA_NAME = "dev"

metadata = MetaData(schema=SCHEMA_NAME)

provider_modes = Table(
    "provider_modes",
    metadata,
    Column("kind", Text, primary_key=True),
    Column("mode", Text, nullable=False),
)

provider_user_modes = Table(
    "provider_user_modes",
    metadata,
    Column("user_id", Uuid, primary_key=True),
    Column("mode", Text, nullable=False),
)

provider_payments = Table(
    "provider_payments",
    metadata,
    Column("id", BigInteger, Identity(), primary_key=True),
    Column("transaction_id", Uuid, nullable=False, unique=True),
    Column("kind", Text, nullable=False),
    Column("amount_kobo", BigInteger, nullable=False),
    Column("token", Text),
    Column("call_count", Integer, nullable=False),
)

provider_payouts = Table(
    "provider_payouts",
    metadata,
    Column("transaction_id", Uuid, primary_key=True),
    Column("amount_kobo", BigInteger, nullable=False),
    Column("outcome", Text, nullable=False),
    Column("created_at", DateTime(timezone=True), nullable=False, index=True),
)

sms_messages = Table(
    "sms_messages",
    metadata,
    Column("id", BigInteger, Identity(), primary_key=True),
    Column("phone", Text, nullable=False, index=True),
    Column("text", Text, nullable=False),
)


def create_fake_tables(engine: Engine) -> None:
    with engine.begin() as connection:
        # Serializes processes that start at the same time.
        connection.execute(select(func.pg_advisory_xact_lock(func.hashtext(SCHEMA_NAME))))
        connection.execute(CreateSchema(SCHEMA_NAME, if_not_exists=True))
        metadata.create_all(connection)
