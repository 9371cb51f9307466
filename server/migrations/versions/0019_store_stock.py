"""Store each holder's serial ranges, so that reading a stock does not read its cards."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import INT8MULTIRANGE

revision = "0019"
down_revision = "0018"


def build_holdings_query(table_name: str) -> str:
    """Return the query for the rows of stock_holdings that the cards in `table_name` make."""
    return f"""
        SELECT
            coalesce(agent_id, super_agent_id) AS holder_id,
            batch_id,
            value_kobo AS denomination_kobo,
            range_agg(int8range(left(serial, -1)::bigint, left(serial, -1)::bigint + 1))
                AS sequence_numbers
        FROM {table_name}
        WHERE status IN ('issued', 'allocated')
        GROUP BY holder_id, batch_id, value_kobo
    """


def upgrade() -> None:
    op.create_table(
        "stock_holdings",
        sa.Column("holder_id", sa.Uuid(), sa.ForeignKey("users.id"), primary_key=True),
        sa.Column("batch_id", sa.Uuid(), sa.ForeignKey("card_batches.id"), primary_key=True),
        sa.Column("denomination_kobo", sa.BigInteger(), nullable=False),
        sa.Column("sequence_numbers", INT8MULTIRANGE(), nullable=False),
    )
    op.execute(f"""
        CREATE FUNCTION update_stock_holdings() RETURNS trigger LANGUAGE plpgsql AS $$
        DECLARE
            removed stock_holdings;
        BEGIN
            IF TG_OP = 'UPDATE' THEN
                FOR removed IN {build_holdings_query("old_cards")} ORDER BY batch_id LOOP
                    -- A void locks no account, so this lock prevents its deadlock with a movement.
                    PERFORM FROM card_batches WHERE id = removed.batch_id FOR NO KEY UPDATE;

                    DELETE FROM stock_holdings
                    WHERE holder_id = removed.holder_id AND batch_id = removed.batch_id
                        AND sequence_numbers = removed.sequence_numbers;

                    UPDATE stock_holdings
                    SET sequence_numbers = sequence_numbers - removed.sequence_numbers
                    WHERE holder_id = removed.holder_id AND batch_id = removed.batch_id;
                END LOOP;
            END IF;

            INSERT INTO stock_holdings {build_holdings_query("new_cards")}
            ON CONFLICT (holder_id, batch_id) DO UPDATE
            SET sequence_numbers = stock_holdings.sequence_numbers + excluded.sequence_numbers;
            RETURN NULL;
        END
        $$;

        CREATE TRIGGER scratch_cards_insert_stock AFTER INSERT ON scratch_cards
        REFERENCING NEW TABLE AS new_cards
        FOR EACH STATEMENT EXECUTE FUNCTION update_stock_holdings();

        CREATE TRIGGER scratch_cards_update_stock AFTER UPDATE ON scratch_cards
        REFERENCING OLD TABLE AS old_cards NEW TABLE AS new_cards
        FOR EACH STATEMENT EXECUTE FUNCTION update_stock_holdings()
    """)
    op.execute(f"INSERT INTO stock_holdings {build_holdings_query('scratch_cards')}")
