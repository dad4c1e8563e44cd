import uuid
from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dulang.core.errors import ConflictError, NotFoundError
from dulang.core.media import MediaStorage, Visibility
from dulang.menus.models import MenuItem
from dulang.menus.schemas import MAX_MENU_ITEM_COUNT, MenuItemCreation, MenuItemUpdate
from dulang.restaurants.service import get_restaurant


async def list_items(session: AsyncSession, *, restaurant_id: uuid.UUID) -> Sequence[MenuItem]:
    statement = select(MenuItem).filter_by(restaurant_id=restaurant_id).order_by(MenuItem.position)
    return (await session.scalars(statement)).all()


async def _lock_menu(session: AsyncSession, restaurant_id: uuid.UUID) -> Sequence[MenuItem]:
    """Return the items, with the restaurant's row lock serialising all edits of the menu."""
    await get_restaurant(session, restaurant_id=restaurant_id, for_update=True)
    return await list_items(session, restaurant_id=restaurant_id)


def _get_item(items: Sequence[MenuItem], item_id: uuid.UUID) -> MenuItem:
    for item in items:
        if item.id == item_id:
            return item
    raise NotFoundError(
        code="menu_item_not_found",
        message="This item is no longer on your menu.",
        detail=f"the partner's restaurant has no menu item with id={item_id}",
    )


def _move_to_category(item: MenuItem, category: str, items: Sequence[MenuItem]) -> None:
    """Put `item` last in `category`, spelled as the other `items` spell it."""
    spellings = {other.category.casefold(): other.category for other in items if other is not item}
    category = spellings.get(category.casefold(), category)
    if category != item.category:
        item.category = category
        item.position = items[-1].position + 1 if items else 0


async def create_item(
    session: AsyncSession, *, restaurant_id: uuid.UUID, creation: MenuItemCreation
) -> MenuItem:
    items = await _lock_menu(session, restaurant_id)
    if len(items) >= MAX_MENU_ITEM_COUNT:
        raise ConflictError(
            code="menu_full",
            message=f"A menu holds up to {MAX_MENU_ITEM_COUNT} items. Delete one first.",
            detail=f"restaurant id={restaurant_id} has {len(items)} menu items",
        )
    item = MenuItem(restaurant_id=restaurant_id, **creation.model_dump(exclude={"category"}))
    _move_to_category(item, creation.category, items)
    session.add(item)
    await session.flush()
    return item


async def update_item(
    session: AsyncSession, *, restaurant_id: uuid.UUID, item_id: uuid.UUID, update: MenuItemUpdate
) -> MenuItem:
    items = await _lock_menu(session, restaurant_id)
    item = _get_item(items, item_id)
    for name, value in update.model_dump(exclude_none=True, exclude={"category"}).items():
        setattr(item, name, value)
    if update.category:
        _move_to_category(item, update.category, items)
    return item


async def reorder_items(
    session: AsyncSession, *, restaurant_id: uuid.UUID, item_ids: list[uuid.UUID]
) -> None:
    items = await _lock_menu(session, restaurant_id)
    if sorted(item_ids) != sorted(item.id for item in items):
        raise ConflictError(
            code="menu_changed",
            message="The menu changed just now. Please try again.",
            detail=f"itemIds must list each of the menu's {len(items)} items exactly once",
        )
    for item in items:
        item.position = item_ids.index(item.id)


async def rename_category(
    session: AsyncSession, *, restaurant_id: uuid.UUID, name: str, new_name: str
) -> None:
    items = await _lock_menu(session, restaurant_id)
    if all(item.category != name for item in items):
        raise NotFoundError(
            code="menu_category_not_found",
            message="This category is no longer on your menu.",
            detail=f"restaurant id={restaurant_id} has no menu item with the category in `name`",
        )
    for item in items:
        if item.category == name or item.category.casefold() == new_name.casefold():
            item.category = new_name


async def replace_photo(
    session: AsyncSession,
    *,
    restaurant_id: uuid.UUID,
    item_id: uuid.UUID,
    content: bytes | None,
    media_storage: MediaStorage,
) -> MenuItem:
    """Replace the item's photo with `content`, or remove it if `content` is None."""
    item = _get_item(await _lock_menu(session, restaurant_id), item_id)
    if item.photo_id:
        media_storage.delete_photo(session, item.photo_id, Visibility.PUBLIC)
    item.photo_id = (
        await media_storage.save_photo(session, content, Visibility.PUBLIC) if content else None
    )
    return item


async def delete_item(
    session: AsyncSession,
    *,
    restaurant_id: uuid.UUID,
    item_id: uuid.UUID,
    media_storage: MediaStorage,
) -> None:
    item = _get_item(await _lock_menu(session, restaurant_id), item_id)
    if item.photo_id:
        media_storage.delete_photo(session, item.photo_id, Visibility.PUBLIC)
    await session.delete(item)
