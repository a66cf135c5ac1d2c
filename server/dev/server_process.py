"""Runs the development server as a child process on loopback."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

SERVER_DIRECTORY = Path(__file__).parent.parent
HOST = "127.0.0.1"
START_TIMEOUT_S = 90
POLL_INTERVAL_S = 0.1
LOG_FILE_NAME = "server.log"


def find_free_port() -> int:
    with socket.create_server((HOST, 0)) as listener:
        return int(listener.getsockname()[1])


def wait_until_listening(process: subprocess.Popen[bytes], port: int) -> None:
    deadline = time.monotonic() + START_TIMEOUT_S
    while process.poll() is None and time.monotonic() < deadline:
        with socket.socket() as probe:
            if probe.connect_ex((HOST, port)) == 0:
                return
        time.sleep(POLL_INTERVAL_S)
    raise RuntimeError(f"{process.args!r} exited or did not listen within {START_TIMEOUT_S} s.")


@contextmanager
def run_server_process(data_directory: Path, port: int) -> Iterator[subprocess.Popen[bytes]]:
    """Log to `LOG_FILE_NAME` in `data_directory`. On exit the process is killed with SIGKILL."""
    options = ["--port", str(port), "--data-directory", str(data_directory)]
    with (
        (data_directory / LOG_FILE_NAME).open("ab") as log_file,
        subprocess.Popen(
            [sys.executable, "-m", "dev", *options],
            cwd=SERVER_DIRECTORY,
            env=os.environ | {"MAP_DIRECTORY": str(data_directory / "maps")},
            stdout=log_file,
            stderr=log_file,
        ) as process,
    ):
        try:
            wait_until_listening(process, port)
            yield process
        finally:
            process.kill()
