"""The rows that each list selects, and the columns that it can be sorted by."""

from typing import TypeVar

from sqlalchemy import ColumnElement, Select, and_, exists, func, literal_column, or_, select, true
from sqlalchemy.orm import InstrumentedAttribute

from sectormark.browse import schemas
from sectormark.browse.paging import RowT, SortColumn
from sectormark.photos.models import Photo
from sectormark.records.models import Form, Marking, StoredRecord, Track, Waypoint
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

# An icon's id spells its English name, which is all that an unnamed waypoint is known by.
WAYPOINT_SEARCH_TEXT = Waypoint.search_text + "\n" + Waypoint.icon_id


def match_words(
    folded_text: ColumnElement[str] | InstrumentedAttribute[str], search: str
) -> ColumnElement[bool]:
    words = fold_text(search).split()
    return and_(true(), *(folded_text.contains(word, autoescape=True) for word in words))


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
        complete_text = func.coalesce(Form.restricted_search_text, Form.search_text)
        return statement.where(match_words(complete_text, query.search))
    return statement.where(match_words(Form.search_text, query.search))


def select_waypoints(access: TeamAccess, query: schemas.WaypointListQuery) -> Select[Waypoint]:
    statement = select_records(Waypoint, access, query)
    if query.icon_id:
        statement = statement.where(Waypoint.icon_id == query.icon_id)
    return statement.where(match_words(WAYPOINT_SEARCH_TEXT, query.search))


def select_tracks(access: TeamAccess, query: schemas.TrackListQuery) -> Select[Track]:
    return select_records(Track, access, query).where(match_words(Track.search_text, query.search))


def select_markings(access: TeamAccess, query: schemas.MarkingListQuery) -> Select[Marking]:
    statement = select_records(Marking, access, query)
    if query.kind:
        statement = statement.where(Marking.content["kind"].astext == query.kind)
    return statement.where(match_words(Marking.search_text, query.search))


def select_photos(access: TeamAccess, query: schemas.PhotoListQuery) -> Select[Photo]:
    statement = select_in_incident(Photo, access, query)
    if query.owner_type:
        statement = statement.where(Photo.owner_type == query.owner_type)
    if query.is_pending:
        statement = statement.where(Photo.file_id.is_(None))
    if not query.search:
        return statement
    owner_matches = (
        exists().where(
            model.id == Photo.owner_id,
            model.team_id == access.team_id,
            match_words(search_text, query.search),
        )
        for model, search_text in ((Form, Form.search_text), (Waypoint, WAYPOINT_SEARCH_TEXT))
    )
    return statement.where(or_(*owner_matches))
