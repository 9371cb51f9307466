"""The development entry point of the Celery worker and Celery beat."""

from dev.app import create_dev_app
from dev.settings import DevEnvironment
from kaadi.runtime import get_runtime

with create_dev_app(DevEnvironment().database_url).app_context():
    celery = get_runtime().celery

# Celery would otherwise log each printed email as a warning.
celery.conf.worker_redirect_stdouts = False
