"""Create the table of can-do evidence"""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_table(
        "can_do_evidence",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "user_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column("skill_tag", sa.Text(), sa.ForeignKey("skills.tag"), nullable=False),
        sa.Column("source", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("score", sa.Integer(), nullable=False),
        sa.Column("is_typed", sa.Boolean(), nullable=False),
        sa.Column("answered_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_index(
        op.f("ix_can_do_evidence_user_id_skill_tag_answered_at_id"),
        "can_do_evidence",
        ["user_id", "skill_tag", "answered_at", "id"],
    )


def downgrade() -> None:
    op.drop_table("can_do_evidence")
