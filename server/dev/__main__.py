"""Run the API, the Celery worker with its scheduler and the mailbox on loopback."""

import argparse
import logging
import math
import signal
import socket
import sys
from contextlib import ExitStack
from pathlib import Path
from tempfile import TemporaryDirectory
from threading import Event

import psycopg
from sqlalchemy import make_url

from dev.app import (
    API_PORT,
    DATA_DIRECTORY,
    DATABASE_URL,
    HOST,
    MAILBOX_PORT,
    SMTP_PORT,
)
from dev.database import create_database_if_missing, create_temporary_database, migrate_database
from dev.mailbox import Mailbox, ReceivedMessage, serve_mailbox_page, serve_smtp
from dev.processes import (
    build_api_command,
    build_module_command,
    is_api_healthy,
    run_process,
    wait_until,
)

API_URL = f"http://{HOST}:{API_PORT}"


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument(
        "--temporary-database",
        action="store_true",
        help="use a new database and media directory, and delete both at exit",
    )
    arguments = parser.parse_args()

    stop_requested = Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM, signal.SIGHUP):
        signal.signal(signal_number, lambda *_: stop_requested.set())
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    exit_if_port_in_use()

    with ExitStack() as stack:
        database_url, data_directory = prepare_storage(stack, arguments.temporary_database)
        mailbox = Mailbox(on_message=print_message)
        stack.enter_context(serve_smtp(mailbox, SMTP_PORT))
        stack.enter_context(serve_mailbox_page(mailbox, MAILBOX_PORT))

        environment = {"DATABASE_URL": database_url, "DATA_DIRECTORY": str(data_directory)}
        processes = [
            stack.enter_context(run_process(command, environment))
            for command in (build_worker_command(data_directory), build_api_command(API_PORT))
        ]

        def should_stop() -> bool:
            return stop_requested.is_set() or any(item.poll() is not None for item in processes)

        wait_until(lambda: should_stop() or is_api_healthy(API_URL), timeout_sec=math.inf)
        if not should_stop():
            print(f"API: {API_URL}\nMailbox: http://{HOST}:{MAILBOX_PORT}", flush=True)
        wait_until(should_stop, timeout_sec=math.inf)
        if not stop_requested.is_set():
            sys.exit("The API or the Celery worker exited unexpectedly.")


def exit_if_port_in_use() -> None:
    ports = {"API_PORT": API_PORT, "MAILBOX_PORT": MAILBOX_PORT, "SMTP_PORT": SMTP_PORT}
    for name, port in ports.items():
        try:
            socket.create_server((HOST, port)).close()
        except OSError:
            sys.exit(f"Port {port} is in use. Free it, or set {name} to another port.")


def prepare_storage(stack: ExitStack, is_temporary: bool) -> tuple[str, Path]:
    """Return the URL of a migrated database and the directory for media and the broker."""
    try:
        if is_temporary:
            database_url = stack.enter_context(create_temporary_database(DATABASE_URL))
            data_directory = Path(stack.enter_context(TemporaryDirectory(prefix="cardlark-")))
        else:
            create_database_if_missing(DATABASE_URL)
            database_url, data_directory = DATABASE_URL, DATA_DIRECTORY
    except psycopg.Error as error:
        cause = str(error).splitlines()[0]
        sys.exit(f"Cannot use PostgreSQL at DATABASE_URL={make_url(DATABASE_URL)}: {cause}")

    (data_directory / "media").mkdir(parents=True, exist_ok=True)
    migrate_database(database_url)
    return database_url, data_directory


def build_worker_command(data_directory: Path) -> list[str]:
    return build_module_command(
        "celery",
        "--quiet",
        "--app=dev.worker",
        "worker",
        "--pool=solo",
        "--beat",
        f"--schedule={data_directory / 'beat-schedule'}",
    )


def print_message(message: ReceivedMessage) -> None:
    print(f"Mail to {message.to}: {message.subject}", flush=True)


if __name__ == "__main__":
    main()
