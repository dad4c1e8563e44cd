"""Tables derived from the restaurants that are not archived. Triggers keep them current."""

import uuid
from datetime import datetime
from typing import Annotated

from sqlalchemy import BigInteger, Double, Identity, Index, Integer, Text, text
from sqlalchemy.dialects.postgresql import ARRAY, TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from dulang.core.database import Base

# The SQL function update_map_cells uses the same values.
ALL_RESTAURANTS_TERM = "*"
ROOT_CELL_ID = 0

# In the C collation a prefix is a contiguous index range, and SQL sorts as Python does.
TextKey = Annotated[str, mapped_column(Text(collation="C"), primary_key=True)]


class NamePosting(Base):
    """One term of one restaurant's names, other than a whole name.

    The primary key lists a bucket's restaurants in name order, so the first page for a frequent
    word or prefix needs no sort. The trailing key columns are compared inside the index.
    """

    __tablename__ = "name_postings"

    country: Mapped[TextKey]
    # The term's first two characters.
    bucket: Mapped[TextKey]
    sort_name: Mapped[TextKey]
    restaurant_id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
    term: Mapped[TextKey]
    certified_until: Mapped[datetime] = mapped_column(primary_key=True)


class TermCount(Base):
    """How many restaurants have a term in any field, and in a name."""

    __tablename__ = "term_counts"
    __table_args__ = (
        Index("ix_term_counts_suffix", "country", text('"right"(term, 2)')),
        Index(None, "country", "term", postgresql_where=text("has_map_cells")),
    )

    country: Mapped[TextKey]
    term: Mapped[TextKey]
    restaurant_count: Mapped[int]
    name_count: Mapped[int]
    # Set when restaurant_count first exceeds 1,000, and kept until the row is deleted at 0.
    has_map_cells: Mapped[bool]


class MapCell(Base):
    """The restaurants that have a term, in one square.

    The squares of a term form a tree. Each has up to 64 children, and a leaf is about 215 m wide.
    """

    __tablename__ = "map_cells"

    country: Mapped[TextKey]
    term: Mapped[TextKey]
    parent_id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    restaurant_count: Mapped[int]
    lat_sum: Mapped[float]
    lng_sum: Mapped[float]
    south: Mapped[float]
    west: Mapped[float]
    north: Mapped[float]
    east: Mapped[float]
    # A leaf's distinct positions, and the number of restaurants at each.
    point_lats: Mapped[list[float] | None] = mapped_column(ARRAY(Double))
    point_lngs: Mapped[list[float] | None] = mapped_column(ARRAY(Double))
    point_counts: Mapped[list[int] | None] = mapped_column(ARRAY(Integer))


class CuisineCount(Base):
    __tablename__ = "cuisine_counts"

    country: Mapped[TextKey]
    cuisine: Mapped[TextKey]
    restaurant_count: Mapped[int]


class PendingChange(Base):
    """A restaurant that the open transaction adds to, or removes from, the three count tables.

    A deferred trigger applies and deletes these rows, so counts are locked only during the commit.
    """

    __tablename__ = "pending_changes"
    __table_args__ = ({"prefixes": ["UNLOGGED"]},)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    # 1 or -1.
    delta: Mapped[int]
    country: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    cuisines: Mapped[list[str]] = mapped_column(ARRAY(Text))
    name_terms: Mapped[str] = mapped_column(TSVECTOR)
    search_terms: Mapped[str] = mapped_column(TSVECTOR)
    # Marks one row of each statement, which queues the trigger.
    is_first: Mapped[bool]
