"""An HTTP server in a child process, for the tests and the benchmarks."""

import os
import socket
import subprocess
import time
from collections.abc import Iterator, Mapping, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

HOST = "127.0.0.1"
START_TIMEOUT_SECONDS = 60


@dataclass(frozen=True)
class ServerProcess:
    pid: int
    port: int

    @property
    def url(self) -> str:
        return f"http://{HOST}:{self.port}"


@contextmanager
def start_server_process(
    command: Sequence[str | Path], environment: Mapping[str, str], output_path: Path
) -> Iterator[ServerProcess]:
    """Run `command` with a free `--port`, yield once it listens, and stop it on exit."""
    port = find_free_port()
    with (
        output_path.open("wb") as output,
        subprocess.Popen(
            [*command, "--port", str(port)], env={**os.environ, **environment}, stdout=output, stderr=output
        ) as process,
    ):
        try:
            deadline = time.monotonic() + START_TIMEOUT_SECONDS
            while not _is_listening(port):
                if process.poll() is not None or time.monotonic() > deadline:
                    raise RuntimeError(f"{command} did not listen on port {port}:\n{output_path.read_text()}")
                time.sleep(0.05)
            yield ServerProcess(process.pid, port)
        finally:
            process.terminate()


def find_free_port() -> int:
    with socket.create_server((HOST, 0)) as listener:
        return int(listener.getsockname()[1])


def _is_listening(port: int) -> bool:
    with socket.socket() as client:
        return client.connect_ex((HOST, port)) == 0
