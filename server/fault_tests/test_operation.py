"""Properties of the production entry points that only real processes show."""

from threading import Event

from dev.api_client import ApiClient
from dev.factories import build_report_request
from dev.mailbox import read_sign_in_code
from fault_tests.helpers import catch_error_response, wait_for_report_field


def test_logs_hold_no_code_token_address_or_name(deployment, device):
    deployment.mailbox.refusals["supervisor@example.com"] = "550 No supervisor@example.com here"
    deployment.start_worker()
    device.connect_socket(Event().set).disconnect()
    device.request("POST", "/reports/send", json=build_report_request())
    wait_for_report_field(device, "status", "failed")

    log = deployment.log_path.read_text()

    code = read_sign_in_code(deployment.mailbox, "parent@example.com")
    assert "send_due_reports" in log
    assert [text for text in (f" {code}", device.token, "@example.com", "Zoë") if text in log] == []


def test_rate_limit_uses_the_address_that_the_proxy_reports(deployment):
    deployment.environment["TRUSTED_PROXY_COUNT"] = "1"
    clients = [ApiClient(deployment.start_api()[0]) for _ in range(2)]

    def request_code(index, client_address):
        # A client can forge the first entry. The proxy appends the last one.
        headers = {"X-Forwarded-For": f"198.51.100.{index}, {client_address}"}
        body = {"email": f"parent{index}@example.com"}
        return clients[index % 2].request("POST", "/auth/code", json=body, headers=headers)

    for index in range(60):
        request_code(index, "192.0.2.1")

    assert catch_error_response(lambda: request_code(60, "192.0.2.1")) == (429, "rate_limited")
    assert request_code(61, "192.0.2.2").status_code == 204
