"""A support thread that ends with an unread reply."""

from functools import partial
from uuid import uuid4

from dev.factories import Login
from dev.seed.timeline import Timeline
from kaadi.db.models.support import SupportTopic
from kaadi.runtime import begin_transaction
from kaadi.support.emails import email_support_messages
from kaadi.support.replies import insert_reply, mark_messages_shown
from kaadi.support.schemas import SupportMessageRequest
from kaadi.support.sending import send_message

AREA = "Ikorodu, Lagos"
QUESTION = "Good morning. I am in Ikorodu this weekend. Where can I buy cards there?"
REPLY = (
    "Good afternoon, Amaka. Funke Adeyemi sells cards at Sabo Market, beside the main gate, "
    "from 8am to 6pm."
)


def schedule_support_thread(timeline: Timeline, user: Login) -> None:
    timeline.add_event(1, 10.3, partial(_send_question, user))
    timeline.add_event(1, 12.1, partial(_send_reply, user))


def _send_question(user: Login) -> None:
    request = SupportMessageRequest(
        reference=uuid4(), topic=SupportTopic.NO_CARDS, body=QUESTION, area=AREA
    )
    message = send_message(user.id, request)
    with begin_transaction() as connection:
        mark_messages_shown(connection, [message.id])
    # Otherwise the dev worker would email this answered message when it starts.
    email_support_messages.run()


def _send_reply(user: Login) -> None:
    with begin_transaction() as connection:
        insert_reply(connection, user.id, REPLY)
