"""A complete set of production environment variables, and the commands that read it."""

from dev.fakes.smtp_server import SMTP_PASSWORD, SMTP_USERNAME
from dev.processes import build_celery_command, build_gunicorn_command
from tests.helpers.kannel import KANNEL_PASSWORD, KANNEL_USERNAME
from tests.helpers.monnify_account import API_KEY, BASE_URL, SECRET_KEY

GUNICORN_COMMAND = build_gunicorn_command("kaadi.wsgi:app")
CELERY_COMMAND = build_celery_command("kaadi.worker")

VALID_ENVIRONMENT = {
    "DATABASE_URL": "postgresql://database.test/kaadi",
    "REDIS_URL": "redis://redis.test/0",
    "JWT_SECRET_KEY": "3f9a1c7e5b2d48066e1f0a9c8b7d5342",
    "HMAC_KEY": "c41e8b07d92f6a35b8e0174c5d3a9f26",
    "OPERATOR_EMAIL": "operator@kaadi.test",
    "SUPPORT_EMAIL": "support@kaadi.test",
    "TRUSTED_PROXY_COUNT": "1",
    "MONNIFY_BASE_URL": BASE_URL,
    "MONNIFY_API_KEY": API_KEY,
    "MONNIFY_SECRET_KEY": SECRET_KEY,
    "MONNIFY_WALLET_ACCOUNT_NUMBER": "3000000001",
    "KANNEL_URL": "http://kannel.test/cgi-bin/sendsms",
    "KANNEL_USERNAME": KANNEL_USERNAME,
    "KANNEL_PASSWORD": KANNEL_PASSWORD,
    "MAIL_SERVER": "mail.test",
    "MAIL_SENDER": "no-reply@kaadi.test",
    "MAIL_USERNAME": SMTP_USERNAME,
    "MAIL_PASSWORD": SMTP_PASSWORD,
}
