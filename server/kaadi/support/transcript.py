"""A message as plain text for staff, in an email or a terminal."""

from kaadi.clock import LAGOS
from kaadi.db.models.support import SupportTopic
from kaadi.support.schemas import SupportMessageResponse

TOPIC_LABELS = {
    SupportTopic.NO_CARDS: "Can't find scratch cards",
    SupportTopic.TRANSACTION: "Problem with a transaction",
    SupportTopic.OTHER: "General enquiry",
}


def format_message_lines(message: SupportMessageResponse) -> list[str]:
    """Every line of the body is quoted, so that it cannot spoof a heading or a staff reply."""
    author = "Support" if message.from_staff else f"User ({TOPIC_LABELS[message.topic]})"
    lines = [f"{message.created_at.astimezone(LAGOS):%Y-%m-%d %H:%M} {author}"]
    if message.area:
        lines.append(f"Area: {message.area}")
    if transaction := message.transaction:
        lines.append(f"Transaction: {transaction.receipt_number} ({transaction.type})")
    if photo := message.photo:
        lines.append(f"Photo: {photo.width}x{photo.height}")
    return lines + [f"> {line}" for line in message.body.splitlines()]
