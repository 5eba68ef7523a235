import io
from zipfile import ZipFile

import pytest

from tests.support.api import Json, Member, Team, get_error
from tests.support.records import (
    VICTIM_NAME,
    create_annotation,
    create_extrication,
    create_form,
    create_jpeg,
    create_photo_reference,
    create_track,
    create_track_points,
    create_waypoint,
)


def export_feature(member: Member, *mutations: Json) -> Json:
    member.store_records(*mutations)
    features: list[Json] = member.get_json("/exports/geojson")["features"]
    [feature] = features
    return feature


def download_archive(member: Member) -> ZipFile:
    return ZipFile(io.BytesIO(member.send_request("GET", "/exports/zip").content))


def test_exports_an_empty_incident_as_an_empty_collection(member: Member) -> None:
    assert member.get_json("/exports/geojson") == {"type": "FeatureCollection", "features": []}


def test_exports_every_type_with_a_geometry(member: Member) -> None:
    member.store_records(create_track(), create_waypoint(), create_form())

    features = member.get_json("/exports/geojson")["features"]

    record_types = [feature["properties"]["recordType"] for feature in features]
    assert record_types == ["form", "waypoint", "track"]


def test_writes_longitude_before_latitude(member: Member) -> None:
    feature = export_feature(member, create_waypoint(lat=-33.857, lon=151.215))

    assert feature["geometry"] == {"type": "Point", "coordinates": [151.215, -33.857]}


def test_gives_a_form_without_a_position_no_geometry(member: Member) -> None:
    assert export_feature(member, create_form(lat=None, lon=None))["geometry"] is None


def test_writes_answers_as_properties(member: Member) -> None:
    assert export_feature(member, create_form())["properties"]["confirmedLiveCount"] == 2


def test_marks_a_resolved_waypoint(member: Member) -> None:
    waypoint = create_waypoint()

    feature = export_feature(member, waypoint, create_annotation(waypoint, "resolved"))

    assert feature["properties"]["recordStatus"] == "resolved"


def test_does_not_join_the_segments_of_a_track(member: Member) -> None:
    points = create_track_points(4)
    points[3]["segmentIndex"] = 1

    lines = export_feature(member, create_track(points=points))["geometry"]["coordinates"]

    assert [len(line) for line in lines] == [3, 2]


def test_archives_every_table_and_the_photos_that_have_arrived(member: Member) -> None:
    photo = create_photo_reference()
    form = create_form(photos=[create_photo_reference(), photo])
    member.store_records(form)
    member.upload_photo(photo["id"], create_jpeg())

    archive = download_archive(member)

    photo_name = f"photos/form-{form['recordId']}/2.jpg"
    assert archive.namelist() == [
        "forms/sector-assessment.csv",
        "forms/sector-assessment-worksites.csv",
        "forms/structure-triage.csv",
        "forms/victim-extrication.csv",
        "forms/worksite-report.csv",
        "markings.csv",
        "chat.csv",
        "records.geojson",
        photo_name,
    ]
    assert archive.read(photo_name) == create_jpeg()


def test_leaves_sensitive_answers_out_of_every_archived_file(team: Team) -> None:
    form = create_extrication()
    team.admin.store_records(form)

    archive = download_archive(team.admin)

    text = b"".join(map(archive.read, archive.namelist())).decode()
    assert (form["recordId"] in text, VICTIM_NAME in text) == (True, False)


@pytest.mark.parametrize("export_format", ["csv", "geojson", "zip"])
def test_refuses_a_member_who_asks_for_sensitive_answers(
    member: Member, export_format: str
) -> None:
    path = f"/exports/{export_format}?templateId=victim-extrication&includeSensitive=true"

    assert get_error(member.send_request("GET", path)) == (403, "admin_required")
