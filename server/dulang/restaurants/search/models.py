"""Tables derived from the restaurants that are not archived. Triggers keep them current."""

import uuid
from datetime import datetime
from typing import Annotated

from sqlalchemy import BigInteger, Identity, Index, Text, text
from sqlalchemy.dialects.postgresql import ARRAY, TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from dulang.core.database import Base

# In degrees, about 430 m. The trigger function uses the same value.
MAP_CELL_SIZE = 1 / 256

# In the C collation a prefix is a contiguous index range, and SQL sorts as Python does.
TextKey = Annotated[str, mapped_column(Text(collation="C"), primary_key=True)]


class NamePosting(Base):
    """One term of one restaurant's names.

    The primary key lists a bucket's restaurants in name order, so the first page for a frequent
    word or prefix needs no sort. The trailing key columns are compared inside the index.
    """

    __tablename__ = "name_postings"

    country: Mapped[TextKey]
    # The SQL function get_posting_bucket: a word's first two characters, or a whole exact name.
    bucket: Mapped[TextKey]
    sort_name: Mapped[TextKey]
    restaurant_id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
    term: Mapped[TextKey]
    certified_until: Mapped[datetime] = mapped_column(primary_key=True)


class TermCount(Base):
    """How many restaurants have a term in any field, and in a name."""

    __tablename__ = "term_counts"
    __table_args__ = (Index("ix_term_counts_suffix", "country", text('"right"(term, 2)')),)

    country: Mapped[TextKey]
    term: Mapped[TextKey]
    restaurant_count: Mapped[int]
    name_count: Mapped[int]


class MapCell(Base):
    """The restaurants in one square of MAP_CELL_SIZE. A removal does not shrink the bounds."""

    __tablename__ = "map_cells"

    country: Mapped[TextKey]
    lat_index: Mapped[int] = mapped_column(primary_key=True)
    lng_index: Mapped[int] = mapped_column(primary_key=True)
    restaurant_count: Mapped[int]
    south: Mapped[float]
    west: Mapped[float]
    north: Mapped[float]
    east: Mapped[float]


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
