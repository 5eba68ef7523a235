"""Reads the manager's lists."""

from tests.support.api import Json, Member


def get_ids(*mutations: Json) -> list[str]:
    return [mutation["recordId"] for mutation in mutations]


def get_page_ids(page: Json) -> list[str]:
    return [item["id"] for item in page["items"]]


def list_ids(member: Member, path: str, **parameters: object) -> list[str]:
    """Return the ids on the first page of the list at `path`."""
    return get_page_ids(member.get_json(path, **parameters))


def store_in_order(member: Member, *mutations: Json) -> None:
    """Send one request for each, so that each has a later `receivedAt` than the one before."""
    for mutation in mutations:
        member.store_records(mutation)
