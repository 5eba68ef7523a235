"""Applies a batch of mutations in one transaction."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import bindparam, delete, or_, select
from sqlalchemy.ext.asyncio import AsyncConnection

from sectormark.bulk import look_up_rows, match_id_parameter, match_ids
from sectormark.photos.models import Photo
from sectormark.photos.storage import PhotoStorage
from sectormark.records.inserting import insert_new_records, is_independent_upsert
from sectormark.records.models import RecordVersion
from sectormark.records.mutation_schemas import MutationResult
from sectormark.records.parsing import ParsedMutation, list_contents, list_photo_ids, parse_mutation
from sectormark.records.payloads import AnnotationPayload
from sectormark.records.planning import BatchPlan, RecordState
from sectormark.records.sequence import reserve_sequences
from sectormark.records.writing import BatchWriter
from sectormark.teams.access import TeamAccess

# Built once: they run under the team's lock, and building one costs more than running it.
VERSIONS = look_up_rows(RecordVersion, "record_ids")
STATES_QUERY = select(
    VERSIONS.c.id,
    VERSIONS.c.record_type,
    VERSIONS.c.author_id,
    VERSIONS.c.incident_id,
    VERSIONS.c.revision,
    VERSIONS.c.is_deleted,
    VERSIONS.c.content_hash,
).where(VERSIONS.c.team_id == bindparam("team_id"))
PHOTO_OWNERS_QUERY = select(Photo.id, Photo.owner_id).where(
    Photo.team_id == bindparam("team_id"),
    or_(match_id_parameter(Photo.id, "photo_ids"), match_id_parameter(Photo.owner_id, "owner_ids")),
)


async def apply_mutations(
    connection: AsyncConnection,
    storage: PhotoStorage,
    access: TeamAccess,
    raw_mutations: Sequence[object],
    clock_offset_seconds: int | None,
) -> list[MutationResult]:
    """Return one result for each mutation, in order, once the accepted ones are committed."""
    # Validation comes first, so that the team is locked for as short a time as possible.
    items = [parse_mutation(raw_mutation) for raw_mutation in raw_mutations]
    mutations = [item for item in items if isinstance(item, ParsedMutation)]

    if all(map(is_independent_upsert, mutations)):
        plan = BatchPlan(access, access.current_incident_id, states={}, photo_owner_ids={})
        results = plan.apply_mutations(items)
        if plan.writes and await insert_new_records(
            connection, plan, mutations, clock_offset_seconds
        ):
            return results

    # The rest needs a transaction. The pool restores autocommit when the connection returns.
    await connection.rollback()
    await connection.execution_options(isolation_level="READ COMMITTED")
    reservation = await reserve_sequences(connection, access.team_id, len(mutations))
    states = await load_states(connection, access.team_id, mutations)
    stored_owner_ids = await load_photo_owners(connection, access.team_id, mutations, states)
    plan = BatchPlan(access, reservation.current_incident_id, states, dict(stored_owner_ids))
    results = plan.apply_mutations(items)
    if not plan.writes:
        await connection.rollback()
        return results

    unlisted_photo_ids = [
        photo_id
        for photo_id, owner_id in stored_owner_ids.items()
        if plan.photo_owner_ids.get(photo_id) != owner_id
    ]
    file_ids = await delete_photo_rows(connection, access.team_id, unlisted_photo_ids)
    await BatchWriter(connection, plan, reservation, clock_offset_seconds).write_batch()
    await connection.commit()
    await storage.delete_files(file_ids)
    return results


async def load_states(
    connection: AsyncConnection, team_id: UUID, mutations: Sequence[ParsedMutation]
) -> dict[UUID, RecordState]:
    """Load the records that the mutations write or annotate."""
    record_ids = [mutation.record_id for mutation in mutations] + [
        content.payload.target_record_id
        for content in list_contents(mutations)
        if isinstance(content.payload, AnnotationPayload)
    ]
    rows = await connection.execute(STATES_QUERY, {"team_id": team_id, "record_ids": record_ids})
    return {row.id: RecordState(*row[1:]) for row in rows}


async def load_photo_owners(
    connection: AsyncConnection,
    team_id: UUID,
    mutations: Sequence[ParsedMutation],
    stored_record_ids: Collection[UUID],
) -> dict[UUID, UUID]:
    """Map the photos that the mutations list, or that their records listed, to their owners."""
    photo_ids = list_photo_ids(mutations)
    if not photo_ids and not stored_record_ids:
        return {}
    rows = await connection.execute(
        PHOTO_OWNERS_QUERY,
        {"team_id": team_id, "photo_ids": photo_ids, "owner_ids": list(stored_record_ids)},
    )
    return {row.id: row.owner_id for row in rows}


async def delete_photo_rows(
    connection: AsyncConnection, team_id: UUID, photo_ids: Collection[UUID]
) -> list[UUID]:
    """Return the ids of their files, which are deleted only after the commit."""
    if not photo_ids:
        return []
    file_ids = await connection.scalars(
        delete(Photo)
        .where(Photo.team_id == team_id, match_ids(Photo.id, photo_ids))
        .returning(Photo.file_id)
    )
    return [file_id for file_id in file_ids if file_id]
