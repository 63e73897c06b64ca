"""Create the tables of subscriptions, store notifications, push tokens and sign-in nonces."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "subscriptions",
        sa.Column("store", sa.String(32), primary_key=True),
        sa.Column("store_subscription_id", sa.String, primary_key=True),
        sa.Column("user_id", sa.Uuid, nullable=False, index=True),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("current_period_end", sa.DateTime, nullable=False),
        sa.Column("premium_until", sa.DateTime, nullable=False),
        sa.Column("fetched_at", sa.DateTime, nullable=False),
        sa.Column("is_replaced", sa.Boolean, nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
    )
    op.create_table(
        "processed_notifications",
        sa.Column("store", sa.String(32), primary_key=True),
        sa.Column("id", sa.String, primary_key=True),
        sa.Column("created_at", sa.DateTime, nullable=False, index=True),
    )
    op.create_table(
        "push_tokens",
        sa.Column("token", sa.String, primary_key=True),
        sa.Column("platform", sa.String(32), nullable=False),
        sa.Column("user_id", sa.Uuid, nullable=False, index=True),
        sa.Column("session_token_hash", sa.String, nullable=False, unique=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(
            ["session_token_hash"], ["sessions.token_hash"], ondelete="CASCADE"
        ),
    )
    op.create_table(
        "sign_in_nonces",
        sa.Column("value", sa.String, primary_key=True),
        sa.Column("expires_at", sa.DateTime, nullable=False, index=True),
    )


def downgrade() -> None:
    for table in ("sign_in_nonces", "push_tokens", "processed_notifications", "subscriptions"):
        op.drop_table(table)
