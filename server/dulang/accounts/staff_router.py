import uuid
from typing import Annotated

from fastapi import APIRouter, Query

from dulang.accounts import roles, service
from dulang.accounts.dependencies import StaffUser
from dulang.accounts.schemas import RoleAssignment, StaffUserResponse, UserSearchParameters
from dulang.core.dependencies import CurrentTime, DatabaseSession
from dulang.core.pagination import Page
from dulang.history.models import ChangeSource
from dulang.history.service import ChangeOrigin

router = APIRouter(tags=["accounts"])


@router.get("/users")
async def search_users(
    parameters: Annotated[UserSearchParameters, Query()], session: DatabaseSession
) -> Page[StaffUserResponse]:
    page = await service.search_users(session, parameters=parameters)
    return page.convert_rows(StaffUserResponse.model_validate)


@router.get("/users/{user_id}")
async def get_user(user_id: uuid.UUID, session: DatabaseSession) -> StaffUserResponse:
    return StaffUserResponse.model_validate(await service.get_user(session, user_id=user_id))


@router.put("/users/{user_id}/role")
async def assign_role(
    user_id: uuid.UUID,
    body: RoleAssignment,
    staff_user: StaffUser,
    session: DatabaseSession,
    now: CurrentTime,
) -> StaffUserResponse:
    origin = ChangeOrigin(ChangeSource.APP, staff_user.id)
    user = await roles.assign_role(
        session, user_id=user_id, assignment=body, origin=origin, now=now
    )
    return StaffUserResponse.model_validate(user)
