"""Add the columns and indexes that keep long histories fast to list, search and summarize."""

import sqlalchemy as sa
from alembic import op

# Stored search text must have the form in which the running application searches.
from samjho.core.text import normalize_search_text

revision = "0004"
down_revision = "0003"

STATUS_RANK = (
    "CASE status WHEN 'cancelled' THEN 0 WHEN 'solved' THEN 1"
    " WHEN 'submitted' THEN 2 WHEN 'assigned' THEN 3 END"
)


def upgrade() -> None:
    op.get_bind().connection.create_function("normalize_search_text", 1, normalize_search_text)
    _upgrade_doubts()
    _upgrade_solutions()
    _upgrade_homework()
    op.create_index("ix_users_expert_status", "users", ["expert_status"])


def _upgrade_doubts() -> None:
    op.execute(
        "UPDATE doubts SET search_text = normalize_search_text(search_text)"
        " WHERE search_text != normalize_search_text(search_text)"
    )
    op.add_column(
        "doubts", sa.Column("status_rank", sa.Integer(), sa.Computed(STATUS_RANK), nullable=False)
    )
    list_order = ["status_rank", "created_at", "id"]
    columns_by_index = {
        "ix_doubts_student_list": ["student_id", *list_order, "is_bookmarked", "search_text"],
        "ix_doubts_expert_list": ["expert_id", *list_order, "search_text"],
    }
    for name, columns in columns_by_index.items():
        op.drop_index(name)
        op.create_index(name, "doubts", columns)
    op.create_index("ix_doubts_student_id_status", "doubts", ["student_id", "status"])


def _upgrade_solutions() -> None:
    op.add_column(
        "solutions",
        sa.Column("student_search_name", sa.String(), nullable=False, server_default=""),
    )
    op.execute(
        "UPDATE solutions SET student_search_name ="
        " (SELECT normalize_search_text(display_name) FROM users WHERE users.id = student_id)"
    )
    op.drop_index("ix_solutions_expert_id_student_id")
    op.create_index("ix_solutions_student_id_expert_id", "solutions", ["student_id", "expert_id"])
    op.create_index(
        "ix_solutions_student_list", "solutions", ["expert_id", "student_search_name", "student_id"]
    )


def _upgrade_homework() -> None:
    op.add_column("homework", sa.Column("reviewed_at", sa.DateTime()))
    op.execute(
        "UPDATE homework SET reviewed_at ="
        " (SELECT max(submissions.reviewed_at) FROM submissions WHERE homework_id = homework.id)"
    )
    for role in ("student", "expert"):
        name = f"ix_homework_{role}_list"
        op.drop_index(name)
        op.create_index(
            name,
            "homework",
            [f"{role}_id", sa.text("due_at DESC"), "id", "closed_at", "reviewed_at"],
        )
