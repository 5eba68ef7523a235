"""Updates an author's records when their account is deleted. The caller holds the team's lock."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from sectormark.records.content import build_answer_columns
from sectormark.records.models import Form, RecordVersion
from sectormark.records.sequence import republish_records

AUTHOR_ANSWER_KEYS = ("authorName", "authorTitle")


async def remove_author_answers(session: AsyncSession, team_id: UUID, author_id: UUID) -> None:
    """Remove the name and title with which every form ends."""
    forms = await session.scalars(
        select(Form).where(Form.team_id == team_id, Form.author_id == author_id)
    )
    for form in forms:
        values = form.restricted_values or form.shared_values
        anonymous_values = {key: values[key] for key in values if key not in AUTHOR_ANSWER_KEYS}
        for column_name, value in build_answer_columns(anonymous_values, form.address).items():
            setattr(form, column_name, value)


async def republish_author_records(session: AsyncSession, team_id: UUID, author_id: UUID) -> None:
    """Make teammates' phones replace their copies, which still carry the name."""
    record_ids = await session.scalars(
        select(RecordVersion.id)
        .where(
            RecordVersion.team_id == team_id,
            RecordVersion.author_id == author_id,
            ~RecordVersion.is_deleted,
        )
        .order_by(RecordVersion.change_sequence)
    )
    await republish_records(session, team_id, record_ids.all())
