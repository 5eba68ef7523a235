"""What follows a restore from backup. The caller commits."""

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from sectormark.bulk import match_ids
from sectormark.photos.models import Photo
from sectormark.photos.storage import PhotoStorage
from sectormark.teams.models import Team


async def replace_database_epochs(session: AsyncSession) -> None:
    """Make every phone read the feed from the start and resend what the server lacks."""
    await session.execute(update(Team).values(database_epoch=func.gen_random_uuid()))


async def mark_missing_photos_pending(session: AsyncSession, storage: PhotoStorage) -> int:
    """Return the count of photos whose files the media backup lacks. Their authors resend them."""
    file_ids = await session.scalars(select(Photo.file_id))
    missing_ids = [
        file_id for file_id in file_ids if file_id and not await storage.has_file(file_id)
    ]
    await session.execute(
        update(Photo)
        .where(match_ids(Photo.file_id, missing_ids))
        .values(file_id=None, uploaded_at=None)
    )
    return len(missing_ids)
