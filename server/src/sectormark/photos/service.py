from uuid import UUID

from sqlalchemy import bindparam, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from sectormark.database import AUTOCOMMIT
from sectormark.errors import ApiError, ErrorCode
from sectormark.photos.models import Photo
from sectormark.photos.storage import PhotoStorage
from sectormark.photos.uploads import PhotoUpload
from sectormark.records.models import RecordVersion
from sectormark.records.sequence import RESERVE_STATEMENT
from sectormark.teams.access import TeamAccess

PHOTO_QUERY = select(Photo).where(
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
        RecordVersion.team_id == ATTACHED_PHOTO.c.team_id,
    )
    .values(change_sequence=ATTACHED_PHOTO.c.change_sequence)
)


async def get_listed_photo(session: AsyncSession, team_id: UUID, photo_id: UUID) -> Photo:
    photo = await session.scalar(PHOTO_QUERY, {"photo_id": photo_id, "team_id": team_id})
    if photo is None:
        raise ApiError(ErrorCode.PHOTO_NOT_FOUND, "No record of the team lists this photo id.")
    return photo


async def attach_file(session: AsyncSession, photo: Photo, file_id: UUID) -> bool:
    """Commit `file_id` as the photo's file, unless its row has changed since `photo` was read."""
    connection = await session.connection(execution_options=AUTOCOMMIT)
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
    return result.rowcount == 1


async def store_photo(
    session: AsyncSession,
    storage: PhotoStorage,
    access: TeamAccess,
    photo_id: UUID,
    upload: PhotoUpload,
) -> None:
    """Store the file of a listed photo and commit. A repeated upload keeps the first file."""
    photo = await get_listed_photo(session, access.team_id, photo_id)
    # Frees the connection while the file is flushed.
    await session.close()
    if photo.author_id != access.user_id:
        raise ApiError(ErrorCode.NOT_RECORD_AUTHOR, "The photo's record has another author.")
    if await storage.has_file(photo.file_id):
        return

    # The file is on disk before any row names it. If the commit fails, the purge job removes it.
    await upload.publish_jpeg()
    if not await attach_file(session, photo, upload.file_id):
        # In the meantime a retry of this upload has succeeded, or the record has dropped the photo.
        await storage.delete_files([upload.file_id])
        await get_listed_photo(session, access.team_id, photo_id)
