from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from sectormark.errors import ApiError, ErrorCode
from sectormark.photos.images import check_jpeg_header
from sectormark.photos.models import Photo
from sectormark.photos.storage import MAX_PHOTO_BYTES, PhotoStorage
from sectormark.records.sequence import republish_records
from sectormark.teams.access import TeamAccess


async def get_listed_photo(session: AsyncSession, team_id: UUID, photo_id: UUID) -> Photo:
    photo = await session.scalar(
        select(Photo).where(Photo.id == photo_id, Photo.team_id == team_id)
    )
    if photo is None:
        raise ApiError(ErrorCode.PHOTO_NOT_FOUND, "No record of the team lists this photo id.")
    return photo


async def store_photo(
    session: AsyncSession, storage: PhotoStorage, access: TeamAccess, photo_id: UUID, content: bytes
) -> None:
    """Store the file of a listed photo and commit. A repeated upload keeps the first file."""
    photo = await get_listed_photo(session, access.team_id, photo_id)
    if photo.author_id != access.user_id:
        raise ApiError(ErrorCode.NOT_RECORD_AUTHOR, "The photo's record has another author.")
    if len(content) > MAX_PHOTO_BYTES:
        raise ApiError(ErrorCode.PHOTO_TOO_LARGE, f"file exceeds {MAX_PHOTO_BYTES} bytes.")
    check_jpeg_header(content)
    if await storage.has_file(photo.file_id):
        return

    # The file is on disk before any row names it. If the commit fails, the purge job removes it.
    file_id = await storage.save_file(content)
    await republish_records(session, access.team_id, [photo.owner_id])
    connection = await session.connection()
    result = await connection.execute(
        update(Photo)
        .where(
            Photo.id == photo_id,
            Photo.team_id == access.team_id,
            Photo.owner_id == photo.owner_id,
            Photo.file_id.is_not_distinct_from(photo.file_id),
        )
        .values(file_id=file_id, uploaded_at=datetime.now(UTC))
    )
    if result.rowcount == 1:
        await session.commit()
        return

    # In the meantime a retry of this upload has succeeded, or the record has dropped the photo.
    await session.rollback()
    await storage.delete_files([file_id])
    await get_listed_photo(session, access.team_id, photo_id)
