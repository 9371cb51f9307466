"""Mask the card PINs in users' support messages, which release 1.0.0 stored in clear."""

import sqlalchemy as sa
from alembic import op

from kaadi.support.masking import mask_card_pins

revision = "0013"
down_revision = "0012"


def upgrade() -> None:
    connection = op.get_bind()
    messages = connection.execute(
        sa.text("SELECT id, body, area FROM support_messages WHERE NOT from_staff")
    ).all()
    for message_id, body, area in messages:
        masked_body, masked_area = mask_card_pins(body), area and mask_card_pins(area)
        if (masked_body, masked_area) != (body, area):
            connection.execute(
                sa.text("UPDATE support_messages SET body = :body, area = :area WHERE id = :id"),
                {"id": message_id, "body": masked_body, "area": masked_area},
            )
