"""Record when the learner gave their evidence, which can be long before its upload"""

import sqlalchemy as sa
from alembic import op

revision = "0012"
down_revision = "0011"


def upgrade() -> None:
    op.add_column("mission_evidence", sa.Column("answered_at", sa.DateTime(timezone=True)))
    op.execute("UPDATE mission_evidence SET answered_at = submitted_at")
    op.alter_column("mission_evidence", "answered_at", nullable=False)


def downgrade() -> None:
    op.drop_column("mission_evidence", "answered_at")
