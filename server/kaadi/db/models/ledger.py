"""The double-entry ledger. Triggers reject UPDATE and DELETE of postings and entries."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    ForeignKey,
    Identity,
    Index,
    UniqueConstraint,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column

from kaadi.db.models.base import Base, Kobo, PrimaryKey
from kaadi.db.models.wallets import Direction


class AccountKind(StrEnum):
    PROVIDER_FLOAT = "provider_float"
    OPERATOR_BANK = "operator_bank"
    SUPER_AGENT_DEBT = "super_agent_debt"
    WALLET = "wallet"
    CARD_LIABILITY = "card_liability"
    PROVIDER_PENDING = "provider_pending"
    FEE_INCOME = "fee_income"
    PROVIDER_COMMISSION = "provider_commission"
    PROVIDER_FEES = "provider_fees"
    ADJUSTMENTS = "adjustments"
    EQUITY = "equity"
    AGENT_DEBT = "agent_debt"
    AGENT_DEBT_CONTRA = "agent_debt_contra"


class LedgerEvent(StrEnum):
    # The balances of a database that release 1.0.0 wrote.
    OPENING = "opening"
    CARD_SALE = "card_sale"
    SALE_REVERSAL = "sale_reversal"
    REMITTANCE = "remittance"
    REMITTANCE_REVERSAL = "remittance_reversal"
    # The creation of a transaction of any type except card_sale.
    TRANSACTION = "transaction"
    TRANSACTION_REVERSAL = "transaction_reversal"
    PROVIDER_SUCCESS = "provider_success"
    PROVIDER_REVERSAL = "provider_reversal"
    SUCCESS_AFTER_REFUND = "success_after_refund"
    # The mirror of SUCCESS_AFTER_REFUND.
    LOSS_REVERSAL = "loss_reversal"
    # A provider's fee or commission that was first reported after the success.
    LATE_CHARGE = "late_charge"
    # The fee that the provider keeps for a failed or reversed payment.
    FAILURE_FEE = "failure_fee"
    PROVIDER_FUNDING = "provider_funding"
    CAPITAL = "capital"
    CORRECTION = "correction"


class Debt(Base):
    """What an agent owes a super agent or, if both IDs are equal, a super agent the operator."""

    __tablename__ = "debts"
    __table_args__ = (UniqueConstraint("debtor_id", "super_agent_id"),)

    id: Mapped[PrimaryKey]
    debtor_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    super_agent_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    # Negative after an overpayment.
    balance_kobo: Mapped[Kobo] = mapped_column(server_default="0")
    # The sequence number of the debt's latest ledger entry, set by a trigger.
    last_entry_number: Mapped[int] = mapped_column(BigInteger, server_default="0")


class LedgerPosting(Base):
    """One movement of value: a group of entries whose debits equal their credits."""

    __tablename__ = "ledger_postings"
    # An event occurs at most once per source. This is what prevents a second refund.
    __table_args__ = (UniqueConstraint("source_id", "event"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    event: Mapped[LedgerEvent]
    # The ID of the transaction, remittance or card that the event concerns.
    source_id: Mapped[UUID | None]
    memo: Mapped[str | None]
    created_at: Mapped[datetime]


class LedgerEntry(Base):
    __tablename__ = "ledger_entries"
    __table_args__ = (
        CheckConstraint("amount_kobo > 0", "amount_positive"),
        CheckConstraint("(account = 'wallet') = (wallet_id IS NOT NULL)", "wallet_has_id"),
        CheckConstraint("(wallet_id IS NULL) = (transaction_id IS NULL)", "wallet_has_transaction"),
        CheckConstraint(
            "(account IN ('agent_debt', 'super_agent_debt')) = (debt_id IS NOT NULL)", "debt_has_id"
        ),
        Index(
            "ix_ledger_entries_wallet_history",
            "wallet_id",
            "created_at",
            "sequence_number",
            postgresql_where=text("wallet_id IS NOT NULL"),
        ),
        Index(
            "ix_ledger_entries_debt_history",
            "debt_id",
            "sequence_number",
            postgresql_where=text("debt_id IS NOT NULL"),
        ),
    )

    id: Mapped[PrimaryKey]
    # Increases in the order in which the entries of one wallet or debt changed its balance.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    posting_id: Mapped[int] = mapped_column(ForeignKey("ledger_postings.id"), index=True)
    account: Mapped[AccountKind]
    wallet_id: Mapped[UUID | None] = mapped_column(ForeignKey("wallets.id"))
    # Deferred, because a transaction is inserted after its entry, with the resulting balance.
    transaction_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("transactions.id", deferrable=True, initially="DEFERRED")
    )
    debt_id: Mapped[UUID | None] = mapped_column(ForeignKey("debts.id"))
    direction: Mapped[Direction]
    amount_kobo: Mapped[Kobo]
    # The balance of the wallet or debt, set by a trigger. Other accounts store no balance.
    balance_after_kobo: Mapped[Kobo | None]
    created_at: Mapped[datetime]
