"""Mask the card PINs in users' support messages, which release 1.0.0 stored in clear."""

import sqlalchemy as sa
from alembic import op

from kaadi.support.masking import mask_card_pins

revision = "0013"
down_revision = "0012"

SELECT_MESSAGES = """
SELECT id, body, area, ARRAY(
    SELECT regexp_replace(token, '[^0-9]', '', 'g') FROM transactions
    WHERE user_id = support_messages.user_id AND type = 'bill' AND token IS NOT NULL
) AS tokens
FROM support_messages WHERE NOT from_staff
"""


def upgrade() -> None:
    connection = op.get_bind()
    for message_id, body, area, tokens in connection.execute(sa.text(SELECT_MESSAGES)).all():
        masked_body, masked_area = mask_card_pins(body, tokens), area and mask_card_pins(area)
        if (masked_body, masked_area) != (body, area):
            connection.execute(
                sa.text("UPDATE support_messages SET body = :body, area = :area WHERE id = :id"),
                {"id": message_id, "body": masked_body, "area": masked_area},
            )
