"""The production entry points as separate processes on loopback, with their own Redis."""

from contextlib import ExitStack, suppress
from pathlib import Path
from subprocess import Popen
from typing import Any, LiteralString

import psutil
import psycopg
import redis
from sqlalchemy import make_url

from dev.app import DATABASE_URL, HOST
from dev.database import EMPTY_TEMPLATE_NAME, create_temporary_database
from dev.mailbox import Mailbox, serve_smtp
from dev.processes import (
    build_api_command,
    build_module_command,
    find_free_port,
    is_api_healthy,
    run_process,
    wait_until,
)


class Deployment:
    """Everything started through it is stopped when `stack` closes.

    The database is a copy of that of `template`, which saves running the migrations again.
    """

    def __init__(
        self, stack: ExitStack, directory: Path, template: "Deployment | None" = None
    ) -> None:
        self.directory = directory
        self.log_path = directory / "processes.log"
        self.mailbox = Mailbox()
        template_name = template.database_name if template else EMPTY_TEMPLATE_NAME
        self.database_url = stack.enter_context(
            create_temporary_database(DATABASE_URL, template_name)
        )
        self.database_name: str = str(make_url(self.database_url).database)
        self._stack = stack
        self._log = stack.enter_context(self.log_path.open("ab"))
        self._smtp_stack = stack.enter_context(ExitStack())
        self._smtp_port, self._redis_port = find_free_port(), find_free_port()
        self.environment = {
            "DATABASE_URL": self.database_url,
            "REDIS_URL": f"redis://{HOST}:{self._redis_port}",
            "SECRET_KEY": "a-public-key-for-local-deployments-only",
            "MEDIA_DIRECTORY": str(directory),
            "MAIL_SENDER": "Cardlark <no-reply@example.com>",
            "SMTP_HOST": HOST,
            "SMTP_PORT": str(self._smtp_port),
            "SMTP_SECURITY": "none",
        }
        self.start_redis()
        self.start_smtp()
        if template is None:
            self.run_flask("db", "upgrade")

    def start_redis(self) -> None:
        options = ["--bind", HOST, "--port", str(self._redis_port), "--dir", str(self.directory)]
        self.redis_process = self._start_process(["redis-server", *options, "--save", ""])
        wait_until(self._is_redis_ready)

    def start_smtp(self) -> None:
        self._smtp_stack.enter_context(serve_smtp(self.mailbox, self._smtp_port))

    def stop_smtp(self) -> None:
        self._smtp_stack.close()

    def start_api(self) -> tuple[str, Popen[bytes]]:
        """Return the URL and the process of a new API."""
        port = find_free_port()
        process = self._start_process(build_api_command(port, "cardlark.wsgi"))
        api_url = f"http://{HOST}:{port}"
        wait_until(lambda: is_api_healthy(api_url))
        return api_url, process

    def start_worker(self) -> Popen[bytes]:
        options = ["--concurrency=1", "--without-mingle", "--loglevel=info"]
        return self._start_celery("worker", *options)

    def start_scheduler(self) -> Popen[bytes]:
        return self._start_celery("beat", f"--schedule={self.directory / 'beat-schedule'}")

    def run_flask(self, *arguments: str) -> None:
        self.run_command(build_module_command("flask", "--app=cardlark.production", *arguments))

    def run_command(self, command: list[str]) -> None:
        if self._start_process(command).wait(120) != 0:
            raise RuntimeError(f"{command} failed:\n{self.log_path.read_text()}")

    def execute_sql(self, statement: LiteralString) -> list[Any]:
        with psycopg.connect(self.database_url, autocommit=True) as connection:
            cursor = connection.execute(statement)
            return cursor.fetchall() if cursor.description else []

    def count_socket_subscribers(self) -> int:
        with redis.Redis(HOST, self._redis_port) as connection:
            return int(connection.pubsub_numsub("socketio")[0][1])

    def reset_rate_limits(self) -> None:
        """Empty this deployment's Redis, which also drops any queued task."""
        with redis.Redis(HOST, self._redis_port) as connection:
            connection.flushall()

    def _start_celery(self, *arguments: str) -> Popen[bytes]:
        return self._start_process(
            build_module_command("celery", "--app=cardlark.worker", *arguments)
        )

    def _start_process(self, command: list[str]) -> Popen[bytes]:
        return self._stack.enter_context(run_process(command, self.environment, self._log))

    def _is_redis_ready(self) -> bool:
        with suppress(redis.ConnectionError):
            return self.count_socket_subscribers() >= 0
        return False


def kill_process_tree(process: Popen[bytes]) -> None:
    """SIGKILL a process that a Deployment started, and its children."""
    children = psutil.Process(process.pid).children(recursive=True)
    process.kill()
    for child in children:
        with suppress(psutil.NoSuchProcess):
            child.kill()
    process.wait()
