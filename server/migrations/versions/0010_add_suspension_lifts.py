"""Record who lifted a report's suspension, and when"""

import sqlalchemy as sa
from alembic import op

revision = "0010"
down_revision = "0009"


def upgrade() -> None:
    op.add_column("reports", sa.Column("lifted_at", sa.DateTime(timezone=True)))
    op.add_column("reports", sa.Column("lifted_by_id", sa.Uuid(), sa.ForeignKey("moderators.id")))


def downgrade() -> None:
    op.drop_column("reports", "lifted_by_id")
    op.drop_column("reports", "lifted_at")
