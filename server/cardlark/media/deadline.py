"""A total deadline for an HTTP exchange. The timeout of requests applies to each read only."""

import socket
import time
from contextlib import ExitStack, suppress
from threading import Timer
from typing import Any

from requests_hardened.ip_filter_adapter import IPFilterAdapter


class DeadlineAdapter(IPFilterAdapter):
    """Connects to public addresses only, and shuts its sockets down at the monotonic `deadline`.

    A shutdown ends a TLS handshake, headers or body that arrive a byte at a time. To the reader it
    can look like the end of the body, so check the deadline after reading.
    """

    def __init__(self, deadline: float, *, is_https: bool, allow_loopback: bool) -> None:
        super().__init__(is_https_proto=is_https, allow_loopback=allow_loopback)
        self._deadline = deadline
        self._cleanup = ExitStack()

    def get_connection_with_tls_context(self, *args: Any, **kwargs: Any) -> Any:
        pool: Any = super().get_connection_with_tls_context(*args, **kwargs)
        schedule_shutdown = self._schedule_shutdown

        class DeadlineConnection(pool.ConnectionCls):
            # urllib3's own SOCKS connections override this method to provide their socket.
            def _new_conn(self) -> socket.socket:
                new_socket: socket.socket = super()._new_conn()
                schedule_shutdown(new_socket)
                return new_socket

        pool.ConnectionCls = DeadlineConnection
        return pool

    def close(self) -> None:
        self._cleanup.close()
        super().close()

    def _schedule_shutdown(self, connected_socket: socket.socket) -> None:
        # A duplicate, because the TLS wrapper takes the descriptor of the original.
        duplicate = self._cleanup.enter_context(connected_socket.dup())
        timer = Timer(self._deadline - time.monotonic(), _shut_down_socket, [duplicate])
        timer.start()
        self._cleanup.callback(timer.cancel)


def _shut_down_socket(connected_socket: socket.socket) -> None:
    with suppress(OSError):
        connected_socket.shutdown(socket.SHUT_RDWR)
