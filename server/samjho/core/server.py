import uvicorn
from fastapi import FastAPI

from samjho.core.settings import Settings

MAX_FRAME_BYTES = 64 * 1024


def run_server(app: FastAPI, settings: Settings) -> None:
    """Serve `app` in one process: sockets, jobs and the write queue live in its memory."""
    uvicorn.run(
        app,
        host=settings.host,
        port=settings.port,
        ws="websockets-sansio",
        ws_max_size=MAX_FRAME_BYTES,
        # Compression state would multiply the memory of each idle socket.
        ws_per_message_deflate=False,
    )
