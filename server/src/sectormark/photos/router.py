from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Request, Response
from fastapi.responses import FileResponse

from sectormark.auth.dependencies import Claims
from sectormark.concurrency import ConcurrencyLimit
from sectormark.database import DatabaseSession, get_upload_engine
from sectormark.errors import ApiError, ErrorCode
from sectormark.photos.multipart import REQUEST_BODY_OPENAPI
from sectormark.photos.schemas import PhotoSize, PhotoUploadResult, build_remote_path
from sectormark.photos.service import get_listed_photo, store_photo
from sectormark.photos.storage import MediaStorage, get_storage
from sectormark.photos.uploads import receive_photo
from sectormark.teams.access import TEAM_PREFIX, MemberAccess, TeamId, load_team_access

JPEG_MEDIA_TYPE = "image/jpeg"
CACHE_HEADERS = {"Cache-Control": "private, max-age=3600", "Vary": "Authorization, Cookie"}
UPLOAD_LIMIT = ConcurrencyLimit(5)

router = APIRouter(prefix=f"{TEAM_PREFIX}/photos", tags=["photos"])


@router.put("/{photoId}", openapi_extra={"requestBody": REQUEST_BODY_OPENAPI})
async def upload_photo(
    request: Request,
    team_id: TeamId,
    photo_id: Annotated[UUID, Path(alias="photoId")],
    claims: Claims,
) -> PhotoUploadResult:
    """Upload a photo that one of the caller's accepted records lists. Safe to repeat."""
    storage, engine = await get_storage(request), get_upload_engine(request)
    # In this order, so that a slow link holds neither a slot nor a connection.
    async with receive_photo(request, storage) as upload, UPLOAD_LIMIT.get_semaphore(request):
        async with engine.connect() as connection:
            access = await load_team_access(connection, team_id, claims)
            photo = await get_listed_photo(connection, team_id, photo_id)
        if photo.author_id != access.user_id:
            raise ApiError(ErrorCode.NOT_RECORD_AUTHOR, "The photo's record has another author.")
        await store_photo(engine, storage, photo, upload)
    return PhotoUploadResult(remote_path=build_remote_path(access.team_id, photo_id))


@router.get(
    "/{photoId}", response_class=Response, responses={200: {"content": {JPEG_MEDIA_TYPE: {}}}}
)
async def download_photo(
    photo_id: Annotated[UUID, Path(alias="photoId")],
    access: MemberAccess,
    session: DatabaseSession,
    storage: MediaStorage,
    size: PhotoSize = PhotoSize.ORIGINAL,
) -> Response:
    photo = await get_listed_photo(await session.connection(), access.team_id, photo_id)
    # A page of thumbnails must not hold every connection while it waits to be rendered.
    await session.close()
    if photo.file_id is None or not await storage.has_file(photo.file_id):
        raise ApiError(ErrorCode.PHOTO_PENDING, "The photo's file has not arrived.")
    if size is PhotoSize.THUMBNAIL and (thumbnail := await storage.read_thumbnail(photo.file_id)):
        return Response(thumbnail, media_type=JPEG_MEDIA_TYPE, headers=CACHE_HEADERS)
    return FileResponse(
        storage.get_photo_path(photo.file_id), media_type=JPEG_MEDIA_TYPE, headers=CACHE_HEADERS
    )
