import uuid
from http import HTTPStatus

from fastapi import APIRouter, UploadFile

from dulang.accounts.dependencies import PartnerRestaurantId
from dulang.core.dependencies import Context, CurrentTime, DatabaseSession
from dulang.core.photos import read_uploaded_photo
from dulang.menus import service
from dulang.menus.schemas import (
    CategoryRenaming,
    MenuItemCreation,
    MenuItemResponse,
    MenuItemUpdate,
    MenuOrdering,
    MenuResponse,
)
from dulang.restaurants.service import get_restaurant

router = APIRouter(prefix="/menu", tags=["menus"])


@router.get("")
async def get_partner_menu(
    restaurant_id: PartnerRestaurantId, session: DatabaseSession, now: CurrentTime
) -> MenuResponse:
    restaurant = await get_restaurant(session, restaurant_id=restaurant_id)
    items = await service.list_items(session, restaurant_id=restaurant_id)
    return MenuResponse.from_items(restaurant, items, now)


@router.put("/order", status_code=HTTPStatus.NO_CONTENT)
async def reorder_menu_items(
    body: MenuOrdering, restaurant_id: PartnerRestaurantId, session: DatabaseSession
) -> None:
    """Set the order of the items. A category is listed at the position of its first item."""
    await service.reorder_items(session, restaurant_id=restaurant_id, item_ids=body.item_ids)


@router.post("/rename-category", status_code=HTTPStatus.NO_CONTENT)
async def rename_menu_category(
    body: CategoryRenaming, restaurant_id: PartnerRestaurantId, session: DatabaseSession
) -> None:
    """Rename a category in place. If `newName` exists, in any case, the two are merged."""
    await service.rename_category(
        session, restaurant_id=restaurant_id, name=body.name, new_name=body.new_name
    )


@router.post("/items", status_code=HTTPStatus.CREATED)
async def create_menu_item(
    body: MenuItemCreation, restaurant_id: PartnerRestaurantId, session: DatabaseSession
) -> MenuItemResponse:
    item = await service.create_item(session, restaurant_id=restaurant_id, creation=body)
    return MenuItemResponse.from_item(item)


@router.patch("/items/{item_id}")
async def update_menu_item(
    item_id: uuid.UUID,
    body: MenuItemUpdate,
    restaurant_id: PartnerRestaurantId,
    session: DatabaseSession,
) -> MenuItemResponse:
    item = await service.update_item(
        session, restaurant_id=restaurant_id, item_id=item_id, update=body
    )
    return MenuItemResponse.from_item(item)


@router.delete("/items/{item_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_menu_item(
    item_id: uuid.UUID,
    restaurant_id: PartnerRestaurantId,
    session: DatabaseSession,
    context: Context,
) -> None:
    await service.delete_item(
        session, restaurant_id=restaurant_id, item_id=item_id, media_storage=context.media_storage
    )


@router.put("/items/{item_id}/photo")
async def upload_menu_item_photo(
    item_id: uuid.UUID,
    photo: UploadFile,
    restaurant_id: PartnerRestaurantId,
    session: DatabaseSession,
    context: Context,
) -> MenuItemResponse:
    item = await service.replace_photo(
        session,
        restaurant_id=restaurant_id,
        item_id=item_id,
        content=await read_uploaded_photo(photo),
        media_storage=context.media_storage,
    )
    return MenuItemResponse.from_item(item)


@router.delete("/items/{item_id}/photo")
async def delete_menu_item_photo(
    item_id: uuid.UUID,
    restaurant_id: PartnerRestaurantId,
    session: DatabaseSession,
    context: Context,
) -> MenuItemResponse:
    item = await service.replace_photo(
        session,
        restaurant_id=restaurant_id,
        item_id=item_id,
        content=None,
        media_storage=context.media_storage,
    )
    return MenuItemResponse.from_item(item)
