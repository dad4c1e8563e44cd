"""Create offerings and registrations."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0006"
down_revision = "0005"

JOIN_NAMES_FUNCTION = r"""
CREATE FUNCTION join_names(names text[]) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN array_to_string(names, E'\n')
"""


def upgrade() -> None:
    op.create_table(
        "service_offerings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("type", sa.String(32), nullable=False),
        sa.Column("animal", sa.String(32), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("price_cents", sa.Integer(), nullable=False),
        sa.Column("season_start", sa.Date(), nullable=True),
        sa.Column("season_end", sa.Date(), nullable=True),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "type <> 'qurban' OR (season_start IS NOT NULL AND season_end IS NOT NULL)",
            name=op.f("ck_service_offerings_qurban_has_season"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_service_offerings")),
    )
    op.create_table(
        "registrations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("offering_id", sa.Uuid(), nullable=False),
        sa.Column("service_type", sa.String(32), nullable=False),
        sa.Column("animal", sa.String(32), nullable=False),
        sa.Column("unit_price_cents", sa.Integer(), nullable=False),
        sa.Column("shares", sa.Integer(), nullable=False),
        sa.Column("on_behalf_of", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("intention_note", sa.Text(), nullable=True),
        sa.Column("consent_bandung", sa.Boolean(), nullable=False),
        sa.Column("wakalah_agreed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("state", sa.String(32), nullable=False),
        sa.Column("scheduled_date", sa.Date(), nullable=True),
        sa.Column("cancel_reason", sa.Text(), nullable=True),
        sa.Column("proof_note", sa.Text(), nullable=True),
        sa.Column("proof_photo_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["id"], ["invoices.id"], name=op.f("fk_registrations_id")),
        sa.ForeignKeyConstraint(
            ["offering_id"], ["service_offerings.id"], name=op.f("fk_registrations_offering_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_registrations_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_registrations")),
    )
    op.create_index(op.f("ix_registrations_created_at_id"), "registrations", ["created_at", "id"])
    op.create_index(
        op.f("ix_registrations_state_created_at_id"), "registrations", ["state", "created_at", "id"]
    )
    op.create_index(
        op.f("ix_registrations_user_id_created_at_id"),
        "registrations",
        ["user_id", "created_at", "id"],
    )
    op.execute(JOIN_NAMES_FUNCTION)
    op.create_index(
        "ix_registrations_names",
        "registrations",
        [sa.literal_column("join_names(on_behalf_of)").label("names")],
        postgresql_using="gin",
        postgresql_ops={"names": "gin_trgm_ops"},
    )
    op.create_table(
        "registration_events",
        sa.Column("id", sa.Integer(), sa.Identity(always=False), nullable=False),
        sa.Column("registration_id", sa.Uuid(), nullable=False),
        sa.Column("state", sa.String(32), nullable=False),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["registration_id"],
            ["registrations.id"],
            name=op.f("fk_registration_events_registration_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_registration_events")),
    )
    op.create_index(
        op.f("ix_registration_events_registration_id"), "registration_events", ["registration_id"]
    )


def downgrade() -> None:
    op.drop_table("registration_events")
    op.drop_table("registrations")
    op.execute("DROP FUNCTION join_names")
    op.drop_table("service_offerings")
