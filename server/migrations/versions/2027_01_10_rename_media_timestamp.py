"""Count the retention of a file from its last use."""

from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    with op.batch_alter_table("media") as batch_op:
        batch_op.alter_column("created_at", new_column_name="used_at")
