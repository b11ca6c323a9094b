"""Runs the production server as a real process on loopback, for tests and benchmarks."""

import http.client
import os
import signal
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Mapping
from contextlib import ExitStack, closing, contextmanager, suppress
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import IO

from dev.settings import build_development_settings

HOST = "127.0.0.1"
SERVER_DIRECTORY = Path(__file__).parent.parent
POLL_INTERVAL_SECONDS = 0.05


def wait_until(condition: Callable[[], object], timeout_seconds: float = 60) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition={condition} failed for {timeout_seconds=}")
        time.sleep(POLL_INTERVAL_SECONDS)


@dataclass(frozen=True)
class ServerProcess:
    process: subprocess.Popen[bytes]
    port: int

    @property
    def url(self) -> str:
        return f"http://{HOST}:{self.port}"

    @property
    def live_url(self) -> str:
        return f"ws://{HOST}:{self.port}/live"

    def get_health_status(self) -> int | None:
        """Return the status of GET /health, or None if the port does not answer yet."""
        if self.process.poll() is not None:
            raise RuntimeError(f"The server exited with returncode={self.process.returncode}")
        with closing(http.client.HTTPConnection(HOST, self.port, timeout=10)) as connection:
            try:
                connection.request("GET", "/health")
                return connection.getresponse().status
            except OSError:
                return None

    def kill(self) -> None:
        """Send SIGKILL to the process and its workers."""
        if self.process.returncode is None:
            with suppress(ProcessLookupError):
                os.killpg(self.process.pid, signal.SIGKILL)
            self.process.wait()


def find_free_ports(count: int) -> list[int]:
    with ExitStack() as stack:
        listeners = [stack.enter_context(socket.create_server((HOST, 0))) for _ in range(count)]
        return [listener.getsockname()[1] for listener in listeners]


def build_server_environment(database_url: str, storage_directory: Path) -> dict[str, str]:
    settings = build_development_settings(database_url, storage_directory)
    values = settings.model_dump(mode="json")
    inherited = {name: value for name, value in os.environ.items() if name.lower() not in values}
    return inherited | {name.upper(): str(value) for name, value in values.items() if value}


@contextmanager
def run_servers(
    database_url: str,
    count: int = 1,
    *,
    worker_count: int = 1,
    environment: Mapping[str, str] | None = None,
    module: str = "belfry",
    output: IO[bytes] | int | None = None,
) -> Iterator[list[ServerProcess]]:
    """Start `count` servers, wait until each answers, and kill them afterwards.

    They share `database_url` and a temporary storage directory. `environment` overrides settings.
    `module` provides the `serve` command, and `output` receives its stdout and stderr.
    """
    with TemporaryDirectory() as storage_directory, ExitStack() as stack:
        defaults = build_server_environment(database_url, Path(storage_directory))
        servers = []
        for port in find_free_ports(count):
            options = [f"--host={HOST}", f"--port={port}", f"--workers={worker_count}"]
            process = subprocess.Popen(
                [sys.executable, "-m", module, "serve", *options],
                cwd=SERVER_DIRECTORY,
                env={**defaults, **(environment or {})},
                stdout=output,
                stderr=output,
                start_new_session=True,
            )
            servers.append(ServerProcess(process, port))
            stack.callback(servers[-1].kill)
        wait_until(lambda: all(server.get_health_status() for server in servers))
        yield servers
