"""Turns stored rows into list items and details, with a fixed number of queries for a page."""

from collections import defaultdict
from collections.abc import Sequence
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from sectormark.browse.paging import SortColumn, load_page
from sectormark.browse.schemas import FormDetail, ListQuery, PhotoItem, PhotoListQuery, PhotoPage
from sectormark.browse.statements import RecordT, select_photos
from sectormark.bulk import match_ids
from sectormark.errors import ApiError, ErrorCode
from sectormark.photos.models import Photo
from sectormark.records.feed import build_payload
from sectormark.records.models import Annotation, Form, Marking, StoredRecord, Waypoint
from sectormark.records.reading import RecordBuilder, build_photo_record, load_record_builder
from sectormark.records.schemas import AnnotationRecord
from sectormark.schemas import ApiModel
from sectormark.teams.access import TeamAccess

SchemaT = TypeVar("SchemaT", bound=ApiModel)
ItemFields = dict[str, Any]


def build_shared_record(builder: RecordBuilder, row: StoredRecord, access: TeamAccess) -> ApiModel:
    """Return the content of `row` without sensitive answers, whoever asks."""
    if isinstance(row, Form):
        return builder.build_form(row, includes_sensitive=False)
    return build_payload(builder, row, access.user_id)


async def load_item_fields(
    session: AsyncSession, access: TeamAccess, rows: Sequence[StoredRecord]
) -> list[ItemFields]:
    """Return the fields of a `RecordItem` and its `record` for each of `rows`."""
    annotation_rows = await session.scalars(
        select(Annotation)
        .where(
            Annotation.team_id == access.team_id,
            match_ids(Annotation.target_record_id, [row.id for row in rows]),
        )
        .order_by(Annotation.received_at, Annotation.created_at)
    )
    annotations = annotation_rows.all()
    builder = await load_record_builder(session, access.team_id, [*rows, *annotations])
    annotations_by_target: dict[UUID, list[AnnotationRecord]] = defaultdict(list)
    for annotation in annotations:
        annotations_by_target[annotation.target_record_id].append(
            builder.build_annotation(annotation)
        )
    return [
        {
            **vars(row),
            "annotations": annotations_by_target[row.id],
            "record": build_shared_record(builder, row, access),
        }
        for row in rows
    ]


async def list_records(
    session: AsyncSession,
    access: TeamAccess,
    page_schema: type[SchemaT],
    statement: Select[RecordT],
    sort_column: SortColumn,
    query: ListQuery,
) -> SchemaT:
    page = await load_page(session, statement, sort_column, query)
    items = await load_item_fields(session, access, page.rows)
    return page_schema.model_validate({**vars(page), "items": items})


async def get_row(
    session: AsyncSession, access: TeamAccess, model: type[RecordT], record_id: UUID
) -> RecordT:
    row = await session.get(model, {"id": record_id, "team_id": access.team_id})
    if row is None:
        raise ApiError(ErrorCode.RECORD_NOT_FOUND, "The team has no such record with this id.")
    return row


async def get_record_item(
    session: AsyncSession,
    access: TeamAccess,
    item_schema: type[SchemaT],
    model: type[StoredRecord],
    record_id: UUID,
) -> SchemaT:
    row = await get_row(session, access, model, record_id)
    [fields] = await load_item_fields(session, access, [row])
    return item_schema.model_validate(fields)


async def get_form_detail(session: AsyncSession, access: TeamAccess, form_id: UUID) -> FormDetail:
    form = await get_row(session, access, Form, form_id)
    markings = await session.scalars(
        select(Marking)
        .where(Marking.team_id == access.team_id, Marking.form_id == form_id)
        .order_by(Marking.received_at, Marking.id)
    )
    form_fields, *marking_fields = await load_item_fields(session, access, [form, *markings])
    detail = FormDetail.model_validate(
        {
            **form_fields,
            "markings": marking_fields,
            "has_withheld_answers": form.restricted_values is not None and not access.is_admin,
        }
    )
    if access.is_admin and form.restricted_values:
        detail.record.values = form.restricted_values
    return detail


async def list_photos(
    session: AsyncSession, access: TeamAccess, query: PhotoListQuery
) -> PhotoPage:
    page = await load_page(session, select_photos(access, query), Photo.taken_at, query)
    owner_ids = {photo.owner_id for photo in page.rows}
    forms = await load_rows(session, access, Form, owner_ids)
    waypoints = await load_rows(session, access, Waypoint, owner_ids)
    builder = await load_record_builder(session, access.team_id, [*forms, *waypoints])
    forms_by_id = {form.id: builder.build_form(form, includes_sensitive=False) for form in forms}
    waypoints_by_id = {waypoint.id: builder.build_waypoint(waypoint) for waypoint in waypoints}
    items = [
        PhotoItem(
            **dict(build_photo_record(photo)),
            owner_id=photo.owner_id,
            form=forms_by_id.get(photo.owner_id),
            waypoint=waypoints_by_id.get(photo.owner_id),
        )
        for photo in page.rows
        # An owner can be deleted between the two queries.
        if photo.owner_id in forms_by_id or photo.owner_id in waypoints_by_id
    ]
    return PhotoPage(
        items=items, previous_cursor=page.previous_cursor, next_cursor=page.next_cursor
    )


async def load_rows(
    session: AsyncSession, access: TeamAccess, model: type[RecordT], record_ids: set[UUID]
) -> Sequence[RecordT]:
    rows = await session.scalars(
        select(model).where(model.team_id == access.team_id, match_ids(model.id, record_ids))
    )
    return rows.all()
