"""Adds uploaded records to the trigram indexes. `SearchableRecord` says why this is deferred."""

from sqlalchemy import select, tuple_, update
from sqlalchemy.ext.asyncio import AsyncSession

from sectormark.database import SessionFactory
from sectormark.records.models import SearchableRecord

# Small, because the upload of a new revision waits while its record is being indexed.
BATCH_SIZE = 200


async def index_pending_records(session_factory: SessionFactory) -> None:
    for model in SearchableRecord.__subclasses__():
        has_more = True
        while has_more:
            async with session_factory.begin() as session:
                has_more = await index_batch(session, model) > 0


async def index_batch(session: AsyncSession, model: type[SearchableRecord]) -> int:
    """Return the count of records indexed."""
    # SKIP LOCKED: waiting for no row, this cannot deadlock with an upload or another worker.
    pending_keys = (
        select(model.id, model.team_id)
        .where(~model.is_search_indexed)
        # The order of the partial index. A table scan would pass the finished rows every time.
        .order_by(model.incident_id)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    connection = await session.connection()
    result = await connection.execute(
        update(model)
        .where(tuple_(model.id, model.team_id).in_(pending_keys))
        .values(is_search_indexed=True)
    )
    return result.rowcount
