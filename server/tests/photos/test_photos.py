import errno
import io
import os
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path
from uuid import uuid4

import pytest
from PIL import ExifTags, Image

from sectormark.settings import Settings
from tests.support.api import Json, Member, Team, get_error
from tests.support.records import (
    create_delete,
    create_form,
    create_jpeg,
    create_photo_reference,
    create_waypoint,
    revise_record,
)

JPEG = create_jpeg()


@pytest.fixture(autouse=True)
def media_directory(settings: Settings, tmp_path: Path, monkeypatch: pytest.MonkeyPatch) -> Path:
    monkeypatch.setattr(settings, "media_directory", tmp_path)
    return tmp_path


@pytest.fixture
def form(member: Member) -> Json:
    form = create_form(photos=[create_photo_reference(), create_photo_reference()])
    member.store_records(form)
    return form


@pytest.fixture
def photo_id(form: Json) -> str:
    return str(form["payload"]["photos"][0]["id"])


def count_files(directory: Path) -> int:
    return sum(path.is_file() for path in directory.rglob("*"))


def download_photo(member: Member, photo_id: str, size: str = "original") -> bytes:
    response = member.send_request("GET", f"/photos/{photo_id}", params={"size": size})
    return response.raise_for_status().content


def test_serves_a_teammate_the_uploaded_bytes(team: Team, member: Member, photo_id: str) -> None:
    member.upload_photo(photo_id, JPEG)

    assert download_photo(team.admin, photo_id) == JPEG


def test_emits_a_change_that_shows_which_photos_have_arrived(member: Member, photo_id: str) -> None:
    cursor = member.get_json("/changes")["nextCursor"]

    remote_path = member.upload_photo(photo_id, JPEG).json()["remotePath"]

    [change] = member.list_changes(cursor)
    assert [photo["remotePath"] for photo in change["payload"]["photos"]] == [remote_path, None]


def test_says_that_a_listed_photo_is_pending(member: Member, photo_id: str) -> None:
    assert get_error(member.send_request("GET", f"/photos/{photo_id}")) == (404, "photo_pending")


def test_refuses_a_photo_that_no_record_lists(member: Member) -> None:
    assert get_error(member.upload_photo(str(uuid4()), JPEG)) == (404, "photo_not_found")


def test_refuses_an_upload_by_anyone_but_the_author(team: Team, photo_id: str) -> None:
    assert get_error(team.admin.upload_photo(photo_id, JPEG)) == (403, "not_record_author")


def test_keeps_the_first_file_on_a_repeated_upload(member: Member, photo_id: str) -> None:
    member.upload_photo(photo_id, JPEG)

    assert member.upload_photo(photo_id, create_jpeg(color="red")).status_code == 200
    assert download_photo(member, photo_id) == JPEG


def test_keeps_one_copy_of_simultaneous_uploads(
    member: Member, photo_id: str, media_directory: Path
) -> None:
    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(member.upload_photo, [photo_id] * 6, [JPEG] * 6))

    assert {response.status_code for response in responses} == {200}
    assert count_files(media_directory) == 1


@pytest.mark.parametrize(
    "content",
    [b"", b"<html>Log in</html>", b"\x89PNG\r\n\x1a\n", JPEG[:100]],
    ids=["empty", "HTML", "PNG", "half a header"],
)
def test_refuses_content_that_is_not_a_jpeg(member: Member, photo_id: str, content: bytes) -> None:
    assert get_error(member.upload_photo(photo_id, content)) == (415, "invalid_photo")


def test_serves_an_upright_thumbnail(member: Member, photo_id: str) -> None:
    exif, sideways_jpeg = Image.Exif(), io.BytesIO()
    exif[ExifTags.Base.Orientation] = 6
    Image.new("RGB", (2048, 1536)).save(sideways_jpeg, "JPEG", exif=exif)
    member.upload_photo(photo_id, sideways_jpeg.getvalue())

    thumbnail = Image.open(io.BytesIO(download_photo(member, photo_id, "thumbnail")))

    assert thumbnail.size == (360, 480)


def test_serves_the_original_when_it_cannot_be_decoded(member: Member, photo_id: str) -> None:
    member.upload_photo(photo_id, JPEG[:2_000])

    assert download_photo(member, photo_id, "thumbnail") == JPEG[:2_000]


def test_keeps_an_uploaded_photo_through_a_correction(
    member: Member, form: Json, photo_id: str
) -> None:
    member.upload_photo(photo_id, JPEG)

    member.store_records(revise_record(form, photos=form["payload"]["photos"][::-1]))

    photos = member.read_record(form)["photos"]
    assert [photo["remotePath"] is not None for photo in photos] == [False, True]


def test_deletes_a_photo_that_a_correction_drops(
    member: Member, form: Json, photo_id: str, media_directory: Path
) -> None:
    member.upload_photo(photo_id, JPEG)

    member.store_records(revise_record(form, photos=[]))

    assert (member.read_record(form)["photos"], count_files(media_directory)) == ([], 0)


def test_deletes_photos_and_thumbnails_with_their_record(
    member: Member, form: Json, photo_id: str, media_directory: Path
) -> None:
    member.upload_photo(photo_id, JPEG)
    download_photo(member, photo_id, "thumbnail")

    member.store_records(create_delete(form))

    assert count_files(media_directory) == 0


def test_rejects_a_record_that_lists_the_photo_of_another(team: Team, form: Json) -> None:
    waypoint = create_waypoint(photos=form["payload"]["photos"])

    assert team.admin.get_outcomes(waypoint) == ["invalid_payload"]


def test_lets_a_new_record_take_the_photos_of_a_deleted_one(
    member: Member, form: Json, photo_id: str
) -> None:
    member.upload_photo(photo_id, JPEG)
    member.store_records(create_delete(form), create_form(photos=form["payload"]["photos"]))

    member.upload_photo(photo_id, JPEG)

    assert download_photo(member, photo_id) == JPEG


def test_reports_a_full_disk_and_leaves_no_partial_file(
    member: Member, photo_id: str, media_directory: Path, monkeypatch: pytest.MonkeyPatch
) -> None:
    def fail_with_full_disk(_: int) -> None:
        raise OSError(errno.ENOSPC, os.strerror(errno.ENOSPC))

    monkeypatch.setattr(os, "fsync", fail_with_full_disk)

    assert get_error(member.upload_photo(photo_id, JPEG)) == (507, "storage_full")
    assert count_files(media_directory) == 0
