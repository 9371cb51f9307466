"""The jobs that Celery beat starts. Times are in Africa/Lagos."""

from kaadi.payments.requery import REQUERY_INTERVAL_SECONDS, requery_pending_transactions

BEAT_SCHEDULE = {
    "requery-pending-transactions": {
        "task": requery_pending_transactions.name,
        "schedule": REQUERY_INTERVAL_SECONDS,
        "options": {"expires": REQUERY_INTERVAL_SECONDS},
    },
}
