"""The jobs that Celery beat starts. Times are in Africa/Lagos."""

from celery.schedules import crontab

from kaadi.alerts.delivery import DELIVERY_INTERVAL_SECONDS, send_operator_alerts
from kaadi.auth.otp import delete_stale_challenges
from kaadi.clock_check import check_worker_clock
from kaadi.payments.late_reversals import check_recent_payouts
from kaadi.payments.monitoring import check_ledger, check_provider_balance
from kaadi.payments.requery import REQUERY_INTERVAL_SECONDS, requery_pending_transactions
from kaadi.sms.delivery import SMS_CHECK_INTERVAL_SECONDS, check_sms_delivery
from kaadi.sms.outbox import OUTBOX_INTERVAL_SECONDS, send_queued_sms
from kaadi.support.emails import EMAIL_RETRY_INTERVAL_SECONDS, email_support_messages

# A worker compares the expiry with its own clock, so a fast one discards a short-lived task.
NOTIFICATION_EXPIRY_SECONDS = 2 * 60 * 60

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
    "send-operator-alerts": {
        "task": send_operator_alerts.name,
        "schedule": DELIVERY_INTERVAL_SECONDS,
        "options": {"expires": NOTIFICATION_EXPIRY_SECONDS},
    },
    "send-queued-sms": {
        "task": send_queued_sms.name,
        "schedule": OUTBOX_INTERVAL_SECONDS,
        "options": {"expires": NOTIFICATION_EXPIRY_SECONDS},
    },
    "check-sms-delivery": {
        "task": check_sms_delivery.name,
        "schedule": SMS_CHECK_INTERVAL_SECONDS,
        "options": {"expires": NOTIFICATION_EXPIRY_SECONDS},
    },
    "check-worker-clock": {"task": check_worker_clock.name, "schedule": crontab(minute="*/5")},
    "check-provider-balance": {
        "task": check_provider_balance.name,
        "schedule": crontab(minute="*/15"),
    },
    "requery-recent-payouts": {
        "task": check_recent_payouts.name,
        "schedule": crontab(hour=1, minute=0),
    },
    "delete-stale-challenges": {
        "task": delete_stale_challenges.name,
        "schedule": crontab(hour=2, minute=0),
    },
    "check-ledger": {"task": check_ledger.name, "schedule": crontab(hour=3, minute=0)},
}
