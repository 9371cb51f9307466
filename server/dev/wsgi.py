"""The development entry point of gunicorn and the operator commands (`flask --app dev.wsgi`)."""

from dev.app import create_dev_app
from dev.settings import DevEnvironment

app = create_dev_app(DevEnvironment().database_url)
