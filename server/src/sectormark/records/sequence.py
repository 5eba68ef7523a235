"""The team's change sequence, which orders the feed.

Numbers are taken under the team's row lock, which is held until commit. Writers therefore commit
in sequence order, and a reader that has seen number n has seen every number below it.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, update
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from sectormark.records.models import RecordVersion
from sectormark.teams.models import Team

RESERVE_STATEMENT = (
    update(Team)
    .where(Team.id == bindparam("reserved_team_id"))
    .values(change_sequence=Team.change_sequence + bindparam("change_count"))
    .returning(Team.id, Team.change_sequence, Team.current_incident_id, Team.last_message_at)
)
REPUBLISH_STATEMENT = (
    update(RecordVersion)
    .where(
        RecordVersion.id == bindparam("record_id"),
        RecordVersion.team_id == bindparam("record_team_id"),
    )
    .values(change_sequence=bindparam("sequence"))
)


@dataclass(frozen=True)
class Reservation:
    """Sequence numbers, and the state of the team under its lock. Unused numbers leave a gap."""

    sequences: range
    current_incident_id: UUID
    last_message_at: datetime


async def reserve_sequences(
    connection: AsyncConnection, team_id: UUID, change_count: int
) -> Reservation:
    result = await connection.execute(
        RESERVE_STATEMENT, {"reserved_team_id": team_id, "change_count": change_count}
    )
    team = result.one()
    sequences = range(team.change_sequence - change_count + 1, team.change_sequence + 1)
    return Reservation(sequences, team.current_incident_id, team.last_message_at)


async def republish_records(
    session: AsyncSession, team_id: UUID, record_ids: Sequence[UUID]
) -> None:
    """Move records to the end of the feed, after a change that is not a new revision."""
    if not record_ids:
        return
    connection = await session.connection()
    reservation = await reserve_sequences(connection, team_id, len(record_ids))
    await connection.execute(
        REPUBLISH_STATEMENT,
        [
            {"record_id": record_id, "record_team_id": team_id, "sequence": sequence}
            for record_id, sequence in zip(record_ids, reservation.sequences, strict=True)
        ],
    )
