"""Add password resets, retained suspensions, pending pushes and the moderators' mail date"""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.create_table(
        "password_resets",
        sa.Column("email_digest", sa.Text(), primary_key=True),
        sa.Column("user_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE")),
        sa.Column("code_digest", sa.Text()),
        sa.Column("wrong_code_count", sa.Integer(), nullable=False),
        sa.Column("next_mail_at", sa.DateTime(timezone=True)),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "retained_suspensions",
        sa.Column("email_digest", sa.Text(), primary_key=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "pending_pushes",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "user_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("path", sa.Text(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
    for column_name in ("user_id", "next_attempt_at"):
        op.create_index(op.f(f"ix_pending_pushes_{column_name}"), "pending_pushes", [column_name])
    op.add_column("moderators", sa.Column("last_mailed_on", sa.Date()))


def downgrade() -> None:
    op.drop_column("moderators", "last_mailed_on")
    op.drop_table("pending_pushes")
    op.drop_table("retained_suspensions")
    op.drop_table("password_resets")
