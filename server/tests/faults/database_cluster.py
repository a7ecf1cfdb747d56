"""A private PostgreSQL cluster on a Unix socket, which a test may restart."""

import os
import shutil
import subprocess
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

# PostgreSQL refuses to run as root.
PROCESS_USER = "nobody" if os.geteuid() == 0 else None


def find_pg_ctl():
    """Returns None where only PostgreSQL's client programs, or none, are installed."""
    if not shutil.which("pg_config"):
        return None
    binary_directory = subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
    return shutil.which("pg_ctl", path=binary_directory)


@dataclass
class DatabaseCluster:
    directory: Path

    @property
    def database_url(self):
        return f"postgresql://malmun@/postgres?host={self.directory}"

    def run_pg_ctl(self, *arguments):
        command = [find_pg_ctl(), "--silent", "--pgdata", "data", "--log", "log", *arguments]
        subprocess.run(command, cwd=self.directory, user=PROCESS_USER, check=True)

    def restart_server(self, shutdown_mode):
        self.run_pg_ctl("restart", "--mode", shutdown_mode)


@contextmanager
def run_database_cluster():
    # pytest's own temporary directories are closed to `PROCESS_USER`.
    with TemporaryDirectory() as directory:
        if PROCESS_USER:
            shutil.chown(directory, PROCESS_USER)
        cluster = DatabaseCluster(Path(directory))
        cluster.run_pg_ctl("init", "-o", "--username=malmun --auth=trust --encoding=UTF8 --no-sync")
        cluster.run_pg_ctl("start", "-o", f"-c listen_addresses= -k {directory}")
        try:
            yield cluster
        finally:
            cluster.run_pg_ctl("stop", "--mode", "immediate")
