import csv
import io

import pytest

from sectormark.exports.source import PAGE_SIZE
from tests.support.api import Member, Team, get_error
from tests.support.records import (
    SITE_TIME,
    TRIAGE_VALUES,
    VICTIM_NAME,
    create_annotation,
    create_extrication,
    create_form,
    create_triage,
)

Line = dict[str, str]


def download_csv(member: Member, template_id: str = "structure-triage", **options: object) -> bytes:
    parameters = {"templateId": template_id, **options}
    return member.send_request("GET", "/exports/csv", params=parameters).raise_for_status().content


def parse_lines(content: bytes, delimiter: str = ",") -> list[Line]:
    text = io.StringIO(content.decode("utf-8-sig"), newline="")
    return list(csv.DictReader(text, delimiter=delimiter))


def get_cells(line: Line, paper_form_code: str) -> list[str]:
    return [cell for heading, cell in line.items() if heading.startswith(f"{paper_form_code} ")]


def export_triage(member: Member, **answers: object) -> Line:
    member.store_records(create_triage(**answers))
    [line] = parse_lines(download_csv(member))
    return line


def test_starts_with_the_byte_order_mark_that_excel_needs(member: Member) -> None:
    assert download_csv(member).startswith(b"\xef\xbb\xbfRecord ID,")


def test_keeps_text_intact(member: Member) -> None:
    address = 'Kahramanmaraş, "Blok 3"\n倒塌'

    assert get_cells(export_triage(member, address=address), "E3") == [address]


@pytest.mark.parametrize("text", ["=1+1", "+1+1", "-1+1", "@SUM(A1)", "\t=1+1"])
def test_keeps_a_formula_as_text(member: Member, text: str) -> None:
    assert get_cells(export_triage(member, address=text), "E3") == [f"'{text}"]


def test_keeps_a_formula_in_a_choice_or_a_name_as_text(team: Team) -> None:
    line = export_triage(team.add_member("=2+2"), hazards=["=1+1"])

    assert (line["Uploaded by"], get_cells(line, "F16")[0]) == ("'=2+2", "'=1+1")


def test_keeps_negative_coordinates_as_numbers(member: Member) -> None:
    line = export_triage(member, position={"lat": -33.857, "lon": -0.2933})

    assert get_cells(line, "E2") == ["-33.857", "-0.2933", ""]


def test_keeps_zero_apart_from_unknown(member: Member) -> None:
    line = export_triage(member, missingCount=0)

    assert get_cells(line, "F6") + get_cells(line, "F7") == ["0", ""]


def test_writes_choices_as_labels(member: Member) -> None:
    line = export_triage(member)

    assert get_cells(line, "F5") + get_cells(line, "F16")[:1] == ["Yes", "Gas; Falling debris"]


def test_keeps_the_utc_offset_of_the_site(member: Member) -> None:
    assert SITE_TIME in export_triage(member).values()


def test_writes_the_arrival_time_as_the_api_does(member: Member) -> None:
    line = export_triage(member)

    detail = member.get_json(f"/forms/{line['Record ID']}")

    assert line["Received (UTC)"] == detail["record"]["receivedAt"]


def test_writes_french_with_semicolons_and_decimal_commas(member: Member) -> None:
    member.store_records(create_form())

    [line] = parse_lines(download_csv(member, language="fr", delimiter="semicolon"), ";")

    assert get_cells(line, "F5") + get_cells(line, "E2") == ["Oui", "36,2025", "36,1606", "4,5"]


def test_exports_an_answer_of_the_wrong_type_with_its_flag(member: Member) -> None:
    line = export_triage(member, position="by the mosque")

    assert (line["Flags"], line["Other answers"]) == (
        "Breaks a form rule",
        '{"position":"by the mosque"}',
    )


def test_shows_the_latest_annotation(team: Team) -> None:
    form = create_form()
    team.admin.store_records(form, create_annotation(form, "duplicate"))
    team.admin.store_records(create_annotation(form, "void"))

    assert parse_lines(download_csv(team.admin))[0]["Status"] == "Void"


def test_writes_a_line_for_each_row_of_a_repeating_section(member: Member) -> None:
    rows = [{"worksiteId": "B-1"}, {"worksiteId": "B-2"}]
    member.store_records(create_form(templateId="sector-assessment", values={"worksites": rows}))

    lines = parse_lines(download_csv(member, "sector-assessment", section="worksites"))

    assert [line["Worksite ID"] for line in lines] == ["B-1", "B-2"]


def test_exports_each_form_once_across_pages(member: Member) -> None:
    forms = [create_form() for _ in range(PAGE_SIZE + 1)]
    member.store_records(*forms[:2])
    member.store_records(*forms[2:])

    exported_ids = [line["Record ID"] for line in parse_lines(download_csv(member))]

    assert sorted(exported_ids) == sorted(form["recordId"] for form in forms)


def test_exports_the_current_incident_unless_told_otherwise(team: Team, member: Member) -> None:
    member.store_records(create_form())
    team.start_incident()

    assert len(parse_lines(download_csv(member))) == 0
    assert len(parse_lines(download_csv(member, incidentId=team.incident_id))) == 1


def test_leaves_sensitive_and_unknown_answers_out_by_default(team: Team) -> None:
    team.admin.store_records(create_extrication(nextOfKin=VICTIM_NAME))

    assert VICTIM_NAME.encode() not in download_csv(team.admin, "victim-extrication")


def test_includes_sensitive_answers_when_an_admin_asks(team: Team, member: Member) -> None:
    member.store_records(create_extrication())

    [line] = parse_lines(download_csv(team.admin, "victim-extrication", includeSensitive=True))

    assert VICTIM_NAME in get_cells(line, "V4")


def test_gives_an_admin_the_answers_of_a_newer_template(team: Team) -> None:
    team.admin.store_records(create_form(templateVersion=99, values={**TRIAGE_VALUES, "dogs": 2}))

    [line] = parse_lines(download_csv(team.admin, includeSensitive=True))

    assert line["Other answers"] == '{"dogs":2}'


def test_refuses_an_unknown_template(member: Member) -> None:
    response = member.send_request("GET", "/exports/csv", params={"templateId": "other"})

    assert get_error(response) == (404, "template_not_found")


def test_names_the_file_safely_after_the_incident(team: Team) -> None:
    team.start_incident('../"Kahramanmaraş"\r\n2027', is_exercise=True)

    response = team.admin.send_request("GET", "/exports/csv?templateId=structure-triage")

    assert response.headers["Content-Disposition"].endswith(
        "filename*=UTF-8''EXERCISE-Kahramanmara%C5%9F-2027-structure-triage.csv"
    )
