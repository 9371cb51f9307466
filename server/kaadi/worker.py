"""The production entry point of the Celery worker and Celery beat."""

from celery.signals import setup_logging

from kaadi.production.app import create_production_app
from kaadi.production.logs import configure_logging
from kaadi.runtime import get_runtime

with create_production_app(waits_for_database=True).app_context():
    celery = get_runtime().celery


@setup_logging.connect
def replace_celery_logging(**signal_arguments: object) -> None:
    configure_logging()
