"""Runs a server as a child process on a free loopback port, for tests and benchmarks."""

import os
import re
import signal
import subprocess
import sys
import time
from collections.abc import Iterator, Mapping, Sequence
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

import httpx2

CLI_PATH = Path(sys.executable).with_name("ahi-viene")
SERVE_COMMAND = (CLI_PATH, "serve", "--port", "0")
START_TIMEOUT_SECONDS = 120
URL_PATTERN = re.compile(r"http://127\.0\.0\.1:(\d+)")


@dataclass(frozen=True)
class ServerProcess:
    process: subprocess.Popen[bytes]
    log_path: Path
    port: int

    def create_client(self) -> httpx2.Client:
        url = f"http://127.0.0.1:{self.port}"
        return httpx2.Client(base_url=url, trust_env=False, timeout=START_TIMEOUT_SECONDS)


@contextmanager
def start_server(
    settings: Mapping[str, str],
    command: Sequence[str | Path] = SERVE_COMMAND,
    working_directory: Path | None = None,
) -> Iterator[ServerProcess]:
    """Run `command` with `settings` in its environment, and wait until it answers."""
    with TemporaryDirectory() as directory:
        log_path = Path(directory) / "server.log"
        with log_path.open("wb") as log:
            process = subprocess.Popen(
                command,
                env={**os.environ, **settings},
                cwd=working_directory or directory,
                stdout=log,
                stderr=log,
            )
        try:
            yield _wait_until_ready(process, log_path)
        finally:
            process.send_signal(signal.SIGTERM)
            process.wait()


def _wait_until_ready(process: subprocess.Popen[bytes], log_path: Path) -> ServerProcess:
    deadline = time.monotonic() + START_TIMEOUT_SECONDS
    while process.poll() is None and time.monotonic() < deadline:
        if match := URL_PATTERN.search(log_path.read_text()):
            server = ServerProcess(process, log_path, int(match[1]))
            with suppress(httpx2.ConnectError), server.create_client() as client:
                client.get("/health").raise_for_status()
                return server
        time.sleep(0.05)
    raise RuntimeError(f"The server did not start. Its log:\n{log_path.read_text()}")
