"""The development entry point of the Celery worker and Celery beat."""

from dev.wsgi import app
from kaadi.runtime import get_runtime

with app.app_context():
    celery = get_runtime().celery
