"""Seed the subjects."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"

ALL_BOARD_SUBJECTS = [
    "Maths",
    "Physics",
    "Chemistry",
    "Biology",
    "Science",
    "EVS",
    "English",
    "Hindi",
    "Social Science",
    "History",
    "Geography",
    "Political Science",
    "Economics",
    "Business Studies",
    "Computer Science",
    "Psychology",
    "French",
]
INDIAN_BOARD_SUBJECTS = [
    "Sanskrit",
    "Accountancy",
    "Marathi",
    "Tamil",
    "Telugu",
    "Kannada",
    "Malayalam",
    "Bengali",
    "Gujarati",
]
IB_SUBJECTS = ["Theory of Knowledge", "Spanish"]


def upgrade() -> None:
    rows = [
        {
            "id": name.lower().replace(" ", "-"),
            "name": name,
            "in_cbse": name not in IB_SUBJECTS,
            "in_icse": name not in IB_SUBJECTS,
            "in_state_board": name not in IB_SUBJECTS,
            "in_ib": name not in INDIAN_BOARD_SUBJECTS,
        }
        for name in ALL_BOARD_SUBJECTS + INDIAN_BOARD_SUBJECTS + IB_SUBJECTS
    ]
    op.bulk_insert(sa.table("subjects", *(sa.column(name) for name in rows[0])), rows)
