from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, func, select, update
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine

from sectormark.errors import ApiError, ErrorCode
from sectormark.photos.models import Photo
from sectormark.photos.storage import PhotoStorage
from sectormark.photos.uploads import PhotoUpload
from sectormark.records.models import RecordVersion
from sectormark.records.sequence import RESERVE_STATEMENT

PHOTO_QUERY = select(Photo.id, Photo.team_id, Photo.owner_id, Photo.author_id, Photo.file_id).where(
    Photo.id == bindparam("photo_id"), Photo.team_id == bindparam("team_id")
)

# Locks the team, names the file in the photo's row and republishes the owner, in that order. As
# one self-committing statement, it holds the lock for no round trip to this process.
RESERVATION = RESERVE_STATEMENT.cte("reservation")
ATTACHED_PHOTO = (
    update(Photo)
    .where(
        Photo.id == bindparam("photo_id"),
        Photo.team_id == RESERVATION.c.id,
        Photo.owner_id == bindparam("expected_owner_id"),
        Photo.file_id.is_not_distinct_from(bindparam("expected_file_id")),
    )
    .values(file_id=bindparam("new_file_id"), uploaded_at=func.now())
    .returning(Photo.team_id, Photo.owner_id, RESERVATION.c.change_sequence)
    .cte("attached_photo")
)
ATTACH_FILE_STATEMENT = (
    update(RecordVersion)
    .where(
        RecordVersion.id == ATTACHED_PHOTO.c.owner_id,
        # No index serves this operator, so the cached plan cannot read all of the team's rows.
        RecordVersion.team_id.is_not_distinct_from(ATTACHED_PHOTO.c.team_id),
    )
    .values(change_sequence=ATTACHED_PHOTO.c.change_sequence)
)


class ListedPhoto(NamedTuple):
    id: UUID
    team_id: UUID
    owner_id: UUID
    author_id: UUID
    file_id: UUID | None


async def get_listed_photo(
    connection: AsyncConnection, team_id: UUID, photo_id: UUID
) -> ListedPhoto:
    result = await connection.execute(PHOTO_QUERY, {"photo_id": photo_id, "team_id": team_id})
    row = result.first()
    if row is None:
        raise ApiError(ErrorCode.PHOTO_NOT_FOUND, "No record of the team lists this photo id.")
    return ListedPhoto(*row)


async def attach_file(connection: AsyncConnection, photo: ListedPhoto, file_id: UUID) -> bool:
    """Commit `file_id` as the photo's file, unless its row has changed since `photo` was read."""
    result = await connection.execute(
        ATTACH_FILE_STATEMENT,
        {
            "reserved_team_id": photo.team_id,
            "change_count": 1,
            "photo_id": photo.id,
            "expected_owner_id": photo.owner_id,
            "expected_file_id": photo.file_id,
            "new_file_id": file_id,
        },
    )
    await connection.commit()
    return result.rowcount == 1


async def store_photo(
    upload_engine: AsyncEngine, storage: PhotoStorage, photo: ListedPhoto, upload: PhotoUpload
) -> None:
    """Store the file of a listed photo and commit. A repeated upload keeps the first file."""
    if await storage.has_file(photo.file_id):
        return

    # The file is on disk before any row names it. If the commit fails, the purge job removes it.
    await upload.publish_jpeg()
    async with upload_engine.connect() as connection:
        if await attach_file(connection, photo, upload.file_id):
            return
        # In the meantime a retry of this upload has succeeded, or the record has dropped the photo.
        await storage.delete_files([upload.file_id])
        await get_listed_photo(connection, photo.team_id, photo.id)
