"""The request and response of the mutations route."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, SkipValidation
from typing_extensions import TypeAliasType

from sectormark.errors import ErrorBody
from sectormark.records import payloads
from sectormark.records.schemas import RecordType
from sectormark.schemas import MAX_INT32, ApiModel

MAX_MUTATION_COUNT = 500


class MutationTarget(ApiModel):
    record_id: UUID
    revision: Annotated[int, Field(ge=0, le=MAX_INT32, strict=True)]


class Upsert(MutationTarget):
    operation: Literal["upsert"]


class FormUpsert(Upsert):
    record_type: Literal["form"]
    payload: payloads.FormPayload


class WaypointUpsert(Upsert):
    record_type: Literal["waypoint"]
    payload: payloads.WaypointPayload


class TrackUpsert(Upsert):
    record_type: Literal["track"]
    payload: payloads.TrackPayload


class MarkingUpsert(Upsert):
    record_type: Literal["marking"]
    payload: payloads.MarkingPayload


class MessageUpsert(Upsert):
    record_type: Literal["message"]
    payload: payloads.MessagePayload


class AnnotationUpsert(Upsert):
    record_type: Literal["annotation"]
    payload: payloads.AnnotationPayload


class DeleteMutation(MutationTarget):
    """Deletes the record at whatever revision the server holds."""

    operation: Literal["delete"]
    record_type: RecordType
    payload: None = None


UpsertMutation = TypeAliasType(
    "UpsertMutation",
    Annotated[
        FormUpsert
        | WaypointUpsert
        | TrackUpsert
        | MarkingUpsert
        | MessageUpsert
        | AnnotationUpsert,
        Field(discriminator="record_type"),
    ],
)
Mutation = TypeAliasType("Mutation", UpsertMutation | DeleteMutation)


class MutationBatch(ApiModel):
    """Each mutation is validated on its own, so an invalid one does not fail the request."""

    mutations: Annotated[list[SkipValidation[Mutation]], Field(max_length=MAX_MUTATION_COUNT)]


class MutationResult(ApiModel):
    """`recordId` and `revision` are null only when the mutation's own were unreadable."""

    record_id: UUID | None
    revision: int | None
    status: Literal["accepted", "rejected"]
    error: ErrorBody | None


class MutationResults(ApiModel):
    results: list[MutationResult]
