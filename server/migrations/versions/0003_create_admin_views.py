"""Create the views that the admin reads in the console."""

from alembic import op

revision = "0003"
down_revision = "0002"

VIEWS = {
    "pending_experts": """
        SELECT id, email, display_name,
            (SELECT group_concat(subject_id, ', ') FROM expert_subjects
                WHERE expert_id = users.id) AS subjects,
            (SELECT group_concat(board, ', ') FROM expert_boards
                WHERE expert_id = users.id) AS boards,
            created_at
        FROM users
        WHERE expert_status = 'pending' AND deleted_at IS NULL
        ORDER BY created_at
    """,
    "pending_subjects": """
        SELECT expert_id, email, display_name, subject_id
        FROM expert_subjects
        JOIN users ON users.id = expert_id
        WHERE NOT is_approved
        ORDER BY email, subject_id
    """,
    "open_reports": """
        SELECT reports.id, reports.created_at, reason, note,
            coalesce(reporter.email, reporter.display_name, 'automatic') AS reporter,
            reported.email AS reported_email, reported.display_name AS reported_name,
            target_type, target_id, target_text, messages.chat_id,
            CASE target_type
                WHEN 'message' THEN messages.media_id
                WHEN 'doubt' THEN (SELECT group_concat(media_id, ' ') FROM (
                    SELECT media_id FROM doubt_images WHERE doubt_id = target_id
                    UNION SELECT voice_id FROM doubts WHERE doubts.id = target_id))
                WHEN 'solution' THEN (SELECT group_concat(media_id, ' ') FROM solution_blocks
                    WHERE solution_id = target_id)
                WHEN 'homework' THEN (SELECT group_concat(media_id, ' ') FROM (
                    SELECT media_id FROM homework_images WHERE homework_id = target_id
                    UNION SELECT media_id FROM submission_images
                    JOIN submissions ON submissions.id = submission_id
                    WHERE homework_id = target_id))
            END AS media_ids
        FROM reports
        JOIN users AS reported ON reported.id = reported_user_id
        LEFT JOIN users AS reporter ON reporter.id = reporter_id
        LEFT JOIN messages ON messages.id = target_id
        WHERE reports.status = 'open'
        ORDER BY reports.created_at
    """,
    "waiting_doubts": """
        SELECT id, subject_id, board, class_level, title,
            round((julianday('now') - julianday(created_at)) * 24, 1) AS waiting_hours,
            (SELECT count(*) FROM expert_subjects
                JOIN expert_boards USING (expert_id)
                JOIN users ON users.id = expert_id
                WHERE expert_subjects.subject_id = doubts.subject_id
                    AND expert_boards.board = doubts.board
                    AND is_approved AND expert_status = 'approved') AS expert_count
        FROM doubts
        WHERE status = 'submitted'
        ORDER BY created_at
    """,
}


def upgrade() -> None:
    for name, query in VIEWS.items():
        op.execute(f"CREATE VIEW {name} AS {query}")
