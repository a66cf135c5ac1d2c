"""Delivery to a real SMTP server on loopback. Needs mailpit on the PATH."""

import re
import subprocess
import time
from contextlib import contextmanager

import httpx2
import pytest

from dev.server_process import HOST, find_free_port, wait_until_listening
from driftline.mail.mailer import Mail
from driftline.mail.smtp import SmtpMailer
from driftline.maintenance import migrate_database
from driftline.settings import Settings
from tests.support.server import TIMEOUT_S, start_server

EMAIL = "anna@example.com"


def wait_until(get_result):
    deadline = time.monotonic() + TIMEOUT_S
    while not (result := get_result()):
        assert time.monotonic() < deadline
        time.sleep(0.1)
    return result


@contextmanager
def run_mailpit(smtp_port, *options):
    """Yield a function that waits for the newest message."""
    http_port = find_free_port()
    command = ["mailpit", "--smtp", f"{HOST}:{smtp_port}", "--listen", f"{HOST}:{http_port}"]
    command += ["--disable-version-check", "--smtp-disable-rdns", "--quiet", *options]

    def get_newest_message():
        response = httpx2.get(f"http://{HOST}:{http_port}/api/v1/message/latest", trust_env=False)
        return response.is_success and response.json()

    with subprocess.Popen(command) as process:
        try:
            wait_until_listening(process, smtp_port)
            wait_until_listening(process, http_port)
            yield lambda: wait_until(get_newest_message)
        finally:
            process.terminate()


def create_mailer(smtp_port, **overrides):
    settings = {"smtp_security": "none", "mail_from": "Driftline <hello@example.com>"} | overrides
    return SmtpMailer(Settings(smtp_host=HOST, smtp_port=smtp_port, **settings))


@pytest.fixture
def smtp_port():
    return find_free_port()


@pytest.fixture
def server(tmp_path, smtp_port):
    migrate_database(f"sqlite:///{tmp_path / 'driftline.sqlite'}")
    with start_server(tmp_path, create_mailer(smtp_port)) as running_server:
        yield running_server


@pytest.fixture
def tls_options(tmp_path):
    """Mailpit's options for a self-signed certificate, which is `certificate.pem` in `tmp_path`."""
    certificate, key = str(tmp_path / "certificate.pem"), str(tmp_path / "key.pem")
    command = ["openssl", "req", "-x509", "-newkey", "rsa:2048", "-nodes", "-subj", "/CN=test"]
    command += ["-addext", f"subjectAltName=IP:{HOST}", "-out", certificate, "-keyout", key]
    subprocess.run(command, check=True, capture_output=True)
    return ["--smtp-tls-cert", certificate, "--smtp-tls-key", key]


def test_delivered_code_signs_in(server, smtp_port):
    with run_mailpit(smtp_port) as wait_for_message:
        server.client.post("/auth/request-code", json={"email": EMAIL})

        code = re.search(r"\d{6}", wait_for_message()["Text"])[0]

    assert server.verify_code(EMAIL, code).status_code == 200


def test_code_request_reports_smtp_outage(server):
    response = server.client.post("/auth/request-code", json={"email": EMAIL})

    assert response.json()["code"] == "mail_unavailable"


def test_invitation_arrives_after_smtp_outage(server, smtp_port):
    owner = server.sign_in("owner", premium=True)
    owner.post(f"/groups/{owner.create_group()}/invitations", {"email": EMAIL})
    server.clock.advance(minutes=1)

    with run_mailpit(smtp_port) as wait_for_message:
        server.run_jobs()

        assert wait_for_message()["To"][0]["Address"] == EMAIL


def test_invitation_keeps_accented_group_name(server, smtp_port):
    owner = server.sign_in("owner", premium=True)
    group_id = owner.create_group(name="Château-d'Œx")
    with run_mailpit(smtp_port) as wait_for_message:
        owner.post(f"/groups/{group_id}/invitations", {"email": EMAIL})

        assert "Château-d'Œx" in wait_for_message()["Text"]


@pytest.mark.parametrize("security", ["starttls", "tls"])
def test_mail_is_sent_with_tls_and_login(tmp_path, smtp_port, tls_options, monkeypatch, security):
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "certificate.pem"))
    mailer = create_mailer(smtp_port, smtp_security=security, smtp_username="a", smtp_password="b")
    options = [*tls_options, f"--smtp-require-{security}", "--smtp-auth-accept-any"]
    with run_mailpit(smtp_port, *options) as wait_for_message:
        mailer.send_mail(Mail(EMAIL, "Subject", "Body"))

        assert wait_for_message()["Username"] == "a"


def test_untrusted_certificate_is_refused(smtp_port, tls_options):
    mailer = create_mailer(smtp_port, smtp_security="starttls")
    with run_mailpit(smtp_port, *tls_options), pytest.raises(OSError, match="CERTIFICATE_VERIFY"):
        mailer.send_mail(Mail(EMAIL, "Subject", "Body"))
