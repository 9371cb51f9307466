"""Makes a database that was restored from an older backup safe to serve."""

from collections.abc import Iterable
from pathlib import Path

from sqlalchemy import ARRAY, Connection, Uuid, any_, delete, func, insert, literal, select, update

from kaadi.backoffice.errors import CommandError
from kaadi.cards.issuing import lock_batches, read_next_sequence_number
from kaadi.db.models.deployment import SerialGap
from kaadi.db.models.transactions import Transaction
from kaadi.db.models.users import OtpChallenge, PinResetCode, User
from kaadi.payments.order_log import LoggedOrder, parse_logged_orders


def revoke_all_credentials(connection: Connection) -> int:
    """Revoke every token, code and device key, which may have been revoked after the backup.

    Return the number of users.
    """
    connection.execute(delete(PinResetCode))
    connection.execute(update(OtpChallenge).values(code_hash=None, expires_at=None))
    revocation = update(User).values(auth_id=func.gen_random_uuid(), device_key_hash=None)
    return connection.execute(revocation).rowcount


def skip_serials(connection: Connection, count: int) -> None:
    lock_batches(connection)
    next_sequence_number = read_next_sequence_number(connection) + count
    connection.execute(insert(SerialGap).values(next_sequence_number=next_sequence_number))


def skip_receipt_numbers(connection: Connection, count: int) -> None:
    sequence = func.pg_get_serial_sequence(
        Transaction.__tablename__, Transaction.sequence_number.key
    )
    # nextval skips the first one.
    connection.execute(select(func.setval(sequence, func.nextval(sequence) + count - 1)))


def list_lost_orders(connection: Connection, log_paths: Iterable[Path]) -> list[LoggedOrder]:
    """Return each order of the log files that the database lacks, once."""
    orders_by_id = {order.transaction_id: order for path in log_paths for order in _read_log(path)}
    is_logged = Transaction.id == any_(literal(list(orders_by_id), ARRAY(Uuid)))
    stored_ids = set(connection.scalars(select(Transaction.id).where(is_logged)))
    return [order for order in orders_by_id.values() if order.transaction_id not in stored_ids]


def _read_log(path: Path) -> list[LoggedOrder]:
    try:
        with path.open(encoding="utf-8") as log_file:
            return list(parse_logged_orders(log_file))
    except ValueError as error:
        raise CommandError(f"{path} is not an uncompressed, undamaged log: {error}") from error
