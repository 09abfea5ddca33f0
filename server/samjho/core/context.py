from dataclasses import dataclass

from anyio import CapacityLimiter

from samjho.core.clock import Clock
from samjho.core.connections import ConnectionRegistry
from samjho.core.database import Database
from samjho.core.file_storage import FileStorage
from samjho.core.google import GoogleVerifier
from samjho.core.mailer import Mailer
from samjho.core.settings import Settings


@dataclass(frozen=True)
class AppContext:
    """The resources that one running application shares between routes, sockets and jobs."""

    settings: Settings
    clock: Clock
    mailer: Mailer
    google_verifier: GoogleVerifier
    database: Database
    connections: ConnectionRegistry
    file_storage: FileStorage
    media_decode_limiter: CapacityLimiter
