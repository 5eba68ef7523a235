from enum import StrEnum
from typing import Annotated
from uuid import UUID

from sectormark.schemas import ApiModel, Instant, constrain_text

Name = Annotated[str, constrain_text(80, min_length=1, strip=True)]


class Role(StrEnum):
    MEMBER = "member"
    TEAM_ADMIN = "teamAdmin"


class MembershipState(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    DECLINED = "declined"
    REMOVED = "removed"


class IncidentSummary(ApiModel):
    id: UUID
    name: str
    is_exercise: bool
    started_at: Instant


class IncidentInput(ApiModel):
    name: Name
    is_exercise: bool


class TeamSummary(ApiModel):
    id: UUID
    name: str
    current_incident: IncidentSummary


class TeamCode(ApiModel):
    code: str


class JoinRequest(ApiModel):
    """Case, spaces and dashes in `teamCode` are ignored."""

    team_code: Annotated[str, constrain_text(40)]


class CurrentMembership(ApiModel):
    id: UUID
    state: MembershipState
    role: Role
    decline_reason: str | None
    admin_requested_at: Instant | None
    updated_at: Instant
    team: TeamSummary


class TeamMember(ApiModel):
    """A membership as the team's admins see it."""

    id: UUID
    user_id: UUID
    display_name: str
    email: str
    state: MembershipState
    role: Role
    decline_reason: str | None
    requested_at: Instant
    admin_requested_at: Instant | None
    decided_by: UUID | None
    decided_by_name: str | None
    decided_at: Instant | None
    last_sync_at: Instant | None
    updated_at: Instant


class MembershipUpdate(ApiModel):
    """Any `role` answers an admin-role request: `teamAdmin` grants it, `member` refuses it."""

    state: MembershipState | None = None
    role: Role | None = None
    decline_reason: Annotated[str, constrain_text(500, strip=True)] | None = None
