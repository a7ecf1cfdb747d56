"""Add review sync tables"""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.execute(sa.schema.CreateSequence(sa.Sequence("review_change_numbers")))
    op.create_table(
        "review_deletions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "change_number",
            sa.BigInteger(),
            server_default=sa.text("nextval('review_change_numbers')"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_review_deletions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_review_deletions")),
    )
    op.create_index(
        op.f("ix_review_deletions_user_id_change_number"),
        "review_deletions",
        ["user_id", "change_number"],
        unique=False,
    )
    op.create_table(
        "review_edits",
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["item_id"],
            ["review_items.id"],
            name=op.f("fk_review_edits_item_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_review_edits_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("item_id", "id", name=op.f("pk_review_edits")),
    )
    op.create_index(op.f("ix_review_edits_user_id"), "review_edits", ["user_id"], unique=False)
    op.create_table(
        "review_grades",
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("grade", sa.Text(), nullable=False),
        sa.Column("graded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("arrival_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("previous_interval_days", sa.Integer(), nullable=False),
        sa.Column("previous_ease", sa.Double(), nullable=False),
        sa.ForeignKeyConstraint(
            ["item_id"],
            ["review_items.id"],
            name=op.f("fk_review_grades_item_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_review_grades_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("item_id", "id", name=op.f("pk_review_grades")),
    )
    op.create_index(op.f("ix_review_grades_user_id"), "review_grades", ["user_id"], unique=False)
    op.add_column(
        "review_items",
        sa.Column(
            "change_number",
            sa.BigInteger(),
            server_default=sa.text("nextval('review_change_numbers')"),
            nullable=False,
        ),
    )
    op.create_index(
        op.f("ix_review_items_user_id_change_number"),
        "review_items",
        ["user_id", "change_number"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_review_items_user_id_change_number"), table_name="review_items")
    op.drop_column("review_items", "change_number")
    op.drop_index(op.f("ix_review_grades_user_id"), table_name="review_grades")
    op.drop_table("review_grades")
    op.drop_index(op.f("ix_review_edits_user_id"), table_name="review_edits")
    op.drop_table("review_edits")
    op.drop_index(op.f("ix_review_deletions_user_id_change_number"), table_name="review_deletions")
    op.drop_table("review_deletions")
    op.execute(sa.schema.DropSequence(sa.Sequence("review_change_numbers")))
