"""Record the suspensions that accounts inherit, so that a moderator can lift them"""

import sqlalchemy as sa
from alembic import op

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    op.create_table(
        "inherited_suspensions",
        sa.Column(
            "user_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("lifted_at", sa.DateTime(timezone=True)),
        sa.Column("lifted_by_id", sa.Uuid(), sa.ForeignKey("moderators.id")),
    )
    op.execute(
        """
        INSERT INTO inherited_suspensions (user_id, created_at, expires_at)
        SELECT id, created_at, suspended_until FROM users
        WHERE suspended_until IS NOT NULL
        AND NOT EXISTS (SELECT FROM reports WHERE reported_id = users.id AND status = 'actioned')
        """
    )


def downgrade() -> None:
    op.drop_table("inherited_suspensions")
