"""Create chat tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_table(
        "chat_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("situation_id", sa.Text(), nullable=False),
        sa.Column("lang", sa.Text(), nullable=False),
        sa.Column("learner_level", sa.Text(), nullable=False),
        sa.Column("is_guided", sa.Boolean(), nullable=False),
        sa.Column("scenes", postgresql.JSONB(), nullable=False),
        sa.Column("turn_count", sa.Integer(), nullable=False),
        sa.Column("reported_ids", postgresql.JSONB(), nullable=False),
        sa.Column("connection_id", sa.Uuid(), nullable=True),
        sa.Column("disconnected_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("end_reason", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["situation_id"], ["situations.id"], name=op.f("fk_chat_sessions_situation_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_chat_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_chat_sessions")),
    )
    op.create_index(
        op.f("ix_chat_sessions_ends_at"),
        "chat_sessions",
        ["ends_at"],
        unique=False,
        postgresql_where=sa.text("ended_at IS NULL"),
    )
    op.create_index(
        op.f("ix_chat_sessions_user_id_lang_started_at_id"),
        "chat_sessions",
        ["user_id", "lang", "started_at", "id"],
        unique=False,
    )
    op.create_table(
        "chat_lines",
        sa.Column("chat_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("scene_index", sa.Integer(), nullable=False),
        sa.Column("speaker", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("is_typed", sa.Boolean(), nullable=False),
        sa.Column("uncertain_spans", postgresql.JSONB(), nullable=False),
        sa.Column("feedback", postgresql.JSONB(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["chat_id"],
            ["chat_sessions.id"],
            name=op.f("fk_chat_lines_chat_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_chat_lines_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("chat_id", "position", name=op.f("pk_chat_lines")),
        sa.UniqueConstraint("chat_id", "id", name=op.f("uq_chat_lines_chat_id_id")),
    )
    op.create_index(op.f("ix_chat_lines_user_id"), "chat_lines", ["user_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_chat_lines_user_id"), table_name="chat_lines")
    op.drop_table("chat_lines")
    op.drop_index(op.f("ix_chat_sessions_user_id_lang_started_at_id"), table_name="chat_sessions")
    op.drop_index(
        op.f("ix_chat_sessions_ends_at"),
        table_name="chat_sessions",
        postgresql_where=sa.text("ended_at IS NULL"),
    )
    op.drop_table("chat_sessions")
