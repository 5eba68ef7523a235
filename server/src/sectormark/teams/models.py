from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, UniqueConstraint, func
from sqlalchemy.orm import Mapped, mapped_column

from sectormark.database import Base
from sectormark.teams.schemas import MembershipState, Role


class Team(Base):
    __tablename__ = "teams"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    code: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    # Not a foreign key: incidents refer to teams, and neither is ever deleted.
    current_incident_id: Mapped[UUID]
    change_sequence: Mapped[int] = mapped_column(BigInteger, default=0)
    database_epoch: Mapped[UUID] = mapped_column(default=uuid4)
    last_message_at: Mapped[datetime] = mapped_column(server_default=func.now())
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())


class Incident(Base):
    __tablename__ = "incidents"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    team_id: Mapped[UUID] = mapped_column(ForeignKey("teams.id"), index=True)
    name: Mapped[str]
    is_exercise: Mapped[bool]
    started_at: Mapped[datetime] = mapped_column(server_default=func.now())


class Membership(Base):
    __tablename__ = "memberships"
    __table_args__ = (UniqueConstraint("user_id", "team_id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    team_id: Mapped[UUID] = mapped_column(ForeignKey("teams.id"), index=True)
    state: Mapped[MembershipState]
    role: Mapped[Role]
    decline_reason: Mapped[str | None]
    # When the user last entered this team's code. Their latest membership is the current one.
    requested_at: Mapped[datetime]
    admin_requested_at: Mapped[datetime | None]
    decided_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    decided_at: Mapped[datetime | None]
    last_sync_at: Mapped[datetime | None]
    updated_at: Mapped[datetime]
