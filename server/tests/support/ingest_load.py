"""Phones that keep uploading while a test breaks something."""

from collections.abc import Iterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from dataclasses import dataclass, field
from threading import Event

from httpx2 import TransportError

from tests.support.api import Json, Member, get_error
from tests.support.process import wait_until
from tests.support.records import create_form

PHONE_COUNT = 4
BATCH_SIZE = 20
RETRY_DELAY_SECONDS = 0.05


@dataclass
class IngestLoad:
    member: Member
    acknowledged_ids: list[str] = field(default_factory=list)
    errors: set[tuple[int, str]] = field(default_factory=set)
    is_stopping: Event = field(default_factory=Event)

    def run_phone(self) -> None:
        """Resend a batch until it is acknowledged, as the upload queue does."""
        batch: list[Json] = []
        while not self.is_stopping.is_set():
            batch = batch or [create_form() for _ in range(BATCH_SIZE)]
            if self.send_batch(batch):
                batch = []
            else:
                self.is_stopping.wait(RETRY_DELAY_SECONDS)

    def send_batch(self, batch: list[Json]) -> bool:
        try:
            response = self.member.send_request("POST", "/mutations", json={"mutations": batch})
        except TransportError:
            return False
        if not response.is_success:
            self.errors.add(get_error(response))
            return False
        results = response.json()["results"]
        assert {result["status"] for result in results} == {"accepted"}
        self.acknowledged_ids.extend(result["recordId"] for result in results)
        return True

    def wait_for_progress(self) -> None:
        expected_count = len(self.acknowledged_ids) + 2 * PHONE_COUNT * BATCH_SIZE
        wait_until(lambda: len(self.acknowledged_ids) >= expected_count)

    def assert_stored_exactly_once(self) -> None:
        stored_ids = [change["recordId"] for change in self.member.list_changes()]
        assert set(self.acknowledged_ids) <= set(stored_ids)
        assert len(stored_ids) == len(set(stored_ids))


@contextmanager
def run_ingest_load(member: Member) -> Iterator[IngestLoad]:
    """Upload from before the block starts until uploads succeed again after it."""
    load = IngestLoad(member)
    with ThreadPoolExecutor(PHONE_COUNT) as executor:
        phones = [executor.submit(load.run_phone) for _ in range(PHONE_COUNT)]
        try:
            load.wait_for_progress()
            yield load
            load.wait_for_progress()
        finally:
            load.is_stopping.set()
    for phone in phones:
        phone.result()
