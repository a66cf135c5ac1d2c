import asyncio
from typing import Annotated

from fastapi import APIRouter, Depends, Form, Path, Request, Response, UploadFile

from driftline.auth.dependencies import CurrentToken, CurrentUser
from driftline.dependencies import RateLimiterDependency, TransactionDependency
from driftline.field_types import ID_PATTERN
from driftline.media import service
from driftline.media.formats import CONTENT_TYPES, TrackFile, Upload, read_image, read_track
from driftline.media.models import MediaKind
from driftline.rate_limits import UPLOADS_PER_USER

router = APIRouter(prefix="/media", tags=["media"])


async def read_upload(
    request: Request,
    rate_limiter: RateLimiterDependency,
    token: CurrentToken,
    kind: Annotated[MediaKind, Form()],
    file: UploadFile,
) -> Upload:
    rate_limiter.count_request(UPLOADS_PER_USER, token.user_id)
    read_file = read_image if kind == "image" else read_track
    # A decoded file is many times its size, so only one is in memory at a time.
    async with request.app.state.upload_lock:
        return await asyncio.to_thread(read_file, file.file)


@router.post("", status_code=204)
def upload_media(
    # Declared first, so that the file is decoded before the write lock is taken.
    upload: Annotated[Upload, Depends(read_upload)],
    transaction: TransactionDependency,
    user: CurrentUser,
    media_id: Annotated[str, Form(alias="id", pattern=ID_PATTERN)],
) -> None:
    """Store a group image or a `TrackFile` under an id that the client generates."""
    service.save_media(transaction, user, media_id, upload)


@router.get("/{mediaId}", responses={200: {"model": TrackFile, "content": {"image/jpeg": {}}}})
def download_media(
    transaction: TransactionDependency,
    user: CurrentUser,
    media_id: Annotated[str, Path(alias="mediaId", pattern=ID_PATTERN)],
) -> Response:
    kind, content = service.load_media(transaction, user, media_id)
    headers = {"Cache-Control": "no-store", "X-Content-Type-Options": "nosniff"}
    return Response(content, media_type=CONTENT_TYPES[kind], headers=headers)
