import uuid

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from dulang.core.database import Base


class MenuItem(Base):
    __tablename__ = "menu_items"
    __table_args__ = (CheckConstraint("price_cents > 0", name="positive_price"),)

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    restaurant_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("restaurants.id"), index=True)
    name: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    category: Mapped[str]
    price_cents: Mapped[int]
    available: Mapped[bool] = mapped_column(default=True)
    photo_id: Mapped[uuid.UUID | None]
    # Orders the items of a category. A category is listed at the position of its first item.
    position: Mapped[int]
