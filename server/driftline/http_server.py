"""Runs the application under uvicorn."""

import gc
import logging
import sys

import uvicorn
from fastapi import FastAPI

MAX_SOCKET_MESSAGE_BYTES = 256 * 1024
SHUTDOWN_TIMEOUT_S = 5
YOUNG_GENERATION_OBJECT_COUNT = 20_000
THREAD_SWITCH_INTERVAL_S = 0.0005


def tune_interpreter() -> None:
    # A full collection walks the objects of every socket, and stops all of them meanwhile. With
    # the default threshold of 700, messages that wait for a commit cause one every few seconds.
    gc.set_threshold(YOUNG_GENERATION_OBJECT_COUNT)
    gc.freeze()
    # sqlite3 releases the GIL for each row, and by default waits up to 5 ms to get it back.
    sys.setswitchinterval(THREAD_SWITCH_INTERVAL_S)


def run_http_server(app: FastAPI, host: str, port: int) -> None:
    """Serve in one process: sockets and rate limits live in its memory."""
    logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s: %(message)s")
    tune_interpreter()
    print(f"Starting the Driftline server on http://{host}:{port}", flush=True)
    uvicorn.run(
        app,
        host=host,
        port=port,
        # Request lines hold invite codes and positions, and uvicorn logs them at the info level.
        access_log=False,
        log_level="warning",
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_S,
        ws_max_size=MAX_SOCKET_MESSAGE_BYTES,
        # Compression would repeat for each watcher what the group feed serializes once.
        ws_per_message_deflate=False,
    )
