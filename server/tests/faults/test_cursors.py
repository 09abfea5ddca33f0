import base64
import json

import pytest

from tests.support.factory import read_refusal


@pytest.mark.parametrize(
    ("path", "key_values"),
    [
        ("/doubts", [2**63, "2027-01-01T00:00:00Z", "1"]),
        ("/homework", [True, -(10**30), "1"]),
        ("/notifications", ["0001-01-01T00:00:00+05:30", "1"]),
        ("/notifications", ["2027-01-01T00:00:00Z"]),
        ("/blocked-users", ["\ud800", "1"]),
        ("/blocked-users", 7),
    ],
)
def test_cursor_with_an_unusable_key_is_refused(student, path, key_values):
    cursor = base64.urlsafe_b64encode(json.dumps(key_values).encode()).decode()

    assert read_refusal(student.get(path, params={"cursor": cursor})) == (422, "invalid_cursor")
