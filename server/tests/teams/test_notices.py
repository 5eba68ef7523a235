import pytest

from sectormark.settings import Settings
from tests.support.api import Member, Team
from tests.support.ports import find_free_port
from tests.support.smtp import Inbox, get_text


def list_subjects(inbox: Inbox, member: Member) -> list[str]:
    return [message["Subject"] for message in inbox.list_messages(member.account.email)]


def test_tells_admins_of_a_join_request_once(team: Team, inbox: Inbox) -> None:
    applicant = team.add_applicant("Ayşe Demir")

    applicant.account.join_team(team.code)

    assert list_subjects(inbox, team.admin) == ["Ayşe Demir asks to join NZL01 Heavy USAR"]


def test_tells_admins_of_a_role_request(team: Team, member: Member, inbox: Inbox) -> None:
    member.send_request("POST", "/admin-request")

    assert list_subjects(inbox, team.admin) == [
        "Aroha Ngata asks to be an admin of NZL01 Heavy USAR"
    ]


def test_tells_a_member_of_each_decision(team: Team, inbox: Inbox) -> None:
    member = team.add_member()

    team.update_membership(member, role="teamAdmin")
    team.update_membership(member, state="removed")

    assert list_subjects(inbox, member) == [
        "You are now a member of NZL01 Heavy USAR",
        "You are now an admin of NZL01 Heavy USAR",
        "You were removed from NZL01 Heavy USAR",
    ]


def test_mails_a_decline_reason_as_plain_text(team: Team, inbox: Inbox) -> None:
    applicant = team.add_applicant()

    team.update_membership(applicant, state="declined", declineReason="<b>Full</b> {{ team }}")

    [message] = inbox.list_messages(applicant.account.email)
    assert "Reason: <b>Full</b> {{ team }}" in get_text(message)


def test_keeps_a_line_break_in_a_name_out_of_the_headers(team: Team, inbox: Inbox) -> None:
    team.add_applicant("Eve\r\nBcc: other@example.org")

    [(recipients, message)] = inbox.messages
    assert (recipients, message["Bcc"]) == ([team.admin.account.email], None)


@pytest.mark.usefixtures("inbox")
def test_approves_a_member_while_the_mail_server_is_down(
    team: Team, settings: Settings, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(settings, "smtp_port", find_free_port())

    assert team.add_member().account.get_membership()["state"] == "approved"
