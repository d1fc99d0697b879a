"""Create dataset, venue and venue_category."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY, JSONB

revision = "0001"
down_revision = None

# A generated column requires an IMMUTABLE function. row_to_json is only STABLE because its output
# for timestamps depends on the session's time zone, and no argument here is a timestamp.
CREATE_RENDER_FUNCTION = """
CREATE FUNCTION render_venue_json(
    id bigint, name text, lat double precision, lon double precision, address text,
    rating double precision, review_count integer, category_keys text[], phone text, website text, hours jsonb
) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
    SELECT row_to_json(api_venue)::text
    FROM (
        SELECT 'v_' || id AS id, name, lat, lon, coalesce(address, '') AS address, rating,
            review_count AS "reviewCount", category_keys AS "categoryKeys", phone, website, hours
    ) AS api_venue
$$
"""

RENDER_EXPRESSION = (
    "render_venue_json(id, name, lat, lon, address, rating, review_count, category_keys, phone, website, hours)"
)


def upgrade() -> None:
    op.execute(CREATE_RENDER_FUNCTION)
    op.create_table(
        "dataset",
        sa.Column("id", sa.Integer, sa.Identity(), primary_key=True),
        sa.Column("name", sa.Text, nullable=False, unique=True),
        sa.Column("attributions", JSONB, nullable=False),
        sa.Column("imported_at", sa.DateTime(timezone=True), nullable=False, server_default=sa.func.now()),
    )
    op.create_table(
        "venue",
        sa.Column("id", sa.BigInteger, sa.Identity(), primary_key=True),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("lat", sa.Double, nullable=False),
        sa.Column("lon", sa.Double, nullable=False),
        sa.Column("address", sa.Text),
        sa.Column("rating", sa.Double),
        sa.Column("review_count", sa.Integer),
        sa.Column("category_keys", ARRAY(sa.Text), nullable=False),
        sa.Column("phone", sa.Text),
        sa.Column("website", sa.Text),
        sa.Column("hours", JSONB),
        sa.Column("api_json", sa.Text, sa.Computed(RENDER_EXPRESSION, persisted=True), nullable=False),
    )
    op.create_index("venue_position_index", "venue", ["lat", "lon"])
    op.create_table(
        "venue_category",
        sa.Column("category_key", sa.Text, primary_key=True),
        sa.Column("lat", sa.Double, primary_key=True),
        sa.Column("lon", sa.Double, primary_key=True),
        sa.Column("venue_id", sa.BigInteger, sa.ForeignKey("venue.id", ondelete="CASCADE"), primary_key=True),
    )
    op.create_index("venue_category_venue_id_index", "venue_category", ["venue_id"])


def downgrade() -> None:
    op.drop_table("venue_category")
    op.drop_table("venue")
    op.drop_table("dataset")
    op.execute("DROP FUNCTION render_venue_json")
