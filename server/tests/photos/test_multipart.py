from pathlib import Path

import pytest
from httpx2 import Response

from sectormark.photos.multipart import MAX_PART_COUNT, FilePartParser
from sectormark.settings import Settings
from tests.support.api import Member, get_error
from tests.support.records import create_form, create_jpeg, create_photo_reference

JPEG = create_jpeg()
CONTENT_TYPE = "multipart/form-data; boundary=separator"
CLOSING_BOUNDARY = b"--separator--\r\n"


def encode_part(name: str, content: bytes) -> bytes:
    header = f'--separator\r\nContent-Disposition: form-data; name="{name}"; filename="a.jpg"'
    return header.encode() + b"\r\n\r\n" + content + b"\r\n"


FILE_PART = encode_part("file", JPEG)
OTHER_PART = encode_part("caption", b"North stair")
INVALID_BODIES = {
    "empty": b"",
    "no boundary": JPEG,
    "no file part": OTHER_PART + CLOSING_BOUNDARY,
    "truncated file": FILE_PART[:-100],
    "two files": FILE_PART * 2 + CLOSING_BOUNDARY,
    "too many parts": OTHER_PART * MAX_PART_COUNT + FILE_PART + CLOSING_BOUNDARY,
    "oversized header": encode_part("x" * 100_000, b"") + FILE_PART + CLOSING_BOUNDARY,
}


def upload_body(member: Member, body: bytes, content_type: str = CONTENT_TYPE) -> Response:
    photo = create_photo_reference()
    member.store_records(create_form(photos=[photo]))
    headers = {"Content-Type": content_type}
    return member.send_request("PUT", f"/photos/{photo['id']}", content=body, headers=headers)


@pytest.mark.parametrize("chunk_size", [1, 7, 1_000_000])
def test_extracts_only_the_file_from_chunks_of_any_size(chunk_size: int) -> None:
    content = b"\r\n--separat\r\n" + JPEG
    body = OTHER_PART + encode_part("file", content) + OTHER_PART + CLOSING_BOUNDARY
    parser = FilePartParser(b"separator")

    chunks = [
        parser.parse_chunk(body[start : start + chunk_size])
        for start in range(0, len(body), chunk_size)
    ]

    assert b"".join(chunks) == content


@pytest.mark.parametrize("body_name", INVALID_BODIES)
def test_refuses_an_invalid_body_and_leaves_no_file(
    member: Member,
    settings: Settings,
    tmp_path: Path,
    monkeypatch: pytest.MonkeyPatch,
    body_name: str,
) -> None:
    monkeypatch.setattr(settings, "media_directory", tmp_path)

    assert get_error(upload_body(member, INVALID_BODIES[body_name])) == (422, "invalid_request")
    assert not any(path.is_file() for path in tmp_path.rglob("*"))


@pytest.mark.parametrize("content_type", ["image/jpeg", "multipart/form-data"])
def test_refuses_a_content_type_without_a_boundary(member: Member, content_type: str) -> None:
    response = upload_body(member, FILE_PART + CLOSING_BOUNDARY, content_type)

    assert get_error(response) == (422, "invalid_request")
