from dulang.menus.models import MenuItem


async def create_menu_item(session, restaurant, **overrides):
    values = {"name": "Nasi lemak ayam", "category": "Rice", "price_cents": 650, "position": 0}
    item = MenuItem(restaurant_id=restaurant.id, **values | overrides)
    session.add(item)
    await session.commit()
    return item
