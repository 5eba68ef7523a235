"""The text of each mail. All are plain text, so names and reasons cannot become markup."""

from dataclasses import dataclass
from datetime import timedelta

from sectormark.teams.schemas import MembershipState, Role, TeamMember
from sectormark.users.models import User


@dataclass(frozen=True)
class Notice:
    subject: str
    body: str


def compose_reset_code_notice(code: str, lifetime: timedelta) -> Notice:
    return Notice(
        "Your Sectormark password reset code",
        f"Enter this code in Sectormark to choose a new password:\n\n{code}\n\n"
        f"It works once, for the next {lifetime // timedelta(minutes=1)} minutes. "
        "If you did not ask for it, ignore this mail: your password has not changed.",
    )


def compose_join_request_notice(team_name: str, applicant: User) -> Notice:
    return Notice(
        f"{applicant.display_name} asks to join {team_name}",
        f"{applicant.display_name} ({applicant.email}) has entered the code of {team_name}.\n\n"
        "Approve or decline the request under Members in the Sectormark web manager.",
    )


def compose_admin_request_notice(team_name: str, member: User) -> Notice:
    return Notice(
        f"{member.display_name} asks to be an admin of {team_name}",
        f"{member.display_name} ({member.email}) has asked for the Team Admin role.\n\n"
        "Grant or refuse it under Members in the Sectormark web manager.",
    )


def compose_decision_notice(team_name: str, member: TeamMember) -> Notice:
    if member.state is MembershipState.DECLINED:
        reason = f"\n\nReason: {member.decline_reason}" if member.decline_reason else ""
        return Notice(
            f"Your request to join {team_name} was declined",
            f"An admin of {team_name} has declined your request.{reason}\n\n"
            "You can enter another team code in Sectormark.",
        )
    if member.state is MembershipState.REMOVED:
        return Notice(
            f"You were removed from {team_name}",
            f"You no longer have access to the records of {team_name}.\n\n"
            "Your own records stay on your phone, and you can export them from Settings.",
        )
    if member.role is Role.TEAM_ADMIN:
        return Notice(
            f"You are now an admin of {team_name}",
            f"You can now manage the members of {team_name} in the Sectormark web manager.",
        )
    return Notice(
        f"You are now a member of {team_name}",
        f"You can upload records to {team_name} and read those of your teammates in Sectormark.",
    )
