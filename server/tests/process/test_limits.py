"""Each limit just under and just over, against a server whose memory is capped."""

import gzip
import io
import json
from collections.abc import Callable

import pytest
from httpx2 import Response
from PIL import Image

from tests.support import records
from tests.support.api import Json, Member, get_error

MEBIBYTE = 1024 * 1024


def post_body(member: Member, body: bytes, *, is_gzip: bool = False) -> Response:
    headers = {
        "Content-Type": "application/json",
        "Content-Encoding": "gzip" if is_gzip else "identity",
    }
    content = gzip.compress(body, compresslevel=1) if is_gzip else body
    return member.send_request("POST", "/mutations", content=content, headers=headers)


def encode_batch(*mutations: object) -> bytes:
    return json.dumps({"mutations": mutations}, separators=(",", ":")).encode()


def list_photo(member: Member) -> str:
    photo = records.create_photo_reference()
    member.store_records(records.create_form(photos=[photo]))
    return str(photo["id"])


SIZED_RECORDS: dict[str, tuple[int, Callable[[int], Json]]] = {
    "form answer": (4_000, lambda size: records.create_triage(hazardNotes="倒" * size)),
    "waypoint name": (60, lambda size: records.create_waypoint(name="🙂" * size)),
    "waypoint note": (500, lambda size: records.create_waypoint(note="x" * size)),
    "message": (1_000, lambda size: records.create_message("x" * size)),
    "marking hazards": (120, lambda size: records.create_marking(hazards="x" * size)),
    "photos of a record": (
        10,
        lambda size: records.create_form(
            photos=[records.create_photo_reference() for _ in range(size)]
        ),
    ),
    "track points": (
        50_000,
        lambda size: records.create_track(points=records.create_track_points(size)),
    ),
    "simplified line": (
        1_000,
        lambda size: records.create_track(simplifiedLine=[[[0, 0]], [[0, 0]] * (size - 1)]),
    ),
}


@pytest.mark.parametrize("limit_name", SIZED_RECORDS)
def test_accepts_a_record_at_a_limit_and_rejects_one_over(member: Member, limit_name: str) -> None:
    limit, create_record = SIZED_RECORDS[limit_name]

    outcomes = member.get_outcomes(create_record(limit), create_record(limit + 1))

    assert outcomes == ["accepted", "invalid_payload"]


@pytest.mark.parametrize("text", ["a\0b", "a\ud800b"], ids=["NUL", "unpaired surrogate"])
def test_rejects_text_that_postgres_cannot_store(member: Member, text: str) -> None:
    mutations = [
        records.create_triage(hazardNotes=text),
        records.create_triage(**{text: 1}),
        records.create_message(text),
    ]

    results = post_body(member, encode_batch(*mutations)).json()["results"]

    assert [result["error"]["code"] for result in results] == ["invalid_payload"] * 3


@pytest.mark.parametrize(
    "number", [float("nan"), float("inf"), 10**400], ids=["NaN", "infinity", "huge"]
)
def test_rejects_a_number_that_json_cannot_return(member: Member, number: float) -> None:
    mutations = [records.create_triage(floorCount=number), records.create_waypoint(lat=number)]

    results = post_body(member, encode_batch(*mutations)).json()["results"]

    assert [result["error"]["code"] for result in results] == ["invalid_payload"] * 2


def test_accepts_500_mutations(member: Member) -> None:
    assert member.get_outcomes(*(records.create_form() for _ in range(500))) == ["accepted"] * 500


def test_refuses_501_mutations(member: Member) -> None:
    response = post_body(member, encode_batch(*(records.create_form() for _ in range(501))))

    assert get_error(response) == (422, "invalid_request")


@pytest.mark.parametrize("is_gzip", [False, True])
def test_limits_a_body_to_16_mebibytes_after_decompression(member: Member, is_gzip: bool) -> None:
    body = encode_batch(records.create_form()).ljust(16 * MEBIBYTE)

    assert post_body(member, body, is_gzip=is_gzip).status_code == 200
    assert get_error(post_body(member, body + b" ", is_gzip=is_gzip)) == (413, "request_too_large")


def test_stores_a_full_body_of_track_points(member: Member) -> None:
    tracks = [records.create_track(points=records.create_track_points(48_000)) for _ in range(3)]
    body = encode_batch(*tracks)
    assert 14 * MEBIBYTE < len(body) <= 16 * MEBIBYTE

    results = post_body(member, body, is_gzip=True).json()["results"]

    assert [result["status"] for result in results] == ["accepted"] * 3


def test_refuses_a_gzip_body_larger_than_the_memory_cap(member: Member) -> None:
    compressed = io.BytesIO()
    with gzip.open(compressed, "wb", compresslevel=1) as file:
        for _ in range(600):
            file.write(bytes(MEBIBYTE))
    headers = {"Content-Type": "application/json", "Content-Encoding": "gzip"}

    response = member.send_request(
        "POST", "/mutations", content=compressed.getvalue(), headers=headers
    )

    assert get_error(response) == (413, "request_too_large")


def test_refuses_a_body_of_millions_of_empty_objects(member: Member) -> None:
    response = post_body(member, encode_batch([{}] * 5_000_000), is_gzip=True)

    assert get_error(response) == (413, "request_too_large")


def test_rejects_a_record_of_450_000_invalid_answers(member: Member) -> None:
    values: Json = {f"{index:x}": [{"a": {}}] for index in range(450_000)}

    assert member.get_outcomes(records.create_form(values=values)) == ["invalid_payload"]


def test_limits_other_bodies_to_64_kibibytes(member: Member) -> None:
    response = member.account.send_request("PATCH", "/users/me", json={"displayName": "x" * 65_536})

    assert get_error(response) == (413, "request_too_large")


@pytest.mark.parametrize("excess_byte_count", [1, MEBIBYTE])
def test_limits_a_photo_to_10_mebibytes(member: Member, excess_byte_count: int) -> None:
    photo_id = list_photo(member)
    jpeg = records.create_jpeg().ljust(10 * MEBIBYTE, b"\0")

    oversized_response = member.upload_photo(photo_id, jpeg + bytes(excess_byte_count))

    assert get_error(oversized_response) == (413, "photo_too_large")
    assert member.upload_photo(photo_id, jpeg).status_code == 200


def test_renders_the_thumbnail_of_a_progressive_photo_of_40_megapixels(member: Member) -> None:
    photo_id, jpeg = list_photo(member), io.BytesIO()
    Image.new("RGB", (8_000, 5_000)).save(jpeg, "JPEG", progressive=True)
    member.upload_photo(photo_id, jpeg.getvalue())

    thumbnail = member.send_request("GET", f"/photos/{photo_id}?size=thumbnail").content

    assert Image.open(io.BytesIO(thumbnail)).size == (480, 300)


@pytest.mark.parametrize(("width", "height"), [(8_001, 5_000), (65_535, 65_535)])
def test_refuses_a_photo_over_40_megapixels(member: Member, width: int, height: int) -> None:
    header_size = (768).to_bytes(2) + (1024).to_bytes(2)
    jpeg = records.create_jpeg().replace(header_size, height.to_bytes(2) + width.to_bytes(2), 1)

    assert get_error(member.upload_photo(list_photo(member), jpeg)) == (413, "photo_too_large")


def test_answers_a_large_upload_that_has_an_invalid_token(member: Member) -> None:
    photo_id = list_photo(member)
    member.account.access_token = "invalid"

    response = member.upload_photo(photo_id, records.create_jpeg().ljust(10 * MEBIBYTE, b"\0"))

    assert get_error(response) == (401, "not_authenticated")
