"""gunicorn settings. It reads this file from the working directory."""

# With threads, open sockets would occupy every thread and starve HTTP requests.
worker_class = "gevent"
worker_connections = 2000
graceful_timeout = 10
keepalive = 75
control_socket_disable = True
