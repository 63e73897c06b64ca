"""Create the tables of users, sessions, reports, trips, point events and favourites."""

from typing import Any

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def create_user_column() -> sa.Column[Any]:
    reference = sa.ForeignKey("users.id", ondelete="CASCADE")
    return sa.Column("user_id", sa.Uuid, reference, nullable=False)


def create_shape_columns() -> list[sa.Column[Any]]:
    return [
        sa.Column("route_id", sa.String, nullable=False),
        sa.Column("direction_id", sa.Integer, nullable=False),
        sa.Column("lat", sa.Double, nullable=False),
        sa.Column("lon", sa.Double, nullable=False),
        sa.Column("distance_along_m", sa.Double, nullable=False),
        sa.Column("bearing", sa.Double, nullable=False),
    ]


def create_partial_unique_index(name: str, table: str, column: str, condition: str) -> None:
    where = sa.text(condition)
    op.create_index(name, table, [column], unique=True, sqlite_where=where, postgresql_where=where)


def upgrade() -> None:
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("email", sa.String),
        sa.Column("password_hash", sa.String),
        sa.Column("google_subject", sa.String, unique=True),
        sa.Column("display_name", sa.String, nullable=False),
        sa.Column("points", sa.Integer, nullable=False),
        sa.Column("premium_until", sa.DateTime),
        sa.Column("subscription_status", sa.String(32)),
        sa.Column("purchase_account_id", sa.Uuid, nullable=False, unique=True),
        sa.Column("created_at", sa.DateTime, nullable=False),
        sa.Column("deletion_requested_at", sa.DateTime, index=True),
        sa.CheckConstraint("points >= 0", name="points"),
    )
    create_partial_unique_index(
        "uq_users_password_email", "users", "email", "google_subject IS NULL"
    )
    op.create_table(
        "sessions",
        sa.Column("token_hash", sa.String, primary_key=True),
        create_user_column(),
        sa.Column("created_at", sa.DateTime, nullable=False, index=True),
        sa.Index("ix_sessions_user_id", "user_id"),
    )
    op.create_table(
        "sign_in_attempts",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("email_hash", sa.String, nullable=False, index=True),
        sa.Column("created_at", sa.DateTime, nullable=False),
    )
    op.create_table(
        "reports",
        create_user_column(),
        sa.Column("id", sa.Uuid, nullable=False),
        sa.Column("vehicle_id", sa.String, nullable=False),
        sa.Column("type", sa.String(32), nullable=False),
        sa.Column("crowding", sa.String(32)),
        sa.Column("created_at", sa.DateTime, nullable=False, index=True),
        *create_shape_columns(),
        sa.PrimaryKeyConstraint("user_id", "id"),
    )
    op.create_table(
        "trips",
        sa.Column("id", sa.Uuid, primary_key=True),
        create_user_column(),
        sa.Column("vehicle_id", sa.String, nullable=False),
        sa.Column("state", sa.String(32), nullable=False),
        sa.Column("started_at", sa.DateTime, nullable=False),
        sa.Column("ended_at", sa.DateTime),
        sa.Column("end_reason", sa.String(32)),
        sa.Column("points_earned", sa.Integer, nullable=False),
        sa.Column("off_route_since", sa.DateTime),
        sa.Column("last_position_at", sa.DateTime, nullable=False),
        sa.Column("observed_at", sa.DateTime, nullable=False),
        sa.Column("speed_mps", sa.Double, nullable=False),
        sa.Column("speed_span_seconds", sa.Double, nullable=False),
        sa.Column("progress_distance_m", sa.Double, nullable=False),
        sa.Column("progress_at", sa.DateTime, nullable=False),
        sa.Column("opposite_distance_m", sa.Double),
        *create_shape_columns(),
        sa.Index("ix_trips_user_id", "user_id"),
        sa.Index("ix_trips_state_route_id", "state", "route_id"),
    )
    create_partial_unique_index("uq_trips_active_user_id", "trips", "user_id", "state = 'active'")
    op.create_table(
        "point_events",
        sa.Column("id", sa.Integer, primary_key=True),
        create_user_column(),
        sa.Column("type", sa.String(32), nullable=False),
        sa.Column("source_id", sa.Uuid, nullable=False),
        sa.Column("route_id", sa.String, nullable=False),
        sa.Column("amount", sa.Integer, nullable=False),
        sa.Column("duration_seconds", sa.Integer),
        sa.Column("created_at", sa.DateTime, nullable=False),
        sa.CheckConstraint("amount >= 0", name="amount"),
        sa.UniqueConstraint("user_id", "type", "source_id"),
        sa.Index("ix_point_events_user_id_created_at", "user_id", "created_at"),
    )
    op.create_table(
        "favourites",
        create_user_column(),
        sa.Column("route_id", sa.String, nullable=False),
        sa.Column("created_at", sa.DateTime, nullable=False),
        sa.PrimaryKeyConstraint("user_id", "route_id"),
    )


def downgrade() -> None:
    op.drop_table("favourites")
    op.drop_table("point_events")
    op.drop_table("trips")
    op.drop_table("reports")
    op.drop_table("sign_in_attempts")
    op.drop_table("sessions")
    op.drop_table("users")
