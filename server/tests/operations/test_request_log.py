import logging
import re


def test_log_line_has_no_query_or_token(student, caplog):
    caplog.set_level(logging.INFO, "samjho")

    student.get("/doubts", params={"searchQuery": "private words"})

    [line] = caplog.messages
    assert re.fullmatch(r"testclient GET /doubts 200 [\d.]+ ms", line)
