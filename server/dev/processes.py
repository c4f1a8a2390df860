"""Child processes and loopback ports, shared by the dev server, benchmarks and fault tests."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Mapping
from contextlib import contextmanager
from typing import IO

import requests

from dev.app import HOST, SERVER_DIRECTORY

STOP_TIMEOUT_SEC = 15


@contextmanager
def run_process(
    command: list[str], environment: Mapping[str, str], output: IO[bytes] | None = None
) -> Iterator[subprocess.Popen[bytes]]:
    """Run `command` in the server directory, and terminate it on exit."""
    process = subprocess.Popen(
        command,
        cwd=SERVER_DIRECTORY,
        env={**os.environ, **environment},
        stdout=output,
        stderr=output,
    )
    try:
        yield process
    finally:
        process.terminate()
        try:
            process.wait(STOP_TIMEOUT_SEC)
        except subprocess.TimeoutExpired:
            process.kill()
            process.wait()


def build_module_command(module: str, *arguments: str) -> list[str]:
    return [sys.executable, "-m", module, *arguments]


def build_api_command(port: int, application: str = "dev.app:create_app('gevent')") -> list[str]:
    options = [
        f"--bind={HOST}:{port}",
        "--workers=1",
        "--graceful-timeout=1",
        "--log-level=warning",
    ]
    return build_module_command("gunicorn", *options, application)


def find_free_port() -> int:
    with socket.create_server((HOST, 0)) as listener:
        return int(listener.getsockname()[1])


def wait_until(condition: Callable[[], object], timeout_sec: float = 60) -> None:
    deadline = time.monotonic() + timeout_sec
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"The condition was not met within {timeout_sec} seconds.")
        time.sleep(0.05)


def is_api_healthy(api_url: str) -> bool:
    try:
        return requests.get(f"{api_url}/health", timeout=5).ok
    except requests.RequestException:
        return False
