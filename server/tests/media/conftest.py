"""Loopback web servers. They are the only hosts that these tests name in a URL."""

from contextlib import contextmanager, suppress
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Event, Thread

import pytest

DRIP_INTERVAL_SEC = 0.02


class RequestHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.server.requests.append(self)
        # The client disconnects from a response that it refuses.
        with suppress(OSError):
            self.wfile.writelines(self.server.responses[self.path])


class WebServer(ThreadingHTTPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), RequestHandler)
        self.host = f"127.0.0.1:{self.server_port}"
        self.requests = []
        self.responses = {}
        self.stopped = Event()

    def add_raw_response(self, path, chunks):
        """Answer `path` with the byte strings in `chunks`, and return its URL."""
        self.responses[path] = chunks
        return f"http://{self.host}{path}"

    def add_response(self, path, body=b"", status=200, headers=("Content-Type: image/jpeg",)):
        head = "\r\n".join([f"HTTP/1.0 {status} Status", *headers, "", ""])
        return self.add_raw_response(path, [head.encode(), body])

    def add_redirect(self, path, location):
        return self.add_response(path, status=302, headers=[f"Location: {location}"])

    def drip_after(self, prefix):
        """Yield `prefix`, then one byte at a time until the server stops."""
        yield prefix
        while not self.stopped.wait(DRIP_INTERVAL_SEC):
            yield b"x"


@contextmanager
def serve_web():
    with WebServer() as server:
        Thread(target=server.serve_forever, args=[0.01]).start()
        yield server
        server.stopped.set()
        server.shutdown()


@pytest.fixture
def website(app, monkeypatch):
    """A server that the URL guard treats as public."""
    with serve_web() as server:
        monkeypatch.setitem(app.config, "MEDIA_ALLOWED_LOOPBACK_HOST", server.host)
        yield server


@pytest.fixture
def private_server():
    with serve_web() as server:
        yield server
