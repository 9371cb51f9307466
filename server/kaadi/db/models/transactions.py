"""Transactions and saved recipients."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    Computed,
    ForeignKey,
    Identity,
    Index,
    UniqueConstraint,
    text,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from kaadi.db.models.base import Base, Kobo, PrimaryKey
from kaadi.db.models.wallets import Direction


class TransactionType(StrEnum):
    CARD_FUND = "card_fund"
    CARD_DEPOSIT = "card_deposit"
    TRANSFER_WALLET = "transfer_wallet"
    TRANSFER_BANK = "transfer_bank"
    AIRTIME = "airtime"
    DATA = "data"
    BILL = "bill"
    CARD_SALE = "card_sale"
    ADJUSTMENT = "adjustment"


class TransactionStatus(StrEnum):
    PENDING = "pending"
    SUCCESSFUL = "successful"
    FAILED = "failed"
    REVERSED = "reversed"


# A bank transfer that is linked to a failed deposit, and has not been reversed.
IS_FREE_RESEND = text(
    "type = 'transfer_bank' AND status <> 'reversed' AND linked_transaction_id IS NOT NULL"
)
IS_FAILED_PAYMENT = text("status IN ('failed', 'reversed') AND direction = 'debit'")
# Lists the other types, so that a new type of provider payment needs no new index.
IS_PROVIDER_SUCCESS = text(
    "status = 'successful' "
    "AND type NOT IN ('transfer_wallet', 'card_fund', 'card_sale', 'adjustment')"
)
# A search filters on these columns without visiting the table.
_SEARCHED_COLUMNS = ["type", "status", "direction", "search_text"]


class Transaction(Base):
    __tablename__ = "transactions"
    __table_args__ = (
        CheckConstraint("amount_kobo > 0", "amount_positive"),
        CheckConstraint("fee_kobo >= 0", "fee_not_negative"),
        CheckConstraint("(status = 'pending') = (completed_at IS NULL)", "completed_when_final"),
        # One index per owner serves every filter: see kaadi.transactions.history_query.
        Index(
            "ix_transactions_history",
            "user_id",
            "type",
            "status",
            "created_at",
            "id",
            # Statistics, and a group's list of one agent, read these without visiting the table.
            postgresql_include=["direction", "amount_kobo", "fee_kobo", "super_agent_id"],
        ),
        Index(
            "ix_transactions_group_sales",
            "super_agent_id",
            "type",
            "status",
            "created_at",
            "id",
            postgresql_where=text("super_agent_id IS NOT NULL"),
        ),
        # kaadi.transactions.search_query explains the next three indexes.
        Index(
            "ix_transactions_search",
            "user_id",
            "created_at",
            "id",
            postgresql_include=["super_agent_id", *_SEARCHED_COLUMNS],
        ),
        Index(
            "ix_transactions_group_search",
            "super_agent_id",
            "created_at",
            "id",
            postgresql_include=_SEARCHED_COLUMNS,
            postgresql_where=text("super_agent_id IS NOT NULL"),
        ),
        Index(
            "ix_transactions_trigrams",
            "user_id",
            "super_agent_id",
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
            # In kB. Every search reads the whole list of pending entries.
            postgresql_with={"gin_pending_list_limit": 256},
        ),
        Index(
            "ix_transactions_failures",
            "user_id",
            "completed_at",
            postgresql_where=IS_FAILED_PAYMENT,
        ),
        Index("ix_transactions_unresolved", "created_at", postgresql_where=text("is_unresolved")),
        Index(
            "ix_transactions_free_resends",
            "linked_transaction_id",
            unique=True,
            postgresql_where=IS_FREE_RESEND,
        ),
        Index(
            "ix_transactions_provider_successes",
            "user_id",
            "completed_at",
            postgresql_where=IS_PROVIDER_SUCCESS,
        ),
        Index(
            "ix_transactions_payouts",
            "created_at",
            postgresql_where=text("type IN ('card_deposit', 'transfer_bank')"),
        ),
        Index(
            "ix_transactions_successful_payouts",
            "completed_at",
            "id",
            postgresql_where=text(
                "status = 'successful' AND type IN ('card_deposit', 'transfer_bank')"
            ),
        ),
    )

    id: Mapped[PrimaryKey]
    # The receipt number is an encoding of sequence_number.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity(), unique=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    reference: Mapped[UUID] = mapped_column(unique=True)
    type: Mapped[TransactionType]
    status: Mapped[TransactionStatus]
    direction: Mapped[Direction]
    amount_kobo: Mapped[Kobo]
    fee_kobo: Mapped[Kobo]
    # The balance after the debit, credit or refund; NULL if the balance did not change.
    balance_after_kobo: Mapped[Kobo | None]
    counterparty: Mapped[dict[str, str | None]] = mapped_column(JSONB)
    narration: Mapped[str | None]
    # Links both sides of a wallet transfer, a deposit and its refund, or a resend to its deposit.
    linked_transaction_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("transactions.id", deferrable=True, initially="DEFERRED")
    )
    # The first of the card_count cards, if the transaction has any.
    card_id: Mapped[UUID | None] = mapped_column(ForeignKey("scratch_cards.id"))
    card_count: Mapped[int] = mapped_column(server_default="1")
    # On a card sale, the card's redeemed_at. A trigger on scratch_cards copies it.
    card_used_at: Mapped[datetime | None]
    # agent_id and super_agent_id are set on card sales only.
    agent_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    super_agent_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))

    token: Mapped[str | None]
    requires_token: Mapped[bool]
    # The electricity units of a prepaid bill, and the interbank session ID of a payout.
    units: Mapped[str | None]
    session_id: Mapped[str | None]
    # As the provider reported them. kaadi.transactions.deliveries decides when they are posted.
    provider_fee_kobo: Mapped[Kobo | None]
    provider_commission_kobo: Mapped[Kobo | None]
    provider_ref: Mapped[str | None]
    provider_response: Mapped[str | None]
    provider_checked_at: Mapped[datetime | None]
    # Consecutive status queries for which the provider had no record of the payment.
    not_found_count: Mapped[int] = mapped_column(server_default="0")
    is_unresolved: Mapped[bool] = mapped_column(
        Computed(
            "status = 'pending' OR status = 'successful' AND requires_token AND token IS NULL",
            persisted=True,
        )
    )
    # The names, numbers and amounts that a row or receipt shows, folded by `fold_text`, then the
    # tags of kaadi.transactions.search_tags.
    search_text: Mapped[str] = mapped_column(
        Computed(
            "build_search_text("
            "counterparty, amount_kobo, fee_kobo, token, units, session_id, narration)"
            " || build_search_tags(type, status, direction, linked_transaction_id, card_count,"
            " card_used_at, fee_kobo, balance_after_kobo, created_at, sequence_number)",
            persisted=True,
        )
    )

    # Incremented when the status or token changes, so that clients can discard a late event.
    version: Mapped[int] = mapped_column(server_default="1")
    created_at: Mapped[datetime]
    completed_at: Mapped[datetime | None]


class BeneficiaryKind(StrEnum):
    BANK = "bank"
    WALLET = "wallet"
    PHONE = "phone"
    BILLER = "biller"


class Beneficiary(Base):
    __tablename__ = "beneficiaries"
    __table_args__ = (
        UniqueConstraint("user_id", "kind", "recipient_key"),
        Index("ix_beneficiaries_recent", "user_id", "last_used_at", "id"),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[BeneficiaryKind]
    # Identifies the recipient within its kind, for example "058:0123456785".
    recipient_key: Mapped[str]
    # The counterparty of the latest successful payment: bank code, account number, phone, etc.
    recipient: Mapped[dict[str, str | None]] = mapped_column(JSONB)
    # NULL until the user renames the beneficiary.
    label: Mapped[str | None]
    last_used_at: Mapped[datetime]
