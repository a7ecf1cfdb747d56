"""Create mission tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"

# A trigger, so that every way of deleting a session, a cascade included, closes its sockets.
CREATE_REVOCATION_TRIGGER = """
CREATE FUNCTION notify_session_revoked() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('session_revoked', OLD.id::text);
    RETURN NULL;
END $$;
CREATE TRIGGER session_revoked AFTER DELETE ON sessions
FOR EACH ROW EXECUTE FUNCTION notify_session_revoked()
"""


def upgrade() -> None:
    op.execute(CREATE_REVOCATION_TRIGGER)
    op.create_table(
        "file_deletions",
        sa.Column("key", sa.Uuid(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_file_deletions")),
    )
    op.create_index(op.f("ix_file_deletions_due_at"), "file_deletions", ["due_at"], unique=False)
    op.create_table(
        "moderators",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_moderators")),
        sa.UniqueConstraint("email", name=op.f("uq_moderators_email")),
    )
    op.create_table(
        "socket_leases",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("renewed_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_socket_leases")),
    )
    op.create_table(
        "blocks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.Column("alias", sa.Text(), nullable=False),
        sa.Column("mission_title", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["blocked_id"], ["users.id"], name=op.f("fk_blocks_blocked_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["blocker_id"], ["users.id"], name=op.f("fk_blocks_blocker_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_blocks")),
        sa.UniqueConstraint(
            "blocker_id", "blocked_id", name=op.f("uq_blocks_blocker_id_blocked_id")
        ),
    )
    op.create_index(op.f("ix_blocks_blocked_id"), "blocks", ["blocked_id"], unique=False)
    op.create_table(
        "missions",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("skill_tag", sa.Text(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("is_retired", sa.Boolean(), nullable=False),
        sa.Column("content", postgresql.JSONB(), nullable=False),
        sa.ForeignKeyConstraint(["skill_tag"], ["skills.tag"], name=op.f("fk_missions_skill_tag")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_missions")),
    )
    op.create_table(
        "moderator_sessions",
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("moderator_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["moderator_id"],
            ["moderators.id"],
            name=op.f("fk_moderator_sessions_moderator_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_moderator_sessions")),
    )
    op.create_table(
        "rematch_exclusions",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("partner_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["partner_id"],
            ["users.id"],
            name=op.f("fk_rematch_exclusions_partner_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_rematch_exclusions_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "partner_id", name=op.f("pk_rematch_exclusions")),
    )
    op.create_index(
        op.f("ix_rematch_exclusions_partner_id"), "rematch_exclusions", ["partner_id"], unique=False
    )
    op.create_table(
        "mission_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("mission_id", sa.Text(), nullable=False),
        sa.Column("content", postgresql.JSONB(), nullable=False),
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["mission_id"], ["missions.id"], name=op.f("fk_mission_sessions_mission_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_mission_sessions")),
    )
    op.create_index(
        op.f("ix_mission_sessions_ends_at"),
        "mission_sessions",
        ["ends_at"],
        unique=False,
        postgresql_where=sa.text("ended_at IS NULL"),
    )
    op.create_table(
        "mission_participants",
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("role_key", sa.Text(), nullable=False),
        sa.Column("alias", sa.Text(), nullable=False),
        sa.Column("level", sa.Text(), nullable=False),
        sa.Column("attempt_id", sa.Uuid(), nullable=True),
        sa.Column("connection_id", sa.Uuid(), nullable=True),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("is_media_connected", sa.Boolean(), nullable=False),
        sa.Column("is_ready_to_finish", sa.Boolean(), nullable=False),
        sa.Column("reconnect_deadline", sa.DateTime(timezone=True), nullable=True),
        sa.Column("quota_resets_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("end_reason", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["attempt_id"],
            ["attempts.id"],
            name=op.f("fk_mission_participants_attempt_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["mission_sessions.id"],
            name=op.f("fk_mission_participants_session_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_mission_participants_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("session_id", "user_id", name=op.f("pk_mission_participants")),
    )
    op.create_index(
        op.f("ix_mission_participants_attempt_id"),
        "mission_participants",
        ["attempt_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_mission_participants_user_id"),
        "mission_participants",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("end_reason IS NULL"),
    )
    op.create_index(
        op.f("ix_mission_participants_user_id_created_at_session_id"),
        "mission_participants",
        ["user_id", "created_at", "session_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_mission_participants_user_id_quota_resets_at"),
        "mission_participants",
        ["user_id", "quota_resets_at"],
        unique=False,
    )
    op.create_table(
        "mission_queue_entries",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("mission_id", sa.Text(), nullable=True),
        sa.Column("attempt_id", sa.Uuid(), nullable=True),
        sa.Column("level", sa.Text(), nullable=False),
        sa.Column("connection_id", sa.Uuid(), nullable=True),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["attempt_id"],
            ["attempts.id"],
            name=op.f("fk_mission_queue_entries_attempt_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["mission_id"], ["missions.id"], name=op.f("fk_mission_queue_entries_mission_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_mission_queue_entries_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_mission_queue_entries")),
    )
    op.create_index(
        op.f("ix_mission_queue_entries_expires_at"),
        "mission_queue_entries",
        ["expires_at"],
        unique=False,
    )
    op.create_table(
        "reports",
        sa.Column("reporter_id", sa.Uuid(), nullable=True),
        sa.Column("reported_id", sa.Uuid(), nullable=True),
        sa.Column("session_id", sa.Uuid(), nullable=True),
        sa.Column("mission_title", sa.Text(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("decision", sa.Text(), nullable=True),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("moderator_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["moderator_id"], ["moderators.id"], name=op.f("fk_reports_moderator_id")
        ),
        sa.ForeignKeyConstraint(
            ["reported_id"], ["users.id"], name=op.f("fk_reports_reported_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["reporter_id"], ["users.id"], name=op.f("fk_reports_reporter_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["mission_sessions.id"],
            name=op.f("fk_reports_session_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
    )
    op.create_index(op.f("ix_reports_reported_id"), "reports", ["reported_id"], unique=False)
    op.create_index(op.f("ix_reports_reporter_id"), "reports", ["reporter_id"], unique=False)
    op.create_index(
        op.f("ix_reports_reporter_id_session_id_reason"),
        "reports",
        ["reporter_id", "session_id", "reason"],
        unique=True,
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_index(
        op.f("ix_reports_status_created_at"), "reports", ["status", "created_at"], unique=False
    )
    op.create_table(
        "mission_evidence",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=True),
        sa.Column("audio_path", sa.Uuid(), nullable=True),
        sa.Column("keep_audio", sa.Boolean(), nullable=False),
        sa.Column("solved_claim", sa.Boolean(), nullable=False),
        sa.Column("outcome", postgresql.JSONB(), nullable=True),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id", "user_id"],
            ["mission_participants.session_id", "mission_participants.user_id"],
            name=op.f("fk_mission_evidence_session_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_mission_evidence_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_mission_evidence")),
        sa.UniqueConstraint(
            "session_id", "user_id", name=op.f("uq_mission_evidence_session_id_user_id")
        ),
    )
    op.create_index(
        op.f("ix_mission_evidence_next_attempt_at"),
        "mission_evidence",
        ["next_attempt_at"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_index(
        op.f("ix_mission_evidence_user_id_submitted_at_id"),
        "mission_evidence",
        ["user_id", "submitted_at", "id"],
        unique=False,
    )
    op.add_column("ai_reports", sa.Column("decision", sa.Text(), nullable=True))
    op.add_column("ai_reports", sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True))
    op.add_column("ai_reports", sa.Column("moderator_id", sa.Uuid(), nullable=True))
    op.create_foreign_key(
        op.f("fk_ai_reports_moderator_id"), "ai_reports", "moderators", ["moderator_id"], ["id"]
    )
    op.add_column("attempts", sa.Column("mission_session_id", sa.Uuid(), nullable=True))
    op.add_column(
        "users", sa.Column("ground_rules_accepted_at", sa.DateTime(timezone=True), nullable=True)
    )


def downgrade() -> None:
    op.execute("DROP FUNCTION notify_session_revoked CASCADE")
    op.drop_column("users", "ground_rules_accepted_at")
    op.drop_column("attempts", "mission_session_id")
    op.drop_constraint(op.f("fk_ai_reports_moderator_id"), "ai_reports", type_="foreignkey")
    op.drop_column("ai_reports", "moderator_id")
    op.drop_column("ai_reports", "decided_at")
    op.drop_column("ai_reports", "decision")
    op.drop_index(
        op.f("ix_mission_evidence_user_id_submitted_at_id"), table_name="mission_evidence"
    )
    op.drop_index(
        op.f("ix_mission_evidence_next_attempt_at"),
        table_name="mission_evidence",
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.drop_table("mission_evidence")
    op.drop_index(op.f("ix_reports_status_created_at"), table_name="reports")
    op.drop_index(
        op.f("ix_reports_reporter_id_session_id_reason"),
        table_name="reports",
        postgresql_where=sa.text("status = 'open'"),
    )
    op.drop_index(op.f("ix_reports_reporter_id"), table_name="reports")
    op.drop_index(op.f("ix_reports_reported_id"), table_name="reports")
    op.drop_table("reports")
    op.drop_index(op.f("ix_mission_queue_entries_expires_at"), table_name="mission_queue_entries")
    op.drop_table("mission_queue_entries")
    op.drop_index(
        op.f("ix_mission_participants_user_id_quota_resets_at"), table_name="mission_participants"
    )
    op.drop_index(
        op.f("ix_mission_participants_user_id_created_at_session_id"),
        table_name="mission_participants",
    )
    op.drop_index(
        op.f("ix_mission_participants_user_id"),
        table_name="mission_participants",
        postgresql_where=sa.text("end_reason IS NULL"),
    )
    op.drop_index(op.f("ix_mission_participants_attempt_id"), table_name="mission_participants")
    op.drop_table("mission_participants")
    op.drop_index(
        op.f("ix_mission_sessions_ends_at"),
        table_name="mission_sessions",
        postgresql_where=sa.text("ended_at IS NULL"),
    )
    op.drop_table("mission_sessions")
    op.drop_index(op.f("ix_rematch_exclusions_partner_id"), table_name="rematch_exclusions")
    op.drop_table("rematch_exclusions")
    op.drop_table("moderator_sessions")
    op.drop_table("missions")
    op.drop_index(op.f("ix_blocks_blocked_id"), table_name="blocks")
    op.drop_table("blocks")
    op.drop_table("socket_leases")
    op.drop_table("moderators")
    op.drop_index(op.f("ix_file_deletions_due_at"), table_name="file_deletions")
    op.drop_table("file_deletions")
