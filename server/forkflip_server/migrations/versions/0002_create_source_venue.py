"""Create source_venue."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY, JSONB

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "source_venue",
        sa.Column("dataset_id", sa.Integer, sa.ForeignKey("dataset.id"), primary_key=True),
        sa.Column("record_index", sa.Integer, primary_key=True),
        sa.Column("venue_id", sa.BigInteger, nullable=False),
        sa.Column("source", sa.Text, nullable=False),
        sa.Column("source_id", sa.Text),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("name_key", sa.Text(collation="C"), nullable=False),
        sa.Column("lat", sa.Double, nullable=False),
        sa.Column("lon", sa.Double, nullable=False),
        sa.Column("address", sa.Text),
        sa.Column("rating", sa.Double),
        sa.Column("review_count", sa.Integer),
        sa.Column("tagged_category_keys", ARRAY(sa.Text), nullable=False),
        sa.Column("inferred_category_keys", ARRAY(sa.Text), nullable=False),
        sa.Column("phone", sa.Text),
        sa.Column("website", sa.Text),
        sa.Column("hours", JSONB),
    )
    op.create_index("source_venue_venue_id_index", "source_venue", ["venue_id"])
    op.create_index("source_venue_name_position_index", "source_venue", ["name_key", "lat", "lon"])


def downgrade() -> None:
    op.drop_table("source_venue")
