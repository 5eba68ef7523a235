"""Updates an author's records when their account is deleted. The caller holds the team's lock."""

from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from sectormark.records.content import build_form_search_text
from sectormark.records.models import Form, RecordVersion
from sectormark.records.sequence import republish_records

AUTHOR_ANSWER_KEYS = ("authorName", "authorTitle")


def omit_author_answers(values: dict[str, Any]) -> dict[str, Any]:
    return {key: answer for key, answer in values.items() if key not in AUTHOR_ANSWER_KEYS}


async def remove_author_answers(session: AsyncSession, team_id: UUID, author_id: UUID) -> None:
    """Remove the name and title with which every form ends."""
    forms = await session.scalars(
        select(Form).where(Form.team_id == team_id, Form.author_id == author_id)
    )
    for form in forms:
        form.shared_values = omit_author_answers(form.shared_values)
        form.search_text = build_form_search_text(form.shared_values, form.address)
        if form.restricted_values:
            form.restricted_values = omit_author_answers(form.restricted_values)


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
