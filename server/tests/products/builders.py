from dulang.products.barcodes import compute_check_digit
from dulang.products.models import Product
from dulang.products.search import compute_search_columns
from tests.fakes import START_TIME

BARCODE = "2001234567893"
GELATINE_REASON = {"ingredient": "Gelatine", "note": "The label does not name the animal."}


def build_barcode(index):
    payload = f"200{index:09}"
    return payload + compute_check_digit(payload)


async def create_product(session, **overrides):
    """Store an unreviewed product, as an import does. `overrides` are Product attributes."""
    values = {
        "barcode": BARCODE,
        "name": "Fruit Gummies",
        "brand": "Ceria",
        "ingredient_text": "Glucose syrup, sugar, gelatine, citric acid",
        "updated_at": START_TIME,
    } | overrides
    product = Product(
        **values, **compute_search_columns(name=values["name"], brand=values["brand"])
    )
    session.add(product)
    await session.commit()
    return product


def build_product_edit(**overrides):
    return {
        "name": "Fruit Gummies",
        "brand": "Ceria",
        "ingredientText": "Glucose syrup, sugar, gelatine, citric acid",
        "status": "doubtful",
        "reasons": [GELATINE_REASON],
        "version": 0,
    } | overrides


async def put_product(client, headers, *, barcode=BARCODE, **overrides):
    body = build_product_edit(**overrides)
    return await client.put(f"/staff/products/{barcode}", json=body, headers=headers)


async def fetch_product(client, barcode=BARCODE):
    response = await client.get(f"/products/{barcode}")
    assert response.status_code == 200
    return response.json()


async def fetch_product_history(client, headers):
    parameters = {"recordType": "product", "recordId": BARCODE}
    return (await client.get("/staff/history", params=parameters, headers=headers)).json()["items"]
