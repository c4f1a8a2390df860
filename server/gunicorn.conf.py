"""gunicorn settings. It reads this file from the working directory."""

import gc

# With threads, open sockets would occupy every thread and starve HTTP requests.
worker_class = "gevent"
worker_connections = 2000
graceful_timeout = 10
keepalive = 75
control_socket_disable = True


def post_worker_init(_worker: object) -> None:
    # Exempts the loaded application from the full collections that bulk requests trigger.
    gc.freeze()
