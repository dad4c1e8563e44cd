import uuid
from collections.abc import Iterable
from datetime import datetime
from typing import Annotated, Self

from pydantic import Field

from dulang.core.media import get_public_photo_url
from dulang.core.schemas import RequestModel, ResponseModel
from dulang.menus.models import MenuItem
from dulang.restaurants.models import Restaurant
from dulang.restaurants.schemas import RestaurantResponse

# A menu is read whole, so its size is capped instead of paginated.
MAX_MENU_ITEM_COUNT = 300

ItemName = Annotated[str, Field(min_length=1, max_length=80)]
ItemDescription = Annotated[str, Field(max_length=300)]
CategoryName = Annotated[str, Field(min_length=1, max_length=40)]
PriceCents = Annotated[int, Field(ge=1, le=100_000, strict=True)]


class MenuItemCreation(RequestModel):
    name: ItemName
    description: ItemDescription = ""
    category: CategoryName
    price_cents: PriceCents
    available: bool = True


class MenuItemUpdate(RequestModel):
    """An omitted field keeps its value."""

    name: ItemName | None = None
    description: ItemDescription | None = None
    category: CategoryName | None = None
    price_cents: PriceCents | None = None
    available: bool | None = None


class CategoryRenaming(RequestModel):
    name: CategoryName
    new_name: CategoryName


class MenuOrdering(RequestModel):
    item_ids: list[uuid.UUID] = Field(
        max_length=MAX_MENU_ITEM_COUNT, description="Every item of the menu, in the new order."
    )


class MenuItemResponse(ResponseModel):
    id: uuid.UUID
    restaurant_id: uuid.UUID
    name: str
    description: str
    category: str
    price_cents: int
    available: bool
    photo_url: str | None = None

    @classmethod
    def from_item(cls, item: MenuItem) -> Self:
        response = cls.model_validate(item)
        response.photo_url = get_public_photo_url(item.photo_id)
        return response


class MenuCategoryResponse(ResponseModel):
    name: str
    items: list[MenuItemResponse]


class MenuResponse(ResponseModel):
    restaurant: RestaurantResponse
    categories: list[MenuCategoryResponse]

    @classmethod
    def from_items(cls, restaurant: Restaurant, items: Iterable[MenuItem], now: datetime) -> Self:
        items_by_category: dict[str, list[MenuItemResponse]] = {}
        for item in items:
            items_by_category.setdefault(item.category, []).append(MenuItemResponse.from_item(item))
        return cls(
            restaurant=RestaurantResponse.from_restaurant(restaurant, now),
            categories=[
                MenuCategoryResponse(name=name, items=category_items)
                for name, category_items in items_by_category.items()
            ],
        )
