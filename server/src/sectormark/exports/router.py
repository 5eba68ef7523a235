import re
from collections.abc import AsyncIterator
from typing import Annotated, Any
from urllib.parse import quote
from uuid import UUID

from fastapi import APIRouter, Depends, Query
from fastapi.responses import StreamingResponse

from sectormark.database import DatabaseSession, SessionFactory, get_session_factory
from sectormark.exports.archive import stream_archive
from sectormark.exports.csv_format import CsvFormat, Delimiter, Language
from sectormark.exports.form_csv import get_form_table, stream_form_csv
from sectormark.exports.geojson import stream_geojson
from sectormark.exports.marking_csv import MARKING_TABLE
from sectormark.exports.message_csv import MESSAGE_TABLE
from sectormark.exports.record_csv import stream_record_csv
from sectormark.exports.source import ExportSource
from sectormark.photos.storage import MediaStorage
from sectormark.teams.access import TEAM_PREFIX, MemberAccess, check_admin
from sectormark.teams.service import get_incident

CSV_MEDIA_TYPE = "text/csv"
GEOJSON_MEDIA_TYPE = "application/geo+json"
ZIP_MEDIA_TYPE = "application/zip"

router = APIRouter(
    prefix=f"{TEAM_PREFIX}/exports", tags=["exports"], default_response_class=StreamingResponse
)


async def create_export_source(
    access: MemberAccess,
    session: DatabaseSession,
    session_factory: Annotated[SessionFactory, Depends(get_session_factory)],
    incident_id: Annotated[
        UUID | None, Query(alias="incidentId", description="The current incident by default.")
    ] = None,
    includes_sensitive: Annotated[
        bool, Query(alias="includeSensitive", description="For admins only.")
    ] = False,
) -> ExportSource:
    if includes_sensitive:
        check_admin(access)
    incident_id = incident_id or access.current_incident_id
    incident = await get_incident(session, access.team_id, incident_id)
    return ExportSource(session_factory, incident, includes_sensitive)


async def create_csv_format(
    language: Language = "en",
    delimiter: Annotated[
        Delimiter, Query(description="`semicolon` also writes decimal commas.")
    ] = "comma",
) -> CsvFormat:
    return CsvFormat(language, delimiter)


Source = Annotated[ExportSource, Depends(create_export_source)]
RequestedCsvFormat = Annotated[CsvFormat, Depends(create_csv_format)]


def describe_download(media_type: str) -> dict[int | str, dict[str, Any]]:
    return {200: {"content": {media_type: {}}}}


def create_download(
    source: ExportSource, chunks: AsyncIterator[bytes], name_suffix: str, media_type: str
) -> StreamingResponse:
    """Name the file after the incident, and say in the name if it is from an exercise."""
    words = re.findall(r"\w+", source.incident.name)
    if source.incident.is_exercise:
        words.insert(0, "EXERCISE")
    file_name = "-".join([*words, name_suffix])
    disposition = f"attachment; filename=\"{name_suffix}\"; filename*=UTF-8''{quote(file_name)}"
    return StreamingResponse(
        chunks, media_type=media_type, headers={"Content-Disposition": disposition}
    )


@router.get("/csv", responses=describe_download(CSV_MEDIA_TYPE))
async def export_csv(
    source: Source,
    csv_format: RequestedCsvFormat,
    template_id: Annotated[str, Query(alias="templateId")],
    section: Annotated[
        str | None, Query(description="A repeating section's key, for one line for each row.")
    ] = None,
) -> StreamingResponse:
    table = get_form_table(template_id, section)
    chunks = stream_form_csv(source, table, csv_format)
    return create_download(source, chunks, f"{table.name}.csv", CSV_MEDIA_TYPE)


@router.get("/markings", responses=describe_download(CSV_MEDIA_TYPE))
async def export_markings(source: Source, csv_format: RequestedCsvFormat) -> StreamingResponse:
    chunks = stream_record_csv(source, MARKING_TABLE, csv_format)
    return create_download(source, chunks, MARKING_TABLE.file_name, CSV_MEDIA_TYPE)


@router.get("/messages", responses=describe_download(CSV_MEDIA_TYPE))
async def export_messages(source: Source, csv_format: RequestedCsvFormat) -> StreamingResponse:
    chunks = stream_record_csv(source, MESSAGE_TABLE, csv_format)
    return create_download(source, chunks, MESSAGE_TABLE.file_name, CSV_MEDIA_TYPE)


@router.get("/geojson", responses=describe_download(GEOJSON_MEDIA_TYPE))
async def export_geojson(source: Source) -> StreamingResponse:
    return create_download(source, stream_geojson(source), "records.geojson", GEOJSON_MEDIA_TYPE)


@router.get("/zip", responses=describe_download(ZIP_MEDIA_TYPE))
async def export_zip(
    source: Source, csv_format: RequestedCsvFormat, storage: MediaStorage
) -> StreamingResponse:
    chunks = stream_archive(source, storage, csv_format)
    return create_download(source, chunks, "records.zip", ZIP_MEDIA_TYPE)
