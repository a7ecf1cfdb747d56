"""Create the accounts, curriculum and practice tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "rate_limit_counters",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_rate_limit_counters")),
    )
    op.create_table(
        "skills",
        sa.Column("tag", sa.Text(), nullable=False),
        sa.Column("lang", sa.Text(), nullable=False),
        sa.Column("level", sa.Text(), nullable=False),
        sa.Column("name", postgresql.JSONB(), nullable=False),
        sa.Column("statement", postgresql.JSONB(), nullable=False),
        sa.Column("content", postgresql.JSONB(), nullable=False),
        sa.PrimaryKeyConstraint("tag", name=op.f("pk_skills")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auth_subject", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("birth_year", sa.Integer(), nullable=False),
        sa.Column("ui_lang", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("target_lang", sa.Text(), nullable=True),
        sa.Column("goal", sa.Text(), nullable=True),
        sa.Column("daily_target", sa.Integer(), nullable=True),
        sa.Column("premium_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("suspended_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("terms_accepted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("auth_subject", name=op.f("uq_users_auth_subject")),
    )
    op.create_table(
        "ai_reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column("output_kind", sa.Text(), nullable=False),
        sa.Column("output_id", sa.Uuid(), nullable=False),
        sa.Column("lang", sa.Text(), nullable=False),
        sa.Column("learner_text", sa.Text(), nullable=False),
        sa.Column("output_text", sa.Text(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["reporter_id"],
            ["users.id"],
            name=op.f("fk_ai_reports_reporter_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ai_reports")),
        sa.UniqueConstraint(
            "reporter_id",
            "output_kind",
            "output_id",
            name=op.f("uq_ai_reports_reporter_id_output_kind_output_id"),
        ),
    )
    op.create_index(
        op.f("ix_ai_reports_status_created_at"),
        "ai_reports",
        ["status", "created_at"],
        unique=False,
    )
    op.create_table(
        "daily_logs",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("loops_completed", sa.Integer(), nullable=False),
        sa.Column("successful_reuses", sa.Integer(), nullable=False),
        sa.Column("daily_target", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_daily_logs_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "date", name=op.f("pk_daily_logs")),
    )
    op.create_table(
        "placement_results",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("lang", sa.Text(), nullable=False),
        sa.Column("skill_levels", postgresql.JSONB(), nullable=False),
        sa.Column("overall_level", sa.Text(), nullable=False),
        sa.Column("taken_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_placement_results_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_placement_results")),
    )
    op.create_index(
        op.f("ix_placement_results_user_id_lang_taken_at"),
        "placement_results",
        ["user_id", "lang", "taken_at"],
        unique=False,
    )
    op.create_table(
        "sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sessions")),
    )
    op.create_index(op.f("ix_sessions_user_id"), "sessions", ["user_id"], unique=False)
    op.create_table(
        "situations",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("lang", sa.Text(), nullable=False),
        sa.Column("goal", sa.Text(), nullable=False),
        sa.Column("level", sa.Text(), nullable=False),
        sa.Column("skill_tag", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("icon", sa.Text(), nullable=False),
        sa.Column("prompt_text", sa.Text(), nullable=False),
        sa.Column("transfer_of_id", sa.Text(), nullable=True),
        sa.Column("mission_capable", sa.Boolean(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("is_retired", sa.Boolean(), nullable=False),
        sa.Column("content", postgresql.JSONB(), nullable=False),
        sa.ForeignKeyConstraint(
            ["skill_tag"], ["skills.tag"], name=op.f("fk_situations_skill_tag")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_situations")),
    )
    op.create_index(
        op.f("ix_situations_lang_level_goal"), "situations", ["lang", "level", "goal"], unique=False
    )
    op.create_index(op.f("ix_situations_skill_tag"), "situations", ["skill_tag"], unique=False)
    op.create_table(
        "attempts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("lang", sa.Text(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("step", sa.Text(), nullable=False),
        sa.Column("situation_id", sa.Text(), nullable=False),
        sa.Column("live_situation_id", sa.Text(), nullable=True),
        sa.Column("live_success", sa.Boolean(), nullable=True),
        sa.Column("progress_change", postgresql.JSONB(), nullable=True),
        sa.Column("retry_situation_id", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["live_situation_id"], ["situations.id"], name=op.f("fk_attempts_live_situation_id")
        ),
        sa.ForeignKeyConstraint(
            ["retry_situation_id"], ["situations.id"], name=op.f("fk_attempts_retry_situation_id")
        ),
        sa.ForeignKeyConstraint(
            ["situation_id"], ["situations.id"], name=op.f("fk_attempts_situation_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_attempts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_attempts")),
    )
    op.create_index(
        op.f("ix_attempts_user_id_lang_created_at_id"),
        "attempts",
        ["user_id", "lang", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_attempts_user_id_situation_id"),
        "attempts",
        ["user_id", "situation_id"],
        unique=True,
        postgresql_where=sa.text("step <> 'done'"),
    )
    op.create_table(
        "can_dos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("skill_tag", sa.Text(), nullable=False),
        sa.Column("evidence_count", sa.Integer(), nullable=False),
        sa.Column("transfer_successes", sa.Integer(), nullable=False),
        sa.Column("transfer_tries", sa.Integer(), nullable=False),
        sa.Column("achieved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_tried_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("retry_situation_id", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["retry_situation_id"], ["situations.id"], name=op.f("fk_can_dos_retry_situation_id")
        ),
        sa.ForeignKeyConstraint(["skill_tag"], ["skills.tag"], name=op.f("fk_can_dos_skill_tag")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_can_dos_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_can_dos")),
        sa.UniqueConstraint("user_id", "skill_tag", name=op.f("uq_can_dos_user_id_skill_tag")),
    )
    op.create_table(
        "situation_histories",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("situation_id", sa.Text(), nullable=False),
        sa.Column("last_practised_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["situation_id"], ["situations.id"], name=op.f("fk_situation_histories_situation_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_situation_histories_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "situation_id", name=op.f("pk_situation_histories")),
    )
    op.create_table(
        "answers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("attempt_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("step", sa.Text(), nullable=False),
        sa.Column("is_current", sa.Boolean(), nullable=False),
        sa.Column("transcript", sa.Text(), nullable=False),
        sa.Column("is_typed", sa.Boolean(), nullable=False),
        sa.Column("score", postgresql.JSONB(), nullable=False),
        sa.Column("objectives", postgresql.JSONB(), nullable=False),
        sa.Column("checked_error_classes", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("alternative", sa.Text(), nullable=True),
        sa.Column("answered_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["attempt_id"], ["attempts.id"], name=op.f("fk_answers_attempt_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_answers_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_answers")),
        sa.UniqueConstraint(
            "attempt_id", "client_id", name=op.f("uq_answers_attempt_id_client_id")
        ),
    )
    op.create_index(op.f("ix_answers_user_id"), "answers", ["user_id"], unique=False)
    op.create_table(
        "feedback_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("attempt_id", sa.Uuid(), nullable=False),
        sa.Column("answer_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column("error_class", sa.Text(), nullable=False),
        sa.Column("start_index", sa.Integer(), nullable=False),
        sa.Column("end_index", sa.Integer(), nullable=False),
        sa.Column("original", sa.Text(), nullable=False),
        sa.Column("corrected", sa.Text(), nullable=False),
        sa.Column("alternative", sa.Text(), nullable=False),
        sa.Column("reason", postgresql.JSONB(), nullable=False),
        sa.Column("confidence", sa.Double(), nullable=False),
        sa.Column("confirmed", sa.Boolean(), nullable=False),
        sa.Column("is_save_decided", sa.Boolean(), nullable=False),
        sa.Column("is_reported", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["answer_id"],
            ["answers.id"],
            name=op.f("fk_feedback_items_answer_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["attempt_id"],
            ["attempts.id"],
            name=op.f("fk_feedback_items_attempt_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_feedback_items_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_feedback_items")),
    )
    op.create_index(
        op.f("ix_feedback_items_answer_id"), "feedback_items", ["answer_id"], unique=False
    )
    op.create_index(
        op.f("ix_feedback_items_attempt_id"), "feedback_items", ["attempt_id"], unique=False
    )
    op.create_index(op.f("ix_feedback_items_user_id"), "feedback_items", ["user_id"], unique=False)
    op.create_table(
        "review_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("lang", sa.Text(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("source_key", sa.Text(), nullable=False),
        sa.Column("feedback_item_id", sa.Uuid(), nullable=True),
        sa.Column("front", sa.Text(), nullable=False),
        sa.Column("back", sa.Text(), nullable=False),
        sa.Column("category", sa.Text(), nullable=True),
        sa.Column("reason", postgresql.JSONB(), nullable=True),
        sa.Column("interval_days", sa.Integer(), nullable=False),
        sa.Column("ease", sa.Double(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["feedback_item_id"],
            ["feedback_items.id"],
            name=op.f("fk_review_items_feedback_item_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_review_items_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_review_items")),
        sa.UniqueConstraint(
            "user_id", "source_key", name=op.f("uq_review_items_user_id_source_key")
        ),
    )
    op.create_index(
        op.f("ix_review_items_feedback_item_id"), "review_items", ["feedback_item_id"], unique=False
    )
    op.create_index(
        op.f("ix_review_items_user_id_lang_created_at_id"),
        "review_items",
        ["user_id", "lang", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_review_items_user_id_lang_due_at"),
        "review_items",
        ["user_id", "lang", "due_at"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_review_items_user_id_lang_due_at"), table_name="review_items")
    op.drop_index(op.f("ix_review_items_user_id_lang_created_at_id"), table_name="review_items")
    op.drop_index(op.f("ix_review_items_feedback_item_id"), table_name="review_items")
    op.drop_table("review_items")
    op.drop_index(op.f("ix_feedback_items_user_id"), table_name="feedback_items")
    op.drop_index(op.f("ix_feedback_items_attempt_id"), table_name="feedback_items")
    op.drop_index(op.f("ix_feedback_items_answer_id"), table_name="feedback_items")
    op.drop_table("feedback_items")
    op.drop_index(op.f("ix_answers_user_id"), table_name="answers")
    op.drop_table("answers")
    op.drop_table("situation_histories")
    op.drop_table("can_dos")
    op.drop_index(
        op.f("ix_attempts_user_id_situation_id"),
        table_name="attempts",
        postgresql_where=sa.text("step <> 'done'"),
    )
    op.drop_index(op.f("ix_attempts_user_id_lang_created_at_id"), table_name="attempts")
    op.drop_table("attempts")
    op.drop_index(op.f("ix_situations_skill_tag"), table_name="situations")
    op.drop_index(op.f("ix_situations_lang_level_goal"), table_name="situations")
    op.drop_table("situations")
    op.drop_index(op.f("ix_sessions_user_id"), table_name="sessions")
    op.drop_table("sessions")
    op.drop_index(
        op.f("ix_placement_results_user_id_lang_taken_at"), table_name="placement_results"
    )
    op.drop_table("placement_results")
    op.drop_table("daily_logs")
    op.drop_index(op.f("ix_ai_reports_status_created_at"), table_name="ai_reports")
    op.drop_table("ai_reports")
    op.drop_table("users")
    op.drop_table("skills")
    op.drop_table("rate_limit_counters")
