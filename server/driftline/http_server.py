"""Runs the application under uvicorn."""

import gc
import logging

import uvicorn
from fastapi import FastAPI

MAX_SOCKET_MESSAGE_BYTES = 256 * 1024
SHUTDOWN_TIMEOUT_S = 5


def run_http_server(app: FastAPI, host: str, port: int) -> None:
    """Serve in one process: sockets and rate limits live in its memory."""
    logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s: %(message)s")
    # Otherwise every full collection walks the imported modules while all sockets wait.
    gc.freeze()
    print(f"Driftline server listening on http://{host}:{port}", flush=True)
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
