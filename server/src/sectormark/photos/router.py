from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path, Response
from fastapi.responses import FileResponse

from sectormark.concurrency import ConcurrencyLimit
from sectormark.database import DatabaseSession, enable_autocommit
from sectormark.errors import ApiError, ErrorCode
from sectormark.photos.multipart import REQUEST_BODY_OPENAPI
from sectormark.photos.schemas import PhotoSize, PhotoUploadResult, build_remote_path
from sectormark.photos.service import get_listed_photo, store_photo
from sectormark.photos.storage import MediaStorage
from sectormark.photos.uploads import PhotoUpload, receive_photo
from sectormark.teams.access import TEAM_PREFIX, MemberAccess

JPEG_MEDIA_TYPE = "image/jpeg"
CACHE_HEADERS = {"Cache-Control": "private, max-age=3600", "Vary": "Authorization, Cookie"}

router = APIRouter(prefix=f"{TEAM_PREFIX}/photos", tags=["photos"])

RECEIVE_PHOTO = Depends(receive_photo, scope="function")


@router.put(
    "/{photoId}",
    openapi_extra={"requestBody": REQUEST_BODY_OPENAPI},
    # In this order, so that a slow link holds neither a slot nor a connection.
    dependencies=[
        RECEIVE_PHOTO,
        Depends(ConcurrencyLimit(5), scope="function"),
        Depends(enable_autocommit),
    ],
)
async def upload_photo(
    photo_id: Annotated[UUID, Path(alias="photoId")],
    upload: Annotated[PhotoUpload, RECEIVE_PHOTO],
    access: MemberAccess,
    session: DatabaseSession,
    storage: MediaStorage,
) -> PhotoUploadResult:
    """Upload a photo that one of the caller's accepted records lists. Safe to repeat."""
    await store_photo(session, storage, access, photo_id, upload)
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
    photo = await get_listed_photo(session, access.team_id, photo_id)
    # A page of thumbnails must not hold every connection while it waits to be rendered.
    await session.close()
    if photo.file_id is None or not await storage.has_file(photo.file_id):
        raise ApiError(ErrorCode.PHOTO_PENDING, "The photo's file has not arrived.")
    if size is PhotoSize.THUMBNAIL and (thumbnail := await storage.read_thumbnail(photo.file_id)):
        return Response(thumbnail, media_type=JPEG_MEDIA_TYPE, headers=CACHE_HEADERS)
    return FileResponse(
        storage.get_photo_path(photo.file_id), media_type=JPEG_MEDIA_TYPE, headers=CACHE_HEADERS
    )
