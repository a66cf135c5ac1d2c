"""Store invitation mails and folded names."""

import sqlalchemy as sa
from alembic import op

revision = "4be1c07a92d3"
down_revision = "0002"


def upgrade() -> None:
    op.add_column("user", sa.Column("folded_name", sa.String(), nullable=False, server_default=""))
    op.execute("UPDATE user SET folded_name = lower(display_name)")
    op.create_table(
        "invitation_mail",
        sa.Column("group_id", sa.String(), nullable=False),
        sa.Column("user_id", sa.String(), nullable=False),
        sa.Column("inviter_id", sa.String(), nullable=False),
        sa.Column("created_at", sa.Integer(), nullable=False),
        sa.Column("due_at", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["group_id", "user_id"],
            ["membership.group_id", "membership.user_id"],
            name=op.f("fk_invitation_mail_group_id_user_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["inviter_id"],
            ["user.id"],
            name=op.f("fk_invitation_mail_inviter_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("group_id", "user_id", name=op.f("pk_invitation_mail")),
    )
    op.create_index("ix_invitation_mail_inviter_id", "invitation_mail", ["inviter_id"])
