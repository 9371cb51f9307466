"""The jobs that Celery beat starts. Times are in Africa/Lagos."""

from kaadi.payments.requery import REQUERY_INTERVAL_SECONDS, requery_pending_transactions
from kaadi.support.emails import EMAIL_RETRY_INTERVAL_SECONDS, email_support_messages

BEAT_SCHEDULE = {
    "email-support-messages": {
        "task": email_support_messages.name,
        "schedule": EMAIL_RETRY_INTERVAL_SECONDS,
        "options": {"expires": EMAIL_RETRY_INTERVAL_SECONDS},
    },
    "requery-pending-transactions": {
        "task": requery_pending_transactions.name,
        "schedule": REQUERY_INTERVAL_SECONDS,
        "options": {"expires": REQUERY_INTERVAL_SECONDS},
    },
}
