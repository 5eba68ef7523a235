import csv
import io

import pytest

from sectormark.exports.source import PAGE_SIZE
from tests.support.api import Json, Member, Team
from tests.support.records import (
    SITE_TIME,
    TIME,
    create_delete,
    create_marking,
    create_message,
    create_upsert,
)

Line = dict[str, str]


def download_lines(member: Member, table_name: str, **parameters: object) -> list[Line]:
    response = member.send_request("GET", f"/exports/{table_name}", params=parameters)
    text = io.StringIO(response.raise_for_status().content.decode("utf-8-sig"), newline="")
    return list(csv.DictReader(text))


def export_marking(member: Member, marking: Json) -> Line:
    member.store_records(marking)
    [line] = download_lines(member, "markings")
    return line


def create_marking_of_kind(kind: str, **payload: object) -> Json:
    return create_upsert("marking", {"kind": kind, "createdAt": TIME, "updatedAt": TIME, **payload})


def test_writes_a_search_marking(member: Member) -> None:
    line = export_marking(member, create_marking(worksiteId="C-6"))

    expected = {
        "Worksite ID": "C-6",
        "Kind": "Search X",
        "Team ID": "NZL01",
        "Hazards": "gas",
        "Time in": SITE_TIME,
        "Searched completely": "No",
    }
    assert {heading: line[heading] for heading in expected} == expected


def test_leaves_an_unknown_count_blank_and_writes_none_as_0(member: Member) -> None:
    line = export_marking(member, create_marking(liveCount=0, deadCount=None))

    assert (line["Live"], line["Dead"]) == ("0", "")


def test_writes_the_count_of_a_victim_marking_that_is_not_struck_through(member: Member) -> None:
    marking = create_marking_of_kind("victim", liveCounts=[2, 1, 0], deadCounts=[])

    line = export_marking(member, marking)

    assert (line["Live"], line["Dead"]) == ("0", "")


def test_writes_every_asr_row_of_a_worksite_marking(member: Member) -> None:
    asr_rows = [
        {"teamIdLabel": team_id_label, "asrLevel": level, "completedAt": SITE_TIME}
        for team_id_label, level in (("NZL01", 2), ("AUS01", 3))
    ]
    marking = create_marking_of_kind(
        "worksite", worksiteId="C-6", hazards="", asrRows=asr_rows, isNoFurtherWork=False
    )

    line = export_marking(member, marking)

    assert line["ASR completed"] == f"NZL01 ASR 2 {SITE_TIME}; AUS01 ASR 3 {SITE_TIME}"


def test_explains_the_letter_of_a_clearance_marking(member: Member) -> None:
    marking = create_marking_of_kind(
        "clearance", letter="D", teamIdLabel="NZL01", clearedAt=SITE_TIME
    )

    assert export_marking(member, marking)["Left inside"] == "D: deceased only"


def test_keeps_a_hazard_that_starts_like_a_formula_as_text(member: Member) -> None:
    assert export_marking(member, create_marking(hazards="=1+1"))["Hazards"] == "'=1+1"


def test_translates_headings_and_labels(member: Member) -> None:
    member.store_records(create_marking())

    [line] = download_lines(member, "markings", language="fr")

    assert line["Type"] == "Fouille"


def test_writes_a_message_with_its_author_and_times(member: Member) -> None:
    member.store_records(create_message('Gas, "north" gate\nKurtuluş'))
    [message] = member.get_json("/messages")["messages"]

    assert download_lines(member, "messages") == [
        {
            "Received (UTC)": message["receivedAt"],
            "Written (UTC)": message["sentAt"],
            "Author": message["authorName"],
            "Message": 'Gas, "north" gate\nKurtuluş',
        }
    ]


@pytest.mark.parametrize("text", ["=1+1", "+90 555 0100", "-2 floors", "@all"])
def test_keeps_a_message_that_starts_like_a_formula_as_text(member: Member, text: str) -> None:
    member.store_records(create_message(text))

    assert download_lines(member, "messages")[0]["Message"] == f"'{text}"


def test_writes_more_messages_than_a_page_in_order_of_arrival(member: Member) -> None:
    texts = [f"Message {number}" for number in range(PAGE_SIZE + 1)]
    for start in range(0, len(texts), 100):
        member.store_records(*map(create_message, texts[start : start + 100]))

    assert [line["Message"] for line in download_lines(member, "messages")] == texts


def test_omits_a_deleted_message(member: Member) -> None:
    message = create_message()
    member.store_records(message)

    member.store_records(create_delete(message))

    assert download_lines(member, "messages") == []


def test_omits_the_messages_of_another_incident(team: Team, member: Member) -> None:
    member.store_records(create_message("Old"))
    team.start_incident()
    member.store_records(create_message("New"))

    assert [line["Message"] for line in download_lines(member, "messages")] == ["New"]
