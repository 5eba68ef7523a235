from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from pydantic import Field, field_validator
from sqlalchemy import select

from sectormark.browse.schemas import FilterText
from sectormark.database import DatabaseSession
from sectormark.messages.schemas import MessagePage
from sectormark.messages.search import build_search_condition
from sectormark.records.models import Message
from sectormark.records.reading import load_record_builder
from sectormark.schemas import ApiModel, Instant
from sectormark.teams.access import TEAM_PREFIX, MemberAccess

router = APIRouter(prefix=TEAM_PREFIX, tags=["messages"])


class MessageQuery(ApiModel):
    received_after: Instant | None = None
    received_before: Instant | None = None
    incident_id: UUID | None = None
    search: Annotated[
        FilterText, Field(description="Every word must occur in the text or the author's name.")
    ] = ""
    limit: Annotated[int, Field(ge=1, le=500)] = 100

    @field_validator("received_after", "received_before", mode="before")
    @classmethod
    def treat_empty_as_absent(cls, text: object) -> object:
        return text or None


@router.get("/messages")
async def get_messages(
    query: Annotated[MessageQuery, Query()], access: MemberAccess, session: DatabaseSession
) -> MessagePage:
    """The messages that follow `receivedAfter`; without it, the newest before `receivedBefore`."""
    statement = select(Message).where(Message.team_id == access.team_id).limit(query.limit + 1)
    if query.incident_id:
        statement = statement.where(Message.incident_id == query.incident_id)
    if query.received_before:
        statement = statement.where(Message.received_at < query.received_before)
    if query.received_after:
        statement = statement.where(Message.received_at > query.received_after)
    if query.search:
        condition = await build_search_condition(session, access.team_id, query.search)
        statement = statement.where(condition)
    order = Message.received_at.asc() if query.received_after else Message.received_at.desc()
    candidates = (await session.scalars(statement.order_by(order))).all()

    messages = sorted(candidates[: query.limit], key=lambda message: message.received_at)
    builder = await load_record_builder(session, access.team_id, messages)
    return MessagePage(
        messages=[builder.build_message(message) for message in messages],
        has_more=len(candidates) > query.limit,
    )
