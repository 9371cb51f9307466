"""The application factory, shared by the web server, the worker and the operator commands."""

from datetime import timedelta

from flask_jwt_extended import JWTManager
from jwt import Key

from kaadi.api.app_version import enforce_minimum_app_version
from kaadi.api.application import ApiApplication
from kaadi.api.rate_limits import register_rate_limits
from kaadi.auth.access import enforce_access_rule
from kaadi.blueprints import register_blueprints
from kaadi.cli.registry import register_commands
from kaadi.db.database import create_database_pools, parse_database_url
from kaadi.gateways import Gateways
from kaadi.realtime.server import create_socketio
from kaadi.runtime import EXTENSION_NAME, Runtime
from kaadi.schedule import BEAT_SCHEDULE
from kaadi.settings import Settings
from kaadi.task_queue import create_celery

# Without it, a host with a slower clock refuses a new token, which signs its user out.
TOKEN_LEEWAY = timedelta(minutes=30)


def create_app(
    settings: Settings, gateways: Gateways, *, allowed_socket_origins: str | None = None
) -> ApiApplication:
    app = ApiApplication()
    app.config["JWT_SECRET_KEY"] = Key.load(settings.jwt_secret_key.get_secret_value(), "HS256")
    app.config["JWT_DECODE_LEEWAY"] = TOKEN_LEEWAY
    JWTManager(app)

    # Deployments that share a Redis server but not a database must not share its keys or channels.
    redis_key_prefix = str(parse_database_url(settings.database_url).database)
    celery = create_celery(app, settings.redis_url, redis_key_prefix)
    celery.conf.beat_schedule = BEAT_SCHEDULE
    app.extensions[EXTENSION_NAME] = Runtime(
        settings=settings,
        gateways=gateways,
        database=create_database_pools(settings),
        socketio=create_socketio(app, settings.redis_url, redis_key_prefix, allowed_socket_origins),
        celery=celery,
    )

    app.before_request(enforce_minimum_app_version)
    app.before_request(enforce_access_rule)
    register_rate_limits(app, settings.redis_url, redis_key_prefix)
    register_blueprints(app)
    register_commands(app)
    return app
