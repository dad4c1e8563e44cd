"""Create products, contributions and reports."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "products",
        sa.Column("barcode", sa.Text(collation="C"), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("brand", sa.Text(), nullable=True),
        sa.Column("ingredient_text", sa.Text(), nullable=True),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("reasons", postgresql.JSONB(), nullable=False),
        sa.Column("confidence_note", sa.Text(), nullable=True),
        sa.Column("certifier", sa.Text(), nullable=True),
        sa.Column("cert_expiry", sa.Date(), nullable=True),
        sa.Column("reviewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("data_source", sa.Text(), nullable=True),
        sa.Column("is_edited_in_app", sa.Boolean(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sort_name", sa.Text(collation="C"), nullable=False),
        sa.Column("search_terms", postgresql.TSVECTOR(), nullable=False),
        sa.CheckConstraint(
            "(status = 'certified') = (certifier IS NOT NULL)",
            name=op.f("ck_products_has_certifier"),
        ),
        sa.CheckConstraint(
            "(status = 'unknown') = (reviewed_at IS NULL)", name=op.f("ck_products_has_review")
        ),
        sa.PrimaryKeyConstraint("barcode", name=op.f("pk_products")),
    )
    op.create_index(
        op.f("ix_products_search_terms"),
        "products",
        ["search_terms"],
        postgresql_using="gin",
    )
    op.create_index(op.f("ix_products_sort_name_barcode"), "products", ["sort_name", "barcode"])
    op.create_index(
        "ix_products_unreviewed",
        "products",
        ["sort_name", "barcode"],
        postgresql_where=sa.text("reviewed_at IS NULL"),
    )
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("restaurant_id", sa.Uuid(), nullable=True),
        sa.Column("barcode", sa.Text(collation="C"), nullable=True),
        sa.Column("reason", sa.String(32), nullable=False),
        sa.Column("message", sa.Text(), nullable=True),
        sa.Column("state", sa.String(32), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "num_nonnulls(restaurant_id, barcode) = 1", name=op.f("ck_reports_has_one_listing")
        ),
        sa.ForeignKeyConstraint(["barcode"], ["products.barcode"], name=op.f("fk_reports_barcode")),
        sa.ForeignKeyConstraint(
            ["restaurant_id"], ["restaurants.id"], name=op.f("fk_reports_restaurant_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
    )
    op.create_index(
        op.f("ix_reports_state_created_at_id"), "reports", ["state", "created_at", "id"]
    )
    op.create_table(
        "contributions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("barcode", sa.Text(), nullable=False),
        sa.Column("state", sa.String(32), nullable=False),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reviewer_id", sa.Uuid(), nullable=True),
        sa.Column("claim_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reviewer_note", sa.Text(), nullable=True),
        sa.Column("machine_hints", postgresql.JSONB(), nullable=True),
        sa.Column("hints_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("hints_attempt_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["reviewer_id"],
            ["users.id"],
            name=op.f("fk_contributions_reviewer_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_contributions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_contributions")),
    )
    op.create_index(
        op.f("ix_contributions_hints_due_at"),
        "contributions",
        ["hints_due_at"],
        postgresql_where=sa.text("hints_due_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_contributions_reviewer_id"), "contributions", ["reviewer_id"])
    op.create_index(
        op.f("ix_contributions_state_submitted_at_id"),
        "contributions",
        ["state", "submitted_at", "id"],
    )
    op.create_index(
        op.f("ix_contributions_user_id_submitted_at_id"),
        "contributions",
        ["user_id", "submitted_at", "id"],
    )
    op.create_table(
        "contribution_photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("contribution_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("label", sa.String(32), nullable=False),
        sa.ForeignKeyConstraint(
            ["contribution_id"],
            ["contributions.id"],
            name=op.f("fk_contribution_photos_contribution_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_contribution_photos")),
    )
    op.create_index(
        op.f("ix_contribution_photos_contribution_id"), "contribution_photos", ["contribution_id"]
    )


def downgrade() -> None:
    op.drop_table("contribution_photos")
    op.drop_table("contributions")
    op.drop_table("reports")
    op.drop_table("products")
