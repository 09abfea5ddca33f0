"""Create the schema."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "sign_in_codes",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("email", sa.String(), nullable=False),
        sa.Column("client_address", sa.String(), nullable=False),
        sa.Column("code_hash", sa.String(), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("used_at", sa.DateTime(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_codes")),
    )
    with op.batch_alter_table("sign_in_codes", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_sign_in_codes_client_address_created_at"),
            ["client_address", "created_at"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_sign_in_codes_email_created_at"), ["email", "created_at"], unique=False
        )

    op.create_table(
        "subjects",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column(
            "in_cbse",
            sa.Boolean(create_constraint=True),
            server_default=sa.text("1"),
            nullable=False,
        ),
        sa.Column(
            "in_icse",
            sa.Boolean(create_constraint=True),
            server_default=sa.text("1"),
            nullable=False,
        ),
        sa.Column(
            "in_state_board",
            sa.Boolean(create_constraint=True),
            server_default=sa.text("1"),
            nullable=False,
        ),
        sa.Column(
            "in_ib", sa.Boolean(create_constraint=True), server_default=sa.text("1"), nullable=False
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_subjects")),
        sa.UniqueConstraint("name", name=op.f("uq_subjects_name")),
    )
    op.create_table(
        "suspended_emails",
        sa.Column("email_hash", sa.String(), nullable=False),
        sa.PrimaryKeyConstraint("email_hash", name=op.f("pk_suspended_emails")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("email", sa.String(), nullable=True),
        sa.Column("google_id", sa.String(), nullable=True),
        sa.Column(
            "role",
            sa.Enum(
                "student",
                "expert",
                "admin",
                name="role",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("display_name", sa.String(), nullable=False),
        sa.Column(
            "board",
            sa.Enum(
                "CBSE",
                "ICSE",
                "State Board",
                "IB",
                name="board",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("class_level", sa.Integer(), nullable=True),
        sa.Column(
            "expert_status",
            sa.Enum(
                "pending",
                "approved",
                "suspended",
                name="expertstatus",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("processed_status", sa.String(), nullable=True),
        sa.Column(
            "push_enabled",
            sa.Boolean(create_constraint=True),
            server_default=sa.text("1"),
            nullable=False,
        ),
        sa.Column(
            "doubt_notifications_enabled",
            sa.Boolean(create_constraint=True),
            server_default=sa.text("1"),
            nullable=False,
        ),
        sa.Column(
            "chat_notifications_enabled",
            sa.Boolean(create_constraint=True),
            server_default=sa.text("1"),
            nullable=False,
        ),
        sa.Column(
            "homework_notifications_enabled",
            sa.Boolean(create_constraint=True),
            server_default=sa.text("1"),
            nullable=False,
        ),
        sa.Column(
            "email_notifications_enabled",
            sa.Boolean(create_constraint=True),
            server_default=sa.text("1"),
            nullable=False,
        ),
        sa.Column("application_emailed_at", sa.DateTime(), nullable=True),
        sa.Column("queue_emailed_at", sa.DateTime(), nullable=True),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("deleted_at", sa.DateTime(), nullable=True),
        sa.CheckConstraint(
            "CASE WHEN role = 'expert' THEN expert_status IS NOT NULL"
            " ELSE expert_status IS NULL OR expert_status = 'suspended' END",
            name="ck_users_status_matches_role",
        ),
        sa.CheckConstraint(
            "CAST(deleted_at AS TEXT) LIKE '____-__-__%'", name="ck_users_deleted_at"
        ),
        sa.CheckConstraint("class_level BETWEEN 1 AND 12", name="ck_users_class_level"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
        sa.UniqueConstraint("google_id", name=op.f("uq_users_google_id")),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("user_id", sa.String(), nullable=False),
        sa.Column("expires_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    with op.batch_alter_table("auth_sessions", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_auth_sessions_expires_at"), ["expires_at"], unique=False
        )
        batch_op.create_index(batch_op.f("ix_auth_sessions_user_id"), ["user_id"], unique=False)

    op.create_table(
        "expert_boards",
        sa.Column("expert_id", sa.String(), nullable=False),
        sa.Column(
            "board",
            sa.Enum(
                "CBSE",
                "ICSE",
                "State Board",
                "IB",
                name="board",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["expert_id"], ["users.id"], name=op.f("fk_expert_boards_expert_id")
        ),
        sa.PrimaryKeyConstraint("expert_id", "board", name=op.f("pk_expert_boards")),
    )
    op.create_table(
        "expert_subjects",
        sa.Column("expert_id", sa.String(), nullable=False),
        sa.Column("subject_id", sa.String(), nullable=False),
        sa.Column("is_approved", sa.Boolean(create_constraint=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["expert_id"], ["users.id"], name=op.f("fk_expert_subjects_expert_id")
        ),
        sa.ForeignKeyConstraint(
            ["subject_id"], ["subjects.id"], name=op.f("fk_expert_subjects_subject_id")
        ),
        sa.PrimaryKeyConstraint("expert_id", "subject_id", name=op.f("pk_expert_subjects")),
    )
    with op.batch_alter_table("expert_subjects", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_expert_subjects_subject_id"), ["subject_id"], unique=False
        )

    op.create_table(
        "homework",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("expert_id", sa.String(), nullable=False),
        sa.Column("client_id", sa.String(), nullable=False),
        sa.Column("student_id", sa.String(), nullable=False),
        sa.Column("subject_id", sa.String(), nullable=False),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("instructions", sa.String(), nullable=False),
        sa.Column("due_at", sa.DateTime(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("reminded_at", sa.DateTime(), nullable=True),
        sa.Column("closed_at", sa.DateTime(), nullable=True),
        sa.CheckConstraint("CAST(due_at AS TEXT) LIKE '____-__-__%'", name="ck_homework_due_at"),
        sa.ForeignKeyConstraint(["expert_id"], ["users.id"], name=op.f("fk_homework_expert_id")),
        sa.ForeignKeyConstraint(["student_id"], ["users.id"], name=op.f("fk_homework_student_id")),
        sa.ForeignKeyConstraint(
            ["subject_id"], ["subjects.id"], name=op.f("fk_homework_subject_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_homework")),
        sa.UniqueConstraint("expert_id", "client_id", name=op.f("uq_homework_expert_id_client_id")),
    )
    with op.batch_alter_table("homework", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_homework_due_at"), ["due_at"], unique=False)
        batch_op.create_index(
            "ix_homework_expert_list",
            ["expert_id", sa.literal_column("due_at DESC"), "id", "closed_at"],
            unique=False,
        )
        batch_op.create_index(
            "ix_homework_student_list",
            ["student_id", sa.literal_column("due_at DESC"), "id", "closed_at"],
            unique=False,
        )

    op.create_table(
        "media",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("owner_id", sa.String(), nullable=False),
        sa.Column("client_id", sa.String(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "image",
                "audio",
                "drawing",
                name="mediakind",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("mime", sa.String(), nullable=False),
        sa.Column("byte_count", sa.Integer(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=True),
        sa.Column("height", sa.Integer(), nullable=True),
        sa.Column("duration_seconds", sa.Integer(), nullable=True),
        sa.Column("source_media_id", sa.String(), nullable=True),
        sa.Column("is_attached", sa.Boolean(create_constraint=True), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("hidden_at", sa.DateTime(), nullable=True),
        sa.Column("removed_at", sa.DateTime(), nullable=True),
        sa.CheckConstraint("CAST(hidden_at AS TEXT) LIKE '____-__-__%'", name="ck_media_hidden_at"),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_media_owner_id")),
        sa.ForeignKeyConstraint(
            ["source_media_id"], ["media.id"], name=op.f("fk_media_source_media_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_media")),
        sa.UniqueConstraint("owner_id", "client_id", name=op.f("uq_media_owner_id_client_id")),
    )
    with op.batch_alter_table("media", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_media_is_attached_created_at"),
            ["is_attached", "created_at"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_media_owner_id_created_at"), ["owner_id", "created_at"], unique=False
        )
        batch_op.create_index(
            batch_op.f("ix_media_source_media_id"), ["source_media_id"], unique=False
        )

    op.create_table(
        "notifications",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("user_id", sa.String(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "doubt_assigned",
                "doubt_solved",
                "doubt_released",
                "doubt_reopened",
                "doubt_cancelled",
                "claim_expiring",
                "new_message",
                "homework_set",
                "homework_due",
                "homework_updated",
                "submission_received",
                "submission_reviewed",
                "account_approved",
                name="notificationtype",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "target_type",
            sa.Enum(
                "doubt",
                "chat",
                "homework",
                "account",
                name="notificationtargettype",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.String(), nullable=False),
        sa.Column("actor_id", sa.String(), nullable=True),
        sa.Column("body", sa.String(), nullable=False),
        sa.Column("event_count", sa.Integer(), nullable=False),
        sa.Column("is_read", sa.Boolean(create_constraint=True), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("emailed_at", sa.DateTime(), nullable=True),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], name=op.f("fk_notifications_actor_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notifications_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    with op.batch_alter_table("notifications", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_notifications_created_at"), ["created_at"], unique=False
        )
        batch_op.create_index(
            batch_op.f("ix_notifications_user_id_created_at_id"),
            ["user_id", "created_at", "id"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_notifications_user_id_is_read_target_id"),
            ["user_id", "is_read", "target_id"],
            unique=False,
        )

    op.create_table(
        "reports",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("reporter_id", sa.String(), nullable=True),
        sa.Column("client_id", sa.String(), nullable=True),
        sa.Column("reported_user_id", sa.String(), nullable=False),
        sa.Column(
            "target_type",
            sa.Enum(
                "message",
                "doubt",
                "solution",
                "homework",
                "user",
                name="reporttargettype",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.String(), nullable=False),
        sa.Column("target_text", sa.String(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "bullying",
                "inappropriate",
                "contact_details",
                "spam",
                "other",
                name="reportreason",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("note", sa.String(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "closed",
                name="reportstatus",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("emailed_at", sa.DateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["reported_user_id"], ["users.id"], name=op.f("fk_reports_reported_user_id")
        ),
        sa.ForeignKeyConstraint(["reporter_id"], ["users.id"], name=op.f("fk_reports_reporter_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
        sa.UniqueConstraint(
            "reporter_id", "client_id", name=op.f("uq_reports_reporter_id_client_id")
        ),
    )
    with op.batch_alter_table("reports", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_reports_emailed_at"), ["emailed_at"], unique=False)
        batch_op.create_index(
            batch_op.f("ix_reports_reporter_id_target_id"),
            ["reporter_id", "target_id"],
            unique=False,
        )

    op.create_table(
        "user_blocks",
        sa.Column("blocker_id", sa.String(), nullable=False),
        sa.Column("blocked_id", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["blocked_id"], ["users.id"], name=op.f("fk_user_blocks_blocked_id")
        ),
        sa.ForeignKeyConstraint(
            ["blocker_id"], ["users.id"], name=op.f("fk_user_blocks_blocker_id")
        ),
        sa.PrimaryKeyConstraint("blocker_id", "blocked_id", name=op.f("pk_user_blocks")),
    )
    with op.batch_alter_table("user_blocks", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_user_blocks_blocked_id"), ["blocked_id"], unique=False)

    op.create_table(
        "doubts",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("student_id", sa.String(), nullable=False),
        sa.Column("client_id", sa.String(), nullable=False),
        sa.Column("subject_id", sa.String(), nullable=False),
        sa.Column(
            "board",
            sa.Enum(
                "CBSE",
                "ICSE",
                "State Board",
                "IB",
                name="board",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("class_level", sa.Integer(), nullable=False),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("text", sa.String(), nullable=False),
        sa.Column("voice_id", sa.String(), nullable=True),
        sa.Column("voice_seconds", sa.Integer(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "submitted",
                "assigned",
                "solved",
                "cancelled",
                name="doubtstatus",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("expert_id", sa.String(), nullable=True),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("claimed_at", sa.DateTime(), nullable=True),
        sa.Column("solved_at", sa.DateTime(), nullable=True),
        sa.Column("reopened_at", sa.DateTime(), nullable=True),
        sa.Column("expiry_warned_at", sa.DateTime(), nullable=True),
        sa.Column("reopen_count", sa.Integer(), nullable=False),
        sa.Column("rating", sa.Integer(), nullable=True),
        sa.Column("rated_expert_id", sa.String(), nullable=True),
        sa.Column("is_bookmarked", sa.Boolean(create_constraint=True), nullable=False),
        sa.Column("search_text", sa.String(), nullable=False),
        sa.CheckConstraint(
            "CAST(claimed_at AS TEXT) LIKE '____-__-__%'", name="ck_doubts_claimed_at"
        ),
        sa.CheckConstraint(
            "CAST(reopened_at AS TEXT) LIKE '____-__-__%'", name="ck_doubts_reopened_at"
        ),
        sa.CheckConstraint(
            "CAST(solved_at AS TEXT) LIKE '____-__-__%'", name="ck_doubts_solved_at"
        ),
        sa.CheckConstraint("class_level BETWEEN 1 AND 12", name="ck_doubts_class_level"),
        sa.CheckConstraint("rating BETWEEN 1 AND 5", name="ck_doubts_rating"),
        sa.CheckConstraint("reopen_count BETWEEN 0 AND 2", name="ck_doubts_reopen_count"),
        sa.ForeignKeyConstraint(["expert_id"], ["users.id"], name=op.f("fk_doubts_expert_id")),
        sa.ForeignKeyConstraint(
            ["rated_expert_id"], ["users.id"], name=op.f("fk_doubts_rated_expert_id")
        ),
        sa.ForeignKeyConstraint(["student_id"], ["users.id"], name=op.f("fk_doubts_student_id")),
        sa.ForeignKeyConstraint(["subject_id"], ["subjects.id"], name=op.f("fk_doubts_subject_id")),
        sa.ForeignKeyConstraint(["voice_id"], ["media.id"], name=op.f("fk_doubts_voice_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_doubts")),
        sa.UniqueConstraint("student_id", "client_id", name=op.f("uq_doubts_student_id_client_id")),
    )
    with op.batch_alter_table("doubts", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_doubts_expert_id_status_solved_at_claimed_at_subject_id"),
            ["expert_id", "status", "solved_at", "claimed_at", "subject_id"],
            unique=False,
        )
        batch_op.create_index(
            "ix_doubts_expert_list",
            ["expert_id", "status", sa.literal_column("created_at DESC"), "id"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_doubts_rated_expert_id_solved_at_rating"),
            ["rated_expert_id", "solved_at", "rating"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_doubts_status_subject_id_board_created_at_id_student_id"),
            ["status", "subject_id", "board", "created_at", "id", "student_id"],
            unique=False,
        )
        batch_op.create_index(
            "ix_doubts_student_list",
            ["student_id", "status", sa.literal_column("created_at DESC"), "id", "is_bookmarked"],
            unique=False,
        )
        batch_op.create_index(batch_op.f("ix_doubts_voice_id"), ["voice_id"], unique=False)

    op.create_table(
        "homework_images",
        sa.Column("homework_id", sa.String(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("media_id", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["homework_id"], ["homework.id"], name=op.f("fk_homework_images_homework_id")
        ),
        sa.ForeignKeyConstraint(
            ["media_id"], ["media.id"], name=op.f("fk_homework_images_media_id")
        ),
        sa.PrimaryKeyConstraint("homework_id", "position", name=op.f("pk_homework_images")),
    )
    with op.batch_alter_table("homework_images", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_homework_images_media_id"), ["media_id"], unique=False)

    op.create_table(
        "submissions",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("homework_id", sa.String(), nullable=False),
        sa.Column("student_id", sa.String(), nullable=False),
        sa.Column("client_id", sa.String(), nullable=False),
        sa.Column("text", sa.String(), nullable=False),
        sa.Column("submitted_at", sa.DateTime(), nullable=False),
        sa.Column("grade", sa.Integer(), nullable=True),
        sa.Column("feedback", sa.String(), nullable=True),
        sa.Column("reviewed_at", sa.DateTime(), nullable=True),
        sa.CheckConstraint("grade BETWEEN 0 AND 10", name="ck_submissions_grade"),
        sa.ForeignKeyConstraint(
            ["homework_id"], ["homework.id"], name=op.f("fk_submissions_homework_id")
        ),
        sa.ForeignKeyConstraint(
            ["student_id"], ["users.id"], name=op.f("fk_submissions_student_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_submissions")),
        sa.UniqueConstraint(
            "student_id", "client_id", name=op.f("uq_submissions_student_id_client_id")
        ),
    )
    with op.batch_alter_table("submissions", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_submissions_homework_id_grade_submitted_at_reviewed_at"),
            ["homework_id", "grade", "submitted_at", "reviewed_at"],
            unique=False,
        )

    op.create_table(
        "chats",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("doubt_id", sa.String(), nullable=False),
        sa.Column("expert_id", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(["doubt_id"], ["doubts.id"], name=op.f("fk_chats_doubt_id")),
        sa.ForeignKeyConstraint(["expert_id"], ["users.id"], name=op.f("fk_chats_expert_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_chats")),
        sa.UniqueConstraint("doubt_id", "expert_id", name=op.f("uq_chats_doubt_id_expert_id")),
    )
    op.create_table(
        "doubt_events",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("doubt_id", sa.String(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "submitted",
                "assigned",
                "released",
                "claim_expired",
                "expert_removed",
                "solved",
                "reopened",
                "rated",
                "cancelled",
                name="doubteventtype",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("expert_id", sa.String(), nullable=True),
        sa.Column("reason", sa.String(), nullable=True),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(["doubt_id"], ["doubts.id"], name=op.f("fk_doubt_events_doubt_id")),
        sa.ForeignKeyConstraint(
            ["expert_id"], ["users.id"], name=op.f("fk_doubt_events_expert_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_doubt_events")),
    )
    with op.batch_alter_table("doubt_events", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_doubt_events_doubt_id"), ["doubt_id"], unique=False)

    op.create_table(
        "doubt_images",
        sa.Column("doubt_id", sa.String(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("media_id", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(["doubt_id"], ["doubts.id"], name=op.f("fk_doubt_images_doubt_id")),
        sa.ForeignKeyConstraint(["media_id"], ["media.id"], name=op.f("fk_doubt_images_media_id")),
        sa.PrimaryKeyConstraint("doubt_id", "position", name=op.f("pk_doubt_images")),
    )
    with op.batch_alter_table("doubt_images", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_doubt_images_media_id"), ["media_id"], unique=False)

    op.create_table(
        "solutions",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("doubt_id", sa.String(), nullable=False),
        sa.Column("expert_id", sa.String(), nullable=False),
        sa.Column("student_id", sa.String(), nullable=False),
        sa.Column("client_id", sa.String(), nullable=False),
        sa.Column("published_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(["doubt_id"], ["doubts.id"], name=op.f("fk_solutions_doubt_id")),
        sa.ForeignKeyConstraint(["expert_id"], ["users.id"], name=op.f("fk_solutions_expert_id")),
        sa.ForeignKeyConstraint(["student_id"], ["users.id"], name=op.f("fk_solutions_student_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_solutions")),
        sa.UniqueConstraint(
            "expert_id", "client_id", name=op.f("uq_solutions_expert_id_client_id")
        ),
    )
    with op.batch_alter_table("solutions", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_solutions_doubt_id"), ["doubt_id"], unique=False)
        batch_op.create_index(
            batch_op.f("ix_solutions_expert_id_student_id"),
            ["expert_id", "student_id"],
            unique=False,
        )

    op.create_table(
        "submission_images",
        sa.Column("submission_id", sa.String(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("media_id", sa.String(), nullable=False),
        sa.Column("marked_media_id", sa.String(), nullable=True),
        sa.ForeignKeyConstraint(
            ["marked_media_id"], ["media.id"], name=op.f("fk_submission_images_marked_media_id")
        ),
        sa.ForeignKeyConstraint(
            ["media_id"], ["media.id"], name=op.f("fk_submission_images_media_id")
        ),
        sa.ForeignKeyConstraint(
            ["submission_id"], ["submissions.id"], name=op.f("fk_submission_images_submission_id")
        ),
        sa.PrimaryKeyConstraint("submission_id", "position", name=op.f("pk_submission_images")),
    )
    with op.batch_alter_table("submission_images", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_submission_images_marked_media_id"), ["marked_media_id"], unique=False
        )
        batch_op.create_index(
            batch_op.f("ix_submission_images_media_id"), ["media_id"], unique=False
        )

    op.create_table(
        "messages",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("chat_id", sa.String(), nullable=False),
        sa.Column("author_id", sa.String(), nullable=False),
        sa.Column("client_id", sa.String(), nullable=False),
        sa.Column("body", sa.String(), nullable=True),
        sa.Column("is_masked", sa.Boolean(create_constraint=True), nullable=False),
        sa.Column("media_id", sa.String(), nullable=True),
        sa.Column("sent_at", sa.DateTime(), nullable=False),
        sa.Column("read_at", sa.DateTime(), nullable=True),
        sa.Column("hidden_at", sa.DateTime(), nullable=True),
        sa.CheckConstraint(
            "CAST(hidden_at AS TEXT) LIKE '____-__-__%'", name="ck_messages_hidden_at"
        ),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_messages_author_id")),
        sa.ForeignKeyConstraint(["chat_id"], ["chats.id"], name=op.f("fk_messages_chat_id")),
        sa.ForeignKeyConstraint(["media_id"], ["media.id"], name=op.f("fk_messages_media_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint("author_id", "client_id", name=op.f("uq_messages_author_id_client_id")),
    )
    with op.batch_alter_table("messages", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_messages_author_id_sent_at"), ["author_id", "sent_at"], unique=False
        )
        batch_op.create_index(batch_op.f("ix_messages_chat_id_id"), ["chat_id", "id"], unique=False)
        batch_op.create_index(
            batch_op.f("ix_messages_chat_id_read_at_id_author_id"),
            ["chat_id", "read_at", "id", "author_id"],
            unique=False,
        )
        batch_op.create_index(batch_op.f("ix_messages_media_id"), ["media_id"], unique=False)

    op.create_table(
        "solution_blocks",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("solution_id", sa.String(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "text",
                "image",
                "drawing",
                name="blocktype",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("text", sa.String(), nullable=True),
        sa.Column("media_id", sa.String(), nullable=True),
        sa.Column("strokes_json", sa.String(), nullable=True),
        sa.ForeignKeyConstraint(
            ["media_id"], ["media.id"], name=op.f("fk_solution_blocks_media_id")
        ),
        sa.ForeignKeyConstraint(
            ["solution_id"], ["solutions.id"], name=op.f("fk_solution_blocks_solution_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_solution_blocks")),
        sa.UniqueConstraint(
            "solution_id", "position", name=op.f("uq_solution_blocks_solution_id_position")
        ),
    )
    with op.batch_alter_table("solution_blocks", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_solution_blocks_media_id"), ["media_id"], unique=False)
