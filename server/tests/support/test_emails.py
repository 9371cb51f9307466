from dev.factories import create_customer
from kaadi.gateways.mail_sender import MailNotSentError
from kaadi.schedule import BEAT_SCHEDULE
from tests.helpers.concurrency import run_concurrently
from tests.helpers.support import encode_image, post_support_message, post_support_photo


def get_scheduled_job(runtime):
    return runtime.celery.tasks[BEAT_SCHEDULE["email-support-messages"]["task"]]


def test_message_is_emailed_to_the_support_address(
    client, runtime, mail_sender, run_enqueued_tasks, time_machine
):
    time_machine.move_to("2027-01-08T08:30:00Z")
    customer = create_customer()
    post_support_message(client, customer, "<b>No</b> cards\r\ntoday", topic="no_cards", area="Aba")

    run_enqueued_tasks()

    [email] = mail_sender.messages
    assert email.recipient == runtime.settings.support_email
    assert email.subject == f"Kaadi support: Can't find scratch cards ({customer.phone})"
    assert email.body.split("\n") == [
        f"From: {customer.phone} (customer), Amaka Obi",
        "",
        "2027-01-08 09:30 User (Can't find scratch cards)",
        "Area: Aba",
        "> <b>No</b> cards",
        "> today",
    ]


def test_photo_is_attached_under_a_safe_file_name(client, mail_sender, run_enqueued_tasks):
    post_support_photo(client, create_customer(), encode_image(), file_name="../my card;1.png")

    run_enqueued_tasks()

    [attachment] = mail_sender.messages[0].attachments
    assert (attachment.filename, attachment.content_type) == ("my_card1.jpg", "image/jpeg")


def test_scheduled_job_emails_a_message_whose_task_was_lost(client, runtime, mail_sender):
    post_support_message(client, create_customer())

    get_scheduled_job(runtime)()

    assert len(mail_sender.messages) == 1


def test_message_is_emailed_after_a_mail_outage(client, runtime, mail_sender, run_enqueued_tasks):
    post_support_message(client, create_customer())
    mail_sender.is_available = False
    run_enqueued_tasks()
    mail_sender.is_available = True

    get_scheduled_job(runtime)()

    assert len(mail_sender.messages) == 1


def test_concurrent_runs_email_each_message_once(client, runtime, mail_sender):
    customer = create_customer()
    for body in ["1", "2", "3"]:
        post_support_message(client, customer, body)

    run_concurrently([get_scheduled_job(runtime)] * 3)

    assert sorted(email.body[-1] for email in mail_sender.messages) == ["1", "2", "3"]


def test_always_rejected_email_does_not_block_later_ones(client, runtime, mail_sender, monkeypatch):
    def send_unless_spam(email):
        if "spam" in email.body:
            raise MailNotSentError("554 Message rejected")
        mail_sender.messages.append(email)

    monkeypatch.setattr(mail_sender, "send_mail", send_unless_spam)
    post_support_message(client, create_customer(), "spam")
    post_support_message(client, create_customer(), "Please help")

    get_scheduled_job(runtime)()
    get_scheduled_job(runtime)()

    assert [email.body.split("\n")[-1] for email in mail_sender.messages] == ["> Please help"]
