"""The development entry point of the Celery worker and Celery beat."""

from dev.wsgi import app
from kaadi.runtime import get_runtime

with app.app_context():
    celery = get_runtime().celery

# Celery would otherwise log each printed email as a warning.
celery.conf.worker_redirect_stdouts = False
