"""Text search over a team's messages and the names of their authors."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from sectormark.browse.statements import match_search
from sectormark.records.models import Message
from sectormark.text import fold_text
from sectormark.users.models import User


async def load_folded_author_names(session: AsyncSession, team_id: UUID) -> dict[UUID, str]:
    """A user can change their name, so `Message.search_text` does not hold it."""
    author_ids = select(Message.author_id).where(Message.team_id == team_id)
    authors = await session.execute(
        select(User.id, User.display_name).where(User.id.in_(author_ids))
    )
    return {author_id: fold_text(name or "") for author_id, name in authors}


async def build_search_condition(
    session: AsyncSession, team_id: UUID, search: str
) -> ColumnElement[bool]:
    """Every word of `search` must occur in the message's text or in its author's name."""
    names_by_id = await load_folded_author_names(session, team_id)

    def match_word(word: str) -> ColumnElement[bool]:
        author_ids = [author_id for author_id, name in names_by_id.items() if word in name]
        return or_(match_search(Message, word), Message.author_id.in_(author_ids))

    return and_(true(), *map(match_word, fold_text(search).split()))
