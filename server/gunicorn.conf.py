"""gunicorn reads this file from the working directory, and also PORT and WEB_CONCURRENCY.

Only a worker may import application code: psycopg blocks the whole worker if it is imported before
gevent patches the standard library. For the same reason, `--preload` must not be used.
"""

import gc

import gevent

# Workers inherit this. At the default threshold, they collect garbage every few requests.
gc.set_threshold(10_000)

worker_class = "gevent"
preload_app = False

# Each signed-in phone holds one WebSocket connection.
worker_connections = 4000

# Longer than the sum of the provider timeouts of one payment, so that a deployment interrupts none.
graceful_timeout = 150

# TRUSTED_PROXY_COUNT alone decides whether forwarding headers are trusted.
forwarded_allow_ips = ""

# Several instances on one host would otherwise share the socket's default path.
control_socket_disable = True


def post_worker_init(worker):
    from kaadi.realtime.server import supervise_sockets

    gevent.spawn(supervise_sockets, worker.wsgi, lambda: worker.alive)
