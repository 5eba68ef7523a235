"""The API's routes. SCAFFOLD: signatures only, so that client types can be generated."""

from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, FastAPI, Header, Query, Response, UploadFile

from sectormark.addresses.schemas import AddressLookup
from sectormark.auth import schemas as auth
from sectormark.errors import ErrorBody
from sectormark.messages.schemas import MessagePage
from sectormark.photos.schemas import PhotoSize, PhotoUploadResult
from sectormark.records.mutation_schemas import MutationBatch, MutationResults
from sectormark.records.schemas import ChangePage, RecordMove, TrackPoints
from sectormark.system.schemas import ClientConfig, Health
from sectormark.teams import schemas as teams
from sectormark.users import schemas as users

router = APIRouter(
    prefix="/api/v1",
    responses={"4XX": {"model": ErrorBody}, "5XX": {"model": ErrorBody}},
    generate_unique_id_function=lambda route: route.name,
)


@router.get("/health", status_code=200)
def get_health() -> Health:
    raise NotImplementedError


@router.get("/ready", status_code=200)
def get_readiness() -> Health:
    raise NotImplementedError


@router.get("/config", status_code=200)
def get_config() -> ClientConfig:
    raise NotImplementedError


@router.post("/auth/sign-up", status_code=201)
def sign_up(body: auth.SignUpRequest) -> auth.AuthTokens:
    raise NotImplementedError


@router.post("/auth/sign-in", status_code=200)
def sign_in(body: auth.SignInRequest) -> auth.AuthTokens:
    raise NotImplementedError


@router.post("/auth/refresh", status_code=200)
def refresh_tokens(body: auth.RefreshTokenRequest) -> auth.AuthTokens:
    raise NotImplementedError


@router.post("/auth/sign-out", status_code=204)
def sign_out(body: auth.RefreshTokenRequest) -> None:
    raise NotImplementedError


@router.post("/auth/browser/sign-up", status_code=201)
def sign_up_browser(body: auth.SignUpRequest) -> users.UserProfile:
    raise NotImplementedError


@router.post("/auth/browser/sign-in", status_code=200)
def sign_in_browser(body: auth.SignInRequest) -> users.UserProfile:
    raise NotImplementedError


@router.post("/auth/browser/sign-out", status_code=204)
def sign_out_browser() -> None:
    raise NotImplementedError


@router.post("/auth/forgot-password", status_code=204)
def request_password_reset(body: auth.PasswordResetRequest) -> None:
    raise NotImplementedError


@router.post("/auth/reset-password", status_code=204)
def reset_password(body: auth.PasswordResetConfirmation) -> None:
    raise NotImplementedError


@router.get("/users/me", status_code=200)
def get_profile() -> users.UserProfile:
    raise NotImplementedError


@router.patch("/users/me", status_code=200)
def update_profile(body: users.ProfileUpdate) -> users.UserProfile:
    raise NotImplementedError


@router.post("/users/me/change-password", status_code=204)
def change_password(body: users.PasswordChange) -> None:
    raise NotImplementedError


@router.post("/users/me/delete", status_code=204)
def delete_account(body: users.AccountDeletion) -> None:
    raise NotImplementedError


@router.post("/memberships", status_code=200)
def join_team(body: teams.JoinRequest) -> teams.CurrentMembership:
    raise NotImplementedError


@router.get("/memberships/current", status_code=200)
def get_current_membership() -> teams.CurrentMembership:
    raise NotImplementedError


@router.post("/teams/{teamId}/admin-request", status_code=200)
def request_admin_role(teamId: UUID) -> teams.CurrentMembership:
    raise NotImplementedError


@router.get("/teams/{teamId}/memberships", status_code=200)
def list_members(teamId: UUID) -> list[teams.TeamMember]:
    raise NotImplementedError


@router.patch("/teams/{teamId}/memberships/{membershipId}", status_code=200)
def update_membership(
    teamId: UUID, membershipId: UUID, body: teams.MembershipUpdate
) -> teams.TeamMember:
    raise NotImplementedError


@router.get("/teams/{teamId}/code", status_code=200)
def get_team_code(teamId: UUID) -> teams.TeamCode:
    raise NotImplementedError


@router.post("/teams/{teamId}/code", status_code=200)
def replace_team_code(teamId: UUID) -> teams.TeamCode:
    raise NotImplementedError


@router.get("/teams/{teamId}/incidents", status_code=200)
def list_incidents(teamId: UUID) -> list[teams.IncidentSummary]:
    raise NotImplementedError


@router.post("/teams/{teamId}/incidents", status_code=201)
def start_incident(teamId: UUID, body: teams.IncidentInput) -> teams.IncidentSummary:
    raise NotImplementedError


@router.put("/teams/{teamId}/incidents/{incidentId}", status_code=200)
def update_incident(
    teamId: UUID, incidentId: UUID, body: teams.IncidentInput
) -> teams.IncidentSummary:
    raise NotImplementedError


@router.post("/teams/{teamId}/mutations", status_code=200)
def submit_mutations(
    teamId: UUID,
    body: MutationBatch,
    device_time: Annotated[str | None, Header(alias="X-Device-Time")] = None,
) -> MutationResults:
    raise NotImplementedError


@router.get("/teams/{teamId}/changes", status_code=200)
def get_changes(
    teamId: UUID, cursor: int = 0, limit: Annotated[int, Query(ge=1, le=1000)] = 200
) -> ChangePage:
    raise NotImplementedError


@router.put("/teams/{teamId}/records/{recordId}/incident", status_code=204)
def move_record(teamId: UUID, recordId: UUID, body: RecordMove) -> None:
    raise NotImplementedError


@router.get("/teams/{teamId}/tracks/{trackId}/points", status_code=200)
def get_track_points(teamId: UUID, trackId: UUID) -> TrackPoints:
    raise NotImplementedError


@router.get("/teams/{teamId}/messages", status_code=200)
def get_messages(
    teamId: UUID,
    receivedAfter: str | None = None,
    receivedBefore: str | None = None,
    incidentId: UUID | None = None,
    limit: int = 100,
) -> MessagePage:
    raise NotImplementedError


@router.put("/teams/{teamId}/photos/{photoId}", status_code=200)
def upload_photo(teamId: UUID, photoId: UUID, file: UploadFile) -> PhotoUploadResult:
    raise NotImplementedError


@router.get("/teams/{teamId}/photos/{photoId}", status_code=200)
def download_photo(teamId: UUID, photoId: UUID, size: PhotoSize = PhotoSize.ORIGINAL) -> Response:
    raise NotImplementedError


@router.get("/teams/{teamId}/exports/csv", status_code=200)
def export_csv(
    teamId: UUID, templateId: str, incidentId: UUID | None = None, includeSensitive: bool = False
) -> Response:
    raise NotImplementedError


@router.get("/teams/{teamId}/exports/geojson", status_code=200)
def export_geojson(
    teamId: UUID, incidentId: UUID | None = None, includeSensitive: bool = False
) -> Response:
    raise NotImplementedError


@router.get("/teams/{teamId}/exports/zip", status_code=200)
def export_zip(
    teamId: UUID, incidentId: UUID | None = None, includeSensitive: bool = False
) -> Response:
    raise NotImplementedError


@router.get("/addresses/nearest", status_code=200)
def get_nearest_address(lat: float, lon: float) -> AddressLookup:
    raise NotImplementedError


def build_openapi() -> dict[str, Any]:
    app = FastAPI(title="Sectormark", separate_input_output_schemas=False)
    app.include_router(router)
    return app.openapi()
