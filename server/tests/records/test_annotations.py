import pytest

from tests.support.api import Member, Team
from tests.support.records import create_annotation, create_form, create_track, create_waypoint


@pytest.mark.parametrize("status", ["resolved", "active"])
def test_lets_any_member_annotate_a_waypoint(team: Team, member: Member, status: str) -> None:
    waypoint = create_waypoint()
    team.admin.store_records(waypoint)

    assert member.get_outcomes(create_annotation(waypoint, status)) == ["accepted"]


@pytest.mark.parametrize("status", ["duplicate", "void", "active"])
def test_lets_only_an_admin_annotate_a_form(team: Team, member: Member, status: str) -> None:
    form = create_form()
    member.store_records(form)

    assert member.get_outcomes(create_annotation(form, status)) == ["admin_required"]
    assert team.admin.get_outcomes(create_annotation(form, status)) == ["accepted"]


def test_rejects_a_status_that_does_not_fit_the_target(team: Team) -> None:
    form, waypoint, track = create_form(), create_waypoint(), create_track()
    team.admin.store_records(form, waypoint, track)

    outcomes = team.admin.get_outcomes(
        create_annotation(form, "resolved"),
        create_annotation(waypoint, "void"),
        create_annotation(track, "active"),
    )

    assert outcomes == ["invalid_payload"] * 3


def test_accepts_an_annotation_before_its_waypoint_arrives(member: Member) -> None:
    assert member.get_outcomes(create_annotation(create_waypoint(), "resolved")) == ["accepted"]


def test_refuses_a_member_who_voids_a_form_before_it_arrives(member: Member) -> None:
    assert member.get_outcomes(create_annotation(create_form(), "void")) == ["admin_required"]


def test_files_an_annotation_under_the_incident_of_its_target(team: Team, member: Member) -> None:
    waypoint = create_waypoint()
    annotation = create_annotation(waypoint, "resolved")
    member.store_records(waypoint)
    team.start_incident()

    member.store_records(annotation)

    assert member.read_record(annotation)["incidentId"] == team.incident_id
