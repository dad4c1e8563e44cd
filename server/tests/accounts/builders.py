import uuid

from dev.settings import DevSettings
from dulang.accounts.models import Role, User
from dulang.accounts.sessions import create_token
from tests.fakes import START_TIME


async def create_user(session, **overrides):
    values = {
        "email": f"{uuid.uuid4().hex}@example.com",
        "display_name": "Aisyah",
        "created_at": START_TIME,
    }
    user = User(**values | overrides)
    session.add(user)
    await session.commit()
    return user


async def create_headers(session, user, *, now=START_TIME):
    """Sign `user` in for 30 days from `now`, and return the request headers."""
    token = create_token(session, user=user, secret_key=DevSettings().secret_key, now=now)
    await session.commit()
    return {"Authorization": f"Bearer {token}"}


async def create_partner_headers(session, restaurant):
    partner = await create_user(session, role=Role.PARTNER, partner_restaurant_id=restaurant.id)
    return await create_headers(session, partner)
