"""Create the catalogue tables."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "catalogue_state",
        sa.Column("id", sa.Integer, primary_key=True, autoincrement=False),
        sa.Column("revision", sa.String, nullable=False),
        sa.Column("source_name", sa.String, nullable=False),
        sa.Column("source_date", sa.Date),
        sa.Column("is_sample", sa.Boolean, nullable=False),
        sa.CheckConstraint("id = 1", name="single_row"),
    )
    op.create_table(
        "routes",
        sa.Column("id", sa.String, primary_key=True),
        sa.Column("code", sa.String, nullable=False),
        sa.Column("name", sa.String, nullable=False),
        sa.Column("mode", sa.String(32), nullable=False),
        sa.Column("color", sa.String),
        sa.Column("agency_id", sa.String, nullable=False),
        sa.Column("fare_id", sa.String),
        sa.Column("is_retired", sa.Boolean, nullable=False),
    )
    op.create_table(
        "route_directions",
        sa.Column("route_id", sa.String, sa.ForeignKey("routes.id"), primary_key=True),
        sa.Column("direction_id", sa.Integer, primary_key=True),
        sa.Column("headsign", sa.String, nullable=False),
        sa.Column("polyline", sa.String, nullable=False),
        sa.Column("stop_ids", sa.JSON, nullable=False),
        sa.Column("stop_distances_m", sa.JSON, nullable=False),
    )
    op.create_table(
        "stops",
        sa.Column("id", sa.String, primary_key=True),
        sa.Column("name", sa.String, nullable=False),
        sa.Column("lat", sa.Double, nullable=False),
        sa.Column("lon", sa.Double, nullable=False),
    )
    op.create_table(
        "fares",
        sa.Column("id", sa.String, primary_key=True),
        sa.Column("amount_centavos", sa.Integer),
        sa.Column("payment_methods", sa.JSON, nullable=False),
        sa.Column("transfer_free", sa.Boolean, nullable=False),
        sa.Column("transfer_free_from", sa.JSON, nullable=False),
        sa.Column("transfer_discount_percent", sa.Integer),
        sa.Column("valid_from", sa.Date),
    )


def downgrade() -> None:
    for table_name in ("fares", "stops", "route_directions", "routes", "catalogue_state"):
        op.drop_table(table_name)
