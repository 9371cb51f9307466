"""Makes a database that was restored from an older backup safe to serve."""

from sqlalchemy import Connection, delete, func, insert, select, update

from kaadi.cards.issuing import lock_batches, read_next_sequence_number
from kaadi.db.models.deployment import SerialGap
from kaadi.db.models.transactions import Transaction
from kaadi.db.models.users import OtpChallenge, PinResetCode, User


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
