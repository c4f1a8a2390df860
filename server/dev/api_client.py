"""An HTTP and Socket.IO client for a running API, used by the benchmarks and the fault tests."""

from collections.abc import Callable, Iterator, Sequence
from typing import Any

import requests
import socketio

from dev.mailbox import Mailbox, read_sign_in_code

TIMEOUT_SEC = 60


class ApiClient:
    """One device. Every method raises requests.RequestException unless the response is a 2xx."""

    def __init__(self, api_url: str) -> None:
        self.api_url = api_url
        self.token = ""
        self._session = requests.Session()
        self._session.trust_env = False

    def request(self, method: str, path: str, **arguments: Any) -> requests.Response:
        headers = {
            "Accept-Encoding": "gzip",
            "Authorization": f"Bearer {self.token}",
            **arguments.pop("headers", {}),
        }
        response = self._session.request(
            method, self.api_url + path, headers=headers, timeout=TIMEOUT_SEC, **arguments
        )
        response.raise_for_status()
        return response

    def sign_in(self, mailbox: Mailbox, email: str) -> None:
        self.request("POST", "/auth/code", json={"email": email})
        body = {"email": email, "code": read_sign_in_code(mailbox, email)}
        self.token = self.request("POST", "/auth/verify", json=body).json()["token"]

    def push(self, changes: Sequence[dict[str, Any]]) -> str:
        """Push one batch, and return the epoch. Raise ValueError if any change is refused."""
        body = self.request("POST", "/sync", json={"changes": changes}).json()
        if refusals := [result for result in body["results"] if result["status"] != 200]:
            raise ValueError(f"The server refused {len(refusals)} changes: {refusals[0]}")
        return str(body["epoch"])

    def pull_pages(self, since: int = 0) -> Iterator[dict[str, Any]]:
        """Yield each page's body, with its compressed size under `byteCount`."""
        has_more = True
        while has_more:
            response = self.request("GET", "/sync", params={"since": since})
            page = response.json()
            yield {**page, "byteCount": int(response.headers["Content-Length"])}
            since, has_more = page["cursor"], page["hasMore"]

    def pull_records(self, entity: str) -> list[dict[str, Any]]:
        changes = (change for page in self.pull_pages() for change in page["changes"])
        return [item for item in changes if (item["entity"], item["op"]) == (entity, "upsert")]

    def connect_socket(self, on_change: Callable[[], None]) -> socketio.Client:
        socket = socketio.Client(reconnection=False, handle_sigint=False)
        socket.on("changed", on_change)
        socket.connect(
            self.api_url,
            auth={"token": self.token},
            transports=["websocket"],
            wait_timeout=TIMEOUT_SEC,
        )
        return socket
