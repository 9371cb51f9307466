"""Store the values that the agent and outlet lists would otherwise compute for every row."""

import sqlalchemy as sa
from alembic import op

revision = "0014"
down_revision = "0013"

EXPRESSIONS_BY_TABLE = {
    "users": "fold_text(' ' || full_name || ' ' || phone || ' ' || replace(phone, '+234', '0'))",
    "outlets": "fold_text(' ' || town || ' ' || name || ' ' || address)",
}


def upgrade() -> None:
    for table_name, expression in EXPRESSIONS_BY_TABLE.items():
        search_text = sa.Computed(expression, persisted=True)
        op.add_column(table_name, sa.Column("search_text", sa.Text(collation="C"), search_text))

    op.add_column(
        "debts", sa.Column("last_entry_number", sa.BigInteger(), server_default="0", nullable=False)
    )
    op.execute("""
        CREATE FUNCTION record_last_debt_entry() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            UPDATE debts SET last_entry_number = NEW.sequence_number WHERE id = NEW.debt_id;
            RETURN NULL;
        END
        $$;

        CREATE TRIGGER ledger_entries_record_last AFTER INSERT ON ledger_entries
        FOR EACH ROW WHEN (NEW.debt_id IS NOT NULL) EXECUTE FUNCTION record_last_debt_entry()
    """)
