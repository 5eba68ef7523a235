"""The rows that each list selects, and the columns that it can be sorted by."""

from typing import TypeVar

from sqlalchemy import (
    ColumnElement,
    Select,
    SQLColumnExpression,
    and_,
    exists,
    literal_column,
    or_,
    select,
    true,
    union_all,
)

from sectormark.browse import schemas
from sectormark.browse.paging import RowT, SortColumn
from sectormark.photos.models import Photo
from sectormark.records.models import Form, Marking, SearchableRecord, StoredRecord, Track, Waypoint
from sectormark.teams.access import TeamAccess, check_admin
from sectormark.text import fold_text

RecordT = TypeVar("RecordT", bound=StoredRecord)

FORM_SORT_COLUMNS: dict[str, SortColumn] = {
    "receivedAt": Form.received_at,
    "worksiteId": Form.worksite_sort_key,
}
WAYPOINT_SORT_COLUMNS: dict[str, SortColumn] = {
    "receivedAt": Waypoint.received_at,
    "name": Waypoint.name,
}
TRACK_SORT_COLUMNS: dict[str, SortColumn] = {
    "receivedAt": Track.received_at,
    "name": Track.name,
    "startedAt": Track.started_at,
    "distanceM": Track.distance_m,
}


def match_words(
    folded_text: SQLColumnExpression[str | None],
    is_indexed: SQLColumnExpression[bool],
    search: str,
) -> ColumnElement[bool]:
    words = fold_text(search).split()
    if not words:
        return true()
    has_words = and_(*(folded_text.contains(word, autoescape=True) for word in words))
    # Each half names the condition of one partial index, so that the planner can combine the two.
    return or_(and_(is_indexed, has_words), and_(~is_indexed, has_words))


def match_search(model: type[SearchableRecord], search: str) -> ColumnElement[bool]:
    return match_words(model.search_text, model.is_search_indexed, search)


def select_in_incident(
    model: type[RowT], access: TeamAccess, query: schemas.ListQuery
) -> Select[RowT]:
    statement = select(model).where(
        model.team_id == access.team_id,
        model.incident_id == (query.incident_id or access.current_incident_id),
    )
    return statement.where(model.author_id == query.author_id) if query.author_id else statement


def select_records(
    model: type[RecordT], access: TeamAccess, query: schemas.RecordListQuery
) -> Select[RecordT]:
    statement = select_in_incident(model, access, query)
    # A literal, since the planner cannot match a parameter with the partial index.
    return statement.where(model.flags != literal_column("'{}'")) if query.is_flagged else statement


def select_forms(access: TeamAccess, query: schemas.FormListQuery) -> Select[Form]:
    statement = select_records(Form, access, query)
    if query.template_id:
        statement = statement.where(Form.template_id == query.template_id)
    if query.triage_category:
        statement = statement.where(
            Form.shared_values["triageCategory"].astext == query.triage_category
        )
    if query.search_sensitive:
        # Even without the answer itself, a match reveals that a form holds a name.
        check_admin(access)
        is_restricted_match = match_words(
            Form.restricted_search_text, Form.is_search_indexed, query.search
        )
        return statement.where(or_(match_search(Form, query.search), is_restricted_match))
    return statement.where(match_search(Form, query.search))


def select_waypoints(access: TeamAccess, query: schemas.WaypointListQuery) -> Select[Waypoint]:
    statement = select_records(Waypoint, access, query)
    if query.icon_id:
        statement = statement.where(Waypoint.icon_id == query.icon_id)
    return statement.where(match_search(Waypoint, query.search))


def select_tracks(access: TeamAccess, query: schemas.TrackListQuery) -> Select[Track]:
    return select_records(Track, access, query).where(match_search(Track, query.search))


def select_markings(access: TeamAccess, query: schemas.MarkingListQuery) -> Select[Marking]:
    statement = select_records(Marking, access, query)
    if query.kind:
        statement = statement.where(Marking.content["kind"].astext == query.kind)
    return statement.where(match_search(Marking, query.search))


def select_photos(access: TeamAccess, query: schemas.PhotoListQuery) -> Select[Photo]:
    statement = select_in_incident(Photo, access, query)
    if query.owner_type:
        statement = statement.where(Photo.owner_type == query.owner_type)
    if query.is_pending:
        statement = statement.where(Photo.file_id.is_(None))
    if not query.search:
        return statement
    # With the conditions outside the union, the planner can start from either photos or owners.
    owners = union_all(
        *(
            select(model.id, model.team_id, model.search_text, model.is_search_indexed)
            for model in (Form, Waypoint)
        )
    ).subquery()
    return statement.where(
        exists().where(
            owners.c.id == Photo.owner_id,
            owners.c.team_id == access.team_id,
            match_words(owners.c.search_text, owners.c.is_search_indexed, query.search),
        )
    )
