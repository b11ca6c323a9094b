import shutil
import subprocess
import sys

import httpx2
import pytest
from hatchling.builders.wheel import WheelBuilder

from dev.databases import open_temporary_database
from dev.processes import (
    SERVER_DIRECTORY,
    ServerProcess,
    build_server_environment,
    find_free_ports,
    wait_until,
)


@pytest.fixture
def install_directory(tmp_path):
    """Holds only the wheel's files. Its dependencies come from the test environment."""
    [wheel_path] = WheelBuilder(str(SERVER_DIRECTORY)).build(
        directory=str(tmp_path), versions=["standard"]
    )
    shutil.unpack_archive(wheel_path, tmp_path / "site-packages", "zip")
    return tmp_path / "site-packages"


def test_wheel_migrates_and_serves_outside_the_checkout(install_directory, tmp_path):
    [port] = find_free_ports(1)
    command = [sys.executable, "-m", "belfry"]
    with open_temporary_database(is_migrated=False) as database_url:
        environment = build_server_environment(database_url, tmp_path / "storage")
        options = {"cwd": tmp_path, "env": environment | {"PYTHONPATH": str(install_directory)}}

        subprocess.run([*command, "migrate"], check=True, **options)
        process = subprocess.Popen(
            [*command, "serve", f"--port={port}"], start_new_session=True, **options
        )

        server = ServerProcess(process, port)
        try:
            wait_until(server.get_health_status)
            status_codes = [
                httpx2.get(server.url + path, trust_env=False).status_code
                for path in ("/churches?q=grace", "/admin/sign-in", "/static/belfry.css")
            ]
        finally:
            server.kill()

    assert status_codes == [200, 200, 200]
    assert not (install_directory / "dev").exists()
