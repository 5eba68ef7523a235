"""Runs `sectormark serve` as a child process with capped memory."""

import subprocess
import sys
import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from pathlib import Path

from httpx2 import Client, TransportError

from sectormark.settings import Settings
from tests.support.cli import build_environment
from tests.support.ports import find_free_port

# The limit counts reserved thread stacks too, so it is above the resident size that we aim for.
MEMORY_LIMIT_KILOBYTES = 512 * 1024
TIMEOUT_SECONDS = 120


def wait_until(is_done: Callable[[], object]) -> None:
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not is_done():
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition not met within {TIMEOUT_SECONDS} s")
        time.sleep(0.05)


class ServerProcess:
    def __init__(self, settings: Settings, log_path: Path) -> None:
        self.settings = settings
        self.log_path = log_path
        self.port = find_free_port()
        self.url = f"http://127.0.0.1:{self.port}"
        self.client = Client(base_url=self.url, timeout=TIMEOUT_SECONDS, trust_env=False)
        self.start_process()

    def start_process(self) -> None:
        script = (
            f'ulimit -d {MEMORY_LIMIT_KILOBYTES}; exec "$0" -m sectormark serve --port {self.port}'
        )
        with self.log_path.open("ab") as log:
            self.process = subprocess.Popen(
                ["/bin/sh", "-c", script, sys.executable],
                env=build_environment(self.settings),
                stderr=log,
            )
        wait_until(self.is_answering)

    def is_answering(self) -> bool:
        assert self.process.poll() is None, self.log_path.read_text()
        try:
            return self.client.get("/api/v1/health").is_success
        except TransportError:
            return False

    def kill_process(self) -> None:
        self.process.kill()
        self.process.wait()


@contextmanager
def run_server(settings: Settings, log_path: Path) -> Iterator[ServerProcess]:
    server = ServerProcess(settings, log_path)
    try:
        yield server
    finally:
        server.client.close()
        server.kill_process()
