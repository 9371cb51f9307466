"""What the database records about its deployment."""

from sqlalchemy import BigInteger, CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from kaadi.db.models.base import Base


class HmacKeyFingerprint(Base):
    """Identifies the HMAC_KEY of every stored hash."""

    __tablename__ = "hmac_key_fingerprint"
    __table_args__ = (CheckConstraint("id = 1", "single_row"),)

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    fingerprint: Mapped[bytes]


class SerialGap(Base):
    """Serials that were skipped after a restore, because lost batches may have printed them."""

    __tablename__ = "serial_gaps"

    next_sequence_number: Mapped[int] = mapped_column(
        BigInteger, primary_key=True, autoincrement=False
    )
