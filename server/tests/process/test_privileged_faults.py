"""Crashes a PostgreSQL of its own and fills real disks. Run as root: `pytest -m privileged`."""

import os
import shutil
import signal
import subprocess
import tempfile
from collections.abc import Iterator
from contextlib import ExitStack, suppress
from dataclasses import dataclass
from pathlib import Path

import pytest

from tests.support.api import Member, create_test_team, get_error
from tests.support.ingest_load import run_ingest_load
from tests.support.ports import find_free_port
from tests.support.postgres import create_settings, migrate_database
from tests.support.process import run_server, wait_until
from tests.support.records import create_form, create_jpeg, create_photo_reference

pytestmark = pytest.mark.privileged

DISK_SIZE = "200m"


@dataclass
class Deployment:
    """A server whose PostgreSQL and media share one small disk."""

    disk: Path
    postgres_port: int

    def run_postgres_tool(self, name: str, *arguments: str) -> None:
        bin_directory = subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
        subprocess.run(
            [f"{bin_directory}/{name}", "--pgdata", self.disk / "postgres", *arguments],
            check=True,
            user="postgres",
            cwd=self.disk,
            stdout=subprocess.DEVNULL,
        )

    def start_postgres(self) -> None:
        options = f"-p {self.postgres_port} -h 127.0.0.1 -k {self.disk}"
        self.run_postgres_tool("pg_ctl", "start", "--wait", "-o", options, "-l", os.devnull)

    def kill_postgres(self) -> None:
        """SIGKILL the postmaster and its children, as a power cut would stop them."""
        postmaster_id = (self.disk / "postgres/postmaster.pid").read_text().split()[0]
        child_ids = Path(f"/proc/{postmaster_id}/task/{postmaster_id}/children").read_text().split()
        process_ids = [postmaster_id, *child_ids]
        for process_id in process_ids:
            with suppress(ProcessLookupError):
                os.kill(int(process_id), signal.SIGKILL)
        wait_until(lambda: not any(Path(f"/proc/{item}").exists() for item in process_ids))

    def fill_disk(self) -> Path:
        filler_path = self.disk / "filler"
        with filler_path.open("wb", buffering=0) as filler, suppress(OSError):
            while filler.write(bytes(1024 * 1024)):
                pass
        return filler_path


@pytest.fixture
def deployment() -> Iterator[Deployment]:
    # Not under tmp_path, which the postgres user cannot enter.
    with tempfile.TemporaryDirectory() as directory, ExitStack() as cleanup:
        mount_options = ["-t", "tmpfs", "-o", f"size={DISK_SIZE}"]
        subprocess.run(["mount", *mount_options, "tmpfs", directory], check=True)
        cleanup.callback(subprocess.run, ["umount", directory], check=True)
        shutil.chown(directory, "postgres")
        deployment = Deployment(Path(directory), find_free_port())
        deployment.run_postgres_tool("initdb", "--auth=trust", "--encoding=UTF8")
        deployment.start_postgres()
        cleanup.callback(deployment.run_postgres_tool, "pg_ctl", "stop", "--mode=immediate")
        yield deployment


@pytest.fixture
def member(deployment: Deployment, tmp_path: Path) -> Iterator[Member]:
    database_url = f"postgresql://postgres@127.0.0.1:{deployment.postgres_port}/postgres"
    settings = create_settings(database_url, deployment.disk / "media")
    migrate_database(settings)
    with run_server(settings, tmp_path / "server.log") as server:
        yield create_test_team(server.client, settings).admin


def test_loses_nothing_acknowledged_when_postgres_is_killed(
    deployment: Deployment, member: Member
) -> None:
    with run_ingest_load(member) as load:
        for _ in range(3):
            load.wait_for_progress()
            deployment.kill_postgres()
            deployment.start_postgres()

    load.assert_stored_exactly_once()
    assert load.errors == {(503, "database_unavailable")}


def test_loses_nothing_acknowledged_when_the_database_disk_fills(
    deployment: Deployment, member: Member
) -> None:
    with run_ingest_load(member) as load:
        filler_path = deployment.fill_disk()
        wait_until(lambda: load.errors)
        filler_path.unlink()

    load.assert_stored_exactly_once()
    assert load.errors == {(507, "storage_full")}


def test_refuses_a_photo_on_a_full_disk_and_takes_it_once_there_is_room(
    deployment: Deployment, member: Member
) -> None:
    photo = create_photo_reference()
    member.store_records(create_form(photos=[photo]))

    filler_path = deployment.fill_disk()
    assert get_error(member.upload_photo(photo["id"], create_jpeg())) == (507, "storage_full")
    filler_path.unlink()

    member.upload_photo(photo["id"], create_jpeg())
    assert member.send_request("GET", f"/photos/{photo['id']}").content == create_jpeg()
