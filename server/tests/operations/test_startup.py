import re
import subprocess
import sys

import pytest

from benchmarks.server_process import SERVER_DIRECTORY
from samjho.core.settings import Settings


@pytest.mark.parametrize(
    ("environment", "expected_name"),
    [
        ({"SAMJHO_SMTP_HOST": "127.0.0.1"}, "SAMJHO_TOKEN_SECRET"),
        ({"SAMJHO_SMTP_HOST": "127.0.0.1", "SAMJHO_TOKEN_SECRET": "a" * 31}, "SAMJHO_TOKEN_SECRET"),
        ({"SAMJHO_TOKEN_SECRET": "a" * 32}, "SAMJHO_SMTP_HOST"),
    ],
)
def test_server_refuses_to_start_and_names_the_setting(environment, expected_name, tmp_path):
    result = subprocess.run(
        [sys.executable, "-m", "samjho"],
        cwd=tmp_path,
        env=environment | {"PYTHONPATH": str(SERVER_DIRECTORY)},
        capture_output=True,
        text=True,
        timeout=60,
    )

    assert (result.returncode, result.stderr.split(":")[0]) == (1, expected_name)


def test_example_environment_file_lists_every_setting():
    names = re.findall(r"SAMJHO_(\w+)=", (SERVER_DIRECTORY / ".env.example").read_text())

    assert {name.lower() for name in names} == Settings.model_fields.keys()
