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

SEARCHED_COLUMNS = [
    "type",
    "status",
    "direction",
    "sequence_number",
    "linked_transaction_id",
    "search_text",
]


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.execute(FOLD_TEXT_FUNCTION)
    op.execute(BUILD_SEARCH_TEXT_FUNCTION)
    search_text = sa.Computed(
        "build_search_text("
        "counterparty, amount_kobo, fee_kobo, token, units, session_id, narration)",
        persisted=True,
    )
    op.add_column("transactions", sa.Column("search_text", sa.Text(), search_text, nullable=False))
    op.create_index(
        "ix_transactions_search",
        "transactions",
        ["user_id", "created_at", "id"],
        postgresql_include=SEARCHED_COLUMNS,
    )
    op.create_index(
        "ix_transactions_group_search",
        "transactions",
        ["super_agent_id", "created_at", "id"],
        postgresql_include=SEARCHED_COLUMNS,
        postgresql_where="super_agent_id IS NOT NULL",
    )
    op.create_index(
        "ix_transactions_sale_trigrams",
        "transactions",
        ["search_text"],
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_where="type = 'card_sale'",
        postgresql_with={"gin_pending_list_limit": 256},
    )
