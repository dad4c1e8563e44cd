import uuid
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Query, UploadFile

from dulang.accounts.dependencies import StaffUser
from dulang.core.countries import Country
from dulang.core.dependencies import Context, CurrentTime, DatabaseSession
from dulang.core.pagination import Page
from dulang.core.photos import read_uploaded_photo
from dulang.restaurants import editing, service, staff_queries
from dulang.restaurants.editing_schemas import (
    DuplicateParameters,
    RestaurantUpdate,
    StaffRestaurantParameters,
    StaffRestaurantResponse,
    TimezoneResponse,
)
from dulang.restaurants.fields import RestaurantCreation
from dulang.restaurants.geography import get_timezone_regions
from dulang.restaurants.hours import get_utc_offset_minutes

router = APIRouter(tags=["restaurants"])


@router.get("/restaurants")
async def list_staff_restaurants(
    parameters: Annotated[StaffRestaurantParameters, Query()],
    session: DatabaseSession,
    now: CurrentTime,
) -> Page[StaffRestaurantResponse]:
    """List restaurants by name, archived ones included."""
    page = await staff_queries.list_restaurants(session, parameters=parameters, now=now)
    return page.convert_rows(lambda row: StaffRestaurantResponse.from_restaurant(row, now))


@router.get("/restaurants/duplicates")
async def list_likely_duplicates(
    parameters: Annotated[DuplicateParameters, Query()], session: DatabaseSession, now: CurrentTime
) -> Page[StaffRestaurantResponse]:
    """List at most five restaurants near the position whose name resembles `name`."""
    restaurants = await staff_queries.list_likely_duplicates(session, parameters=parameters)
    items = [StaffRestaurantResponse.from_restaurant(row, now) for row in restaurants]
    return Page(items=items, next_cursor=None)


@router.get("/timezones")
async def list_timezones(country: Country, now: CurrentTime) -> Page[TimezoneResponse]:
    """List all time zones of `country`."""
    items = [
        TimezoneResponse(
            timezone=timezone,
            region=region,
            utc_offset_minutes=get_utc_offset_minutes(timezone, now),
        )
        for timezone, region in get_timezone_regions(country).items()
    ]
    return Page(items=items, next_cursor=None)


@router.post("/restaurants", status_code=HTTPStatus.CREATED)
async def create_restaurant(
    body: RestaurantCreation, staff_user: StaffUser, session: DatabaseSession, now: CurrentTime
) -> StaffRestaurantResponse:
    restaurant = await editing.create_restaurant(
        session, fields=body, author_id=staff_user.id, now=now
    )
    return StaffRestaurantResponse.from_restaurant(restaurant, now)


@router.get("/restaurants/{restaurant_id}")
async def get_staff_restaurant(
    restaurant_id: uuid.UUID, session: DatabaseSession, now: CurrentTime
) -> StaffRestaurantResponse:
    restaurant = await service.get_restaurant(session, restaurant_id=restaurant_id)
    return StaffRestaurantResponse.from_restaurant(restaurant, now)


@router.put("/restaurants/{restaurant_id}")
async def update_restaurant(
    restaurant_id: uuid.UUID,
    body: RestaurantUpdate,
    staff_user: StaffUser,
    session: DatabaseSession,
    now: CurrentTime,
) -> StaffRestaurantResponse:
    """Replace every field. An outdated `version` is 409."""
    restaurant = await editing.update_restaurant(
        session, restaurant_id=restaurant_id, fields=body, author_id=staff_user.id, now=now
    )
    return StaffRestaurantResponse.from_restaurant(restaurant, now)


@router.put("/restaurants/{restaurant_id}/photo")
async def upload_restaurant_photo(
    restaurant_id: uuid.UUID,
    photo: UploadFile,
    session: DatabaseSession,
    context: Context,
    now: CurrentTime,
) -> StaffRestaurantResponse:
    restaurant = await editing.set_photo(
        session,
        restaurant_id=restaurant_id,
        content=await read_uploaded_photo(photo),
        media_storage=context.media_storage,
        now=now,
    )
    return StaffRestaurantResponse.from_restaurant(restaurant, now)


@router.delete("/restaurants/{restaurant_id}/photo")
async def delete_restaurant_photo(
    restaurant_id: uuid.UUID, session: DatabaseSession, context: Context, now: CurrentTime
) -> StaffRestaurantResponse:
    restaurant = await editing.set_photo(
        session,
        restaurant_id=restaurant_id,
        content=None,
        media_storage=context.media_storage,
        now=now,
    )
    return StaffRestaurantResponse.from_restaurant(restaurant, now)


@router.post("/restaurants/{restaurant_id}/verify")
async def verify_restaurant(
    restaurant_id: uuid.UUID, session: DatabaseSession, now: CurrentTime
) -> StaffRestaurantResponse:
    restaurant = await editing.mark_verified(session, restaurant_id=restaurant_id, now=now)
    return StaffRestaurantResponse.from_restaurant(restaurant, now)


@router.post("/restaurants/{restaurant_id}/archive")
async def archive_restaurant(
    restaurant_id: uuid.UUID, session: DatabaseSession, now: CurrentTime
) -> StaffRestaurantResponse:
    """Hide the restaurant from search, and stop its orders."""
    restaurant = await editing.set_archived(
        session, restaurant_id=restaurant_id, is_archived=True, now=now
    )
    return StaffRestaurantResponse.from_restaurant(restaurant, now)


@router.post("/restaurants/{restaurant_id}/restore")
async def restore_restaurant(
    restaurant_id: uuid.UUID, session: DatabaseSession, now: CurrentTime
) -> StaffRestaurantResponse:
    restaurant = await editing.set_archived(
        session, restaurant_id=restaurant_id, is_archived=False, now=now
    )
    return StaffRestaurantResponse.from_restaurant(restaurant, now)
