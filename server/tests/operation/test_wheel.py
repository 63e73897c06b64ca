"""The operator's commands, from a wheel installed in an environment outside the checkout."""

import json
import os
import subprocess
import sys
import sysconfig
import venv
from pathlib import Path

from dev.server_process import start_server

SERVER_DIRECTORY = Path(__file__).parents[2]
SAMPLE_DIRECTORY = SERVER_DIRECTORY.parent / "data" / "sample"


def install_wheel(directory):
    """Install the wheel offline, beside this environment's dependencies, and return its CLI."""
    pip = [sys.executable, "-m", "pip", "--quiet"]
    offline = ["--no-deps", "--no-index"]
    build = ["wheel", *offline, "--no-build-isolation", f"--wheel-dir={directory}"]
    subprocess.run([*pip, *build, SERVER_DIRECTORY], check=True)
    environment = directory / "environment"
    venv.create(environment)
    install = [f"--python={environment}", "install", *offline, *directory.glob("*.whl")]
    subprocess.run([*pip, *install], check=True)
    # A directory named in a .pth file is searched, but its own .pth files are not read, so the
    # editable install of the checkout stays out of reach.
    [site_packages] = environment.glob("lib/*/site-packages")
    (site_packages / "dependencies.pth").write_text(sysconfig.get_path("purelib"))
    return environment / "bin" / "ahi-viene"


def test_an_installed_wheel_migrates_imports_serves_and_backs_up(databases, tmp_path):
    cli_path = install_wheel(tmp_path)
    settings = {"DATABASE_URL": databases.create_empty_url()}

    for arguments in (["migrate"], ["import-catalogue", SAMPLE_DIRECTORY], ["backup", "backup"]):
        subprocess.run([cli_path, *arguments], env=os.environ | settings, cwd=tmp_path, check=True)
    command = [cli_path, "serve", "--port", "0", "--workers", "2"]
    with start_server(settings, command) as server, server.create_client() as client:
        catalogue = client.get("/catalogue").json()
        privacy_page = client.get("/privacy")
        log_lines = server.log_path.read_text().splitlines()

    assert catalogue["network"]["source"]["isSample"] is True
    assert privacy_page.status_code == 200
    assert (tmp_path / "backup").stat().st_size > 0
    assert all("timestamp" in json.loads(line) for line in log_lines)
