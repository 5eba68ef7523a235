from concurrent.futures import ThreadPoolExecutor

from tests.support.api import Json, Member, Team
from tests.support.records import (
    TRIAGE_VALUES,
    VICTIM_NAME,
    create_delete,
    create_extrication,
    create_form,
    create_message,
    create_track,
    create_triage,
    create_waypoint,
    revise_record,
)


def list_ids(items: list[Json]) -> list[str]:
    return [item["recordId"] for item in items]


def test_pages_through_changes_in_order(member: Member) -> None:
    records = [create_waypoint(), create_form(), create_track()]
    member.store_records(*records)

    first_page = member.get_json("/changes", limit=2)
    second_page = member.get_json("/changes", limit=2, cursor=first_page["nextCursor"])

    assert (first_page["hasMore"], second_page["hasMore"]) == (True, False)
    assert list_ids(first_page["changes"] + second_page["changes"]) == list_ids(records)


def test_reads_an_empty_cursor_as_the_start(member: Member) -> None:
    member.store_records(create_form())

    assert len(member.get_json("/changes", cursor="")["changes"]) == 1


def test_moves_an_edited_record_to_the_end(member: Member) -> None:
    first, second = create_waypoint(), create_waypoint()
    member.store_records(first, second)

    member.store_records(revise_record(first))

    assert list_ids(member.list_changes()) == list_ids([second, first])


def test_ends_a_page_at_a_megabyte(member: Member) -> None:
    long_answers = {f"note{index}": "x" * 4_000 for index in range(100)}
    member.store_records(*(create_triage(**long_answers) for _ in range(5)))

    page = member.get_json("/changes")

    assert (len(page["changes"]), page["hasMore"]) == (3, True)


def test_skips_no_record_while_several_phones_write(team: Team, member: Member) -> None:
    records = [create_waypoint() for _ in range(40)]
    received_ids: list[str] = []
    cursor = 0

    with ThreadPoolExecutor(max_workers=6) as executor:
        writes = [executor.submit(member.store_records, record) for record in records]
        is_last_read = False
        while not is_last_read:
            is_last_read = all(write.done() for write in writes)
            page = team.admin.get_json("/changes", cursor=cursor)
            received_ids += list_ids(page["changes"])
            cursor = page["nextCursor"]

    assert sorted(received_ids) == sorted(list_ids(records))


def test_carries_the_point_count_of_a_track_instead_of_its_points(member: Member) -> None:
    track = create_track()
    member.store_records(track)

    record = member.read_record(track)

    assert (record["pointCount"], "points" in record) == (3, False)


def test_carries_only_the_deletion_of_a_message(member: Member) -> None:
    deleted_message = create_message()
    member.store_records(create_message(), deleted_message)

    member.store_records(create_delete(deleted_message))

    assert list_ids(member.list_changes()) == list_ids([deleted_message])


def test_gives_the_author_their_sensitive_answers(member: Member) -> None:
    form = create_extrication()
    member.store_records(form)

    assert member.read_record(form)["values"]["victimName"] == VICTIM_NAME


def test_withholds_sensitive_answers_even_from_an_admin(team: Team, member: Member) -> None:
    member.store_records(create_extrication())

    assert VICTIM_NAME not in team.admin.send_request("GET", "/changes").text


def test_shares_only_the_known_answers_of_an_unknown_version(team: Team, member: Member) -> None:
    form = create_form(templateVersion=99, values={**TRIAGE_VALUES, "nextOfKin": VICTIM_NAME})
    member.store_records(form)

    assert team.admin.read_record(form)["values"] == TRIAGE_VALUES


def test_withholds_an_answer_that_a_correction_makes_sensitive(team: Team, member: Member) -> None:
    form = create_form()
    member.store_records(form)

    member.store_records(revise_record(form, values={**TRIAGE_VALUES, "victimName": VICTIM_NAME}))

    assert team.admin.read_record(form)["values"] == TRIAGE_VALUES
