"""Validates one mutation of a batch, without the database."""

import hashlib
from collections.abc import Iterable
from dataclasses import dataclass, field
from typing import Any, Literal
from uuid import UUID

import orjson
from pydantic import TypeAdapter, ValidationError

from sectormark.errors import ErrorBody, ErrorCode, describe_validation_errors
from sectormark.photos.schemas import PhotoReference
from sectormark.records import payloads
from sectormark.records.content import Payload, build_content_columns
from sectormark.records.mutation_schemas import MutationResult, MutationTarget
from sectormark.records.schemas import RecordType

PAYLOAD_ADAPTERS: dict[RecordType, TypeAdapter[Any]] = {
    RecordType.FORM: TypeAdapter(payloads.FormPayload),
    RecordType.WAYPOINT: TypeAdapter(payloads.WaypointPayload),
    RecordType.TRACK: TypeAdapter(payloads.TrackPayload),
    RecordType.MARKING: TypeAdapter(payloads.MarkingPayload),
    RecordType.MESSAGE: TypeAdapter(payloads.MessagePayload),
    RecordType.ANNOTATION: TypeAdapter(payloads.AnnotationPayload),
}


class MutationEnvelope(MutationTarget):
    record_type: RecordType
    operation: Literal["upsert", "delete"]
    payload: Any = None


@dataclass(slots=True)
class Content:
    """A valid payload, ready to store."""

    payload: Payload
    columns: dict[str, Any]
    content_hash: bytes
    byte_count: int
    photos: list[PhotoReference] = field(default_factory=list)


@dataclass(slots=True)
class ParsedMutation:
    record_type: RecordType
    record_id: UUID
    revision: int
    # None for a delete. An error is held back, because validation is the last check to report.
    content: Content | ErrorBody | None


def parse_mutation(raw_mutation: object) -> ParsedMutation | MutationResult:
    """Return the rejection at once if the mutation does not even name its record and type."""
    try:
        envelope = MutationEnvelope.model_validate(raw_mutation)
    except ValidationError as error:
        return reject_unreadable_mutation(raw_mutation, error)
    is_delete = envelope.operation == "delete"
    content = None if is_delete else parse_content(envelope.record_type, envelope.payload)
    return ParsedMutation(envelope.record_type, envelope.record_id, envelope.revision, content)


def parse_content(record_type: RecordType, raw_payload: object) -> Content | ErrorBody:
    try:
        payload: Payload = PAYLOAD_ADAPTERS[record_type].validate_python(raw_payload)
    except ValidationError as error:
        return create_error_body(ErrorCode.INVALID_PAYLOAD, error)

    # Sorted, since the client decides the order of the answers. `vars` gives a model's fields.
    canonical_json = orjson.dumps(payload, default=vars, option=orjson.OPT_SORT_KEYS)
    content = Content(
        payload=payload,
        columns=build_content_columns(payload),
        content_hash=hashlib.sha256(canonical_json).digest(),
        byte_count=len(canonical_json),
    )
    if isinstance(payload, payloads.FormPayload | payloads.WaypointPayload):
        content.photos = payload.photos
    elif isinstance(payload, payloads.TrackPayload):
        content.byte_count = len(payload.model_dump_json(exclude={"points"}))
    return content


def list_contents(mutations: Iterable[ParsedMutation]) -> list[Content]:
    return [mutation.content for mutation in mutations if isinstance(mutation.content, Content)]


def list_photo_ids(mutations: Iterable[ParsedMutation]) -> list[UUID]:
    return [photo.id for content in list_contents(mutations) for photo in content.photos]


def create_error_body(code: ErrorCode, error: ValidationError) -> ErrorBody:
    errors = error.errors(include_url=False, include_input=False)
    return ErrorBody(code=code, detail=describe_validation_errors(errors))


def reject_unreadable_mutation(raw_mutation: object, error: ValidationError) -> MutationResult:
    try:
        target = MutationTarget.model_validate(raw_mutation)
    except ValidationError:
        target = None
    return MutationResult(
        record_id=target.record_id if target else None,
        revision=target.revision if target else None,
        status="rejected",
        error=create_error_body(ErrorCode.INVALID_MUTATION, error),
    )
