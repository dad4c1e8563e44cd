import pytest

from dulang.menus import service
from tests.core.builders import build_photo, list_media_files
from tests.orders.builders import create_order_api


async def send_request(api, method, path, **options):
    url = f"/partner/menu{path}"
    return await api.client.request(method, url, headers=api.partner_headers, **options)


async def post_item(api, **overrides):
    body = {"name": "Teh tarik", "category": "Drinks", "priceCents": 180} | overrides
    return await send_request(api, "POST", "/items", json=body)


async def upload_photo(api):
    files = {"photo": build_photo()}
    return (await send_request(api, "PUT", f"/items/{api.item.id}/photo", files=files)).json()


async def get_public_menu(api):
    return (await api.client.get(f"/restaurants/{api.restaurant.id}/menu")).json()["categories"]


async def list_names(api):
    categories = await get_public_menu(api)
    return [(group["name"], [item["name"] for item in group["items"]]) for group in categories]


async def test_new_item_joins_its_category_whatever_the_case(api):
    await post_item(api)
    await post_item(api, name="Nasi goreng", category="rice")

    expected_names = [("Rice", ["Nasi lemak ayam", "Nasi goreng"]), ("Drinks", ["Teh tarik"])]
    assert await list_names(api) == expected_names


async def test_reordering_items_reorders_their_categories(api):
    drink = (await post_item(api)).json()

    await send_request(api, "PUT", "/order", json={"itemIds": [drink["id"], str(api.item.id)]})

    assert await list_names(api) == [("Drinks", ["Teh tarik"]), ("Rice", ["Nasi lemak ayam"])]


async def test_reordering_an_outdated_menu_is_a_conflict(api):
    await post_item(api)

    response = await send_request(api, "PUT", "/order", json={"itemIds": [str(api.item.id)]})

    assert response.status_code == 409


async def rename_category(api, name, new_name):
    body = {"name": name, "newName": new_name}
    return await send_request(api, "POST", "/rename-category", json=body)


async def test_renamed_category_keeps_its_position(api):
    await post_item(api)

    await rename_category(api, "Rice", "Mains")

    assert await list_names(api) == [("Mains", ["Nasi lemak ayam"]), ("Drinks", ["Teh tarik"])]


async def test_renaming_to_an_existing_category_merges_them(api):
    await post_item(api)

    await rename_category(api, "Drinks", "RICE")

    assert await list_names(api) == [("RICE", ["Nasi lemak ayam", "Teh tarik"])]


async def test_renaming_an_unknown_category_is_not_found(api):
    response = await rename_category(api, "Soups", "Mains")

    assert (response.status_code, response.json()["code"]) == (404, "menu_category_not_found")


async def test_sold_out_item_stays_listed_with_its_other_fields(api):
    await send_request(api, "PATCH", f"/items/{api.item.id}", json={"available": False})

    [item] = (await get_public_menu(api))[0]["items"]
    assert (item["available"], item["priceCents"]) == (False, 650)


@pytest.mark.parametrize(
    "overrides", [{"name": " "}, {"category": ""}, {"priceCents": 0}, {"priceCents": 6.5}]
)
async def test_invalid_item_is_refused(api, overrides):
    assert (await post_item(api, **overrides)).status_code == 422


async def test_full_menu_takes_no_more_items(api, monkeypatch):
    monkeypatch.setattr(service, "MAX_MENU_ITEM_COUNT", 1)

    assert (await post_item(api)).json()["code"] == "menu_full"


async def test_new_photo_replaces_the_old_file(api, client, media_directory):
    await upload_photo(api)

    item = await upload_photo(api)

    assert (await client.get(item["photoUrl"])).headers["content-type"] == "image/jpeg"
    assert len(list_media_files(media_directory)) == 1


@pytest.mark.parametrize("path_suffix", ["", "/photo"])
async def test_deletion_removes_the_photo_file(api, media_directory, path_suffix):
    await upload_photo(api)

    await send_request(api, "DELETE", f"/items/{api.item.id}{path_suffix}")

    assert list_media_files(media_directory) == []


async def test_former_partner_has_no_public_menu(client, session, customer_headers):
    overrides = {"is_partner": False, "accepting_orders": False}
    api = await create_order_api(client, session, customer_headers, **overrides)

    assert await get_public_menu(api) == []


async def test_another_partner_can_neither_read_nor_change_a_menu(api, client, session):
    other_api = await create_order_api(client, session, api.customer_headers)
    menu = await get_public_menu(api)
    path = f"/items/{api.item.id}"

    responses = [
        await send_request(other_api, "PATCH", path, json={"priceCents": 1}),
        await send_request(other_api, "PUT", f"{path}/photo", files={"photo": build_photo()}),
        await send_request(other_api, "DELETE", f"{path}/photo"),
        await send_request(other_api, "DELETE", path),
        await send_request(other_api, "PUT", "/order", json={"itemIds": [str(api.item.id)]}),
    ]

    assert [response.status_code for response in responses] == [404, 404, 404, 404, 409]
    assert str(api.item.id) not in (await send_request(other_api, "GET", "")).text
    assert await get_public_menu(api) == menu
