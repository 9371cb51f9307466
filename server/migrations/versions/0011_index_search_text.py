"""Store and index the searchable text of each transaction."""

import sqlalchemy as sa
from alembic import op

revision = "0011"
down_revision = "0010"

# PostgreSQL's patterns have no Unicode categories. The ranges are combining marks, then dashes and
# the invisible characters that release 1.0.0 stored and that a bank's name may contain.
FOLD_TEXT_FUNCTION = r"""
CREATE FUNCTION fold_text(value text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN lower(translate(
    regexp_replace(
        normalize(value, NFKD),
        '[-,''`\u2018\u2019\u02bc\u0300-\u036f'
            '\u00ad\u200b-\u2015\u202a-\u202e\u2060-\u206f\ufe00-\ufe0f\ufeff]',
        '', 'g'
    ),
    'ƁɓƊɗƘƙƳƴ', 'bbddkkyy'
))
"""

# search_path is set because pg_restore computes the column with an empty one. The length limit
# keeps four-byte characters within the 2,704 bytes of an index entry.
BUILD_SEARCH_TEXT_FUNCTION = r"""
CREATE FUNCTION build_search_text(
    counterparty jsonb, amount_kobo bigint, fee_kobo bigint,
    token text, units text, session_id text, narration text
) RETURNS text LANGUAGE plpgsql IMMUTABLE SET search_path FROM CURRENT AS $$
BEGIN
    RETURN left(fold_text(' ' || concat_ws(' ',
        round(amount_kobo / 100.0, 2),
        round(nullif(fee_kobo, 0) / 100.0, 2),
        round((amount_kobo + nullif(fee_kobo, 0)) / 100.0, 2),
        counterparty ->> 'phone',
        replace(counterparty ->> 'phone', '+234', '0'),
        counterparty ->> 'accountNumber',
        counterparty ->> 'customerRef',
        counterparty ->> 'serial',
        replace(token, ' ', ''),
        units,
        session_id,
        counterparty ->> 'fullName',
        counterparty ->> 'accountName',
        counterparty ->> 'customerName',
        counterparty ->> 'agentName',
        counterparty ->> 'bankName',
        counterparty ->> 'billerName',
        counterparty ->> 'category',
        counterparty ->> 'network',
        counterparty ->> 'planName',
        regexp_replace(narration, '(\d) (?=\d)', '\1', 'g')
    )), 600);
END
$$
"""

# card_id has no index, so the other conditions select the sale.
RECORD_CARD_USE_TRIGGER = """
CREATE FUNCTION record_card_use() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE transactions SET card_used_at = NEW.redeemed_at
    WHERE user_id = NEW.agent_id AND type = 'card_sale' AND status = 'successful'
        AND created_at = NEW.sold_at AND card_id = NEW.id;
    RETURN NULL;
END
$$;

CREATE TRIGGER scratch_cards_record_use AFTER UPDATE OF redeemed_at ON scratch_cards
FOR EACH ROW EXECUTE FUNCTION record_card_use()
"""

# kaadi.transactions.search_tags builds the same tags from a search. 'adjustment' is compared as
# text, because the database transaction that added that enum value may not have committed yet.
BUILD_SEARCH_TAGS_FUNCTION = """
CREATE FUNCTION build_search_tags(
    type transactiontype, status transactionstatus, direction direction,
    linked_transaction_id uuid, card_count integer, card_used_at timestamptz,
    fee_kobo bigint, balance_after_kobo bigint, created_at timestamptz, sequence_number bigint
) RETURNS text LANGUAGE plpgsql IMMUTABLE AS $$
DECLARE
    receipt_bits bigint := mod(sequence_number::numeric * x'9E3779B97F'::bigint, 1::bigint << 40);
    receipt_code text := '';
BEGIN
    FOR shift IN REVERSE 35..0 BY 5 LOOP
        receipt_code := receipt_code || substr(
            '0123456789ABCDEFGHJKMNPQRSTVWXYZ', (receipt_bits >> shift & 31)::integer + 1, 1
        );
    END LOOP;
    RETURN ' ' || concat_ws(' ',
        CASE WHEN type = 'card_deposit' OR card_count > 1 THEN card_count END,
        CASE
            WHEN type = 'card_fund' AND linked_transaction_id IS NULL THEN '#XCF'
            WHEN type = 'card_fund' THEN '#XDR'
            WHEN type = 'card_deposit' THEN '#XCD'
            WHEN type = 'transfer_wallet' AND direction = 'debit' THEN '#XWD'
            WHEN type = 'transfer_wallet' THEN '#XWC'
            WHEN type = 'transfer_bank' THEN '#XBT'
            WHEN type = 'airtime' THEN '#XAT'
            WHEN type = 'data' THEN '#XDB'
            WHEN type = 'bill' THEN '#XBP'
            WHEN type = 'card_sale' THEN '#XCS'
            WHEN type::text = 'adjustment' THEN '#XAJ'
        END,
        '#ZS' || upper(left(status::text, 1)),
        CASE
            WHEN card_used_at IS NOT NULL THEN '#ZCU'
            WHEN type = 'card_sale' AND status = 'successful' THEN '#ZCN'
            WHEN type IN ('card_deposit', 'transfer_bank') AND fee_kobo = 0 THEN '#ZFF'
        END,
        translate(
            concat_ws(' ',
                '=' || round(balance_after_kobo / 100.0, 2),
                '@' || to_char(created_at AT TIME ZONE 'Africa/Lagos', 'HH24MI')
            ),
            '0123456789', 'BCDFGHJKLM'
        ),
        '-' || left(receipt_code, 4) || '-' || right(receipt_code, 4)
    );
END
$$
"""

SEARCH_TEXT_EXPRESSION = (
    "build_search_text(counterparty, amount_kobo, fee_kobo, token, units, session_id, narration)"
    " || build_search_tags(type, status, direction, linked_transaction_id, card_count,"
    " card_used_at, fee_kobo, balance_after_kobo, created_at, sequence_number)"
)
SEARCHED_COLUMNS = ["type", "status", "direction", "search_text"]


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gin")
    store_card_use()
    op.execute(FOLD_TEXT_FUNCTION)
    op.execute(BUILD_SEARCH_TEXT_FUNCTION)
    op.execute(BUILD_SEARCH_TAGS_FUNCTION)
    search_text = sa.Computed(SEARCH_TEXT_EXPRESSION, persisted=True)
    op.add_column("transactions", sa.Column("search_text", sa.Text(), search_text, nullable=False))
    create_search_indexes()


def store_card_use() -> None:
    op.add_column("transactions", sa.Column("card_used_at", sa.DateTime(timezone=True)))
    op.execute("""
        UPDATE transactions SET card_used_at = redeemed_at FROM scratch_cards
        WHERE type = 'card_sale' AND scratch_cards.id = card_id AND redeemed_at IS NOT NULL
    """)
    op.execute(RECORD_CARD_USE_TRIGGER)


def create_search_indexes() -> None:
    op.create_index(
        "ix_transactions_search",
        "transactions",
        ["user_id", "created_at", "id"],
        postgresql_include=["super_agent_id", *SEARCHED_COLUMNS],
    )
    op.create_index(
        "ix_transactions_group_search",
        "transactions",
        ["super_agent_id", "created_at", "id"],
        postgresql_include=SEARCHED_COLUMNS,
        postgresql_where="super_agent_id IS NOT NULL",
    )
    op.create_index(
        "ix_transactions_trigrams",
        "transactions",
        ["user_id", "super_agent_id", "search_text"],
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"gin_pending_list_limit": 256},
    )
