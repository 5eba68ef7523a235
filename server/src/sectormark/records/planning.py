"""Decides what each mutation of a batch does, in memory and in order.

The checks run in the order access, tombstone, revision, validation. A mutation sees the effect
of those before it, and only the last state of each record is written.
"""

from collections.abc import Iterable
from dataclasses import dataclass, field
from uuid import UUID

from sectormark.errors import ApiError, ErrorBody, ErrorCode
from sectormark.records.mutation_schemas import MutationResult
from sectormark.records.parsing import Content, ParsedMutation
from sectormark.records.payloads import AnnotationPayload, AnnotationStatus
from sectormark.records.schemas import RecordType
from sectormark.teams.access import TeamAccess, check_admin

STATUSES_BY_TARGET_TYPE = {
    RecordType.WAYPOINT: {AnnotationStatus.RESOLVED, AnnotationStatus.ACTIVE},
    RecordType.FORM: {AnnotationStatus.DUPLICATE, AnnotationStatus.VOID, AnnotationStatus.ACTIVE},
}


@dataclass(slots=True)
class RecordState:
    record_type: RecordType
    author_id: UUID | None
    incident_id: UUID
    revision: int
    is_deleted: bool
    content_hash: bytes | None


@dataclass
class BatchPlan:
    access: TeamAccess
    current_incident_id: UUID
    # Both start with what the database holds for the ids that the batch mentions.
    states: dict[UUID, RecordState]
    photo_owner_ids: dict[UUID, UUID]
    # The content to write for each changed record, or None to delete it.
    writes: dict[UUID, Content | None] = field(default_factory=dict)

    def apply_mutations(
        self, items: Iterable[ParsedMutation | MutationResult]
    ) -> list[MutationResult]:
        """An item that is already a result was rejected when it was parsed."""
        return [
            self.apply_mutation(item) if isinstance(item, ParsedMutation) else item
            for item in items
        ]

    def apply_mutation(self, mutation: ParsedMutation) -> MutationResult:
        error = None
        try:
            if mutation.content is None:
                self.apply_delete(mutation)
            else:
                self.apply_upsert(mutation, mutation.content)
        except ApiError as refusal:
            error = refusal.body
        return MutationResult(
            record_id=mutation.record_id,
            revision=mutation.revision,
            status="rejected" if error else "accepted",
            error=error,
        )

    def apply_delete(self, mutation: ParsedMutation) -> None:
        state = self.states.get(mutation.record_id)
        if state is None:
            # The create may still be on its way, and must not bring the record back.
            state = RecordState(mutation.record_type, None, self.current_incident_id, 0, True, None)
            self.states[mutation.record_id] = state
        else:
            if not self.access.is_admin:
                self.check_author(state)
            if state.is_deleted:
                return
            check_record_type(state, mutation)
        state.revision = max(state.revision, mutation.revision)
        state.is_deleted = True
        state.content_hash = None
        self.release_photos(mutation.record_id)
        self.writes[mutation.record_id] = None

    def apply_upsert(self, mutation: ParsedMutation, content: Content | ErrorBody) -> None:
        state = self.states.get(mutation.record_id)
        if state is not None:
            self.check_author(state)
            if state.is_deleted:
                raise ApiError(ErrorCode.RECORD_DELETED, "The record has been deleted.")
            check_record_type(state, mutation)
            if is_replay(state, mutation):
                return
        if isinstance(content, ErrorBody):
            raise ApiError(content.code, content.detail)

        incident_id = self.current_incident_id
        if isinstance(content.payload, AnnotationPayload):
            incident_id = self.check_annotation(content.payload)
        self.check_photos(mutation.record_id, content)

        if state is not None:
            incident_id = state.incident_id
            self.release_photos(mutation.record_id)
        self.photo_owner_ids.update((photo.id, mutation.record_id) for photo in content.photos)
        self.states[mutation.record_id] = RecordState(
            record_type=mutation.record_type,
            author_id=self.access.user_id,
            incident_id=incident_id,
            revision=mutation.revision,
            is_deleted=False,
            content_hash=content.content_hash,
        )
        self.writes[mutation.record_id] = content

    def check_author(self, state: RecordState) -> None:
        if state.author_id not in (None, self.access.user_id):
            raise ApiError(ErrorCode.NOT_RECORD_AUTHOR, "The record has another author.")

    def check_annotation(self, annotation: AnnotationPayload) -> UUID:
        """Return the incident of the annotation, which is that of its target.

        An unknown target is accepted: after a restore, its author may not have resent it yet.
        """
        target = self.states.get(annotation.target_record_id)
        if annotation.status in (AnnotationStatus.DUPLICATE, AnnotationStatus.VOID):
            check_admin(self.access)
        if target is None:
            return self.current_incident_id
        if target.record_type is RecordType.FORM:
            check_admin(self.access)
        if annotation.status not in STATUSES_BY_TARGET_TYPE.get(target.record_type, ()):
            raise ApiError(
                ErrorCode.INVALID_PAYLOAD,
                f"status {annotation.status} does not apply to a {target.record_type}.",
            )
        return target.incident_id

    def check_photos(self, record_id: UUID, content: Content) -> None:
        for index, photo in enumerate(content.photos):
            if self.photo_owner_ids.get(photo.id, record_id) != record_id:
                raise ApiError(
                    ErrorCode.INVALID_PAYLOAD, f"photos.{index}.id belongs to another record."
                )

    def release_photos(self, record_id: UUID) -> None:
        self.photo_owner_ids = {
            photo_id: owner_id
            for photo_id, owner_id in self.photo_owner_ids.items()
            if owner_id != record_id
        }


def check_record_type(state: RecordState, mutation: ParsedMutation) -> None:
    if state.record_type is not mutation.record_type:
        raise ApiError(ErrorCode.INVALID_MUTATION, f"recordId belongs to a {state.record_type}.")


def is_replay(state: RecordState, mutation: ParsedMutation) -> bool:
    """Tell if the server already has this revision or a later one. Raises on a conflict."""
    if mutation.revision != state.revision:
        return mutation.revision < state.revision
    content = mutation.content
    if isinstance(content, Content) and content.content_hash == state.content_hash:
        return True
    raise ApiError(
        ErrorCode.REVISION_CONFLICT, f"revision {state.revision} exists with other content."
    )
