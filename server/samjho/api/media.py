from typing import Annotated

from anyio import to_thread
from fastapi import APIRouter, Form
from fastapi.responses import FileResponse

from samjho.api.dependencies import ContextDep, NowDep, UserIdDep
from samjho.api.large_body_routes import build_large_body_route_class
from samjho.core.context import AppContext
from samjho.core.file_storage import Variant
from samjho.models.base import generate_id
from samjho.models.media import MediaKind
from samjho.schemas.media import UploadRequest, UploadResponse
from samjho.services.authorization.accounts import require_active_user
from samjho.services.media.audio import process_audio
from samjho.services.media.downloads import authorize_download
from samjho.services.media.images import THUMBNAIL_MIME, process_image
from samjho.services.media.uploads import authorize_upload, record_upload

router = APIRouter(prefix="/media")


async def upload_media(
    body: Annotated[UploadRequest, Form(media_type="multipart/form-data")],
    user_id: UserIdDep,
    context: ContextDep,
    now: NowDep,
) -> UploadResponse:
    upload = await context.database.run_read_transaction(authorize_upload, user_id, body, now)
    if upload is not None:
        return upload
    process_file = process_audio if body.kind is MediaKind.AUDIO else process_image
    file = await to_thread.run_sync(
        process_file, body.file.file, limiter=context.media_decode_limiter
    )
    media_id = generate_id()
    try:
        await to_thread.run_sync(context.file_storage.write_files, media_id, file.contents)
        upload = await context.database.run_write_transaction(
            record_upload, user_id, body, media_id, file, now
        )
    finally:
        if upload is None or upload.id != media_id:
            await to_thread.run_sync(context.file_storage.delete_files, media_id)
    return upload


router.add_api_route(
    "",
    upload_media,
    methods=["POST"],
    route_class_override=build_large_body_route_class(require_active_user),
)


@router.get(
    "/{media_id}",
    response_class=FileResponse,
    responses={200: {"content": {"image/jpeg": {}, "image/png": {}, "audio/mp4": {}}}},
)
async def download_media(media_id: str, user_id: UserIdDep, context: ContextDep) -> FileResponse:
    return await _build_file_response(context, user_id, media_id, "original")


@router.get(
    "/{media_id}/thumbnail",
    response_class=FileResponse,
    responses={200: {"content": {THUMBNAIL_MIME: {}}}},
)
async def download_thumbnail(
    media_id: str, user_id: UserIdDep, context: ContextDep
) -> FileResponse:
    return await _build_file_response(context, user_id, media_id, "thumbnail")


async def _build_file_response(
    context: AppContext, user_id: str, media_id: str, variant: Variant
) -> FileResponse:
    mime = await context.database.run_read_transaction(
        authorize_download, user_id, media_id, variant
    )
    path = context.file_storage.get_path(media_id, variant)
    return FileResponse(path, media_type=mime)
