import logging

import uvicorn
from fastapi import FastAPI

from samjho.core.settings import Settings

MAX_FRAME_BYTES = 64 * 1024
SHUTDOWN_TIMEOUT_SECONDS = 20
# The app caches per account. The system's HTTP cache would outlive sign-out on a shared phone.
RESPONSE_HEADERS = [("Cache-Control", "no-store"), ("X-Content-Type-Options", "nosniff")]


def run_server(app: FastAPI, settings: Settings) -> None:
    """Serve `app` in one process: sockets, jobs and the write queue live in its memory."""
    logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s %(message)s")
    uvicorn.run(
        app,
        host=settings.host,
        port=settings.port,
        headers=RESPONSE_HEADERS,
        forwarded_allow_ips=settings.trusted_proxies,
        # Uvicorn's access log has query strings, which hold users' search text.
        access_log=False,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        ws="websockets-sansio",
        ws_max_size=MAX_FRAME_BYTES,
        # Compression state would multiply the memory of each idle socket.
        ws_per_message_deflate=False,
    )
