"""Create schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "operator_alerts",
        sa.Column("cause", sa.Text(), nullable=False),
        sa.Column("message", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("cause", name=op.f("pk_operator_alerts")),
    )
    op.create_index(
        "ix_operator_alerts_unsent",
        "operator_alerts",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("sent_at IS NULL"),
    )
    op.create_table(
        "otp_challenges",
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.LargeBinary(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("failure_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("locked_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "send_times", sa.ARRAY(sa.DateTime(timezone=True)), server_default="{}", nullable=False
        ),
        sa.PrimaryKeyConstraint("phone", name=op.f("pk_otp_challenges")),
    )
    op.create_table(
        "request_references",
        sa.Column("reference", sa.Uuid(), nullable=False),
        sa.Column("fingerprint", sa.LargeBinary(), nullable=False),
        sa.PrimaryKeyConstraint("reference", name=op.f("pk_request_references")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column(
            "auth_id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False
        ),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("full_name", sa.Text(), nullable=True),
        sa.Column(
            "role",
            sa.Enum("customer", "agent", "super_agent", name="role"),
            server_default="customer",
            nullable=False,
        ),
        sa.Column("super_agent_id", sa.Uuid(), nullable=True),
        sa.Column("pin_hash", sa.LargeBinary(), nullable=True),
        sa.Column("pin_fail_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("pin_locked_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "card_failure_times",
            sa.ARRAY(sa.DateTime(timezone=True)),
            server_default="{}",
            nullable=False,
        ),
        sa.Column("card_entry_locked_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(role = 'agent') = (super_agent_id IS NOT NULL)",
            name=op.f("ck_users_agent_has_super_agent"),
        ),
        sa.CheckConstraint(
            "(phone IS NULL) = (closed_at IS NOT NULL)",
            name=op.f("ck_users_open_account_has_phone"),
        ),
        sa.ForeignKeyConstraint(
            ["super_agent_id"], ["users.id"], name=op.f("fk_users_super_agent_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("auth_id", name=op.f("uq_users_auth_id")),
        sa.UniqueConstraint("phone", name=op.f("uq_users_phone")),
    )
    op.create_index(
        op.f("ix_users_super_agent_id"),
        "users",
        ["super_agent_id"],
        unique=False,
        postgresql_where=sa.text("super_agent_id IS NOT NULL"),
    )
    op.create_table(
        "audit_records",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("operator_name", sa.Text(), nullable=False),
        sa.Column("command", sa.Text(), nullable=False),
        sa.Column("parameters", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_audit_records_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_records")),
    )
    op.create_index(
        op.f("ix_audit_records_user_id_id"), "audit_records", ["user_id", "id"], unique=False
    )
    op.create_table(
        "beneficiaries",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("bank", "wallet", "phone", "biller", name="beneficiarykind"),
            nullable=False,
        ),
        sa.Column("recipient_key", sa.Text(), nullable=False),
        sa.Column("recipient", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("label", sa.Text(), nullable=True),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_beneficiaries_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_beneficiaries")),
        sa.UniqueConstraint(
            "user_id",
            "kind",
            "recipient_key",
            name=op.f("uq_beneficiaries_user_id_kind_recipient_key"),
        ),
    )
    op.create_index(
        "ix_beneficiaries_recent", "beneficiaries", ["user_id", "last_used_at", "id"], unique=False
    )
    op.create_table(
        "card_batches",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("denomination_kobo", sa.BigInteger(), nullable=False),
        sa.Column("quantity", sa.Integer(), nullable=False),
        sa.Column("super_agent_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["super_agent_id"], ["users.id"], name=op.f("fk_card_batches_super_agent_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_card_batches")),
    )
    op.create_table(
        "daily_sales",
        sa.Column("agent_id", sa.Uuid(), nullable=False),
        sa.Column("sale_date", sa.Date(), nullable=False),
        sa.Column("super_agent_id", sa.Uuid(), nullable=False),
        sa.Column("denomination_kobo", sa.BigInteger(), nullable=False),
        sa.Column("card_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["agent_id"], ["users.id"], name=op.f("fk_daily_sales_agent_id")),
        sa.ForeignKeyConstraint(
            ["super_agent_id"], ["users.id"], name=op.f("fk_daily_sales_super_agent_id")
        ),
        sa.PrimaryKeyConstraint(
            "agent_id",
            "sale_date",
            "super_agent_id",
            "denomination_kobo",
            name=op.f("pk_daily_sales"),
        ),
    )
    op.create_index(
        op.f("ix_daily_sales_super_agent_id_agent_id"),
        "daily_sales",
        ["super_agent_id", "agent_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_daily_sales_super_agent_id_sale_date"),
        "daily_sales",
        ["super_agent_id", "sale_date"],
        unique=False,
    )
    op.create_table(
        "pin_reset_codes",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.LargeBinary(), nullable=False),
        sa.Column("attempts_remaining", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_pin_reset_codes_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_pin_reset_codes")),
    )
    op.create_table(
        "stock_movements",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("reference", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Enum("allocation", "recall", name="movementkind"), nullable=False),
        sa.Column("super_agent_id", sa.Uuid(), nullable=False),
        sa.Column("agent_id", sa.Uuid(), nullable=False),
        sa.Column("denomination_kobo", sa.BigInteger(), nullable=False),
        sa.Column("quantity", sa.Integer(), nullable=False),
        sa.Column("sequence_numbers", postgresql.INT8MULTIRANGE(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["agent_id"], ["users.id"], name=op.f("fk_stock_movements_agent_id")
        ),
        sa.ForeignKeyConstraint(
            ["super_agent_id"], ["users.id"], name=op.f("fk_stock_movements_super_agent_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stock_movements")),
        sa.UniqueConstraint("reference", name=op.f("uq_stock_movements_reference")),
    )
    op.create_index(
        op.f("ix_stock_movements_agent_id_created_at_id"),
        "stock_movements",
        ["agent_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_stock_movements_super_agent_id_created_at_id"),
        "stock_movements",
        ["super_agent_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "wallets",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("balance_kobo", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("currency", sa.Text(), server_default="NGN", nullable=False),
        sa.Column(
            "status",
            sa.Enum("active", "frozen", name="walletstatus"),
            server_default="active",
            nullable=False,
        ),
        sa.Column("outflow_kobo", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("outflow_date", sa.Date(), nullable=False),
        sa.Column("version", sa.Integer(), server_default="1", nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("balance_kobo >= 0", name=op.f("ck_wallets_balance_not_negative")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_wallets_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_wallets")),
        sa.UniqueConstraint("user_id", name=op.f("uq_wallets_user_id")),
    )
    op.create_table(
        "scratch_cards",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("serial", sa.Text(), nullable=False),
        sa.Column("pin_hash", sa.LargeBinary(), nullable=False),
        sa.Column("value_kobo", sa.BigInteger(), nullable=False),
        sa.Column("batch_id", sa.Uuid(), nullable=False),
        sa.Column("super_agent_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("issued", "allocated", "sold", "redeemed", "void", name="cardstatus"),
            server_default="issued",
            nullable=False,
        ),
        sa.Column("agent_id", sa.Uuid(), nullable=True),
        sa.Column("sold_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("voided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("redeemed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("redeemed_by", sa.Uuid(), nullable=True),
        sa.Column("redeem_transaction_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint(
            "(status = 'redeemed') = (redeem_transaction_id IS NOT NULL)",
            name=op.f("ck_scratch_cards_redeemed_has_transaction"),
        ),
        sa.CheckConstraint("value_kobo > 0", name=op.f("ck_scratch_cards_value_positive")),
        sa.ForeignKeyConstraint(["agent_id"], ["users.id"], name=op.f("fk_scratch_cards_agent_id")),
        sa.ForeignKeyConstraint(
            ["batch_id"], ["card_batches.id"], name=op.f("fk_scratch_cards_batch_id")
        ),
        sa.ForeignKeyConstraint(
            ["redeemed_by"], ["users.id"], name=op.f("fk_scratch_cards_redeemed_by")
        ),
        sa.ForeignKeyConstraint(
            ["super_agent_id"], ["users.id"], name=op.f("fk_scratch_cards_super_agent_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_scratch_cards")),
        sa.UniqueConstraint("pin_hash", name=op.f("uq_scratch_cards_pin_hash")),
        sa.UniqueConstraint("serial", name=op.f("uq_scratch_cards_serial")),
    )
    op.create_index(
        "ix_scratch_cards_agent_stock",
        "scratch_cards",
        ["agent_id", "value_kobo", "serial"],
        unique=False,
        postgresql_where=sa.text("status = 'allocated'"),
    )
    op.create_index(op.f("ix_scratch_cards_batch_id"), "scratch_cards", ["batch_id"], unique=False)
    op.create_index(
        "ix_scratch_cards_unallocated",
        "scratch_cards",
        ["super_agent_id", "value_kobo", "serial"],
        unique=False,
        postgresql_where=sa.text("status = 'issued'"),
    )
    op.create_table(
        "transactions",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("reference", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "card_fund",
                "card_deposit",
                "transfer_wallet",
                "transfer_bank",
                "airtime",
                "data",
                "bill",
                "card_sale",
                name="transactiontype",
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum("pending", "successful", "failed", "reversed", name="transactionstatus"),
            nullable=False,
        ),
        sa.Column("direction", sa.Enum("debit", "credit", name="direction"), nullable=False),
        sa.Column("amount_kobo", sa.BigInteger(), nullable=False),
        sa.Column("fee_kobo", sa.BigInteger(), nullable=False),
        sa.Column("balance_after_kobo", sa.BigInteger(), nullable=True),
        sa.Column("counterparty", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("narration", sa.Text(), nullable=True),
        sa.Column("linked_transaction_id", sa.Uuid(), nullable=True),
        sa.Column("card_id", sa.Uuid(), nullable=True),
        sa.Column("agent_id", sa.Uuid(), nullable=True),
        sa.Column("super_agent_id", sa.Uuid(), nullable=True),
        sa.Column("token", sa.Text(), nullable=True),
        sa.Column("requires_token", sa.Boolean(), nullable=False),
        sa.Column("provider_ref", sa.Text(), nullable=True),
        sa.Column("provider_response", sa.Text(), nullable=True),
        sa.Column("provider_checked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("not_found_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column(
            "is_unresolved",
            sa.Boolean(),
            sa.Computed(
                "status = 'pending' OR status = 'successful' AND requires_token AND token IS NULL",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("version", sa.Integer(), server_default="1", nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(status = 'pending') = (completed_at IS NULL)",
            name=op.f("ck_transactions_completed_when_final"),
        ),
        sa.CheckConstraint("amount_kobo > 0", name=op.f("ck_transactions_amount_positive")),
        sa.CheckConstraint("fee_kobo >= 0", name=op.f("ck_transactions_fee_not_negative")),
        sa.ForeignKeyConstraint(["agent_id"], ["users.id"], name=op.f("fk_transactions_agent_id")),
        sa.ForeignKeyConstraint(
            ["card_id"], ["scratch_cards.id"], name=op.f("fk_transactions_card_id")
        ),
        sa.ForeignKeyConstraint(
            ["linked_transaction_id"],
            ["transactions.id"],
            name=op.f("fk_transactions_linked_transaction_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["super_agent_id"], ["users.id"], name=op.f("fk_transactions_super_agent_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_transactions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_transactions")),
        sa.UniqueConstraint("reference", name=op.f("uq_transactions_reference")),
        sa.UniqueConstraint("sequence_number", name=op.f("uq_transactions_sequence_number")),
    )
    op.create_index(
        "ix_transactions_group_sales",
        "transactions",
        ["super_agent_id", "type", "status", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("super_agent_id IS NOT NULL"),
    )
    op.create_index(
        "ix_transactions_history",
        "transactions",
        ["user_id", "type", "status", "created_at", "id"],
        unique=False,
        postgresql_include=["direction", "amount_kobo", "fee_kobo"],
    )
    op.create_index(
        "ix_transactions_successful_payouts",
        "transactions",
        ["completed_at", "id"],
        unique=False,
        postgresql_where=sa.text(
            "status = 'successful' AND type IN ('card_deposit', 'transfer_bank')"
        ),
    )
    op.create_index(
        "ix_transactions_unresolved",
        "transactions",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("is_unresolved"),
    )
    op.create_table(
        "ledger_entries",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("wallet_id", sa.Uuid(), nullable=False),
        sa.Column("transaction_id", sa.Uuid(), nullable=False),
        sa.Column("direction", sa.Enum("debit", "credit", name="direction"), nullable=False),
        sa.Column("amount_kobo", sa.BigInteger(), nullable=False),
        sa.Column("balance_after_kobo", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("amount_kobo > 0", name=op.f("ck_ledger_entries_amount_positive")),
        sa.ForeignKeyConstraint(
            ["transaction_id"], ["transactions.id"], name=op.f("fk_ledger_entries_transaction_id")
        ),
        sa.ForeignKeyConstraint(
            ["wallet_id"], ["wallets.id"], name=op.f("fk_ledger_entries_wallet_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ledger_entries")),
        sa.UniqueConstraint(
            "transaction_id", "direction", name=op.f("uq_ledger_entries_transaction_id_direction")
        ),
    )
    op.create_table(
        "support_messages",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("reference", sa.Uuid(), nullable=False),
        sa.Column(
            "topic",
            sa.Enum("no_cards", "transaction", "other", name="supporttopic"),
            nullable=False,
        ),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("area", sa.Text(), nullable=True),
        sa.Column("transaction_id", sa.Uuid(), nullable=True),
        sa.Column("from_staff", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("answered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("emailed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("email_failure_count", sa.Integer(), server_default="0", nullable=False),
        sa.CheckConstraint(
            "char_length(body) <= 1000", name=op.f("ck_support_messages_body_length")
        ),
        sa.ForeignKeyConstraint(
            ["transaction_id"], ["transactions.id"], name=op.f("fk_support_messages_transaction_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_support_messages_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_support_messages")),
        sa.UniqueConstraint("reference", name=op.f("uq_support_messages_reference")),
    )
    op.create_index(
        "ix_support_messages_not_emailed",
        "support_messages",
        ["email_failure_count", "created_at"],
        unique=False,
        postgresql_where=sa.text("NOT from_staff AND emailed_at IS NULL"),
    )
    op.create_index(
        "ix_support_messages_thread",
        "support_messages",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_support_messages_unanswered",
        "support_messages",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("NOT from_staff AND answered_at IS NULL"),
    )
    op.create_index(
        "ix_support_messages_unread",
        "support_messages",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("from_staff AND read_at IS NULL"),
    )
    op.create_table(
        "support_photos",
        sa.Column("message_id", sa.Uuid(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["message_id"],
            ["support_messages.id"],
            name=op.f("fk_support_photos_message_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("message_id", name=op.f("pk_support_photos")),
    )
