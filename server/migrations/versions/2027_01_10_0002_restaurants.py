"""Create the restaurant directory."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "restaurants",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("local_name", sa.Text(), nullable=True),
        sa.Column("country", sa.String(32), nullable=False),
        sa.Column("city", sa.Text(), nullable=True),
        sa.Column("address", sa.Text(), nullable=True),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("cuisines", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("hours", postgresql.JSONB(), nullable=True),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("halal_type", sa.String(32), nullable=False),
        sa.Column("certifier", sa.Text(), nullable=True),
        sa.Column("certificate_number", sa.Text(), nullable=True),
        sa.Column("cert_expiry", sa.Date(), nullable=True),
        sa.Column("muslim_owned", sa.Boolean(), nullable=True),
        sa.Column("serves_alcohol", sa.Boolean(), nullable=True),
        sa.Column("whole_menu_halal", sa.Boolean(), nullable=True),
        sa.Column("verified_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_partner", sa.Boolean(), nullable=False),
        sa.Column("accepting_orders", sa.Boolean(), nullable=False),
        sa.Column("data_source", sa.Text(), nullable=True),
        sa.Column("source_id", sa.Text(), nullable=True),
        sa.Column("is_edited_in_app", sa.Boolean(), nullable=False),
        sa.Column("is_archived", sa.Boolean(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("cert_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sort_name", sa.Text(collation="C"), nullable=False),
        sa.Column("name_terms", postgresql.TSVECTOR(), nullable=False),
        sa.Column("search_terms", postgresql.TSVECTOR(), nullable=False),
        sa.Column("open_minutes", postgresql.INT4MULTIRANGE(), nullable=False),
        sa.Column(
            "accepts_pre_orders",
            sa.Boolean(),
            sa.Computed(
                "country = 'SG' AND is_partner AND accepting_orders AND NOT is_archived",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.CheckConstraint(
            "halal_type <> 'certified' OR certifier IS NOT NULL",
            name=op.f("ck_restaurants_has_certifier"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_restaurants")),
        sa.UniqueConstraint("source_id", name=op.f("uq_restaurants_source_id")),
    )


def downgrade() -> None:
    op.drop_table("restaurants")
