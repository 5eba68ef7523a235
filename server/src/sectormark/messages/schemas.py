from uuid import UUID

from sectormark.records.payloads import MessagePayload
from sectormark.records.schemas import RecordOrigin
from sectormark.schemas import ApiModel


class MessageRecord(MessagePayload, RecordOrigin):
    id: UUID
    revision: int


class MessagePage(ApiModel):
    """Oldest first. `hasMore` refers to newer messages with `receivedAfter`, else to older."""

    messages: list[MessageRecord]
    has_more: bool
