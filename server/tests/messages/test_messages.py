from concurrent.futures import ThreadPoolExecutor

from tests.support.api import Json, Member, Team
from tests.support.postgres import run_sql
from tests.support.records import create_delete, create_message


def list_texts(page: Json) -> list[str]:
    return [message["text"] for message in page["messages"]]


def send_numbered_messages(member: Member, message_count: int) -> list[Json]:
    member.store_records(*(create_message(str(number)) for number in range(message_count)))
    messages: list[Json] = member.get_json("/messages")["messages"]
    return messages


def test_orders_messages_by_arrival_whatever_the_phones_clocks_say(
    team: Team, member: Member
) -> None:
    member.store_records(create_message("First", sentAt="2030-01-01T00:00:00Z"))
    team.admin.store_records(create_message("Second", sentAt="2000-01-01T00:00:00Z"))

    assert list_texts(member.get_json("/messages")) == ["First", "Second"]


def test_gives_simultaneous_messages_distinct_times(member: Member) -> None:
    with ThreadPoolExecutor() as executor:
        list(executor.map(send_numbered_messages, [member] * 5, [10] * 5))

    messages = member.get_json("/messages")["messages"]

    assert len({message["receivedAt"] for message in messages}) == 50


def test_keeps_the_order_when_the_server_clock_goes_back(member: Member, database_url: str) -> None:
    statement = "UPDATE teams SET last_message_at = '2100-01-01Z' WHERE id = $1"
    run_sql(database_url, statement, member.team_id)

    [message] = send_numbered_messages(member, 1)

    assert message["receivedAt"] == "2100-01-01T00:00:00.001Z"


def test_returns_the_messages_that_follow_a_time(member: Member) -> None:
    messages = send_numbered_messages(member, 5)

    page = member.get_json("/messages", receivedAfter=messages[1]["receivedAt"], limit=2)

    assert (list_texts(page), page["hasMore"]) == (["2", "3"], True)


def test_returns_the_newest_messages_without_a_time(member: Member) -> None:
    send_numbered_messages(member, 5)

    page = member.get_json("/messages", receivedAfter="", limit=2)

    assert (list_texts(page), page["hasMore"]) == (["3", "4"], True)


def test_pages_back_to_the_oldest_message(member: Member) -> None:
    messages = send_numbered_messages(member, 5)

    page = member.get_json("/messages", receivedBefore=messages[2]["receivedAt"], limit=2)

    assert (list_texts(page), page["hasMore"]) == (["0", "1"], False)


def test_keeps_a_replayed_message_at_its_time(member: Member) -> None:
    message = create_message()
    member.store_records(message)
    first_page = member.get_json("/messages")

    member.store_records(message)

    assert member.get_json("/messages") == first_page


def test_filters_by_incident(team: Team, member: Member) -> None:
    member.store_records(create_message("Old"))
    incident_id = team.start_incident()
    member.store_records(create_message("New"))

    assert list_texts(member.get_json("/messages", incidentId=incident_id)) == ["New"]


def test_omits_a_deleted_message(member: Member) -> None:
    message = create_message()
    member.store_records(message)

    member.store_records(create_delete(message))

    assert member.get_json("/messages")["messages"] == []


def test_rejects_an_empty_message(member: Member) -> None:
    assert member.get_outcomes(create_message("")) == ["invalid_payload"]


def test_finds_a_message_that_is_older_than_the_newest_page(member: Member) -> None:
    member.store_records(*map(create_message, ["Gas leak", "Lunch", "Dinner"]))

    assert list_texts(member.get_json("/messages", search="gas", limit=2)) == ["Gas leak"]


def test_search_needs_every_word_whatever_its_case_and_accents(member: Member) -> None:
    member.store_records(create_message("Gas on Kurtuluş Street"), create_message("Gas is off"))

    page = member.get_json("/messages", search="KURTULUS gas")

    assert list_texts(page) == ["Gas on Kurtuluş Street"]


def test_search_matches_a_word_with_the_name_of_the_author(team: Team, member: Member) -> None:
    member.account.send_request("PATCH", "/users/me", json={"displayName": "Şule Kaya"})
    member.store_records(create_message("Gas is off"), create_message("Lunch"))
    team.admin.store_records(create_message("Gas leak"))

    assert list_texts(member.get_json("/messages", search="sule gas")) == ["Gas is off"]


def test_search_treats_a_wildcard_as_text(member: Member) -> None:
    member.store_records(create_message("Battery at 10%"), create_message("Lunch"))

    assert list_texts(member.get_json("/messages", search="%")) == ["Battery at 10%"]
