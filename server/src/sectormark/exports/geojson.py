"""An incident's forms, waypoints and tracks as one GeoJSON FeatureCollection (RFC 7946)."""

from collections.abc import AsyncIterator, Mapping
from itertools import groupby
from operator import itemgetter
from typing import Any

from pydantic_core import to_json
from sqlalchemy import Row

from sectormark.exports.source import ExportSource
from sectormark.records.models import Form, Track, Waypoint
from sectormark.records.payloads import TrackPoint
from sectormark.records.schemas import RecordType
from sectormark.schemas import format_instant

Feature = dict[str, Any]
Geometry = dict[str, Any] | None


def build_point(lat: float | None, lon: float | None) -> Geometry:
    """A record without a position has no geometry, so that nothing lands at 0,0."""
    return None if lat is None or lon is None else {"type": "Point", "coordinates": [lon, lat]}


def build_track_geometry(points: list[TrackPoint]) -> Geometry:
    """One line for each segment, so that a gap in the recording is not drawn as searched."""
    segments = [
        [[point["lon"], point["lat"]] for point in segment]
        for _, segment in groupby(points, itemgetter("segmentIndex"))
    ]
    # A line needs two positions, so a lone fix is repeated.
    lines = [positions * 2 if len(positions) == 1 else positions for positions in segments]
    return {"type": "MultiLineString", "coordinates": lines} if lines else None


def build_feature(
    record_type: RecordType,
    row: Row[*tuple[Any, ...]],
    geometry: Geometry,
    properties: Mapping[str, Any],
) -> Feature:
    """Properties are flat, because GIS tools turn only top-level keys into columns."""
    return {
        "type": "Feature",
        "id": row.id,
        "geometry": geometry,
        "properties": {
            **properties,
            "recordId": row.id,
            "recordType": record_type,
            "recordStatus": row.status,
            "recordFlags": row.flags,
            "uploadedBy": row.author_name,
            "receivedAt": row.received_at_text,
        },
    }


async def read_form_features(source: ExportSource) -> AsyncIterator[list[Feature]]:
    columns = [Form.template_id, Form.template_version, Form.lat, Form.lon, source.form_answers]
    async for page in source.read_pages(Form, columns):
        yield [
            build_feature(
                RecordType.FORM,
                form,
                build_point(form.lat, form.lon),
                {
                    **form.answers,
                    "templateId": form.template_id,
                    "templateVersion": form.template_version,
                },
            )
            for form in page
        ]


async def read_waypoint_features(source: ExportSource) -> AsyncIterator[list[Feature]]:
    columns = [
        Waypoint.icon_id,
        Waypoint.name,
        Waypoint.note,
        Waypoint.lat,
        Waypoint.lon,
        Waypoint.accuracy_m,
        Waypoint.created_at,
    ]
    async for page in source.read_pages(Waypoint, columns):
        yield [
            build_feature(
                RecordType.WAYPOINT,
                waypoint,
                build_point(waypoint.lat, waypoint.lon),
                {
                    "name": waypoint.name,
                    "note": waypoint.note,
                    "iconId": waypoint.icon_id,
                    "accuracyM": waypoint.accuracy_m,
                    "createdAt": format_instant(waypoint.created_at),
                },
            )
            for waypoint in page
        ]


async def read_track_features(source: ExportSource) -> AsyncIterator[list[Feature]]:
    columns = [Track.name, Track.started_at, Track.ended_at, Track.distance_m, Track.points]
    # One at a time, since a track can have 50,000 points.
    async for [track] in source.read_pages(Track, columns, page_size=1):
        properties = {
            "name": track.name,
            "startedAt": format_instant(track.started_at),
            "endedAt": format_instant(track.ended_at),
            "distanceM": track.distance_m,
        }
        geometry = build_track_geometry(track.points)
        yield [build_feature(RecordType.TRACK, track, geometry, properties)]


async def stream_geojson(source: ExportSource) -> AsyncIterator[bytes]:
    yield b'{"type":"FeatureCollection","features":['
    separator = b"\n"
    for read_features in (read_form_features, read_waypoint_features, read_track_features):
        async for features in read_features(source):
            yield separator + b",\n".join(map(to_json, features))
            separator = b",\n"
    yield b"\n]}\n"
