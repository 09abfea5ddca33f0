from collections.abc import Sequence
from datetime import timedelta
from pathlib import Path

from fastapi import UploadFile
from sqlalchemy.orm import Session

from samjho.core.clock import get_system_time
from samjho.core.file_storage import FileStorage
from samjho.core.settings import Settings
from samjho.models.base import generate_id
from samjho.models.media import MediaKind
from samjho.schemas.doubts import DoubtRequest, DoubtResponse
from samjho.schemas.frames import MessageFrame
from samjho.schemas.media import UploadRequest
from samjho.schemas.solutions import BlockRequest, SolutionRequest, TextBlockRequest
from samjho.services.auth.sessions import get_or_create_user
from samjho.services.chat.messages import send_message
from samjho.services.doubts.claims import claim_doubt
from samjho.services.doubts.creation import create_doubt
from samjho.services.doubts.solutions import publish_solution
from samjho.services.masking import mask_contact_details
from samjho.services.media.audio import process_audio
from samjho.services.media.images import process_image
from samjho.services.media.uploads import record_upload

FILES_DIRECTORY = Path(__file__).parent / "files"


class Seeder:
    """Calls the real services for users given by email, at the adjustable time `now`."""

    def __init__(self, session: Session, settings: Settings) -> None:
        self.session = session
        self.now = get_system_time()
        self._settings = settings

    def rewind_clock(self, age: timedelta) -> None:
        self.now = get_system_time() - age

    def get_user_id(self, email: str) -> str:
        return get_or_create_user(self.session, email, self._settings.token_secret, self.now).id

    def upload_file(
        self, owner: str, name: str, kind: MediaKind = MediaKind.IMAGE, source_id: str | None = None
    ) -> str:
        media_id = generate_id()
        with (FILES_DIRECTORY / name).open("rb") as source:
            file = process_audio(source) if kind is MediaKind.AUDIO else process_image(source)
            request = UploadRequest(
                file=UploadFile(source), kind=kind, client_id=media_id, source_media_id=source_id
            )
        FileStorage(self._settings.media_directory).write_files(media_id, file.contents)
        record_upload(self.session, self.get_user_id(owner), request, media_id, file, self.now)
        return media_id

    def ask_doubt(
        self,
        student: str,
        subject_id: str,
        title: str,
        text: str,
        image_ids: Sequence[str] = (),
        voice_id: str | None = None,
    ) -> DoubtResponse:
        request = DoubtRequest(
            client_id=generate_id(),
            subject_id=subject_id,
            title=title,
            text=text,
            image_ids=list(image_ids),
            voice_id=voice_id,
        )
        return create_doubt(self.session, self.get_user_id(student), request, self.now)

    def claim_doubt(self, expert: str, doubt: DoubtResponse) -> DoubtResponse:
        self.now += timedelta(minutes=3)
        return claim_doubt(self.session, self.get_user_id(expert), doubt.id, self.now)

    def solve_doubt(
        self, expert: str, doubt: DoubtResponse, blocks: Sequence[BlockRequest | str], minutes: int
    ) -> None:
        """Claim `doubt` and publish `blocks` after `minutes`. A string is a text block."""
        self.claim_doubt(expert, doubt)
        self.now += timedelta(minutes=minutes)
        request = SolutionRequest(
            client_id=generate_id(),
            blocks=[
                TextBlockRequest(type="text", text=block) if isinstance(block, str) else block
                for block in blocks
            ],
        )
        publish_solution(self.session, self.get_user_id(expert), doubt.id, request, self.now)

    def send_message(self, author: str, doubt: DoubtResponse, body: str) -> str:
        self.now += timedelta(minutes=1)
        frame = MessageFrame(
            type="message", chat_id=doubt.chat_id, client_id=generate_id(), body=body
        )
        return send_message(
            self.session,
            self.get_user_id(author),
            frame,
            mask_contact_details(body),
            self._settings.messages_per_minute,
            self.now,
        ).id
