"""Users and their credentials."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    CheckConstraint,
    Computed,
    DateTime,
    ForeignKey,
    Index,
    LargeBinary,
    Text,
    func,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column

from kaadi.db.models.base import Base, Kobo, PrimaryKey


class Role(StrEnum):
    CUSTOMER = "customer"
    AGENT = "agent"
    SUPER_AGENT = "super_agent"


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        CheckConstraint("(role = 'agent') = (super_agent_id IS NOT NULL)", "agent_has_super_agent"),
        CheckConstraint("(phone IS NULL) = (closed_at IS NOT NULL)", "open_account_has_phone"),
        # Partial, so that auth_id is not a key column. Updating a key waits for every transaction
        # that references the user, so issuing a batch would block the super agent's sign-in.
        Index(None, "auth_id", unique=True, postgresql_where=text("auth_id IS NOT NULL")),
        Index(None, "super_agent_id", postgresql_where=text("super_agent_id IS NOT NULL")),
        Index(None, "frozen_auth_id", postgresql_where=text("frozen_auth_id IS NOT NULL")),
    )

    id: Mapped[PrimaryKey]
    # The subject of the access token. Regenerating it revokes the token.
    auth_id: Mapped[UUID] = mapped_column(server_default=func.gen_random_uuid())
    phone: Mapped[str | None] = mapped_column(unique=True)
    # full_name and pin_hash are NULL until the user completes the profile.
    full_name: Mapped[str | None]
    # The agent list is sorted and searched by this text.
    search_text: Mapped[str | None] = mapped_column(
        Text(collation="C"),
        Computed(
            "fold_text(' ' || full_name || ' ' || phone || ' ' || replace(phone, '+234', '0'))",
            persisted=True,
        ),
    )
    role: Mapped[Role] = mapped_column(server_default=Role.CUSTOMER.value)
    super_agent_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # NULL stands for the default of the role.
    credit_limit_kobo: Mapped[Kobo | None]
    is_suspended: Mapped[bool] = mapped_column(server_default="false")
    sold_without_pin_kobo: Mapped[Kobo] = mapped_column(server_default="0")
    pin_hash: Mapped[bytes | None]
    pin_fail_count: Mapped[int] = mapped_column(server_default="0")
    pin_locked_until: Mapped[datetime | None]
    card_failure_times: Mapped[list[datetime]] = mapped_column(
        ARRAY(DateTime(timezone=True)), server_default="{}"
    )
    card_entry_locked_until: Mapped[datetime | None]
    # Identifies the latest wrong entries of damaged cards, so that a repetition is not counted.
    failed_recovery_hashes: Mapped[list[bytes]] = mapped_column(
        ARRAY(LargeBinary), server_default="{}"
    )
    # The auth_id that the current freeze revoked, whose holder is told the cause.
    frozen_auth_id: Mapped[UUID | None]
    # Identifies the device of the latest sign-in. Any other device needs the PIN.
    device_key_hash: Mapped[bytes | None]
    device_changed_at: Mapped[datetime | None]
    sign_in_pin_fail_count: Mapped[int] = mapped_column(server_default="0")
    pin_reset_at: Mapped[datetime | None]
    # Set by the user's own changes only.
    name_changed_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
    closed_at: Mapped[datetime | None]


class OtpChallenge(Base):
    """The sign-in state of one phone number, which may not belong to a user yet."""

    __tablename__ = "otp_challenges"

    phone: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[bytes | None]
    expires_at: Mapped[datetime | None]
    is_used: Mapped[bool] = mapped_column(server_default="false")
    failure_count: Mapped[int] = mapped_column(server_default="0")
    locked_until: Mapped[datetime | None]
    send_times: Mapped[list[datetime]] = mapped_column(
        ARRAY(DateTime(timezone=True)), server_default="{}"
    )


class PinResetCode(Base):
    __tablename__ = "pin_reset_codes"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    code_hash: Mapped[bytes]
    attempts_remaining: Mapped[int]
    # Wrong codes at sign-in, which do not reduce attempts_remaining.
    sign_in_fail_count: Mapped[int] = mapped_column(server_default="0")
    expires_at: Mapped[datetime]


class RequestReference(Base):
    """The client-generated reference of an accepted write, and a digest of its parameters."""

    __tablename__ = "request_references"

    reference: Mapped[UUID] = mapped_column(primary_key=True)
    fingerprint: Mapped[bytes]
